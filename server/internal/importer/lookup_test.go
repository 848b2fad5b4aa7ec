package importer_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"hereabouts/server/internal/importer"
	"hereabouts/server/test/fixtures"
)

func TestAnImportReadsNoEventThatItsRowsCannotMatch(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("id,title,date\n1,Talk,3/4/27\n2,Talk,4/4/27\n")
	c.Exec(t, "UPDATE events SET access_features = '{}' WHERE external_id = '2'") // Reading this row now fails.
	assert.Equal(t, importer.Counts{Unchanged: 1}, c.importEvents("title,date\nTalk,3/4/27\n").Counts)
}

func TestAnImportReadsNoVenueThatItsRowsDoNotReferTo(t *testing.T) {
	c := newCatalog(t)
	fixtures.CreateVenue(t, c.Store, "Assembly Hall")
	c.Exec(t, "UPDATE venues SET opening_hours = '[]'") // Reading this row now fails.
	assert.Equal(t, 1, c.importVenues(clockMuseum).Counts.Created)
}

func TestAnIDColumnThatHoldsAHereaboutsIDMatchesTheEvent(t *testing.T) {
	c := newCatalog(t)
	event := fixtures.CreateEvent(t, c.Store, fixtures.CreateVenue(t, c.Store, "Assembly Hall"), "Talk", today, today)
	assert.Equal(t, importer.Counts{Updated: 1}, c.importEvents("id,price\n"+event.ID.String()+",£5\n").Counts)
}

func TestAnIDColumnThatHoldsAHereaboutsIDMatchesTheVenue(t *testing.T) {
	c := newCatalog(t)
	venue := fixtures.CreateVenue(t, c.Store, "Assembly Hall")
	assert.Equal(t, 1, c.importVenues("id,description\n"+strings.ToUpper(venue.ID.String())+",Talks\n").Counts.Updated)
}

func TestAVenueNameThatIsFollowedByItsAddressMatchesTheStoredVenue(t *testing.T) {
	c := newCatalog(t)
	fixtures.CreateVenue(t, c.Store, "Assembly Hall")
	assert.Equal(t, importer.Counts{Created: 1}, c.importEvents("title,date,venue\nTalk,3/4/27,\"Assembly Hall, London\"\n").Counts)
}

func TestACancelledUIDCancelsAnEntryThatDoesNotRepeat(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(buildCalendar("UID:gig|SUMMARY:Gig|DTSTART:20270710"))
	assert.Equal(t, importer.Counts{Updated: 1}, c.importEvents(buildCalendar("UID:gig|STATUS:CANCELLED")).Counts)
}

func TestAnIDThatCannotBeStoredRefusesOnlyItsRow(t *testing.T) {
	workbook := excelize.NewFile()
	require.NoError(t, errors.Join(
		workbook.SetSheetRow("Sheet1", "A1", &[]string{"ID", "Title", "Date"}),
		workbook.SetSheetRow("Sheet1", "A2", &[]string{"a_x0000_", "Talk", "3/4/27"}), // An escaped NUL.
		workbook.SetSheetRow("Sheet1", "A3", &[]string{"b", "Tour", "3/4/27"})))
	report := newCatalogWithVenue(t).importEvents(string(encodeWorkbook(t, workbook)))
	assert.Equal(t, importer.Counts{Created: 1, Refused: 1}, report.Counts)
}

func TestADateThatCannotBeStoredRefusesOnlyItsRow(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("title,date\nTalk,0000-04-03\nTour,3/4/27\n")
	assert.Equal(t, importer.Counts{Created: 1, Refused: 1}, report.Counts)
}
