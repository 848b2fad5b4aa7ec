package view

import (
	"strings"

	"hereabouts/server/internal/model"
)

// NewReminderEmail returns a reminder of an event that has started and not ended. Its wording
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

// formatDay omits the year of date only when it is the year of today.
func formatDay(date, today model.Date) string {
	if date.UTCMidnight().Year() == today.UTCMidnight().Year() {
		return date.UTCMidnight().Format(dayLayout)
	}
	return date.UTCMidnight().Format(fullDateLayout)
}

// NewChangeNotice returns the email that tells a member how an event differs from previous.
// event.Venue must be set, and previousVenue is the venue that previous names.
func NewChangeNotice(
	links Links, event *model.Event, today model.Date, previous model.EventSnapshot, previousVenue *model.Venue,
) Content {
	content := describeSavedEvent(links, event)
	current := event.TakeSnapshot()
	if formatWhen(previous) != formatWhen(current) {
		content.Facts[0].PreviousValue = formatWhen(previous)
	}
	if previous.VenueID != current.VenueID {
		content.Facts[1].PreviousValue = CollapseWhitespace(previousVenue.Name)
	}
	if current.IsCancelled || current.HasEnded(today) {
		content.Links = content.Links[:1] // There is nothing to book or walk to.
	}

	switch {
	case current.IsCancelled:
		content.Tag = cancelledTag
		content.Introduction = "Sorry, this has been cancelled. If you booked, ask the venue or ticket seller about a refund."
	case previous.IsCancelled:
		content.Tag = &Tag{Label: "Back on", Tone: TonePrimary}
		content.Introduction = "This is no longer cancelled."
	default:
		content.Tag = &Tag{Label: "New " + nameChanges(previous, current), Tone: ToneWarning}
		content.Introduction = "This has changed since you saved it. If it’s in your calendar, update it there too."
	}
	content.Title = content.Tag.Label + ": " + content.Heading
	return content
}

// nameChanges returns what differs between two snapshots, such as "time" or "dates and venue".
func nameChanges(previous, current model.EventSnapshot) string {
	var names []string
	isDateChanged := formatDates(previous) != formatDates(current)
	switch {
	case isDateChanged && current.StartDate == current.EndDate && !current.IsSite:
		names = append(names, "date")
	case isDateChanged:
		names = append(names, "dates")
	case formatTimes(previous) != formatTimes(current):
		names = append(names, "time")
	}
	if previous.VenueID != current.VenueID {
		names = append(names, "venue")
	}
	return strings.Join(names, " and ")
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
