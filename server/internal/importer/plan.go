package importer

import (
	"context"
	"slices"
	"time"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

const writeBatchSize = 1000

// plan holds the writes of an import and their report. It shares the created records with the
// indexes, so that a large file holds each once.
type plan struct {
	report        *reportBuilder
	createdVenues []*model.Venue
	venueChanges  []model.VenueChange
	createdEvents []*model.Event
	eventChanges  []model.EventChange
}

func buildPlan(ctx context.Context, db *store.Store, source *source) (*plan, error) {
	result := &plan{report: newReportBuilder(source)}
	if !result.report.checkColumns() {
		return result, nil
	}
	venues, err := loadVenues(ctx, db, source)
	if err != nil {
		return nil, err
	}
	if source.postcodePoints, err = db.LocatePostcodes(ctx, source.listPostcodes()); err != nil {
		return nil, err
	}
	if source.subject == SubjectVenues {
		return result, planVenues(ctx, db, result, source, venues)
	}
	return result, planEvents(ctx, db, result, source, venues)
}

// write stores the plan in batches. Venues go first, since events refer to them.
func (p *plan) write(ctx context.Context, tx *store.Store, now time.Time, onProgress ProgressFunc) error {
	rowCount := p.report.counts.CountRows()
	remainingCount := len(p.createdVenues) + len(p.venueChanges) + len(p.createdEvents) + len(p.eventChanges)
	reportProgress := func(writtenCount int) {
		remainingCount -= writtenCount
		onProgress(max(0, rowCount-remainingCount), rowCount)
	}
	reportProgress(0)

	err := writeInBatches(p.createdVenues, p.venueChanges, func(created []model.Venue, changes []model.VenueChange) error {
		return editing.WriteVenues(ctx, tx, now, created, changes)
	}, reportProgress)
	if err != nil {
		return err
	}
	return writeInBatches(p.createdEvents, p.eventChanges, func(created []model.Event, changes []model.EventChange) error {
		return editing.WriteEvents(ctx, tx, now, created, changes)
	}, reportProgress)
}

func writeInBatches[Record, Change any](
	created []*Record, changes []Change, writeBatch func([]Record, []Change) error, onWritten func(recordCount int),
) error {
	for batch := range slices.Chunk(created, writeBatchSize) {
		records := make([]Record, len(batch))
		for index, record := range batch {
			records[index] = *record
		}
		if err := writeBatch(records, nil); err != nil {
			return err
		}
		onWritten(len(batch))
	}
	for batch := range slices.Chunk(changes, writeBatchSize) {
		if err := writeBatch(nil, batch); err != nil {
			return err
		}
		onWritten(len(batch))
	}
	return nil
}
