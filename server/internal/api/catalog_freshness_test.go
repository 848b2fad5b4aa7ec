package api_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/test/apitest"
)

func TestSecondReplicaServesEachEditOnNextRequest(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	replica := h.NewReplica().Guest()
	venue := h.createListedVenue("Gallery")

	// Background requests keep the replica's lease on the version live throughout.
	var readers sync.WaitGroup
	isDone := make(chan struct{})
	readers.Go(func() {
		for {
			select {
			case <-isDone:
				return
			default:
				replica.Get("/pins")
			}
		}
	})
	defer readers.Wait()
	defer close(isDone)

	for expectedCount := 2; expectedCount <= 15; expectedCount++ {
		h.createEvent(venue, fmt.Sprint("Talk ", expectedCount), 0, 0)
		assert.Equal(t, expectedCount, apitest.Decode[api.PinList](replica.Get("/pins"), http.StatusOK).Pins[0].EventCount)
	}
}

func TestEveryKindOfEditReachesNearby(t *testing.T) {
	t.Parallel()
	for statement, expectedNames := range map[string][]string{
		"UPDATE venues SET name = 'Renamed' WHERE name = 'Listed'":                  {"Renamed"},
		"UPDATE venues SET archived = true":                                         {},
		"UPDATE venues SET lat = 51.6":                                              {},
		"UPDATE events SET status = 'cancelled'":                                    {},
		"UPDATE events SET venue_id = (SELECT id FROM venues WHERE name = 'Empty')": {"Empty"},
		"DELETE FROM events":                                                        {},
	} {
		t.Run(statement, func(t *testing.T) {
			t.Parallel()
			h := newCatalogHarness(t)
			h.createListedVenue("Listed")
			h.createVenue("Empty")
			assert.Equal(t, []string{"Listed"}, h.listNearbyNames(""))

			h.editWithSQL(statement)

			assert.Equal(t, expectedNames, h.listNearbyNames(""))
		})
	}
}

func TestRestoredBackupReplacesCachedCatalog(t *testing.T) {
	t.Parallel()
	h := newCatalogHarness(t)
	h.createListedVenue("Added after the backup")
	assert.Len(t, h.listNearbyNames(""), 1)

	h.editWithSQL("TRUNCATE venues, venue_versions CASCADE; UPDATE catalog_version SET version = 1")

	assert.Empty(t, h.listNearbyNames(""))
}

// newHarnessWithUnversionedEdit returns a loaded catalogue on the next day. Its one venue has been
// renamed without the triggers, so only a full load shows the new name.
func newHarnessWithUnversionedEdit(t *testing.T) *catalogHarness {
	t.Helper()
	h := newCatalogHarness(t)
	h.createListedVenue("Loaded yesterday")
	h.listNearbyNames("")
	h.renameVenuesWithoutTriggers("Loaded today")
	h.Clock.Advance(24 * time.Hour)
	return h
}

func TestFirstRequestOfDayDoesNotLoadWholeCatalog(t *testing.T) {
	t.Parallel()
	h := newHarnessWithUnversionedEdit(t)

	assert.Equal(t, []string{"Loaded yesterday"}, h.listNearbyNames(""))
}

func TestDailyJobLoadsWholeCatalog(t *testing.T) {
	t.Parallel()
	h := newHarnessWithUnversionedEdit(t)

	h.RunJobs()

	assert.Equal(t, []string{"Loaded today"}, h.listNearbyNames(""))
}

func TestEditAfterDailyLoadReachesCachedPins(t *testing.T) {
	t.Parallel()
	h := newHarnessWithUnversionedEdit(t)
	h.Guest().Get("/pins")
	h.RunJobs()

	h.createListedVenue("Added")

	assert.Len(t, getPublic[api.PinList](h, "/pins").Pins, 2)
}
