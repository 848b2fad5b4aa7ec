package store

import (
	"context"

	"gorm.io/gorm/clause"

	"hereabouts/server/internal/model"
)

// upsertBatchSize keeps one statement under PostgreSQL's limit of 65,535 parameters.
const upsertBatchSize = 1000

// ReplaceVenues overwrites the rows that have the venues' IDs. Call it inside EditCatalog.
func (s *Store) ReplaceVenues(ctx context.Context, venues []model.Venue) error {
	return upsertRows(ctx, s, venues)
}

// ReplaceEvents overwrites the rows that have the events' IDs. Call it inside EditCatalog.
func (s *Store) ReplaceEvents(ctx context.Context, events []model.Event) error {
	return upsertRows(ctx, s, events)
}

func upsertRows[Row any](ctx context.Context, s *Store, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	return translateError(s.db.WithContext(ctx).
		Omit(clause.Associations).
		Clauses(clause.OnConflict{UpdateAll: true}).
		CreateInBatches(rows, upsertBatchSize).Error)
}

// DeleteEvents deletes the events with their saves. Call it inside EditCatalog, after LockSavedEventsOfEvents.
func (s *Store) DeleteEvents(ctx context.Context, events []model.Event) error {
	return translateError(s.db.WithContext(ctx).Delete(&events).Error)
}
