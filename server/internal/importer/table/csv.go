package table

import (
	"encoding/csv"
	"errors"
	"io"
	"math"
	"slices"
	"strings"
)

const headerSearchBytes = 256 << 10

var separators = []rune{',', ';', '\t', '|'}

// ReadCSV reads text, with the separator under which scoreHeader recognises the most headers.
func ReadCSV(text string, scoreHeader HeaderScorer) (*Table, error) {
	separator, bestScore := separators[0], 1 // Any separator yields one cell.
	for _, candidate := range separators {
		// The rows before an error are enough to score, and the full read reports the error.
		rows, _ := readRecords(text[:min(len(text), headerSearchBytes)], candidate)
		if _, score := findHeader(rows, scoreHeader); score > bestScore {
			separator, bestScore = candidate, score
		}
	}

	rows, err := readRecords(text, separator)
	if err != nil {
		return nil, err
	}
	table, err := newTable(FormatCSV, rows, scoreHeader)
	if err != nil {
		return nil, err
	}
	if err := checkQuotes(text, separator, table.Header.Line); err != nil {
		return nil, err
	}
	refuseShiftedRows(table)
	return table, nil
}

func newCSVReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = separator != '\t' // It would also trim the tab that ends an empty cell.
	return reader
}

func readRecords(text string, separator rune) ([]Row, error) {
	// The reader allocates every cell of a record before the collector can count them.
	if strings.Count(text, string(separator)) > MaxCellCount {
		return nil, errTooManyCells
	}
	reader := newCSVReader(text, separator)
	reader.LazyQuotes = true // Accepts a quotation mark inside a cell, as in 12" vinyl.
	var collector rowCollector
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return collector.rows, nil
		}
		if err == nil {
			line, _ := reader.FieldPos(0)
			err = collector.addRow(Row{Line: line, Cells: cells})
		}
		if err != nil {
			return collector.rows, err
		}
	}
}

// checkQuotes refuses an unclosed quoted cell, into which LazyQuotes merges the rows that follow.
func checkQuotes(text string, separator rune, headerLine int) error {
	reader := newCSVReader(text, separator)
	reader.ReuseRecord = true
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		parseError, ok := errors.AsType[*csv.ParseError](err)
		if ok && errors.Is(err, csv.ErrQuote) && parseError.Line >= headerLine {
			return NewUnreadableError(
				"Line %d has a cell that starts with a quotation mark (\") but does not end with one. Close or remove it.",
				parseError.StartLine)
		}
	}
}

// refuseShiftedRows marks each row in which an unquoted separator has moved values to later columns.
// A separator that ends every row moves nothing.
func refuseShiftedRows(table *Table) {
	headerWidth, minRowWidth := len(table.Header.Cells), math.MaxInt
	for _, row := range table.Rows {
		minRowWidth = min(minRowWidth, len(row.Cells))
	}
	for index, row := range table.Rows {
		if len(row.Cells) > headerWidth &&
			(len(row.Cells) > minRowWidth || slices.ContainsFunc(row.Cells[headerWidth:], isFilled)) {
			table.Rows[index].Refusal = "This row has more cells than there are headings. " +
				"Put quotation marks around any text that contains a comma or semicolon."
		}
	}
}
