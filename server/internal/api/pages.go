package api

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/reminder"
	"hereabouts/server/internal/view"
)

// GetEventPage shows a published or cancelled event.
func (s *Server) GetEventPage(ctx context.Context, request GetEventPageRequestObject) (GetEventPageResponseObject, error) {
	event, err := s.store.GetPublicEvent(ctx, request.ID)
	if model.HasErrorCode(err, model.CodeNotFound) {
		return pageResponse{status: http.StatusNotFound, content: view.NewMissingEventPage()}, nil
	}
	if err != nil {
		return nil, err
	}
	return pageResponse{status: http.StatusOK, content: view.NewEventPage(s.links, event, model.ToLondonDate(s.now()))}, nil
}

// GetSignInPage offers to open a one-time link in the app. It never reads the token's challenge, so a
// mail scanner that opens the link consumes nothing.
func (s *Server) GetSignInPage(_ context.Context, request GetSignInPageRequestObject) (GetSignInPageResponseObject, error) {
	return pageResponse{status: http.StatusOK, content: view.NewSignInPage(request.Token), hasTokenInURL: true}, nil
}

// GetUnsubscribePage asks for confirmation, so a mail scanner that opens the link changes nothing.
func (s *Server) GetUnsubscribePage(ctx context.Context, request GetUnsubscribePageRequestObject) (GetUnsubscribePageResponseObject, error) {
	_, err := s.findSubscriber(ctx, request.Token)
	return newUnsubscribeResponse(view.NewUnsubscribePage(), err)
}

// Unsubscribe switches the member's reminder emails off.
func (s *Server) Unsubscribe(ctx context.Context, request UnsubscribeRequestObject) (UnsubscribeResponseObject, error) {
	userID, err := s.findSubscriber(ctx, request.Token)
	if err == nil {
		err = reminder.Unsubscribe(ctx, s.store, s.now(), userID)
	}
	return newUnsubscribeResponse(view.NewUnsubscribedPage(), err)
}

func (s *Server) findSubscriber(ctx context.Context, encodedToken string) (userID uuid.UUID, err error) {
	token, err := uuid.Parse(encodedToken)
	if err != nil {
		return uuid.Nil, model.NewError(model.CodeNotFound, "token is not an unsubscribe token")
	}
	return s.store.FindUserIDByUnsubscribeToken(ctx, token)
}

func newUnsubscribeResponse(content view.Content, err error) (pageResponse, error) {
	if model.HasErrorCode(err, model.CodeNotFound) {
		return pageResponse{status: http.StatusNotFound, content: view.NewInvalidUnsubscribePage(), hasTokenInURL: true}, nil
	}
	return pageResponse{status: http.StatusOK, content: content, hasTokenInURL: true}, err
}
