package importer

import (
	"maps"
	"slices"
	"strings"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/model"
)

// matchColumns matches the headers, then applies the editor's choices over them.
func (s *source) matchColumns() error {
	s.fields = s.schema.MatchHeaders(s.disambiguateHeaders())
	for _, index := range slices.Sorted(maps.Keys(s.options.Columns)) {
		field := s.options.Columns[index]
		if index < 0 || index >= len(s.fields) {
			return model.NewError(model.CodeInvalidRequest, "The file has no column %d.", index+1)
		}
		if field != column.Ignored && !slices.Contains(s.schema.ListFields(), field) {
			return model.NewError(model.CodeInvalidRequest,
				"%s is not one of the fields %v.", cell.Quote(string(field)), s.schema.ListFields())
		}
		if previousIndex := slices.Index(s.fields, field); previousIndex >= 0 && !field.TakesManyColumns() {
			s.fields[previousIndex] = column.Ignored
		}
		s.fields[index] = field
	}

	s.indexesByField = map[column.Field][]int{}
	for index, field := range s.fields {
		if field != column.Ignored {
			s.indexesByField[field] = append(s.indexesByField[field], index)
		}
	}
	s.schema.SortAddressColumns(s.indexesByField[column.Address], s.Header.Cells)
	return nil
}

// disambiguateHeaders respells a header such as "Start" whose first value is a time, and one such as
// "Start time" whose first value has the date that no other column gives.
func (s *source) disambiguateHeaders() []string {
	timeHeaders := map[column.Field]string{column.StartDate: "time from", column.EndDate: "time to"}
	dateFields := map[column.Field]column.Field{column.StartTime: column.StartDate, column.EndTime: column.EndDate}
	headers := slices.Clone(s.Header.Cells)
	for index, header := range headers {
		field := s.schema.FindField(header)
		timeHeader, dateField := timeHeaders[field], dateFields[field]
		if timeHeader == "" && dateField == column.Ignored {
			continue
		}
		example := s.findValue(index, isAnyText)
		_, dateErr := cell.ParseDateTime(example, s.Dialect)
		_, timeErr := cell.ParseTimes(example, s.Dialect)
		_, endTimeErr := cell.ParseEndTime(example, nil, s.Dialect)
		holdsTime := dateErr != nil && (timeErr == nil || endTimeErr == nil)
		switch {
		case timeHeader != "" && holdsTime && !strings.Contains(cell.ToKeyword(header), "date"):
			headers[index] = timeHeader
		case dateField != column.Ignored && dateErr == nil && !slices.Contains(s.schema.MatchHeaders(headers), dateField):
			headers[index] = string(dateField)
		}
	}
	return headers
}

// findValue returns the first value in a column that satisfies isMatch, or "".
func (s *source) findValue(columnIndex int, isMatch func(string) bool) string {
	for _, row := range s.Rows {
		if text := cell.Read(row.GetCell(columnIndex)); text != "" && isMatch(text) {
			return text
		}
	}
	return ""
}

func isAnyText(string) bool { return true }

func (s *source) hasAnyField(fields ...column.Field) bool {
	return slices.ContainsFunc(fields, func(field column.Field) bool { return len(s.indexesByField[field]) > 0 })
}

// getHeader returns the header of the first column that supplies field, or "".
func (s *source) getHeader(field column.Field) string {
	if indexes := s.indexesByField[field]; len(indexes) > 0 {
		return s.getHeaderAt(indexes[0])
	}
	return ""
}

func (s *source) getHeaderAt(columnIndex int) string {
	return cell.Abbreviate(s.Header.Cells[columnIndex], maxExampleLength)
}
