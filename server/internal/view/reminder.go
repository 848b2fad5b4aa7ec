package view

import "hereabouts/server/internal/model"

// NewReminderEmail returns a reminder of an event that has started and not ended. Its wording
// follows today, so it is true however late it is sent. event.Venue must be set.
func NewReminderEmail(links Links, event *model.Event, today model.Date, isEndingSoon bool) Content {
	content := describeSavedEvent(links, event)
	startDay, endDay := event.StartDate.UTCMidnight().Format(dayLayout), event.EndDate.UTCMidnight().Format(dayLayout)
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

// NewChangeNotice returns the email that tells a member how an event differs from previous.
// event.Venue must be set, and previousVenue is the venue that previous names.
func NewChangeNotice(links Links, event *model.Event, previous model.EventSnapshot, previousVenue *model.Venue) Content {
	content := describeSavedEvent(links, event)
	current := event.TakeSnapshot()
	isRescheduled, isMoved := formatWhen(previous) != formatWhen(current), previous.VenueID != current.VenueID
	if isRescheduled {
		content.Facts[0].PreviousValue = formatWhen(previous)
	}
	if isMoved {
		content.Facts[1].PreviousValue = CollapseWhitespace(previousVenue.Name)
	}

	content.Tag = &Tag{Tone: ToneWarning}
	switch {
	case current.IsCancelled:
		content.Tag = cancelledTag
		content.Introduction = "Sorry, this has been cancelled. If you booked, ask the venue or ticket seller about a refund."
		content.Links = content.Links[:1]
	case previous.IsCancelled:
		content.Tag = &Tag{Label: "Back on", Tone: TonePrimary}
		content.Introduction = "This is no longer cancelled."
	case isRescheduled && isMoved:
		content.Tag.Label, content.Introduction = "New time and venue", "When and where this is on have both changed."
	case isMoved:
		content.Tag.Label, content.Introduction = "New venue", "This has moved to another venue."
	case formatDates(previous) == formatDates(current):
		content.Tag.Label, content.Introduction = "New time", "The time has changed."
	case current.StartDate == current.EndDate && !current.IsSite:
		content.Tag.Label, content.Introduction = "New date", "The date has changed."
	default:
		content.Tag.Label, content.Introduction = "New dates", "The dates have changed."
	}
	if !current.IsCancelled && !previous.IsCancelled {
		content.Introduction += " If it’s in your calendar, update it there too."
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
