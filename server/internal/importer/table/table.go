// Package table reads the header and rows of a CSV or XLSX file. Its error messages are written
// for editors.
package table

import (
	"bytes"
	"fmt"
	"slices"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/model"
)

// The limits of one file.
const (
	MaxFileBytes         = 20 << 20
	MaxUncompressedBytes = 200 << 20
	MaxRowCount          = 100_000
	MaxColumnCount       = 500
	MaxCellCount         = 5_000_000
)

const (
	maxHeaderSearchRowCount = 30
	maxTitleCellCount       = 2
)

// Format is a file format.
type Format string

// The file formats.
const (
	FormatCSV  Format = "csv"
	FormatXLSX Format = "xlsx"
	FormatICS  Format = "ics"
)

// Table is the content of a file.
type Table struct {
	Format   Format
	Dialect  cell.Dialect
	Header   Row
	Rows     []Row    // The rows below the header that are not blank.
	Warnings []string // About content that was not read.
}

// Row is one record of a file.
type Row struct {
	Line    int            // The line on which the row starts, from 1.
	Cells   []string       // May be shorter than the header.
	Links   map[int]string // Hyperlink targets by column index.
	Refusal string         // Why the row cannot be read, or "".
}

// HeaderScorer returns the number of fields that cells would supply as a header.
type HeaderScorer func(cells []string) int

// The errors for a file that exceeds a limit.
var (
	ErrFileTooLarge = model.NewError(model.CodeTooLarge, "The file is larger than 20 MB. Split it into smaller files.")
	ErrTooManyRows  = model.NewError(model.CodeTooLarge, "The file has more than 100,000 rows. Split it into smaller files.")

	errTooManyCells = model.NewError(model.CodeTooLarge,
		"The file has more than 500 columns or 5 million cells. Delete the columns that you do not need.")
	errEmptyFile = NewUnreadableError("The file is empty. Choose a file with a row of headings and at least one row below it.")
)

// NewUnreadableError returns the error for a file of which no row can be imported.
func NewUnreadableError(format string, args ...any) error {
	return model.NewError(model.CodeUnreadableFile, format, args...)
}

// IsWorkbook reports whether data starts with the signature of a ZIP or a compound document file.
func IsWorkbook(data []byte) bool {
	return bytes.HasPrefix(data, []byte("PK\x03\x04")) || bytes.HasPrefix(data, []byte("\xd0\xcf\x11\xe0"))
}

// GetCell returns the raw text at columnIndex, or "" past the end of the row.
func (row Row) GetCell(columnIndex int) string {
	if columnIndex >= len(row.Cells) {
		return ""
	}
	return row.Cells[columnIndex]
}

func countFilledCells(cells []string) (filledCount int) {
	for _, text := range cells {
		if isFilled(text) {
			filledCount++
		}
	}
	return filledCount
}

func isFilled(text string) bool { return cell.Clean(text) != "" }

// rowCollector accumulates the rows that are not blank, and enforces the limits as it does.
type rowCollector struct {
	rows      []Row
	cellCount int
}

func (collector *rowCollector) addRow(row Row) error {
	if !slices.ContainsFunc(row.Cells, isFilled) {
		return nil
	}
	collector.rows = append(collector.rows, row)
	collector.cellCount += len(row.Cells)
	if len(collector.rows) > MaxRowCount+maxHeaderSearchRowCount {
		return ErrTooManyRows
	}
	if len(row.Cells) > MaxColumnCount || collector.cellCount > MaxCellCount {
		return errTooManyCells
	}
	return nil
}

// findHeader returns the index and score of the first row that supplies the most fields.
// When no row supplies any, the header is the first of the widest rows.
func findHeader(rows []Row, scoreHeader HeaderScorer) (headerIndex, bestScore int) {
	for index, row := range rows[:min(len(rows), maxHeaderSearchRowCount)] {
		score := countFilledCells(row.Cells)
		if fieldCount := scoreHeader(row.Cells); fieldCount > 0 {
			score = MaxColumnCount + fieldCount
		}
		if score > bestScore {
			headerIndex, bestScore = index, score
		}
	}
	return headerIndex, bestScore
}

// newTable splits rows at the header, dropping the title rows above it.
func newTable(format Format, rows []Row, scoreHeader HeaderScorer) (*Table, error) {
	if len(rows) == 0 {
		return nil, errEmptyFile
	}
	headerIndex, _ := findHeader(rows, scoreHeader)
	table := &Table{Format: format, Header: rows[headerIndex], Rows: rows[headerIndex+1:]}
	if len(table.Rows) > MaxRowCount {
		return nil, ErrTooManyRows
	}
	for _, row := range rows[:headerIndex] {
		if countFilledCells(row.Cells) > maxTitleCellCount {
			table.Warnings = append(table.Warnings,
				fmt.Sprintf("Line %d was not read, because it is above the headings.", row.Line))
		}
	}
	return table, nil
}
