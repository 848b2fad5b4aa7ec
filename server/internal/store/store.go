// Package store reads and writes PostgreSQL. Its methods return model errors for a missing row
// (not_found) and for a database fault (unavailable).
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionLifetime = time.Hour
	poolSizeParameter     = "pool_max_conns" // The name that pgxpool uses.
	connectTimeout        = 5 * time.Second
)

// defaultParameters apply unless the database URL sets the same parameter.
var defaultParameters = map[string]string{
	"application_name":  "hereabouts",
	"statement_timeout": "60s",
	"timezone":          "UTC",
	poolSizeParameter:   "20",
	"jit":               "off", // Compiling a query takes longer than running any of ours.

	// Releases the locks of a replica whose host disappeared during a transaction.
	"idle_in_transaction_session_timeout": "10min",
}

// Store is a connection pool or, inside Transaction, one transaction.
type Store struct {
	db     *gorm.DB
	pool   *sql.DB
	config *pgx.ConnConfig
	// versionPool is one connection for GetCatalogVersion, so that public reads never queue behind writes.
	versionPool *sql.DB
}

// Open connects to the database at databaseURL. It applies no migrations.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	config, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	maxConnectionCount, err := strconv.Atoi(config.RuntimeParams[poolSizeParameter])
	if err != nil || maxConnectionCount < 1 {
		return nil, fmt.Errorf("%s must be a positive integer", poolSizeParameter)
	}
	delete(config.RuntimeParams, poolSizeParameter) // PostgreSQL would refuse it as an unknown setting.

	pool := newPool(config, maxConnectionCount)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(err, pool.Close())
	}

	// PrepareStmt stays off because pgx already prepares and caches statements on each connection.
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard, // Every other GORM logger can print parameter values.
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return &Store{db: db, pool: pool, config: config, versionPool: newPool(config, 1)}, nil
}

func newPool(config *pgx.ConnConfig, maxConnectionCount int) *sql.DB {
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanInstantsAsUTC))
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	return pool
}

func parseDatabaseURL(databaseURL string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	for name, value := range defaultParameters {
		if _, isSet := config.RuntimeParams[name]; !isSet {
			config.RuntimeParams[name] = value
		}
	}
	return config, nil
}

func scanInstantsAsUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Close closes every connection.
func (s *Store) Close() error { return errors.Join(s.pool.Close(), s.versionPool.Close()) }

// Ping reports whether the database answers.
func (s *Store) Ping(ctx context.Context) error { return translateError(s.pool.PingContext(ctx)) }

// Transaction commits what run writes through tx, or rolls it back when run returns an error.
// A nested call uses a savepoint.
func (s *Store) Transaction(ctx context.Context, run func(tx *Store) error) error {
	var runError error
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		tx := *s
		tx.db = db
		runError = run(&tx)
		return runError
	})
	if runError != nil {
		return runError
	}
	return translateError(err)
}
