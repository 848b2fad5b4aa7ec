package store_test

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/property"
	"hereabouts/server/test/testdb"
)

// latinCharacters are the letters, accents, punctuation and symbols of text in the Latin script.
var latinCharacters = &unicode.RangeTable{R16: []unicode.Range16{
	{Lo: ' ', Hi: '~', Stride: 1},
	{Lo: '\u00a0', Hi: 'ķ', Stride: 1},
	{Lo: 'Ĺ', Hi: 'ſ', Stride: 1},
	{Lo: 'Ǻ', Hi: 'ț', Stride: 1},
	{Lo: '\u0300', Hi: '\u0328', Stride: 1},
	{Lo: 'Ạ', Hi: 'ỹ', Stride: 1},
	{Lo: '\u2010', Hi: '…', Stride: 1},
	{Lo: '′', Hi: '″', Stride: 1},
	{Lo: '€', Hi: '€', Stride: 1},
	{Lo: '™', Hi: '™', Stride: 1},
}}

func TestSearchTextHasTheWordsOfSplitName(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)

	property.Check(t, func(check *rapid.T) {
		name := rapid.StringOfN(rapid.RuneFrom(nil, latinCharacters), 50, 150, -1).Draw(check, "name")

		var searchText string
		require.NoError(check, db.SQL.QueryRowContext(t.Context(), "SELECT to_search_text($1)", name).Scan(&searchText))

		require.Equal(check, model.NormalizeName(name), strings.Join(model.DropArticles(strings.Fields(searchText)), " "))
	})
}
