package view

import (
	"cmp"

	"hereabouts/server/internal/model"
)

var (
	cancelledTag = &Tag{Label: "Cancelled", Tone: ToneError}
	kindLabels   = map[model.EventKind]string{model.KindEvent: "Event", model.KindExhibition: "Exhibition", model.KindSite: "Site"}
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
