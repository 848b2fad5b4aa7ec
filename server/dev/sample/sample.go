// Package sample fills a development database with real London venues and invented events.
// The venues' hours and access details are illustrative.
package sample

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/reminder"
	"hereabouts/server/internal/store"
)

// Seed creates the sample catalogue, dated relative to now. When it is already there, Seed only
// moves the events that no editor has changed to today's dates, so edits and deletions survive.
func Seed(ctx context.Context, db *store.Store, now time.Time) error {
	today := model.ToLondonDate(now)
	venues, err := BuildVenues(today)
	if err != nil {
		return err
	}
	events, err := BuildEvents(today)
	if err != nil {
		return err
	}

	return db.EditCatalog(ctx, func(tx *store.Store) error {
		_, err := tx.GetVenue(ctx, venues[0].ID) // A venue can be archived but never deleted.
		switch {
		case model.HasErrorCode(err, model.CodeNotFound):
			return createRecords(ctx, tx, now, venues, events)
		case err != nil:
			return err
		default:
			return moveUneditedEvents(ctx, tx, now, events)
		}
	})
}

func createRecords(ctx context.Context, tx *store.Store, now time.Time, venues []model.Venue, events []model.Event) error {
	if err := tx.CreateVenues(ctx, venues); err != nil {
		return err
	}
	if err := tx.CreateEvents(ctx, events); err != nil {
		return err
	}
	return tx.CreateNewsItem(ctx, &model.NewsItem{
		ID:    deriveID("welcome"),
		Title: "Welcome to Hereabouts",
		Body: "Tap anywhere on the map to see what is on nearby, or try South Kensington and Greenwich. " +
			"The venues here are real, and the events are samples.",
		ActiveFrom: now.Add(-time.Minute),
		ActiveTo:   now.AddDate(1, 0, 0),
		UpdatedAt:  seededAt,
	})
}

func moveUneditedEvents(ctx context.Context, tx *store.Store, now time.Time, currentEvents []model.Event) error {
	ids, currentEventsByID := make([]uuid.UUID, len(currentEvents)), map[uuid.UUID]model.Event{}
	for index, event := range currentEvents {
		ids[index], currentEventsByID[event.ID] = event.ID, event
	}
	storedEvents, err := tx.ListEventsByID(ctx, ids)
	if err != nil {
		return err
	}

	var movedEvents []model.Event
	var changes []model.EventChange
	for _, stored := range storedEvents {
		if current := currentEventsByID[stored.ID]; stored.UpdatedAt.Equal(seededAt) && stored.StartDate != current.StartDate {
			movedEvents = append(movedEvents, current)
			changes = append(changes, model.EventChange{Before: stored, After: current})
		}
	}
	if err := tx.ReplaceEvents(ctx, movedEvents); err != nil {
		return err
	}
	return reminder.ApplyEventChanges(ctx, tx, now, changes)
}
