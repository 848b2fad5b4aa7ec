package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/test/apitest"
)

func TestEditorSummaryCountsTheWork(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	createEditorEvent(editor, apitest.Object{"startDate": "2027-05-01", "endDate": "2027-06-01"})
	createEditorEvent(editor, apitest.Object{"kind": "site"})
	createEditorEvent(editor, nil)
	createEditorEvent(editor, apitest.Object{"startDate": "2027-06-01", "status": "draft"})
	createEditorEvent(editor, apitest.Object{"startDate": "2027-06-01", "venueId": createEditorVenue(editor, apitest.Object{"archived": true}).ID})
	createNewsItem(editor, nil)
	sendInboxMessage(h, "Hello")

	assert.Equal(t,
		api.EditorSummary{VenueCount: 4, OnTodayCount: 2, DraftCount: 1, UnlistedVenueCount: 1, ActiveNewsCount: 1, UnhandledFeedbackCount: 1},
		apitest.Decode[api.EditorSummary](editor.Get("/editor/summary"), http.StatusOK))
}
