package api

import (
	"context"

	"github.com/google/uuid"

	"hereabouts/server/internal/editing"
	"hereabouts/server/internal/model"
)

// maxBatchSize is the maxItems of EventBatch.eventIds in openapi.yaml.
const maxBatchSize = 100_000

// ListDraftIDs lists the ids of the drafts that match a filter, as many as fit in one batch.
func (s *Server) ListDraftIDs(ctx context.Context, request ListDraftIDsRequestObject) (ListDraftIDsResponseObject, error) {
	params := request.Params
	filter := toEventFilter(ListEditorEventsParams{
		Q: params.Q, VenueID: params.VenueID, Period: params.Period, Status: new(model.StatusDraft),
	}, model.ToLondonDate(s.now()))
	ids, err := s.store.ListEventIDs(ctx, filter, maxBatchSize)
	if err != nil {
		return nil, err
	}
	return ListDraftIDs200JSONResponse{Ids: ids}, nil
}

// DeleteEvent deletes a draft.
func (s *Server) DeleteEvent(ctx context.Context, request DeleteEventRequestObject) (DeleteEventResponseObject, error) {
	if err := editing.DeleteDrafts(ctx, s.store, []uuid.UUID{request.ID}); err != nil {
		return nil, err
	}
	return DeleteEvent204Response{}, nil
}

// ApplyEventBatch publishes or deletes a selection of drafts.
func (s *Server) ApplyEventBatch(ctx context.Context, request ApplyEventBatchRequestObject) (ApplyEventBatchResponseObject, error) {
	var err error
	switch request.Body.Action {
	case EventBatchActionPublish:
		err = editing.PublishDrafts(ctx, s.store, s.now(), request.Body.EventIds)
	case EventBatchActionDelete:
		err = editing.DeleteDrafts(ctx, s.store, request.Body.EventIds)
	}
	if err != nil {
		return nil, err
	}
	return ApplyEventBatch204Response{}, nil
}
