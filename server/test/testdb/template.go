package testdb

import (
	"context"
	"crypto/sha256"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"sync"

	"hereabouts/server/internal/store"
)

// getTemplateName returns the name of a migrated database to copy. The name holds a hash of the
// migrations, so test processes share a template exactly when their migrations are equal.
var getTemplateName = sync.OnceValues(func() (_ string, err error) {
	ctx := context.Background()
	hash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := fmt.Sprintf("hereabouts_template_%x", hash[:8])

	adminPool, err := getAdminPool()
	if err != nil {
		return "", err
	}
	lockTransaction, err := adminPool.BeginTx(ctx, nil)
	if err != nil {
		return "", err
	}
	defer func() { err = errors.Join(err, lockTransaction.Rollback()) }()
	if _, err := lockTransaction.ExecContext(ctx, "SELECT pg_advisory_xact_lock(hashtext($1))", name); err != nil {
		return "", err
	}

	var exists bool
	err = adminPool.QueryRowContext(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, adminPool, name)
})

// createTemplate migrates under a temporary name, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, adminPool *sql.DB, name string) error {
	temporaryName := name + "_partial"
	if _, err := adminPool.ExecContext(ctx, "DROP DATABASE IF EXISTS "+temporaryName+" WITH (FORCE)"); err != nil {
		return err
	}
	if _, err := adminPool.ExecContext(ctx, "CREATE DATABASE "+temporaryName+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return err
	}
	databaseURL, err := buildDatabaseURL(temporaryName)
	if err != nil {
		return err
	}
	templateStore, err := store.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	if err := errors.Join(templateStore.Migrate(ctx), templateStore.Close()); err != nil {
		return err
	}
	_, err = adminPool.ExecContext(ctx, "ALTER DATABASE "+temporaryName+" RENAME TO "+name)
	return err
}

func hashMigrations() ([]byte, error) {
	paths, err := fs.Glob(store.MigrationFiles, "migrations/*.sql")
	if err != nil {
		return nil, err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := store.MigrationFiles.ReadFile(path)
		if err != nil {
			return nil, err
		}
		hash.Write(content)
	}
	return hash.Sum(nil), nil
}
