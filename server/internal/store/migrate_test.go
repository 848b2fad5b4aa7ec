package store_test

import (
	"errors"
	"io/fs"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
	"hereabouts/server/test/fixtures"
	"hereabouts/server/test/testdb"
)

func TestMigrateIsSafeOnSeveralReplicasAtOnce(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.NewUnmigratedURL(t)

	var replicas errgroup.Group
	for range 3 {
		replicaStore := testdb.OpenStore(t, databaseURL)
		replicas.Go(func() error { return replicaStore.Migrate(t.Context()) })
	}

	require.NoError(t, replicas.Wait())
}

func TestMigrateAcceptsACurrentDatabase(t *testing.T) {
	t.Parallel()
	require.NoError(t, testdb.New(t).Store.Migrate(t.Context()))
}

// newDatabaseAtVersion returns a database that has only the migrations up to version.
func newDatabaseAtVersion(t *testing.T, version int64) *testdb.Database {
	t.Helper()
	databaseURL := testdb.NewUnmigratedURL(t)
	config, err := pgxpool.ParseConfig(databaseURL)
	require.NoError(t, err)
	pool := stdlib.OpenDB(*config.ConnConfig)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	migrations, err := fs.Sub(store.MigrationFiles, "migrations")
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), version)
	require.NoError(t, err)
	return &testdb.Database{URL: databaseURL, Store: testdb.OpenStore(t, databaseURL), SQL: pool}
}

const versionBeforeSearchTextUpdate = 7

func TestMigrateRecomputesStoredSearchText(t *testing.T) {
	t.Parallel()
	db := newDatabaseAtVersion(t, versionBeforeSearchTextUpdate)
	fixtures.CreateVenue(t, db.Store, "O´Neill")

	require.NoError(t, db.Store.Migrate(t.Context()))

	assert.Equal(t, 1, db.CountRows(t, "venues WHERE search_text LIKE ' oneill %'"))
}

func TestMigrateDoesNotDeadlockWithAnEditOnAnOlderReplica(t *testing.T) {
	t.Parallel()
	db := newDatabaseAtVersion(t, versionBeforeSearchTextUpdate)
	venue := fixtures.CreateVenue(t, db.Store, "Café Oto")
	isMigrationBlocked := func() bool {
		return db.CountRows(t, "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	}

	var migration errgroup.Group
	err := db.Store.EditCatalog(t.Context(), func(tx *store.Store) error {
		migration.Go(func() error { return db.Store.Migrate(t.Context()) })
		require.Eventually(t, isMigrationBlocked, time.Minute, 10*time.Millisecond)
		return tx.ReplaceVenues(t.Context(), []model.Venue{venue})
	})

	require.NoError(t, errors.Join(err, migration.Wait()))
}
