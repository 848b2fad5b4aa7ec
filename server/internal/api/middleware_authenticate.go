package api

import (
	"context"
	"strings"

	"github.com/gin-gonic/gin"

	"hereabouts/server/internal/auth"
	"hereabouts/server/internal/model"
)

// authenticate enforces the operation's access level and stores the session for getCurrentSession.
func (s *Server) authenticate(c *gin.Context) {
	access, authorization := getOperation(c).access, c.GetHeader("Authorization")
	if access == accessPublic || (access == accessGuestOrMember && authorization == "") {
		return
	}
	scheme, token, _ := strings.Cut(authorization, " ")
	if !strings.EqualFold(scheme, "Bearer") {
		abortWithProblem(c, model.NewError(model.CodeUnauthenticated, "the operation needs a Bearer session token"))
		return
	}
	session, err := s.auth.Authenticate(c.Request.Context(), token)
	if err != nil {
		abortWithProblem(c, err)
		return
	}
	if session.Token != token {
		c.Header("X-Session-Token", session.Token)
	}
	if access == accessEditor && !session.User.IsEditor {
		abortWithProblem(c, model.NewError(model.CodeForbidden, "the operation needs the editor flag"))
		return
	}
	c.Set(sessionKey, session)
}

func getGinContext(ctx context.Context) *gin.Context { return ctx.Value(gin.ContextKey).(*gin.Context) }

// getCurrentSession returns the session of a handler's request, or nil for a guest.
func getCurrentSession(ctx context.Context) *auth.Session {
	value, _ := getGinContext(ctx).Get(sessionKey)
	session, _ := value.(*auth.Session)
	return session
}

// getCurrentUser returns the member who made a handler's request, or nil for a guest.
func getCurrentUser(ctx context.Context) *model.User {
	if session := getCurrentSession(ctx); session != nil {
		return &session.User
	}
	return nil
}
