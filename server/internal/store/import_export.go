package store

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/parallel"
)

const (
	exportBatchSize   = 500
	exportReaderCount = 3
)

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

// visitInBatches lists the ids of query's rows, and then reads columns for a few batches of them at a time.
// PostgreSQL then sorts no descriptions, and the time that visit takes does not count towards statement_timeout.
func visitInBatches[Row any](query *gorm.DB, columns string, visit func(*Row) error) error {
	var ids []uuid.UUID
	if err := query.Pluck("id", &ids).Error; err != nil {
		return translateError(err)
	}
	for roundIDs := range slices.Chunk(ids, exportBatchSize*exportReaderCount) {
		rows, err := readBatches[Row](query, columns, roundIDs)
		if err != nil {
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

// readBatches reads the batches of ids concurrently, and returns their rows in order.
func readBatches[Row any](query *gorm.DB, columns string, ids []uuid.UUID) ([]Row, error) {
	idBatches := slices.Collect(slices.Chunk(ids, exportBatchSize))
	rowBatches := make([][]Row, len(idBatches))
	err := parallel.ForEach(idBatches, exportReaderCount, func(index int, batchIDs []uuid.UUID) error {
		rowBatches[index] = make([]Row, 0, len(batchIDs))
		return query.Select(columns).Where("id = ANY(?)", toArrayParameter(batchIDs)).Find(&rowBatches[index]).Error
	})
	return slices.Concat(rowBatches...), err
}
