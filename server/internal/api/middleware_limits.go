package api

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"

	"hereabouts/server/internal/model"
)

// ResponseGracePeriod is how long after an operation's deadline its response may still be written.
const ResponseGracePeriod = 20 * time.Second

const (
	maxConcurrentRequests = 1000
	runningReadsPerCore   = 4
)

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
	permits := make(chan struct{}, maxRequestCount)
	return func(c *gin.Context) {
		if c.FullPath() == "/healthz" {
			return
		}
		select {
		case permits <- struct{}{}:
			defer func() { <-permits }()
			c.Next()
		default:
			abortWithProblem(c, &model.Error{
				Code: model.CodeUnavailable, Detail: "the server is overloaded", RetryAfter: time.Second,
			})
		}
	}
}

// queuePublicReads runs at most maxRunningCount requests of each public read at once, and the rest in
// order of arrival. Under load, more would only hold memory and fill the database pool's queue. Each
// operation has its own limit, so one that waits for the database does not delay the others.
func queuePublicReads(operations operationTable, maxRunningCount int) gin.HandlerFunc {
	semaphores := map[*operation]*semaphore.Weighted{}
	for _, operation := range operations {
		if operation.isPublicRead {
			semaphores[operation] = semaphore.NewWeighted(int64(maxRunningCount))
		}
	}
	return func(c *gin.Context) {
		running, isQueued := semaphores[getOperation(c)]
		if !isQueued {
			return
		}
		if err := running.Acquire(c.Request.Context(), 1); err != nil {
			abortWithProblem(c, err)
			return
		}
		defer running.Release(1)
		c.Next()
	}
}
