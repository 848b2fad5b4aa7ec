package reminder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/store"
	"hereabouts/server/test/smtpfake"
)

func (s *scenario) countProblems() store.ReminderProblemCounts {
	s.t.Helper()
	counts, err := s.Store.CountReminderProblems(s.t.Context(), s.Clock.Now())
	require.NoError(s.t, err)
	return counts
}

func TestUnsentReminderIsCountedAsOverdueAfterTenMinutes(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageGreeting})
	_, err := s.runDispatcher(getJuneTime(4, 8, 10))
	require.Error(t, err)
	require.Zero(t, s.countProblems())

	s.Clock.Set(getJuneTime(4, 8, 11))

	assert.Equal(t, store.ReminderProblemCounts{OverdueCount: 1}, s.countProblems())
}

func TestLateReminderIsNotCountedOnceSent(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.deliverAt(getJuneTime(4, 12, 0))

	assert.Zero(t, s.countProblems())
}

func TestRefusedReminderIsNotCountedAsOverdue(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageRecipient, ReplyCode: 550})
	s.deliverAt(getJuneTime(4, 8, 0))

	s.Clock.Set(getJuneTime(4, 8, 15))

	assert.Zero(t, s.countProblems())
}

func TestFailedReminderIsCountedForADay(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.deliverAt(getJuneTime(21, 9, 0))

	assert.Equal(t, store.ReminderProblemCounts{FailedCount: 1}, s.countProblems())
	s.Clock.Set(getJuneTime(22, 9, 0))
	assert.Zero(t, s.countProblems())
}
