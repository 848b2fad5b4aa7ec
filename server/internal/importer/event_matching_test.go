package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/importer"
)

const twoShowings = "title,date,time\nPlay,3/4/27,2.30pm\nPlay,3/4/27,7.30pm\n"

func TestTwoShowingsOnOneDayAreSeparateEvents(t *testing.T) {
	c := newCatalogWithVenue(t)
	assert.Equal(t, importer.Counts{Created: 2}, c.importEvents(twoShowings).Counts)
	assert.Equal(t, importer.Counts{Unchanged: 2}, c.importEvents(twoShowings).Counts)
}

func TestARowWithoutATimeThatMatchesTwoShowingsIsRefused(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(twoShowings)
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

func TestASiteNeedsNoDatesAndIsNotDoubled(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,kind\nThe roof,site\n")
	c.Exec(t, "UPDATE events SET start_date = '2026-01-01', end_date = '2026-01-01'")
	assert.Equal(t, importer.Counts{Unchanged: 1}, c.importEvents("title,kind\nThe roof,site\n").Counts)
}
