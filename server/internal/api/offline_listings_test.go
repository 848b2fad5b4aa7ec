package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
)

func TestOfflineCopyIndexesEventsForTodayAndSevenMoreDays(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Gallery")
	h.createEvent(venue, "Run", -3, 1)
	h.createEvent(venue, "Last day", 7, 7)
	h.createEvent(venue, "Too late", 8, 8)
	h.createEvent(venue, "Draft", 0, 7, fixtures.WithStatus(model.StatusDraft))

	listings := getPublic[api.OfflineListings](h, "/offline-listings")

	titlesByDay := pluckField(listings.Days, func(day api.OfflineDay) []string {
		return pluckField(day.EventIndexes, func(index int) string { return listings.Events[index].Title })
	})
	assert.Equal(t, [][]string{{"Run"}, {"Run"}, {}, {}, {}, {}, {}, {"Last day"}}, titlesByDay)
	assert.Len(t, listings.Events, 2)
}

func TestOfflineCopyHoldsEveryVenueThatIsNotArchived(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createVenue("Nothing on")
	h.createListedVenue("Archived", withArchived)

	listings := getPublic[api.OfflineListings](h, "/offline-listings")

	assert.Equal(t, []string{"Nothing on"}, pluckField(listings.Venues, func(venue api.Venue) string { return venue.Name }))
	assert.Empty(t, listings.Events)
}

func TestOfflineCopyGroupsVenuesWithSameHours(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createVenue("Tuesdays", withOpeningHours(time.Tuesday))
	h.createVenue("Midweek", withOpeningHours(time.Tuesday, time.Wednesday))
	h.createVenue("Unknown hours")

	days := getPublic[api.OfflineListings](h, "/offline-listings").Days

	require.Len(t, days[0].HoursGroups, 1)
	assert.Len(t, days[0].HoursGroups[0].VenueIndexes, 2)
	assert.Len(t, days[1].HoursGroups, 2)
}

func TestOfflineCopyShortensDescriptionsOfLargeCatalog(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	description := strings.Repeat("Café talk. ", 400)
	venues := make([]model.Venue, 200)
	for index := range venues {
		venues[index] = fixtures.NewVenue("Gallery", func(venue *model.Venue) { venue.Description = description })
	}
	fixtures.CreateCatalog(t, h.Store, venues, nil)

	excerpt, hasEllipsis := strings.CutSuffix(getPublic[api.OfflineListings](h, "/offline-listings").Venues[0].Description, "…")

	assert.True(t, hasEllipsis)
	assert.True(t, strings.HasPrefix(description, excerpt))
}

func TestOfflineCopyIsNotModifiedUntilEditOrMidnight(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createListedVenue("Gallery")
	revalidate := func(etag string, expectedStatus int) string {
		replica := h.Guest().WithReplica(h.NewReplica()).WithHeader("If-None-Match", etag)
		replica.Get("/offline-listings").RequireStatus(expectedStatus)
		return h.Guest().WithHeader("If-None-Match", etag).Get("/offline-listings").RequireStatus(expectedStatus).Header.Get("ETag")
	}
	etag := h.Guest().Get("/offline-listings").Header.Get("ETag")
	revalidate(etag, http.StatusNotModified)

	h.createEvent(venue, "Talk", 1, 1)
	etag = revalidate(etag, http.StatusOK)

	h.Clock.Advance(24 * time.Hour)
	revalidate(etag, http.StatusOK)
}
