package editing_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/model"
	"hereabouts/server/test/property"
)

var (
	friday       = model.NewDate(2027, time.March, 26)
	fridays      = []model.Weekday{time.Friday}
	everyWeekday = []model.Weekday{0, 1, 2, 3, 4, 5, 6}
)

func newTemplate(startDate model.Date, dayCount int) model.Event {
	event := model.NewEvent()
	event.StartDate, event.EndDate = startDate, startDate.AddDays(dayCount-1)
	return event
}

func TestExpandSeriesCreatesExactlyTheChosenWeekdaysInTheRange(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		startDate := friday.AddDays(rapid.IntRange(0, 1500).Draw(t, "startOffset"))
		repeat := editing.Repeat{
			Weekdays: rapid.SliceOfNDistinct(rapid.SampledFrom(everyWeekday), 1, 7, rapid.ID).Draw(t, "weekdays"),
			Until:    startDate.AddDays(rapid.IntRange(6, 365).Draw(t, "dayCount")),
		}
		expectedCount := 0
		for _, weekday := range repeat.Weekdays {
			firstDate := startDate.AddDays(int(weekday-startDate.Weekday()+7) % 7)
			expectedCount += firstDate.DaysUntil(repeat.Until)/7 + 1
		}

		occurrences, err := editing.ExpandSeries(newTemplate(startDate, 1), repeat)

		require.NoError(t, err)
		require.Len(t, occurrences, expectedCount)
		previousDate := startDate.AddDays(-1)
		for _, occurrence := range occurrences {
			require.True(t, slices.Contains(repeat.Weekdays, occurrence.StartDate.Weekday()))
			require.True(t, occurrence.StartDate.After(previousDate) && !occurrence.StartDate.After(repeat.Until))
			previousDate = occurrence.StartDate
		}
	})
}

func TestExpandSeriesLinksDistinctEventsByOneSeriesID(t *testing.T) {
	occurrences, err := editing.ExpandSeries(newTemplate(friday, 1), editing.Repeat{Weekdays: fridays, Until: friday.AddDays(7)})

	require.NoError(t, err)
	assert.NotEqual(t, occurrences[0].ID, occurrences[1].ID)
	assert.NotEqual(t, uuid.Nil, *occurrences[0].SeriesID)
	assert.Equal(t, occurrences[0].SeriesID, occurrences[1].SeriesID)
}

func TestExpandSeriesKeepsTheLengthOfAMultiDayEvent(t *testing.T) {
	occurrences, err := editing.ExpandSeries(newTemplate(friday, 3), editing.Repeat{Weekdays: fridays, Until: friday.AddDays(7)})

	require.NoError(t, err)
	assert.Equal(t, "2027-04-04", occurrences[1].EndDate.String())
}

func TestExpandSeriesAllows366Occurrences(t *testing.T) {
	occurrences, err := editing.ExpandSeries(newTemplate(friday, 1), editing.Repeat{Weekdays: everyWeekday, Until: friday.AddDays(365)})

	require.NoError(t, err)
	assert.Len(t, occurrences, 366)
}

func TestExpandSeriesRefusesAnImpossibleSeries(t *testing.T) {
	site := newTemplate(friday, 1)
	site.Kind = model.KindSite

	for name, testCase := range map[string]struct {
		template      model.Event
		repeat        editing.Repeat
		expectedError string
	}{
		"367 dates":       {newTemplate(friday, 1), editing.Repeat{Weekdays: everyWeekday, Until: friday.AddDays(366)}, "at most 366"},
		"no date":         {newTemplate(friday, 1), editing.Repeat{Weekdays: fridays, Until: friday.AddDays(-1)}, "repeat.until"},
		"overlapping run": {newTemplate(friday, 8), editing.Repeat{Weekdays: fridays, Until: friday.AddDays(7)}, "endDate"},
		"after 2199":      {newTemplate(model.MaxStoredDate, 1), editing.Repeat{Weekdays: fridays, Until: model.MaxStoredDate.AddDays(7)}, "end by"},
		"site":            {site, editing.Repeat{Weekdays: fridays, Until: friday}, "always on"},
	} {
		_, err := editing.ExpandSeries(testCase.template, testCase.repeat)

		assert.ErrorContains(t, err, testCase.expectedError, name)
	}
}
