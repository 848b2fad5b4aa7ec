// Package editing validates and writes venues, events and news, for the editor endpoints and for
// imports. Each write updates the reminders that it affects, in the same transaction.
package editing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/reminder"
	"hereabouts/server/internal/store"
)

// WriteVenues inserts created and applies changes, setting UpdatedAt in both slices. Each venue must
// have passed PrepareVenue, and tx must come from store.EditCatalog.
func WriteVenues(ctx context.Context, tx *store.Store, now time.Time, created []model.Venue, changes []model.VenueChange) error {
	for index := range created {
		created[index].UpdatedAt = model.ToStoredInstant(now)
	}
	if err := tx.CreateVenues(ctx, created); err != nil {
		return err
	}

	changed := make([]model.Venue, len(changes))
	var archivedOrRestoredIDs []uuid.UUID
	for index := range changes {
		change := &changes[index]
		change.After.UpdatedAt = model.AdvanceUpdatedAt(change.Before.UpdatedAt, now)
		changed[index] = change.After
		if change.After.Archived != change.Before.Archived {
			archivedOrRestoredIDs = append(archivedOrRestoredIDs, change.After.ID)
		}
	}
	if err := tx.ReplaceVenues(ctx, changed); err != nil {
		return err
	}
	return reminder.ApplyVenueChanges(ctx, tx, now, archivedOrRestoredIDs)
}

// WriteEvents inserts created and applies changes, setting UpdatedAt in both slices. Each event must
// have passed PrepareEvent and belong to a stored venue, and tx must come from store.EditCatalog.
func WriteEvents(ctx context.Context, tx *store.Store, now time.Time, created []model.Event, changes []model.EventChange) error {
	for index := range created {
		created[index].UpdatedAt = model.ToStoredInstant(now)
	}
	if err := tx.CreateEvents(ctx, created); err != nil {
		return err
	}

	changed := make([]model.Event, len(changes))
	for index := range changes {
		change := &changes[index]
		change.After.UpdatedAt = model.AdvanceUpdatedAt(change.Before.UpdatedAt, now)
		changed[index] = change.After
	}
	if err := tx.ReplaceEvents(ctx, changed); err != nil {
		return err
	}
	return reminder.ApplyEventChanges(ctx, tx, now, changes)
}

// checkUpdatedAt returns a conflict error unless the client's copy of a record is the stored one.
func checkUpdatedAt(storedUpdatedAt, clientUpdatedAt time.Time) error {
	if storedUpdatedAt.Equal(clientUpdatedAt) {
		return nil
	}
	return model.NewError(model.CodeConflict,
		"updatedAt is stale: the record was last changed at %s", storedUpdatedAt.Format(time.RFC3339Nano))
}
