// Package store reads and writes PostgreSQL. Its methods return model errors for a missing row
// (not_found) and for a database fault (unavailable).
package store

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// Store is a connection pool or, inside Transaction, one transaction.
type Store struct {
	db     *gorm.DB
	config *pgx.ConnConfig
	pool   connectionPool
	// versionPool is one connection for GetCatalogVersion, so that public reads never queue behind writes.
	versionPool connectionPool
}

// Open connects to the database at databaseURL. It applies no migrations.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	config, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	s := &Store{config: config.ConnConfig}
	if s.pool, err = newConnectionPool(ctx, config, config.MaxConns); err != nil {
		return nil, err
	}
	if s.versionPool, err = newConnectionPool(ctx, config, 1); err != nil {
		return nil, errors.Join(err, s.pool.Close())
	}
	if err := s.pool.PingContext(ctx); err != nil {
		return nil, errors.Join(err, s.Close())
	}

	// PrepareStmt stays off because pgx already prepares and caches statements on each connection.
	s.db, err = gorm.Open(postgres.New(postgres.Config{Conn: s.pool.DB}), &gorm.Config{
		Logger:                 logger.Discard, // Every other GORM logger can print parameter values.
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, errors.Join(err, s.Close())
	}
	return s, nil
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
