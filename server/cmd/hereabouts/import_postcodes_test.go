package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/test/testdb"
)

func importPostcodeRow(t *testing.T, db *testdb.Database, row string) commandResult {
	t.Helper()
	path := filepath.Join(t.TempDir(), "postcodes.csv")
	require.NoError(t, os.WriteFile(path, []byte("pcds,oslaua,lat,long\n"+row+"\n"), 0o600))
	return runCommand(t, buildDatabaseEnvironment(db.URL), "import-postcodes", path)
}

func TestImportPostcodesMakesANewPostcodeFindable(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)

	result := importPostcodeRow(t, db, "SW7 9ZY,E09000020,51.4966,-0.1764")

	require.Zero(t, result.exitCode, result.stderr)
	_, err := db.Store.FindPostcode(t.Context(), "SW7 9ZY")
	assert.NoError(t, err)
}

func TestImportPostcodesRefusesAFileWithoutLondon(t *testing.T) {
	t.Parallel()
	result := importPostcodeRow(t, testdb.New(t), "M1 1AE,E08000003,53.4834,-2.2312")

	assert.Equal(t, exitFailure, result.exitCode)
	assert.Contains(t, result.stderr, "has no London postcodes")
}
