// Package api serves the operations of openapi.yaml. It has one handler file for each resource.
package api

import (
	"log/slog"
	"net/http"
	"runtime"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"hereabouts/server/internal/auth"
	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/store"
	"hereabouts/server/internal/view"
)

func init() { gin.SetMode(gin.ReleaseMode) }

// Dependencies holds what the handlers and middleware use.
type Dependencies struct {
	Store          *store.Store
	Catalog        *catalog.Cache
	Imports        *importer.Uploads
	Auth           *auth.Service
	Now            func() time.Time
	Logger         *slog.Logger
	Metrics        prometheus.Registerer
	Links          view.Links
	TrustedProxies []string
}

// Server implements the operations of openapi.yaml.
type Server struct {
	store   *store.Store
	catalog *catalog.Cache
	bodies  *bodyCache
	imports *importer.Uploads
	auth    *auth.Service
	now     func() time.Time
	links   view.Links
}

// NewHandler returns the API with its middleware.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	server := &Server{
		store:   dependencies.Store,
		catalog: dependencies.Catalog,
		bodies:  newBodyCache(),
		imports: dependencies.Imports,
		auth:    dependencies.Auth,
		now:     dependencies.Now,
		links:   dependencies.Links,
	}
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(dependencies.TrustedProxies); err != nil {
		return nil, err
	}
	router.Use(observeRequests(dependencies.Logger, dependencies.Metrics), recoverPanics)
	router.NoRoute(refuseUnknownPath)
	router.NoMethod(refuseUnknownMethod)

	routes := router.Group("",
		operations.resolve,
		encodeResponse,
		applyDeadline,
		server.authenticate,
		limitBody,
		validateRequest,
		limitConcurrency(maxConcurrentRequests),
		queuePublicReads(operations, runningReadsPerCore*runtime.GOMAXPROCS(0)),
		compressStream(),
	)
	handlers := NewStrictHandlerWithOptions(server, []StrictMiddlewareFunc{detachFromPool}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  refuseUndecodableRequest,
		HandlerErrorFunc:         abortWithProblem,
		ResponseErrorHandlerFunc: abortWithProblem,
	})
	RegisterHandlersWithOptions(routes, handlers, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { refuseUndecodableRequest(c, err) },
	})
	return routeHeadAsGet(router), nil
}

// routeHeadAsGet answers HEAD, which link previews and uptime monitors send. net/http omits the body,
// since it reads the method of the original request.
func routeHeadAsGet(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodHead {
			request = request.Clone(request.Context())
			request.Method = http.MethodGet
		}
		next.ServeHTTP(writer, request)
	})
}

// detachFromPool gives the handler a copy of the Gin context. Gin reuses the original for the next
// request, while database/sql may still be reading it from another goroutine.
func detachFromPool(handle StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return handle(c.Copy(), request) }
}
