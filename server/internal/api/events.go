package api

import (
	"context"

	"github.com/google/uuid"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/model"
)

// GetEvent implements StrictServerInterface.
func (s *Server) GetEvent(ctx context.Context, request GetEventRequestObject) (GetEventResponseObject, error) {
	event, err := s.store.GetPublicEvent(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetEvent200JSONResponse(toEvent(event, model.ToLondonDate(s.now()))), nil
}

// loadMatchedEvents reads the full records of events that a snapshot matched. It leaves out an
// event that has been unpublished or moved since the snapshot was taken.
func (s *Server) loadMatchedEvents(ctx context.Context, matches []catalog.EventMatch) (map[uuid.UUID]*model.Event, error) {
	if len(matches) == 0 {
		return map[uuid.UUID]*model.Event{}, nil
	}
	ids, venuesByEventID := make([]uuid.UUID, len(matches)), make(map[uuid.UUID]*model.Venue, len(matches))
	for index, match := range matches {
		ids[index], venuesByEventID[match.Event.ID] = match.Event.ID, &match.Venue.Venue
	}
	events, err := s.store.ListPublishedEventsByID(ctx, ids)
	if err != nil {
		return nil, err
	}

	eventsByID := make(map[uuid.UUID]*model.Event, len(events))
	for index := range events {
		if event := &events[index]; event.VenueID == venuesByEventID[event.ID].ID {
			event.Venue = venuesByEventID[event.ID]
			eventsByID[event.ID] = event
		}
	}
	return eventsByID, nil
}
