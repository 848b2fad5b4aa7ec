package api

import (
	"bytes"
	"context"
	"errors"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/deflate"
	"hereabouts/server/internal/model"
)

// newStubRouter serves handlers at GET /, as the operation stub, behind the outer middleware.
func newStubRouter(stub *operation, handlers ...gin.HandlerFunc) (*gin.Engine, *bytes.Buffer) {
	logs := &bytes.Buffer{}
	router := gin.New()
	router.ContextWithFallback = true
	router.Use(observeRequests(slog.New(slog.NewJSONHandler(logs, nil)), prometheus.NewRegistry()), recoverPanics,
		operationTable{{http.MethodGet, "/"}: stub}.resolve, encodeResponse, applyDeadline)
	router.GET("/", handlers...)
	return router, logs
}

func getStubResponse(ctx context.Context, router http.Handler) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, httptest.NewRequestWithContext(ctx, http.MethodGet, "/", nil))
	return recorder
}

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	spec, err := GetSpec()
	require.NoError(t, err)

	for _, code := range spec.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByErrorCode, model.ErrorCode(code.(string)))
	}
}

func TestAnInternalFailureReachesTheLogButNotTheClient(t *testing.T) {
	for name, fail := range map[string]gin.HandlerFunc{
		"error": func(c *gin.Context) { abortWithProblem(c, errors.New("private detail")) },
		"panic": func(*gin.Context) { panic("private detail") },
	} {
		router, logs := newStubRouter(&operation{}, fail)

		response := getStubResponse(t.Context(), router)

		assert.Equal(t, http.StatusInternalServerError, response.Code, name)
		assert.Equal(t, "application/problem+json", response.Header().Get("Content-Type"), name)
		assert.NotContains(t, response.Body.String(), "private detail", name)
		assert.Contains(t, logs.String(), "private detail", name)
	}
}

func TestAFailureInAStreamedBodyAbortsTheConnection(t *testing.T) {
	router, _ := newStubRouter(&operation{isStreamed: true}, func(c *gin.Context) {
		c.String(http.StatusOK, "name,category\n")
		abortWithProblem(c, errors.New("read failed"))
	})

	assert.PanicsWithValue(t, http.ErrAbortHandler, func() { getStubResponse(t.Context(), router) })
}

func TestAHandlerPastItsDeadlineAnswers503(t *testing.T) {
	router, _ := newStubRouter(&operation{timeout: 1}, func(c *gin.Context) {
		<-c.Done()
		abortWithProblem(c, c.Err())
	})

	assert.Equal(t, http.StatusServiceUnavailable, getStubResponse(t.Context(), router).Code)
}

func TestADisconnectDoesNotCancelTheHandler(t *testing.T) {
	router, _ := newStubRouter(&operation{timeout: DefaultTimeout}, func(c *gin.Context) { c.String(http.StatusOK, "%v", c.Err()) })
	ctx, disconnect := context.WithCancel(t.Context())
	disconnect()

	assert.Equal(t, "<nil>", getStubResponse(ctx, router).Body.String())
}

func TestAHandlersContextIsNotReusedByALaterRequest(t *testing.T) {
	var contexts []*gin.Context
	record := detachFromPool(func(c *gin.Context, _ any) (any, error) {
		contexts = append(contexts, c)
		return nil, nil
	}, "")
	router, _ := newStubRouter(&operation{}, func(c *gin.Context) { _, _ = record(c, nil) })

	getStubResponse(t.Context(), router)
	getStubResponse(t.Context(), router)

	assert.NotSame(t, contexts[0].Request, contexts[1].Request)
}

func TestRequestsBeyondTheConcurrencyLimitGet503UntilOneEnds(t *testing.T) {
	started, release := make(chan struct{}, 2), make(chan struct{})
	router, _ := newStubRouter(&operation{}, limitConcurrency(1), func(*gin.Context) {
		started <- struct{}{}
		<-release
	})
	var firstRequest sync.WaitGroup
	firstRequest.Go(func() { getStubResponse(t.Context(), router) })
	<-started

	refused := getStubResponse(t.Context(), router)
	close(release)
	firstRequest.Wait()

	assert.Equal(t, http.StatusServiceUnavailable, refused.Code)
	assert.Equal(t, "1", refused.Header().Get("Retry-After"))
	assert.Equal(t, http.StatusOK, getStubResponse(t.Context(), router).Code)
}

func TestACachedBodyIsDecompressedForAClientWithoutGzip(t *testing.T) {
	body := newCachedJSON(deflate.Default.CompressText(`"` + strings.Repeat("a", 5000) + `"`))
	router, _ := newStubRouter(&operation{isPublicRead: true}, func(c *gin.Context) { require.NoError(t, body.visit(c.Writer)) })

	response := getStubResponse(t.Context(), router)

	assert.JSONEq(t, `"`+strings.Repeat("a", 5000)+`"`, response.Body.String())
	assert.Equal(t, body.etag, response.Header().Get("ETag"))
}

func TestAcceptsGzip(t *testing.T) {
	for acceptEncoding, expected := range map[string]bool{
		"": false, "br": false, "gzip;q=0": false, "gzip; q=0.000": false,
		"gzip": true, "br, GZIP, deflate": true, "br;q=1.0, gzip;q=0.5": true, "gzip;q=1.0": true,
	} {
		assert.Equal(t, expected, acceptsGzip(acceptEncoding), acceptEncoding)
	}
}
