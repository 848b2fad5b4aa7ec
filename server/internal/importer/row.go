package importer

import (
	"errors"
	"fmt"
	"iter"
	"slices"
	"strings"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

// row reads the fields of one row, and collects its problems.
type row struct {
	table.Row
	source   *source
	errors   []Problem
	warnings []Problem
}

func (s *source) newRow(tableRow table.Row) *row {
	r := &row{Row: tableRow, source: s}
	if tableRow.Refusal != "" {
		r.addError(column.Ignored, "%s", tableRow.Refusal)
	}
	return r
}

// iterateRows yields a new row for each of the file's, so each pass starts without problems.
func (s *source) iterateRows() iter.Seq[*row] {
	return func(yield func(*row) bool) {
		for _, tableRow := range s.Rows {
			if !yield(s.newRow(tableRow)) {
				return
			}
		}
	}
}

// getText returns the value of field, or "" when the file or the row lacks it.
func (r *row) getText(field column.Field) string {
	if indexes := r.source.indexesByField[field]; len(indexes) > 0 {
		return cell.Read(r.GetCell(indexes[0]))
	}
	return ""
}

// getLine returns the value of a single-line field, with line breaks replaced by spaces.
func (r *row) getLine(field column.Field) string { return joinLines(r.getText(field)) }

func joinLines(text string) string { return strings.Join(strings.Fields(text), " ") }

// addError refuses the row.
func (r *row) addError(field column.Field, format string, args ...any) {
	r.errors = append(r.errors, Problem{r.Line, r.source.getHeader(field), SeverityError, fmt.Sprintf(format, args...)})
}

func (r *row) addWarning(field column.Field, format string, args ...any) {
	r.warnings = append(r.warnings, Problem{r.Line, r.source.getHeader(field), SeverityWarning, fmt.Sprintf(format, args...)})
}

func (r *row) isRefused() bool { return len(r.errors) > 0 }

// addValidationErrors refuses the row for each field that err, from package editing, lists.
func (r *row) addValidationErrors(err error) {
	validationError, ok := errors.AsType[*model.Error](err)
	if !ok {
		return
	}
	for _, fieldError := range validationError.Fields {
		field := column.Field(fieldError.Field)
		if text := r.getText(field); text != "" {
			r.addError(field, "%s %s.", cell.Quote(text), fieldError.Message)
		} else {
			r.addError(field, "The %s %s.", field.ToLabel(), fieldError.Message)
		}
	}
}

// parseOrRefuse parses field. It returns false for an empty cell, and refuses the row for an invalid one.
func parseOrRefuse[T any](r *row, field column.Field, parse func(string) (T, error)) (value T, ok bool) {
	return parseField(r, field, parse, func(err error) { r.addError(field, "%s", err) })
}

// parseOrWarn parses field. It returns false for an empty cell, and with a warning for an invalid one.
func parseOrWarn[T any](r *row, field column.Field, parse func(string) (T, error)) (value T, ok bool) {
	return parseField(r, field, parse, func(err error) { r.addWarning(field, "%s It was left out.", err) })
}

func parseField[T any](r *row, field column.Field, parse func(string) (T, error), onInvalid func(error)) (value T, ok bool) {
	text := r.getText(field)
	if text == "" {
		return value, false
	}
	value, err := parse(text)
	if err != nil {
		onInvalid(err)
	}
	return value, err == nil
}

// assignParsed sets destination unless the cell is empty or invalid.
func assignParsed[T any](r *row, field column.Field, parse func(string) (T, error), destination *T) {
	if value, ok := parseOrWarn(r, field, parse); ok {
		*destination = value
	}
}

// assignText sets destination unless text is empty or differs from it only in white space.
func assignText(destination *string, text string) {
	if text != "" && text != *destination &&
		!slices.Equal(strings.Fields(text), strings.Fields(cell.Clean(*destination))) {
		*destination = text
	}
}

// assignLink sets destination to the cell's hyperlink target or, without one, its text.
func (r *row) assignLink(field column.Field, destination *string) {
	assignParsed(r, field, func(text string) (string, error) {
		// A spreadsheet keeps the old target when a link is typed over, so a full link in the text wins.
		if target, isLink := r.Links[r.source.indexesByField[field][0]]; isLink && !model.IsHTTPSURL(text) {
			text = target
		}
		return cell.ParseLink(text)
	}, destination)
}
