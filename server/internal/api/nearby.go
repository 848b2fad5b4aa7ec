package api

import (
	"context"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/geo"
)

// ListNearbyVenues implements StrictServerInterface.
func (s *Server) ListNearbyVenues(
	ctx context.Context, request ListNearbyVenuesRequestObject,
) (ListNearbyVenuesResponseObject, error) {
	params := request.Params
	filter := toFilter(params.Kind, params.Free, params.Open, params.StepFree)
	query, err := toVenueQuery(params.Date, filter, catalog.NewMoment(s.now()))
	if err != nil {
		return nil, err
	}
	snapshot, err := s.catalog.GetSnapshot(ctx, query.Now.Date)
	if err != nil {
		return nil, err
	}

	area := toArea(params.Lat, params.Lon, params.Radius)
	return &nearbyResponse{
		matches:          snapshot.ListNearbyVenues(query, area),
		date:             query.Date,
		isInsideCoverage: geo.IsInsideCoverage(area.Center),
	}, nil
}
