package store_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
	"hereabouts/server/test/testdb"
)

func TestGetEventReturnsStoredEventWithVenue(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	date := model.NewDate(2027, time.June, 12)
	venue := fixtures.CreateVenue(t, db.Store, "Science Museum")
	expected := fixtures.CreateEvent(t, db.Store, venue, "Late", date, date, fixtures.WithStartTime(18, 30))
	expected.Venue = &venue

	event, err := db.Store.GetEvent(t.Context(), expected.ID)

	require.NoError(t, err)
	assert.Equal(t, expected, *event)
}
