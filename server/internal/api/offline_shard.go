package api

import (
	"context"
	"slices"
	"strings"
	"time"
	"unicode"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/model"
)

// shardDescriptionBudget is the characters of description that a shard's records share equally.
// It keeps the compressed copy under 1 MB for 3,000 venues and 60,000 events.
const shardDescriptionBudget = 8500

// minDescriptionLength is the shortest excerpt worth sending.
const minDescriptionLength = 40

// readOfflineShard reads the shard's records, which may be newer than its snapshot.
func (s *Server) readOfflineShard(ctx context.Context, shard catalog.Shard, today model.Date) (OfflineShard, error) {
	venueIDs, eventIDs := shard.ListIDs(model.DateRange{First: today, Last: today.AddDays(offlineDaysAhead)})
	maxDescriptionLength := shardDescriptionBudget / (len(venueIDs) + len(eventIDs))
	venues, err := s.store.ListActiveVenuesByID(ctx, venueIDs)
	if err != nil {
		return OfflineShard{}, err
	}
	events, err := s.store.ListPublishedEventsByID(ctx, eventIDs)
	if err != nil {
		return OfflineShard{}, err
	}

	result := OfflineShard{Venues: make([]Venue, len(venues)), Events: make([]EventFields, len(events))}
	for index := range venues {
		venue := toVenue(&venues[index], today)
		venue.Hours = nil // The days hold them.
		venue.Description = shortenText(venue.Description, maxDescriptionLength)
		venue.UpdatedAt = venue.UpdatedAt.Truncate(time.Minute) // The digits below that do not compress.
		result.Venues[index] = venue
	}
	for index := range events {
		event := toEventFields(&events[index], today)
		event.Description = shortenText(event.Description, maxDescriptionLength)
		event.UpdatedAt = event.UpdatedAt.Truncate(time.Minute)
		result.Events[index] = event
	}
	for _, date := range listOfflineDates(today) {
		day := OfflineDay{Date: date, EventIndexes: listEventIndexes(events, date), HoursGroups: groupByHours(venues, date)}
		result.Days = append(result.Days, day)
	}
	return result, nil
}

func listEventIndexes(events []model.Event, date model.Date) []int {
	indexes := []int{}
	for index := range events {
		if events[index].IsOn(date) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// groupByHours leaves out the venues whose hours are unknown.
func groupByHours(venues []model.Venue, date model.Date) []HoursGroup {
	groups := []HoursGroup{}
	for venueIndex := range venues {
		hours := venues[venueIndex].OpeningHours.ResolveDay(date)
		if hours == nil {
			continue
		}
		groupIndex := slices.IndexFunc(groups, func(group HoursGroup) bool { return group.Hours.Equal(hours) })
		if groupIndex < 0 {
			groupIndex, groups = len(groups), append(groups, HoursGroup{Hours: *hours})
		}
		groups[groupIndex].VenueIndexes = append(groups[groupIndex].VenueIndexes, venueIndex)
	}
	return groups
}

// shortenText cuts text that is longer than maxLength characters at a word, and adds an ellipsis.
func shortenText(text string, maxLength int) string {
	characters := []rune(text)
	switch {
	case len(characters) <= maxLength:
		return text
	case maxLength < minDescriptionLength:
		return ""
	}
	excerpt := string(characters[:maxLength])
	if spaceIndex := strings.LastIndexFunc(excerpt, unicode.IsSpace); spaceIndex > 0 {
		excerpt = excerpt[:spaceIndex]
	}
	return strings.TrimRight(excerpt, " \n,.;:") + "…"
}
