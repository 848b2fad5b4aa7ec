package store

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// VenueKeys holds the values by which an imported row can refer to a venue.
type VenueKeys struct {
	ID         uuid.UUID
	ExternalID string
	Name       string
	OtherNames []string
}

// VenueDate is a start date at a venue.
type VenueDate struct {
	VenueID uuid.UUID
	Date    model.Date
}

// EventLookup selects the events that match any element of any of its fields.
type EventLookup struct {
	IDs                []uuid.UUID
	ExternalIDs        []string
	ExternalIDPrefixes []string
	Starts             []VenueDate
	SiteVenueIDs       []uuid.UUID // Selects the venues' events of kind site, whatever their dates.
}

// VisitVenueKeys streams the keys of every venue, archived or not.
func (s *Store) VisitVenueKeys(ctx context.Context, visit func(VenueKeys)) error {
	rows, err := s.db.WithContext(ctx).Table("venues").Select("id, external_id, name, other_names").Rows()
	if err != nil {
		return translateError(err)
	}
	defer rows.Close()

	for rows.Next() {
		var keys VenueKeys
		var otherNamesJSON []byte
		if err := rows.Scan(&keys.ID, &keys.ExternalID, &keys.Name, &otherNamesJSON); err != nil {
			return translateError(err)
		}
		if err := json.Unmarshal(otherNamesJSON, &keys.OtherNames); err != nil {
			return err
		}
		visit(keys)
	}
	return translateError(rows.Err())
}

// ListVenuesByID returns the venues, archived or not, by name.
func (s *Store) ListVenuesByID(ctx context.Context, ids []uuid.UUID) ([]model.Venue, error) {
	venues := make([]model.Venue, 0, len(ids))
	err := s.db.WithContext(ctx).Where("id = ANY(?)", toArrayParameter(ids)).Order("name, id").Find(&venues).Error
	return venues, translateError(err)
}

// LookUpEvents returns the events of any status that lookup selects, by start. Their Venue is not set.
func (s *Store) LookUpEvents(ctx context.Context, lookup EventLookup) (events []*model.Event, err error) {
	venueIDs, startDates := make([]uuid.UUID, len(lookup.Starts)), make([]time.Time, len(lookup.Starts))
	for index, start := range lookup.Starts {
		venueIDs[index], startDates[index] = start.VenueID, start.Date.UTCMidnight()
	}
	// Each branch reads one index. U+10FFFF sorts after every other character.
	err = s.db.WithContext(ctx).Where(`id IN (
		SELECT unnest(?::uuid[])
		UNION ALL
		SELECT id FROM events WHERE external_id <> '' AND external_id COLLATE "C" = ANY(?::text[])
		UNION ALL
		SELECT id FROM events, unnest(?::text[]) AS prefix
		WHERE external_id <> '' AND external_id COLLATE "C" BETWEEN prefix AND prefix || U&'\+10FFFF'
		UNION ALL
		SELECT id FROM events JOIN unnest(?::uuid[], ?::date[]) AS starts (venue_id, start_date) USING (venue_id, start_date)
		UNION ALL
		SELECT id FROM events WHERE kind = 'site' AND venue_id = ANY(?::uuid[]))`,
		toArrayParameter(lookup.IDs), toArrayParameter(lookup.ExternalIDs), toArrayParameter(lookup.ExternalIDPrefixes),
		toArrayParameter(venueIDs), toArrayParameter(startDates), toArrayParameter(lookup.SiteVenueIDs),
	).Order("start_date, start_time, id").Find(&events).Error
	return events, translateError(err)
}

// ListUnlistedVenues returns, for each of the venues that has nothing listed, archived or not, whether
// it has a site event.
func (s *Store) ListUnlistedVenues(ctx context.Context, ids []uuid.UUID, today model.Date) (map[uuid.UUID]bool, error) {
	var rows []struct {
		ID      uuid.UUID
		HasSite bool
	}
	// Each subquery is one index lookup. For a join, as in isUnlistedVenue, the planner can choose a
	// quadratic loop while its statistics are from before a large import.
	err := s.db.WithContext(ctx).Raw(`
		SELECT id, EXISTS (SELECT FROM events WHERE venue_id = venue.id AND kind = 'site') AS has_site
		FROM unnest(?::uuid[]) AS venue (id)
		WHERE (SELECT last_starts_at FROM venue_listings WHERE venue_id = venue.id) < ?::date`,
		toArrayParameter(ids), today).Scan(&rows).Error
	hasSiteByID := make(map[uuid.UUID]bool, len(rows))
	for _, row := range rows {
		hasSiteByID[row.ID] = row.HasSite
	}
	return hasSiteByID, translateError(err)
}
