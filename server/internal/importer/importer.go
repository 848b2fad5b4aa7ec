// Package importer imports venues and events from CSV, XLSX and ICS files, and exports them as
// CSV. An import first plans every row against the catalogue. A preview stops there, and applying
// writes the plan through package editing. Problem messages are written for editors.
package importer

import (
	"context"
	"time"

	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/importer/table"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// Subject is the type of record that a file holds.
type Subject string

// The subjects.
const (
	SubjectVenues Subject = "venues"
	SubjectEvents Subject = "events"
)

// File is a file to import. Content comes from ReadContent, and its signature gives the format.
type File struct {
	Subject Subject
	Content []byte
}

// Options supplies what a file lacks. The zero value is valid.
type Options struct {
	Encoding     table.Encoding
	Category     model.VenueCategory  // For a new venue without one.
	Venue        string               // The name or id of the venue for an event without one.
	Publish      bool                 // Publishes new events that have no status.
	SiteListings bool                 // Publishes a site listing for each imported venue with nothing listed.
	Columns      map[int]column.Field // Overrides the matched field, by column index.
}

// ProgressFunc receives the number of rows that need no further write, and the number of all rows.
type ProgressFunc func(processedRowCount, totalRowCount int)

// Preview reports what Apply would do, and writes nothing.
func Preview(ctx context.Context, db *store.Store, now time.Time, file File, options Options) (*Report, error) {
	source, err := readSource(file, options, model.ToLondonDate(now))
	if err != nil {
		return nil, err
	}
	plan, err := buildPlan(ctx, db, source)
	if err != nil {
		return nil, err
	}
	return plan.report.build(), nil
}

// Apply imports the rows that are not refused, in one transaction.
func Apply(
	ctx context.Context, db *store.Store, now time.Time, file File, options Options, onProgress ProgressFunc,
) (*Report, error) {
	return applyFile(ctx, db, now, file, options, onProgress, func(*store.Store, *Report) error { return nil })
}

// applyFile calls beforeCommit inside the import's transaction.
func applyFile(
	ctx context.Context, db *store.Store, now time.Time, file File, options Options,
	onProgress ProgressFunc, beforeCommit func(tx *store.Store, report *Report) error,
) (report *Report, err error) {
	source, err := readSource(file, options, model.ToLondonDate(now))
	if err != nil {
		return nil, err
	}
	onProgress(0, len(source.Rows))
	// Planning holds the catalogue lock too, so no other edit can invalidate a match before it is written.
	err = db.EditCatalog(ctx, func(tx *store.Store) error {
		plan, err := buildPlan(ctx, tx, source)
		if err != nil {
			return err
		}
		report = plan.report.build()
		if err := plan.write(ctx, tx, now, onProgress); err != nil {
			return err
		}
		return beforeCommit(tx, report)
	})
	if err != nil {
		return nil, err
	}
	return report, nil
}
