package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

func TestDeleteEventDeletesOnlyADraft(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	for status, expectedStatus := range map[string]int{"draft": 204, "published": 409, "cancelled": 409} {
		event := createEditorEvent(editor, apitest.Object{"status": status})
		editor.Delete("/editor/events/" + event.ID.String()).RequireStatus(expectedStatus)
	}
	assert.ElementsMatch(t, []any{"published", "cancelled"}, listEditorField(editor, "/editor/events?", "status"))
}

func postEventBatch(editor *apitest.Client, action string, statuses ...string) *apitest.Response {
	var eventIDs []uuid.UUID
	for _, status := range statuses {
		eventIDs = append(eventIDs, createEditorEvent(editor, apitest.Object{"status": status}).ID)
	}
	return editor.Post("/editor/event-batches", apitest.Object{"action": action, "eventIds": eventIDs})
}

func TestEventBatchPublishesTheSelection(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	postEventBatch(editor, "publish", "draft", "draft").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []any{"published", "published"}, listEditorField(editor, "/editor/events?", "status"))
}

func TestEventBatchDeletesTheSelection(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	createEditorEvent(editor, apitest.Object{"title": "Kept", "status": "draft"})

	postEventBatch(editor, "delete", "draft", "draft").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []any{"Kept"}, listEditorField(editor, "/editor/events?", "title"))
}

func TestEventBatchChangesNothingWhenOneEventIsNotADraft(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	postEventBatch(editor, "publish", "draft", "cancelled").RequireProblem(http.StatusConflict)
	postEventBatch(editor, "delete", "draft", "published").RequireProblem(http.StatusConflict)

	assert.ElementsMatch(t, []any{"draft", "cancelled", "draft", "published"}, listEditorField(editor, "/editor/events?", "status"))
}

func listDraftIDs(editor *apitest.Client, query string) []uuid.UUID {
	return apitest.Decode[api.IDList](editor.Get("/editor/draft-ids?"+query), http.StatusOK).Ids
}

func TestDraftIDsAreThoseOfTheDraftsThatMatchTheFilter(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	pastJazz := createEditorEvent(editor, apitest.Object{"status": "draft", "title": "Jazz", "startDate": "2027-05-01"})
	jazz := createEditorEvent(editor, apitest.Object{"status": "draft", "title": "Jazz"})
	talk := createEditorEvent(editor, apitest.Object{"status": "draft", "startDate": "2027-07-01"})
	createEditorEvent(editor, apitest.Object{"status": "published", "title": "Jazz"})

	for query, expectedIDs := range map[string][]uuid.UUID{
		"":                                 {pastJazz.ID, jazz.ID, talk.ID},
		"q=jaz":                            {pastJazz.ID, jazz.ID},
		"q=opera":                          {},
		"period=current":                   {jazz.ID, talk.ID},
		"venueId=" + talk.VenueID.String(): {talk.ID},
	} {
		assert.Equal(t, expectedIDs, listDraftIDs(editor, query), query)
	}
}

// createManyDrafts stores more drafts than fit in the default body limit or in one chunk of a batch.
func createManyDrafts(t *testing.T, h *apitest.Harness) []model.Event {
	venue := fixtures.NewVenue("Barbican")
	drafts := make([]model.Event, 3500)
	for index := range drafts {
		drafts[index] = fixtures.NewEvent(venue, "Talk", h.Clock.Today(), h.Clock.Today(), fixtures.WithStatus(model.StatusDraft))
	}
	fixtures.CreateCatalog(t, h.Store, []model.Venue{venue}, drafts)
	return drafts
}

func TestEventBatchPublishesThousandsOfDrafts(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor, drafts := h.Editor(), createManyDrafts(t, h)

	body := apitest.Object{"action": "publish", "eventIds": listDraftIDs(editor, "")}
	editor.Post("/editor/event-batches", body).RequireStatus(http.StatusNoContent)

	assert.Equal(t, len(drafts), h.CountRows(t, "events WHERE status = 'published'"))
}

func TestEventBatchChangesNothingWhenItsLastEventIsMissing(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor, drafts := h.Editor(), createManyDrafts(t, h)

	body := apitest.Object{"action": "delete", "eventIds": append(listDraftIDs(editor, ""), uuid.New())}
	editor.Post("/editor/event-batches", body).RequireProblem(http.StatusNotFound)

	assert.Equal(t, len(drafts), h.CountRows(t, "events"))
}
