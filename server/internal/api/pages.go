package api

import (
	"context"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/reminder"
	"hereabouts/server/internal/view"
)

const pageSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; " +
	"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

// GetEventPage implements GET /pages/events/{id}.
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

// GetSignInPage implements GET /pages/sign-in/{token}. It never reads the token's challenge, so a
// mail scanner that opens the link consumes nothing.
func (s *Server) GetSignInPage(_ context.Context, request GetSignInPageRequestObject) (GetSignInPageResponseObject, error) {
	return pageResponse{status: http.StatusOK, content: view.NewSignInPage(request.Token), hasTokenInURL: true}, nil
}

// GetUnsubscribePage implements GET /pages/unsubscribe/{token}.
func (s *Server) GetUnsubscribePage(ctx context.Context, request GetUnsubscribePageRequestObject) (GetUnsubscribePageResponseObject, error) {
	_, err := s.findSubscriber(ctx, request.Token)
	return newUnsubscribeResponse(view.NewUnsubscribePage(), err)
}

// Unsubscribe implements POST /pages/unsubscribe/{token}.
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

// isBrokenPageLink reports whether request is for a web page and failed with status because of its URL.
func isBrokenPageLink(request *http.Request, status int) bool {
	return strings.HasPrefix(request.URL.Path, "/pages/") && (status == http.StatusBadRequest || status == http.StatusNotFound)
}

func abortWithBrokenLinkPage(c *gin.Context) {
	c.Abort()
	page := pageResponse{status: http.StatusNotFound, content: view.NewBrokenLinkPage(), hasTokenInURL: true}
	if err := page.write(c.Writer); err != nil {
		_ = c.Error(err) // observeRequests logs it.
	}
}

// pageResponse is an HTML response. The generated ones cannot set a charset or security headers.
type pageResponse struct {
	status        int
	content       view.Content
	hasTokenInURL bool
}

func (page pageResponse) write(writer http.ResponseWriter) error {
	html, err := page.content.RenderHTML()
	if err != nil {
		return err
	}
	header := writer.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", pageSecurityPolicy)
	header.Set("Referrer-Policy", "no-referrer")
	if page.hasTokenInURL {
		header.Set("Cache-Control", "no-store")
		header.Set("X-Robots-Tag", "noindex")
	}
	writer.WriteHeader(page.status)
	_, err = io.WriteString(writer, html)
	return err
}

func (page pageResponse) VisitGetEventPageResponse(writer http.ResponseWriter) error {
	return page.write(writer)
}

func (page pageResponse) VisitGetSignInPageResponse(writer http.ResponseWriter) error {
	return page.write(writer)
}

func (page pageResponse) VisitGetUnsubscribePageResponse(writer http.ResponseWriter) error {
	return page.write(writer)
}

func (page pageResponse) VisitUnsubscribeResponse(writer http.ResponseWriter) error {
	return page.write(writer)
}
