package api

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

// queueHarness serves two public reads and a member's read, with one running request for each public read.
type queueHarness struct {
	router  *gin.Engine
	release chan struct{} // A request with the query "block" runs until it receives from this.
}

func newQueueHarness(t *testing.T) *queueHarness {
	operations := operationTable{
		{http.MethodGet, "/first"}:  {isPublicRead: true, timeout: DefaultTimeout},
		{http.MethodGet, "/second"}: {isPublicRead: true, timeout: DefaultTimeout},
		{http.MethodGet, "/member"}: {timeout: DefaultTimeout},
	}
	h := &queueHarness{router: gin.New(), release: make(chan struct{})}
	t.Cleanup(func() { close(h.release) })
	h.router.Use(operations.resolve, applyDeadline, queuePublicReads(operations, 1))
	for route := range operations {
		h.router.GET(route.ginPath, func(c *gin.Context) {
			if c.Request.URL.RawQuery == "block" {
				<-h.release
			}
		})
	}
	return h
}

func (h *queueHarness) getStatus(t *testing.T, target string) int {
	recorder := httptest.NewRecorder()
	h.router.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, target, nil))
	return recorder.Code
}

func (h *queueHarness) startBlockedRequest(t *testing.T, path string) {
	go h.getStatus(t, path+"?block")
	synctest.Wait()
}

func TestQueuedReadRunsWhenEarlierOneEnds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		h := newQueueHarness(t)
		h.startBlockedRequest(t, "/first")
		time.AfterFunc(DefaultTimeout/2, func() { h.release <- struct{}{} })

		assert.Equal(t, http.StatusOK, h.getStatus(t, "/first"))
	})
}

func TestQueuedReadGets503AtItsDeadline(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		h := newQueueHarness(t)
		h.startBlockedRequest(t, "/first")

		assert.Equal(t, http.StatusServiceUnavailable, h.getStatus(t, "/first"))
	})
}

func TestBlockedReadDoesNotDelayAnotherOperation(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		h := newQueueHarness(t)
		h.startBlockedRequest(t, "/first")

		assert.Equal(t, http.StatusOK, h.getStatus(t, "/second"))
	})
}

func TestMemberRequestsAreNotQueued(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		h := newQueueHarness(t)
		h.startBlockedRequest(t, "/member")

		assert.Equal(t, http.StatusOK, h.getStatus(t, "/member"))
	})
}
