package cell_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/model"
)

func parseTimes(t *testing.T, text string, dialect cell.Dialect) string {
	t.Helper()
	times, err := cell.ParseTimes(text, dialect)
	require.NoError(t, err, text)
	if times.End == nil {
		return times.Start.String()
	}
	return times.Start.String() + "-" + times.End.String()
}

func TestParseTimesReadsEachSpelling(t *testing.T) {
	for text, expected := range map[string]string{
		"19:30": "19:30", "19.30": "19:30", "1930": "19:30", "19:30:00": "19:30", "7.30pm": "19:30", "7:30 P.M.": "19:30",
		"0.8125": "19:30", "7pm": "19:00", "07:30": "07:30", "9:30": "09:30", "12am": "00:00", "12.15pm": "12:15",
		"Noon": "12:00", "midnight": "00:00", "24:00": "00:00", "0.30": "00:30",
		"From 7pm": "19:00", "9pm – late": "21:00", "21:00 till late": "21:00",
	} {
		assert.Equal(t, expected, parseTimes(t, text, cell.Dialect{}), text)
	}
}

func TestParseTimesReadsARange(t *testing.T) {
	for text, expected := range map[string]string{
		"7-9pm": "19:00-21:00", "11–4pm": "11:00-16:00", "10-11am": "10:00-11:00", "22:00 to 3:00": "22:00-03:00",
		"7.30pm - midnight": "19:30-00:00",
	} {
		assert.Equal(t, expected, parseTimes(t, text, cell.Dialect{}), text)
	}
}

func TestParseTimesReadsTheNumbersOfAWorkbook(t *testing.T) {
	for text, expected := range map[string]string{
		"0.25": "06:00", "19.3": "19:30", "19.300000000000001": "19:30", "4.1666666666666664E-2": "01:00", "46480.75": "18:00",
	} {
		assert.Equal(t, expected, parseTimes(t, text, cell.Dialect{IsWorkbook: true}), text)
	}
}

func TestParseTimesRefusesATimeThatCouldBeMorningOrEvening(t *testing.T) {
	for _, text := range []string{"7.30", "2:00", "10-5", "19:30-9:30", "10-2am", "8pm-12", "20:00-12.30"} {
		_, err := cell.ParseTimes(text, cell.Dialect{})
		assert.ErrorContains(t, err, "could be morning or evening", text)
	}
}

func TestParseTimesRefusesOtherText(t *testing.T) {
	for _, text := range []string{"25:00", "19:60", "13am", "evening", "2pm and 7pm"} {
		_, err := cell.ParseTimes(text, cell.Dialect{})
		assert.ErrorContains(t, err, "is not a time", text)
	}
}

func TestParseEndTimeRefusesATimeThatCouldBeTonightOrTomorrow(t *testing.T) {
	_, err := cell.ParseEndTime("9.30", new(model.NewTimeOfDay(19, 30)), cell.Dialect{})
	assert.ErrorContains(t, err, "could be morning or evening")
}

func TestParseEndTimeDoesNotReadAWorkbooksHoursPast24AsOneOClock(t *testing.T) {
	for _, text := range []string{"1", "1.0416666666666667"} {
		_, err := cell.ParseEndTime(text, nil, cell.Dialect{IsWorkbook: true})
		assert.ErrorContains(t, err, "is not a time", text)
	}
}
