package auth

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/mail"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

const (
	challengeLifetime = 10 * time.Minute
	linkTokenBytes    = 16

	resendInterval          = time.Minute
	throttledResendInterval = 10 * time.Minute
	throttleEmailCount      = 5 // This many emails in throttleWindow switch to throttledResendInterval.
	throttleWindow          = time.Hour

	// signInEmailTimeout leaves time within the request's deadline to delete an unsent challenge.
	signInEmailTimeout = 12 * time.Second
)

// Challenge identifies a sign-in email that was sent.
type Challenge struct {
	ID          uuid.UUID
	ResendAfter time.Duration // How long until the address may be sent another.
}

// RequestChallenge emails a code and a link. It never reads the users table, so its result and its
// timing are the same for known and unknown addresses.
func (s *Service) RequestChallenge(ctx context.Context, email string) (Challenge, error) {
	email, err := model.NormalizeEmail("email", email)
	if err != nil {
		return Challenge{}, err
	}
	code, err := generateCode()
	if err != nil {
		return Challenge{}, err
	}
	challengeID, linkToken := uuid.New(), generateLinkToken()
	resendAfter, err := s.createChallenge(ctx, &model.SignInChallenge{
		ID:       challengeID,
		Email:    email,
		CodeHash: s.hashCode(challengeID, code),
		LinkHash: s.hashLinkToken(linkToken),
	})
	if err != nil {
		return Challenge{}, err
	}

	if err := s.sendSignInEmail(ctx, email, code, linkToken); err != nil {
		// An email that was not sent must not delay the next request.
		return Challenge{}, errors.Join(err, s.Store.DeleteSignInChallenge(ctx, challengeID))
	}
	return Challenge{ID: challengeID, ResendAfter: resendAfter}, nil
}

// createChallenge stores challenge unless its address was emailed too recently. It returns the
// delay before the next one.
func (s *Service) createChallenge(ctx context.Context, challenge *model.SignInChallenge) (resendAfter time.Duration, err error) {
	err = s.Store.Transaction(ctx, func(tx *store.Store) error {
		if err := tx.LockEmail(ctx, challenge.Email); err != nil {
			return err
		}
		now := s.Now()
		recentChallenges, err := tx.ListSignInChallenges(ctx, challenge.Email, now.Add(-throttleWindow))
		if err != nil {
			return err
		}
		if delay := computeResendDelay(recentChallenges, now); delay > 0 {
			return &model.Error{Code: model.CodeRateLimited, Detail: "a code was sent to this address too recently", RetryAfter: delay}
		}
		challenge.CreatedAt, challenge.ExpiresAt = now, now.Add(challengeLifetime)
		resendAfter = computeResendDelay(append([]model.SignInChallenge{*challenge}, recentChallenges...), now)
		return tx.CreateSignInChallenge(ctx, challenge)
	})
	return resendAfter, err
}

// computeResendDelay returns the time from now until another email is allowed, which is not
// positive when one is allowed now. recentChallenges are those within throttleWindow, newest first.
func computeResendDelay(recentChallenges []model.SignInChallenge, now time.Time) time.Duration {
	if len(recentChallenges) == 0 {
		return 0
	}
	lastEmailAge := now.Sub(recentChallenges[0].CreatedAt)
	delay := resendInterval - lastEmailAge
	if len(recentChallenges) >= throttleEmailCount {
		throttleRemainder := throttleWindow - now.Sub(recentChallenges[throttleEmailCount-1].CreatedAt)
		delay = max(delay, min(throttledResendInterval-lastEmailAge, throttleRemainder))
	}
	return delay
}

func (s *Service) sendSignInEmail(ctx context.Context, email, code, linkToken string) error {
	ctx, cancel := context.WithTimeout(ctx, signInEmailTimeout)
	defer cancel()
	err := s.Mailer.SendSignIn(ctx, email, code, linkToken)
	switch {
	case err == nil:
		return nil
	case mail.IsUndeliverableAddress(err):
		// Without an enhanced status, a refusal to relay looks the same, and only the reply's text tells them apart.
		s.Logger.WarnContext(ctx, "sign-in address refused", "error", err)
		return model.NewFieldError("email", "cannot receive email")
	case mail.IsRefusal(err):
		return fmt.Errorf("%w: %w", model.NewError(model.CodeMailUnavailable, "the mail provider refused the message"), err)
	default:
		return fmt.Errorf("%w: %w", model.NewError(model.CodeMailUnavailable, "the mail provider is unavailable"), err)
	}
}

func (s *Service) hashCode(challengeID uuid.UUID, code string) []byte {
	return s.computeHMAC("sign-in code", challengeID.String()+code)
}

func (s *Service) hashLinkToken(linkToken string) []byte {
	return s.computeHMAC("sign-in link", linkToken)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", number), err
}

func generateLinkToken() string {
	token := make([]byte, linkTokenBytes)
	rand.Read(token)
	return base64.RawURLEncoding.EncodeToString(token)
}
