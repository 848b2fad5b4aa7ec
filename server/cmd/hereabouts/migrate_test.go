package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"hereabouts/server/test/apitest"
	"hereabouts/server/test/testdb"
)

func TestMigrateNeedsOnlyTheDatabaseURL(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.NewUnmigratedURL(t)

	result := runCommand(t, buildDatabaseEnvironment(databaseURL), "migrate")

	assert.Equal(t, commandResult{stdout: "The database is up to date.\n"}, result)
	assert.NoError(t, testdb.OpenStore(t, databaseURL).DeleteExpiredSessions(t.Context(), apitest.StartTime))
}
