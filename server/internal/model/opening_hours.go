package model

import (
	"reflect"
	"slices"
)

const (
	maxWeeklyPeriodCount   = 21
	maxHoursExceptionCount = 100
)

// OpeningHours is a venue's schedule. A weekday without a period is closed, and the exceptions
// of a date replace its weekly periods.
type OpeningHours struct {
	Weekly     []WeeklyPeriod   `json:"weekly"`
	Exceptions []HoursException `json:"exceptions"`
}

// WeeklyPeriod is a period that repeats every week.
type WeeklyPeriod struct {
	Weekday Weekday   `json:"weekday"`
	Opens   TimeOfDay `json:"opens"`
	Closes  TimeOfDay `json:"closes"`
}

// HoursException is a period on one date or, without times, a closure.
type HoursException struct {
	Date   Date       `json:"date"`
	Opens  *TimeOfDay `json:"opens,omitempty"`
	Closes *TimeOfDay `json:"closes,omitempty"`
}

// OpeningPeriod is one uninterrupted opening.
type OpeningPeriod struct {
	Opens  TimeOfDay `json:"opens"`
	Closes TimeOfDay `json:"closes"`
}

// DayHours is a schedule resolved for one date. It has no periods on a closed day.
type DayHours struct {
	Date           Date            `json:"date"`
	Periods        []OpeningPeriod `json:"periods"`
	IsException    bool            `json:"isException,omitempty"`
	OvernightUntil *TimeOfDay      `json:"overnightUntil,omitempty"` // When the previous day's last period closes.
}

func (period OpeningPeriod) closesNextDay() bool { return !period.Opens.Before(period.Closes) }

// ResolveDay returns the hours on date, or nil when hours is nil, which means unknown.
func (hours *OpeningHours) ResolveDay(date Date) *DayHours {
	if hours == nil {
		return nil
	}
	day := &DayHours{Date: date}
	day.Periods, day.IsException = hours.listPeriods(date)
	previousPeriods, _ := hours.listPeriods(date.AddDays(-1))
	for _, period := range previousPeriods {
		if period.closesNextDay() && period.Closes != NewTimeOfDay(0, 0) {
			day.OvernightUntil = new(period.Closes)
		}
	}
	return day
}

// IsRegularOn reports whether the weekly periods alone decide what ResolveDay returns for date.
func (hours *OpeningHours) IsRegularOn(date Date) bool {
	return !slices.ContainsFunc(hours.Exceptions, func(exception HoursException) bool {
		return exception.Date == date || exception.Date == date.AddDays(-1)
	})
}

// listPeriods returns the periods that open on date, in order.
func (hours *OpeningHours) listPeriods(date Date) (periods []OpeningPeriod, isException bool) {
	periods = []OpeningPeriod{}
	for _, exception := range hours.Exceptions {
		if exception.Date == date {
			isException = true
			if exception.Opens != nil {
				periods = append(periods, OpeningPeriod{*exception.Opens, *exception.Closes})
			}
		}
	}
	if !isException {
		weekday := date.Weekday()
		for _, period := range hours.Weekly {
			if period.Weekday == weekday {
				periods = append(periods, OpeningPeriod{period.Opens, period.Closes})
			}
		}
	}
	slices.SortFunc(periods, func(a, b OpeningPeriod) int { return a.Opens.Compare(b.Opens) })
	return periods, isException
}

// Equal reports whether day and other have the same date and hours.
func (day *DayHours) Equal(other *DayHours) bool {
	return day.Date == other.Date && day.IsException == other.IsException &&
		slices.Equal(day.Periods, other.Periods) && reflect.DeepEqual(day.OvernightUntil, other.OvernightUntil)
}

// IsOpenAtAnyTime reports whether a period opens on the day. Unknown (nil) hours are never open.
func (day *DayHours) IsOpenAtAnyTime() bool { return day != nil && len(day.Periods) > 0 }

// IsOpenAtOrAfter reports whether the venue is open at timeOfDay or later that day.
// Unknown (nil) hours are never open.
func (day *DayHours) IsOpenAtOrAfter(timeOfDay TimeOfDay) bool {
	if day == nil {
		return false
	}
	if day.OvernightUntil != nil && timeOfDay.Before(*day.OvernightUntil) {
		return true
	}
	return slices.ContainsFunc(day.Periods, func(period OpeningPeriod) bool {
		return period.closesNextDay() || timeOfDay.Before(period.Closes)
	})
}

func (v *validator) checkOpeningHours(hours *OpeningHours) {
	if hours == nil {
		return
	}
	v.check(len(hours.Weekly) <= maxWeeklyPeriodCount,
		"openingHours", "must have at most %d weekly periods", maxWeeklyPeriodCount)
	v.check(len(hours.Exceptions) <= maxHoursExceptionCount,
		"openingHours", "must have at most %d exceptions", maxHoursExceptionCount)
	for _, exception := range hours.Exceptions {
		v.check((exception.Opens == nil) == (exception.Closes == nil),
			"openingHours", "must give both times or neither for %s", exception.Date)
	}
}
