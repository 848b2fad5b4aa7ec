package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hereabouts/server/internal/model"
)

// searchScanRowCount is how many rows of the list a search reads in order.
const searchScanRowCount = 2000

// EventFilter selects events for the editor's list. Its zero value selects all.
type EventFilter struct {
	Text        string // Matches the title.
	VenueID     *uuid.UUID
	Status      *model.EventStatus
	NotEndedOn  *model.Date
	EndedBefore *model.Date // Also reverses the order.
}

type sortedEvent struct {
	model.Event
	LastStartsAt time.Time
}

type eventSortKey struct {
	LastStartsAt time.Time
	ID           uuid.UUID
}

// ListEditorEvents returns a page of events by last day and then by start time. Sites come last.
// Each event's Venue has only the fields of a summary.
func (s *Store) ListEditorEvents(ctx context.Context, filter EventFilter, request PageRequest) (Page[model.Event], error) {
	db := s.db.WithContext(ctx)
	rows, err := findPage(request, func(after *eventSortKey) *gorm.DB {
		// An array is cheaper to plan than IN, which PostgreSQL treats as a join.
		pageIDs := filter.selectIDArray(db, after, request.Limit+1)
		return db.Table("events").Scopes(useCustomPlan).Where("id = ANY(?)", pageIDs).Order(filter.getOrder())
	}, func(row sortedEvent) eventSortKey { return eventSortKey{row.LastStartsAt, row.ID} })
	if err != nil {
		return Page[model.Event]{}, err
	}
	page := mapPage(rows, func(row sortedEvent) model.Event { return row.Event })
	return page, s.loadVenueSummaries(ctx, page.Items)
}

// loadVenueSummaries sets each event's Venue. Unlike Preload, it uses one prepared statement for any
// number of venues.
func (s *Store) loadVenueSummaries(ctx context.Context, events []model.Event) error {
	venueIDs := make([]uuid.UUID, len(events))
	for index := range events {
		venueIDs[index] = events[index].VenueID
	}
	var venues []*model.Venue
	err := s.db.WithContext(ctx).
		Select("id, name, category, address, postcode, lat, lon, archived, step_free_entry, photo, opening_hours").
		Where("id = ANY(?)", toArrayParameter(venueIDs)).Find(&venues).Error
	venuesByID := make(map[uuid.UUID]*model.Venue, len(venues))
	for _, venue := range venues {
		venuesByID[venue.ID] = venue
	}
	for index := range events {
		events[index].Venue = venuesByID[events[index].VenueID]
	}
	return translateError(err)
}

// ListEventIDs returns the IDs of the first limit events of ListEditorEvents.
func (s *Store) ListEventIDs(ctx context.Context, filter EventFilter, limit int) ([]uuid.UUID, error) {
	ids := []uuid.UUID{}
	err := filter.selectIDs(s.db.WithContext(ctx), nil).Scopes(useCustomPlan).Limit(limit).Find(&ids).Error
	return ids, translateError(err)
}

// selectIDArray returns an array of the first limit IDs of selectIDs.
//
// A common word is found fastest by reading the list in order, and a rare one by the trigram index.
// PostgreSQL's estimate confuses the two often enough to read the whole list for a rare word. So a
// search tries the start of the list, and uses the trigram index unless that fills the page.
func (filter EventFilter) selectIDArray(db *gorm.DB, after *eventSortKey, limit int) clause.Expr {
	if filter.Text == "" {
		return gorm.Expr("ARRAY(?)", filter.selectIDs(db, after).Limit(limit))
	}
	const columns = "id, last_starts_at, search_text"
	selectPage := func(source *gorm.DB) *gorm.DB {
		return db.Table("(?) AS source", source).Select("id").Order(filter.getOrder()).Limit(limit)
	}
	withoutText := filter
	withoutText.Text = ""
	listStart := withoutText.selectIDs(db, after).Select(columns).Limit(searchScanRowCount)
	// OFFSET 0 makes PostgreSQL plan the subquery for all of its rows.
	allMatches := db.Raw("? OFFSET 0", filter.selectIDs(db, after).Select(columns))
	return gorm.Expr("coalesce((SELECT array_agg(id) FROM (?) AS page HAVING count(*) = ?), ARRAY(?))",
		filterByWordPrefixes(selectPage(listStart), filter.Text), limit, selectPage(allMatches))
}

// selectIDs returns the query for the IDs that follow after, in order. An index alone can answer it.
func (filter EventFilter) selectIDs(db *gorm.DB, after *eventSortKey) *gorm.DB {
	query := filterByWordPrefixes(db.Table("events"), filter.Text)
	if filter.VenueID != nil {
		query = query.Where("venue_id = ?", *filter.VenueID)
	}
	if filter.Status != nil {
		query = query.Where("status = ?", *filter.Status)
	}
	if filter.NotEndedOn != nil {
		query = query.Where("last_starts_at >= ?::date", *filter.NotEndedOn)
	}
	isAfterKey := "(last_starts_at, id) > (?, ?)"
	if filter.EndedBefore != nil {
		query = query.Where("last_starts_at < ?::date", *filter.EndedBefore)
		isAfterKey = "(last_starts_at, id) < (?, ?)"
	}
	if after != nil {
		query = query.Where(isAfterKey, after.LastStartsAt, after.ID)
	}
	return query.Select("id").Order(filter.getOrder())
}

func (filter EventFilter) getOrder() string {
	if filter.EndedBefore != nil {
		return "last_starts_at DESC, id DESC"
	}
	return "last_starts_at, id"
}

// HasSiteEvent reports whether the venue has an event of kind site, in any status.
func (s *Store) HasSiteEvent(ctx context.Context, venueID uuid.UUID) (bool, error) {
	var rowCount int64
	err := s.db.WithContext(ctx).Table("events").Where("venue_id = ? AND kind = 'site'", venueID).Count(&rowCount).Error
	return rowCount > 0, translateError(err)
}

// ListEventsByID returns the events that exist among ids, in no particular order.
func (s *Store) ListEventsByID(ctx context.Context, ids []uuid.UUID) ([]model.Event, error) {
	var events []model.Event
	err := s.db.WithContext(ctx).Where("id = ANY(?)", toArrayParameter(ids)).Find(&events).Error
	return events, translateError(err)
}

// ListLaterOccurrences returns the other events of event's series that do not start before it.
func (s *Store) ListLaterOccurrences(ctx context.Context, event *model.Event) ([]model.Event, error) {
	if event.SeriesID == nil {
		return nil, nil
	}
	var events []model.Event
	err := s.db.WithContext(ctx).
		Where("series_id = ? AND id <> ?", *event.SeriesID, event.ID).
		Where("(start_date, coalesce(start_time, '00:00')) >= (?, coalesce(?::time, '00:00'))", event.StartDate, event.StartTime).
		Order("start_date").Find(&events).Error
	return events, translateError(err)
}
