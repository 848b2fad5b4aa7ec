package importer_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"hereabouts/server/internal/importer"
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

	c.importEvents(string(encodeWorkbook(t, workbook)))
	assert.Equal(t, []string{"2027-04-03 2027-04-03 19:30 <nil> draft"}, c.listSchedules())
	assert.Equal(t, "https://example.com/talk", c.listEvents()[0].BookingURL)
}

func TestEventsGoThroughTheValidationOfAManualEdit(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("title,from,to\nShow,3/4/27,2/4/27\n" + strings.Repeat("a", 151) + ",3/4/27,\n")
	assert.Equal(t, "to", requireProblem(t, report, importer.SeverityError, 2, "“2/4/27” must not be before the start date").Column)
	requireProblem(t, report, importer.SeverityError, 3, "at most 150 characters")
}

func TestThePriceTypeComesFromItsColumnOrElseFromThePrice(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,date,price,price type\nA,3/4/27,Free,\nB,4/4/27,Donations welcome,Free\nC,5/4/27,12,\n")

	events := c.listEvents()
	assert.Equal(t, []model.PriceType{"free", "free", "paid"}, []model.PriceType{events[0].PriceType, events[1].PriceType, events[2].PriceType})
}

func TestAPriceOnAFreeEventIsReported(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("title,date,price,price type\nTalk,3/4/27,£12,free\n")
	requireProblem(t, report, importer.SeverityWarning, 2, "also marks the event as free")
}

func TestAccessFeaturesAreImported(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,date,access\nTalk,3/4/27,Signed; relaxed\n")
	assert.Equal(t, []model.AccessFeature{"signed", "relaxed"}, c.listEvents()[0].AccessFeatures)
}
