package model

import (
	"time"

	"github.com/google/uuid"
)

// ReminderChoice is which reminders a member has chosen for a saved event.
type ReminderChoice string

// The reminder choices.
const (
	ReminderNone  ReminderChoice = "none"
	ReminderStart ReminderChoice = "start"
	ReminderEnd   ReminderChoice = "end"
	ReminderBoth  ReminderChoice = "both"
)

// ReminderState is the delivery state of one reminder.
type ReminderState string

// The reminder states.
const (
	ReminderPending ReminderState = "pending"
	ReminderSent    ReminderState = "sent"
	ReminderSkipped ReminderState = "skipped"
	ReminderFailed  ReminderState = "failed"
)

// SavedEvent is one member's save of one event.
type SavedEvent struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	User      *User `gorm:"<-:false"` // Set only by queries that say so.
	EventID   uuid.UUID
	Event     *Event `gorm:"<-:false"` // Set, with its Venue, only by queries that say so.
	Reminder  ReminderChoice
	Schedule  EmailSchedule `gorm:"serializer:json"`
	CreatedAt time.Time
}
