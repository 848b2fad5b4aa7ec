// Package column matches the headers of a file to the fields of a venue or an event.
package column

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"hereabouts/server/internal/importer/cell"
)

// Field is a value that a column can supply. Ignored marks a column that supplies none.
type Field string

// Ignored is the Field of a column that is not read.
const Ignored Field = ""

// Schema lists the fields of one record type, with the header spellings of each.
type Schema struct {
	fields           []Field
	prefixes         []string // Keywords that may precede any spelling, as in "Event start date".
	matchesByKeyword map[string]match
}

type match struct {
	field Field
	rank  int // The spelling's index among those of its field. The lowest wins.
}

type definition struct {
	field    Field
	keywords string // Space-separated, best first, after the field's own name.
}

const maxHeaderBytes = 200

var (
	annotationPattern   = regexp.MustCompile(`\(.*\)|\[.*\]`)
	wordBoundaryPattern = regexp.MustCompile(`[A-Z]`)
)

func newSchema(prefixes []string, definitions ...definition) Schema {
	schema := Schema{prefixes: prefixes, matchesByKeyword: map[string]match{}}
	for _, definition := range definitions {
		schema.fields = append(schema.fields, definition.field)
		for rank, keyword := range strings.Fields(cell.ToKeyword(string(definition.field)) + " " + definition.keywords) {
			schema.matchesByKeyword[keyword] = match{definition.field, rank}
		}
	}
	return schema
}

// ListFields returns the schema's fields in display order.
func (schema Schema) ListFields() []Field { return schema.fields }

// FindField returns the field that header spells, or Ignored.
func (schema Schema) FindField(header string) Field { return schema.findMatch(header).field }

// findMatch tries header whole, as "Date (end)" needs, then without its text in brackets, then without a prefix.
func (schema Schema) findMatch(header string) match {
	if len(header) > maxHeaderBytes {
		return match{}
	}
	shortKeyword := cell.ToKeyword(annotationPattern.ReplaceAllString(header, ""))
	result := cmp.Or(schema.matchesByKeyword[cell.ToKeyword(header)], schema.matchesByKeyword[shortKeyword])
	for _, prefix := range schema.prefixes {
		result = cmp.Or(result, schema.matchesByKeyword[strings.TrimPrefix(shortKeyword, prefix)])
	}
	return result
}

// CountFields returns the number of distinct fields that headers spell.
func (schema Schema) CountFields(headers []string) int {
	fields := slices.DeleteFunc(schema.MatchHeaders(headers), func(field Field) bool { return field == Ignored })
	slices.Sort(fields)
	return len(slices.Compact(fields))
}

// MatchHeaders returns the field of each header. When several headers spell a field that takes
// one column, the best spelling wins and the others are Ignored.
func (schema Schema) MatchHeaders(headers []string) []Field {
	fields := make([]Field, len(headers))
	ranks := make([]int, len(headers))
	for index, header := range headers {
		match := schema.findMatch(header)
		if previousIndex := slices.Index(fields, match.field); previousIndex >= 0 && !match.field.TakesManyColumns() {
			if ranks[previousIndex] <= match.rank {
				continue
			}
			fields[previousIndex] = Ignored
		}
		fields[index], ranks[index] = match.field, match.rank
	}
	return fields
}

// SortAddressColumns orders the indexes of address columns from the first line to the town.
func (schema Schema) SortAddressColumns(indexes []int, headers []string) {
	slices.SortStableFunc(indexes, func(a, b int) int {
		return schema.findMatch(headers[a]).rank - schema.findMatch(headers[b]).rank
	})
}

// TakesManyColumns reports whether the values of several columns are joined to fill the field.
func (field Field) TakesManyColumns() bool { return field == Address }

// ToLabel returns the field's name as lower-case words, such as "start date".
func (field Field) ToLabel() string {
	return strings.ToLower(wordBoundaryPattern.ReplaceAllString(string(field), " $0"))
}
