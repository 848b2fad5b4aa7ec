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

var (
	cancelledTag = &Tag{Label: "Cancelled", Tone: ToneError}
	kindLabels   = map[model.EventKind]string{model.KindEvent: "Event", model.KindExhibition: "Exhibition", model.KindSite: "Site"}
	priceLabels  = map[model.PriceType]string{model.PriceFree: "Free", model.PricePaid: "Paid"}
)

// NewEventPage returns the public page of a published or cancelled event whose Venue is set.
func NewEventPage(links Links, event *model.Event, today model.Date) Content {
	content := describeEvent(links, event)
	content.Title = content.Heading + " · Hereabouts"
	content.CanonicalURL = links.BuildEventURL(event.ID)
	content.Links = []Link{newLink("Open in the app", appURLPrefix+"events/"+event.ID.String())}
	content.Footer = "Hereabouts shows what’s on near you in London."
	content.Description = event.Description

	switch {
	case event.Status == model.StatusCancelled:
		content.Tag = cancelledTag
	case event.Venue.Archived:
		content.Tag = &Tag{Label: "No longer listed", Tone: ToneWarning}
	case event.HasEnded(today):
		content.Tag = &Tag{Label: "Finished", Tone: ToneWarning}
	default:
		content.Tag = &Tag{Label: kindLabels[event.Kind], Tone: TonePrimary}
		content.Links = append(appendBookingLink(content.Links, event),
			newLink("Walking directions in the app", appURLPrefix+"venues/"+event.VenueID.String()+"/directions"),
			newLink("Open in maps", buildMapsURL(event.Venue)))
	}
	content.Summary = content.Tag.Label + " · " + content.Summary
	return content
}

// NewMissingEventPage returns the page for an event that is a draft or does not exist.
func NewMissingEventPage() Content {
	return Content{
		Title:        "Event not found · Hereabouts",
		Heading:      "This event isn’t listed",
		Introduction: "It may have been taken down. See what else is on in the Hereabouts app.",
		Links:        []Link{newLink("Open the app", appURLPrefix)},
	}
}

// describeEvent returns the parts that every email and page about an event shares. Its first two
// Facts are when and where.
func describeEvent(links Links, event *model.Event) Content {
	snapshot, venue := event.TakeSnapshot(), event.Venue
	content := Content{
		Heading: CollapseWhitespace(event.Title),
		Summary: CollapseWhitespace(venue.Name) + " · " + formatWhen(snapshot),
		Facts: []Fact{
			{Label: "When", Value: formatDates(snapshot), Detail: formatTimes(snapshot)},
			{Label: "Where", Value: CollapseWhitespace(venue.Name), Detail: formatAddress(venue)},
		},
	}
	if price := formatPrice(event); price.Value != "" && event.Status != model.StatusCancelled {
		content.Facts = append(content.Facts, price)
	}
	if photo := cmp.Or(event.Photo, venue.Photo); photo != nil {
		content.Image = &Image{URL: links.buildCoverURL(photo.ID), AltText: photo.AltText}
		if photo.Credit != "" {
			content.Image.Credit = "Photo: " + photo.Credit
		}
	}
	return content
}

func appendBookingLink(links []Link, event *model.Event) []Link {
	if !model.IsHTTPSURL(event.BookingURL) {
		return links
	}
	return append(links, newLink("Book", event.BookingURL))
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
