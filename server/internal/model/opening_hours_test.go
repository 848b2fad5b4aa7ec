package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/internal/model"
)

var (
	friday   = model.NewDate(2027, time.May, 28)
	saturday = friday.AddDays(1)
)

func newHour(hour int) model.TimeOfDay { return model.NewTimeOfDay(hour, 0) }

func newFridayHours(opensHour, closesHour int, exceptions ...model.HoursException) *model.OpeningHours {
	period := model.WeeklyPeriod{Weekday: time.Friday, Opens: newHour(opensHour), Closes: newHour(closesHour)}
	return &model.OpeningHours{Weekly: []model.WeeklyPeriod{period}, Exceptions: exceptions}
}

func TestUnknownHoursAreNeverOpen(t *testing.T) {
	t.Parallel()
	day := (*model.OpeningHours)(nil).ResolveDay(friday)

	assert.Nil(t, day)
	assert.False(t, day.IsOpenAtAnyTime())
	assert.False(t, day.IsOpenAtOrAfter(newHour(0)))
}

func TestWeekdayWithoutPeriodIsClosed(t *testing.T) {
	t.Parallel()
	expected := &model.DayHours{Date: saturday, Periods: []model.OpeningPeriod{}}
	assert.Equal(t, expected, newFridayHours(10, 18).ResolveDay(saturday))
}

func TestExceptionReplacesWeeklyPeriods(t *testing.T) {
	t.Parallel()
	hours := newFridayHours(10, 18, model.HoursException{Date: friday, Opens: new(newHour(12)), Closes: new(newHour(16))})

	day := hours.ResolveDay(friday)

	assert.Equal(t, []model.OpeningPeriod{{Opens: newHour(12), Closes: newHour(16)}}, day.Periods)
	assert.True(t, day.IsException)
}

func TestExceptionWithoutTimesClosesDay(t *testing.T) {
	t.Parallel()
	assert.False(t, newFridayHours(10, 18, model.HoursException{Date: friday}).ResolveDay(friday).IsOpenAtAnyTime())
}

func TestPeriodsAreSortedByOpeningTime(t *testing.T) {
	t.Parallel()
	hours := newFridayHours(18, 22)
	hours.Weekly = append(hours.Weekly, newFridayHours(10, 14).Weekly...)

	assert.Equal(t, newHour(10), hours.ResolveDay(friday).Periods[0].Opens)
}

func TestVenueIsOpenLaterUntilClosingTime(t *testing.T) {
	t.Parallel()
	day := newFridayHours(10, 18).ResolveDay(friday)

	assert.True(t, day.IsOpenAtOrAfter(newHour(7)))
	assert.True(t, day.IsOpenAtOrAfter(model.NewTimeOfDay(17, 59)))
	assert.False(t, day.IsOpenAtOrAfter(newHour(18)))
}

func TestPeriodPastMidnightStaysOpenNextMorning(t *testing.T) {
	t.Parallel()
	hours := newFridayHours(20, 3)

	assert.True(t, hours.ResolveDay(friday).IsOpenAtOrAfter(newHour(23)))
	assert.True(t, hours.ResolveDay(saturday).IsOpenAtOrAfter(newHour(2)))
	assert.False(t, hours.ResolveDay(saturday).IsOpenAtOrAfter(newHour(3)))
}

func TestPeriodEndingAtMidnightDoesNotReachNextDay(t *testing.T) {
	t.Parallel()
	assert.Nil(t, newFridayHours(20, 0).ResolveDay(saturday).OvernightUntil)
}

func TestExceptionWithOneTimeIsInvalid(t *testing.T) {
	t.Parallel()
	venue := model.NewVenue()
	venue.Name, venue.Category = "Fan Museum", model.CategoryMuseum
	venue.OpeningHours = newFridayHours(10, 18, model.HoursException{Date: friday, Opens: new(newHour(12))})

	assert.ErrorContains(t, venue.Validate(), "openingHours must give both times or neither")
}

func TestDayHoursAreEqualOnlyWhenEveryFieldIs(t *testing.T) {
	t.Parallel()
	newDay := func() *model.DayHours {
		periods := []model.OpeningPeriod{{Opens: newHour(10), Closes: newHour(18)}}
		return &model.DayHours{Date: friday, Periods: periods, OvernightUntil: new(newHour(2))}
	}
	assert.True(t, newDay().Equal(newDay()))

	for field, change := range map[string]func(*model.DayHours){
		"Date":           func(day *model.DayHours) { day.Date = saturday },
		"Periods":        func(day *model.DayHours) { day.Periods[0].Closes = newHour(17) },
		"IsException":    func(day *model.DayHours) { day.IsException = true },
		"OvernightUntil": func(day *model.DayHours) { day.OvernightUntil = nil },
	} {
		changed := newDay()
		change(changed)
		assert.False(t, newDay().Equal(changed), field)
	}
}
