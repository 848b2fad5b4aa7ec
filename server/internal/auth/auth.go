// Package auth signs members in by email, issues and checks session tokens, and limits request rates.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"log/slog"
	"time"

	"hereabouts/server/internal/mail"
	"hereabouts/server/internal/store"
)

// Service signs members in and authenticates their requests.
type Service struct {
	Store  *store.Store
	Mailer *mail.Mailer
	Secret []byte // Signs session tokens and keys every HMAC.
	Now    func() time.Time
	Logger *slog.Logger
}

// computeHMAC returns the keyed hash of value. purpose keeps the hashes of different uses distinct.
func (s *Service) computeHMAC(purpose, value string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte(purpose + "\x00" + value))
	return mac.Sum(nil)
}

// PurgeExpired deletes the sessions, challenges and counters that no rule reads any more.
func (s *Service) PurgeExpired(ctx context.Context) error {
	now := s.Now()
	return errors.Join(
		s.Store.DeleteExpiredSessions(ctx, now),
		s.Store.DeleteOldSignInChallenges(ctx, now.Add(-challengeRetention)),
		s.Store.DeleteExpiredRateLimitCounters(ctx, now),
	)
}
