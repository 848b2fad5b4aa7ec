package api_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
)

func TestVenueDetailSplitsEventsByTodayAndSearchDate(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Gallery")
	h.createEvent(venue, "Next month", 30, 40)
	h.createEvent(venue, "Tomorrow", 1, 1)
	h.createEvent(venue, "Today", 0, 0)
	h.createEvent(venue, "Running", -5, 5)
	h.createEvent(venue, "Site", 9, 9, fixtures.WithKind(model.KindSite))
	h.createEvent(venue, "Ended", -5, -1)
	h.createEvent(venue, "Draft", 0, 1, fixtures.WithStatus(model.StatusDraft))
	h.createEvent(venue, "Cancelled", 0, 1, fixtures.WithStatus(model.StatusCancelled))

	detail := getPublic[api.VenueDetail](h, "/venues/%s?date=%s", venue.ID, h.getDate(1))

	assert.Equal(t, []string{"Site", "Running", "Today"}, pluckTitles(detail.CurrentEvents))
	assert.Equal(t, []string{"Tomorrow", "Next month"}, pluckTitles(detail.UpcomingEvents))
	assert.Equal(t, []string{"Site", "Running", "Tomorrow"}, pluckTitles(detail.SearchDateEvents))
}

func TestVenueDetailResolvesHoursForTodayAndSearchDate(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Gallery", withOpeningHours(time.Tuesday))

	detail := getPublic[api.VenueDetail](h, "/venues/%s?date=%s", venue.ID, h.getDate(1))

	assert.Len(t, detail.Hours.Periods, 1)
	assert.Empty(t, detail.SearchDateHours.Periods)
}

func TestArchivedVenueIsReadableWithoutEvents(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createListedVenue("Closed down", withArchived)

	detail := getPublic[api.VenueDetail](h, "/venues/%s", venue.ID)

	assert.True(t, detail.Archived)
	assert.Empty(t, detail.CurrentEvents)
}

func TestWalkingRouteIsStraightLineAtEightyMetersAMinute(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue, start := h.createVenue("Gallery"), fixtures.MoveNorth(fixtures.SouthKensington, 810)

	route := getPublic[api.WalkingRoute](h, "/venues/%s/route?lat=%v&lon=%v", venue.ID, start.Lat, start.Lon)

	expectedPath := []api.Point{api.Point(start), api.Point(fixtures.SouthKensington)}
	assert.Equal(t, api.WalkingRoute{Path: expectedPath, DistanceMeters: 810, DurationMinutes: 11}, route)
}

func TestCancelledEventStaysReadable(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	created := h.createEvent(h.createVenue("Hall"), "Recital", 3, 3, fixtures.WithStatus(model.StatusCancelled))

	event := getPublic[api.Event](h, "/events/%s", created.ID)

	assert.Equal(t, model.StatusCancelled, event.Status)
	assert.Equal(t, "Hall", event.Venue.Name)
}

func TestDraftsAndUnknownIDsAreNotFound(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	draft := h.createEvent(h.createVenue("Hall"), "Recital", 3, 3, fixtures.WithStatus(model.StatusDraft))
	unknownID := uuid.NewString()

	for _, path := range []string{
		"/events/" + draft.ID.String(), "/events/" + unknownID, "/venues/" + unknownID, "/venues/" + unknownID + "/route?lat=51&lon=0",
	} {
		h.Guest().Get(path).RequireProblem(http.StatusNotFound)
	}
}

func TestPostcodeIsFoundHoweverItIsTyped(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	for text, expectedCode := range map[string]string{"sw7 2dd": "SW7 2DD", "SW72DD": "SW7 2DD", "sw7": "SW7"} {
		postcode := getPublic[api.Postcode](h, "/postcodes/%s", url.PathEscape(text))

		assert.Equal(t, expectedCode, postcode.Postcode)
		assert.Less(t, geo.MeasureDistance(fixtures.SouthKensington, geo.Point{Lat: postcode.Lat, Lon: postcode.Lon}), 300.0)
	}
}

func TestUnknownPostcodeIsNotFound(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	for _, text := range []string{"SW7 9QQ", "M1 1AE", "ZZ9", "museum", "%"} {
		h.Guest().Get("/postcodes/" + url.PathEscape(text)).RequireProblem(http.StatusNotFound)
	}
}
