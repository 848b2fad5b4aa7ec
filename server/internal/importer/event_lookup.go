package importer

import (
	"context"

	"github.com/google/uuid"

	"hereabouts/server/internal/importer/cell"
	"hereabouts/server/internal/importer/column"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// loadEvents returns the stored events that findEvent or planCalendarCancellations can match, and
// indexes their venues.
func (p *eventPlanner) loadEvents(ctx context.Context, db *store.Store) ([]*model.Event, error) {
	var lookup store.EventLookup
	for r := range p.source.iterateRows() {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		addIDsToLookup(&lookup, r.getText(column.CatalogID), r.getText(column.ExternalID))
		p.addStartToLookup(&lookup, r)
	}
	for _, entry := range p.source.calendarEntries {
		if entry.UID != "" {
			lookup.ExternalIDPrefixes = append(lookup.ExternalIDPrefixes, entry.UID+occurrenceSeparator)
		}
		if !hasRows(entry) {
			addIDsToLookup(&lookup, "", entry.UID)
		}
	}
	events, err := db.LookUpEvents(ctx, lookup)
	if err != nil {
		return nil, err
	}

	venueIDs := make([]uuid.UUID, len(events))
	for index, event := range events {
		venueIDs[index] = event.VenueID
	}
	return events, p.venues.loadByID(ctx, db, venueIDs)
}

func addIDsToLookup(lookup *store.EventLookup, catalogID, externalID string) {
	for _, id := range []uuid.UUID{parseUUID(catalogID), parseUUID(externalID)} {
		if id != uuid.Nil {
			lookup.IDs = append(lookup.IDs, id)
		}
	}
	if externalID != "" && model.IsStorableText(externalID) { // PostgreSQL would refuse the whole query.
		lookup.ExternalIDs = append(lookup.ExternalIDs, externalID)
	}
}

// addStartToLookup selects the events that can have the row's eventKey, whatever their titles.
func (p *eventPlanner) addStartToLookup(lookup *store.EventLookup, r *row) {
	venue := p.findVenue(r)
	if venue == nil {
		return
	}
	if kind, _ := parseOrWarn(r, column.Kind, cell.Kinds.Parse); kind == model.KindSite {
		lookup.SiteVenueIDs = append(lookup.SiteVenueIDs, venue.ID)
	} else if start, ok := parseOrRefuse(r, column.StartDate, r.source.parseDateTime); ok {
		lookup.Starts = append(lookup.Starts, store.VenueDate{VenueID: venue.ID, Date: start.Date})
	}
}
