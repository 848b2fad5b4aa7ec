package store

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

// MigrationFiles holds the SQL migrations, in the directory "migrations".
//
//go:embed migrations/*.sql
var MigrationFiles embed.FS

const (
	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 600
)

// Migrate applies the pending migrations. An advisory lock lets several replicas call it at once.
func (s *Store) Migrate(ctx context.Context) (err error) {
	config := s.config.Copy()
	config.RuntimeParams["statement_timeout"] = "0" // Building an index can take longer than any query.
	pool := stdlib.OpenDB(*config)
	defer func() { err = errors.Join(err, pool.Close()) }()

	migrations, err := fs.Sub(MigrationFiles, "migrations")
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
