package api

import (
	"context"

	"hereabouts/server/internal/model"
)

// SearchCatalog implements StrictServerInterface.
func (s *Server) SearchCatalog(ctx context.Context, request SearchCatalogRequestObject) (SearchCatalogResponseObject, error) {
	today := model.ToLondonDate(s.now())
	snapshot, err := s.catalog.GetSnapshot(ctx, today)
	if err != nil {
		return nil, err
	}
	results := snapshot.Search(request.Params.Q, today)
	eventsByID, err := s.loadMatchedEvents(ctx, results.Events)
	if err != nil {
		return nil, err
	}

	response := SearchCatalog200JSONResponse{Venues: []VenueSummary{}, Events: []Event{}}
	for _, venue := range results.Venues {
		response.Venues = append(response.Venues, toVenueSummary(&venue.Venue, today))
	}
	for _, match := range results.Events {
		record, isLoaded := eventsByID[match.Event.ID]
		if !isLoaded {
			continue
		}
		event := toEvent(record, today)
		for _, later := range match.ListLaterOccurrences() {
			occurrence := Occurrence{ID: later.ID, StartDate: later.Dates.First, StartTime: later.GetStartTime()}
			event.LaterOccurrences = append(event.LaterOccurrences, occurrence)
		}
		response.Events = append(response.Events, event)
	}
	return response, nil
}
