package catalog

import (
	"cmp"
	"strings"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// ListingQuery selects the events of What's on.
type ListingQuery struct {
	Dates  model.DateRange // At most MaxRangeDays from first to last.
	Area   *Area           // Nil for all of London.
	Filter Filter
	Now    Moment
}

// Listing is an event in a section.
type Listing struct {
	EventMatch
	Date model.Date // The first date on which the event matches the query.

	key listingKey
}

// listingKey orders a section, and is the content of its cursors.
type listingKey struct {
	Rank      int       `json:"rank"`
	VenueName string    `json:"venueName"`
	EventID   uuid.UUID `json:"eventId"`
}

func compareListings(a, b Listing) int {
	if order := cmp.Compare(a.key.Rank, b.key.Rank); order != 0 {
		return order
	}
	return cmp.Or(strings.Compare(a.key.VenueName, b.key.VenueName), compareIDs(a.key.EventID, b.key.EventID))
}

// ListSections returns the requested page of each section, from one pass over the catalogue.
// A series appears once in a section, with its next date.
func (snapshot *Snapshot) ListSections(
	query ListingQuery, sections []Section, page store.PageRequest,
) ([]store.Page[Listing], error) {
	cursorKey, err := store.DecodeCursor[listingKey](page.Cursor)
	if err != nil {
		return nil, err
	}
	rankings := make([]ranking[Listing], len(sections))
	for index := range rankings {
		rankings[index] = ranking[Listing]{limit: page.Limit + 1, compare: compareListings}
		if cursorKey != nil {
			rankings[index].lowerBound = &Listing{key: *cursorKey}
		}
	}

	for venue, distance := range snapshot.iterateVenues(query.Area) {
		for event := range venue.iterateEvents(query.getWeek()) {
			if !query.Filter.acceptsEvent(event) {
				continue
			}
			for index, section := range sections {
				if date, isListed := query.findFirstDate(section, venue, event); isListed {
					key := listingKey{Rank: section.rankEvent(event, date, distance), VenueName: venue.Name, EventID: event.ID}
					rankings[index].add(Listing{EventMatch: EventMatch{venue, event}, Date: date, key: key}, event.seriesID)
				}
			}
		}
	}

	pages := make([]store.Page[Listing], len(sections))
	getKey := func(listing Listing) listingKey { return listing.key }
	for index := range rankings {
		if pages[index], err = store.NewPage(rankings[index].listItems(), page.Limit, getKey); err != nil {
			return nil, err
		}
	}
	return pages, nil
}

// getWeek returns the query's first date and the MaxRangeDays after it, which cover every section.
func (query *ListingQuery) getWeek() model.DateRange {
	return model.DateRange{First: query.Dates.First, Last: query.Dates.First.AddDays(MaxRangeDays)}
}

// findFirstDate returns the first date on which the event belongs in section and its venue passes the filter.
func (query *ListingQuery) findFirstDate(section Section, venue *Venue, event *Event) (model.Date, bool) {
	dates, isInSection := section.selectDates(query, event)
	if !isInSection {
		return model.Date{}, false
	}
	dates = dates.Intersect(event.Dates)
	for date := dates.First; !date.After(dates.Last); date = date.AddDays(1) {
		if query.Filter.acceptsVenue(venue, date, query.Now) {
			return date, true
		}
	}
	return model.Date{}, false
}
