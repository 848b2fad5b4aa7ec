package reminder_test

import (
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/mail"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/reminder"
	"hereabouts/server/internal/store"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
	"hereabouts/server/test/smtpfake"
)

const memberEmail = "member@example.com"

// scenario is a server on 1 June 2027 with one member, who has saved "Silk Road" with both
// reminders. The event runs from Friday 4 to Sunday 20 June at the V&A.
type scenario struct {
	*apitest.Harness
	t           *testing.T
	member      *apitest.Client
	venue       model.Venue
	event       model.Event
	smtpTimeout time.Duration
}

func newScenario(t *testing.T, changes ...func(*model.Event)) *scenario {
	t.Helper()
	s := &scenario{Harness: apitest.New(t), t: t}
	s.member, s.venue = s.Member(memberEmail), fixtures.CreateVenue(t, s.Store, "V&A")
	s.event = fixtures.CreateEvent(t, s.Store, s.venue, "Silk Road", getJuneDate(4), getJuneDate(20), changes...)
	s.member.Put(s.getSavedPath(), nil).RequireStatus(http.StatusOK)
	return s
}

func getJuneDate(day int) model.Date { return model.NewDate(2027, time.June, day) }

// getJuneTime returns the instant at which London's clocks show hour:minute on a day of June 2027.
func getJuneTime(day, hour, minute int) time.Time {
	return getJuneDate(day).At(model.NewTimeOfDay(hour, minute))
}

func withDays(startDay, endDay int) func(*model.Event) {
	return func(event *model.Event) { event.StartDate, event.EndDate = getJuneDate(startDay), getJuneDate(endDay) }
}

func (s *scenario) getSavedPath() string { return "/saved/" + s.event.ID.String() }

func (s *scenario) getSaved() api.SavedEvent {
	s.t.Helper()
	items := apitest.Decode[api.SavedEventList](s.member.Get("/saved"), http.StatusOK).Items
	require.Len(s.t, items, 1)
	return items[0]
}

// getStates returns the start and end reminder states, separated by a space.
func (s *scenario) getStates() string {
	s.t.Helper()
	saved := s.getSaved()
	return string(saved.StartReminderState + " " + saved.EndReminderState)
}

func (s *scenario) setProfileSwitch(name string, isOn bool) {
	s.t.Helper()
	s.member.Patch("/me", apitest.Object{name: isOn}).RequireStatus(http.StatusOK)
}

func (s *scenario) writeEvent(tx *store.Store, changes ...func(*model.Event)) error {
	before := s.event
	for _, change := range changes {
		change(&s.event)
	}
	return editing.WriteEvents(s.t.Context(), tx, s.Clock.Now(), nil, []model.EventChange{{Before: before, After: s.event}})
}

func (s *scenario) editEvent(changes ...func(*model.Event)) {
	s.t.Helper()
	require.NoError(s.t, s.Store.EditCatalog(s.t.Context(), func(tx *store.Store) error { return s.writeEvent(tx, changes...) }))
}

func (s *scenario) writeArchived(tx *store.Store, isArchived bool) error {
	before := s.venue
	s.venue.Archived = isArchived
	return editing.WriteVenues(s.t.Context(), tx, s.Clock.Now(), nil, []model.VenueChange{{Before: before, After: s.venue}})
}

func (s *scenario) setArchived(isArchived bool) {
	s.t.Helper()
	require.NoError(s.t, s.Store.EditCatalog(s.t.Context(), func(tx *store.Store) error { return s.writeArchived(tx, isArchived) }))
}

// newDispatcher returns a dispatcher that shares nothing with others, as after a restart.
func (s *scenario) newDispatcher() *reminder.Dispatcher {
	s.t.Helper()
	mailer, err := mail.NewMailer(mail.Config{
		SMTPURL: s.Mail.URL(), From: "hello@hereabouts.example", PublicURL: apitest.PublicURL, Timeout: s.smtpTimeout,
	})
	require.NoError(s.t, err)
	return reminder.NewDispatcher(s.Store, mailer, slog.New(slog.NewTextHandler(s.Logs, nil)))
}

func (s *scenario) runDispatcher(now time.Time) (reminder.Report, error) {
	s.Clock.Set(now)
	return s.newDispatcher().DeliverDue(s.t.Context(), s.Clock.Now)
}

// deliverAt runs a dispatcher at now and returns the subjects of the emails that it sent.
func (s *scenario) deliverAt(now time.Time) (subjects []string) {
	s.t.Helper()
	previousCount := len(s.Mail.ListMessages())
	_, err := s.runDispatcher(now)
	require.NoError(s.t, err)
	for _, message := range s.Mail.ListMessages()[previousCount:] {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func (s *scenario) waitUntil(condition func() bool) {
	s.t.Helper()
	require.Eventually(s.t, condition, time.Minute, 5*time.Millisecond)
}

func (s *scenario) getLastMessage() smtpfake.Message {
	s.t.Helper()
	messages := s.Mail.ListMessagesTo(memberEmail)
	require.NotEmpty(s.t, messages)
	return messages[len(messages)-1]
}
