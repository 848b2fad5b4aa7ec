package reminder_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/reminder"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/smtpfake"
)

func (s *scenario) addMembers(memberCount int) {
	s.t.Helper()
	for index := range memberCount {
		s.Member(fmt.Sprintf("member%d@example.com", index)).Put(s.getSavedPath(), nil).RequireStatus(http.StatusOK)
	}
}

func TestRefusalIsRetriedThreeTimesOverAnHourThenFails(t *testing.T) {
	t.Parallel()
	for _, fault := range []smtpfake.Fault{{Stage: smtpfake.StageData, ReplyCode: 451}, {Stage: smtpfake.StageRecipient, ReplyCode: 550}} {
		s := newScenario(t, withDays(4, 4))
		s.Mail.SetFault(fault)

		var attemptMinutes []int
		for _, minute := range []int{0, 19, 20, 39, 40, 59, 60, 80} {
			report, err := s.runDispatcher(getJuneTime(4, 8, 0).Add(time.Duration(minute) * time.Minute))
			require.NoError(t, err)
			if report.RefusedCount == 1 {
				attemptMinutes = append(attemptMinutes, minute)
			}
		}

		assert.Equal(t, []int{0, 20, 40, 60}, attemptMinutes)
		assert.Equal(t, "failed failed", s.getStates())
	}
}

func TestRefusedReminderIsSentOnRetry(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageRecipient, ReplyCode: 450, Count: 1})

	assert.Empty(t, s.deliverAt(getJuneTime(4, 8, 0).Add(3*time.Second)))
	assert.Equal(t, new(getJuneTime(4, 8, 20)), s.getSaved().NextEmailAt)
	assert.Len(t, s.deliverAt(getJuneTime(4, 8, 20)), 1)
	assert.Equal(t, "sent pending", s.getStates())
}

func TestRefusedRecipientDoesNotStopOthers(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.addMembers(30)
	s.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageRecipient, ReplyCode: 550, Recipient: memberEmail})

	assert.Len(t, s.deliverAt(getJuneTime(4, 8, 0)), 30)
}

func TestEachWorkerReusesOneConnection(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.addMembers(3 * reminder.WorkerCount)

	s.deliverAt(getJuneTime(4, 8, 0))

	assert.LessOrEqual(t, s.Mail.CountConnections(), reminder.WorkerCount)
}

func TestUnavailableProviderUsesNoRetry(t *testing.T) {
	t.Parallel()
	for name, fault := range map[string]smtpfake.Fault{
		"hangs before greeting": {Stage: smtpfake.StageGreeting, Hangs: true},
		"hangs on recipient":    {Stage: smtpfake.StageRecipient, Hangs: true},
		"drops connection":      {Stage: smtpfake.StageData},
		"replies 421":           {Stage: smtpfake.StageRecipient, ReplyCode: 421},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := newScenario(t)
			s.Mail.SetFault(fault)
			if fault.Hangs {
				s.smtpTimeout = 100 * time.Millisecond
			}
			for minute := range 5 {
				_, err := s.runDispatcher(getJuneTime(4, 8, minute))
				require.Error(t, err)
			}

			s.Mail.ClearFault()
			s.smtpTimeout = 0

			assert.Len(t, s.deliverAt(getJuneTime(4, 8, 5)), 1)
			assert.Equal(t, "sent pending", s.getStates())
		})
	}
}

func TestReminderIsSentAfterSixHourOutageOverEight(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageGreeting})
	for now := getJuneTime(4, 6, 0); now.Before(getJuneTime(4, 12, 0)); now = now.Add(10 * time.Minute) {
		_, err := s.runDispatcher(now)
		require.Equal(t, now.Before(getJuneTime(4, 8, 0)), err == nil)
	}

	s.Mail.ClearFault()

	assert.Equal(t, []string{"Starts today: Silk Road"}, s.deliverAt(getJuneTime(4, 12, 0)))
}

func TestRemindersOverdueTogetherShareOneEmail(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	assert.Equal(t, []string{"Ends today: Silk Road"}, s.deliverAt(getJuneTime(20, 23, 59)))
	assert.Equal(t, "sent sent", s.getStates())
}

func TestLateReminderFailsOnceEventHasEnded(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	assert.Empty(t, s.deliverAt(getJuneTime(21, 0, 0)))
	assert.Equal(t, "failed failed", s.getStates())
}

func TestResendAfterLostReplyKeepsMessageID(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageAccepted, Count: 1})
	_, err := s.runDispatcher(getJuneTime(4, 8, 0))
	require.Error(t, err)

	s.deliverAt(getJuneTime(4, 8, 1))

	messages := s.Mail.ListMessages()
	require.Len(t, messages, 2)
	assert.NotEmpty(t, messages[0].Header.Get("Message-ID"))
	assert.Equal(t, messages[0].Header.Get("Message-ID"), messages[1].Header.Get("Message-ID"))
}

func TestAbandonedClaimIsSentWhenItsLeaseExpires(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	claimedAt := getJuneTime(4, 8, 0)
	_, err := s.Store.ClaimDueEmail(t.Context(), claimedAt, reminder.LeaseDuration)
	require.NoError(t, err)

	assert.Empty(t, s.deliverAt(claimedAt.Add(reminder.LeaseDuration-time.Second)))
	assert.Len(t, s.deliverAt(claimedAt.Add(reminder.LeaseDuration)), 1)
}

func TestExpiredClaimCannotOverwriteALaterResult(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	expiredClaim, err := s.Store.ClaimDueEmail(t.Context(), getJuneTime(4, 8, 0), reminder.LeaseDuration)
	require.NoError(t, err)
	s.deliverAt(getJuneTime(4, 9, 0))

	err = s.Store.CompleteClaim(t.Context(), expiredClaim, func(schedule *model.EmailSchedule) { schedule.Start.State = model.ReminderFailed })

	assert.True(t, model.HasErrorCode(err, model.CodeNotFound))
	assert.Equal(t, "sent pending", s.getStates())
}

func TestShutdownFinishesOnlyEmailsInFlight(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.addMembers(2 * reminder.WorkerCount)
	ctx, cancel := context.WithCancel(t.Context())
	waitForReport := s.hangEveryWorker(ctx)

	cancel()

	assert.Equal(t, reminder.Report{SentCount: reminder.WorkerCount}, waitForReport())
	assert.Len(t, s.deliverAt(getJuneTime(4, 9, 0)), reminder.WorkerCount+1)
}

func TestSignInCodeIsSentWhileEveryWorkerHangs(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.addMembers(reminder.WorkerCount)
	waitForReport := s.hangEveryWorker(t.Context())

	s.Guest().Post("/auth/request", apitest.Object{"email": "guest@example.com"}).RequireStatus(http.StatusOK)

	assert.Len(t, s.Mail.ListMessages(), 1)
	assert.Equal(t, reminder.WorkerCount+1, waitForReport().SentCount)
}

// hangEveryWorker starts a delivery and returns once each worker waits for the provider. The
// returned function lets them continue and waits for the result.
func (s *scenario) hangEveryWorker(ctx context.Context) func() reminder.Report {
	s.t.Helper()
	s.Clock.Set(getJuneTime(4, 8, 0))
	s.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageData, Hangs: true, Count: reminder.WorkerCount})
	dispatcher, reports := s.newDispatcher(), make(chan reminder.Report, 1)
	go func() {
		report, err := dispatcher.DeliverDue(ctx, s.Clock.Now)
		assert.NoError(s.t, err)
		reports <- report
	}()
	s.waitUntil(func() bool { return s.Mail.CountHungConnections() == reminder.WorkerCount })
	return func() reminder.Report {
		s.Mail.ClearFault()
		return <-reports
	}
}
