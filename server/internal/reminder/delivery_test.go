package reminder_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
)

func TestEachReminderIsSentOnceAtEight(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	assert.Empty(t, s.deliverAt(getJuneTime(4, 7, 59)))
	assert.Equal(t, []string{"Starts today: Silk Road"}, s.deliverAt(getJuneTime(4, 8, 0)))
	assert.Equal(t, "sent pending", s.getStates())
	assert.Empty(t, s.deliverAt(getJuneTime(20, 7, 59)))
	assert.Equal(t, []string{"Ends today: Silk Road"}, s.deliverAt(getJuneTime(20, 8, 0)))
	assert.Equal(t, "sent sent", s.getStates())
	assert.Empty(t, s.deliverAt(getJuneTime(20, 9, 0)))
}

func TestScheduledJobDeliversReminders(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.Clock.Set(getJuneTime(4, 8, 0))

	s.RunJobs()

	assert.Equal(t, "Starts today: Silk Road", s.getLastMessage().Subject)
}

func TestTwoSchedulersSendOneEmailForOneDayEvent(t *testing.T) {
	t.Parallel()
	s := newScenario(t, withDays(4, 4))

	var schedulers sync.WaitGroup
	for range 2 {
		schedulers.Go(func() {
			_, err := s.runDispatcher(getJuneTime(4, 8, 0))
			assert.NoError(t, err)
		})
	}
	schedulers.Wait()

	assert.Empty(t, s.deliverAt(getJuneTime(4, 8, 30)))
	assert.Len(t, s.Mail.ListMessages(), 1)
	assert.Equal(t, "sent sent", s.getStates())
}

func TestRunExtendedBeforeItsLastDayRemindsOnlyOnTheNewOne(t *testing.T) {
	t.Parallel()
	s := newScenario(t, withDays(1, 20))
	s.Clock.Set(getJuneTime(19, 12, 0))

	s.editEvent(withDays(1, 27))

	assert.Equal(t, []string{"New dates: Silk Road"}, s.deliverAt(getJuneTime(19, 12, 5)))
	assert.Empty(t, s.deliverAt(getJuneTime(20, 8, 0)))
	assert.Equal(t, []string{"Ends today: Silk Road"}, s.deliverAt(getJuneTime(27, 8, 0)))
}

func TestRunExtendedOnItsLastDayRemindsOnBoth(t *testing.T) {
	t.Parallel()
	s := newScenario(t, withDays(1, 20))
	assert.Equal(t, []string{"Ends today: Silk Road"}, s.deliverAt(getJuneTime(20, 8, 0)))
	firstMessage := s.getLastMessage()
	s.Clock.Set(getJuneTime(20, 12, 0))

	s.editEvent(withDays(1, 27))

	assert.Equal(t, []string{"New dates: Silk Road"}, s.deliverAt(getJuneTime(20, 12, 5)))
	assert.Equal(t, []string{"Ends today: Silk Road"}, s.deliverAt(getJuneTime(27, 8, 0)))
	lastMessage := s.getLastMessage()
	assert.NotEqual(t, firstMessage.Header.Get("Message-ID"), lastMessage.Header.Get("Message-ID"))
}

func TestStoppedRemindersAreNotSent(t *testing.T) {
	t.Parallel()
	for name, stop := range map[string]func(*scenario){
		"unsaved":         func(s *scenario) { s.member.Delete(s.getSavedPath()).RequireStatus(http.StatusNoContent) },
		"account deleted": func(s *scenario) { s.member.Delete("/me").RequireStatus(http.StatusNoContent) },
		"emails off":      func(s *scenario) { s.setProfileSwitch("emailRemindersOn", false) },
		"unpublished":     func(s *scenario) { s.editEvent(fixtures.WithStatus(model.StatusDraft)) },
		"venue archived":  func(s *scenario) { s.setArchived(true) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := newScenario(t)

			stop(s)

			assert.Empty(t, s.deliverAt(getJuneTime(4, 8, 0)))
		})
	}
}

func TestFutureRemindersReturnToPendingWhenRestored(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	statuses := map[bool]model.EventStatus{true: model.StatusPublished, false: model.StatusCancelled}
	for name, setEnabled := range map[string]func(bool){
		"emails": func(isEnabled bool) { s.setProfileSwitch("emailRemindersOn", isEnabled) },
		"status": func(isEnabled bool) { s.editEvent(fixtures.WithStatus(statuses[isEnabled])) },
		"venue":  func(isEnabled bool) { s.setArchived(!isEnabled) },
	} {
		setEnabled(false)
		assert.Equal(t, "skipped skipped", s.getStates(), name)

		setEnabled(true)
		assert.Equal(t, "pending pending", s.getStates(), name)
	}
}

func TestOverdueReminderIsSentWithEditedTitle(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.Clock.Set(getJuneTime(4, 9, 0))

	s.editEvent(func(event *model.Event) { event.Title = "Silk Roads" })
	s.setProfileSwitch("endingSoonEmailsOn", true)

	assert.Equal(t, []string{"Starts today: Silk Roads"}, s.deliverAt(getJuneTime(4, 9, 0)))
}

func TestLastChanceIsSentSevenDaysBeforeTheEnd(t *testing.T) {
	t.Parallel()
	s := newScenario(t, withDays(1, 20))

	s.setProfileSwitch("endingSoonEmailsOn", true)

	assert.Equal(t, new(getJuneTime(13, 8, 0)), s.getSaved().NextEmailAt)
	assert.Equal(t, []string{"Last chance: Silk Road"}, s.deliverAt(getJuneTime(13, 8, 0)))
	assert.Contains(t, s.getLastMessage().Text, "This ends on Sun 20 Jun")
}

func TestLastChanceDoesNotReplaceTheEndReminder(t *testing.T) {
	t.Parallel()
	s := newScenario(t, withDays(1, 20))
	s.setProfileSwitch("endingSoonEmailsOn", true)

	s.deliverAt(getJuneTime(13, 8, 0))

	assert.Empty(t, s.deliverAt(getJuneTime(14, 8, 0)))
	assert.Equal(t, "skipped pending", s.getStates())
}
