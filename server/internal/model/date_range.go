package model

// DateRange is a range of dates that includes both ends. It is empty when Last is before First.
type DateRange struct {
	First Date
	Last  Date
}

// Contains reports whether date is in the range.
func (dates DateRange) Contains(date Date) bool {
	return !date.Before(dates.First) && !date.After(dates.Last)
}

// Intersect returns the dates that are in both ranges.
func (dates DateRange) Intersect(other DateRange) DateRange {
	if other.First.After(dates.First) {
		dates.First = other.First
	}
	if other.Last.Before(dates.Last) {
		dates.Last = other.Last
	}
	return dates
}
