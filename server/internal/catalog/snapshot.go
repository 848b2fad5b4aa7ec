package catalog

import (
	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// Snapshot is an immutable index of the venues that are not archived and of their published events
// that had not ended when it was loaded. Successive snapshots share the venues that did not change.
type Snapshot struct {
	// Revision increases with each snapshot of one Cache, even after the database is restored.
	Revision int

	version    int64
	loadDate   model.Date      // The day of the last full load.
	venues     []positionEntry // Sorted by key.
	vocabulary *vocabulary     // Only loadSnapshot uses it. Readers use words.
	words      []string        // Indexed by wordID.
}

// isUsableOn reports whether the snapshot is loaded and lacks no event that is on from today. A load
// includes the previous day's events, for a request that arrived just before midnight.
func (snapshot *Snapshot) isUsableOn(today model.Date) bool {
	return snapshot.version != 0 && !snapshot.loadDate.After(today.AddDays(1))
}

// ListIDs returns the IDs of every venue, and of every event that is on during any of dates.
func (snapshot *Snapshot) ListIDs(dates model.DateRange) (venueIDs, eventIDs []uuid.UUID) {
	for venue := range snapshot.iterateVenues(nil) {
		venueIDs = append(venueIDs, venue.ID)
		for event := range venue.iterateEvents(dates) {
			eventIDs = append(eventIDs, event.ID)
		}
	}
	return venueIDs, eventIDs
}
