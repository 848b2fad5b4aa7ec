package reminder

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
)

// switchOffDuringAttempt switches emails off during the attempt at email, which
// then ends with result. It returns the final schedule.
func switchOffDuringAttempt(saved *model.SavedEvent, email model.ScheduledEmail, result outcome) model.EmailSchedule {
	emailAttempt := planAttempt(saved, email.DueAt)
	saved.User.EmailRemindersOn = false
	schedule := DeriveSchedule(saved, email.DueAt)
	emailAttempt.recordOutcome(&schedule, result)
	return schedule
}

func TestReminderSwitchedOffDuringAnUnsuccessfulAttemptIsNotRetried(t *testing.T) {
	for _, result := range []outcome{outcomeRefused, outcomeUnavailable} {
		saved := newSave()

		assert.Equal(t, skippedEmail, switchOffDuringAttempt(saved, saved.Schedule.Start, result).Start)
	}
}

func TestNoticeSwitchedOffWhileInFlightIsRecordedAsSent(t *testing.T) {
	saved := newSave()
	recordChange(&saved.Schedule, saved.Event.TakeSnapshot(), firstOfJune)

	assert.Equal(t, model.ReminderSent, switchOffDuringAttempt(saved, saved.Schedule.ChangeNotice, outcomeSent).ChangeNotice.State)
}
