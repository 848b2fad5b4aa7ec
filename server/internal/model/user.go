package model

import (
	"regexp"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
)

const (
	maxDisplayNameLength = 40
	maxEmailLength       = 254
)

// emailPattern matches an RFC 5322 dot-atom address whose domain has at least two labels.
var emailPattern = regexp.MustCompile(
	"^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*" +
		`@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z]([a-z0-9-]*[a-z0-9])$`)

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

// SetDisplayName trims and validates displayName, and then assigns it.
func (user *User) SetDisplayName(displayName string) error {
	displayName = strings.TrimSpace(displayName)
	var v validator
	v.checkRequiredText("displayName", displayName, maxDisplayNameLength)
	v.check(!strings.ContainsFunc(displayName, unicode.IsControl), "displayName", "must be one line of text")
	if err := v.toError(); err != nil {
		return err
	}
	user.DisplayName = displayName
	return nil
}

// NormalizeEmail returns email trimmed and in lower case, or a validation error that names field.
func NormalizeEmail(field, email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	if len(email) > maxEmailLength || !emailPattern.MatchString(email) {
		return "", NewFieldError(field, "must be an email address")
	}
	return email, nil
}
