package api_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
)

func uploadPhoto(t *testing.T, editor *apitest.Client) uuid.UUID {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, image.NewGray(image.Rect(0, 0, 800, 200))))
	return apitest.Decode[api.Upload](editor.Post("/editor/photos", file.Bytes()), http.StatusCreated).ID
}

func TestGuestGetsEachSizeOfAPhotoAsAJPEG(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	id := uploadPhoto(t, editor)

	for size, expectedWidth := range map[string]int{"thumbnail": 400, "cover": 800} {
		response := h.Guest().Get("/photos/" + id.String() + "/" + size).RequireStatus(http.StatusOK)

		config, format, err := image.DecodeConfig(bytes.NewReader(response.Body))
		require.NoError(t, err)
		assert.Equal(t, []any{"jpeg", expectedWidth}, []any{format, config.Width})
	}
}

func TestPhotoIsCachedAsImmutable(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)

	response := h.Guest().Get("/photos/" + uploadPhoto(t, h.Editor()).String() + "/cover")

	assert.Equal(t, "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestMissingPhotoIsNotCachedAsImmutable(t *testing.T) {
	t.Parallel()

	response := apitest.New(t).Guest().Get("/photos/" + uuid.NewString() + "/cover")

	response.RequireProblem(http.StatusNotFound)
	assert.NotContains(t, response.Header.Get("Cache-Control"), "immutable")
}

func TestUploadPhotoRefusesAFileOver20MB(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	editor.Post("/editor/photos", make([]byte, 20<<20+1)).RequireProblem(http.StatusRequestEntityTooLarge)
}

func TestUploadPhotoRefusesAFileThatIsNotAnImage(t *testing.T) {
	t.Parallel()
	editor := apitest.New(t).Editor()

	problem := editor.Post("/editor/photos", []byte("name,postcode")).RequireProblem(http.StatusBadRequest)

	assert.Equal(t, model.CodeUnreadableFile, problem.Code)
}

func TestPurgeKeepsAttachedPhotosAndRecentUploads(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	editor := h.Editor()
	venuePhotoID, eventPhotoID, unusedID := uploadPhoto(t, editor), uploadPhoto(t, editor), uploadPhoto(t, editor)
	createEditorVenue(editor, apitest.Object{"photo": model.Photo{ID: venuePhotoID}})
	createEditorEvent(editor, apitest.Object{"photo": model.Photo{ID: eventPhotoID}})
	h.Clock.Advance(8 * 24 * time.Hour)
	uploadPhoto(t, editor)

	h.RunJobs()

	assert.Equal(t, 3, h.CountRows(t, "photos"))
	assert.Zero(t, h.CountRows(t, "photos WHERE id = $1", unusedID))
}
