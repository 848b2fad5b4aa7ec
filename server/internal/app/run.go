package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"hereabouts/server/internal/api"
)

const (
	readHeaderTimeout = 5 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	shutdownTimeout   = 25 * time.Second // Within the 30 seconds that orchestrators usually allow.
)

// Hooks let an entry point add to start-up. Each may be nil.
type Hooks struct {
	BeforeListen func(context.Context, *App) error // May write to the database or wrap App.Handler.
	AfterListen  func(address net.Addr)
}

// Run migrates the database, and then serves requests and runs jobs until ctx is cancelled. It lets
// the requests in flight finish before it returns.
func Run(ctx context.Context, config Config, logger *slog.Logger, hooks Hooks) (err error) {
	database, err := config.OpenStore(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close()) }()

	app, err := New(config, database, GetCurrentTime, logger)
	if err != nil {
		return err
	}
	if hooks.BeforeListen != nil {
		if err := hooks.BeforeListen(ctx, app); err != nil {
			return err
		}
	}
	if err := app.catalog.Preload(ctx, app.now()); err != nil {
		return fmt.Errorf("load the catalogue: %w", err)
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("cannot listen on HTTP_ADDR: %w", err)
	}
	tasks, ctx := errgroup.WithContext(ctx)
	tasks.Go(func() error { return Serve(ctx, listener, app.Handler, logger) })
	tasks.Go(func() error { return runScheduler(ctx, app.listJobs(), logger) })
	if config.MetricsAddress != "" {
		tasks.Go(func() error { return app.serveMetrics(ctx, config.MetricsAddress) })
	}
	logger.Info("listening", "address", listener.Addr().String())
	if hooks.AfterListen != nil {
		hooks.AfterListen(listener.Addr())
	}
	return tasks.Wait()
}

// Serve answers requests on listener until ctx is cancelled, and then waits for those in flight.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       api.DefaultTimeout,
		WriteTimeout:      api.DefaultTimeout + api.ResponseGracePeriod,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
	}

	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("requests were still running after %s: %w", shutdownTimeout, err), server.Close())
	}
	return nil
}
