package importer

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/store"
)

// venueReferences holds each text by which a file can refer to a venue, in the forms that are compared.
type venueReferences struct {
	texts    map[string]bool
	ids      map[uuid.UUID]bool
	nameKeys map[string]bool
}

// loadVenues indexes the stored venues that the file refers to by any id or name. Only Go can compute
// a name's key, so it scans the keys of every venue, and then reads the matches in full.
func loadVenues(ctx context.Context, db *store.Store, source *source) (*venueIndex, error) {
	references := collectVenueReferences(source)
	var ids []uuid.UUID
	err := db.VisitVenueKeys(ctx, func(keys store.VenueKeys) {
		if references.includesVenue(keys) {
			ids = append(ids, keys.ID)
		}
	})
	if err != nil {
		return nil, err
	}
	index := newVenueIndex()
	return index, index.loadByID(ctx, db, ids)
}

func collectVenueReferences(source *source) venueReferences {
	references := venueReferences{map[string]bool{}, map[uuid.UUID]bool{}, map[string]bool{}}
	references.addText(source.options.Venue)
	for r := range source.iterateRows() {
		if source.subject == SubjectVenues {
			references.addText(r.getLine(column.Name))
			references.addText(r.getText(column.ExternalID))
			references.addText(r.getText(column.CatalogID))
		} else {
			name, _ := splitVenueText(r.getText(column.Venue))
			references.addText(name)
			references.addText(r.getText(column.Venue))
			references.addText(r.getText(column.VenueID))
		}
	}
	return references
}

func (references venueReferences) addText(text string) {
	if text != "" && !references.texts[text] {
		references.texts[text], references.ids[parseUUID(text)], references.nameKeys[toNameKey(text)] = true, true, true
	}
}

func (references venueReferences) includesVenue(keys store.VenueKeys) bool {
	includesName := func(name string) bool { return references.nameKeys[toNameKey(name)] }
	return references.ids[keys.ID] || references.texts[keys.ExternalID] ||
		includesName(keys.Name) || slices.ContainsFunc(keys.OtherNames, includesName)
}

// loadByID indexes the stored venues with ids, except those that are indexed already.
func (index *venueIndex) loadByID(ctx context.Context, db *store.Store, ids []uuid.UUID) error {
	venues, err := db.ListVenuesByID(ctx, slices.DeleteFunc(ids, func(id uuid.UUID) bool { return index.byID[id] != nil }))
	for offset := range venues {
		index.addVenue(&venues[offset])
	}
	return err
}
