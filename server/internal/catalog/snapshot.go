package catalog

import "hereabouts/server/internal/model"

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
