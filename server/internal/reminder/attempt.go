package reminder

import (
	"fmt"
	"slices"
	"time"

	"hereabouts/server/internal/model"
)

const (
	maxRetryCount     = 3
	refusalRetryDelay = 20 * time.Minute
	outageRetryDelay  = time.Minute
)

// outcome is the result of an attempt.
type outcome int

const (
	outcomeSent        outcome = iota
	outcomeRefused             // The recipient or message was refused, which uses a retry.
	outcomeUnavailable         // The provider could not be reached, which uses none.
	outcomeExpired             // The event ended before its reminder could be sent.
	outcomeObsolete            // There is nothing to tell the member.
)

// attempt is one email about a saved event, as it was read after the claim.
type attempt struct {
	saved     *model.SavedEvent
	kinds     []model.EmailKind // The scheduled emails that this email fulfils.
	startedAt time.Time
}

// planAttempt returns the next email that is due. Reminders that are due together share one email.
func planAttempt(saved *model.SavedEvent, now time.Time) attempt {
	kinds := slices.DeleteFunc(slices.Clone(model.EmailKinds), func(kind model.EmailKind) bool {
		email := saved.Schedule.GetEmail(kind)
		return email.State != model.ReminderPending || email.AttemptAt.After(now)
	})
	if slices.Contains(kinds, model.EmailChangeNotice) {
		kinds = []model.EmailKind{model.EmailChangeNotice}
	}
	return attempt{saved: saved, kinds: kinds, startedAt: now}
}

func (a attempt) includesKind(kind model.EmailKind) bool { return slices.Contains(a.kinds, kind) }

// checkEligibility reports whether to send the email and, if not, the outcome to record.
func (a attempt) checkEligibility() (isEligible bool, result outcome) {
	switch {
	case len(a.kinds) == 0:
		return false, outcomeObsolete
	case a.includesKind(model.EmailChangeNotice):
		return isNotifiable(*a.saved.Schedule.Baseline, a.saved.Event.TakeSnapshot(), a.startedAt), outcomeObsolete
	default:
		return !a.saved.Event.HasEnded(model.ToLondonDate(a.startedAt)), outcomeExpired
	}
}

// buildMessageID returns an id that is the same for every attempt at one email, so that a mail
// client can discard a duplicate.
func (a attempt) buildMessageID() string {
	kind := a.kinds[0]
	return fmt.Sprintf("%s.%s.%d", a.saved.ID, kind, a.saved.Schedule.GetEmail(kind).DueAt.Unix())
}

// recordOutcome updates schedule, which edits may have changed since the attempt read it. An email
// that was rescheduled meanwhile keeps its new state. So does one that was skipped, unless it was sent.
func (a attempt) recordOutcome(schedule *model.EmailSchedule, result outcome) {
	if a.includesKind(model.EmailChangeNotice) {
		a.recordNoticeOutcome(schedule, result)
		return
	}
	for _, kind := range a.kinds {
		current, attempted := schedule.GetEmail(kind), *a.saved.Schedule.GetEmail(kind)
		wasSkippedInFlight := current.State == model.ReminderSkipped && result == outcomeSent
		if isStillPending(*current, attempted) || wasSkippedInFlight {
			*current = advanceEmail(attempted, result, a.startedAt)
		}
	}
}

func (a attempt) recordNoticeOutcome(schedule *model.EmailSchedule, result outcome) {
	attempted := a.saved.Schedule.ChangeNotice
	switch {
	case isStillPending(schedule.ChangeNotice, attempted):
		schedule.ChangeNotice = advanceEmail(attempted, result, a.startedAt)
		if schedule.ChangeNotice.State != model.ReminderPending {
			schedule.Baseline = nil
		}
	case result == outcomeSent && schedule.Baseline == nil: // Emails were switched off meanwhile.
		schedule.ChangeNotice = advanceEmail(attempted, result, a.startedAt)
	case result == outcomeSent: // The event was edited meanwhile. The next notice starts from what this one said.
		schedule.Baseline = new(a.saved.Event.TakeSnapshot())
	}
}

// isStillPending reports whether current is the attempted email, neither skipped nor rescheduled since.
func isStillPending(current, attempted model.ScheduledEmail) bool {
	return current.State == model.ReminderPending && current.DueAt.Equal(attempted.DueAt)
}

func advanceEmail(email model.ScheduledEmail, result outcome, now time.Time) model.ScheduledEmail {
	// The scheduler ticks on the minute, so a retry a few seconds after it would wait a whole tick.
	email.AttemptAt = now.UTC().Truncate(time.Minute)
	switch result {
	case outcomeSent:
		email.State = model.ReminderSent
	case outcomeRefused:
		email.RefusalCount++
		if email.RefusalCount > maxRetryCount {
			email.State = model.ReminderFailed
		} else {
			email.AttemptAt = email.AttemptAt.Add(refusalRetryDelay)
		}
	case outcomeUnavailable:
		email.AttemptAt = email.AttemptAt.Add(outageRetryDelay)
	case outcomeExpired:
		email.State = model.ReminderFailed
	case outcomeObsolete:
		return skippedEmail
	}
	return email
}
