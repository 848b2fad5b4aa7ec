package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/api"
	"hereabouts/server/test/apitest"
)

func sendInboxMessage(h *apitest.Harness, message string) (path string) {
	h.Clock.Advance(time.Minute)
	response := h.Guest().Post("/feedback", apitest.Object{"type": "improvement", "message": message})
	return "/editor/feedback/" + apitest.Decode[api.Feedback](response, http.StatusCreated).ID.String()
}

func TestInboxListsUnhandledFeedbackFirstAndThenTheNewest(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	sendInboxMessage(h, "1")
	editor.Patch(sendInboxMessage(h, "2"), apitest.Object{"handled": true}).RequireStatus(http.StatusOK)
	sendInboxMessage(h, "3")
	editor.Patch(sendInboxMessage(h, "4"), apitest.Object{"handled": true}).RequireStatus(http.StatusOK)
	sendInboxMessage(h, "5")

	assert.Equal(t, []any{"5", "3", "1", "4", "2"}, listEditorField(editor, "/editor/feedback?", "message"))
}

func TestHandledFeedbackCanBeUnmarked(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	path := sendInboxMessage(h, "Hello")
	editor.Patch(path, apitest.Object{"handled": true}).RequireStatus(http.StatusOK)

	feedback := apitest.Decode[apitest.Object](editor.Patch(path, apitest.Object{"handled": false}), http.StatusOK)

	assert.Subset(t, feedback, apitest.Object{"message": "Hello", "handled": false})
}
