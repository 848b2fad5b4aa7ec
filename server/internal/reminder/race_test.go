package reminder_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/reminder"
	"hereabouts/server/internal/store"
	"hereabouts/server/test/fixtures"
)

// write is one side of a race, run in the transaction tx.
type write func(s *scenario, tx *store.Store) error

func writeSave(s *scenario, tx *store.Store) error {
	_, err := reminder.SaveEvent(s.t.Context(), tx, s.Clock.Now(), s.member.User.ID, s.event.ID, nil)
	return err
}

func writeEmailsOff(s *scenario, tx *store.Store) error {
	return reminder.Unsubscribe(s.t.Context(), tx, s.Clock.Now(), s.member.User.ID)
}

// runOverlapping runs first, starts second, and commits first only once second waits for its lock.
func (s *scenario) runOverlapping(first, second write) {
	s.t.Helper()
	secondResult := make(chan error, 1)
	require.NoError(s.t, s.Store.Transaction(s.t.Context(), func(tx *store.Store) error {
		require.NoError(s.t, first(s, tx))
		go func() {
			secondResult <- s.Store.Transaction(s.t.Context(), func(tx *store.Store) error { return second(s, tx) })
		}()
		s.waitUntil(func() bool { return len(secondResult) > 0 || s.hasBlockedTransaction() })
		return nil
	}))
	require.NoError(s.t, <-secondResult)
}

func (s *scenario) hasBlockedTransaction() bool {
	return s.CountRows(s.t, "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
}

func TestSaveRacingWithDisablingWriteLeavesNothingPending(t *testing.T) {
	t.Parallel()
	for name, disable := range map[string]write{
		"cancellation": func(s *scenario, tx *store.Store) error { return s.writeEvent(tx, cancelEvent) },
		"archiving":    func(s *scenario, tx *store.Store) error { return s.writeArchived(tx, true) },
		"emails off":   writeEmailsOff,
	} {
		for order, writes := range map[string][2]write{" first": {disable, writeSave}, " second": {writeSave, disable}} {
			t.Run(name+order, func(t *testing.T) {
				t.Parallel()
				s := newScenario(t)
				s.member.Delete(s.getSavedPath()).RequireStatus(http.StatusNoContent)

				s.runOverlapping(writes[0], writes[1])

				assert.Equal(t, "skipped skipped", s.getStates())
			})
		}
	}
}

func TestReinstatementRacingWithEmailsOffLeavesNothingPending(t *testing.T) {
	t.Parallel()
	reinstate := func(s *scenario, tx *store.Store) error { return s.writeEvent(tx, publishEvent) }
	for _, writes := range [][2]write{{reinstate, writeEmailsOff}, {writeEmailsOff, reinstate}} {
		s := newScenario(t)
		s.editEvent(cancelEvent)

		s.runOverlapping(writes[0], writes[1])

		assert.Equal(t, "skipped skipped", s.getStates())
	}
}

func TestAccountDeletionDoesNotDeadlockWithEditOfSeveralSavedEvents(t *testing.T) {
	t.Parallel()
	s := newScenario(t)
	eventIDs := []uuid.UUID{s.event.ID}
	for day := 5; day < 15; day++ {
		event := fixtures.CreateEvent(t, s.Store, s.venue, "Tour", getJuneDate(day), getJuneDate(day))
		s.member.Put("/saved/"+event.ID.String(), nil).RequireStatus(http.StatusOK)
		eventIDs = append(eventIDs, event.ID)
	}
	var firstLockedEventID uuid.UUID
	require.NoError(t, s.SQL.QueryRowContext(t.Context(), "SELECT event_id FROM saved_events ORDER BY id LIMIT 1").Scan(&firstLockedEventID))
	deletionResult := make(chan error, 1)

	editError := s.Store.Transaction(t.Context(), func(tx *store.Store) error {
		_, err := tx.LockSavedEventsOfEvents(t.Context(), []uuid.UUID{firstLockedEventID})
		require.NoError(t, err)
		go func() { deletionResult <- s.Store.DeleteUser(t.Context(), &s.member.User) }()
		s.waitUntil(s.hasBlockedTransaction)
		_, err = tx.LockSavedEventsOfEvents(t.Context(), eventIDs)
		return err
	})

	assert.NoError(t, editError)
	assert.NoError(t, <-deletionResult)
}
