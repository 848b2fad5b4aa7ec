package api

import (
	"context"

	"hereabouts/server/internal/auth"
)

// RequestSignInCode emails a code and a one-time link.
func (s *Server) RequestSignInCode(ctx context.Context, request RequestSignInCodeRequestObject) (RequestSignInCodeResponseObject, error) {
	if err := s.enforceIPLimit(ctx, auth.CodeRequestLimit); err != nil {
		return nil, err
	}
	challenge, err := s.auth.RequestChallenge(ctx, request.Body.Email)
	if err != nil {
		return nil, err
	}
	return RequestSignInCode200JSONResponse{ChallengeID: challenge.ID, ResendAfterSeconds: ceilToSeconds(challenge.ResendAfter)}, nil
}

// VerifySignInCode exchanges a code for a session.
func (s *Server) VerifySignInCode(ctx context.Context, request VerifySignInCodeRequestObject) (VerifySignInCodeResponseObject, error) {
	if err := s.enforceIPLimit(ctx, auth.VerificationLimit); err != nil {
		return nil, err
	}
	session, err := s.auth.VerifyCode(ctx, request.Body.ChallengeID, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return VerifySignInCode200JSONResponse{Token: session.Token, User: toUser(session.User)}, nil
}

// VerifySignInLink exchanges the token of a one-time link for a session.
func (s *Server) VerifySignInLink(ctx context.Context, request VerifySignInLinkRequestObject) (VerifySignInLinkResponseObject, error) {
	if err := s.enforceIPLimit(ctx, auth.VerificationLimit); err != nil {
		return nil, err
	}
	session, err := s.auth.VerifyLink(ctx, request.Body.Token)
	if err != nil {
		return nil, err
	}
	return VerifySignInLink200JSONResponse{Token: session.Token, User: toUser(session.User)}, nil
}

// SignOut revokes the request's session.
func (s *Server) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, s.store.DeleteSession(ctx, getCurrentSession(ctx).ID)
}

func (s *Server) enforceIPLimit(ctx context.Context, limit auth.IPLimit) error {
	return s.auth.EnforceIPLimit(ctx, limit, getGinContext(ctx).ClientIP())
}
