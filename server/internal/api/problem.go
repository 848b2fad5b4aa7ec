package api

import (
	"context"
	"errors"
	"io"
	"net/http"
	"os"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"hereabouts/server/internal/model"
)

var statusByErrorCode = map[model.ErrorCode]int{
	model.CodeInvalidRequest:   http.StatusBadRequest,
	model.CodeWrongCode:        http.StatusBadRequest,
	model.CodeExpiredCode:      http.StatusBadRequest,
	model.CodeUsedCode:         http.StatusBadRequest,
	model.CodeTooManyAttempts:  http.StatusBadRequest,
	model.CodeEncodingRequired: http.StatusBadRequest,
	model.CodeUnreadableFile:   http.StatusBadRequest,
	model.CodeUnauthenticated:  http.StatusUnauthorized,
	model.CodeForbidden:        http.StatusForbidden,
	model.CodeNotFound:         http.StatusNotFound,
	model.CodeMethodNotAllowed: http.StatusMethodNotAllowed,
	model.CodeConflict:         http.StatusConflict,
	model.CodeTooLarge:         http.StatusRequestEntityTooLarge,
	model.CodeRateLimited:      http.StatusTooManyRequests,
	model.CodeInternal:         http.StatusInternalServerError,
	model.CodeMailUnavailable:  http.StatusServiceUnavailable,
	model.CodeUnavailable:      http.StatusServiceUnavailable,
}

// abortWithProblem answers with RFC 9457 problem details. The text of an error that is not a
// model.Error goes only to the log. A broken link to a web page gets a web page instead.
func abortWithProblem(c *gin.Context, err error) {
	domainError := toDomainError(err)
	status := statusByErrorCode[domainError.Code]
	if status >= http.StatusInternalServerError || c.Writer.Written() {
		_ = c.Error(err) // observeRequests logs it.
	}
	if c.Writer.Written() {
		// Closing the connection keeps the client from accepting a truncated body as complete.
		panic(http.ErrAbortHandler)
	}
	if isBrokenPageLink(c.Request, status) {
		abortWithBrokenLinkPage(c)
		return
	}

	retryAfterSeconds := ceilToSeconds(domainError.RetryAfter)
	if retryAfterSeconds > 0 {
		c.Header("Retry-After", strconv.Itoa(retryAfterSeconds))
	}
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.Writer.Header().Del("Content-Length")
	c.Writer.Header().Del("Content-Disposition")
	c.Header("Cache-Control", "no-store")
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, Problem{
		Title:             http.StatusText(status),
		Status:            status,
		Code:              domainError.Code,
		Detail:            domainError.Detail,
		Errors:            domainError.Fields,
		RetryAfterSeconds: retryAfterSeconds,
	})
}

func toDomainError(err error) *model.Error {
	if domainError, ok := errors.AsType[*model.Error](err); ok {
		return domainError
	}
	if limitError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return model.NewError(model.CodeTooLarge, "the request body must be at most %d bytes", limitError.Limit)
	}
	switch {
	case errors.Is(err, context.DeadlineExceeded), errors.Is(err, os.ErrDeadlineExceeded):
		return model.NewError(model.CodeUnavailable, "the request timed out")
	case errors.Is(err, io.ErrUnexpectedEOF):
		return model.NewError(model.CodeInvalidRequest, "the request body is truncated")
	default:
		return model.NewError(model.CodeInternal, "the server failed to handle the request")
	}
}

func ceilToSeconds(duration time.Duration) int {
	return int((duration + time.Second - 1) / time.Second)
}

func refuseUnknownPath(c *gin.Context) {
	abortWithProblem(c, model.NewError(model.CodeNotFound, "no operation has this path"))
}

func refuseUnknownMethod(c *gin.Context) {
	abortWithProblem(c, model.NewError(model.CodeMethodNotAllowed, "the path does not accept this method"))
}

// refuseUndecodableRequest handles a value that matches its schema but not the generated Go type.
func refuseUndecodableRequest(c *gin.Context, _ error) {
	abortWithProblem(c, model.NewError(model.CodeInvalidRequest, "the request has a value that cannot be decoded"))
}
