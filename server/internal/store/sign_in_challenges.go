package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// LockEmail serialises, across replicas, the transactions that sign one address in.
func (s *Store) LockEmail(ctx context.Context, email string) error {
	return translateError(s.db.WithContext(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", email).Error)
}

// CreateSignInChallenge inserts challenge.
func (s *Store) CreateSignInChallenge(ctx context.Context, challenge *model.SignInChallenge) error {
	return translateError(s.db.WithContext(ctx).Create(challenge).Error)
}

// GetSignInChallenge returns the challenge with the given id.
func (s *Store) GetSignInChallenge(ctx context.Context, challengeID uuid.UUID) (model.SignInChallenge, error) {
	var challenge model.SignInChallenge
	err := s.db.WithContext(ctx).Where("id = ?", challengeID).Take(&challenge).Error
	return challenge, translateError(err)
}

// GetSignInChallengeByLink returns the challenge whose link has the given HMAC.
func (s *Store) GetSignInChallengeByLink(ctx context.Context, linkHash []byte) (model.SignInChallenge, error) {
	var challenge model.SignInChallenge
	err := s.db.WithContext(ctx).Where("link_hash = ?", linkHash).Take(&challenge).Error
	return challenge, translateError(err)
}

// ListSignInChallenges returns the address's challenges created after since, newest first.
func (s *Store) ListSignInChallenges(ctx context.Context, email string, since time.Time) ([]model.SignInChallenge, error) {
	var challenges []model.SignInChallenge
	err := s.db.WithContext(ctx).Where("email = ? AND created_at > ?", email, since).
		Order("created_at DESC").Find(&challenges).Error
	return challenges, translateError(err)
}

// UpdateSignInChallenge writes AttemptCount and UsedBy.
func (s *Store) UpdateSignInChallenge(ctx context.Context, challenge *model.SignInChallenge) error {
	return requireAffectedRow(s.db.WithContext(ctx).Model(challenge).Select("attempt_count", "used_by").Updates(challenge))
}

// DeleteSignInChallenge deletes the challenge with the given id.
func (s *Store) DeleteSignInChallenge(ctx context.Context, challengeID uuid.UUID) error {
	return translateError(s.db.WithContext(ctx).Where("id = ?", challengeID).Delete(&model.SignInChallenge{}).Error)
}

// DeleteOldSignInChallenges deletes the challenges created at or before cutoff.
func (s *Store) DeleteOldSignInChallenges(ctx context.Context, cutoff time.Time) error {
	return translateError(s.db.WithContext(ctx).Where("created_at <= ?", cutoff).Delete(&model.SignInChallenge{}).Error)
}
