// Package calendar reads an iCalendar file (RFC 5545) as occurrences in London time. Its error
// messages are written for editors.
package calendar

import (
	"bytes"
	"errors"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	ics "github.com/arran4/golang-ical"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

const (
	calendarStart    = "BEGIN:VCALENDAR"
	maxExpansionTime = 20 * time.Second
)

// Entry is one VEVENT.
type Entry struct {
	Line        int
	UID         string
	Title       string
	Location    string
	Coordinates string // As "latitude;longitude".
	Description string
	URL         string
	IsCancelled bool
	IsOverride  bool // It replaces one occurrence of the repeating entry that has the same UID.
	IsRepeating bool
	Occurrences []Occurrence
	Refusal     string // Why the entry cannot be read, or "".
}

// Occurrence is one run of an entry, in the conventions of model.Event.
type Occurrence struct {
	Key       string // Identifies the occurrence within its series, also after it moves. Empty outside a series.
	StartDate model.Date
	EndDate   model.Date
	StartTime *model.TimeOfDay
	EndTime   *model.TimeOfDay
}

var errTooComplex = model.NewError(model.CodeTooLarge,
	"The calendar's repeating entries take too long to work out. Split it into smaller files.")

// IsCalendar reports whether text starts as an iCalendar file does.
func IsCalendar(text string) bool {
	text = strings.TrimSpace(text)
	return strings.EqualFold(text[:min(len(text), len(calendarStart))], calendarStart)
}

// RepairFolds moves each line fold that splits a UTF-8 sequence to the end of the sequence, as
// RFC 5545 section 3.1 requires of readers. Other formats are returned unchanged.
func RepairFolds(data []byte) []byte {
	if utf8.Valid(data) || !bytes.HasPrefix(bytes.TrimPrefix(data, []byte("\ufeff")), []byte(calendarStart)) {
		return data
	}
	const fold = "\r\n "
	repaired := slices.Clone(data)
	for index := 0; index+len(fold) < len(repaired); index++ {
		if next := repaired[index+len(fold)]; !utf8.RuneStart(next) && bytes.HasPrefix(repaired[index:], []byte(fold)) {
			repaired[index] = next
			copy(repaired[index+1:], fold)
		}
	}
	return repaired
}

// Read parses text, which has LF line endings. It expands each repeating entry from today to
// model.MaxSearchDaysAhead days later.
func Read(text string, today model.Date) ([]Entry, error) {
	lines := findEntryLines(text)
	if len(lines) > table.MaxRowCount {
		return nil, table.ErrTooManyRows
	}
	parsed, err := ics.ParseCalendarWithOptions(strings.NewReader(strings.TrimSpace(text)),
		ics.WithUnknownPropertyHandler(ics.AcceptUnknownPropertyHandler), ics.WithPropertyParser(parseProperty))
	if lineError, ok := errors.AsType[*model.Error](err); ok {
		return nil, lineError
	}
	isComplete := strings.Contains(strings.ToUpper(text[max(0, len(text)-100):]), "END:VCALENDAR")
	if err != nil || !isComplete || len(parsed.Events()) != len(lines) {
		return nil, table.NewUnreadableError("The calendar file is incomplete or damaged. Export or download it again.")
	}
	if len(lines) == 0 {
		return nil, table.NewUnreadableError("The calendar file has no events. Export it again with the dates that you need.")
	}

	reader := newEntryReader(parsed, today)
	entries := make([]Entry, len(lines))
	occurrenceCount, deadline := 0, time.Now().Add(maxExpansionTime)
	for index, event := range parsed.Events() {
		entries[index] = reader.readEntry(event, lines[index])
		if occurrenceCount += len(entries[index].Occurrences); occurrenceCount > table.MaxRowCount {
			return nil, table.ErrTooManyRows
		}
		if time.Now().After(deadline) {
			return nil, errTooComplex
		}
	}
	return entries, nil
}

// findEntryLines returns the line of each VEVENT, which the parser does not record.
func findEntryLines(text string) []int {
	var lines []int
	line := 0
	for lineText := range strings.SplitSeq(text, "\n") {
		line++
		if strings.EqualFold(strings.TrimRight(lineText, " \t"), "BEGIN:VEVENT") {
			lines = append(lines, line)
		}
	}
	return lines
}

// parseProperty makes property and component names case-insensitive, as RFC 5545 defines them.
// It skips extension properties, which are never read and which Apple Calendar writes malformed.
func parseProperty(line ics.ContentLine) (*ics.BaseProperty, error) {
	if strings.HasPrefix(string(line), "X-") {
		return nil, nil
	}
	property, err := ics.ParseProperty(line)
	if err != nil || property == nil {
		return nil, table.NewUnreadableError(
			"The calendar file is damaged at the line %s. Correct that line, or export the file again.", cell.Quote(string(line)))
	}
	property.IANAToken = strings.ToUpper(property.IANAToken)
	if property.IANAToken == "BEGIN" || property.IANAToken == "END" {
		property.Value = strings.ToUpper(strings.TrimSpace(property.Value))
	}
	return property, nil
}

func getValue(component *ics.ComponentBase, name ics.ComponentProperty) string {
	if property := component.GetProperty(name); property != nil {
		return strings.TrimSpace(property.Value)
	}
	return ""
}

func getParameter(property *ics.IANAProperty, name string) string {
	for key, values := range property.ICalParameters {
		if strings.EqualFold(key, name) {
			return strings.Join(values, ",")
		}
	}
	return ""
}

func newEntryError(format string, args ...any) error {
	return model.NewError(model.CodeInvalidRequest, format, args...)
}
