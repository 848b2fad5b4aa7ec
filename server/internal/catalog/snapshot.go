package catalog

import (
	"cmp"
	"iter"
	"math"
	"sort"

	"github.com/google/uuid"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
)

// Snapshot is an immutable index of the venues that are not archived and of their published events
// that have not ended. Successive snapshots share the venues that did not change.
type Snapshot struct {
	// Revision increases with each snapshot of one Cache, even after the database is restored.
	Revision int

	version    int64
	loadDate   model.Date      // The day of the last full load.
	venues     []positionEntry // Sorted by comparePositions.
	vocabulary *vocabulary     // Only loadSnapshot uses it. Readers use words.
	words      []string        // Indexed by wordID.
}

// positionEntry repeats a venue's position so that a scan by position reads contiguous memory.
type positionEntry struct {
	point geo.Point
	venue *Venue
}

// getRow returns the index of the band of latitudes, about 330 m high, that contains lat.
func getRow(lat float64) int {
	const rowHeightDegrees = 0.003
	return int(math.Floor(lat / rowHeightDegrees))
}

// comparePositions orders points by row and then from west to east, which keeps neighbours together.
func comparePositions(a, b geo.Point) int {
	return cmp.Or(cmp.Compare(getRow(a.Lat), getRow(b.Lat)), cmp.Compare(a.Lon, b.Lon))
}

// listRowEntries returns the entries of one row whose longitudes are inside box.
func (snapshot *Snapshot) listRowEntries(row int, box geo.Box) []positionEntry {
	entries := snapshot.venues
	countEntriesUpTo := func(lon float64) int {
		return sort.Search(len(entries), func(index int) bool {
			entryRow := getRow(entries[index].point.Lat)
			return entryRow > row || (entryRow == row && entries[index].point.Lon > lon)
		})
	}
	return entries[countEntriesUpTo(box.West):countEntriesUpTo(box.East)]
}

// isUsableOn reports whether the snapshot was loaded on today. One loaded a day later also serves a
// request that arrived just before midnight.
func (snapshot *Snapshot) isUsableOn(today model.Date) bool {
	return snapshot.loadDate == today || snapshot.loadDate == today.AddDays(1)
}

// Area is a circle on the map.
type Area struct {
	Center       geo.Point
	RadiusMeters float64
}

// iterateVenues yields the venues inside area with their distances from its centre, in metres.
// For a nil area, it yields every venue with a distance of 0.
func (snapshot *Snapshot) iterateVenues(area *Area) iter.Seq2[*Venue, float64] {
	return func(yield func(*Venue, float64) bool) {
		if area == nil {
			for _, entry := range snapshot.venues {
				if !yield(entry.venue, 0) {
					return
				}
			}
			return
		}

		box := geo.NewBoxAround(area.Center, area.RadiusMeters)
		for row := getRow(box.South); row <= getRow(box.North); row++ {
			for _, entry := range snapshot.listRowEntries(row, box) {
				distance := geo.MeasureDistance(area.Center, entry.point)
				if distance <= area.RadiusMeters && !yield(entry.venue, distance) {
					return
				}
			}
		}
	}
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
