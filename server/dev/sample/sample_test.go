package sample_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/dev/sample"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/testdb"
)

var (
	firstStart = time.Date(2027, time.June, 1, 9, 0, 0, 0, time.UTC)
	laterStart = time.Date(2027, time.September, 15, 9, 0, 0, 0, time.UTC)
)

func TestSeedCreatesVenuesInEveryCategory(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)

	require.NoError(t, sample.Seed(t.Context(), db.Store, firstStart))

	assert.GreaterOrEqual(t, db.CountRows(t, "venues"), 60)
	assert.Equal(t, len(model.VenueCategories), db.CountRows(t, "(SELECT DISTINCT category FROM venues) AS categories"))
}

func TestSeedOnLaterDayMovesEventsWithoutAddingAny(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	require.NoError(t, sample.Seed(t.Context(), db.Store, firstStart))
	eventCount := db.CountRows(t, "events")

	require.NoError(t, sample.Seed(t.Context(), db.Store, laterStart))

	assert.Equal(t, eventCount, db.CountRows(t, "events"))
	assert.Zero(t, db.CountRows(t, "events WHERE end_date < '2027-09-15'"))
}

func TestSeedOnLaterDayKeepsEditsAndDeletions(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	require.NoError(t, sample.Seed(t.Context(), db.Store, firstStart))
	db.Exec(t, "UPDATE events SET title = 'Edited', start_date = '2027-05-01', updated_at = now() WHERE title = 'Sleep'")
	db.Exec(t, "DELETE FROM events WHERE status = 'draft'")

	require.NoError(t, sample.Seed(t.Context(), db.Store, laterStart))

	assert.Equal(t, 1, db.CountRows(t, "events WHERE title = 'Edited' AND start_date = '2027-05-01'"))
	assert.Zero(t, db.CountRows(t, "events WHERE status = 'draft'"))
}
