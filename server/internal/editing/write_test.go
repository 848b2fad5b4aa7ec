package editing_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
	"hereabouts/server/test/fixtures"
	"hereabouts/server/test/testdb"
)

func newEvents(venue model.Venue, eventCount int) []model.Event {
	events := make([]model.Event, eventCount)
	for index := range events {
		date := friday.AddDays(index % 365)
		events[index] = fixtures.NewEvent(venue, fmt.Sprint("Curator's evening talk ", index), date, date)
	}
	return events
}

func writeEvents(t testing.TB, db *store.Store, created []model.Event, changes []model.EventChange) {
	require.NoError(t, db.EditCatalog(t.Context(), func(tx *store.Store) error {
		return editing.WriteEvents(t.Context(), tx, time.Now(), created, changes)
	}))
}

func TestWriteEventsChangesMoreRowsThanOneStatementHolds(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	events := newEvents(fixtures.CreateVenue(t, db.Store, "Barbican"), 3500)
	writeEvents(t, db.Store, events, nil)
	changes := make([]model.EventChange, len(events))
	for index, event := range events {
		changes[index] = model.EventChange{Before: event, After: event}
		changes[index].After.PriceNote = "£5"
	}

	writeEvents(t, db.Store, nil, changes)

	assert.Equal(t, len(events), db.CountRows(t, "events WHERE price_note = '£5'"))
}

func BenchmarkWrite60000Events(b *testing.B) {
	db := testdb.New(b)
	venue := fixtures.CreateVenue(b, db.Store, "Barbican")

	for b.Loop() {
		writeEvents(b, db.Store, newEvents(venue, 60_000), nil)
	}
}
