// Package model holds the domain's records, their validation and its errors.
package model

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// The range of the dates that a record may have.
var (
	minStoredDate = NewDate(1900, time.January, 1)
	MaxStoredDate = NewDate(2199, time.December, 31)
)

// Date is a calendar date without a time zone. Dates are comparable with ==.
type Date struct {
	daysSinceEpoch int32
}

// NewDate returns the given date. It normalises values out of range as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{int32(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)}
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("%q is not a date in the form YYYY-MM-DD", text)
	}
	return NewDate(parsed.Date()), nil
}

// UTCMidnight returns the start of the date in UTC, for formatting and calendar arithmetic.
func (d Date) UTCMidnight() time.Time {
	return time.Unix(int64(d.daysSinceEpoch)*secondsPerDay, 0).UTC()
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return Date{d.daysSinceEpoch + int32(dayCount)} }

// DaysUntil returns the number of days from d to other, negative when other is earlier.
func (d Date) DaysUntil(other Date) int { return int(other.daysSinceEpoch - d.daysSinceEpoch) }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.daysSinceEpoch < other.daysSinceEpoch }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.daysSinceEpoch > other.daysSinceEpoch }

// Compare returns a negative, zero or positive number as d is before, equal to or after other.
func (d Date) Compare(other Date) int { return other.DaysUntil(d) }

// Weekday returns the day of the week.
func (d Date) Weekday() Weekday { return d.UTCMidnight().Weekday() }

func (d Date) String() string { return d.UTCMidnight().Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Bind lets the generated server read a Date from a query parameter.
func (d *Date) Bind(text string) error { return d.UnmarshalText([]byte(text)) }

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.String(), nil }

// Scan implements sql.Scanner for PostgreSQL's date type.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into Date", source)
	}
	*d = NewDate(midnight.Date())
	return nil
}

// Weekday is a day of the week, where 0 is Sunday.
type Weekday = time.Weekday
