package editing

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// draftChunkSize bounds the number of events that a batch holds in memory.
const draftChunkSize = 1000

// PublishDrafts publishes every event in ids, or none if one is missing or is not a draft.
func PublishDrafts(ctx context.Context, db *store.Store, now time.Time, ids []uuid.UUID) error {
	return editDrafts(ctx, db, ids, func(tx *store.Store, drafts []model.Event) error {
		changes := make([]model.EventChange, len(drafts))
		for index, draft := range drafts {
			changes[index] = model.EventChange{Before: draft, After: draft}
			changes[index].After.Status = model.StatusPublished
		}
		return WriteEvents(ctx, tx, now, nil, changes)
	})
}

// DeleteDrafts deletes every event in ids, or none if one is missing or is not a draft.
func DeleteDrafts(ctx context.Context, db *store.Store, ids []uuid.UUID) error {
	return editDrafts(ctx, db, ids, func(tx *store.Store, drafts []model.Event) error {
		return tx.DeleteEvents(ctx, drafts)
	})
}

// editDrafts calls edit for each chunk of the events in ids, in one transaction.
func editDrafts(ctx context.Context, db *store.Store, ids []uuid.UUID, edit func(tx *store.Store, drafts []model.Event) error) error {
	return db.EditCatalog(ctx, func(tx *store.Store) error {
		// A cascade, or one lock for each chunk, would lock the saves out of order and could deadlock
		// with a profile change.
		if _, err := tx.LockSavedEventsOfEvents(ctx, ids); err != nil {
			return err
		}
		for chunk := range slices.Chunk(ids, draftChunkSize) {
			drafts, err := requireDrafts(ctx, tx, chunk)
			if err != nil {
				return err
			}
			if err := edit(tx, drafts); err != nil {
				return err
			}
		}
		return nil
	})
}

func requireDrafts(ctx context.Context, tx *store.Store, ids []uuid.UUID) ([]model.Event, error) {
	events, err := tx.ListEventsByID(ctx, ids)
	if err != nil {
		return nil, err
	}
	if len(events) < len(ids) {
		return nil, model.NewError(model.CodeNotFound, "a selected event does not exist")
	}
	for _, event := range events {
		if event.Status != model.StatusDraft {
			return nil, model.NewError(model.CodeConflict, "event %s is %s, not a draft", event.ID, event.Status)
		}
	}
	return events, nil
}
