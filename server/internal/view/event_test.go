package view

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/model"
)

var (
	testLinks = NewLinks("https://hereabouts.example")
	today     = model.NewDate(2027, time.June, 4)
)

func newTestEvent() *model.Event {
	event := model.NewEvent()
	event.Title, event.Status, event.BookingURL = "Silk Road", model.StatusPublished, "https://tickets.example"
	event.StartDate, event.EndDate = today, today.AddDays(16)
	event.Venue = &model.Venue{Name: "V&A", Address: "Cromwell Road", Postcode: "SW7 2RL"}
	return &event
}

func renderPage(t *testing.T, event *model.Event) string {
	t.Helper()
	html, err := NewEventPage(testLinks, event, today).RenderHTML()
	require.NoError(t, err)
	return html
}

func TestEventPageEscapesEditorsText(t *testing.T) {
	const markup = `"><script>alert(1)</script>`
	event := newTestEvent()
	event.Title, event.Description, event.PriceNote, event.Venue.Name, event.Venue.Address = markup, markup, markup, markup, markup
	event.BookingURL, event.Photo = "https://tickets.example/"+markup, &model.Photo{Credit: markup, AltText: markup}

	html := renderPage(t, event)

	assert.NotContains(t, html, "<script")
	assert.Contains(t, html, "&lt;script&gt;")
}

func TestEventPageOffersBooking(t *testing.T) {
	assert.Contains(t, renderPage(t, newTestEvent()), "tickets.example")
}

func TestPageOfEventThatCannotBeVisitedSaysWhyInsteadOfOfferingBooking(t *testing.T) {
	for label, change := range map[string]func(*model.Event){
		"Cancelled":        func(event *model.Event) { event.Status = model.StatusCancelled },
		"No longer listed": func(event *model.Event) { event.Venue.Archived = true },
		"Finished":         func(event *model.Event) { event.EndDate = today.AddDays(-1) },
	} {
		event := newTestEvent()
		change(event)

		html := renderPage(t, event)

		assert.Contains(t, html, ">"+label+"<")
		assert.NotContains(t, html, "tickets.example")
	}
}

func TestLinkPreviewFallsBackToVenuePhoto(t *testing.T) {
	event := newTestEvent()
	event.Venue.Photo = &model.Photo{ID: uuid.New()}

	assert.Contains(t, renderPage(t, event), `og:image" content="https://hereabouts.example/photos/`+event.Venue.Photo.ID.String()+`/cover"`)
}
