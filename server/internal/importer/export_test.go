package importer_test

import (
	"encoding/csv"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
	"hereabouts/server/test/testdb"
)

func (c *catalog) exportCSV(subject importer.Subject) string {
	c.t.Helper()
	var output strings.Builder
	require.NoError(c.t, importer.Export(c.t.Context(), c.Store, subject, &output))
	return output.String()
}

// newCatalogToExport returns a catalogue that uses every exported field, with text that needs escaping.
func newCatalogToExport(t *testing.T) *catalog {
	c := newCatalog(t)
	opens, closes, date := model.NewTimeOfDay(22, 0), model.NewTimeOfDay(10, 30), model.NewDate(2027, time.April, 3)
	venue := fixtures.CreateVenue(t, c.Store, "=HYPERLINK(\"https://example.com\")", func(venue *model.Venue) {
		venue.ExternalID, venue.OtherNames, venue.Description = "+7", []string{"@home", "V, and A"}, "- Café\n- \"Shop\""
		venue.OpeningNotes, venue.WebsiteURL, venue.StepFreeEntry = "NA", "https://example.com/?a=1,2", model.AvailabilityYes
		venue.OpeningHours = &model.OpeningHours{
			Weekly:     []model.WeeklyPeriod{{Weekday: time.Friday, Opens: opens, Closes: closes}},
			Exceptions: []model.HoursException{{Date: date}, {Date: date.AddDays(1), Opens: &opens, Closes: &closes}},
		}
	})
	archivedVenue := fixtures.CreateVenue(t, c.Store, "Hall, The", func(venue *model.Venue) { venue.Archived = true })
	fixtures.CreateEvent(t, c.Store, venue, "-1+1", date, date.AddDays(1), func(event *model.Event) {
		event.StartTime, event.EndTime, event.SeriesID, event.ExternalID = &opens, &closes, new(uuid.New()), "e1"
		event.PriceNote, event.BookingURL, event.Description = "£5", "https://example.com", "'=already escaped"
		event.AccessFeatures = []model.AccessFeature{model.AccessSigned, model.AccessAudioDescribed}
	})
	fixtures.CreateEvent(t, c.Store, archivedVenue, "Roof", date, date, fixtures.WithKind(model.KindSite), fixtures.WithStatus(model.StatusCancelled))
	return c
}

func TestAnExportImportsBackUnchanged(t *testing.T) {
	c := newCatalogToExport(t)
	assert.Equal(t, importer.Counts{Unchanged: 2}, c.importVenues(c.exportCSV(importer.SubjectVenues)).Counts)
	assert.Equal(t, importer.Counts{Unchanged: 2}, c.importEvents(c.exportCSV(importer.SubjectEvents)).Counts)
}

func TestAnExportDoesNotTidyValuesThatWereTypedInTheApp(t *testing.T) {
	c := newCatalog(t)
	date := model.NewDate(2027, time.April, 3)
	venue := fixtures.CreateVenue(t, c.Store, "Old  Hall", func(venue *model.Venue) {
		venue.Address, venue.Postcode, venue.OtherNames = "1 Road\nSW7 2DD", "", []string{"A; B"}
		venue.Description = "Cafe\u0301\r\nand\u00a0shop"
	})
	for range 2 {
		fixtures.CreateEvent(t, c.Store, venue, "Talk", date, date, func(event *model.Event) { event.PriceNote = "12" })
	}
	assert.Equal(t, importer.Counts{Unchanged: 1}, c.importVenues(c.exportCSV(importer.SubjectVenues)).Counts)
	assert.Equal(t, importer.Counts{Unchanged: 2}, c.importEvents(c.exportCSV(importer.SubjectEvents)).Counts)
}

func TestAnExportRebuildsTheCatalogueInAnEmptyDatabase(t *testing.T) {
	original, copied := newCatalogToExport(t), &catalog{Database: testdb.New(t), t: t}
	copied.importVenues(original.exportCSV(importer.SubjectVenues))
	copied.importEvents(original.exportCSV(importer.SubjectEvents))
	for _, subject := range []importer.Subject{importer.SubjectVenues, importer.SubjectEvents} {
		assert.Equal(t, original.exportCSV(subject), copied.exportCSV(subject))
	}
}

func TestAnExportKeepsIdenticalRecordsApartInAnEmptyDatabase(t *testing.T) {
	original, copied := newCatalog(t), &catalog{Database: testdb.New(t), t: t}
	venue, date := fixtures.CreateVenue(t, original.Store, "Hall"), model.NewDate(2027, time.April, 3)
	for range 3 {
		fixtures.CreateVenue(t, original.Store, "Hall")
		fixtures.CreateEvent(t, original.Store, venue, "Talk", date, date)
	}
	assert.Equal(t, 4, copied.importVenues(original.exportCSV(importer.SubjectVenues)).Counts.Created)
	assert.Equal(t, 3, copied.importEvents(original.exportCSV(importer.SubjectEvents)).Counts.Created)
}

func TestAVenueNameThatWasEditedInAnExportIsNotIgnored(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents("title,date\nTalk,3/4/27\n")
	report := c.importEvents(strings.Replace(c.exportCSV(importer.SubjectEvents), "Assembly Hall", "Jazz Cellar", 1))
	requireProblem(t, report, importer.SeverityError, 2, "“Jazz Cellar” is not “Assembly Hall”")
}

func TestNoExportedCellIsAFormula(t *testing.T) {
	c := newCatalogToExport(t)
	for _, subject := range []importer.Subject{importer.SubjectVenues, importer.SubjectEvents} {
		records, err := csv.NewReader(strings.NewReader(c.exportCSV(subject))).ReadAll()
		require.NoError(t, err)
		require.Len(t, records, 3)
		for _, record := range records {
			for _, text := range record {
				assert.Regexp(t, `^($|[^=+@\t\r-]|-0\.\d+$)`, text)
			}
		}
	}
}

func TestAnExportOfSeveralBatchesListsEveryEventByStart(t *testing.T) {
	c := newCatalogWithVenue(t)
	c.importEvents(string(buildEventsCSV(t, 2500, []string{c.options.Venue})))
	records, err := csv.NewReader(strings.NewReader(c.exportCSV(importer.SubjectEvents))).ReadAll()
	require.NoError(t, err)

	dateIndex, rows := slices.Index(records[0], "start_date"), records[1:]
	assert.Len(t, rows, 2500)
	assert.True(t, slices.IsSortedFunc(rows, func(a, b []string) int { return strings.Compare(a[dateIndex], b[dateIndex]) }))
}
