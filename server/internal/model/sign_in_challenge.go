package model

import (
	"time"

	"github.com/google/uuid"
)

// SignInMethod is one of the two secrets in a sign-in email.
type SignInMethod string

// The sign-in methods.
const (
	SignInByCode SignInMethod = "code"
	SignInByLink SignInMethod = "link"
)

// SignInChallenge is one sign-in email. Its code and its link are stored as HMACs.
type SignInChallenge struct {
	ID           uuid.UUID
	Email        string
	CodeHash     []byte
	LinkHash     []byte
	AttemptCount int          // How many codes were compared with CodeHash.
	UsedBy       SignInMethod // Empty until the challenge has started a session.
	CreatedAt    time.Time
	ExpiresAt    time.Time
}

// CountWrongCodes returns how many attempts did not start a session.
func (challenge *SignInChallenge) CountWrongCodes() int {
	if challenge.UsedBy == SignInByCode {
		return challenge.AttemptCount - 1
	}
	return challenge.AttemptCount
}
