package table_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

const (
	sheet     = "Sheet1"
	sheetPath = "xl/worksheets/sheet1.xml"
)

// buildWorkbook returns a workbook with a header on line 1 and two rows, after edit has changed it.
func buildWorkbook(t testing.TB, edit func(*excelize.File) error) []byte {
	t.Helper()
	workbook := excelize.NewFile()
	require.NoError(t, errors.Join(
		workbook.SetSheetRow(sheet, "A1", &[]any{"title", "venue", "date", "lat", "link"}),
		workbook.SetSheetRow(sheet, "A2", &[]any{"Jazz", "Hall", time.Date(2027, 4, 3, 0, 0, 0, 0, time.UTC), 51.546912, "Book"}),
		workbook.SetSheetRow(sheet, "A3", &[]any{"Folk"}),
		edit(workbook),
	))
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

func keepWorkbook(*excelize.File) error { return nil }

// rewritePart returns the workbook with the XML at partPath replaced by what edit returns.
func rewritePart(t testing.TB, content []byte, partPath string, edit func(string) string) []byte {
	t.Helper()
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	var output bytes.Buffer
	writer := zip.NewWriter(&output)
	for _, file := range archive.File {
		if file.Name != partPath {
			require.NoError(t, writer.Copy(file))
			continue
		}
		reader, err := file.Open()
		require.NoError(t, err)
		partXML, err := io.ReadAll(reader)
		require.NoError(t, err)
		part, err := writer.Create(file.Name)
		require.NoError(t, err)
		_, err = io.WriteString(part, edit(string(partXML)))
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return output.Bytes()
}

func mustReadXLSX(t *testing.T, edit func(*excelize.File) error) *table.Table {
	t.Helper()
	result, err := table.ReadXLSX(buildWorkbook(t, edit), column.Events.CountFields)
	require.NoError(t, err)
	return result
}

func TestReadXLSXReturnsStoredValuesNotFormattedOnes(t *testing.T) {
	result := mustReadXLSX(t, func(workbook *excelize.File) error {
		twoDecimals, err := workbook.NewStyle(&excelize.Style{NumFmt: 2})
		return errors.Join(err, workbook.SetCellStyle(sheet, "D2", "D2", twoDecimals))
	})
	assert.Equal(t, []string{"Jazz", "Hall", "46480", "51.546912", "Book"}, result.Rows[0].Cells)
}

func TestReadXLSXReportsThe1904DateSystem(t *testing.T) {
	result := mustReadXLSX(t, func(workbook *excelize.File) error {
		return workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)})
	})
	assert.Equal(t, cell.Dialect{IsWorkbook: true, Date1904: true}, result.Dialect)
}

func TestReadXLSXReadsOmittedTrailingCellsAsEmpty(t *testing.T) {
	assert.Empty(t, mustReadXLSX(t, keepWorkbook).Rows[1].GetCell(4))
}

func TestReadXLSXNumbersRowsAsTheSpreadsheetDoes(t *testing.T) {
	result := mustReadXLSX(t, func(workbook *excelize.File) error { return workbook.SetCellValue(sheet, "A9", "Late") })
	assert.Equal(t, 9, result.Rows[2].Line)
}

func TestReadXLSXReturnsHyperlinkTargets(t *testing.T) {
	result := mustReadXLSX(t, func(workbook *excelize.File) error {
		return errors.Join(
			workbook.SetCellHyperLink(sheet, "E2", "https://example.com/jazz", "External"),
			workbook.SetCellFormula(sheet, "E3", `HYPERLINK("https://example.com/folk","Book")`))
	})
	assert.Equal(t, map[int]string{4: "https://example.com/jazz"}, result.Rows[0].Links)
	assert.Equal(t, map[int]string{4: "https://example.com/folk"}, result.Rows[1].Links)
}

func TestReadXLSXRepeatsAMergedCellInEachOfItsRows(t *testing.T) {
	result := mustReadXLSX(t, func(workbook *excelize.File) error { return workbook.MergeCell(sheet, "B2", "B3") })
	assert.Equal(t, "Hall", result.Rows[1].GetCell(1))
}

func TestReadXLSXReadsTheSheetWithHeadersAndNamesTheOthers(t *testing.T) {
	result := mustReadXLSX(t, func(workbook *excelize.File) error {
		_, err := workbook.NewSheet("Notes")
		return errors.Join(err, workbook.SetCellValue("Notes", "A1", "Read me"), workbook.MoveSheet("Notes", sheet))
	})
	assert.Len(t, result.Rows, 2)
	assert.Equal(t, []string{"Only the sheet “Sheet1” was read. To import “Notes”, save it as a file of its own."}, result.Warnings)
}

func TestReadXLSXRefusesADamagedWorkbook(t *testing.T) {
	content := buildWorkbook(t, keepWorkbook)
	for name, damaged := range map[string][]byte{
		"truncated sheet":   rewritePart(t, content, sheetPath, func(text string) string { return strings.Split(text, `<row r="3"`)[0] }),
		"truncated archive": content[:len(content)/2],
		"legacy .xls":       []byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"),
	} {
		_, err := table.ReadXLSX(damaged, column.Events.CountFields)
		assert.True(t, model.HasErrorCode(err, model.CodeUnreadableFile), name)
	}
}

func TestReadXLSXRefusesDamagedHyperlinksInsteadOfDroppingThem(t *testing.T) {
	content := buildWorkbook(t, func(workbook *excelize.File) error {
		return workbook.SetCellHyperLink(sheet, "E2", "https://example.com/jazz", "External")
	})
	damaged := rewritePart(t, content, "xl/worksheets/_rels/sheet1.xml.rels", func(text string) string { return text[:len(text)/2] })

	_, err := table.ReadXLSX(damaged, column.Events.CountFields)
	assert.True(t, model.HasErrorCode(err, model.CodeUnreadableFile))
}

func TestReadXLSXLimitsTheUncompressedSize(t *testing.T) {
	var content bytes.Buffer
	writer := zip.NewWriter(&content)
	_, err := writer.CreateRaw(&zip.FileHeader{Name: sheetPath, UncompressedSize64: table.MaxUncompressedBytes + 1})
	require.NoError(t, errors.Join(err, writer.Close()))

	_, err = table.ReadXLSX(content.Bytes(), column.Events.CountFields)
	assert.ErrorContains(t, err, "larger than 200 MB when unpacked")
}

func TestReadXLSXLimitsTheRowCount(t *testing.T) {
	content := rewritePart(t, buildWorkbook(t, keepWorkbook), sheetPath, func(text string) string {
		return strings.Replace(text, "</sheetData>", strings.Repeat("<row><c><v>1</v></c></row>", table.MaxRowCount+100)+"</sheetData>", 1)
	})
	_, err := table.ReadXLSX(content, column.Events.CountFields)
	assert.ErrorIs(t, err, table.ErrTooManyRows)
}

// FuzzReadTable reads its input both as CSV and as the XML of a worksheet.
func FuzzReadTable(f *testing.F) {
	workbook := buildWorkbook(f, keepWorkbook)
	f.Add("Programme\r\ntitle;venue\n\"a\n\"\"b\";12\" c;\n")
	f.Add(`<worksheet><sheetData><row r="1"><c r="A1" t="s"><v>0</v></c></row><row r="2"><c r="B2"><f>HYPERLINK("x")</f><v>1</v></c></row>` +
		`<row><c t="inlineStr"><is><t>a</t></is></c></row></sheetData><mergeCells><mergeCell ref="B2:B3"/></mergeCells></worksheet>`)
	f.Fuzz(func(t *testing.T, text string) {
		checkResult := func(result *table.Table, err error) {
			if err != nil {
				require.ErrorAs(t, err, new(*model.Error))
				return
			}
			previousLine := result.Header.Line
			for _, row := range result.Rows {
				require.Greater(t, row.Line, previousLine)
				previousLine = row.Line
			}
		}
		checkResult(readCSV([]byte(text)))
		if strings.HasPrefix(text, "<") {
			checkResult(table.ReadXLSX(rewritePart(t, workbook, sheetPath, func(string) string { return text }), column.Events.CountFields))
		}
	})
}
