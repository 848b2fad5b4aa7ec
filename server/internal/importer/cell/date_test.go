package cell_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/property"
)

func formatDateTime(dateTime cell.DateTime) string {
	if dateTime.Time == nil || dateTime.MayBeDateOnly {
		return dateTime.Date.String()
	}
	return dateTime.Date.String() + " " + dateTime.Time.String()
}

func TestParseDateTimeReadsEachSpellingOfADate(t *testing.T) {
	for _, text := range []string{
		"03/04/2027", "3/4/27", "3.4.2027", "03-04-2027", "2027-04-03", "2027/4/3", "20270403", "46480", "46480.0",
		"3 April 2027", "3rd April 2027", "3rd of April, 2027", "03-Apr-27", "April 3, 2027", "APR 3RD 2027",
		"Sat 3 Apr 2027", "Saturday, 3 April 2027", "2027-04-03T00:00:00Z",
	} {
		dateTime, err := cell.ParseDateTime(text, cell.Dialect{})
		require.NoError(t, err, text)
		assert.Equal(t, "2027-04-03", formatDateTime(dateTime), text)
	}
}

func TestParseDateTimeReadsATimeAfterTheDate(t *testing.T) {
	for _, text := range []string{
		"03/04/2027 19:30", "3.4.2027 19.30", "2027-04-03T19:30:00", "2027-04-03 19:30:00.000", "3 April 2027 at 7.30pm",
		"3 April 2027, 7:30 PM", "46480.8125", "46480,812499999", "2027-04-03T18:30:00Z", "2027-04-03 20:30:00+02:00",
	} {
		dateTime, err := cell.ParseDateTime(text, cell.Dialect{})
		require.NoError(t, err, text)
		assert.Equal(t, "2027-04-03 19:30", formatDateTime(dateTime), text)
	}
}

func TestParseDateTimeReadsSept(t *testing.T) {
	dateTime, err := cell.ParseDateTime("21st Sept. 2027", cell.Dialect{})
	require.NoError(t, err)
	assert.Equal(t, "2027-09-21", formatDateTime(dateTime))
}

func TestParseDateTimeCountsSerialDatesFrom1904WhenTheWorkbookDoes(t *testing.T) {
	dateTime, err := cell.ParseDateTime("45018", cell.Dialect{IsWorkbook: true, Date1904: true})
	require.NoError(t, err)
	assert.Equal(t, "2027-04-03", formatDateTime(dateTime))
}

func TestParseDateTimeNamesTheCauseOfARefusal(t *testing.T) {
	for text, expectedCause := range map[string]string{
		"31/04/2027":          "is not a day in the calendar",
		"04/23/2027":          "has the month first",
		"Friday 3 April 2027": "3 April 2027 is a Saturday",
		"3 April":             "with its year",
		"2027":                "is not a date",
		"3-10 April 2027":     "Write one date",
	} {
		_, err := cell.ParseDateTime(text, cell.Dialect{})
		require.ErrorContains(t, err, expectedCause, text)
		assert.ErrorContains(t, err, text)
	}
}

func TestParseDateTimeNeverSwapsDayAndMonth(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		date := model.NewDate(2000, time.January, 1).AddDays(rapid.IntRange(0, 20_000).Draw(t, "dayCount"))
		layout := rapid.SampledFrom([]string{"02/01/2006", "2/1/06", "2006-01-02", "Mon 2 January 2006", "Jan 2, 2006"}).Draw(t, "layout")
		dateTime, err := cell.ParseDateTime(date.UTCMidnight().Format(layout), cell.Dialect{})
		require.NoError(t, err)
		assert.Equal(t, date, dateTime.Date)
	})
}
