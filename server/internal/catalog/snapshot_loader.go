package catalog

import (
	"bytes"
	"cmp"
	"context"
	"maps"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

const loadTimeout = 2 * time.Minute

// loadCount numbers the loads of this process.
var loadCount atomic.Int64

// snapshotLoader builds a snapshot from the previous one and the venues that have changed since.
type snapshotLoader struct {
	serial       int64
	snapshot     Snapshot
	keptEntries  []positionEntry
	loadedVenues map[uuid.UUID]*Venue
}

// loadSnapshot reloads the venues that changed after previous, or all of them when previous is not
// usable on today.
func loadSnapshot(ctx context.Context, db *store.Store, previous *Snapshot, today model.Date) (*Snapshot, error) {
	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()
	loader := snapshotLoader{serial: loadCount.Add(1), snapshot: Snapshot{Revision: previous.Revision + 1, loadDate: today}}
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
		loader.loadedVenues[record.ID] = &Venue{Venue: record}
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
	titleOffset := len(venue.titleWords)
	venue.titleWords = loader.snapshot.vocabulary.appendWordIDs(venue.titleWords, model.SplitName(event.Title))
	venue.events = append(venue.events, Event{
		ID:          event.ID,
		Dates:       event.GetRunDates(),
		seriesID:    *cmp.Or(event.SeriesID, &uuid.Nil),
		titleOffset: int32(titleOffset),
		titleLength: int16(len(venue.titleWords) - titleOffset),
		startMinute: toOptionalMinute(event.StartTime),
		endMinute:   toOptionalMinute(event.EndTime),
		kindIndex:   int8(slices.Index(model.EventKinds, event.Kind)),
		isFree:      event.PriceType == model.PriceFree,
	})
}

func (loader *snapshotLoader) buildSnapshot() *Snapshot {
	entries := loader.keptEntries
	// Allocating in order of position puts the data of neighbouring venues together in memory.
	for _, loaded := range slices.SortedFunc(maps.Values(loader.loadedVenues), compareByPosition) {
		entries = append(entries, newPositionEntry(loader.compactVenue(loaded)))
	}
	slices.SortFunc(entries, func(a, b positionEntry) int {
		if order := a.key.compare(b.key); order != 0 {
			return order // Most comparisons end here, without reading the venues.
		}
		return compareByPosition(a.venue, b.venue)
	})

	snapshot := loader.snapshot
	snapshot.venues, snapshot.words = entries, snapshot.vocabulary.words
	return &snapshot
}

// compactVenue returns a complete copy of a loaded venue, without spare capacity.
func (loader *snapshotLoader) compactVenue(loaded *Venue) *Venue {
	venue := &Venue{Venue: loaded.Venue, events: slices.Clone(loaded.events), titleWords: slices.Clone(loaded.titleWords)}
	slices.SortFunc(venue.events, func(a, b Event) int { return compareByStart(&a, &b) })
	if hours := loaded.OpeningHours; hours != nil {
		venue.hours = model.OpeningHours{Weekly: slices.Clone(hours.Weekly), Exceptions: slices.Clone(hours.Exceptions)}
		venue.OpeningHours = &venue.hours
	}
	for _, name := range append([]string{venue.Name}, venue.OtherNames...) {
		venue.names = append(venue.names, loader.snapshot.vocabulary.indexName(name))
	}
	venue.encoded, venue.loadSerial = encodeVenue(&venue.Venue), loader.serial
	return venue
}

// compareByPosition is a total order, so every replica encodes the same bytes and sends the same ETag.
func compareByPosition(a, b *Venue) int {
	return cmp.Or(toPositionKey(a.getPoint()).compare(toPositionKey(b.getPoint())), compareIDs(a.ID, b.ID))
}

func compareByStart(a, b *Event) int {
	if order := a.Dates.First.Compare(b.Dates.First); order != 0 {
		return order
	}
	return cmp.Or(cmp.Compare(a.startMinute, b.startMinute), compareIDs(a.ID, b.ID))
}

func compareIDs(a, b uuid.UUID) int { return bytes.Compare(a[:], b[:]) }
