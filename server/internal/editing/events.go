package editing

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// EventEdit is what an editor changed in one event.
type EventEdit struct {
	Apply                   func(*model.Event) // Sets the changed fields.
	IncludeLaterOccurrences bool
}

// CreateEvent stores event, or its series when repeat is not nil. It returns the event or the first
// occurrence, with its Venue set. It is safe to retry with the same event.ID.
func CreateEvent(ctx context.Context, db *store.Store, now time.Time, event model.Event, repeat *Repeat) (*model.Event, error) {
	err := prepareEventWithReferences(ctx, db, &event)
	events := []model.Event{event}
	if err == nil && repeat != nil {
		events, err = ExpandSeries(event, *repeat)
	}
	if err != nil {
		return nil, err
	}
	err = db.EditCatalog(ctx, func(tx *store.Store) error {
		stored, err := tx.GetEvent(ctx, event.ID)
		if model.HasErrorCode(err, model.CodeNotFound) {
			return WriteEvents(ctx, tx, now, events, nil)
		}
		if err != nil {
			return err
		}
		err = checkEventRetry(ctx, tx, stored, events)
		events[0] = *stored
		return err
	})
	return &events[0], err
}

// UpdateEvent applies edit to the event with id, provided that its UpdatedAt is still updatedAt.
// It returns the event with its Venue set.
func UpdateEvent(
	ctx context.Context, db *store.Store, now time.Time, id uuid.UUID, updatedAt time.Time, edit EventEdit,
) (*model.Event, error) {
	changes := make([]model.EventChange, 1)
	err := db.EditCatalog(ctx, func(tx *store.Store) error {
		before, err := tx.GetEvent(ctx, id)
		if err != nil {
			return err
		}
		if err := checkUpdatedAt(before.UpdatedAt, updatedAt); err != nil {
			return err
		}
		after := *before
		edit.Apply(&after)
		if err := prepareEventWithReferences(ctx, tx, &after); err != nil {
			return err
		}
		changes[0] = model.EventChange{Before: *before, After: after}

		if edit.IncludeLaterOccurrences {
			laterChanges, err := editLaterOccurrences(ctx, tx, changes[0], edit.Apply)
			if err != nil {
				return err
			}
			changes = append(changes, laterChanges...)
		}
		return WriteEvents(ctx, tx, now, nil, changes)
	})
	return &changes[0].After, err
}

// prepareEventWithReferences also checks that event's venue and photo exist, and sets its Venue.
func prepareEventWithReferences(ctx context.Context, db *store.Store, event *model.Event) error {
	if err := PrepareEvent(event); err != nil {
		return err
	}
	if err := loadVenue(ctx, db, event); err != nil {
		return err
	}
	return checkPhotoExists(ctx, db, event.Photo)
}

// loadVenue sets event.Venue, unless it is already the venue of event.VenueID.
func loadVenue(ctx context.Context, db *store.Store, event *model.Event) (err error) {
	if event.Venue != nil && event.Venue.ID == event.VenueID {
		return nil
	}
	event.Venue, err = db.GetVenue(ctx, event.VenueID)
	if model.HasErrorCode(err, model.CodeNotFound) {
		return model.NewFieldError("venueId", "must be an existing venue")
	}
	return err
}
