package reminder_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
	"hereabouts/server/test/smtpfake"
)

var (
	cancelEvent    = fixtures.WithStatus(model.StatusCancelled)
	publishEvent   = fixtures.WithStatus(model.StatusPublished)
	unpublishEvent = fixtures.WithStatus(model.StatusDraft)
)

func TestCancellationSendsNoticeInsteadOfReminders(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.editEvent(cancelEvent)

	assert.Equal(t, []string{"Cancelled: Silk Road"}, s.deliverAt(getJuneTime(1, 10, 5)))
	assert.Empty(t, s.deliverAt(getJuneTime(4, 8, 0)))
}

func TestSeveralEditsMakeOneNotice(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	otherVenue := fixtures.CreateVenue(t, s.Store, "Barbican")

	s.editEvent(withDays(5, 20))
	s.Clock.Set(getJuneTime(1, 10, 4))
	s.editEvent(withDays(6, 21), func(event *model.Event) { event.VenueID = otherVenue.ID })

	assert.Empty(t, s.deliverAt(getJuneTime(1, 10, 8)))
	assert.Equal(t, []string{"New dates and venue: Silk Road"}, s.deliverAt(getJuneTime(1, 10, 9)))
	assert.Contains(t, s.getLastMessage().Text, "When: Sun 6 Jun – Mon 21 Jun 2027 (was Fri 4 Jun – Sun 20 Jun 2027)")
	assert.Contains(t, s.getLastMessage().Text, "Where: Barbican, Exhibition Road, SW7 2DD (was V&A)")
}

func TestEachNoticeStartsFromThePreviousOne(t *testing.T) {
	t.Parallel()
	s := newScenario(t, fixtures.WithStartTime(18, 0))
	s.editEvent(fixtures.WithStartTime(19, 0))
	s.deliverAt(getJuneTime(1, 10, 5))

	s.editEvent(fixtures.WithStartTime(18, 0))

	assert.Equal(t, []string{"New time: Silk Road"}, s.deliverAt(getJuneTime(1, 10, 10)))
	assert.Contains(t, s.getLastMessage().Text, "18:00 (was Fri 4 Jun – Sun 20 Jun 2027, 19:00)")
}

func TestNoNoticeIsSentWhenMemberWouldLearnNothing(t *testing.T) {
	t.Parallel()
	for name, edit := range map[string]func(*scenario){
		"dates restored":      func(s *scenario) { s.editEvent(withDays(5, 21)); s.editEvent(withDays(4, 20)) },
		"cancellation undone": func(s *scenario) { s.editEvent(cancelEvent); s.editEvent(publishEvent) },
		"republished":         func(s *scenario) { s.editEvent(unpublishEvent); s.editEvent(publishEvent) },
		"price changed":       func(s *scenario) { s.editEvent(func(event *model.Event) { event.PriceNote = "£5" }) },
		"emails off before":   func(s *scenario) { s.setProfileSwitch("emailRemindersOn", false); s.editEvent(cancelEvent) },
		"emails off after":    func(s *scenario) { s.editEvent(cancelEvent); s.setProfileSwitch("emailRemindersOn", false) },
		"saved after the edit": func(s *scenario) {
			s.member.Delete(s.getSavedPath()).RequireStatus(http.StatusNoContent)
			s.editEvent(withDays(5, 21))
			s.member.Put(s.getSavedPath(), nil).RequireStatus(http.StatusOK)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := newScenario(t)

			edit(s)

			assert.Empty(t, s.deliverAt(getJuneTime(1, 11, 0)))
		})
	}
}

func TestEventThatHasEndedSendsNoNotice(t *testing.T) {
	t.Parallel()
	s := newScenario(t, withDays(1, 1))
	s.Clock.Set(getJuneTime(2, 10, 0))

	s.editEvent(cancelEvent)

	assert.Empty(t, s.deliverAt(getJuneTime(2, 11, 0)))
}

func TestRunThatClosesEarlySendsNotice(t *testing.T) {
	t.Parallel()
	s := newScenario(t, withDays(1, 20))
	s.Clock.Set(getJuneTime(10, 10, 0))

	s.editEvent(withDays(1, 9))

	assert.Equal(t, []string{"New dates: Silk Road"}, s.deliverAt(getJuneTime(10, 10, 5)))
	assert.Equal(t, "skipped skipped", s.getStates())
}

func TestEditOfDraftIsNotifiedOnlyOnceRepublished(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.editEvent(unpublishEvent)
	s.editEvent(withDays(5, 21))
	assert.Empty(t, s.deliverAt(getJuneTime(2, 10, 0)))

	s.editEvent(publishEvent)
	assert.Equal(t, []string{"New dates: Silk Road"}, s.deliverAt(getJuneTime(2, 10, 5)))
}

func TestCancellationIsNotifiedEvenIfVenueIsThenArchived(t *testing.T) {
	t.Parallel()
	s := newScenario(t)

	s.editEvent(cancelEvent)
	s.setArchived(true)

	assert.Equal(t, []string{"Cancelled: Silk Road"}, s.deliverAt(getJuneTime(1, 10, 5)))
}

func TestRefusedNoticeIsRetried(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	s.Mail.SetFault(smtpfake.Fault{Stage: smtpfake.StageData, ReplyCode: 451, Count: 1})

	s.editEvent(cancelEvent)

	assert.Empty(t, s.deliverAt(getJuneTime(1, 10, 5)))
	assert.Equal(t, []string{"Cancelled: Silk Road"}, s.deliverAt(getJuneTime(1, 10, 25)))
}
