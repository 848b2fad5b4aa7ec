package api

import (
	"context"
	"math"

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
	matches := snapshot.ListNearbyVenues(query, area)
	venues := make([]NearbyVenue, len(matches))
	for index, match := range matches {
		venues[index] = NearbyVenue{
			ID:             match.Venue.ID,
			Name:           match.Venue.Name,
			Category:       match.Venue.Category,
			Lat:            match.Venue.Lat,
			Lon:            match.Venue.Lon,
			DistanceMeters: roundToCentimeters(match.DistanceMeters),
			EventCount:     match.EventCount,
			FirstStartTime: match.FirstStartTime,
			Hours:          match.Venue.OpeningHours.ResolveDay(query.Date),
		}
	}
	return ListNearbyVenues200JSONResponse{Venues: venues, InsideCoverage: geo.IsInsideCoverage(area.Center)}, nil
}

func roundToCentimeters(meters float64) float64 { return math.Round(meters*100) / 100 }
