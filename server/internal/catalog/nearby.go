package catalog

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"hereabouts/server/internal/model"
)

const typicalMatchCount = 64

// VenueQuery selects the venues with something on.
type VenueQuery struct {
	Date   model.Date
	Filter Filter
	Now    Moment
}

// VenueMatch is a venue with the events that a VenueQuery counts there.
type VenueMatch struct {
	Venue          *Venue
	DistanceMeters float64
	EventCount     int

	firstStartMinute optionalMinute
}

// GetFirstStartTime returns the earliest start of the counted events, or nil unless each has one.
func (match VenueMatch) GetFirstStartTime() *model.TimeOfDay {
	return match.firstStartMinute.toTimeOfDay()
}

// ListPins returns every matching venue.
func (snapshot *Snapshot) ListPins(query VenueQuery) []VenueMatch {
	return snapshot.matchVenues(query, nil)
}

// CountEvents returns how many events are on at all venues on date.
func (snapshot *Snapshot) CountEvents(date model.Date) (eventCount int) {
	for venue := range snapshot.iterateVenues(nil) {
		eventCount += venue.countEvents(VenueQuery{Date: date}).EventCount
	}
	return eventCount
}

// ListNearbyVenues returns the matching venues inside area, by distance and then by name.
func (snapshot *Snapshot) ListNearbyVenues(query VenueQuery, area Area) []VenueMatch {
	matches := snapshot.matchVenues(query, &area)
	slices.SortFunc(matches, func(a, b VenueMatch) int {
		if order := cmp.Compare(a.DistanceMeters, b.DistanceMeters); order != 0 {
			return order
		}
		return compareByName(a.Venue, b.Venue)
	})
	return matches
}

func (snapshot *Snapshot) matchVenues(query VenueQuery, area *Area) []VenueMatch {
	matches := make([]VenueMatch, 0, typicalMatchCount)
	for venue, distance := range snapshot.iterateVenues(area) {
		match := venue.countEvents(query)
		if match.EventCount > 0 && query.Filter.acceptsVenue(venue, query.Date, query.Now) {
			match.DistanceMeters = distance
			matches = append(matches, match)
		}
	}
	return matches
}

func (venue *Venue) countEvents(query VenueQuery) VenueMatch {
	match := VenueMatch{Venue: venue, firstStartMinute: math.MaxInt16}
	for event := range venue.iterateEvents(model.DateRange{First: query.Date, Last: query.Date}) {
		if query.Filter.acceptsEvent(event) {
			match.EventCount++
			match.firstStartMinute = min(match.firstStartMinute, event.startMinute)
		}
	}
	return match
}

func compareByName(a, b *Venue) int {
	return cmp.Or(strings.Compare(strings.ToLower(a.Name), strings.ToLower(b.Name)), compareIDs(a.ID, b.ID))
}
