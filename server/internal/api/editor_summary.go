package api

import "context"

// GetEditorSummary counts the editors' work.
func (s *Server) GetEditorSummary(ctx context.Context, _ GetEditorSummaryRequestObject) (GetEditorSummaryResponseObject, error) {
	summary, err := s.store.GetEditorSummary(ctx, s.now())
	if err != nil {
		return nil, err
	}
	return GetEditorSummary200JSONResponse(summary), nil
}
