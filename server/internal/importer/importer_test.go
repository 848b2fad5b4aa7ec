package importer_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/importer/table"
)

func TestPreviewWritesNothing(t *testing.T) {
	c := newCatalog(t)
	c.previewVenues(clockMuseum)
	assert.Empty(t, c.listVenues())
}

func TestPreviewReportsWhatApplyDoes(t *testing.T) {
	c := newCatalog(t)
	preview := c.previewVenues(clockMuseum)
	assert.Equal(t, preview, c.importVenues(clockMuseum))
}

func TestAFailedWriteRollsBackTheWholeImport(t *testing.T) {
	c := newCatalog(t)
	c.Exec(t, "ALTER TABLE events ADD CHECK (title <> 'B')")
	_, err := c.applyFile(importer.SubjectEvents, "title,date,venue,postcode\nA,3/4/27,Cellar,N8 9BT\nB,4/4/27,Cellar,N8 9BT\n")
	require.Error(t, err)
	assert.Empty(t, c.listVenues())
}

func TestProgressRisesToTheRowCount(t *testing.T) {
	for _, file := range []importer.File{
		{Subject: importer.SubjectVenues, Content: buildVenuesCSV(2500)},
		{Subject: importer.SubjectEvents, Content: buildEventsCSV(t, 2500, []string{"Assembly Hall"})},
	} {
		t.Run(string(file.Subject), func(t *testing.T) {
			var processedCounts []int
			_, err := importer.Apply(t.Context(), newCatalogWithVenue(t).Store, now, file, importer.Options{},
				func(processedRowCount, _ int) { processedCounts = append(processedCounts, processedRowCount) })
			require.NoError(t, err)
			assert.Equal(t, []int{0, 1000, 2000, 2500}, slices.Compact(processedCounts))
		})
	}
}

func TestReadContentRefusesAFileOver20MB(t *testing.T) {
	_, err := importer.ReadContent(bytes.NewReader(make([]byte, table.MaxFileBytes+1)))
	assert.ErrorIs(t, err, table.ErrFileTooLarge)
}
