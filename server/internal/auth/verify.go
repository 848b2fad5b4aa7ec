package auth

import (
	"context"
	"crypto/hmac"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

const (
	maxAttemptsPerChallenge = 5
	maxWrongCodesPerAddress = 10
	// challengeRetention keeps a wrong code counted for 24 hours, even one entered just before expiry.
	challengeRetention = 24*time.Hour + challengeLifetime
)

var (
	errWrongCode       = model.NewError(model.CodeWrongCode, "the code is wrong")
	errExpired         = model.NewError(model.CodeExpiredCode, "the code or link has expired or is unknown")
	errUsed            = model.NewError(model.CodeUsedCode, "the code or link has already been used")
	errChallengeLocked = model.NewError(model.CodeTooManyAttempts, "the challenge has no attempts left; use its link or request another")
)

// VerifyCode exchanges a challenge's code for a session.
func (s *Service) VerifyCode(ctx context.Context, challengeID uuid.UUID, code string) (*Session, error) {
	challenge, err := s.Store.GetSignInChallenge(ctx, challengeID)
	if err != nil {
		return nil, reportUnknownAsExpired(err)
	}
	var session *Session
	err = s.Store.Transaction(ctx, func(tx *store.Store) error {
		if challenge, err = s.lockUsableChallenge(ctx, tx, challenge); err != nil {
			return err
		}
		if err := s.checkAttemptLimits(ctx, tx, challenge); err != nil {
			return err
		}
		challenge.AttemptCount++
		if err := tx.UpdateSignInChallenge(ctx, &challenge); err != nil {
			return err
		}
		// A wrong code returns nil, so that the transaction commits the attempt.
		if hmac.Equal(challenge.CodeHash, s.hashCode(challengeID, code)) {
			session, err = s.consumeChallenge(ctx, tx, challenge, model.SignInByCode)
		}
		return err
	})
	if err == nil && session == nil {
		return nil, errWrongCode
	}
	return session, err
}

// VerifyLink exchanges the token of a challenge's link for a session. The limits on wrong codes do
// not apply, so a stranger who guesses codes cannot lock the member out.
func (s *Service) VerifyLink(ctx context.Context, linkToken string) (*Session, error) {
	challenge, err := s.Store.GetSignInChallengeByLink(ctx, s.hashLinkToken(linkToken))
	if err != nil {
		return nil, reportUnknownAsExpired(err)
	}
	var session *Session
	err = s.Store.Transaction(ctx, func(tx *store.Store) error {
		if challenge, err = s.lockUsableChallenge(ctx, tx, challenge); err != nil {
			return err
		}
		session, err = s.consumeChallenge(ctx, tx, challenge, model.SignInByLink)
		return err
	})
	return session, err
}

// lockUsableChallenge locks the challenge's address and returns the challenge as it then stands.
func (s *Service) lockUsableChallenge(
	ctx context.Context, tx *store.Store, challenge model.SignInChallenge,
) (model.SignInChallenge, error) {
	if err := tx.LockEmail(ctx, challenge.Email); err != nil {
		return challenge, err
	}
	challenge, err := tx.GetSignInChallenge(ctx, challenge.ID)
	switch {
	case err != nil:
		return challenge, reportUnknownAsExpired(err)
	case challenge.UsedBy != "":
		return challenge, errUsed
	case !s.Now().Before(challenge.ExpiresAt):
		return challenge, errExpired
	default:
		return challenge, nil
	}
}

// checkAttemptLimits returns too_many_attempts when no further code may be compared. RetryAfter is
// set when the whole address is locked, in which case a new code does not help.
func (s *Service) checkAttemptLimits(ctx context.Context, tx *store.Store, challenge model.SignInChallenge) error {
	cutoff := s.Now().Add(-challengeRetention)
	recentChallenges, err := tx.ListSignInChallenges(ctx, challenge.Email, cutoff)
	if err != nil {
		return err
	}
	wrongCodeCount := 0
	for _, recentChallenge := range recentChallenges {
		wrongCodeCount += recentChallenge.CountWrongCodes()
		if wrongCodeCount >= maxWrongCodesPerAddress {
			return &model.Error{
				Code:       model.CodeTooManyAttempts,
				Detail:     "the address had too many wrong codes in 24 hours; use the link in the email",
				RetryAfter: recentChallenge.CreatedAt.Sub(cutoff),
			}
		}
	}
	if challenge.AttemptCount >= maxAttemptsPerChallenge {
		return errChallengeLocked
	}
	return nil
}

func (s *Service) consumeChallenge(
	ctx context.Context, tx *store.Store, challenge model.SignInChallenge, method model.SignInMethod,
) (*Session, error) {
	challenge.UsedBy = method
	if err := tx.UpdateSignInChallenge(ctx, &challenge); err != nil {
		return nil, err
	}
	return s.StartSession(ctx, tx, challenge.Email)
}

// reportUnknownAsExpired handles a challenge that has been purged or never existed.
func reportUnknownAsExpired(err error) error {
	if model.HasErrorCode(err, model.CodeNotFound) {
		return errExpired
	}
	return err
}
