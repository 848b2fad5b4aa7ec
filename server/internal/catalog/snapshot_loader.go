package catalog

import (
	"bytes"
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// snapshotLoader builds a snapshot from the previous one and the venues that have changed since.
type snapshotLoader struct {
	snapshot     Snapshot
	keptEntries  []positionEntry
	loadedVenues map[uuid.UUID]*Venue
}

// loadSnapshot reloads the venues that changed after previous. On a new day it reloads them all,
// which drops the events that have ended and the words that are no longer used.
func loadSnapshot(ctx context.Context, db *store.Store, previous *Snapshot, today model.Date) (*Snapshot, error) {
	loader := snapshotLoader{snapshot: Snapshot{Revision: previous.Revision + 1, loadDate: today}}
	var sinceVersion int64
	if previous.isUsableOn(today) {
		sinceVersion, loader.snapshot.loadDate = previous.version, previous.loadDate
	}

	addChanges := func(changes store.CatalogChanges) { loader.addChanges(previous, changes) }
	minEndDate := loader.snapshot.loadDate.AddDays(-1)
	if err := db.ReadCatalog(ctx, sinceVersion, minEndDate, addChanges, loader.addEvent); err != nil {
		return nil, err
	}
	return loader.buildSnapshot(), nil
}

func (loader *snapshotLoader) addChanges(previous *Snapshot, changes store.CatalogChanges) {
	loader.snapshot.version = changes.Version
	if changes.IsFull {
		loader.snapshot.vocabulary = newVocabulary()
	} else {
		loader.snapshot.vocabulary = previous.vocabulary
		loader.keptEntries = omitVenues(previous.venues, changes.VenueIDs)
	}

	loader.loadedVenues = make(map[uuid.UUID]*Venue, len(changes.Venues))
	for _, record := range changes.Venues {
		venue := &Venue{Venue: record}
		for _, name := range append([]string{record.Name}, record.OtherNames...) {
			venue.names = append(venue.names, loader.snapshot.vocabulary.indexName(name))
		}
		loader.loadedVenues[record.ID] = venue
	}
}

func omitVenues(entries []positionEntry, ids []uuid.UUID) []positionEntry {
	isOmitted := make(map[uuid.UUID]bool, len(ids))
	for _, id := range ids {
		isOmitted[id] = true
	}
	return slices.DeleteFunc(slices.Clone(entries), func(entry positionEntry) bool { return isOmitted[entry.venue.ID] })
}

func (loader *snapshotLoader) addEvent(event *model.Event) {
	venue, isActive := loader.loadedVenues[event.VenueID]
	if !isActive {
		return
	}
	venue.events = append(venue.events, Event{
		ID:         event.ID,
		Dates:      event.GetRunDates(),
		StartTime:  event.StartTime,
		endTime:    event.EndTime,
		seriesID:   event.SeriesID,
		kind:       model.EventKinds[slices.Index(model.EventKinds, event.Kind)], // Shares one string.
		titleWords: loader.snapshot.vocabulary.indexWords(model.SplitName(event.Title)),
		isFree:     event.PriceType == model.PriceFree,
	})
}

func (loader *snapshotLoader) buildSnapshot() *Snapshot {
	entries := loader.keptEntries
	for _, venue := range loader.loadedVenues {
		venue.events = slices.Clone(venue.events) // Drops the spare capacity.
		slices.SortFunc(venue.events, func(a, b Event) int { return compareByStart(&a, &b) })
		entries = append(entries, positionEntry{point: geo.Point{Lat: venue.Lat, Lon: venue.Lon}, venue: venue})
	}
	// The order is total, so every replica encodes the same bytes and sends the same ETag.
	slices.SortFunc(entries, func(a, b positionEntry) int {
		if order := cmp.Compare(a.point.Lat, b.point.Lat); order != 0 {
			return order
		}
		return compareIDs(a.venue.ID, b.venue.ID)
	})

	snapshot := loader.snapshot
	snapshot.venues, snapshot.words = entries, snapshot.vocabulary.words
	return &snapshot
}

func compareByStart(a, b *Event) int {
	if order := a.Dates.First.Compare(b.Dates.First); order != 0 {
		return order
	}
	return cmp.Or(cmp.Compare(a.getStartMinute(), b.getStartMinute()), compareIDs(a.ID, b.ID))
}

func compareIDs(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) }
