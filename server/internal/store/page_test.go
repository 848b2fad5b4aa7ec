package store_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hereabouts/server/internal/store"
	"hereabouts/server/test/property"
)

func TestFollowingCursorsVisitsEveryRowOnce(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		rows := rapid.SliceOfNDistinct(rapid.String(), 1, 20, rapid.ID).Draw(t, "rows")
		limit := rapid.IntRange(1, 8).Draw(t, "limit")

		var visited []string
		for cursor := ""; len(visited) == 0 || cursor != ""; {
			lastKey, err := store.DecodeCursor[string](cursor)
			require.NoError(t, err)
			remaining := rows
			if lastKey != nil {
				remaining = rows[slices.Index(rows, *lastKey)+1:]
			}
			page, err := store.NewPage(remaining[:min(len(remaining), limit+1)], limit, rapid.ID)
			require.NoError(t, err)
			require.NotEmpty(t, page.Items)
			visited, cursor = append(visited, page.Items...), page.NextCursor
		}

		assert.Equal(t, rows, visited)
	})
}

func TestAMalformedCursorIsAFieldError(t *testing.T) {
	for _, cursor := range []string{"%%%", "bm90IGpzb24", "NDI"} {
		_, err := store.DecodeCursor[string](cursor)
		assert.EqualError(t, err, "cursor must be the nextCursor of a previous page")
	}
}
