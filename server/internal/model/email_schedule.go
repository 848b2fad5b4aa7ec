package model

import "time"

// EmailKind names one of the emails that a saved event can cause.
type EmailKind string

// The email kinds.
const (
	EmailStart        EmailKind = "start"
	EmailEnd          EmailKind = "end"
	EmailEndingSoon   EmailKind = "ending-soon"
	EmailChangeNotice EmailKind = "change"
)

// ReminderKinds lists the kinds whose due time follows from the event's dates.
var ReminderKinds = []EmailKind{EmailStart, EmailEndingSoon, EmailEnd}

// EmailKinds lists every EmailKind.
var EmailKinds = []EmailKind{EmailStart, EmailEndingSoon, EmailEnd, EmailChangeNotice}

// ScheduledEmail is the delivery state of one kind of email. A skipped one has no times.
type ScheduledEmail struct {
	State        ReminderState `json:"state"`
	DueAt        time.Time     `json:"dueAt,omitzero"`
	AttemptAt    time.Time     `json:"attemptAt,omitzero"` // The next attempt while pending, then the last.
	RefusalCount int           `json:"refusalCount,omitzero"`
}

// EmailSchedule holds the state of every email of one saved event.
type EmailSchedule struct {
	Start        ScheduledEmail `json:"start"`
	End          ScheduledEmail `json:"end"`
	EndingSoon   ScheduledEmail `json:"endingSoon"`
	ChangeNotice ScheduledEmail `json:"changeNotice"`
	// Baseline is the event as the member last knew it. It is nil unless a change awaits its notice.
	Baseline *EventSnapshot `json:"baseline,omitempty"`
}

// GetEmail returns the field that holds kind.
func (schedule *EmailSchedule) GetEmail(kind EmailKind) *ScheduledEmail {
	switch kind {
	case EmailStart:
		return &schedule.Start
	case EmailEnd:
		return &schedule.End
	case EmailEndingSoon:
		return &schedule.EndingSoon
	default:
		return &schedule.ChangeNotice
	}
}

// FindNextAttempt returns the earliest AttemptAt among the pending emails of kinds, or nil.
func (schedule *EmailSchedule) FindNextAttempt(kinds []EmailKind) (earliest *time.Time) {
	for _, kind := range kinds {
		if email := schedule.GetEmail(kind); email.State == ReminderPending && (earliest == nil || email.AttemptAt.Before(*earliest)) {
			earliest = new(email.AttemptAt)
		}
	}
	return earliest
}

// FindNextDueTime returns the earliest DueAt among the pending emails, or nil. It ignores an email
// that was refused, since one full mailbox does not mean that delivery is late.
func (schedule *EmailSchedule) FindNextDueTime() (earliest *time.Time) {
	for _, kind := range EmailKinds {
		email := schedule.GetEmail(kind)
		if email.State == ReminderPending && email.RefusalCount == 0 && (earliest == nil || email.DueAt.Before(*earliest)) {
			earliest = new(email.DueAt)
		}
	}
	return earliest
}

// FindLastFailure returns the latest AttemptAt among the failed emails, or nil.
func (schedule *EmailSchedule) FindLastFailure() (latest *time.Time) {
	for _, kind := range EmailKinds {
		if email := schedule.GetEmail(kind); email.State == ReminderFailed && (latest == nil || email.AttemptAt.After(*latest)) {
			latest = new(email.AttemptAt)
		}
	}
	return latest
}
