package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

// The first character that is not ASCII follows 5 KB of text and more rows than the preview samples.
var (
	asciiRows      = "title,date,price\n" + strings.Repeat("Talk,3/4/27,\n", 400)
	utf8Content    = asciiRows + "\"Fauré at Café Oto, late\",4/4/27,£12\n"
	windowsContent = asciiRows + "\"Faur\xe9 at Caf\xe9 Oto, late\",4/4/27,\xa312\n"
)

func TestEachEncodingGivesIdenticalText(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  string
		encoding table.Encoding
	}{
		"UTF-8":            {content: utf8Content},
		"UTF-8 with a BOM": {content: "\ufeff" + utf8Content},
		"Windows-1252":     {content: windowsContent, encoding: table.EncodingWindows},
	} {
		t.Run(name, func(t *testing.T) {
			c := newCatalogWithVenue(t)
			c.options.Encoding = testCase.encoding
			c.importEvents(testCase.content)
			event := c.listEvents()[1]
			assert.Equal(t, []string{"Fauré at Café Oto, late", "£12"}, []string{event.Title, event.PriceNote})
		})
	}
}

func TestAFileThatIsNotUnicodeIsNotImportedUntilItsEncodingIsNamed(t *testing.T) {
	c := newCatalogWithVenue(t)
	_, err := c.applyFile(importer.SubjectEvents, windowsContent)
	assert.True(t, model.HasErrorCode(err, model.CodeEncodingRequired))
	assert.Empty(t, c.listEvents())
}

func TestTheReportSamplesALaterRowThatDependsOnTheNamedEncoding(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.options.Encoding = table.EncodingWindows
	rows := c.importEvents(windowsContent).Rows
	assert.Equal(t, "Fauré at Café Oto, late", rows[len(rows)-1].Name)
}
