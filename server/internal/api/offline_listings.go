package api

import (
	"context"
	"io"
	"net/http"
	"time"

	"github.com/klauspost/compress/gzip"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/model"
)

const (
	offlineDaysAhead        = 7
	offlineCopyBuildTimeout = time.Minute
)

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
	lookUp := func() (*cachedJSON, bool) {
		if cached := s.bodies.offlineCopy.Load(); cached != nil && cached.revision >= snapshot.Revision && cached.today == today {
			return cached.body, true
		}
		return nil, false
	}
	build := func() (*cachedJSON, error) { return s.buildOfflineCopy(ctx, today) }
	return getOrBuildBody(ctx, s.bodies.offlineCopyBuilds, lookUp, build)
}

// buildOfflineCopy caches a copy of the latest snapshot, which also serves every request that is
// waiting. It may outlast the request's deadline, so that a slow build is not wasted.
func (s *Server) buildOfflineCopy(ctx context.Context, today model.Date) (*cachedJSON, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), offlineCopyBuildTimeout)
	defer cancel()
	snapshot, err := s.catalog.GetSnapshot(ctx, today)
	if err != nil {
		return nil, err
	}
	body, err := buildCachedJSON(gzip.DefaultCompression, func(writer io.Writer) error {
		return s.writeOfflineCopy(ctx, writer, snapshot, today)
	})
	if err == nil {
		s.bodies.offlineCopy.Store(&offlineCopy{revision: snapshot.Revision, today: today, body: body})
	}
	return body, err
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
