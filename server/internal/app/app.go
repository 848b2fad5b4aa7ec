// Package app reads the configuration, wires the server's parts together and runs them.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"hereabouts/server/internal/api"
	"hereabouts/server/internal/auth"
	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/importer"
	"hereabouts/server/internal/reminder"
	"hereabouts/server/internal/store"
)

// App is one replica of the server, wired but not yet listening.
type App struct {
	Handler    http.Handler
	Store      *store.Store
	Auth       *auth.Service
	Dispatcher *reminder.Dispatcher

	catalog *catalog.Cache
	imports *importer.Uploads
	metrics *prometheus.Registry
	now     func() time.Time
	logger  *slog.Logger
}

// New wires a replica to a migrated database. now is its only source of the current time.
func New(config Config, database *store.Store, now func() time.Time, logger *slog.Logger) (*App, error) {
	mailer, err := config.NewMailer()
	if err != nil {
		return nil, err
	}
	app := &App{
		Store:      database,
		Auth:       &auth.Service{Store: database, Mailer: mailer, Secret: []byte(config.JWTSecret), Now: now, Logger: logger},
		Dispatcher: reminder.NewDispatcher(database, mailer, logger),
		catalog:    catalog.NewCache(database),
		imports:    importer.NewUploads(database, now),
		metrics:    prometheus.NewRegistry(),
		now:        now,
		logger:     logger,
	}
	app.Handler, err = api.NewHandler(api.Dependencies{
		Store:          database,
		Catalog:        app.catalog,
		Imports:        app.imports,
		Auth:           app.Auth,
		Now:            now,
		Logger:         logger,
		Metrics:        app.metrics,
		Links:          mailer.Links,
		TrustedProxies: config.TrustedProxies,
	})
	return app, err
}

// GetCurrentTime is the system clock, in UTC and to the microsecond, as PostgreSQL returns instants.
func GetCurrentTime() time.Time { return time.Now().UTC().Truncate(time.Microsecond) }

// OpenStore connects to the database and applies pending migrations.
func (config DatabaseConfig) OpenStore(ctx context.Context) (*store.Store, error) {
	database, err := store.Open(ctx, config.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("cannot connect to the database at DATABASE_URL: %w", err)
	}
	if err := database.Migrate(ctx); err != nil {
		return nil, errors.Join(err, database.Close())
	}
	return database, nil
}
