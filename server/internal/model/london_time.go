package model

import (
	"time"
	_ "time/tzdata" // The binary must find Europe/London on a host without a time zone database.
)

// London is the time zone of every Date and TimeOfDay.
var London = mustLoadLocation("Europe/London")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// ToLondonDate returns the date in London at instant.
func ToLondonDate(instant time.Time) Date { return NewDate(instant.In(London).Date()) }

// ToLondonTimeOfDay returns the time on London's clocks at instant.
func ToLondonTimeOfDay(instant time.Time) TimeOfDay {
	hour, minute, _ := instant.In(London).Clock()
	return NewTimeOfDay(hour, minute)
}

// At returns the instant, in UTC, at which London's clocks show timeOfDay on d.
func (d Date) At(timeOfDay TimeOfDay) time.Time {
	year, month, day := d.UTCMidnight().Date()
	return time.Date(year, month, day, timeOfDay.Hour(), timeOfDay.Minute(), 0, 0, London).UTC()
}
