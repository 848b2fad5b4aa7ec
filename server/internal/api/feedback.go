package api

import (
	"context"
	"strings"

	"hereabouts/server/internal/auth"
	"hereabouts/server/internal/model"
)

// SendFeedback stores a guest's or a member's message for the editors.
func (s *Server) SendFeedback(ctx context.Context, request SendFeedbackRequestObject) (SendFeedbackResponseObject, error) {
	body := request.Body
	feedback := model.Feedback{
		Type:      body.Type,
		Message:   strings.TrimSpace(body.Message),
		VenueName: strings.TrimSpace(body.VenueName.GetOrEmpty()),
		CreatedAt: s.now(),
	}
	err := feedback.Validate()
	if err != nil {
		return nil, err
	}
	if user := getCurrentUser(ctx); user != nil {
		feedback.UserID, feedback.ReplyEmail = &user.ID, user.Email
	} else if replyEmail := body.ReplyEmail.GetOrEmpty(); strings.TrimSpace(replyEmail) != "" {
		if feedback.ReplyEmail, err = model.NormalizeEmail("replyEmail", replyEmail); err != nil {
			return nil, err
		}
	}
	feedback.ID = feedback.DeriveID(getOrGenerateID(body.IdempotencyKey))

	if err := s.enforceIPLimit(ctx, auth.FeedbackLimit); err != nil {
		return nil, err
	}
	if err := s.store.CreateFeedback(ctx, &feedback); err != nil {
		return nil, err
	}
	return SendFeedback201JSONResponse(toFeedback(feedback)), nil
}

func toFeedback(feedback model.Feedback) Feedback {
	return Feedback{
		ID:         feedback.ID,
		UserID:     feedback.UserID,
		Type:       feedback.Type,
		Message:    feedback.Message,
		VenueName:  feedback.VenueName,
		ReplyEmail: feedback.ReplyEmail,
		Handled:    feedback.Handled,
		CreatedAt:  feedback.CreatedAt,
	}
}
