package api

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"hereabouts/server/internal/auth"
	"hereabouts/server/internal/model"
)

// SendFeedback implements StrictServerInterface.
func (s *Server) SendFeedback(ctx context.Context, request SendFeedbackRequestObject) (SendFeedbackResponseObject, error) {
	// Get fails only for an absent or null field, for which it returns "".
	venueName, _ := request.Body.VenueName.Get()
	replyEmail, _ := request.Body.ReplyEmail.Get()
	feedback := model.Feedback{
		ID:        uuid.New(),
		Type:      request.Body.Type,
		Message:   strings.TrimSpace(request.Body.Message),
		VenueName: strings.TrimSpace(venueName),
		CreatedAt: s.now(),
	}
	err := feedback.Validate()
	if err != nil {
		return nil, err
	}
	if user := getCurrentUser(ctx); user != nil {
		feedback.UserID, feedback.ReplyEmail = &user.ID, user.Email
	} else if strings.TrimSpace(replyEmail) != "" {
		if feedback.ReplyEmail, err = model.NormalizeEmail("replyEmail", replyEmail); err != nil {
			return nil, err
		}
	}

	if err := s.enforceIPLimit(ctx, auth.FeedbackLimit); err != nil {
		return nil, err
	}
	return SendFeedback201JSONResponse(toFeedback(&feedback)), s.store.CreateFeedback(ctx, &feedback)
}

func toFeedback(feedback *model.Feedback) Feedback {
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
