package store

import (
	"context"
	"database/sql"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hereabouts/server/internal/model"
)

// CatalogChanges is what changed between two versions of the catalogue.
type CatalogChanges struct {
	Version  int64
	IsFull   bool          // Venues replaces the whole catalogue.
	VenueIDs []uuid.UUID   // The venues that changed, archived ones included. Empty when IsFull.
	Venues   []model.Venue // Those that are not archived, without descriptions, notes or links.
}

// ReadCatalog streams the venues that changed after sinceVersion, and their published events that
// had not ended by minEndDate. It reads every venue when sinceVersion is 0, or is ahead of the
// database, as after a restore. visitEvent receives only the fields that streamEvents selects,
// and must not retain its argument.
func (s *Store) ReadCatalog(
	ctx context.Context, sinceVersion int64, minEndDate model.Date,
	visitChanges func(CatalogChanges), visitEvent func(*model.Event),
) error {
	options := &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}
	return translateError(s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		changes, err := readCatalogChanges(tx, sinceVersion)
		if err != nil {
			return err
		}
		visitChanges(changes)

		events := selectUnendedEvents(tx, minEndDate)
		if !changes.IsFull {
			events = events.Where("venue_id = ANY(?)", toArrayParameter(changes.VenueIDs))
		}
		return streamEvents(events, visitEvent)
	}, options))
}

func readCatalogChanges(tx *gorm.DB, sinceVersion int64) (changes CatalogChanges, err error) {
	if err := tx.Raw("SELECT version FROM catalog_version").Scan(&changes.Version).Error; err != nil {
		return changes, err
	}
	changes.IsFull = sinceVersion == 0 || sinceVersion > changes.Version

	venues := tx.Omit("external_id", "description", "opening_notes", "website_url").Where("NOT archived")
	if !changes.IsFull {
		err := tx.Table("venue_versions").Where("version > ?", sinceVersion).Pluck("venue_id", &changes.VenueIDs).Error
		if err != nil {
			return changes, err
		}
		venues = venues.Where("id = ANY(?)", toArrayParameter(changes.VenueIDs))
	}
	err = venues.Find(&changes.Venues).Error
	return changes, err
}

// streamEvents scans rows itself, since a full read has too many to hold or to scan by reflection.
func streamEvents(query *gorm.DB, visit func(*model.Event)) error {
	rows, err := query.
		Select("id, venue_id, series_id, title, kind, start_date, end_date, start_time, end_time, price_type").Rows()
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }() // rows.Err reports a failure.

	var event model.Event
	for rows.Next() {
		err := rows.Scan(&event.ID, &event.VenueID, &event.SeriesID, &event.Title, &event.Kind,
			&event.StartDate, &event.EndDate, &event.StartTime, &event.EndTime, &event.PriceType)
		if err != nil {
			return err
		}
		visit(&event)
	}
	return rows.Err()
}

func selectUnendedEvents(db *gorm.DB, today model.Date) *gorm.DB {
	return db.Model(&model.Event{}).Where("status = 'published' AND (kind = 'site' OR end_date >= ?)", today)
}

// ListUnendedVenueEvents returns a venue's published events that have not ended: sites, and then
// the others by start. Their Venue is not set.
func (s *Store) ListUnendedVenueEvents(ctx context.Context, venueID uuid.UUID, today model.Date) ([]model.Event, error) {
	var events []model.Event
	err := selectUnendedEvents(s.db.WithContext(ctx), today).Where("venue_id = ?", venueID).
		Order("kind <> 'site', start_date, start_time NULLS FIRST, title, id").Find(&events).Error
	return events, translateError(err)
}

// ListPublishedEventsByID returns those of the events that are published, by venue. Their Venue is not set.
func (s *Store) ListPublishedEventsByID(ctx context.Context, ids []uuid.UUID) ([]model.Event, error) {
	events := make([]model.Event, 0, len(ids))
	err := s.db.WithContext(ctx).Where("id = ANY(?) AND status = 'published'", toArrayParameter(ids)).
		Order("venue_id, start_date, id").Find(&events).Error
	return events, translateError(err)
}

// ListActiveVenuesByID returns those of the venues that are not archived, from south to north.
func (s *Store) ListActiveVenuesByID(ctx context.Context, ids []uuid.UUID) ([]model.Venue, error) {
	venues := make([]model.Venue, 0, len(ids))
	err := s.db.WithContext(ctx).Where("id = ANY(?) AND NOT archived", toArrayParameter(ids)).Order("lat, id").Find(&venues).Error
	return venues, translateError(err)
}
