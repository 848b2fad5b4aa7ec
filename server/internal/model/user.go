package model

import (
	"time"

	"github.com/google/uuid"
)

// User is a member.
type User struct {
	ID                 uuid.UUID
	AuthSubject        string // The subject claim of the member's session tokens.
	Email              string
	DisplayName        string // Empty until the member chooses one.
	IsEditor           bool
	DefaultReminder    ReminderChoice
	EmailRemindersOn   bool
	EndingSoonEmailsOn bool
	CreatedAt          time.Time
}

// NewUser returns a member with the default settings. email must be normalised.
func NewUser(email string, now time.Time) User {
	return User{
		ID:               uuid.New(),
		AuthSubject:      uuid.NewString(),
		Email:            email,
		DefaultReminder:  ReminderBoth,
		EmailRemindersOn: true,
		CreatedAt:        now,
	}
}
