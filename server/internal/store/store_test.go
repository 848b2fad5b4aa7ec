package store_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
	"hereabouts/server/test/testdb"
)

var userCreationTime = time.Date(2027, time.June, 1, 9, 0, 0, 0, time.UTC)

func assertErrorCode(t *testing.T, expectedCode model.ErrorCode, err error) {
	t.Helper()
	assert.True(t, model.HasErrorCode(err, expectedCode), "expected %s, got %v", expectedCode, err)
}

func TestATransactionRollsBackAndReturnsItsError(t *testing.T) {
	t.Parallel()
	db, expected := testdb.New(t), errors.New("refused")

	err := db.Store.Transaction(t.Context(), func(tx *store.Store) error {
		_, err := tx.GetOrCreateUser(t.Context(), "ada@example.com", userCreationTime)
		require.NoError(t, err)
		return expected
	})

	assert.Same(t, expected, err)
	assert.Zero(t, db.CountRows(t, "users"))
}

func TestAMissingRowIsNotFound(t *testing.T) {
	t.Parallel()
	_, err := testdb.New(t).Store.GetUserForUpdate(t.Context(), uuid.New())

	assertErrorCode(t, model.CodeNotFound, err)
}

func TestUnstorableTextIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)

	for _, text := range []string{"a\x00b", "a\xffb"} {
		assertErrorCode(t, model.CodeInvalidRequest, db.Store.SetEditorFlag(t.Context(), text, true))
	}
}

func TestAnOutageDuringATransactionIsUnavailable(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)

	err := db.Store.Transaction(t.Context(), func(*store.Store) error {
		db.StartOutage(t)
		return nil
	})

	assertErrorCode(t, model.CodeUnavailable, err)
}

func TestAStatementPastItsTimeoutIsUnavailable(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	shortTimeoutStore := testdb.OpenStore(t, db.URL+"&statement_timeout=200ms")

	require.NoError(t, db.Store.Transaction(t.Context(), func(tx *store.Store) error {
		require.NoError(t, tx.LockEmail(t.Context(), "ada@example.com"))
		assertErrorCode(t, model.CodeUnavailable, shortTimeoutStore.LockEmail(t.Context(), "ada@example.com"))
		return nil
	}))
}

func TestOpenRefusesAPoolSizeOfZero(t *testing.T) {
	_, err := store.Open(t.Context(), "postgres://localhost/unused?pool_max_conns=0")

	assert.ErrorContains(t, err, "pool_max_conns")
}

// exhaustPool holds every pooled connection in a transaction until the test ends.
func exhaustPool(t *testing.T, db *testdb.Database) {
	t.Helper()
	var holders errgroup.Group
	t.Cleanup(func() { assert.NoError(t, holders.Wait()) })
	for range testdb.PoolSize {
		started := make(chan struct{})
		holders.Go(func() error {
			return db.Store.Transaction(context.WithoutCancel(t.Context()), func(*store.Store) error {
				close(started)
				<-t.Context().Done()
				return nil
			})
		})
		<-started
	}
}

func TestThePoolIsBounded(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	exhaustPool(t, db)
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()

	assertErrorCode(t, model.CodeUnavailable, db.Store.Ping(ctx))
}

func TestTheCatalogVersionIsReadableWhileThePoolIsExhausted(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	exhaustPool(t, db)
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()

	_, err := db.Store.GetCatalogVersion(ctx)

	assert.NoError(t, err)
}
