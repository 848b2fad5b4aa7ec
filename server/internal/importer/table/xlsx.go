package table

import (
	"archive/zip"
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"math"

	"github.com/xuri/excelize/v2"
	"golang.org/x/sync/errgroup"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/model"
)

const (
	// excelize streams a larger worksheet from a temporary file.
	maxInMemoryXMLBytes = 1 << 20
	maxSheetCount       = 100
)

var (
	errNotWorkbook = NewUnreadableError("The file is damaged, has a password, or is not an Excel workbook (.xlsx). " +
		"Open it in a spreadsheet and save it as .xlsx or CSV. If it is a ZIP file, unzip it and choose the file inside.")
	errWorkbookTooLarge = model.NewError(model.CodeTooLarge,
		"The workbook is larger than 200 MB when unpacked, or has more than 100 sheets. Split it into smaller files.")
)

// ReadXLSX reads the visible sheet in which scoreHeader recognises the most headers.
func ReadXLSX(data []byte, scoreHeader HeaderScorer) (*Table, error) {
	table, err := readWorkbook(data, scoreHeader)
	if _, isExplained := errors.AsType[*model.Error](err); err != nil && !isExplained {
		return nil, errors.Join(errNotWorkbook, err)
	}
	return table, err
}

func readWorkbook(data []byte, scoreHeader HeaderScorer) (table *Table, err error) {
	archive, err := openArchive(data)
	if err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(data), excelize.Options{
		UnzipSizeLimit: MaxUncompressedBytes, UnzipXMLSizeLimit: maxInMemoryXMLBytes,
	})
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	sheetName, warnings, err := selectSheet(workbook, scoreHeader)
	if err != nil {
		return nil, err
	}
	var annotations sheetAnnotations
	var scanner errgroup.Group
	scanner.Go(func() (err error) {
		annotations, err = scanSheet(archive, sheetName)
		return err
	})
	rows, err := readSheetRows(workbook, sheetName, math.MaxInt)
	if err = cmp.Or(scanner.Wait(), err); err != nil {
		return nil, err
	}
	if table, err = newTable(FormatXLSX, rows, scoreHeader); err != nil {
		return nil, err
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, err
	}

	annotations.applyTo(table.Rows)
	for _, row := range table.Rows {
		// A column without a heading stays visible to the editor, who can match it.
		table.Header.Cells = padCells(table.Header.Cells, len(row.Cells))
	}
	table.Dialect = cell.Dialect{IsWorkbook: true, Date1904: properties.Date1904 != nil && *properties.Date1904}
	table.Warnings = append(table.Warnings, warnings...)
	return table, nil
}

// openArchive checks the declared sizes. archive/zip refuses a part that is larger than it declares.
func openArchive(data []byte) (*zip.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, err
	}
	var totalBytes uint64
	for _, file := range archive.File {
		if totalBytes += min(file.UncompressedSize64, MaxUncompressedBytes+1); totalBytes > MaxUncompressedBytes {
			return nil, errWorkbookTooLarge
		}
	}
	return archive, nil
}

// selectSheet returns the sheet with the best header, and a warning for each other visible sheet with content.
func selectSheet(workbook *excelize.File, scoreHeader HeaderScorer) (sheetName string, warnings []string, err error) {
	if len(workbook.GetSheetList()) > maxSheetCount {
		return "", nil, errWorkbookTooLarge
	}
	var filledSheetNames []string
	bestScore := 0
	for _, name := range workbook.GetSheetList() {
		isVisible, err := workbook.GetSheetVisible(name)
		if err != nil {
			return "", nil, err
		}
		if !isVisible {
			continue
		}
		rows, err := readSheetRows(workbook, name, maxHeaderSearchRowCount)
		if err != nil {
			return "", nil, err
		}
		if len(rows) > 0 {
			filledSheetNames = append(filledSheetNames, name)
		}
		if _, score := findHeader(rows, scoreHeader); score > bestScore {
			sheetName, bestScore = name, score
		}
	}
	if sheetName == "" {
		return "", nil, errEmptyFile
	}
	for _, name := range filledSheetNames {
		if name != sheetName {
			warnings = append(warnings, fmt.Sprintf(
				"Only the sheet %s was read. To import %s, save it as a file of its own.", cell.Quote(sheetName), cell.Quote(name)))
		}
	}
	return sheetName, warnings, nil
}

// readSheetRows reads stored values, because formatting rounds coordinates and reorders dates.
func readSheetRows(workbook *excelize.File, sheetName string, maxRowCount int) (rows []Row, err error) {
	iterator, err := workbook.Rows(sheetName)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, iterator.Close()) }()

	var collector rowCollector
	for line := 1; len(collector.rows) < maxRowCount && iterator.Next(); line++ {
		cells, err := iterator.Columns(excelize.Options{RawCellValue: true})
		if err == nil {
			err = collector.addRow(Row{Line: line, Cells: cells})
		}
		if err != nil {
			return nil, err
		}
	}
	return collector.rows, iterator.Error()
}

func padCells(cells []string, minLength int) []string {
	return append(cells, make([]string, max(0, minLength-len(cells)))...)
}
