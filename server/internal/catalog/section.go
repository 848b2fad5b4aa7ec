package catalog

import (
	"math"

	"hereabouts/server/internal/model"
)

// MaxRangeDays is how many days after its first date a listing's range may end. It is also how far
// ahead SectionEndingSoon and SectionOpening look.
const MaxRangeDays = 7

const eveningStartMinute = 17 * 60

// Section is a part of What's on.
type Section string

// The sections.
const (
	SectionAll        Section = "all"
	SectionEndingSoon Section = "endingSoon"
	SectionTonight    Section = "tonight"
	SectionOpening    Section = "opening"
	SectionSites      Section = "sites"
)

// selectDates reports whether the event qualifies for the section, and during which dates it must be on.
func (section Section) selectDates(query *ListingQuery, event *Event) (model.DateRange, bool) {
	isSite := event.getKind() == model.KindSite
	isRun := !isSite && event.Dates.First != event.Dates.Last
	switch section {
	case SectionEndingSoon:
		return query.Dates, isRun && query.getWeek().Contains(event.Dates.Last)
	case SectionOpening:
		return query.getWeek(), isRun && query.getWeek().Contains(event.Dates.First)
	case SectionSites:
		return query.Dates, isSite
	case SectionTonight:
		dates, isEvening := query.Dates, !isSite && event.startMinute >= eveningStartMinute
		if isEvening && dates.First == query.Now.Date && event.hasFinishedBy(query.Now) {
			dates.First = dates.First.AddDays(1)
		}
		return dates, isEvening
	default:
		return query.Dates, true
	}
}

// rankEvent returns the event's sort key in the section. date is its first date there.
func (section Section) rankEvent(event *Event, date model.Date, distanceMeters float64) int {
	const (
		siteRank       = math.MaxInt32 / 2 // After every dated event.
		ranksPerDate   = 2000
		firstRunOffset = 24 * 60 // After every start time.
	)
	dateRank := model.Date{}.DaysUntil(date) * ranksPerDate
	switch {
	case event.getKind() == model.KindSite:
		return siteRank + int(distanceMeters)
	case section == SectionEndingSoon:
		return model.Date{}.DaysUntil(event.Dates.Last)
	case section == SectionTonight || event.Dates.First == event.Dates.Last:
		return dateRank + int(event.startMinute)
	default: // A date's runs follow its one-day events, the soonest to end first.
		return dateRank + firstRunOffset + min(date.DaysUntil(event.Dates.Last), model.MaxSearchDaysAhead)
	}
}

// hasFinishedBy reports whether a performance on the date of now is over. The event must have a start time.
func (event *Event) hasFinishedBy(now Moment) bool {
	timedEvent := model.Event{StartTime: event.GetStartTime(), EndTime: event.endMinute.toTimeOfDay()}
	return !timedEvent.GetTimeSpan(now.Date).EndsAt.After(now.Date.At(now.TimeOfDay))
}
