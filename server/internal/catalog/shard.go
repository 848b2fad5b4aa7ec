package catalog

import (
	"github.com/google/uuid"

	"hereabouts/server/internal/model"
)

// Shard is a subset of a snapshot's venues, chosen by ID.
type Shard struct {
	Version ShardVersion
	venues  []*Venue
}

// ShardVersion is equal in two snapshots only if the shard's venues and their events are unchanged:
// an added or edited venue has a new load serial, and a removed one lowers the count.
type ShardVersion struct {
	maxLoadSerial int64
	venueCount    int
}

// ListShards divides the venues into shardCount shards, at most 256. A venue never changes its shard.
func (snapshot *Snapshot) ListShards(shardCount int) []Shard {
	shards := make([]Shard, shardCount)
	for venue := range snapshot.iterateVenues(nil) {
		shard := &shards[int(venue.ID[len(venue.ID)-1])%shardCount]
		shard.venues = append(shard.venues, venue)
		shard.Version = ShardVersion{max(shard.Version.maxLoadSerial, venue.loadSerial), len(shard.venues)}
	}
	return shards
}

// IsEmpty reports whether the shard has no venues.
func (shard Shard) IsEmpty() bool { return len(shard.venues) == 0 }

// ListIDs returns the IDs of the shard's venues, and of their events that are on during any of dates.
func (shard Shard) ListIDs(dates model.DateRange) (venueIDs, eventIDs []uuid.UUID) {
	for _, venue := range shard.venues {
		venueIDs = append(venueIDs, venue.ID)
		for event := range venue.iterateEvents(dates) {
			eventIDs = append(eventIDs, event.ID)
		}
	}
	return venueIDs, eventIDs
}
