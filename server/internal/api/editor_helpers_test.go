package api_test

import (
	"maps"
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/reminder"
	"hereabouts/server/test/apitest"
)

func mergeObjects(defaults, overrides apitest.Object) apitest.Object {
	merged := maps.Clone(defaults)
	maps.Copy(merged, overrides)
	return merged
}

func postEditorVenue(editor *apitest.Client, fields apitest.Object) *apitest.Response {
	defaults := apitest.Object{"name": "Science Museum", "category": "museum", "postcode": "SW7 2DD"}
	return editor.Post("/editor/venues", mergeObjects(defaults, fields))
}

func createEditorVenue(editor *apitest.Client, fields apitest.Object) api.Venue {
	return apitest.Decode[api.Venue](postEditorVenue(editor, fields), http.StatusCreated)
}

func patchEditorVenue(editor *apitest.Client, venue api.Venue, fields apitest.Object) *apitest.Response {
	return editor.Patch("/editor/venues/"+venue.ID.String(), mergeObjects(apitest.Object{"updatedAt": venue.UpdatedAt}, fields))
}

// postEditorEvent posts a talk on Friday 11 June 2027, at a new venue unless fields names one.
func postEditorEvent(editor *apitest.Client, fields apitest.Object) *apitest.Response {
	body := mergeObjects(apitest.Object{"title": "Talk", "kind": "event", "startDate": "2027-06-11", "status": "published"}, fields)
	if body["venueId"] == nil {
		body["venueId"] = createEditorVenue(editor, nil).ID
	}
	return editor.Post("/editor/events", body)
}

func createEditorEvent(editor *apitest.Client, fields apitest.Object) api.Event {
	return apitest.Decode[api.Event](postEditorEvent(editor, fields), http.StatusCreated)
}

func patchEditorEvent(editor *apitest.Client, event api.Event, fields apitest.Object) *apitest.Response {
	return editor.Patch("/editor/events/"+event.ID.String(), mergeObjects(apitest.Object{"updatedAt": event.UpdatedAt}, fields))
}

// listEditorItems follows nextCursor through pages of two, so that every list test also tests paging.
func listEditorItems[Item any](editor *apitest.Client, path string) (items []Item) {
	for cursor := ""; ; {
		page := apitest.Decode[struct {
			Items      []Item
			NextCursor string
		}](editor.Get(path+"&limit=2"+cursor), http.StatusOK)
		items = append(items, page.Items...)
		if page.NextCursor == "" {
			return items
		}
		cursor = "&cursor=" + url.QueryEscape(page.NextCursor)
	}
}

// listEditorField returns one field of every item of a list.
func listEditorField(editor *apitest.Client, path, field string) []any {
	values := []any{}
	for _, item := range listEditorItems[apitest.Object](editor, path) {
		values = append(values, item[field])
	}
	return values
}

func listPinsOnDate(client *apitest.Client, date string) []api.Pin {
	return apitest.Decode[api.PinList](client.Get("/pins?date="+date), http.StatusOK).Pins
}

func saveEventsForMember(t *testing.T, h *apitest.Harness, email string, events ...api.Event) (userID uuid.UUID) {
	t.Helper()
	userID = h.Member(email).User.ID
	for _, event := range events {
		_, err := reminder.SaveEvent(t.Context(), h.Store, h.Clock.Now(), userID, event.ID, nil)
		require.NoError(t, err)
	}
	return userID
}

func getOnlyStartReminderState(t *testing.T, h *apitest.Harness, userID uuid.UUID) model.ReminderState {
	t.Helper()
	savedEvents, err := h.Store.ListSavedEventsOfUser(t.Context(), userID)
	require.NoError(t, err)
	require.Len(t, savedEvents, 1)
	return savedEvents[0].Schedule.Start.State
}
