package api_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/apitest"
	"hereabouts/server/test/fixtures"
)

func TestExportIsCSVWithAByteOrderMark(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	fixtures.CreateVenue(t, h.Store, "Café Hall")

	response := h.Editor().Get("/editor/exports/venues").RequireStatus(http.StatusOK)

	assert.Regexp(t, "^\ufeffname,.*\r\nCafé Hall,", string(response.Body))
}

func TestCompressedExportStatesItsUncompressedSize(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	fixtures.CreateVenue(t, h.Store, "Café Hall", func(venue *model.Venue) { venue.Description = strings.Repeat("é", 5000) })

	response := h.Editor().WithHeader("Accept-Encoding", "gzip").Get("/editor/exports/venues").RequireStatus(http.StatusOK)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("X-Export-Bytes"))
}
