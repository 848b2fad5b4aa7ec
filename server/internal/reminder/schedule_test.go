package reminder

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
)

var (
	firstOfJune     = time.Date(2027, time.June, 1, 12, 0, 0, 0, time.UTC)
	exhibitionDates = [2]model.Date{model.NewDate(2027, time.June, 5), model.NewDate(2027, time.June, 20)}
)

// newSave returns a save, made on firstOfJune with both reminders, of an event over exhibitionDates.
func newSave() *model.SavedEvent {
	event := model.NewEvent()
	event.Status, event.Venue = model.StatusPublished, new(model.NewVenue())
	event.StartDate, event.EndDate = exhibitionDates[0], exhibitionDates[1]
	saved := &model.SavedEvent{User: new(model.NewUser("member@example.com", firstOfJune)), Event: &event, Reminder: model.ReminderBoth}
	saved.Schedule = DeriveSchedule(saved, firstOfJune)
	return saved
}

func getStates(schedule model.EmailSchedule) [2]model.ReminderState {
	return [2]model.ReminderState{schedule.Start.State, schedule.End.State}
}

func TestChoiceSelectsPendingReminders(t *testing.T) {
	for choice, expected := range map[model.ReminderChoice][2]model.ReminderState{
		model.ReminderNone:  {"skipped", "skipped"},
		model.ReminderStart: {"pending", "skipped"},
		model.ReminderEnd:   {"skipped", "pending"},
		model.ReminderBoth:  {"pending", "pending"},
	} {
		saved := newSave()
		saved.Reminder = choice

		assert.Equal(t, expected, getStates(DeriveSchedule(saved, firstOfJune)), choice)
	}
}

func TestReminderIsDueAtEightInLondonOnItsOwnDay(t *testing.T) {
	savedAt := time.Date(2027, time.March, 20, 12, 0, 0, 0, time.UTC)
	for date, expected := range map[model.Date]string{
		model.NewDate(2027, time.March, 27):   "2027-03-27T08:00:00Z",
		model.NewDate(2027, time.March, 28):   "2027-03-28T07:00:00Z",
		model.NewDate(2027, time.April, 10):   "2027-04-10T07:00:00Z",
		model.NewDate(2027, time.October, 31): "2027-10-31T08:00:00Z",
	} {
		saved := newSave()
		saved.Event.StartDate, saved.Event.EndDate = date, date

		schedule := DeriveSchedule(saved, savedAt)

		assert.Equal(t, expected, schedule.Start.DueAt.Format(time.RFC3339))
		assert.Equal(t, expected, schedule.End.DueAt.Format(time.RFC3339))
	}
}

func TestReminderThatHasPassedWhenSavedIsSkipped(t *testing.T) {
	saved := newSave()
	saved.Schedule = model.EmailSchedule{}
	dueAt := saved.Event.StartDate.At(reminderTime)

	assert.Equal(t, model.ReminderPending, DeriveSchedule(saved, dueAt.Add(-time.Second)).Start.State)
	assert.Equal(t, model.ReminderSkipped, DeriveSchedule(saved, dueAt.Add(time.Second)).Start.State)
}

func TestIneligibleRemindersAreSkippedUntilRestored(t *testing.T) {
	for name, disable := range map[string]func(*model.SavedEvent){
		"emails off":     func(saved *model.SavedEvent) { saved.User.EmailRemindersOn = false },
		"cancelled":      func(saved *model.SavedEvent) { saved.Event.Status = model.StatusCancelled },
		"unpublished":    func(saved *model.SavedEvent) { saved.Event.Status = model.StatusDraft },
		"venue archived": func(saved *model.SavedEvent) { saved.Event.Venue.Archived = true },
		"site":           func(saved *model.SavedEvent) { saved.Event.Kind = model.KindSite },
	} {
		t.Run(name, func(t *testing.T) {
			disabled, restored := newSave(), newSave()
			disable(disabled)
			restored.Schedule = DeriveSchedule(disabled, firstOfJune)
			midRun := firstOfJune.AddDate(0, 0, 10)

			assert.Equal(t, [2]model.ReminderState{"skipped", "skipped"}, getStates(restored.Schedule))
			assert.Equal(t, [2]model.ReminderState{"skipped", "pending"}, getStates(DeriveSchedule(restored, midRun)))
		})
	}
}

func TestMovedDateRecomputesReminder(t *testing.T) {
	now := exhibitionDates[0].At(model.NewTimeOfDay(12, 0))
	for _, testCase := range []struct {
		state    model.ReminderState
		dayCount int
		expected model.ReminderState
	}{
		{"pending", 2, "pending"}, {"sent", 2, "pending"}, {"failed", 2, "pending"}, {"skipped", 2, "pending"},
		{"pending", -1, "skipped"}, {"sent", -1, "sent"}, {"failed", -1, "failed"},
	} {
		saved := newSave()
		saved.Schedule.Start.State, saved.Schedule.Start.RefusalCount = testCase.state, 2
		saved.Event.StartDate = saved.Event.StartDate.AddDays(testCase.dayCount)

		start := DeriveSchedule(saved, now).Start

		assert.Equal(t, testCase.expected, start.State, testCase)
		if start.State == model.ReminderPending {
			assert.Equal(t, newPendingEmail(saved.Event.StartDate.At(reminderTime)), start)
		}
	}
}

func TestOverdueReminderSurvivesUnrelatedEdit(t *testing.T) {
	saved := newSave()
	saved.Schedule.Start.RefusalCount = 1
	saved.Event.EndDate = saved.Event.EndDate.AddDays(7)

	schedule := DeriveSchedule(saved, saved.Schedule.Start.DueAt.Add(time.Hour))

	assert.Equal(t, saved.Schedule.Start, schedule.Start)
}

func TestEndingSoonNeedsItsSwitchAndFourteenDays(t *testing.T) {
	for _, testCase := range []struct {
		isOn     bool
		dayCount int
		expected model.ReminderState
	}{{true, 14, "pending"}, {true, 13, "skipped"}, {false, 14, "skipped"}} {
		saved := newSave()
		saved.User.EndingSoonEmailsOn = testCase.isOn
		saved.Event.EndDate = saved.Event.StartDate.AddDays(testCase.dayCount - 1)

		assert.Equal(t, testCase.expected, DeriveSchedule(saved, firstOfJune).EndingSoon.State, testCase)
	}
}
