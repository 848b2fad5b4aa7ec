package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/importer"
)

func TestASecondImportOfVenuesChangesNothing(t *testing.T) {
	c := newCatalog(t)
	const content = clockMuseum + "Clock Museum,51.5001,-0.17\nClock Museum,51.52,-0.17\n"
	c.importVenues(content)
	venues := c.listVenues()

	assert.Equal(t, importer.Counts{Unchanged: 2, Duplicate: 1, UnlistedVenues: 2}, c.importVenues(content).Counts)
	assert.Equal(t, venues, c.listVenues())
}

func TestANameWithin300MetresMatchesTheStoredVenue(t *testing.T) {
	c := newCatalog(t)
	c.importVenues(clockMuseum)
	assert.Equal(t, 1, c.importVenues("name,lat,lon\nCLOCK MUSEUM,51.5026,-0.17\n").Counts.Updated)
}

func TestANamesakeFartherAwayIsANewVenueAndTheReportSaysSo(t *testing.T) {
	c := newCatalog(t)
	c.importVenues(clockMuseum)
	report := c.importVenues("name,lat,lon\nClock Museum,51.5028,-0.17\n")
	requireProblem(t, report, importer.SeverityWarning, 2, "is 0.3 km away")
	assert.Len(t, c.listVenues(), 2)
}

func TestANamesakeOutsideLondonDoesNotOverwriteAVenue(t *testing.T) {
	c := newCatalog(t)
	c.importVenues(clockMuseum)
	assert.Equal(t, importer.Counts{Refused: 1}, c.importVenues("name,postcode\nClock Museum,M1 1AE\n").Counts)
}

func TestARowBetweenTwoNamesakesIsRefused(t *testing.T) {
	c := newCatalog(t)
	c.importVenues(clockMuseum + "Clock Museum,51.504,-0.17\n")
	requireProblem(t, c.importVenues("name,lat,lon\nClock Museum,51.502,-0.17\n"), importer.SeverityError, 2, "matches 2 venues")
}

func TestAnExternalIDMatchesARenamedVenue(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("id,name,postcode\n7,Clock Museum,SW7 2DD\n")
	c.importVenues("id,name,postcode\n7,Time House,SW7 2DD\n")
	require.Len(t, c.listVenues(), 1)
	assert.Equal(t, "Time House", c.listVenues()[0].Name)
}

func TestAnExternalIDFromAnotherSourceDoesNotOverwriteAVenue(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("id,name,postcode\n1,Clock Museum,SW7 2DD\n")
	report := c.importVenues("id,name,postcode\n1,Jazz Cellar,N8 9BT\n")
	requireProblem(t, report, importer.SeverityWarning, 2, "also the ID of “Clock Museum”")
	assert.Len(t, c.listVenues(), 2)
}

func TestReimportNeverBlanksAVenuesFieldsOrMovesItsPin(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("name,postcode,lat,lon,address,description,website,hours\n" +
		"A,SW7 2DD,51.4970,-0.1760,1 Road,Clocks,https://example.com,Daily 10am-5pm\n")
	venues := c.listVenues()

	c.importVenues("name,postcode,address,description,website\nA,SW7 2DD,,NA,www.example.com\n")
	assert.Equal(t, venues, c.listVenues())
}

func TestARowThatLacksItsPositionDoesNotRenameAVenueByItsID(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("id,name,postcode\n1,Clock Museum,SW7 2DD\n")
	assert.Equal(t, importer.Counts{Refused: 1}, c.importVenues("id,name,postcode\n1,Jazz Cellar,\n").Counts)
}

func TestARenameIsReported(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("id,name,postcode\n7,Clock Museum,SW7 2DD\n")
	requireProblem(t, c.importVenues("id,name\n7,Time House\n"), importer.SeverityWarning, 2, "renames “Clock Museum”")
}

func TestAnIDThatTwoDifferentVenuesShareIsRefused(t *testing.T) {
	report := newCatalog(t).importVenues("id,name,postcode\n7,Clock Museum,SW7 2DD\n7,Time House,SW7 2DD\n")
	requireProblem(t, report, importer.SeverityError, 3, "Line 2 has the same ID")
}

func TestANewVenueCanTakeTheNameThatAnEarlierRowHasReplaced(t *testing.T) {
	c := newCatalog(t)
	c.importVenues("id,name,postcode\n7,Clock Museum,SW7 2DD\n")
	report := c.importVenues("id,name,postcode\n7,Time House,SW7 2DD\n8,Clock Museum,SW7 2DD\n")
	assert.Equal(t, importer.Counts{Created: 1, Updated: 1, UnlistedVenues: 2}, report.Counts)
}
