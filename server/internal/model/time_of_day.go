package model

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const timeOfDayLayout = "15:04"

// TimeOfDay is a wall-clock time, to the minute. Times are comparable with ==.
type TimeOfDay struct {
	minutesSinceMidnight int16
}

// NewTimeOfDay returns the time for hour 0 to 23 and minute 0 to 59.
func NewTimeOfDay(hour, minute int) TimeOfDay { return TimeOfDay{int16(hour*60 + minute)} }

// ParseTimeOfDay parses HH:MM.
func ParseTimeOfDay(text string) (TimeOfDay, error) {
	parsed, err := time.Parse(timeOfDayLayout, text)
	if err != nil {
		return TimeOfDay{}, fmt.Errorf("%q is not a time in the form HH:MM", text)
	}
	return NewTimeOfDay(parsed.Hour(), parsed.Minute()), nil
}

// Hour returns the hour, 0 to 23.
func (t TimeOfDay) Hour() int { return int(t.minutesSinceMidnight) / 60 }

// Minute returns the minute within the hour.
func (t TimeOfDay) Minute() int { return int(t.minutesSinceMidnight) % 60 }

// Before reports whether t is earlier in the day than other.
func (t TimeOfDay) Before(other TimeOfDay) bool { return t.Compare(other) < 0 }

// Compare returns a negative, zero or positive number as t is before, equal to or after other.
func (t TimeOfDay) Compare(other TimeOfDay) int {
	return int(t.minutesSinceMidnight - other.minutesSinceMidnight)
}

func (t TimeOfDay) String() string {
	return time.Date(0, 1, 1, t.Hour(), t.Minute(), 0, 0, time.UTC).Format(timeOfDayLayout)
}

// MarshalText implements encoding.TextMarshaler.
func (t TimeOfDay) MarshalText() ([]byte, error) { return []byte(t.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *TimeOfDay) UnmarshalText(text []byte) (err error) {
	*t, err = ParseTimeOfDay(string(text))
	return err
}

// Value implements driver.Valuer.
func (t TimeOfDay) Value() (driver.Value, error) { return t.String(), nil }

// Scan implements sql.Scanner for PostgreSQL's time type, which arrives as HH:MM:SS.
func (t *TimeOfDay) Scan(source any) error {
	text, ok := source.(string)
	if !ok || len(text) < len(timeOfDayLayout) {
		return fmt.Errorf("cannot scan %T %v into TimeOfDay", source, source)
	}
	return t.UnmarshalText([]byte(text[:len(timeOfDayLayout)]))
}
