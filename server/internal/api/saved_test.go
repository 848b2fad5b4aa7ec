package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

// createEventToSave stores an event from 4 to 20 June 2027 and returns it with its /saved path.
func createEventToSave(t *testing.T, h *apitest.Harness, changes ...func(*model.Event)) (model.Event, string) {
	t.Helper()
	venue, today := fixtures.CreateVenue(t, h.Store, "V&A"), h.Clock.Today()
	event := fixtures.CreateEvent(t, h.Store, venue, "Silk Road", today.AddDays(3), today.AddDays(19), changes...)
	return event, "/saved/" + event.ID.String()
}

func listSavedEvents(member *apitest.Client) []api.SavedEvent {
	return apitest.Decode[api.SavedEventList](member.Get("/saved"), http.StatusOK).Items
}

func TestNewSaveTakesDefaultReminder(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")
	member.Patch("/me", apitest.Object{"defaultReminder": "end"}).RequireStatus(http.StatusOK)
	_, path := createEventToSave(t, h)

	saved := apitest.Decode[api.SavedEvent](member.Put(path, nil), http.StatusOK)

	assert.Equal(t, model.ReminderEnd, saved.Reminder)
}

func TestSaveSchedulesOnlyTheChosenReminder(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	_, path := createEventToSave(t, h)

	saved := apitest.Decode[api.SavedEvent](h.Member("member@example.com").Put(path, apitest.Object{"reminder": "end"}), http.StatusOK)

	assert.Equal(t, model.ReminderSkipped, saved.StartReminderState)
	assert.Equal(t, model.ReminderPending, saved.EndReminderState)
	assert.Equal(t, new(time.Date(2027, time.June, 20, 7, 0, 0, 0, time.UTC)), saved.NextEmailAt)
}

func TestSavedEventCarriesSameDetailsAsPublicEvent(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")
	event, path := createEventToSave(t, h, fixtures.WithStartTime(19, 30), func(event *model.Event) {
		event.SeriesID, event.AccessFeatures = new(uuid.New()), []model.AccessFeature{model.AccessSigned}
	})

	member.Put(path, nil).RequireStatus(http.StatusOK)

	expected := apitest.Decode[api.Event](member.Get("/events/"+event.ID.String()), http.StatusOK)
	assert.Equal(t, expected, listSavedEvents(member)[0].Event)
}

func TestRepeatedSaveWithoutReminderChangesNothing(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")
	_, path := createEventToSave(t, h)
	first := apitest.Decode[api.SavedEvent](member.Put(path, apitest.Object{"reminder": "start"}), http.StatusOK)
	h.Clock.Advance(time.Hour)

	assert.Equal(t, first, apitest.Decode[api.SavedEvent](member.Put(path, apitest.Object{}), http.StatusOK))
}

func TestChoosingNoReminderLeavesNoEmailDue(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")
	_, path := createEventToSave(t, h)
	member.Put(path, nil).RequireStatus(http.StatusOK)

	saved := apitest.Decode[api.SavedEvent](member.Put(path, apitest.Object{"reminder": "none"}), http.StatusOK)

	assert.Equal(t, model.ReminderNone, saved.Reminder)
	assert.Nil(t, saved.NextEmailAt)
}

func TestUnknownReminderChoiceIsRefused(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")
	_, path := createEventToSave(t, h)

	member.Put(path, apitest.Object{"reminder": "daily"}).RequireFieldError("reminder")

	assert.Empty(t, listSavedEvents(member))
}

func TestDraftOrMissingEventCannotBeSaved(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")
	_, draftPath := createEventToSave(t, h, fixtures.WithStatus(model.StatusDraft))

	member.Put(draftPath, nil).RequireProblem(http.StatusNotFound)
	member.Put("/saved/"+uuid.NewString(), nil).RequireProblem(http.StatusNotFound)
}

func TestSavedEventIsHiddenWhileDraft(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")
	_, path := createEventToSave(t, h)
	member.Put(path, nil).RequireStatus(http.StatusOK)

	h.Exec(t, "UPDATE events SET status = 'draft'")
	assert.Empty(t, listSavedEvents(member))

	h.Exec(t, "UPDATE events SET status = 'cancelled'")
	assert.Len(t, listSavedEvents(member), 1)
}

func TestSavedEventsAreListedByStart(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")
	evening, eveningPath := createEventToSave(t, h, fixtures.WithStartTime(19, 0))
	morning, morningPath := createEventToSave(t, h, fixtures.WithStartTime(10, 0))
	earlier, earlierPath := createEventToSave(t, h, func(event *model.Event) { event.StartDate = h.Clock.Today() })
	for _, path := range []string{eveningPath, morningPath, earlierPath} {
		member.Put(path, nil).RequireStatus(http.StatusOK)
	}

	items := listSavedEvents(member)

	require.Len(t, items, 3)
	assert.Equal(t, []uuid.UUID{earlier.ID, morning.ID, evening.ID}, []uuid.UUID{items[0].Event.ID, items[1].Event.ID, items[2].Event.ID})
}

func TestUnsaveAlwaysAnswersNoContent(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")
	_, path := createEventToSave(t, h)
	member.Put(path, nil).RequireStatus(http.StatusOK)

	for _, path := range []string{path, path, "/saved/" + uuid.NewString()} {
		member.Delete(path).RequireStatus(http.StatusNoContent)
	}

	assert.Empty(t, listSavedEvents(member))
}

func TestMemberCannotReadOrChangeAnothersSave(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	owner, other := h.Member("owner@example.com"), h.Member("other@example.com")
	_, path := createEventToSave(t, h)
	saved := apitest.Decode[api.SavedEvent](owner.Put(path, nil), http.StatusOK)

	assert.Empty(t, listSavedEvents(other))
	other.Put(path, apitest.Object{"reminder": "none"}).RequireStatus(http.StatusOK)
	other.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.SavedEvent{saved}, listSavedEvents(owner))
}

func TestConcurrentSavesYieldOneRow(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	member := h.Member("member@example.com")
	_, path := createEventToSave(t, h)

	responses := apitest.SendConcurrently(50, func(int) *apitest.Response { return member.Put(path, nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 50}, apitest.CountStatuses(responses))
	assert.Equal(t, 1, h.CountRows(t, "saved_events"))
}
