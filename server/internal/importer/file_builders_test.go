package importer_test

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// buildCalendar wraps entries whose properties are separated by vertical bars.
func buildCalendar(entries ...string) string {
	text := "BEGIN:VCALENDAR|BEGIN:VEVENT|" + strings.Join(entries, "|END:VEVENT|BEGIN:VEVENT|") + "|END:VEVENT|END:VCALENDAR|"
	return strings.ReplaceAll(text, "|", "\r\n")
}

func encodeWorkbook(t testing.TB, workbook *excelize.File) []byte {
	content, err := workbook.WriteToBuffer()
	require.NoError(t, errors.Join(err, workbook.Close()))
	return content.Bytes()
}

func getEventDate(index int) time.Time { return now.AddDate(0, 0, index%365) }

func buildEventRows(eventCount int, venueNames []string) [][]string {
	rows := [][]string{{"ID", "Title", "Venue", "Date", "Start time", "End time", "Price", "Link", "Description"}}
	for index := range eventCount {
		rows = append(rows, []string{
			fmt.Sprintf("e%d", index), fmt.Sprintf("Fauré by candlelight %d", index), venueNames[index%len(venueNames)],
			getEventDate(index).Format("02/01/2006"), "7.30pm", "21:30", "£12", fmt.Sprintf("https://example.com/events/%d", index),
			fmt.Sprintf("Evening %d of the season, with songs, a short talk and an interval of twenty minutes.", index),
		})
	}
	return rows
}

func buildEventsCSV(t testing.TB, eventCount int, venueNames []string) []byte {
	var content bytes.Buffer
	require.NoError(t, csv.NewWriter(&content).WriteAll(buildEventRows(eventCount, venueNames)))
	return content.Bytes()
}

// buildEventsXLSX uses shared strings, as Excel does.
func buildEventsXLSX(t testing.TB, eventCount int, venueNames []string) []byte {
	workbook := excelize.NewFile()
	for index, row := range buildEventRows(eventCount, venueNames) {
		require.NoError(t, workbook.SetSheetRow("Sheet1", fmt.Sprintf("A%d", index+1), &row))
	}
	return encodeWorkbook(t, workbook)
}

func buildEventsICS(_ testing.TB, eventCount int, venueNames []string) []byte {
	entries := make([]string, eventCount)
	for index, row := range buildEventRows(eventCount, venueNames)[1:] {
		entries[index] = fmt.Sprintf("UID:%s|SUMMARY:%s|LOCATION:%s|DTSTART:%sT193000|DURATION:PT2H|URL:%s|DESCRIPTION:%s",
			row[0], row[1], row[2], getEventDate(index).Format("20060102"), row[7], strings.ReplaceAll(row[8], ",", `\,`))
	}
	return []byte(buildCalendar(entries...))
}

func buildVenuesCSV(venueCount int) []byte {
	content := []byte("ID,Name,Category,Address,Postcode,Hours\n")
	for index := range venueCount {
		content = fmt.Appendf(content, "v%[1]d,Clock Museum %[1]d,museum,%[1]d Exhibition Road,SW7 2DD,Tue-Sun 10am-5pm\n", index)
	}
	return content
}
