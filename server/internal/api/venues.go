package api

import (
	"context"
	"math"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
)

// GetVenue implements StrictServerInterface.
func (s *Server) GetVenue(ctx context.Context, request GetVenueRequestObject) (GetVenueResponseObject, error) {
	today := model.ToLondonDate(s.now())
	searchDate, err := resolveSearchDate("date", request.Params.Date, today)
	if err != nil {
		return nil, err
	}
	venue, err := s.store.GetVenue(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	var events []model.Event
	if !venue.Archived {
		if events, err = s.store.ListUnendedVenueEvents(ctx, venue.ID, today); err != nil {
			return nil, err
		}
	}

	detail := VenueDetail{
		Venue:            toVenue(venue, today),
		CurrentEvents:    []Event{},
		UpcomingEvents:   []Event{},
		SearchDateEvents: []Event{},
		SearchDateHours:  venue.OpeningHours.ResolveDay(searchDate),
	}
	for _, event := range events {
		event.Venue = venue
		converted := toEvent(&event, today)
		if event.IsOn(today) {
			detail.CurrentEvents = append(detail.CurrentEvents, converted)
		} else {
			detail.UpcomingEvents = append(detail.UpcomingEvents, converted)
		}
		if event.IsOn(searchDate) {
			detail.SearchDateEvents = append(detail.SearchDateEvents, converted)
		}
	}
	return GetVenue200JSONResponse(detail), nil
}

// GetWalkingRoute implements StrictServerInterface.
func (s *Server) GetWalkingRoute(
	ctx context.Context, request GetWalkingRouteRequestObject,
) (GetWalkingRouteResponseObject, error) {
	venue, err := s.store.GetVenue(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	from, to := geo.Point{Lat: request.Params.Lat, Lon: request.Params.Lon}, geo.Point{Lat: venue.Lat, Lon: venue.Lon}
	distance := math.Round(geo.MeasureDistance(from, to)*100) / 100
	return GetWalkingRoute200JSONResponse{
		Path:            []Point{Point(from), Point(to)},
		DistanceMeters:  distance,
		DurationMinutes: geo.EstimateWalkingMinutes(distance),
	}, nil
}
