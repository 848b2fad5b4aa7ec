package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/property"
)

func TestTimeSpanUsesTheOffsetOfTheEventDate(t *testing.T) {
	date := model.NewDate(2027, time.April, 10)
	concert := model.Event{StartDate: date, EndDate: date, StartTime: new(model.NewTimeOfDay(19, 30))}

	spans := concert.ListTimeSpans(model.NewDate(2027, time.March, 20))

	require.Len(t, spans, 1)
	assert.Equal(t, "2027-04-10T18:30:00Z", spans[0].StartsAt.Format(time.RFC3339))
}

func TestTimeSpanWithoutEndTimeLastsTwoHours(t *testing.T) {
	talk := model.Event{StartTime: new(model.NewTimeOfDay(14, 0))}

	span := talk.GetTimeSpan(model.NewDate(2027, time.March, 20))

	assert.Equal(t, 2*time.Hour, span.EndsAt.Sub(span.StartsAt))
}

func TestTimeSpanEndsNextMorningWhenEndTimeIsBeforeStartTime(t *testing.T) {
	clubNight := model.Event{StartTime: new(model.NewTimeOfDay(22, 0)), EndTime: new(model.NewTimeOfDay(3, 0))}

	span := clubNight.GetTimeSpan(model.NewDate(2027, time.June, 12))

	assert.Equal(t, "2027-06-12T21:00:00Z", span.StartsAt.Format(time.RFC3339))
	assert.Equal(t, "2027-06-13T02:00:00Z", span.EndsAt.Format(time.RFC3339))
}

func TestEventWithoutStartTimeHasNoTimeSpans(t *testing.T) {
	festival := model.NewEvent()

	assert.Empty(t, festival.ListTimeSpans(model.NewDate(2027, time.May, 14)))
}

func TestListedTimeSpansDetermineEveryDayOfARun(t *testing.T) {
	today := model.NewDate(2027, time.January, 10)
	property.Check(t, func(t *rapid.T) {
		run := model.Event{
			StartDate: today.AddDays(rapid.IntRange(0, 200).Draw(t, "startOffset")),
			StartTime: new(model.NewTimeOfDay(rapid.IntRange(0, 23).Draw(t, "startHour"), 30)),
			EndTime:   new(model.NewTimeOfDay(rapid.IntRange(0, 23).Draw(t, "endHour"), 0)),
		}
		run.EndDate = run.StartDate.AddDays(160)
		visitDate := run.StartDate.AddDays(rapid.IntRange(0, 160).Draw(t, "visitOffset"))

		var latestSpan model.TimeSpan
		for _, span := range run.ListTimeSpans(today) {
			if !span.Date.After(visitDate) {
				latestSpan = span
			}
		}

		shift := time.Duration(latestSpan.Date.DaysUntil(visitDate)) * 24 * time.Hour
		expected := run.GetTimeSpan(visitDate)
		require.Equal(t, expected.StartsAt, latestSpan.StartsAt.Add(shift))
		require.Equal(t, expected.EndsAt, latestSpan.EndsAt.Add(shift))
	})
}
