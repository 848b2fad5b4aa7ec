package store

import (
	"context"
	"time"
)

// RateLimitCounter counts the requests of one fixed window.
type RateLimitCounter struct {
	RequestCount int
	ExpiresAt    time.Time
}

// IncrementRateLimitCounter counts one request under keyHash. A counter that is missing or has
// expired starts a new window.
func (s *Store) IncrementRateLimitCounter(
	ctx context.Context, keyHash []byte, now time.Time, window time.Duration,
) (RateLimitCounter, error) {
	var counter RateLimitCounter
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO rate_limit_counters AS counter (request_count, key_hash, expires_at)
		VALUES (1, @key_hash, @expires_at)
		ON CONFLICT (key_hash) DO UPDATE SET
			request_count = CASE WHEN counter.expires_at > @now THEN counter.request_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
		RETURNING request_count, expires_at`,
		map[string]any{"key_hash": keyHash, "now": now, "expires_at": now.Add(window)},
	).Scan(&counter).Error
	return counter, translateError(err)
}

// DeleteExpiredRateLimitCounters deletes the counters whose window ended by now.
func (s *Store) DeleteExpiredRateLimitCounters(ctx context.Context, now time.Time) error {
	return translateError(s.db.WithContext(ctx).Where("expires_at <= ?", now).Delete(&RateLimitCounter{}).Error)
}
