// Package reminder decides which emails a saved event causes, and delivers them.
package reminder

import (
	"time"

	"hereabouts/server/internal/model"
)

const (
	endingSoonLeadDays   = 7
	endingSoonMinRunDays = 14
	noticeDebounceDelay  = 5 * time.Minute
)

var (
	reminderTime = model.NewTimeOfDay(8, 0)
	skippedEmail = model.ScheduledEmail{State: model.ReminderSkipped}
)

// DeriveSchedule returns the schedule that saved must have at now, given its current schedule, its
// User and its Event with Venue. It is pure and idempotent.
func DeriveSchedule(saved *model.SavedEvent, now time.Time) model.EmailSchedule {
	schedule := saved.Schedule
	event := saved.Event
	isEligible := saved.User.EmailRemindersOn &&
		event.Status == model.StatusPublished && event.Kind != model.KindSite && !event.Venue.Archived
	isChosen := func(choice model.ReminderChoice) bool {
		return isEligible && (saved.Reminder == choice || saved.Reminder == model.ReminderBoth)
	}
	isEndingSoonEnabled := isEligible && saved.User.EndingSoonEmailsOn && event.CountDays() >= endingSoonMinRunDays

	schedule.Start = deriveReminder(schedule.Start, event.StartDate, isChosen(model.ReminderStart), now)
	schedule.End = deriveReminder(schedule.End, event.EndDate, isChosen(model.ReminderEnd), now)
	schedule.EndingSoon = deriveReminder(schedule.EndingSoon, event.EndDate.AddDays(-endingSoonLeadDays), isEndingSoonEnabled, now)
	schedule.ChangeNotice, schedule.Baseline = deriveChangeNotice(saved, now)
	return schedule
}

func deriveReminder(current model.ScheduledEmail, date model.Date, isEnabled bool, now time.Time) model.ScheduledEmail {
	dueAt := date.At(reminderTime)
	hasSameDueTime, isInFuture := current.DueAt.Equal(dueAt), dueAt.After(now)
	isTerminal := current.State == model.ReminderSent || current.State == model.ReminderFailed
	switch {
	case isTerminal && (hasSameDueTime || !isInFuture):
		return current
	case isEnabled && current.State == model.ReminderPending && hasSameDueTime:
		return current // It may be overdue or between retries.
	case isEnabled && isInFuture:
		return newPendingEmail(dueAt)
	default:
		return skippedEmail
	}
}

func deriveChangeNotice(saved *model.SavedEvent, now time.Time) (model.ScheduledEmail, *model.EventSnapshot) {
	current, baseline, event := saved.Schedule.ChangeNotice, saved.Schedule.Baseline, saved.Event
	isUnlisted := event.Status == model.StatusDraft || (event.Status == model.StatusPublished && event.Venue.Archived)
	switch {
	case baseline == nil && (current.State == model.ReminderSent || current.State == model.ReminderFailed):
		return current, nil
	case baseline == nil || !saved.User.EmailRemindersOn:
		return skippedEmail, nil
	case isUnlisted:
		return skippedEmail, baseline // The notice is deferred until the event is listed again.
	case current.State == model.ReminderPending:
		return current, baseline
	default:
		return newPendingEmail(now.Add(noticeDebounceDelay)), baseline
	}
}

// recordChange restarts the notice's debounce delay. before becomes the baseline unless an earlier
// change still awaits its notice. DeriveSchedule must follow.
func recordChange(schedule *model.EmailSchedule, before model.EventSnapshot, now time.Time) {
	if schedule.Baseline == nil {
		schedule.Baseline = &before
	}
	schedule.ChangeNotice = newPendingEmail(now.Add(noticeDebounceDelay))
}

// isNotifiable reports whether a member who knows before must be told of after. An event that has
// ended in both concerns nobody.
func isNotifiable(before, after model.EventSnapshot, now time.Time) bool {
	today := model.ToLondonDate(now)
	return !before.IsEquivalent(after) && (!before.HasEnded(today) || !after.HasEnded(today))
}

func newPendingEmail(dueAt time.Time) model.ScheduledEmail {
	return model.ScheduledEmail{State: model.ReminderPending, DueAt: dueAt.UTC(), AttemptAt: dueAt.UTC()}
}
