package api

import (
	"context"
	"io"
	"net/http"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/model"
)

const offlineDaysAhead = 7

func (body *cachedJSON) VisitGetOfflineListingsResponse(writer http.ResponseWriter) error {
	return body.visit(writer)
}

// GetOfflineListings implements StrictServerInterface.
func (s *Server) GetOfflineListings(
	ctx context.Context, _ GetOfflineListingsRequestObject,
) (GetOfflineListingsResponseObject, error) {
	today := model.ToLondonDate(s.now())
	snapshot, err := s.catalog.GetSnapshot(ctx, today)
	if err != nil {
		return nil, err
	}
	key := offlineCopyKey{revision: snapshot.Revision, today: today}
	return s.bodies.offlineCopies.getOrBuild(ctx, key, func() (*cachedJSON, error) {
		return buildCachedJSON(func(writer io.Writer) error { return s.writeOfflineCopy(ctx, writer, snapshot, today) })
	})
}

// writeOfflineCopy writes an OfflineListings. It reads and encodes the records in batches, since
// the whole copy would not fit in a replica's memory for a large catalogue.
func (s *Server) writeOfflineCopy(ctx context.Context, writer io.Writer, snapshot *catalog.Snapshot, today model.Date) error {
	dates := model.DateRange{First: today, Last: today.AddDays(offlineDaysAhead)}
	venueIDs, eventIDs := snapshot.ListIDs(dates)
	encoder := newOfflineEncoder(writer, dates, len(venueIDs)+len(eventIDs))

	encoder.writeText(`{"venues":[`)
	if err := s.store.VisitActiveVenues(ctx, venueIDs, encoder.writeVenue); err != nil {
		return err
	}
	encoder.writeText(`],"events":[`)
	if err := s.store.VisitPublishedEvents(ctx, eventIDs, encoder.writeEvent); err != nil {
		return err
	}
	encoder.writeText(`],"days":`)
	encoder.writeValue(encoder.listDays())
	encoder.writeText(`,"coverage":`)
	encoder.writeValue(listCoverageBoxes())
	encoder.writeText(`}`)
	return encoder.flush()
}
