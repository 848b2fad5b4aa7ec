package store_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/geo"
	"hereabouts/server/test/testdb"
)

func TestImportedPostcodeReplacesBundledPosition(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	moved := geo.Postcode{Code: "SW7 2DD", Point: geo.Point{Lat: 51.5, Lon: -0.17}}
	require.NoError(t, db.Store.ImportPostcodes(t.Context(), []geo.Postcode{moved, moved}))

	postcode, err := db.Store.FindPostcode(t.Context(), "sw72dd")

	require.NoError(t, err)
	assert.Equal(t, moved, postcode)
}

func TestImportAddsNewDistrict(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	require.NoError(t, db.Store.ImportPostcodes(t.Context(), []geo.Postcode{
		{Code: "E55 1AA", Point: geo.Point{Lat: 51.5, Lon: 0}},
		{Code: "E55 1AB", Point: geo.Point{Lat: 51.6, Lon: 0}},
	}))

	district, err := db.Store.FindPostcode(t.Context(), "e55")

	require.NoError(t, err)
	assert.InDelta(t, 51.55, district.Lat, 1e-9)
}

func TestLocatePostcodesLeavesOutUnknownCodes(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)

	points, err := db.Store.LocatePostcodes(t.Context(), []string{"SW7 2DD", "M1 1AE"})

	require.NoError(t, err)
	assert.Contains(t, points, "SW7 2DD")
	assert.NotContains(t, points, "M1 1AE")
}

func TestLocatePostcodesAcceptsEmptyList(t *testing.T) {
	t.Parallel()

	points, err := testdb.New(t).Store.LocatePostcodes(t.Context(), nil)

	require.NoError(t, err)
	assert.Empty(t, points)
}
