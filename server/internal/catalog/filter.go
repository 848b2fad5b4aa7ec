package catalog

import (
	"time"

	"hereabouts/server/internal/model"
)

// Filter is the search option and the filter chips. Its zero value accepts everything.
type Filter struct {
	Kind         model.EventKind // Empty for all kinds.
	FreeOnly     bool
	OpenOnly     bool
	StepFreeOnly bool
}

// Moment is a reading of London's calendar and clocks.
type Moment struct {
	Date      model.Date
	TimeOfDay model.TimeOfDay
}

// NewMoment returns London's date and time at instant.
func NewMoment(instant time.Time) Moment {
	return Moment{Date: model.ToLondonDate(instant), TimeOfDay: model.ToLondonTimeOfDay(instant)}
}

func (filter Filter) acceptsEvent(event *Event) bool {
	return (filter.Kind == "" || filter.Kind == event.getKind()) && (!filter.FreeOnly || event.isFree)
}

// acceptsVenue applies the venue's filters for a visit on date. An unknown value never passes.
func (filter Filter) acceptsVenue(venue *Venue, date model.Date, now Moment) bool {
	switch {
	case filter.StepFreeOnly && venue.StepFreeEntry != model.AvailabilityYes:
		return false
	case !filter.OpenOnly:
		return true
	case filter.DependsOnTimeOfDay(date, now):
		return venue.OpeningHours.ResolveDay(date).IsOpenAtOrAfter(now.TimeOfDay)
	default:
		return venue.OpeningHours.ResolveDay(date).IsOpenAtAnyTime()
	}
}

// DependsOnTimeOfDay reports whether the results for date change as the day passes.
func (filter Filter) DependsOnTimeOfDay(date model.Date, now Moment) bool {
	return filter.OpenOnly && date == now.Date
}
