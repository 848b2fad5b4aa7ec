package model

import (
	"strings"
	"time"

	"github.com/google/uuid"
)

// FeedbackType is what a feedback message is about.
type FeedbackType string

// The feedback types.
const (
	FeedbackImprovement  FeedbackType = "improvement"
	FeedbackMissingVenue FeedbackType = "missing_venue"
)

// Feedback is a message to the editors. UserID is nil for a guest or a deleted account.
type Feedback struct {
	ID         uuid.UUID
	UserID     *uuid.UUID
	Type       FeedbackType
	Message    string
	VenueName  string
	ReplyEmail string
	Handled    bool
	CreatedAt  time.Time
}

// TableName tells GORM that the table's name is not a plural.
func (Feedback) TableName() string { return "feedback" }

// DeriveID returns an ID that depends on idempotencyKey and the content. A retry therefore has the
// ID of the first attempt, and a message that was changed between attempts has a new one.
func (feedback *Feedback) DeriveID(idempotencyKey uuid.UUID) uuid.UUID {
	content := []string{string(feedback.Type), feedback.Message, feedback.VenueName, feedback.ReplyEmail}
	return uuid.NewSHA1(idempotencyKey, []byte(strings.Join(content, "\x00")))
}

// Validate checks the text fields.
func (feedback *Feedback) Validate() error {
	var v validator
	v.checkRequiredText("message", feedback.Message, 2000)
	v.checkText("venueName", feedback.VenueName, maxVenueNameLength)
	return v.toError()
}
