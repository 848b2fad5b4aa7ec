package api

import (
	"context"

	"hereabouts/server/internal/store"
)

// ListFeedback pages through the feedback inbox.
func (s *Server) ListFeedback(ctx context.Context, request ListFeedbackRequestObject) (ListFeedbackResponseObject, error) {
	page, err := s.store.ListFeedback(ctx, store.NewPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return ListFeedback200JSONResponse{Items: convertEach(page.Items, toFeedback), NextCursor: page.NextCursor}, nil
}

// UpdateFeedback marks or unmarks feedback as handled.
func (s *Server) UpdateFeedback(ctx context.Context, request UpdateFeedbackRequestObject) (UpdateFeedbackResponseObject, error) {
	feedback, err := s.store.SetFeedbackHandled(ctx, request.ID, request.Body.Handled)
	if err != nil {
		return nil, err
	}
	return UpdateFeedback200JSONResponse(toFeedback(feedback)), nil
}
