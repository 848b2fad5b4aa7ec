package importer

import (
	"cmp"

	"github.com/google/uuid"

	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/model"
)

// toNameKey keeps a name that has no letters or digits distinct from other such names.
func toNameKey(name string) string { return cmp.Or(model.NormalizeName(name), name) }

// parseUUID returns uuid.Nil, which no record has, for text that is not a UUID.
func parseUUID(text string) uuid.UUID {
	if id, err := uuid.Parse(text); err == nil {
		return id
	}
	return uuid.Nil
}

func filterRecords[T any](records []*T, isMatch func(*T) bool) (matches []*T) {
	for _, record := range records {
		if isMatch(record) {
			matches = append(matches, record)
		}
	}
	return matches
}

func excludeRecord[T any](records []*T, excluded *T) []*T {
	return filterRecords(records, func(record *T) bool { return record != excluded })
}

// preferRecords returns the records that satisfy isPreferred, or all of them when none does.
func preferRecords[T any](records []*T, isPreferred func(*T) bool) []*T {
	if preferred := filterRecords(records, isPreferred); len(preferred) > 0 {
		return preferred
	}
	return records
}

// excludeClaimedForExport removes the records that earlier rows claimed, when r has its own Hereabouts
// ID. Two exported records stay two, however alike they are.
func excludeClaimedForExport[T any](r *row, records []*T, isClaimed func(*T) bool) []*T {
	if parseUUID(r.getText(column.CatalogID)) == uuid.Nil {
		return records
	}
	return filterRecords(records, func(record *T) bool { return !isClaimed(record) })
}
