package catalog

import (
	"slices"

	"github.com/google/uuid"
)

// ranking keeps the first items of an ordering without sorting them all.
type ranking[Item any] struct {
	limit      int
	compare    func(a, b Item) int
	lowerBound *Item // When set, only later items are kept.

	items         []Item
	firstBySeries map[uuid.UUID]Item
}

// add offers an item. Of the items that share a seriesID other than uuid.Nil, only the first in the ordering counts.
func (r *ranking[Item]) add(item Item, seriesID uuid.UUID) {
	if r.isBeyondLimit(item) {
		return
	}
	if seriesID == uuid.Nil {
		r.insert(item)
		return
	}
	if r.firstBySeries == nil {
		r.firstBySeries = map[uuid.UUID]Item{}
	}
	if first, isSeen := r.firstBySeries[seriesID]; !isSeen || r.compare(item, first) < 0 {
		r.firstBySeries[seriesID] = item
	}
}

// listItems returns at most limit items, in order.
func (r *ranking[Item]) listItems() []Item {
	for _, item := range r.firstBySeries {
		r.insert(item)
	}
	clear(r.firstBySeries)
	return r.items
}

func (r *ranking[Item]) isBeyondLimit(item Item) bool {
	return len(r.items) == r.limit && r.compare(item, r.items[r.limit-1]) >= 0
}

func (r *ranking[Item]) insert(item Item) {
	if r.isBeyondLimit(item) || (r.lowerBound != nil && r.compare(item, *r.lowerBound) <= 0) {
		return
	}
	index, _ := slices.BinarySearchFunc(r.items, item, r.compare)
	r.items = slices.Insert(r.items, index, item)
	r.items = r.items[:min(len(r.items), r.limit)]
}
