package table_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
)

func readCSV(content []byte) (*table.Table, error) {
	text, err := table.DecodeText(content, "")
	if err != nil {
		return nil, err
	}
	return table.ReadCSV(text, column.Events.CountFields)
}

func mustReadCSV(t *testing.T, text string) *table.Table {
	t.Helper()
	result, err := readCSV([]byte(text))
	require.NoError(t, err)
	return result
}

func TestReadCSVGivesTheSameCellsForEachLayout(t *testing.T) {
	for name, text := range map[string]string{
		"commas":             "title,venue,date\n\"Jazz, late\",,3/4/27\n",
		"semicolons":         "title;venue;date\nJazz, late;;3/4/27\n",
		"tabs":               "title\tvenue\tdate\nJazz, late\t\t3/4/27\n",
		"CR line endings":    "title,venue,date\r\"Jazz, late\",,3/4/27\r",
		"CRLF line endings":  "title,venue,date\r\n\"Jazz, late\",,3/4/27",
		"spaces after comma": "title, venue, date\n \"Jazz, late\", , 3/4/27\n",
		"title rows":         "sep=;\nSpring, summer, autumn, winter\n\ntitle;venue;date\nJazz, late;;3/4/27\n",
		"blank rows":         ",,\ntitle,venue,date\n\n , ,\n\"Jazz, late\",,3/4/27\n,,\n",
	} {
		result := mustReadCSV(t, text)
		require.Len(t, result.Rows, 1, name)
		assert.Equal(t, []string{"title", "venue", "date"}, result.Header.Cells, name)
		assert.Equal(t, []string{"Jazz, late", "", "3/4/27"}, result.Rows[0].Cells, name)
	}
}

func TestReadCSVNumbersRowsByTheirFirstLine(t *testing.T) {
	result := mustReadCSV(t, "title,venue\n\n\"Two\nlines\",A\nNext,B\n")
	assert.Equal(t, []int{3, 5}, []int{result.Rows[0].Line, result.Rows[1].Line})
}

func TestReadCSVKeepsAQuotationMarkInsideACell(t *testing.T) {
	assert.Equal(t, `12" night`, mustReadCSV(t, "title,venue\n12\" night,A\n").Rows[0].Cells[0])
}

func TestReadCSVRefusesAnUnclosedQuotationMark(t *testing.T) {
	_, err := readCSV([]byte("title,venue\nFirst,A\n\"Second,B\nThird,C\n"))
	assert.ErrorContains(t, err, "Line 3 has a cell that starts with a quotation mark")
}

func TestReadCSVRefusesARowThatAnUnquotedCommaHasShifted(t *testing.T) {
	result := mustReadCSV(t, "title,venue,price\nJazz,A,\nJazz, late,A,\n")
	assert.Empty(t, result.Rows[0].Refusal)
	assert.Contains(t, result.Rows[1].Refusal, "more cells than there are headings")
}

func TestReadCSVAcceptsASeparatorAtTheEndOfEveryRow(t *testing.T) {
	assert.Empty(t, mustReadCSV(t, "title,venue\nJazz,A,\nFolk,B,\n").Rows[0].Refusal)
}

func TestReadCSVWarnsOfDataAboveTheHeader(t *testing.T) {
	result := mustReadCSV(t, "Jazz,A,3/4/27\ntitle,venue,date\nFolk,B,4/4/27\n")
	assert.Equal(t, []string{"Line 1 was not read, because it is above the headings."}, result.Warnings)
}

func TestReadCSVRefusesAnEmptyFile(t *testing.T) {
	_, err := readCSV([]byte("\n,,\n"))
	assert.ErrorContains(t, err, "The file is empty")
}

func TestReadCSVLimitsTheRowCount(t *testing.T) {
	text := "title\n" + strings.Repeat("a\n", table.MaxRowCount)
	assert.Len(t, mustReadCSV(t, text).Rows, table.MaxRowCount)
	_, err := readCSV([]byte(text + "a\n"))
	assert.ErrorIs(t, err, table.ErrTooManyRows)
}

func TestReadCSVLimitsTheColumnCount(t *testing.T) {
	_, err := readCSV([]byte("title,venue\nJazz" + strings.Repeat(",", table.MaxColumnCount)))
	assert.True(t, model.HasErrorCode(err, model.CodeTooLarge))
}
