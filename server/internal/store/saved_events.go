package store

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hereabouts/server/internal/model"
)

// Locks are taken in the order user or event, then saved event by id. A writer reads the user,
// event and venue only after it has locked the saved event, so the last of two concurrent writers
// sees what the first committed.

// UpsertSavedEvent inserts or updates a save without deriving its schedule, and returns its id. A
// nil choice is the member's default for a new row and no change for an existing one. A draft is
// not_found. It blocks writes to the user and the event until the transaction ends.
func (s *Store) UpsertSavedEvent(
	ctx context.Context, userID, eventID uuid.UUID, choice *model.ReminderChoice, now time.Time,
) (id uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Raw(`
		WITH source AS (
			SELECT users.id AS user_id, events.id AS event_id, default_reminder FROM users, events
			WHERE users.id = ? AND events.id = ? AND events.status <> 'draft' FOR SHARE)
		INSERT INTO saved_events (user_id, event_id, reminder, created_at)
		SELECT user_id, event_id, coalesce(?, default_reminder), ? FROM source
		ON CONFLICT (user_id, event_id) DO UPDATE SET reminder = coalesce(?, saved_events.reminder)
		RETURNING id`, userID, eventID, choice, now, choice).Row().Scan(&id)
	return id, translateError(err)
}

// DeleteSavedEvent removes a save with its pending emails. It succeeds when there is none.
func (s *Store) DeleteSavedEvent(ctx context.Context, userID, eventID uuid.UUID) error {
	err := s.db.WithContext(ctx).Where("user_id = ? AND event_id = ?", userID, eventID).Delete(&model.SavedEvent{}).Error
	return translateError(err)
}

// ListSavedEventsOfUser returns a member's saves by start, with Event set. It leaves out drafts.
func (s *Store) ListSavedEventsOfUser(ctx context.Context, userID uuid.UUID) (saves []model.SavedEvent, err error) {
	err = s.joinEvents(ctx).
		Where(`saved_events.user_id = ? AND "Event".status <> 'draft'`, userID).
		Order(`"Event".start_date, "Event".start_time NULLS FIRST, "Event".title, "Event".id`).
		Find(&saves).Error
	return saves, translateError(err)
}

// ListSavedEventsByID returns the saves that still exist. Their User, Event and Venue have only the
// fields that a schedule depends on.
func (s *Store) ListSavedEventsByID(ctx context.Context, ids []uuid.UUID) (saves []model.SavedEvent, err error) {
	err = s.db.WithContext(ctx).
		InnerJoins("User", s.db.Select("email_reminders_on", "ending_soon_emails_on")).
		InnerJoins("Event", s.db.Select("kind", "status", "start_date", "end_date")).
		InnerJoins("Event.Venue", s.db.Select("archived")).
		Where("saved_events.id = ANY(?)", toArrayParameter(ids)).Find(&saves).Error
	return saves, translateError(err)
}

// GetSavedEvent returns one save, with User and Event set.
func (s *Store) GetSavedEvent(ctx context.Context, id uuid.UUID) (*model.SavedEvent, error) {
	var saved model.SavedEvent
	if err := s.joinEvents(ctx).InnerJoins("User").Where("saved_events.id = ?", id).Take(&saved).Error; err != nil {
		return nil, translateError(err)
	}
	return &saved, nil
}

func (s *Store) joinEvents(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).InnerJoins("Event").InnerJoins("Event.Venue")
}

// LockSavedEventsOfUser locks a member's saves and returns their ids.
func (s *Store) LockSavedEventsOfUser(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	return s.selectIDs(ctx, "SELECT id FROM saved_events WHERE user_id = ? ORDER BY id FOR UPDATE", userID)
}

// LockSavedEventsOfEvents locks every save of the events and returns their ids.
func (s *Store) LockSavedEventsOfEvents(ctx context.Context, eventIDs []uuid.UUID) ([]uuid.UUID, error) {
	return s.selectIDs(ctx, "SELECT id FROM saved_events WHERE event_id = ANY(?) ORDER BY id FOR UPDATE", toArrayParameter(eventIDs))
}

// LockEventsOfVenues blocks new saves of the venues' events and returns the events' ids.
func (s *Store) LockEventsOfVenues(ctx context.Context, venueIDs []uuid.UUID) ([]uuid.UUID, error) {
	return s.selectIDs(ctx, "SELECT id FROM events WHERE venue_id = ANY(?) FOR NO KEY UPDATE", toArrayParameter(venueIDs))
}

func (s *Store) selectIDs(ctx context.Context, query string, argument any) (ids []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Raw(query, argument).Scan(&ids).Error
	return ids, translateError(err)
}

// scheduleRow is a schedule with the columns that summarise it.
type scheduleRow struct {
	ID            uuid.UUID           `json:"id"`
	Schedule      model.EmailSchedule `json:"schedule"`
	NextAttemptAt *time.Time          `json:"next_attempt_at"`
	NextDueAt     *time.Time          `json:"next_due_at"`
	LastFailedAt  *time.Time          `json:"last_failed_at"`
}

func newScheduleRow(id uuid.UUID, schedule model.EmailSchedule) scheduleRow {
	return scheduleRow{id, schedule, schedule.FindNextAttempt(model.EmailKinds), schedule.FindNextDueTime(), schedule.FindLastFailure()}
}

// UpdateSchedules writes the Schedule of each locked save in one statement. It keeps their claims.
func (s *Store) UpdateSchedules(ctx context.Context, saves []model.SavedEvent) error {
	if len(saves) == 0 {
		return nil
	}
	rows := make([]scheduleRow, len(saves))
	for index, saved := range saves {
		rows[index] = newScheduleRow(saved.ID, saved.Schedule)
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return err
	}
	return translateError(s.db.WithContext(ctx).Exec(`
		UPDATE saved_events SET (schedule, next_attempt_at, next_due_at, last_failed_at) =
			(changed.schedule, changed.next_attempt_at, changed.next_due_at, changed.last_failed_at)
		FROM jsonb_populate_recordset(NULL::saved_events, ?) AS changed
		WHERE saved_events.id = changed.id`, string(encodedRows)).Error)
}
