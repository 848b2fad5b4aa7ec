package reminder_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/test/apitest"
	"hereabouts/server/test/smtpfake"
)

// startHungDelivery returns once the provider has accepted one email without replying. The returned
// function lets it reply and waits for the dispatcher.
func (s *scenario) startHungDelivery(now time.Time) (finish func()) {
	s.t.Helper()
	s.Clock.Set(now)
	s.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageAccepted, Hangs: true, Count: 1})
	dispatcher, result := s.newDispatcher(), make(chan error, 1)
	go func() {
		_, err := dispatcher.DeliverDue(s.t.Context(), func() time.Time { return now })
		result <- err
	}()
	s.waitUntil(func() bool { return s.Mail.CountHungConnections() == 1 })
	return func() {
		s.Mail.ClearFault()
		require.NoError(s.t, <-result)
	}
}

func TestReminderStoppedWhileInFlightIsRecordedAsSent(t *testing.T) {
	t.Parallel()
	for name, stop := range map[string]func(*scenario){
		"emails off": func(s *scenario) { s.setProfileSwitch("emailRemindersOn", false) },
		"reminder unchosen": func(s *scenario) {
			s.member.Put(s.getSavedPath(), apitest.Object{"reminder": "none"}).RequireStatus(http.StatusOK)
		},
		"cancelled":         func(s *scenario) { s.editEvent(cancelEvent) },
		"moved to the past": func(s *scenario) { s.editEvent(withDays(2, 3)) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := newScenario(t)
			finishDelivery := s.startHungDelivery(getJuneTime(4, 8, 0))

			stop(s)
			finishDelivery()

			assert.Equal(t, "sent skipped", s.getStates())
		})
	}
}

func TestReminderSwitchedOffAndOnWhileInFlightIsRecordedAsSent(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	finishDelivery := s.startHungDelivery(getJuneTime(4, 8, 0))

	s.setProfileSwitch("emailRemindersOn", false)
	s.setProfileSwitch("emailRemindersOn", true)
	finishDelivery()

	assert.Equal(t, "sent pending", s.getStates())
}

func TestReminderSwitchedOffInFlightIsNotSentAgainWhenSwitchedOn(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	finishDelivery := s.startHungDelivery(getJuneTime(4, 8, 0))
	s.setProfileSwitch("emailRemindersOn", false)
	finishDelivery()
	s.Clock.Set(getJuneTime(4, 7, 59)) // To a replica whose clock is behind, the reminder is still ahead.

	s.setProfileSwitch("emailRemindersOn", true)

	assert.Empty(t, s.deliverAt(getJuneTime(4, 8, 5)))
}

func TestNoticeUnpublishedWhileInFlightIsNotSentAgainWhenRepublished(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.editEvent(withDays(5, 21))
	finishDelivery := s.startHungDelivery(getJuneTime(1, 10, 5))
	s.editEvent(unpublishEvent)
	finishDelivery()

	s.editEvent(publishEvent)

	assert.Empty(t, s.deliverAt(getJuneTime(1, 11, 0)))
}

func TestDateMovedWhileReminderIsInFlightStaysPending(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	finishDelivery := s.startHungDelivery(getJuneTime(4, 8, 0))

	s.editEvent(withDays(6, 20))
	finishDelivery()

	assert.Equal(t, "pending pending", s.getStates())
	assert.Equal(t, new(getJuneTime(6, 8, 0)), s.getSaved().NextEmailAt)
}

func TestUnsaveWhileReminderIsInFlightIsNotUndone(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	finishDelivery := s.startHungDelivery(getJuneTime(4, 8, 0))

	s.member.Delete(s.getSavedPath()).RequireStatus(http.StatusNoContent)
	finishDelivery()

	assert.Zero(t, s.CountRows(t, "saved_events"))
}

func TestCancellationUndoneWhileItsNoticeIsInFlightIsCorrected(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.editEvent(cancelEvent)
	finishDelivery := s.startHungDelivery(getJuneTime(1, 10, 5))

	s.editEvent(publishEvent)
	finishDelivery()

	assert.Equal(t, []string{"Back on: Silk Road"}, s.deliverAt(getJuneTime(1, 10, 10)))
}
