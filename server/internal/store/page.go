package store

import (
	"encoding/base64"
	"encoding/json"

	"gorm.io/gorm"

	"hereabouts/server/internal/model"
)

const defaultPageLimit = 25

// PageRequest selects one page of a list. Cursor is empty for the first page.
type PageRequest struct {
	Cursor string
	Limit  int
}

// NewPageRequest returns the request for the optional cursor and limit parameters.
func NewPageRequest(cursor *string, limit *int) PageRequest {
	request := PageRequest{Limit: defaultPageLimit}
	if cursor != nil {
		request.Cursor = *cursor
	}
	if limit != nil {
		request.Limit = *limit
	}
	return request
}

// Page is one page of a list. NextCursor is empty on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor string
}

// NewPage returns the first limit rows. The caller fetches limit+1 rows, since the extra row shows
// that another page follows. getKey returns a row's sort key, which DecodeCursor later returns.
func NewPage[Item, Key any](rows []Item, limit int, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= limit {
		return Page[Item]{Items: rows}, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[limit-1]))
	return Page[Item]{Items: rows[:limit], NextCursor: base64.RawURLEncoding.EncodeToString(encodedKey)}, err
}

// findPage returns one page of the rows that buildQuery selects. buildQuery receives the key of the
// previous page's last row, or nil for the first page, and must order the rows by that key.
func findPage[Row, Key any](request PageRequest, buildQuery func(after *Key) *gorm.DB, getKey func(Row) Key) (Page[Row], error) {
	after, err := DecodeCursor[Key](request.Cursor)
	if err != nil {
		return Page[Row]{}, err
	}
	rows := make([]Row, 0, request.Limit+1)
	if err := buildQuery(after).Limit(request.Limit + 1).Find(&rows).Error; err != nil {
		return Page[Row]{}, translateError(err)
	}
	return NewPage(rows, request.Limit, getKey)
}

func mapPage[Row, Item any](page Page[Row], convert func(Row) Item) Page[Item] {
	items := make([]Item, len(page.Items))
	for index, row := range page.Items {
		items[index] = convert(row)
	}
	return Page[Item]{Items: items, NextCursor: page.NextCursor}
}

// DecodeCursor returns the sort key of the previous page's last row, or nil for an empty cursor.
func DecodeCursor[Key any](cursor string) (*Key, error) {
	if cursor == "" {
		return nil, nil
	}
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return nil, model.NewFieldError("cursor", "must be the nextCursor of a previous page")
	}
	return &key, nil
}
