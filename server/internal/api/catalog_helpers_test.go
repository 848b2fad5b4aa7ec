package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

// catalogHarness adds shorthands for the tests of public reads.
type catalogHarness struct {
	*apitest.Harness
	t *testing.T
}

func newCatalogHarness(t *testing.T) *catalogHarness {
	t.Helper()
	return &catalogHarness{Harness: apitest.New(t), t: t}
}

func (h *catalogHarness) createVenue(name string, changes ...func(*model.Venue)) model.Venue {
	h.t.Helper()
	return fixtures.CreateVenue(h.t, h.Store, name, changes...)
}

// createEvent stores an event that runs from firstDay to lastDay, counted from today.
func (h *catalogHarness) createEvent(
	venue model.Venue, title string, firstDay, lastDay int, changes ...func(*model.Event),
) model.Event {
	h.t.Helper()
	return fixtures.CreateEvent(h.t, h.Store, venue, title, h.getDate(firstDay), h.getDate(lastDay), changes...)
}

// createListedVenue stores a venue with one event that is on for the next 30 days.
func (h *catalogHarness) createListedVenue(name string, changes ...func(*model.Venue)) model.Venue {
	h.t.Helper()
	venue := h.createVenue(name, changes...)
	h.createEvent(venue, "Collection", 0, 30)
	return venue
}

// createSeries stores one occurrence on each of days, counted from today.
func (h *catalogHarness) createSeries(venue model.Venue, title string, days ...int) []model.Event {
	h.t.Helper()
	seriesID := uuid.New()
	occurrences := make([]model.Event, len(days))
	for index, day := range days {
		occurrences[index] = h.createEvent(venue, title, day, day, fixtures.WithStartTime(18, 30),
			func(event *model.Event) { event.SeriesID = &seriesID })
	}
	return occurrences
}

// editWithSQL runs a statement, and waits as an edit through the API does.
func (h *catalogHarness) editWithSQL(statement string, arguments ...any) {
	h.t.Helper()
	h.Exec(h.t, statement, arguments...)
	time.Sleep(store.CatalogVersionLease)
}

// renameVenuesWithoutTriggers leaves the catalogue's version unchanged, so no cache learns of it.
func (h *catalogHarness) renameVenuesWithoutTriggers(name string) {
	h.t.Helper()
	h.Exec(h.t, "ALTER TABLE venues DISABLE TRIGGER record_update")
	h.Exec(h.t, "UPDATE venues SET name = $1", name)
	h.Exec(h.t, "ALTER TABLE venues ENABLE TRIGGER record_update")
}

func (h *catalogHarness) getDate(dayOffset int) model.Date { return h.Clock.Today().AddDays(dayOffset) }

// getNearby searches around point. query continues the query string.
func (h *catalogHarness) getNearby(point geo.Point, query string) api.NearbyVenueList {
	h.t.Helper()
	return getPublic[api.NearbyVenueList](h, "/venues?lat=%v&lon=%v%s", point.Lat, point.Lon, query)
}

// listNearbyNames searches around South Kensington.
func (h *catalogHarness) listNearbyNames(query string) []string {
	h.t.Helper()
	venues := h.getNearby(fixtures.SouthKensington, query).Venues
	return pluckField(venues, func(venue api.NearbyVenue) string { return venue.Name })
}

func getPublic[Body any](h *catalogHarness, pathFormat string, arguments ...any) Body {
	h.t.Helper()
	return apitest.Decode[Body](h.Guest().Get(fmt.Sprintf(pathFormat, arguments...)), http.StatusOK)
}

func pluckField[Item, Field any](items []Item, getField func(Item) Field) []Field {
	fields := make([]Field, len(items))
	for index, item := range items {
		fields[index] = getField(item)
	}
	return fields
}

func pluckTitles(events []api.Event) []string {
	return pluckField(events, func(event api.Event) string { return event.Title })
}

// withOpeningHours opens a venue from 10:00 to 18:00 on weekdays.
func withOpeningHours(weekdays ...time.Weekday) func(*model.Venue) {
	return func(venue *model.Venue) {
		venue.OpeningHours = &model.OpeningHours{Exceptions: []model.HoursException{}}
		for _, weekday := range weekdays {
			period := model.WeeklyPeriod{Weekday: weekday, Opens: model.NewTimeOfDay(10, 0), Closes: model.NewTimeOfDay(18, 0)}
			venue.OpeningHours.Weekly = append(venue.OpeningHours.Weekly, period)
		}
	}
}

func withStepFreeEntry(venue *model.Venue) { venue.StepFreeEntry = model.AvailabilityYes }

func withArchived(venue *model.Venue) { venue.Archived = true }

func withFreePrice(event *model.Event) { event.PriceType = model.PriceFree }
