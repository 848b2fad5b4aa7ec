package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/test/apitest"
)

// postNewsItem posts an item that shows throughout 1 June 2027, unless fields says otherwise.
func postNewsItem(editor *apitest.Client, fields apitest.Object) *apitest.Response {
	defaults := apitest.Object{"title": "Open House", "body": "This weekend.", "activeFrom": "2027-06-01T00:00", "activeTo": "2027-06-02T00:00"}
	return editor.Post("/editor/news", mergeObjects(defaults, fields))
}

func createNewsItem(editor *apitest.Client, fields apitest.Object) api.NewsItem {
	return apitest.Decode[api.NewsItem](postNewsItem(editor, fields), http.StatusCreated)
}

func patchNewsItem(editor *apitest.Client, item api.NewsItem, fields apitest.Object) *apitest.Response {
	return editor.Patch("/editor/news/"+item.ID.String(), mergeObjects(apitest.Object{"updatedAt": item.UpdatedAt}, fields))
}

func listActiveNews(h *apitest.Harness) []api.NewsItem {
	return apitest.Decode[api.NewsPage](h.Guest().Get("/news/active"), http.StatusOK).Items
}

func TestNewsIsActiveFromItsStartUntilJustBeforeItsEndInLondon(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	createNewsItem(editor, apitest.Object{"activeFrom": "2027-06-01T11:00", "activeTo": "2027-06-01T12:00"})

	for offset, expectedCount := range map[time.Duration]int{
		time.Hour - time.Millisecond: 0, time.Hour: 1, 2*time.Hour - time.Millisecond: 1, 2 * time.Hour: 0,
	} {
		h.Clock.Set(apitest.StartTime.Add(offset))
		assert.Len(t, listActiveNews(h), expectedCount, offset)
	}
}

func TestEditorNewsIsListedNewestFirstWithItsState(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	createNewsItem(editor, nil)
	createNewsItem(editor, apitest.Object{"activeFrom": "2027-05-01T09:00", "activeTo": "2027-05-02T09:00"})
	createNewsItem(editor, apitest.Object{"activeFrom": "2027-06-01T18:00"})

	assert.Equal(t, []any{"scheduled", "showing", "ended"}, listEditorField(editor, "/editor/news?", "state"))
}

func TestCreateNewsNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	postNewsItem(editor, apitest.Object{"title": " "}).RequireFieldError("title")
	postNewsItem(editor, apitest.Object{"activeFrom": "soon"}).RequireFieldError("activeFrom")
	postNewsItem(editor, apitest.Object{"activeTo": "2027-05-31T23:59"}).RequireFieldError("activeTo")
}

func TestUpdateNewsCanEmptyTheBody(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()

	patchNewsItem(editor, createNewsItem(editor, nil), apitest.Object{"body": ""}).RequireStatus(http.StatusOK)

	assert.Empty(t, listActiveNews(h)[0].Body)
}

func TestEndNowEndsShowingAndScheduledNews(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	for _, activeFrom := range []string{"2027-06-01T00:00", "2027-06-01T18:00"} {
		item := createNewsItem(editor, apitest.Object{"activeFrom": activeFrom})
		patchNewsItem(editor, item, apitest.Object{"endNow": true}).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []any{"ended", "ended"}, listEditorField(editor, "/editor/news?", "state"))
}

func TestUpdateNewsRefusesAStaleCopy(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()
	item := createNewsItem(editor, nil)
	patchNewsItem(editor, item, apitest.Object{"title": "First"}).RequireStatus(http.StatusOK)

	patchNewsItem(editor, item, apitest.Object{"title": "Second"}).RequireProblem(http.StatusConflict)

	assert.Equal(t, "First", apitest.Decode[api.NewsItem](editor.Get("/editor/news/"+item.ID.String()), http.StatusOK).Title)
}
