package store

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hereabouts/server/internal/model"
)

const exportBatchSize = 1000

// VisitAllVenues streams every venue, archived or not, by name.
func (s *Store) VisitAllVenues(ctx context.Context, visit func(*model.Venue) error) error {
	venues := s.db.Table("venues").Order("name, id").WithContext(ctx)
	return visitInBatches(venues, "*", visit)
}

// VisitAllEvents streams every event of any status, by start. Of each event's Venue, only the name is set.
func (s *Store) VisitAllEvents(ctx context.Context, visit func(*model.Event) error) error {
	type eventRow struct {
		model.Event
		VenueName string
	}
	events := s.db.Table("events").Order("start_date, start_time, id").WithContext(ctx)
	return visitInBatches(events, "*, (SELECT name FROM venues WHERE id = venue_id) AS venue_name", func(row *eventRow) error {
		row.Venue = &model.Venue{Name: row.VenueName}
		return visit(&row.Event)
	})
}

// visitInBatches lists the ids of query's rows, and then reads columns for one batch of them at a time.
// PostgreSQL then sorts no descriptions, and the time that visit takes does not count towards statement_timeout.
func visitInBatches[Row any](query *gorm.DB, columns string, visit func(*Row) error) error {
	var ids []uuid.UUID
	if err := query.Pluck("id", &ids).Error; err != nil {
		return translateError(err)
	}
	for batchIDs := range slices.Chunk(ids, exportBatchSize) {
		rows := make([]Row, 0, len(batchIDs))
		if err := query.Select(columns).Where("id = ANY(?)", toArrayParameter(batchIDs)).Find(&rows).Error; err != nil {
			return translateError(err)
		}
		for index := range rows {
			if err := visit(&rows[index]); err != nil {
				return err
			}
		}
	}
	return nil
}
