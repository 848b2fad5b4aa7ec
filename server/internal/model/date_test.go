package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/model"
)

func TestDateTextRoundTripsForEveryDayOfThreeCenturies(t *testing.T) {
	for date := model.NewDate(1900, time.January, 1); date.UTCMidnight().Year() < 2200; date = date.AddDays(1) {
		parsed, err := model.ParseDate(date.String())
		require.NoError(t, err)
		require.Equal(t, date, parsed)
	}
}

func TestParseDateRefusesImpossibleAndMalformedDates(t *testing.T) {
	for _, text := range []string{"2027-04-31", "2027-02-29", "03/04/2027", "2027-4-3", ""} {
		_, err := model.ParseDate(text)
		assert.ErrorContains(t, err, "YYYY-MM-DD", text)
	}
}

func TestParseTimeOfDayRefusesImpossibleTimes(t *testing.T) {
	for _, text := range []string{"24:00", "12:60", "noon", ""} {
		_, err := model.ParseTimeOfDay(text)
		assert.ErrorContains(t, err, "HH:MM", text)
	}
}

func TestLondonDateChangesAtLondonMidnightInSummer(t *testing.T) {
	londonMidnight := time.Date(2027, time.June, 20, 23, 0, 0, 0, time.UTC)

	assert.Equal(t, "2027-06-20", model.ToLondonDate(londonMidnight.Add(-time.Minute)).String())
	assert.Equal(t, "2027-06-21", model.ToLondonDate(londonMidnight).String())
}

func TestDateAtUsesTheOffsetOfThatTimeOnClockChangeDays(t *testing.T) {
	eightOClock := model.NewTimeOfDay(8, 0)

	assert.Equal(t, 8, model.NewDate(2027, time.March, 27).At(eightOClock).Hour())
	assert.Equal(t, 7, model.NewDate(2027, time.March, 28).At(eightOClock).Hour())
	assert.Equal(t, 8, model.NewDate(2027, time.October, 31).At(eightOClock).Hour())
}
