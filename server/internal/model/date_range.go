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

// GetRunDates returns the dates on which the event is on while published: every date for a site.
func (event *Event) GetRunDates() DateRange {
	if event.Kind == KindSite {
		return DateRange{First: minStoredDate, Last: maxStoredDate}
	}
	return DateRange{First: event.StartDate, Last: event.EndDate}
}
