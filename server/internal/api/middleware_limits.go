package api

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"hereabouts/server/internal/model"
)

// ResponseGracePeriod is how long after an operation's deadline its response may still be written.
const ResponseGracePeriod = 20 * time.Second

const maxConcurrentRequests = 1000

// applyDeadline gives the request's context the operation's timeout. A disconnect does not cancel
// the context: the app abandons requests often, and pgx closes the connection of a cancelled query.
func applyDeadline(c *gin.Context) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(c.Request.Context()), getOperation(c).timeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// limitBody bounds the size of the request body and the time that its transfer may take. It runs
// after authentication, so that only an editor can hold a connection open for a long upload.
func limitBody(c *gin.Context) {
	operation := getOperation(c)
	if c.Request.ContentLength > operation.maxBodyBytes {
		abortWithProblem(c, &http.MaxBytesError{Limit: operation.maxBodyBytes})
		return
	}
	if c.Request.ContentLength != 0 {
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.maxBodyBytes)
	}
	if operation.timeout > DefaultTimeout {
		deadline, _ := c.Request.Context().Deadline()
		connection := http.NewResponseController(c.Writer)
		// On an error the connection is already closed, or keeps the server's shorter deadlines.
		_ = connection.SetReadDeadline(deadline)
		_ = connection.SetWriteDeadline(deadline.Add(ResponseGracePeriod))
	}
}

// limitConcurrency answers 503 at once while maxRequestCount handlers are running. The liveness
// check is exempt, since restarting a busy replica would add to the load on the others.
func limitConcurrency(maxRequestCount int) gin.HandlerFunc {
	semaphore := make(chan struct{}, maxRequestCount)
	return func(c *gin.Context) {
		if c.FullPath() == "/healthz" {
			return
		}
		select {
		case semaphore <- struct{}{}:
			defer func() { <-semaphore }()
			c.Next()
		default:
			abortWithProblem(c, &model.Error{
				Code: model.CodeUnavailable, Detail: "the server is overloaded", RetryAfter: time.Second,
			})
		}
	}
}
