package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// EditorSummary counts the editors' work.
type EditorSummary struct {
	ActiveNewsCount        int
	DraftCount             int
	UnhandledFeedbackCount int
	UnlistedVenueCount     int
	VenueCount             int // Archived venues are not counted.
}

// Impact counts published events that have not ended, and the members who saved any of them.
type Impact struct {
	EventCount  int
	MemberCount int
}

// GetEditorSummary returns the counts at now.
func (s *Store) GetEditorSummary(ctx context.Context, now time.Time) (EditorSummary, error) {
	var summary EditorSummary
	err := s.db.WithContext(ctx).Raw(`SELECT
		(SELECT count(*) FROM news_items WHERE active_from <= ? AND active_to > ?) AS active_news_count,
		(SELECT count(*) FROM events WHERE status = 'draft') AS draft_count,
		(SELECT count(*) FROM feedback WHERE NOT handled) AS unhandled_feedback_count,
		(SELECT count(*) FROM venues WHERE `+isUnlistedVenue+`) AS unlisted_venue_count,
		(SELECT count(*) FROM venues WHERE NOT archived) AS venue_count`,
		now, now, model.ToLondonDate(now),
	).Scan(&summary).Error
	return summary, translateError(err)
}

// GetVenueImpact counts what archiving a venue on today affects.
func (s *Store) GetVenueImpact(ctx context.Context, venueID uuid.UUID, today model.Date) (Impact, error) {
	return s.countImpact(ctx, today, "events.venue_id = ?", venueID)
}

// GetEventsImpact counts what cancelling the events on today affects.
func (s *Store) GetEventsImpact(ctx context.Context, eventIDs []uuid.UUID, today model.Date) (Impact, error) {
	return s.countImpact(ctx, today, "events.id = ANY(?)", toArrayParameter(eventIDs))
}

func (s *Store) countImpact(ctx context.Context, today model.Date, condition string, argument any) (Impact, error) {
	var impact Impact
	err := s.db.WithContext(ctx).Table("events").
		Select("count(DISTINCT events.id) AS event_count, count(DISTINCT saved_events.user_id) AS member_count").
		Joins("LEFT JOIN saved_events ON saved_events.event_id = events.id").
		Where("events.status = 'published' AND events.last_starts_at >= ?::date", today).
		Where(condition, argument).
		Scan(&impact).Error
	return impact, translateError(err)
}
