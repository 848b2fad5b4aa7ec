package catalog

import (
	"cmp"
	"iter"
	"math"
	"sort"

	"hereabouts/server/internal/geo"
)

// Area is a circle on the map.
type Area struct {
	Center       geo.Point
	RadiusMeters float64
}

// positionEntry repeats a venue's position so that a scan by position reads contiguous memory.
type positionEntry struct {
	key    positionKey
	vector geo.Vector
	venue  *Venue
}

// positionKey orders points by row and then from west to east, which keeps neighbours together.
type positionKey struct {
	row int
	lon float64
}

func newPositionEntry(venue *Venue) positionEntry {
	return positionEntry{key: toPositionKey(venue.getPoint()), vector: venue.getPoint().ToVector(), venue: venue}
}

func toPositionKey(point geo.Point) positionKey { return positionKey{getRow(point.Lat), point.Lon} }

// getRow returns the index of the band of latitudes, about 330 m high, that contains lat.
func getRow(lat float64) int {
	const rowHeightDegrees = 0.003
	return int(math.Floor(lat / rowHeightDegrees))
}

func (key positionKey) compare(other positionKey) int {
	if key.row != other.row {
		return cmp.Compare(key.row, other.row)
	}
	return cmp.Compare(key.lon, other.lon)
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

		center, box := area.Center.ToVector(), geo.NewBoxAround(area.Center, area.RadiusMeters)
		for row := getRow(box.South); row <= getRow(box.North); row++ {
			for _, entry := range snapshot.venues[snapshot.findEntry(row, box.West):snapshot.findEntry(row, box.East)] {
				distance := center.MeasureDistance(entry.vector)
				if distance <= area.RadiusMeters && !yield(entry.venue, distance) {
					return
				}
			}
		}
	}
}

// findEntry returns the index of the first entry that is east of lon in row, or is in a later row.
func (snapshot *Snapshot) findEntry(row int, lon float64) int {
	return sort.Search(len(snapshot.venues), func(index int) bool {
		return snapshot.venues[index].key.compare(positionKey{row, lon}) > 0
	})
}
