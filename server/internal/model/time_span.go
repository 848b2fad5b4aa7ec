package model

import "time"

// MaxSearchDaysAhead is how many days after today the latest search date is.
const MaxSearchDaysAhead = 365

const defaultEventDuration = 2 * time.Hour

// TimeSpan holds the instants at which an event starts and ends on one date.
type TimeSpan struct {
	Date     Date      `json:"date"`
	StartsAt time.Time `json:"startsAt"`
	EndsAt   time.Time `json:"endsAt"`
}

// GetTimeSpan returns the event's instants on date. The event must have a StartTime.
func (event *Event) GetTimeSpan(date Date) TimeSpan {
	span := TimeSpan{Date: date, StartsAt: date.At(*event.StartTime)}
	if event.EndTime != nil {
		endDate := date
		if event.EndTime.Before(*event.StartTime) {
			endDate = date.AddDays(1)
		}
		span.EndsAt = endDate.At(*event.EndTime)
	}
	if !span.EndsAt.After(span.StartsAt) {
		span.EndsAt = span.StartsAt.Add(defaultEventDuration)
	}
	return span
}

// ListTimeSpans returns the span of the first day that can still be visited (the last day of an
// event that has ended), then one for each searchable day on which a clock change shifts it.
func (event *Event) ListTimeSpans(today Date) []TimeSpan {
	if event.StartTime == nil {
		return []TimeSpan{}
	}
	firstDate, lastDate := today, today.AddDays(MaxSearchDaysAhead)
	if event.Kind != KindSite {
		firstDate = clampDate(firstDate, event.StartDate, event.EndDate)
		lastDate = clampDate(lastDate, event.StartDate, event.EndDate)
	}

	previous := event.GetTimeSpan(firstDate)
	spans := []TimeSpan{previous}
	for date := firstDate.AddDays(1); !date.After(lastDate); date = date.AddDays(1) {
		span := event.GetTimeSpan(date)
		if span.StartsAt.Sub(previous.StartsAt) != 24*time.Hour || span.EndsAt.Sub(previous.EndsAt) != 24*time.Hour {
			spans = append(spans, span)
		}
		previous = span
	}
	return spans
}

func clampDate(date, minDate, maxDate Date) Date {
	switch {
	case date.Before(minDate):
		return minDate
	case date.After(maxDate):
		return maxDate
	default:
		return date
	}
}
