package view

import "hereabouts/server/internal/model"

// NewReminderEmail returns a reminder of an event that runs today. Its wording
// follows today, so it is true however late it is sent. event.Venue must be set.
func NewReminderEmail(links Links, event *model.Event, today model.Date, isEndingSoon bool) Content {
	content := describeSavedEvent(links, event)
	startDay, endDay := formatDay(event.StartDate, today), formatDay(event.EndDate, today)
	switch {
	case event.StartDate == event.EndDate:
		content.Tag = &Tag{Label: "Today", Tone: TonePrimary}
		content.Introduction = "This is on today."
	case today == event.EndDate:
		content.Tag = &Tag{Label: "Ends today", Tone: ToneWarning}
		content.Introduction = "Today is the last day to go."
	case isEndingSoon:
		content.Tag = &Tag{Label: "Last chance", Tone: ToneWarning}
		content.Introduction = "This ends on " + endDay + ", so there’s still time to go."
	case today == event.StartDate:
		content.Tag = &Tag{Label: "Starts today", Tone: TonePrimary}
		content.Introduction = "This starts today and runs until " + endDay + "."
	default:
		content.Tag = &Tag{Label: "On now", Tone: TonePrimary}
		content.Introduction = "This started on " + startDay + " and runs until " + endDay + "."
	}
	content.Title = content.Tag.Label + ": " + content.Heading
	return content
}

// AddUnsubscribeFooter returns content with the reason for the email and a link that stops them.
func AddUnsubscribeFooter(content Content, unsubscribeURL string) Content {
	content.Footer = "You’re getting this because you saved this event in Hereabouts. Times are London time."
	content.FooterLink = new(newLink("Stop reminder emails", unsubscribeURL))
	return content
}

func describeSavedEvent(links Links, event *model.Event) Content {
	content := describeEvent(links, event)
	content.Links = []Link{newLink("View event", links.BuildEventURL(event.ID))}
	content.Links = append(appendBookingLink(content.Links, event), newLink("Walking directions", buildMapsURL(event.Venue)))
	return content
}
