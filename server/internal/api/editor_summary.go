package api

import (
	"context"

	"hereabouts/server/internal/model"
)

// GetEditorSummary counts the editors' work.
func (s *Server) GetEditorSummary(ctx context.Context, _ GetEditorSummaryRequestObject) (GetEditorSummaryResponseObject, error) {
	now := s.now()
	summary, err := s.store.GetEditorSummary(ctx, now)
	if err != nil {
		return nil, err
	}
	today := model.ToLondonDate(now)
	snapshot, err := s.catalog.GetSnapshot(ctx, today)
	if err != nil {
		return nil, err
	}
	return GetEditorSummary200JSONResponse{
		VenueCount:             summary.VenueCount,
		OnTodayCount:           snapshot.CountEvents(today),
		DraftCount:             summary.DraftCount,
		UnlistedVenueCount:     summary.UnlistedVenueCount,
		ActiveNewsCount:        summary.ActiveNewsCount,
		UnhandledFeedbackCount: summary.UnhandledFeedbackCount,
	}, nil
}
