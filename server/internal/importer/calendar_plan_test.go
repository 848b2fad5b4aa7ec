package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/importer"
)

const weeklyTalk = "UID:talk@example.com|SUMMARY:Talk|DTSTART:20270326T183000|RRULE:FREQ=WEEKLY;COUNT=2"

func TestACalendarsTimesAndExclusiveEndAreStoredAsLondons(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(buildCalendar("SUMMARY:A|DTSTART:20270710T110000", "SUMMARY:B|DTSTART:20270710T100000Z",
		"SUMMARY:C|DTSTART;VALUE=DATE:20270514|DTEND;VALUE=DATE:20270517"))
	assert.Equal(t, []string{
		"2027-05-14 2027-05-16 <nil> <nil> draft", "2027-07-10 2027-07-10 11:00 <nil> draft", "2027-07-10 2027-07-10 11:00 <nil> draft",
	}, c.listSchedules())
}

func TestARepeatingEntryBecomesASeries(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(buildCalendar(weeklyTalk))
	events := c.listEvents()
	assert.NotNil(t, events[0].SeriesID)
	assert.Equal(t, events[0].SeriesID, events[1].SeriesID)
}

func TestASecondImportOfASeriesChangesNothing(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(buildCalendar(weeklyTalk))
	assert.Equal(t, importer.Counts{Unchanged: 2}, c.importEvents(buildCalendar(weeklyTalk)).Counts)
}

func TestASeriesWhoseTimeChangesIsUpdated(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(buildCalendar(weeklyTalk))
	assert.Equal(t, importer.Counts{Updated: 2}, c.importEvents(buildCalendar(strings.Replace(weeklyTalk, "T1830", "T1900", 1))).Counts)
}

func TestAnOverrideMovesItsOccurrence(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(buildCalendar(weeklyTalk))
	c.importEvents(buildCalendar(weeklyTalk, "UID:talk@example.com|SUMMARY:Talk|RECURRENCE-ID:20270402T183000|DTSTART:20270403T140000"))
	assert.Equal(t, []string{"2027-03-26 2027-03-26 18:30 <nil> draft", "2027-04-03 2027-04-03 14:00 <nil> draft"}, c.listSchedules())
}

func TestEachFormOfCancellationCancelsTheStoredOccurrence(t *testing.T) {
	const cancelledOverride = "UID:talk@example.com|RECURRENCE-ID:20270402T183000|STATUS:CANCELLED"
	for name, content := range map[string]string{
		"EXDATE":                   buildCalendar(weeklyTalk + "|EXDATE:20270402T183000"),
		"shorter rule":             buildCalendar(strings.Replace(weeklyTalk, "COUNT=2", "COUNT=1", 1)),
		"override with its series": buildCalendar(weeklyTalk, cancelledOverride+"|SUMMARY:Talk"),
		"override alone":           buildCalendar(cancelledOverride),
	} {
		t.Run(name, func(t *testing.T) {
			c := newCatalogWithVenue(t)
			c.options.Publish = true
			c.importEvents(buildCalendar(weeklyTalk))
			assert.Equal(t, 1, c.importEvents(content).Counts.Updated)
			assert.Equal(t, []string{"2027-03-26 2027-03-26 18:30 <nil> published", "2027-04-02 2027-04-02 18:30 <nil> cancelled"}, c.listSchedules())
			assert.Zero(t, c.importEvents(content).Counts.Updated)
		})
	}
}

func TestACancelledUIDCancelsItsWholeSeries(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(buildCalendar(weeklyTalk))
	c.importEvents(buildCalendar("UID:talk@example.com|STATUS:CANCELLED"))
	assert.Equal(t, 2, c.CountRows(t, "events WHERE status = 'cancelled'"))
}

func TestARefusedEntryCancelsNothing(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(buildCalendar(weeklyTalk))
	assert.Equal(t, importer.Counts{Refused: 1}, c.importEvents(buildCalendar(weeklyTalk+"|EXDATE:soon")).Counts)
}

func TestEntriesWithNothingToAddAreCountedAndExplained(t *testing.T) {
	c := newCatalogWithVenue(t)
	report := c.importEvents(buildCalendar(
		"SUMMARY:A|DTSTART:20270710|STATUS:CANCELLED", "SUMMARY:B|DTSTART:20200101|RRULE:FREQ=DAILY;COUNT=2"))
	requireProblem(t, report, importer.SeverityWarning, 2, "is cancelled")
	requireProblem(t, report, importer.SeverityWarning, 7, "no further dates")
	assert.Equal(t, importer.Counts{Unchanged: 2}, report.Counts)
}

func TestALocationWithAnAddressFindsOrCreatesItsVenue(t *testing.T) {
	c := newCatalog(t)
	report := c.importEvents(buildCalendar(
		`SUMMARY:A|DTSTART:20270710|LOCATION:Jazz Cellar\, 1 Road\, N8 9BT`, `SUMMARY:B|DTSTART:20270711|LOCATION:Jazz Cellar\, London`))
	assert.Equal(t, importer.Counts{Created: 2, CreatedVenues: 1}, report.Counts)
	venue := c.listVenues()[0]
	assert.Equal(t, []string{"Jazz Cellar", "1 Road", "N8 9BT"}, []string{venue.Name, venue.Address, venue.Postcode})
}

func TestARoomInACalendarBelongsToTheChosenVenue(t *testing.T) {
	report := newCatalogWithVenue(t).importEvents(buildCalendar("SUMMARY:A|DTSTART:20270710|LOCATION:Room 2"))
	requireProblem(t, report, importer.SeverityWarning, 2, "so the event is at “Assembly Hall”")
}

func TestACalendarCannotBeImportedAsVenues(t *testing.T) {
	_, err := newCatalog(t).applyFile(importer.SubjectVenues, buildCalendar(weeklyTalk))
	assert.ErrorContains(t, err, "Import it as events")
}
