package importer_test

import (
	"context"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/fixtures"
	"hereabouts/server/test/testdb"
)

var (
	now   = time.Date(2027, time.March, 1, 10, 0, 0, 0, time.UTC)
	today = model.ToLondonDate(now)
)

// catalog is a database into which a test imports.
type catalog struct {
	*testdb.Database
	t       testing.TB
	options importer.Options
}

func newCatalog(t *testing.T) *catalog {
	t.Parallel()
	return &catalog{Database: testdb.New(t), t: t}
}

// newCatalogWithVenue returns a catalogue whose one venue is the default for events.
func newCatalogWithVenue(t *testing.T) *catalog {
	c := newCatalog(t)
	c.options.Venue = fixtures.CreateVenue(t, c.Store, "Assembly Hall").Name
	return c
}

func (c *catalog) applyFile(subject importer.Subject, content string) (*importer.Report, error) {
	file := importer.File{Subject: subject, Content: []byte(content)}
	return importer.Apply(c.t.Context(), c.Store, now, file, c.options, func(int, int) {})
}

func (c *catalog) previewVenues(content string) *importer.Report {
	c.t.Helper()
	file := importer.File{Subject: importer.SubjectVenues, Content: []byte(content)}
	report, err := importer.Preview(c.t.Context(), c.Store, now, file, c.options)
	require.NoError(c.t, err)
	return report
}

func (c *catalog) importVenues(content string) *importer.Report {
	c.t.Helper()
	report, err := c.applyFile(importer.SubjectVenues, content)
	require.NoError(c.t, err)
	return report
}

func (c *catalog) importEvents(content string) *importer.Report {
	c.t.Helper()
	report, err := c.applyFile(importer.SubjectEvents, content)
	require.NoError(c.t, err)
	return report
}

func (c *catalog) listVenues() []model.Venue { return collectRecords(c.t, c.Store.VisitAllVenues) }

func (c *catalog) listEvents() []model.Event { return collectRecords(c.t, c.Store.VisitAllEvents) }

func collectRecords[Record any](t testing.TB, visitAll func(context.Context, func(*Record) error) error) (records []Record) {
	require.NoError(t, visitAll(t.Context(), func(record *Record) error {
		records = append(records, *record)
		return nil
	}))
	return records
}

// listSchedules returns each event's dates, times and status as text.
func (c *catalog) listSchedules() (schedules []string) {
	for _, event := range c.listEvents() {
		schedules = append(schedules,
			fmt.Sprintf("%s %s %v %v %s", event.StartDate, event.EndDate, event.StartTime, event.EndTime, event.Status))
	}
	return schedules
}

// requireProblem checks that the report has a problem on line whose message contains expectedText.
func requireProblem(t *testing.T, report *importer.Report, severity importer.Severity, line int, expectedText string) importer.Problem {
	t.Helper()
	for _, problem := range report.Problems {
		if problem.Line == line && problem.Severity == severity && strings.Contains(problem.Message, expectedText) {
			return problem
		}
	}
	require.Failf(t, "missing problem", "expected %s on line %d containing %q in %+v", severity, line, expectedText, report.Problems)
	return importer.Problem{}
}
