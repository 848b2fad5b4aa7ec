package store

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// EmailClaim is one worker's exclusive right to send a saved event's emails, until its lease expires.
type EmailClaim struct {
	ID               uuid.UUID
	SavedEventID     uuid.UUID
	UnsubscribeToken uuid.UUID

	encodedSchedule string // As it was when claimed.
}

// ClaimDueEmail claims the saved event whose next attempt is earliest and not after now. It is
// not_found when nothing is due. Call it outside a transaction, so that the claim commits at once.
func (s *Store) ClaimDueEmail(ctx context.Context, now time.Time, leaseDuration time.Duration) (EmailClaim, error) {
	claim := EmailClaim{ID: uuid.New()}
	err := s.db.WithContext(ctx).Raw(`
		UPDATE saved_events SET claim_id = ?, lease_expires_at = ?
		WHERE id = (
			SELECT id FROM saved_events
			WHERE next_attempt_at <= ? AND (lease_expires_at IS NULL OR lease_expires_at <= ?)
			ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING id, (SELECT unsubscribe_token FROM users WHERE users.id = user_id), schedule`,
		claim.ID, now.Add(leaseDuration), now, now,
	).Row().Scan(&claim.SavedEventID, &claim.UnsubscribeToken, &claim.encodedSchedule)
	return claim, translateError(err)
}

// CompleteClaim applies update to the saved event's current schedule and releases the claim. It is
// not_found, and changes nothing, when the row was deleted or another worker has claimed it since.
// The write is a compare-and-swap, so update runs again when an edit has changed the schedule.
func (s *Store) CompleteClaim(ctx context.Context, claim EmailClaim, update func(*model.EmailSchedule)) error {
	for {
		var schedule model.EmailSchedule
		if err := json.Unmarshal([]byte(claim.encodedSchedule), &schedule); err != nil {
			return err
		}
		update(&schedule)
		updatedSchedule, err := json.Marshal(schedule)
		if err != nil {
			return err
		}
		row := newScheduleRow(claim.SavedEventID, schedule)
		result := s.db.WithContext(ctx).Exec(`
			UPDATE saved_events
			SET schedule = ?, next_attempt_at = ?, next_due_at = ?, last_failed_at = ?, claim_id = NULL, lease_expires_at = NULL
			WHERE id = ? AND claim_id = ? AND schedule = ?`,
			string(updatedSchedule), row.NextAttemptAt, row.NextDueAt, row.LastFailedAt, row.ID, claim.ID, claim.encodedSchedule)
		if result.Error != nil || result.RowsAffected == 1 {
			return translateError(result.Error)
		}
		err = s.db.WithContext(ctx).Raw("SELECT schedule FROM saved_events WHERE id = ? AND claim_id = ?", row.ID, claim.ID).
			Row().Scan(&claim.encodedSchedule)
		if err != nil {
			return translateError(err)
		}
	}
}
