package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/importer"
)

const outlookHeader = "Subject,Start Date,Start Time,End Date,End Time\n"

func TestSpellingsOfOneDateAreDuplicates(t *testing.T) {
	c := newCatalogWithVenue(t)
	report := c.importEvents("title,Date\nTalk,03/04/2027\nTalk,3/4/27\nTalk,2027-04-03\n")

	assert.Equal(t, importer.Counts{Created: 1, Duplicate: 2}, report.Counts)
	assert.Equal(t, "2027-04-03", c.listEvents()[0].StartDate.String())
	requireProblem(t, report, importer.SeverityWarning, 4, "same event as line 2")
}

func TestAnImpossibleDateIsRefusedByLineAndColumn(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("title,Date\nTalk,03/04/2027\nTalk,31/04/2027\n")
	assert.Equal(t, importer.Counts{Created: 1, Refused: 1}, report.Counts)
	assert.Equal(t, "Date", requireProblem(t, report, importer.SeverityError, 3, "“31/04/2027”").Column)
}

func TestOneMonthFirstDateRefusesTheDatesThatCouldBeSwapped(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("title,date\nA,04/03/2027\nB,04/23/2027\nC,2027-04-03\n")
	requireProblem(t, report, importer.SeverityError, 2, "line 3 has the month first")
	assert.Equal(t, importer.Counts{Created: 1, Refused: 2}, report.Counts)
}

func TestAnEndOnTheNextMorningKeepsTheEventOnOneDate(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,start,end\nLate,12/06/2027 22:00,13/06/2027 03:00\n")
	assert.Equal(t, []string{"2027-06-12 2027-06-12 22:00 03:00 draft"}, c.listSchedules())
}

func TestStartAndEndColumnsThatHoldTimesAreReadAsTimes(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,Date,Start,End\nTalk,3/4/27,7.30pm,21:00\n")
	assert.Equal(t, []string{"2027-04-03 2027-04-03 19:30 21:00 draft"}, c.listSchedules())
}

func TestMidnightInADateColumnIsNoTime(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,start,end,time\nShow,2027-05-01 00:00:00,2027-05-31 00:00:00,All day\n")
	assert.Equal(t, []string{"2027-05-01 2027-05-31 <nil> <nil> draft"}, c.listSchedules())
}

func TestMidnightIsATimeWhenTheOtherEndHasOne(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,start,end\n" +
		"UTC in winter,2027-03-05T19:00:00Z,2027-03-06T00:00:00Z\n" +
		"Serial number,46480.8125,46481\n" +
		"UTC in summer,2027-06-12T20:00:00+01:00,2027-06-13T01:00:00+01:00\n" +
		"Start,2027-12-25 00:00,2027-12-25 01:30\n")
	assert.Equal(t, []string{
		"2027-03-05 2027-03-05 19:00 00:00 draft", "2027-04-03 2027-04-03 19:30 00:00 draft",
		"2027-06-12 2027-06-12 20:00 01:00 draft", "2027-12-25 2027-12-25 00:00 01:30 draft",
	}, c.listSchedules())
}

func TestMidnightTo2359IsAllDay(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,start,end\nShow,2027-05-01 00:00:00,2027-05-31 23:59:59\n")
	assert.Equal(t, []string{"2027-05-01 2027-05-31 <nil> <nil> draft"}, c.listSchedules())
}

func TestOutlooksAllDayEntryEndsTheDayBeforeItsEndDate(t *testing.T) {
	c := newCatalogWithVenue(t)
	report := c.importEvents(outlookHeader + "Festival,14/5/2027,00:00:00,17/5/2027,00:00:00\n")
	assert.Equal(t, []string{"2027-05-14 2027-05-16 <nil> <nil> draft"}, c.listSchedules())
	requireProblem(t, report, importer.SeverityWarning, 2, "its last day is Sun 16 May 2027")
}

func TestAnEndDateAndEndTimeOnTheNextMorningKeepTheEventOnOneDate(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(outlookHeader + "Late,12/6/2027,22:00:00,13/6/2027,03:00:00\n")
	assert.Equal(t, []string{"2027-06-12 2027-06-12 22:00 03:00 draft"}, c.listSchedules())
}

func TestARangeOfTimesAppliesToEachNightOfARun(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,from,to,time\nLate,12/6/2027,13/6/2027,10pm-3am\n")
	assert.Equal(t, []string{"2027-06-12 2027-06-13 22:00 03:00 draft"}, c.listSchedules())
}

func TestTimeColumnsThatHoldTheDatesAreReadAsDates(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("name,start_time,end_time\nGig,2027-06-12T20:00:00+0100,2027-06-12T23:00:00+0100\n")
	assert.Equal(t, []string{"2027-06-12 2027-06-12 20:00 23:00 draft"}, c.listSchedules())
}

func TestAStartThatIsAssumedToBeMorningIsReported(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("title,date,time\nA,3/4/27,8.30\nB,3/4/27,08.30\nC,3/4/27,9:30-17:00\nD,3/4/27,9-11am\n")
	requireProblem(t, report, importer.SeverityWarning, 2, "“8.30” was read as 08:30 in the morning")
	assert.Len(t, report.Problems, 1)
}

func TestNewEventsThatHaveEndedAreReported(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents("title,date\nA,3/4/27\nB,27/04/03\n")
	requireProblem(t, report, importer.SeverityWarning, 1, "line 3 and ended on Sun 27 Apr 2003")
}
