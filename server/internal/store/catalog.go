package store

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hereabouts/server/internal/model"
)

// CatalogVersionLease is how long a replica may trust the catalogue version, counted from the start
// of the query that read it. EditCatalog waits this long after its commit, so every lease on the
// previous version has expired before the edit is acknowledged.
const CatalogVersionLease = 5 * time.Millisecond

// EditCatalog runs edit in a transaction that first locks the catalogue version, so edits run one
// at a time and cannot deadlock. Once it returns, every replica serves the edit. Every write to
// venues or events belongs in it, and it must be the outermost transaction.
func (s *Store) EditCatalog(ctx context.Context, edit func(tx *Store) error) error {
	err := s.Transaction(ctx, func(tx *Store) error {
		if err := tx.db.WithContext(ctx).Exec("SELECT FROM catalog_version FOR UPDATE").Error; err != nil {
			return translateError(err)
		}
		return edit(tx)
	})
	if err == nil {
		time.Sleep(CatalogVersionLease)
	}
	return err
}

// GetCatalogVersion returns a number that increases with every write to venues or events.
func (s *Store) GetCatalogVersion(ctx context.Context) (version int64, err error) {
	err = s.versionPool.QueryRowContext(ctx, "SELECT version FROM catalog_version").Scan(&version)
	return version, translateError(err)
}

// GetVenue returns a venue, archived or not.
func (s *Store) GetVenue(ctx context.Context, id uuid.UUID) (*model.Venue, error) {
	var venue model.Venue
	if err := s.db.WithContext(ctx).Where("id = ?", id).Take(&venue).Error; err != nil {
		return nil, translateError(err)
	}
	return &venue, nil
}

// GetEvent returns an event of any status, with its Venue set.
func (s *Store) GetEvent(ctx context.Context, id uuid.UUID) (*model.Event, error) {
	var event model.Event
	if err := s.db.WithContext(ctx).Preload("Venue").Where("id = ?", id).Take(&event).Error; err != nil {
		return nil, translateError(err)
	}
	return &event, nil
}

// GetPublicEvent returns a published or cancelled event, with its Venue set. A draft is not_found.
func (s *Store) GetPublicEvent(ctx context.Context, id uuid.UUID) (*model.Event, error) {
	event, err := s.GetEvent(ctx, id)
	if err == nil && event.Status == model.StatusDraft {
		return nil, translateError(gorm.ErrRecordNotFound)
	}
	return event, err
}

// CreateVenues inserts venues without validating them. Call it inside EditCatalog.
func (s *Store) CreateVenues(ctx context.Context, venues []model.Venue) error {
	return insertInBatches(ctx, s, venues)
}

// CreateEvents inserts events without validating them. Call it inside EditCatalog.
func (s *Store) CreateEvents(ctx context.Context, events []model.Event) error {
	return insertInBatches(ctx, s, events)
}

func insertInBatches[Record any](ctx context.Context, s *Store, records []Record) error {
	const batchSize = 500
	for batch := range slices.Chunk(records, batchSize) {
		if err := s.db.WithContext(ctx).Omit(clause.Associations).Create(&batch).Error; err != nil {
			return translateError(err)
		}
	}
	return nil
}
