package api_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"hereabouts/server/test/apitest"
)

type createCase struct {
	path    string
	body    apitest.Object
	changes map[string]apitest.Object // Each is an edit between two attempts.
}

// runCreateCases runs test once for each type of create, with an id in the body and an empty list at its path.
func runCreateCases(t *testing.T, test func(*testing.T, *apitest.Harness, createCase)) {
	weekly := func(until string) apitest.Object { return apitest.Object{"weekdays": []int{5}, "until": until} }
	talk := apitest.Object{"title": " Talk ", "kind": "event", "startDate": "2027-06-11", "startTime": "19:30"}
	for name, create := range map[string]createCase{
		"venue": {
			path: "/editor/venues",
			body: apitest.Object{
				"name": " Monument ", "category": "site", "postcode": "sw72dd", "publishSiteListing": true,
				"openingHours": apitest.Object{"weekly": []any{}, "exceptions": []any{apitest.Object{"date": "2027-12-25"}}},
			},
			changes: map[string]apitest.Object{"name": {"name": "Arch"}, "site listing": {"publishSiteListing": false}},
		},
		"event": {
			path:    "/editor/events",
			body:    talk,
			changes: map[string]apitest.Object{"status": {"status": "published"}, "repeat": {"repeat": weekly("2027-06-25")}},
		},
		"series": {
			path:    "/editor/events",
			body:    mergeObjects(talk, apitest.Object{"repeat": weekly("2027-06-25")}),
			changes: map[string]apitest.Object{"title": {"title": "Tour"}, "last date": {"repeat": weekly("2027-07-02")}},
		},
		"news": {
			path:    "/editor/news",
			body:    apitest.Object{"title": "Hello", "body": "", "activeFrom": "2027-06-01T09:00", "activeTo": "2027-06-02T09:00"},
			changes: map[string]apitest.Object{"body": {"body": "Welcome"}},
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			h := apitest.New(t)
			create.body = maps.Clone(create.body)
			create.body["id"] = uuid.NewString()
			if create.path == "/editor/events" {
				create.body["venueId"] = createEditorVenue(h.Editor(), nil).ID
			}
			test(t, h, create)
		})
	}
}

func TestCreateUsesTheClientsID(t *testing.T) {
	t.Parallel()
	runCreateCases(t, func(t *testing.T, h *apitest.Harness, create createCase) {
		created := apitest.Decode[apitest.Object](h.Editor().Post(create.path, create.body), http.StatusCreated)

		assert.Equal(t, create.body["id"], created["id"])
	})
}

func TestRetriedCreateRepeatsItsAnswerAndWritesNothing(t *testing.T) {
	t.Parallel()
	runCreateCases(t, func(t *testing.T, h *apitest.Harness, create createCase) {
		editor := h.Editor()
		first := editor.Post(create.path, create.body).RequireStatus(http.StatusCreated)
		expectedItems := listEditorItems[apitest.Object](editor, create.path+"?")
		h.Clock.Advance(time.Minute)

		retry := editor.Post(create.path, create.body).RequireStatus(http.StatusCreated)

		assert.JSONEq(t, string(first.Body), string(retry.Body))
		assert.Equal(t, expectedItems, listEditorItems[apitest.Object](editor, create.path+"?"))
	})
}

func TestRetriedCreateWithAChangeIsAConflict(t *testing.T) {
	t.Parallel()
	runCreateCases(t, func(t *testing.T, h *apitest.Harness, create createCase) {
		editor := h.Editor()
		editor.Post(create.path, create.body).RequireStatus(http.StatusCreated)
		expectedItems := listEditorItems[apitest.Object](editor, create.path+"?")

		for name, change := range create.changes {
			assert.Equal(t, http.StatusConflict, editor.Post(create.path, mergeObjects(create.body, change)).Status, name)
		}

		assert.Equal(t, expectedItems, listEditorItems[apitest.Object](editor, create.path+"?"))
	})
}

func TestConcurrentRetriesOnTwoReplicasGetOneAnswer(t *testing.T) {
	t.Parallel()
	runCreateCases(t, func(t *testing.T, h *apitest.Harness, create createCase) {
		editors := []*apitest.Client{h.Editor(), h.Editor().WithReplica(h.NewReplica())}

		responses := apitest.SendConcurrently(6, func(index int) *apitest.Response { return editors[index%2].Post(create.path, create.body) })

		for _, response := range responses {
			assert.JSONEq(t, string(responses[0].Body), string(response.RequireStatus(http.StatusCreated).Body))
		}
	})
}

func TestCreateRefusesTheNilUUID(t *testing.T) {
	t.Parallel()
	runCreateCases(t, func(_ *testing.T, h *apitest.Harness, create createCase) {
		h.Editor().Post(create.path, mergeObjects(create.body, apitest.Object{"id": uuid.Nil})).RequireFieldError("id")
	})
}
