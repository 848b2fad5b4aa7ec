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

// withShard gives a venue an ID that puts it in the shard at shardIndex.
func withShard(shardIndex byte) func(*model.Venue) {
	return func(venue *model.Venue) { venue.ID[len(venue.ID)-1] = shardIndex }
}

func (h *catalogHarness) listOfflineShards() []api.OfflineShard {
	h.t.Helper()
	return getPublic[api.OfflineListings](h, "/offline-listings").Shards
}

// listOfflineContent returns the name of each venue and the title of each event in the offline copy.
func (h *catalogHarness) listOfflineContent() (texts []string) {
	h.t.Helper()
	for _, shard := range h.listOfflineShards() {
		texts = append(texts, pluckField(shard.Venues, func(venue api.Venue) string { return venue.Name })...)
		texts = append(texts, pluckField(shard.Events, func(event api.EventFields) string { return event.Title })...)
	}
	return texts
}

func TestOfflineCopyOfEmptyCatalogNamesItsDates(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)

	listings := getPublic[api.OfflineListings](h, "/offline-listings")

	assert.Equal(t, pluckField([]int{0, 1, 2, 3, 4, 5, 6, 7}, h.getDate), listings.Dates)
	assert.Empty(t, listings.Shards)
}

func TestOfflineCopyIndexesEventsForTodayAndSevenMoreDays(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	venue := h.createVenue("Gallery")
	h.createEvent(venue, "Run", -3, 1)
	h.createEvent(venue, "Last day", 7, 7)
	h.createEvent(venue, "Too late", 8, 8)
	h.createEvent(venue, "Draft", 0, 7, fixtures.WithStatus(model.StatusDraft))

	shard := h.listOfflineShards()[0]

	titlesByDay := pluckField(shard.Days, func(day api.OfflineDay) []string {
		return pluckField(day.EventIndexes, func(index int) string { return shard.Events[index].Title })
	})
	assert.Equal(t, [][]string{{"Run"}, {"Run"}, {}, {}, {}, {}, {}, {"Last day"}}, titlesByDay)
	assert.Len(t, shard.Events, 2)
}

func TestOfflineCopyHoldsEveryVenueThatIsNotArchived(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createVenue("Nothing on")
	h.createListedVenue("Archived", withArchived)

	assert.Equal(t, []string{"Nothing on"}, h.listOfflineContent())
}

func TestOfflineCopyGroupsVenuesWithSameHours(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createVenue("Tuesdays", withShard(0), withOpeningHours(time.Tuesday))
	h.createVenue("Midweek", withShard(0), withOpeningHours(time.Tuesday, time.Wednesday))
	h.createVenue("Unknown hours", withShard(0))

	days := h.listOfflineShards()[0].Days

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
		venues[index] = fixtures.NewVenue("Gallery", withShard(byte(index)), func(venue *model.Venue) { venue.Description = description })
	}
	fixtures.CreateCatalog(t, h.Store, venues, nil)

	excerpt, hasEllipsis := strings.CutSuffix(h.listOfflineShards()[0].Venues[0].Description, "…")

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

func TestEveryKindOfEditReachesOfflineCopy(t *testing.T) {
	t.Parallel()
	for statement, expectedTexts := range map[string][]string{
		"UPDATE venues SET name = 'Renamed' WHERE name = 'Listed'":                    {"Renamed", "Neighbour", "Collection", "Distant"},
		"UPDATE venues SET archived = true WHERE name = 'Neighbour'":                  {"Listed", "Collection", "Distant"},
		"UPDATE venues SET archived = true WHERE name <> 'Distant'":                   {"Distant"},
		"UPDATE events SET title = 'Talk'":                                            {"Listed", "Neighbour", "Talk", "Distant"},
		"UPDATE events SET venue_id = (SELECT id FROM venues WHERE name = 'Distant')": {"Listed", "Neighbour", "Distant", "Collection"},
		"DELETE FROM events": {"Listed", "Neighbour", "Distant"},
	} {
		t.Run(statement, func(t *testing.T) {
			t.Parallel()
			h := newCatalogHarness(t)
			h.createListedVenue("Listed", withShard(0), fixtures.WithPosition(fixtures.Greenwich))
			h.createVenue("Neighbour", withShard(0))
			h.createVenue("Distant", withShard(1))
			h.listOfflineContent()

			h.editWithSQL(statement)

			assert.Equal(t, expectedTexts, h.listOfflineContent())
		})
	}
}

func TestEditDoesNotReadOtherShardsOfOfflineCopy(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createVenue("Read once", withShard(0))
	h.listOfflineContent()
	h.renameVenuesWithoutTriggers("Read twice")

	h.createVenue("Added", withShard(1))

	assert.Equal(t, []string{"Read once", "Added"}, h.listOfflineContent())
}

func TestDailyLoadReachesOfflineCopy(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createVenue("Gallery")
	h.listOfflineContent()
	h.Clock.Advance(24 * time.Hour)
	h.listOfflineContent()
	h.editWithSQL("UPDATE venues SET name = 'Renamed'")

	h.RunJobs()

	assert.Equal(t, []string{"Renamed"}, h.listOfflineContent())
}
