package importer_test

import (
	"errors"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/charmap"

	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

func TestANewEventIsAOneDayDraftOfKindEvent(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,date,time\nTalk,3/4/27,7.30pm\n")
	assert.Equal(t, []string{"2027-04-03 2027-04-03 19:30 <nil> draft"}, c.listSchedules())
	assert.Equal(t, model.KindEvent, c.listEvents()[0].Kind)
}

func TestThePublishOptionAppliesOnlyToNewEvents(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,date\nOld,3/4/27\n")
	c.options.Publish = true
	c.importEvents("title,date\nOld,3/4/27\nNew,4/4/27\n")
	assert.Equal(t, []model.EventStatus{"draft", "published"}, []model.EventStatus{c.listEvents()[0].Status, c.listEvents()[1].Status})
}

func TestAWorkbooksDatesTimesAndHyperlinksAreImported(t *testing.T) {
	c := newCatalogWithVenue(t)
	workbook := excelize.NewFile()
	require.NoError(t, errors.Join(
		workbook.SetSheetRow("Sheet1", "A1", &[]any{"Title", "Date", "Time", "Tickets"}),
		workbook.SetSheetRow("Sheet1", "A2", &[]any{"Talk", time.Date(2027, 4, 3, 0, 0, 0, 0, time.UTC), 0.8125, "Book now"}),
		workbook.SetCellHyperLink("Sheet1", "D2", "https://example.com/talk", "External")))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	c.importEvents(content.String())
	assert.Equal(t, []string{"2027-04-03 2027-04-03 19:30 <nil> draft"}, c.listSchedules())
	assert.Equal(t, "https://example.com/talk", c.listEvents()[0].BookingURL)
}

func TestEventsGoThroughTheValidationOfAManualEdit(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("title,from,to\nShow,3/4/27,2/4/27\n" + strings.Repeat("a", 151) + ",3/4/27,\n")
	assert.Equal(t, "to", requireProblem(t, report, importer.SeverityError, 2, "“2/4/27” must not be before the start date").Column)
	requireProblem(t, report, importer.SeverityError, 3, "at most 150 characters")
}

func TestPriceAndAccessAreImported(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,date,price,price type,access\nA,3/4/27,Free,,Signed; relaxed\nB,4/4/27,Donations welcome,Free,\nC,5/4/27,12,,\n")

	events := c.listEvents()
	assert.Equal(t, []model.PriceType{"free", "free", "paid"}, []model.PriceType{events[0].PriceType, events[1].PriceType, events[2].PriceType})
	assert.Equal(t, []model.AccessFeature{"signed", "relaxed"}, events[0].AccessFeatures)
}

func TestEachEncodingGivesIdenticalText(t *testing.T) {
	content := "title,date,price,description\nTalk,3/4/27,," + strings.Repeat("a", 5000) + "\n" +
		strings.Repeat("Talk,3/4/27,,\n", 20) + "\"Fauré at Café Oto, late\",4/4/27,£12,\n"
	windowsContent, err := charmap.Windows1252.NewEncoder().String(content)
	require.NoError(t, err)
	c := newCatalogWithVenue(t)

	_, err = c.applyFile(importer.SubjectEvents, windowsContent)
	require.True(t, model.HasErrorCode(err, model.CodeEncodingRequired))
	require.Empty(t, c.listEvents())

	c.options.Encoding = table.EncodingWindows
	report := c.importEvents(windowsContent)
	assert.Equal(t, "Fauré at Café Oto, late", report.Rows[len(report.Rows)-1].Name, "the preview shows the decoded text")
	events := c.listEvents()
	assert.Equal(t, []string{"Fauré at Café Oto, late", "£12"}, []string{events[1].Title, events[1].PriceNote})

	c.options.Encoding = ""
	c.importEvents(content)
	c.importEvents("\ufeff" + content)
	assert.Equal(t, events, c.listEvents())
}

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

func TestTwoShowingsOnOneDayAreSeparateEvents(t *testing.T) {
	c := newCatalogWithVenue(t)
	const content = "title,date,time\nPlay,3/4/27,2.30pm\nPlay,3/4/27,7.30pm\n"
	assert.Equal(t, importer.Counts{Created: 2}, c.importEvents(content).Counts)
	assert.Equal(t, importer.Counts{Unchanged: 2}, c.importEvents(content).Counts)
	requireProblem(t, c.importEvents("title,date\nPlay,3/4/27\n"), importer.SeverityError, 2, "matches 2 events")
}

func TestAChangedTimeWithoutAnIDIsReportedAsASecondShowing(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,date,time\nPlay,3/4/27,7pm\n")
	requireProblem(t, c.importEvents("title,date,time\nPlay,3/4/27,7.30pm\n"), importer.SeverityWarning, 2, "the same event at 19:00")
}

func TestReimportNeverBlanksAnEventsFields(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,kind,start,end,time,price,link,status\nShow,exhibition,1/5/27,31/5/27,10am-5pm,£9,https://example.com,published\n")
	events := c.listEvents()
	c.importEvents("title,start,price\nShow,1/5/27,NA\n")
	assert.Equal(t, events, c.listEvents())
}

func TestAnIDAndOneColumnUpdateAnEvent(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("id,title,date\n7,Talk,3/4/27\n")
	c.options.Venue = ""
	c.importEvents("id,date\n7,10/4/27\n")
	assert.Equal(t, []string{"2027-04-10 2027-04-10 <nil> <nil> draft"}, c.listSchedules())
}

func TestAnIDThatTwoDifferentRowsShareIsRefused(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("id,title,date\n7,Talk,3/4/27\n7,Talk,4/4/27\n")
	requireProblem(t, report, importer.SeverityError, 3, "Line 2 has the same ID")
}

func TestAnIDThatAnotherVenueReusesDoesNotMoveAnEvent(t *testing.T) {
	c := newCatalog(t)
	c.importEvents("id,title,date,venue,postcode\n1,Guided tour,3/4/27,Clock Museum,SW7 2DD\n")
	c.importEvents("id,title,date,venue,postcode\n1,Guided tour,10/5/27,Jazz Cellar,N8 9BT\n")
	assert.Len(t, c.listEvents(), 2)
}

func TestAnIDMovesAnEventWhoseTitleAndDateAgree(t *testing.T) {
	c := newCatalog(t)
	c.importEvents("id,title,date,venue,postcode\n1,Talk,3/4/27,Clock Museum,SW7 2DD\n")
	report := c.importEvents("id,title,date,venue,postcode\n1,Talk,3/4/27,Jazz Cellar,N8 9BT\n")
	requireProblem(t, report, importer.SeverityWarning, 2, "moves the event from “Clock Museum”")
	assert.Len(t, c.listEvents(), 1)
}

func TestAPriceOnAFreeEventIsReported(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("title,date,price,price type\nTalk,3/4/27,£12,free\n")
	requireProblem(t, report, importer.SeverityWarning, 2, "also marks the event as free")
}

func TestASiteNeedsNoDatesAndIsNotDoubled(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,kind\nThe roof,site\n")
	c.Exec(t, "UPDATE events SET start_date = '2026-01-01', end_date = '2026-01-01'")
	assert.Equal(t, importer.Counts{Unchanged: 1}, c.importEvents("title,kind\nThe roof,site\n").Counts)
}

func TestAFailedWriteRollsBackTheWholeImport(t *testing.T) {
	c := newCatalog(t)
	c.Exec(t, "ALTER TABLE events ADD CHECK (title <> 'B')")
	_, err := c.applyFile(importer.SubjectEvents, "title,date,venue,postcode\nA,3/4/27,Cellar,N8 9BT\nB,4/4/27,Cellar,N8 9BT\n")
	require.Error(t, err)
	assert.Empty(t, c.listVenues())
}

func TestProgressRisesToTheRowCount(t *testing.T) {
	c := newCatalogWithVenue(t)
	var processedCounts []int
	file := importer.File{Subject: importer.SubjectEvents, Content: buildEventsCSV(t, 2500, []string{c.options.Venue})}
	_, err := importer.Apply(t.Context(), c.Store, now, file, c.options, func(processedRowCount, _ int) {
		processedCounts = append(processedCounts, processedRowCount)
	})
	require.NoError(t, err)
	assert.Equal(t, []int{0, 1000, 2000, 2500}, slices.Compact(processedCounts))
}
