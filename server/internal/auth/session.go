package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	tokenRenewalAge = 24 * time.Hour
	tokenIssuer     = "hereabouts"
	tokenAudience   = "hereabouts-api"
)

var errInvalidToken = model.NewError(model.CodeUnauthenticated, "the session token is invalid, expired or revoked")

// Session is a signed-in member with the token that their next request should carry.
type Session struct {
	ID    uuid.UUID
	User  model.User
	Token string
}

type sessionClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
}

// StartSession signs in the member with the normalised email, creating them on their first sign-in.
// The caller must have proved ownership of the address.
func (s *Service) StartSession(ctx context.Context, tx *store.Store, email string) (*Session, error) {
	now := s.Now()
	user, err := tx.GetOrCreateUser(ctx, email, now)
	if err != nil {
		return nil, err
	}
	row := model.Session{ID: uuid.New(), UserID: user.ID, CreatedAt: now, ExpiresAt: now.Add(sessionLifetime)}
	if err := tx.CreateSession(ctx, &row); err != nil {
		return nil, err
	}
	return s.issueToken(row.ID, user, row.ExpiresAt)
}

// Authenticate returns the session that token names, with the member as the database now has them.
// A token older than tokenRenewalAge is replaced. A database fault is unavailable, never unauthenticated.
func (s *Service) Authenticate(ctx context.Context, token string) (*Session, error) {
	var claims sessionClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(s.Now),
	)
	if err != nil {
		return nil, errInvalidToken
	}

	now := s.Now()
	user, err := s.Store.GetSessionUser(ctx, claims.SessionID, now)
	switch {
	case model.HasErrorCode(err, model.CodeNotFound):
		return nil, errInvalidToken
	case err != nil:
		return nil, err
	case user.AuthSubject != claims.Subject:
		return nil, errInvalidToken
	}

	renewedExpiry := now.Add(sessionLifetime)
	if renewedExpiry.Sub(claims.ExpiresAt.Time) < tokenRenewalAge {
		return &Session{ID: claims.SessionID, User: user, Token: token}, nil
	}
	if err := s.Store.ExtendSession(ctx, claims.SessionID, renewedExpiry); err != nil {
		return nil, err
	}
	return s.issueToken(claims.SessionID, user, renewedExpiry)
}

func (s *Service) issueToken(sessionID uuid.UUID, user model.User, expiresAt time.Time) (*Session, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, sessionClaims{
		SessionID: sessionID,
		RegisteredClaims: jwt.RegisteredClaims{
			Issuer:    tokenIssuer,
			Audience:  jwt.ClaimStrings{tokenAudience},
			Subject:   user.AuthSubject,
			IssuedAt:  jwt.NewNumericDate(s.Now()),
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
	}).SignedString(s.Secret)
	if err != nil {
		return nil, err
	}
	return &Session{ID: sessionID, User: user, Token: token}, nil
}
