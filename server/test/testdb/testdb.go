// Package testdb gives each test its own database on the PostgreSQL server named by DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/store"
)

// defaultServerURL names the server that tests use when DATABASE_URL is not set.
const defaultServerURL = "postgres://postgres:postgres@localhost:5432?sslmode=disable"

// PoolSize keeps parallel tests within PostgreSQL's default limit of 100 connections.
const PoolSize = 5

// Database is one test's database. It is dropped when the test ends.
type Database struct {
	URL   string
	Store *store.Store
	SQL   *sql.DB // For set-up and assertions that the store has no method for.
}

// New returns a migrated database without rows.
func New(t testing.TB) *Database {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err, "create the template database; set DATABASE_URL to a running PostgreSQL server")

	databaseURL := createDatabase(t, templateName)
	pool, err := openPool(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	return &Database{URL: databaseURL, Store: OpenStore(t, databaseURL), SQL: pool}
}

// NewUnmigratedURL returns the URL of a database without tables.
func NewUnmigratedURL(t testing.TB) string {
	t.Helper()
	return createDatabase(t, "template0")
}

// OpenStore opens a connection pool that is closed when the test ends.
func OpenStore(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	opened, err := store.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, opened.Close()) })
	return opened
}

// Exec runs a statement whose placeholders are $1, $2 and so on.
func (d *Database) Exec(t testing.TB, statement string, args ...any) {
	t.Helper()
	_, err := d.SQL.ExecContext(t.Context(), statement, args...)
	require.NoError(t, err)
}

// CountRows returns the number of rows in from, which is a table name and an optional WHERE clause.
func (d *Database) CountRows(t testing.TB, from string, args ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, d.SQL.QueryRowContext(t.Context(), "SELECT count(*) FROM "+from, args...).Scan(&rowCount))
	return rowCount
}

// StartOutage ends the database's connections and refuses new ones, as a restart does, until the
// returned function is called.
func (d *Database) StartOutage(t testing.TB) (endOutage func()) {
	t.Helper()
	adminPool, err := getAdminPool()
	require.NoError(t, err)
	databaseURL, err := url.Parse(d.URL)
	require.NoError(t, err)
	admin, name := &Database{SQL: adminPool}, strings.TrimPrefix(databaseURL.Path, "/")

	admin.Exec(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	admin.Exec(t, "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1", name)
	return func() { admin.Exec(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS true") }
}

func createDatabase(t testing.TB, templateName string) string {
	t.Helper()
	adminPool, err := getAdminPool()
	require.NoError(t, err)

	name := "hereabouts_test_" + strings.ToLower(rand.Text())
	_, err = adminPool.ExecContext(t.Context(), "CREATE DATABASE "+name+" TEMPLATE "+templateName)
	require.NoError(t, err, "create a database; set DATABASE_URL to a running PostgreSQL server")
	t.Cleanup(func() {
		_, err := adminPool.ExecContext(context.Background(), "DROP DATABASE "+name+" WITH (FORCE)")
		require.NoError(t, err)
	})

	databaseURL, err := buildDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

var getAdminPool = sync.OnceValues(func() (*sql.DB, error) {
	adminURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return nil, err
	}
	return openPool(adminURL)
})

func openPool(databaseURL string) (*sql.DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*config.ConnConfig)
	pool.SetMaxOpenConns(int(config.MaxConns))
	return pool, nil
}

func buildDatabaseURL(databaseName string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil {
		return "", err
	}
	databaseURL.Path = "/" + databaseName
	query := databaseURL.Query()
	query.Set("pool_max_conns", strconv.Itoa(PoolSize))
	query.Set("synchronous_commit", "off")
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String(), nil
}
