package importer

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
)

const (
	sampleRowCount       = 10
	encodingSampleCount  = 5
	maxExampleLength     = 80
	maxSummaryLength     = 200
	summaryPartSeparator = " · "
)

// reportBuilder collects the counts, samples and problems of a source's rows.
type reportBuilder struct {
	source       *source
	counts       Counts
	samples      []SampleRow
	errors       []Problem
	fileWarnings []Problem
	rowWarnings  []Problem
}

func newReportBuilder(source *source) *reportBuilder {
	builder := &reportBuilder{source: source, samples: []SampleRow{}}
	for _, message := range source.Warnings {
		builder.addFileWarning("", message)
	}
	return builder
}

func (b *reportBuilder) addFileWarning(header, message string) {
	b.fileWarnings = append(b.fileWarnings, Problem{b.source.Header.Line, header, SeverityWarning, message})
}

// checkColumns warns of each column that lost its field to another. When no column identifies
// the records, it refuses every row and returns false.
func (b *reportBuilder) checkColumns() bool {
	s := b.source
	for index, header := range s.Header.Cells {
		_, isChosen := s.options.Columns[index]
		if field := s.schema.FindField(header); s.fields[index] == column.Ignored && s.hasAnyField(field) && !isChosen {
			b.addFileWarning(s.getHeaderAt(index), fmt.Sprintf(
				"This column was not read, because %s already gives the %s.", cell.Quote(s.getHeader(field)), field.ToLabel()))
		}
	}
	nameField := s.schema.ListFields()[0]
	if s.hasAnyField(nameField, column.ExternalID, column.CatalogID) {
		return true
	}
	b.counts.Refused = len(s.Rows)
	b.errors = append(b.errors, Problem{s.Header.Line, "", SeverityError, fmt.Sprintf(
		"No column gives the %[1]s. Match a column to it, or add a row of headings that includes “%[1]s”.", nameField.ToLabel())})
	return false
}

// addRow counts a row. It calls describe, for the parts of a summary, only when the row is a sample.
func (b *reportBuilder) addRow(r *row, outcome Outcome, name string, describe func() []string) {
	switch outcome {
	case OutcomeCreated:
		b.counts.Created++
	case OutcomeUpdated:
		b.counts.Updated++
	case OutcomeUnchanged:
		b.counts.Unchanged++
	case OutcomeDuplicate:
		b.counts.Duplicate++
	case OutcomeRefused:
		b.counts.Refused++
	}
	if outcome == OutcomeRefused {
		b.errors = append(b.errors, r.errors...)
	} else {
		b.rowWarnings = append(b.rowWarnings, r.warnings...)
	}

	// With a chosen encoding, later rows that depend on it are samples too, so the editor can check the choice.
	isEncodingSample := b.source.options.Encoding != "" && len(b.samples) < sampleRowCount+encodingSampleCount &&
		slices.ContainsFunc(r.Cells, hasNonASCII)
	if len(b.samples) < sampleRowCount || isEncodingSample {
		summary := strings.Join(slices.DeleteFunc(describe(), isEmpty), summaryPartSeparator)
		b.samples = append(b.samples,
			SampleRow{r.Line, outcome, cell.Abbreviate(name, maxExampleLength), cell.Abbreviate(summary, maxSummaryLength)})
	}
}

func (b *reportBuilder) addRefusedRow(r *row, name string) {
	b.addRow(r, OutcomeRefused, name, func() []string { return []string{r.errors[0].Message} })
}

func (b *reportBuilder) build() *Report {
	s := b.source
	columns := []Column{}
	for index, field := range s.fields {
		if header, example := s.getHeaderAt(index), b.findExample(index); header != "" || example != "" {
			columns = append(columns, Column{index, header, field, example})
		}
	}
	problems := append([]Problem{}, slices.Concat(b.errors, b.fileWarnings, b.rowWarnings)...)
	return &Report{
		Format: s.Format, Fields: s.schema.ListFields(), Columns: columns, Counts: b.counts,
		Rows: b.samples, Problems: problems, ProblemCount: len(problems),
	}
}

// findExample returns a column's first value or, with a chosen encoding, its first non-ASCII value.
func (b *reportBuilder) findExample(columnIndex int) string {
	example := b.source.findValue(columnIndex, isAnyText)
	if b.source.options.Encoding != "" {
		example = cmp.Or(b.source.findValue(columnIndex, hasNonASCII), example)
	}
	return cell.Abbreviate(example, maxExampleLength)
}

func hasNonASCII(text string) bool {
	return strings.ContainsFunc(text, func(r rune) bool { return r > unicode.MaxASCII })
}

func isEmpty(text string) bool { return text == "" }
