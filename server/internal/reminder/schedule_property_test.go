package reminder

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/property"
)

// simulation applies random edits, delays and deliveries to one save.
type simulation struct {
	saved          *model.SavedEvent
	now            time.Time
	sentMessageIDs map[string]bool
}

func (s *simulation) editProfile(t *rapid.T) {
	s.saved.User.EmailRemindersOn = rapid.IntRange(0, 3).Draw(t, "emails") > 0
	s.saved.User.EndingSoonEmailsOn = rapid.Bool().Draw(t, "endingSoon")
	s.saved.Reminder = rapid.SampledFrom([]model.ReminderChoice{"both", "start", "end", "none"}).Draw(t, "choice")
	s.saved.Schedule = DeriveSchedule(s.saved, s.now)
}

func (s *simulation) editEvent(t *rapid.T) {
	event := s.saved.Event
	before := event.TakeSnapshot()
	event.Status = rapid.SampledFrom([]model.EventStatus{"published", "published", "published", "cancelled", "draft"}).Draw(t, "status")
	event.Venue.Archived = rapid.IntRange(0, 5).Draw(t, "venue") == 5
	if rapid.Bool().Draw(t, "isMoved") {
		event.StartDate = model.ToLondonDate(s.now).AddDays(rapid.IntRange(-10, 3).Draw(t, "startOffset"))
		event.EndDate = event.StartDate.AddDays(rapid.IntRange(0, 20).Draw(t, "endOffset"))
	}
	if isNotifiable(before, event.TakeSnapshot(), s.now) {
		recordChange(&s.saved.Schedule, before, s.now)
	}
	s.saved.Schedule = DeriveSchedule(s.saved, s.now)
}

func (s *simulation) advanceClock(t *rapid.T) {
	s.now = s.now.Add(time.Duration(rapid.IntRange(1, 72).Draw(t, "hourCount")) * time.Hour)
}

func (s *simulation) deliver(t *rapid.T) {
	emailAttempt := planAttempt(new(*s.saved), s.now)
	isEligible, result := emailAttempt.checkEligibility()
	if isEligible {
		result = rapid.SampledFrom([]outcome{outcomeSent, outcomeRefused, outcomeUnavailable}).Draw(t, "outcome")
		require.False(t, s.sentMessageIDs[emailAttempt.buildMessageID()], "an email is sent at most once")
		s.sentMessageIDs[emailAttempt.buildMessageID()] = result == outcomeSent
	}
	emailAttempt.recordOutcome(&s.saved.Schedule, result)
}

func (s *simulation) checkInvariants(t *rapid.T) {
	schedule, user, event := s.saved.Schedule, s.saved.User, s.saved.Event
	require.Equal(t, schedule, DeriveSchedule(s.saved, s.now), "derivation is idempotent")

	isActive := user.EmailRemindersOn && event.Status == model.StatusPublished && !event.Venue.Archived
	checkReminder := func(email model.ScheduledEmail, date model.Date, isChosen bool) {
		dueAt := date.At(model.NewTimeOfDay(8, 0))
		if email.State == model.ReminderPending {
			require.True(t, isActive && isChosen, "a pending reminder is eligible")
			require.Equal(t, dueAt, email.DueAt)
		} else {
			require.False(t, isActive && isChosen && dueAt.After(s.now), "an eligible future reminder is pending")
		}
	}
	checkReminder(schedule.Start, event.StartDate, s.saved.Reminder == "start" || s.saved.Reminder == "both")
	checkReminder(schedule.End, event.EndDate, s.saved.Reminder == "end" || s.saved.Reminder == "both")
	checkReminder(schedule.EndingSoon, event.EndDate.AddDays(-7), user.EndingSoonEmailsOn && event.CountDays() >= 14)
	if schedule.ChangeNotice.State == model.ReminderPending {
		require.True(t, user.EmailRemindersOn && event.Status != model.StatusDraft && schedule.Baseline != nil, "a pending notice is eligible")
	}
}

func TestScheduleInvariantsHoldForAnyHistory(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		s := &simulation{saved: newSave(), now: firstOfJune, sentMessageIDs: map[string]bool{}}
		t.Repeat(map[string]func(*rapid.T){
			"editProfile": s.editProfile, "editEvent": s.editEvent, "advanceClock": s.advanceClock, "deliver": s.deliver,
			"": s.checkInvariants,
		})
	})
}
