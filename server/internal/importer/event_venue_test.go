package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/importer"
)

func TestAnEventFindsItsVenueByNameOtherNameOrID(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("id,name,aka,postcode\nv7,Sir John’s Museum,SJM,SW7 2DD\n")
	report := c.importEvents("title,date,venue,venue id\nA,3/4/27,the sir johns museum,\nB,3/4/27,SJM,\nC,3/4/27,,v7\n" +
		"D,3/4/27,," + c.listVenues()[0].ID.String() + "\n")
	assert.Equal(t, importer.Counts{Created: 4}, report.Counts)
}

func TestAnAmbiguousVenueIsReportedUntilAPostcodeSettlesIt(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("name,postcode\nThe Crown,SW7 2DD\nThe Crown,N8 9BT\n")
	report := c.importEvents("title,date,venue,postcode\nA,3/4/27,Crown,\nB,3/4/27,Crown,N8 9BT\n")
	requireProblem(t, report, importer.SeverityError, 2, "“Crown” matches 2 venues")
	assert.Equal(t, importer.Counts{Created: 1, Refused: 1}, report.Counts)
}

func TestAnUnknownVenueIsRefusedEvenWithADefaultVenue(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("title,date,venue\nA,3/4/27,Elsewhere\n")
	requireProblem(t, report, importer.SeverityError, 2, "No venue is called “Elsewhere”")
}

func TestAnUnknownDefaultVenueIsAnError(t *testing.T) {
	c := newCatalog(t)
	c.options.Venue = "Elsewhere"
	_, err := c.applyFile(importer.SubjectEvents, "title,date\nA,3/4/27\n")
	assert.ErrorContains(t, err, "No venue is called “Elsewhere”")
}

func TestVenueDetailsCreateTheVenueOnceAndOnlyForAcceptedRows(t *testing.T) {
	c := newCatalog(t)
	report := c.importEvents("title,date,venue,postcode\nA,3/4/27,Jazz Cellar,N8 9BT\nB,4/4/27,Jazz Cellar,N8 9BT\nC,,Folk Loft,SW7 2DD\n")
	assert.Equal(t, importer.Counts{Created: 2, Refused: 1, CreatedVenues: 1}, report.Counts)
	assert.Len(t, c.listVenues(), 1)
}
