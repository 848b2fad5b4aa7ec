package api

import (
	"context"

	"hereabouts/server/internal/geo"
)

// ListNearbyVenues implements StrictServerInterface.
func (s *Server) ListNearbyVenues(
	ctx context.Context, request ListNearbyVenuesRequestObject,
) (ListNearbyVenuesResponseObject, error) {
	params := request.Params
	filter := toFilter(params.Kind, params.Free, params.Open, params.StepFree)
	snapshot, query, err := s.prepareVenueQuery(ctx, params.Date, filter)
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
