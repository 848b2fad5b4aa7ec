package api

import (
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// observeRequests gives each request an id, logs it and records its latency. It records the route's
// template and never the URL, since paths hold tokens and query strings hold coordinates.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	latency := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "hereabouts_http_request_duration_seconds",
		Help:    "Time taken to answer an HTTP request.",
		Buckets: []float64{.001, .0025, .005, .01, .02, .05, .1, .25, 1, 2.5, 10},
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startTime, requestID := time.Now(), rand.Text()
		c.Header("X-Request-Id", requestID)
		c.Header("X-Content-Type-Options", "nosniff")

		defer func() {
			routeName, status, duration := "unmatched", c.Writer.Status(), time.Since(startTime)
			if c.FullPath() != "" {
				routeName = c.Request.Method + " " + c.FullPath()
			}
			latency.WithLabelValues(routeName, strconv.Itoa(status)).Observe(duration.Seconds())

			level, errorAttribute := slog.LevelInfo, slog.Attr{}
			if lastError := c.Errors.Last(); lastError != nil {
				level, errorAttribute = slog.LevelError, slog.Any("error", lastError.Err)
			}
			logger.LogAttrs(c.Request.Context(), level, "request",
				slog.String("request_id", requestID),
				slog.String("route", routeName),
				slog.Int("status", status),
				slog.Int64("duration_us", duration.Microseconds()),
				errorAttribute,
			)
		}()
		c.Next()
	}
}

// recoverPanics answers 500. It replaces gin.Recovery, which logs the request's URL and headers.
func recoverPanics(c *gin.Context) {
	defer func() {
		value := recover()
		if err, isError := value.(error); isError && errors.Is(err, http.ErrAbortHandler) {
			panic(value)
		}
		if value != nil {
			abortWithProblem(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}
