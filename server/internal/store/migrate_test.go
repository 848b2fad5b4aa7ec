package store_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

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
