package store

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// ListAllVenues returns every venue, archived or not, by name.
func (s *Store) ListAllVenues(ctx context.Context) (venues []model.Venue, err error) {
	err = s.db.WithContext(ctx).Order("name, id").Find(&venues).Error
	return venues, translateError(err)
}

// ListAllEvents returns every event of any status, by start.
func (s *Store) ListAllEvents(ctx context.Context) (events []model.Event, err error) {
	err = s.db.WithContext(ctx).Order("start_date, start_time, id").Find(&events).Error
	return events, translateError(err)
}

// ListUnlistedVenues returns, for each venue with nothing listed, whether it has a site event.
func (s *Store) ListUnlistedVenues(ctx context.Context, today model.Date) (map[uuid.UUID]bool, error) {
	var rows []struct {
		ID      uuid.UUID
		HasSite bool
	}
	err := s.db.WithContext(ctx).Table("venues").
		Select("id, EXISTS (SELECT FROM events WHERE venue_id = venues.id AND kind = 'site') AS has_site").
		Where(isUnlistedVenue, today).Find(&rows).Error
	hasSiteByID := make(map[uuid.UUID]bool, len(rows))
	for _, row := range rows {
		hasSiteByID[row.ID] = row.HasSite
	}
	return hasSiteByID, translateError(err)
}

// ScanEvents streams every event to visit, by start. Of each event's Venue, only the name is set.
func (s *Store) ScanEvents(ctx context.Context, visit func(*model.Event) error) (err error) {
	query := s.db.WithContext(ctx)
	rows, err := query.Table("events").Select("events.*, venues.name AS venue_name").
		Joins("JOIN venues ON venues.id = events.venue_id").Order("start_date, start_time, events.id").Rows()
	if err != nil {
		return translateError(err)
	}
	defer func() { err = errors.Join(err, rows.Close()) }()

	for rows.Next() {
		var row struct {
			model.Event
			VenueName string
		}
		if err := query.ScanRows(rows, &row); err != nil {
			return translateError(err)
		}
		row.Venue = &model.Venue{Name: row.VenueName}
		if err := visit(&row.Event); err != nil {
			return err
		}
	}
	return translateError(rows.Err())
}
