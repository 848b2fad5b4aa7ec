package store

import (
	"context"
	"time"
)

const (
	overdueThreshold = 10 * time.Minute
	failureWindow    = 24 * time.Hour
)

// ReminderProblemCounts counts the saved events whose emails need an operator's attention.
type ReminderProblemCounts struct {
	OverdueCount int // An email is neither sent nor refused more than 10 minutes after it was due.
	FailedCount  int // An email failed in the last 24 hours.
}

// CountReminderProblems returns the counts at now.
func (s *Store) CountReminderProblems(ctx context.Context, now time.Time) (counts ReminderProblemCounts, err error) {
	err = s.db.WithContext(ctx).Raw(`
		SELECT (SELECT count(*) FROM saved_events WHERE next_due_at < ?) AS overdue_count,
		       (SELECT count(*) FROM saved_events WHERE last_failed_at > ?) AS failed_count`,
		now.Add(-overdueThreshold), now.Add(-failureWindow)).Scan(&counts).Error
	return counts, translateError(err)
}
