package reminder

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

const deriveBatchSize = 1000

// SaveEvent saves an event for a member, or changes its reminder when choice is not nil. It
// returns the save with User and Event set. A draft is not_found.
func SaveEvent(
	ctx context.Context, db *store.Store, now time.Time, userID, eventID uuid.UUID, choice *model.ReminderChoice,
) (saved *model.SavedEvent, err error) {
	err = db.Transaction(ctx, func(tx *store.Store) error {
		id, err := tx.UpsertSavedEvent(ctx, userID, eventID, choice, now)
		if err != nil {
			return err
		}
		if saved, err = tx.GetSavedEvent(ctx, id); err != nil {
			return err
		}
		saved.Schedule = DeriveSchedule(saved, now)
		return tx.UpdateSchedules(ctx, []model.SavedEvent{*saved})
	})
	return saved, err
}

// Unsubscribe switches a member's reminder emails off and skips those that are pending.
func Unsubscribe(ctx context.Context, db *store.Store, now time.Time, userID uuid.UUID) error {
	return db.Transaction(ctx, func(tx *store.Store) error {
		if err := tx.DisableReminderEmails(ctx, userID); err != nil {
			return err
		}
		return ApplyProfileChange(ctx, tx, now, userID)
	})
}

// ApplyProfileChange derives the schedules of a member's saves. Call it after the user's row is
// updated, in the same transaction.
func ApplyProfileChange(ctx context.Context, tx *store.Store, now time.Time, userID uuid.UUID) error {
	ids, err := tx.LockSavedEventsOfUser(ctx, userID)
	if err != nil {
		return err
	}
	return deriveSchedules(ctx, tx, now, ids, nil)
}

// ApplyEventChanges derives the schedules of the events' saves and queues their change notices.
// Call it after the events are updated, in the same transaction.
func ApplyEventChanges(ctx context.Context, tx *store.Store, now time.Time, changes []model.EventChange) error {
	var eventIDs []uuid.UUID
	baselines := map[uuid.UUID]model.EventSnapshot{}
	for index := range slices.Backward(changes) { // The first change of an event supplies its baseline.
		change := &changes[index]
		before, after := change.Before.TakeSnapshot(), change.After.TakeSnapshot()
		if change.Before.Status != change.After.Status || !before.IsEquivalent(after) {
			eventIDs = append(eventIDs, change.After.ID)
		}
		if isNotifiable(before, after, now) {
			baselines[change.After.ID] = before
		}
	}
	return deriveSchedulesOfEvents(ctx, tx, now, eventIDs, baselines)
}

// ApplyVenueChanges derives the schedules of the saves at venues that were archived or restored.
// Call it after the venues are updated, in the same transaction.
func ApplyVenueChanges(ctx context.Context, tx *store.Store, now time.Time, venueIDs []uuid.UUID) error {
	if len(venueIDs) == 0 {
		return nil
	}
	eventIDs, err := tx.LockEventsOfVenues(ctx, venueIDs)
	if err != nil {
		return err
	}
	return deriveSchedulesOfEvents(ctx, tx, now, eventIDs, nil)
}

func deriveSchedulesOfEvents(
	ctx context.Context, tx *store.Store, now time.Time, eventIDs []uuid.UUID, baselines map[uuid.UUID]model.EventSnapshot,
) error {
	if len(eventIDs) == 0 {
		return nil
	}
	ids, err := tx.LockSavedEventsOfEvents(ctx, eventIDs)
	if err != nil {
		return err
	}
	return deriveSchedules(ctx, tx, now, ids, baselines)
}

// deriveSchedules updates the locked saves ids. baselines holds, by event id, the previous state
// of each event whose change needs a notice.
func deriveSchedules(
	ctx context.Context, tx *store.Store, now time.Time, ids []uuid.UUID, baselines map[uuid.UUID]model.EventSnapshot,
) error {
	for batch := range slices.Chunk(ids, deriveBatchSize) {
		saves, err := tx.ListSavedEventsByID(ctx, batch)
		if err != nil {
			return err
		}
		var changedSaves []model.SavedEvent
		for _, saved := range saves {
			storedSchedule := saved.Schedule
			if baseline, isChanged := baselines[saved.EventID]; isChanged {
				recordChange(&saved.Schedule, baseline, now)
			}
			if saved.Schedule = DeriveSchedule(&saved, now); saved.Schedule != storedSchedule {
				changedSaves = append(changedSaves, saved)
			}
		}
		if err := tx.UpdateSchedules(ctx, changedSaves); err != nil {
			return err
		}
	}
	return nil
}
