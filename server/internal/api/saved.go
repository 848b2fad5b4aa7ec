package api

import (
	"context"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/reminder"
)

// ListSavedEvents lists the member's saved events by start.
func (s *Server) ListSavedEvents(ctx context.Context, _ ListSavedEventsRequestObject) (ListSavedEventsResponseObject, error) {
	saves, err := s.store.ListSavedEventsOfUser(ctx, getCurrentUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	today := model.ToLondonDate(s.now())
	items := convertEach(saves, func(saved model.SavedEvent) SavedEvent { return toSavedEvent(&saved, today) })
	return ListSavedEvents200JSONResponse{Items: items}, nil
}

// SaveEvent saves an event or changes its reminder.
func (s *Server) SaveEvent(ctx context.Context, request SaveEventRequestObject) (SaveEventResponseObject, error) {
	var choice *model.ReminderChoice
	if request.Body != nil {
		choice = request.Body.Reminder
	}
	now := s.now()
	saved, err := reminder.SaveEvent(ctx, s.store, now, getCurrentUser(ctx).ID, request.EventID, choice)
	if err != nil {
		return nil, err
	}
	return SaveEvent200JSONResponse(toSavedEvent(saved, model.ToLondonDate(now))), nil
}

// UnsaveEvent unsaves an event, and succeeds when it was not saved.
func (s *Server) UnsaveEvent(ctx context.Context, request UnsaveEventRequestObject) (UnsaveEventResponseObject, error) {
	if err := s.store.DeleteSavedEvent(ctx, getCurrentUser(ctx).ID, request.EventID); err != nil {
		return nil, err
	}
	return UnsaveEvent204Response{}, nil
}

// toSavedEvent converts a save whose Event is set. NextEmailAt ignores a change notice, which may
// never be sent.
func toSavedEvent(saved *model.SavedEvent, today model.Date) SavedEvent {
	return SavedEvent{
		Event:              toEvent(saved.Event, today),
		Reminder:           saved.Reminder,
		StartReminderState: saved.Schedule.Start.State,
		EndReminderState:   saved.Schedule.End.State,
		NextEmailAt:        saved.Schedule.FindNextAttempt(model.ReminderKinds),
		CreatedAt:          saved.CreatedAt,
	}
}
