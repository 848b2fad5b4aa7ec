package importer

import (
	"io"
	"maps"
	"slices"
	"strings"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/importer/calendar"
	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

// source is a file as rows, with its columns matched to fields.
type source struct {
	*table.Table
	subject         Subject
	options         Options
	today           model.Date
	schema          column.Schema
	fields          []column.Field // By column index.
	indexesByField  map[column.Field][]int
	calendarEntries []calendar.Entry
	monthFirstLine  int // The first line with a month-first date, or 0.
	postcodePoints  map[string]geo.Point
}

// ReadContent reads a file, and refuses it as soon as it exceeds the size limit.
func ReadContent(reader io.Reader) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(reader, table.MaxFileBytes+1))
	if len(content) > table.MaxFileBytes {
		return nil, table.ErrFileTooLarge
	}
	return content, err
}

func readSource(file File, options Options, today model.Date) (*source, error) {
	options.Venue = strings.TrimSpace(options.Venue)
	s := &source{subject: file.Subject, options: options, today: today, schema: column.Events}
	if file.Subject == SubjectVenues {
		s.schema = column.Venues
	}
	if err := s.readTable(file.Content); err != nil {
		return nil, err
	}
	if err := s.matchColumns(); err != nil {
		return nil, err
	}
	s.monthFirstLine = s.findMonthFirstLine()
	return s, nil
}

func (s *source) readTable(content []byte) (err error) {
	if table.IsWorkbook(content) {
		s.Table, err = table.ReadXLSX(content, s.schema.CountFields)
		return err
	}
	text, err := table.DecodeText(calendar.RepairFolds(content), s.options.Encoding)
	if err != nil {
		return err
	}
	if !calendar.IsCalendar(text) {
		s.Table, err = table.ReadCSV(text, s.schema.CountFields)
		return err
	}
	if s.subject == SubjectVenues {
		return table.NewUnreadableError("This is a calendar file, which holds events. Import it as events.")
	}
	if s.calendarEntries, err = calendar.Read(text, s.today); err != nil {
		return err
	}
	s.Table = toCalendarTable(s.calendarEntries)
	return nil
}

func (s *source) findMonthFirstLine() int {
	for r := range s.iterateRows() {
		if cell.IsMonthFirst(r.getText(column.StartDate)) || cell.IsMonthFirst(r.getText(column.EndDate)) {
			return r.Line
		}
	}
	return 0
}

// listPostcodes returns each distinct valid postcode in the file.
func (s *source) listPostcodes() []string {
	isListed := map[string]bool{}
	for r := range s.iterateRows() {
		if _, postcode := r.splitAddress(); postcode != "" {
			isListed[postcode] = true
		}
	}
	return slices.Collect(maps.Keys(isListed))
}
