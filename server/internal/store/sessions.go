package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// CreateSession inserts session.
func (s *Store) CreateSession(ctx context.Context, session *model.Session) error {
	return translateError(s.db.WithContext(ctx).Create(session).Error)
}

// GetSessionUser returns the member whose session has not expired at now.
func (s *Store) GetSessionUser(ctx context.Context, sessionID uuid.UUID, now time.Time) (model.User, error) {
	var user model.User
	err := s.db.WithContext(ctx).
		Where("id = (SELECT user_id FROM sessions WHERE sessions.id = ? AND expires_at > ?)", sessionID, now).
		Take(&user).Error
	return user, translateError(err)
}

// ExtendSession sets the session's expiry. It does not restore a revoked session.
func (s *Store) ExtendSession(ctx context.Context, sessionID uuid.UUID, expiresAt time.Time) error {
	return translateError(s.db.WithContext(ctx).Model(&model.Session{}).Where("id = ?", sessionID).
		Update("expires_at", expiresAt).Error)
}

// DeleteSession revokes the session.
func (s *Store) DeleteSession(ctx context.Context, sessionID uuid.UUID) error {
	return translateError(s.db.WithContext(ctx).Where("id = ?", sessionID).Delete(&model.Session{}).Error)
}

// DeleteExpiredSessions deletes the sessions that expired by now.
func (s *Store) DeleteExpiredSessions(ctx context.Context, now time.Time) error {
	return translateError(s.db.WithContext(ctx).Where("expires_at <= ?", now).Delete(&model.Session{}).Error)
}
