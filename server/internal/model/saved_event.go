package model

// ReminderChoice is which reminders a member wants for a saved event.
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
