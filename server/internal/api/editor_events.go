package api

import (
	"context"

	"github.com/google/uuid"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

// ListEditorEvents pages through events of any status.
func (s *Server) ListEditorEvents(ctx context.Context, request ListEditorEventsRequestObject) (ListEditorEventsResponseObject, error) {
	params, today := request.Params, model.ToLondonDate(s.now())
	filter := toEventFilter(params, today)
	page, err := s.store.ListEditorEvents(ctx, filter, store.NewPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	items := convertEach(page.Items, func(event model.Event) Event { return toEvent(&event, today) })
	return ListEditorEvents200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// GetEditorEvent returns an event of any status.
func (s *Server) GetEditorEvent(ctx context.Context, request GetEditorEventRequestObject) (GetEditorEventResponseObject, error) {
	event, err := s.store.GetEvent(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetEditorEvent200JSONResponse(toEvent(event, model.ToLondonDate(s.now()))), nil
}

// CreateEvent stores an event or a series.
func (s *Server) CreateEvent(ctx context.Context, request CreateEventRequestObject) (CreateEventResponseObject, error) {
	body, now := request.Body, s.now()
	if body.StartDate == nil && body.Kind != model.KindSite {
		return nil, model.NewFieldError("startDate", "is required")
	}
	today := model.ToLondonDate(now)
	event := model.NewEvent()
	event.ID, event.StartDate = getOrGenerateID(body.ID), today
	assignEventFields(&event, &EventUpdate{
		VenueID: &body.VenueID, Title: &body.Title, Kind: &body.Kind, Status: body.Status,
		StartDate: body.StartDate, EndDate: body.EndDate, StartTime: body.StartTime, EndTime: body.EndTime,
		PriceType: body.PriceType, PriceNote: body.PriceNote, BookingURL: body.BookingURL,
		AccessFeatures: body.AccessFeatures, Description: body.Description, Photo: body.Photo,
	})
	if body.EndDate == nil {
		event.EndDate = event.StartDate
	}
	var repeat *editing.Repeat
	if body.Repeat != nil {
		repeat = &editing.Repeat{Weekdays: body.Repeat.Weekdays, Until: body.Repeat.Until}
	}
	created, err := editing.CreateEvent(ctx, s.store, now, event, repeat)
	if err != nil {
		return nil, err
	}
	return CreateEvent201JSONResponse(toEvent(created, today)), nil
}

// UpdateEvent edits an event or changes its status, alone or with its later occurrences.
func (s *Server) UpdateEvent(ctx context.Context, request UpdateEventRequestObject) (UpdateEventResponseObject, error) {
	body, now := request.Body, s.now()
	event, err := editing.UpdateEvent(ctx, s.store, now, request.ID, body.UpdatedAt, editing.EventEdit{
		Apply:                   func(event *model.Event) { assignEventFields(event, body) },
		IncludeLaterOccurrences: isEqualTo(body.Scope, SeriesScopeFollowing),
	})
	if err != nil {
		return nil, err
	}
	return UpdateEvent200JSONResponse(toEvent(event, model.ToLondonDate(now))), nil
}

// GetEventImpact counts what cancelling an event would affect.
func (s *Server) GetEventImpact(ctx context.Context, request GetEventImpactRequestObject) (GetEventImpactResponseObject, error) {
	event, err := s.store.GetEvent(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	eventIDs := []uuid.UUID{event.ID}
	if isEqualTo(request.Params.Scope, SeriesScopeFollowing) {
		occurrences, err := s.store.ListLaterOccurrences(ctx, event)
		if err != nil {
			return nil, err
		}
		for _, occurrence := range occurrences {
			eventIDs = append(eventIDs, occurrence.ID)
		}
	}
	impact, err := s.store.GetEventsImpact(ctx, eventIDs, model.ToLondonDate(s.now()))
	if err != nil {
		return nil, err
	}
	return GetEventImpact200JSONResponse(impact), nil
}

func toEventFilter(params ListEditorEventsParams, today model.Date) store.EventFilter {
	filter := store.EventFilter{Text: toTextFilter(params.Q), VenueID: params.VenueID, Status: params.Status}
	if isEqualTo(params.Period, EventPeriodCurrent) {
		filter.NotEndedOn = &today
	}
	if isEqualTo(params.Period, EventPeriodPast) {
		filter.EndedBefore = &today
	}
	return filter
}

func assignEventFields(event *model.Event, body *EventUpdate) {
	assignIfPresent(&event.VenueID, body.VenueID)
	assignIfPresent(&event.Title, body.Title)
	assignIfPresent(&event.Kind, body.Kind)
	assignIfPresent(&event.StartDate, body.StartDate)
	assignIfPresent(&event.EndDate, body.EndDate)
	assignNullable(&event.StartTime, body.StartTime)
	assignNullable(&event.EndTime, body.EndTime)
	assignIfPresent(&event.PriceType, body.PriceType)
	assignNullableText(&event.PriceNote, body.PriceNote)
	assignNullableText(&event.BookingURL, body.BookingURL)
	assignIfPresent(&event.AccessFeatures, body.AccessFeatures)
	assignIfPresent(&event.Description, body.Description)
	assignNullable(&event.Photo, body.Photo)
	assignIfPresent(&event.Status, body.Status)
}
