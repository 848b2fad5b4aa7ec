package view

import "net/url"

// NewSignInEmail returns the email that carries a sign-in code and its one-time link.
func NewSignInEmail(links Links, code, linkToken string) Content {
	return Content{
		Title:        code + " is your Hereabouts sign-in code",
		Summary:      "It works once, for the next 10 minutes.",
		Heading:      "Your sign-in code",
		Introduction: "Enter this code in Hereabouts. It works once, for the next 10 minutes.",
		Code:         code,
		Links:        []Link{newLink("Sign in on this phone", links.BuildSignInURL(linkToken))},
		Footer:       "Didn’t ask for a code? You can ignore this email. Keep the code and the link to yourself.",
	}
}

// NewTestEmail returns the email with which an operator checks the mail settings.
func NewTestEmail() Content {
	return Content{
		Title:        "Hereabouts test email",
		Heading:      "Email is working",
		Introduction: "Sign-in codes and reminders will come from this address.",
		Footer:       "Someone who runs Hereabouts sent this to check its email settings.",
	}
}

// NewSignInPage returns the page that passes a one-time link to the app.
func NewSignInPage(linkToken string) Content {
	return Content{
		Title:        "Sign in to Hereabouts",
		Heading:      "Finish signing in",
		Introduction: "The link works once, for 10 minutes after you asked for it.",
		Links:        []Link{newLink("Open in the app", appURLPrefix+"sign-in/"+url.PathEscape(linkToken))},
		Footer:       "Is Hereabouts on another device? Enter the six-digit code from the email there instead.",
	}
}

// NewUnsubscribePage returns the page that asks before reminder emails are switched off.
func NewUnsubscribePage() Content {
	return Content{
		Title:        "Stop reminder emails",
		Heading:      "Stop reminder emails?",
		Introduction: "We’ll stop emailing you when a saved event starts, ends or changes. Your saved events stay in the app.",
		SubmitLabel:  "Stop reminder emails",
		Footer:       "You’ll still get a sign-in code when you ask for one.",
	}
}

// NewUnsubscribedPage returns the page that confirms that reminder emails are off.
func NewUnsubscribedPage() Content {
	return Content{
		Title:        "Reminder emails are off",
		Heading:      "Reminder emails are off",
		Introduction: "Your saved events are still in the app. You can switch reminder emails back on in your profile.",
	}
}

// NewInvalidUnsubscribePage returns the page for an unsubscribe token that matches no member.
func NewInvalidUnsubscribePage() Content {
	return Content{
		Title:        "This link doesn’t work",
		Heading:      "This link doesn’t work",
		Introduction: "Part of it may be missing, or the account may have been deleted. You can also switch reminder emails off in your profile in the app.",
	}
}

// NewBrokenLinkPage returns the page for a truncated sign-in link or an unknown path.
func NewBrokenLinkPage() Content {
	return Content{
		Title:        "This link doesn’t work",
		Heading:      "This link doesn’t work",
		Introduction: "Part of it may be missing. Open it again from the email or message that it came in.",
		Links:        []Link{newLink("Open the app", appURLPrefix)},
	}
}
