package view

import (
	"cmp"
	"slices"
	"strings"

	"hereabouts/server/internal/model"
)

const (
	dayLayout      = "Mon 2 Jan"
	fullDateLayout = "Mon 2 Jan 2006"
)

var priceLabels = map[model.PriceType]string{model.PriceFree: "Free", model.PricePaid: "Paid"}

// CollapseWhitespace replaces each run of white space, line breaks included, with one space.
func CollapseWhitespace(text string) string { return strings.Join(strings.Fields(text), " ") }

// formatDay omits the year of date only when it is the year of today.
func formatDay(date, today model.Date) string {
	if date.UTCMidnight().Year() == today.UTCMidnight().Year() {
		return date.UTCMidnight().Format(dayLayout)
	}
	return date.UTCMidnight().Format(fullDateLayout)
}

func formatWhen(snapshot model.EventSnapshot) string {
	return joinNonEmpty(formatDates(snapshot), formatTimes(snapshot))
}

func formatDates(snapshot model.EventSnapshot) string {
	start, end := snapshot.StartDate.UTCMidnight(), snapshot.EndDate.UTCMidnight()
	switch {
	case snapshot.IsSite:
		return "Always on"
	case start.Equal(end):
		return end.Format(fullDateLayout)
	case start.Year() == end.Year():
		return start.Format(dayLayout) + " – " + end.Format(fullDateLayout)
	default:
		return start.Format(fullDateLayout) + " – " + end.Format(fullDateLayout)
	}
}

func formatTimes(snapshot model.EventSnapshot) string {
	start, end := snapshot.StartTime, snapshot.EndTime
	switch {
	case start == nil && end == nil:
		return ""
	case start == nil:
		return "Until " + end.String()
	case end == nil:
		return start.String()
	case end.Before(*start):
		return start.String() + " – " + end.String() + " the next morning"
	default:
		return start.String() + " – " + end.String()
	}
}

func formatAddress(venue *model.Venue) string {
	address := CollapseWhitespace(venue.Address)
	if strings.Contains(strings.ToUpper(address), venue.Postcode) {
		return address
	}
	return joinNonEmpty(address, venue.Postcode)
}

func formatPrice(event *model.Event) Fact {
	label, note := priceLabels[event.PriceType], CollapseWhitespace(event.PriceNote)
	if event.PriceType == model.PriceFree && !strings.Contains(strings.ToLower(note), "free") {
		return Fact{Label: "Price", Value: label, Detail: note}
	}
	return Fact{Label: "Price", Value: cmp.Or(note, label)}
}

func joinNonEmpty(parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}
