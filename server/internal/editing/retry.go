package editing

import (
	"context"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// A client may choose the ID of a record that it creates. A create whose ID is already stored is a
// retry after a lost response, and writes nothing. It succeeds only if it describes the stored record,
// so a change made between the attempts is never dropped silently.

func newRetryConflict(id uuid.UUID) error {
	return model.NewError(model.CodeConflict, "a record with id %s already exists and has different values", id)
}

func checkVenueRetry(ctx context.Context, tx *store.Store, stored *model.Venue, requested model.Venue, publishSiteListing bool) error {
	hasSiteListing, err := tx.HasSiteEvent(ctx, stored.ID)
	if err != nil {
		return err
	}
	requested.UpdatedAt = stored.UpdatedAt
	if !reflect.DeepEqual(*stored, requested) || hasSiteListing != publishSiteListing {
		return newRetryConflict(stored.ID)
	}
	return nil
}

// checkEventRetry compares stored and its later occurrences with the requested event or series.
func checkEventRetry(ctx context.Context, tx *store.Store, stored *model.Event, requested []model.Event) error {
	laterOccurrences, err := tx.ListLaterOccurrences(ctx, stored)
	if err != nil {
		return err
	}
	if !slices.EqualFunc(append([]model.Event{*stored}, laterOccurrences...), requested, isSameEvent) {
		return newRetryConflict(stored.ID)
	}
	return nil
}

// isSameEvent ignores the IDs, since those of a series are generated again by each attempt.
func isSameEvent(stored, requested model.Event) bool {
	requested.ID, requested.SeriesID = stored.ID, stored.SeriesID
	requested.Venue, requested.UpdatedAt = stored.Venue, stored.UpdatedAt
	return reflect.DeepEqual(stored, requested)
}

func checkNewsItemRetry(stored, requested model.NewsItem) error {
	requested.UpdatedAt = stored.UpdatedAt
	if !reflect.DeepEqual(stored, requested) {
		return newRetryConflict(stored.ID)
	}
	return nil
}
