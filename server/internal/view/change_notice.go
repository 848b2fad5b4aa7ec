package view

import (
	"strings"

	"hereabouts/server/internal/model"
)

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
		content.Tag = &Tag{Label: "New " + describeChanges(previous, current), Tone: ToneWarning}
		content.Introduction = "This has changed since you saved it. If it’s in your calendar, update it there too."
	}
	content.Title = content.Tag.Label + ": " + content.Heading
	return content
}

// describeChanges returns what differs between two snapshots, such as "time" or "dates and venue".
func describeChanges(previous, current model.EventSnapshot) string {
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
