package api

import (
	"context"
	"net/http"
	"time"

	"hereabouts/server/internal/model"
)

const offlineCopyBuildTimeout = time.Minute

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
		cached := s.bodies.offlineCopy.Load()
		return cached.body, cached.revision >= snapshot.Revision && cached.today == today
	}
	build := func() (*cachedJSON, error) { return s.refreshOfflineCopy(ctx, today) }
	return getOrBuildBody(ctx, s.bodies.offlineCopyBuilds, lookUp, build)
}

// refreshOfflineCopy caches a copy of the latest snapshot, which also serves every request that is
// waiting. It may outlast the request's deadline, so that a slow build is not wasted.
func (s *Server) refreshOfflineCopy(ctx context.Context, today model.Date) (*cachedJSON, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), offlineCopyBuildTimeout)
	defer cancel()
	snapshot, err := s.catalog.GetSnapshot(ctx, today)
	if err != nil {
		return nil, err
	}
	built, err := s.buildOfflineCopy(ctx, snapshot, today, s.bodies.offlineCopy.Load())
	if err != nil {
		return nil, err
	}
	s.bodies.offlineCopy.Store(built)
	return built.body, nil
}
