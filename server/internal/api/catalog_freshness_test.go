package api_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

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
