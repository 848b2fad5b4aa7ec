package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/test/fixtures"
	"hereabouts/server/test/testdb"
)

const macintoshContent = "name,postcode\nCaf\x8e,SW7 2DD\n"

// runImportCommand imports content, with flags after the path, and returns the result.
func runImportCommand(t *testing.T, db *testdb.Database, subject, content string, flags ...string) commandResult {
	t.Helper()
	return runCommand(t, buildDatabaseEnvironment(db.URL), append([]string{"import", subject, writeImportFile(t, content)}, flags...)...)
}

func writeImportFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "file.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestImportPreviewsByDefault(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	result := runImportCommand(t, db, "venues", "name,postcode\nClock Museum,SW7 2DD\nNowhere,\n")

	assert.Zero(t, result.exitCode)
	assert.Contains(t, result.stdout, "Rows: 2 (1 created, 0 updated, 0 unchanged, 0 duplicate, 1 refused)")
	assert.Contains(t, result.stdout, "line 3, postcode: error: “Nowhere” has no position.")
	assert.Zero(t, db.CountRows(t, "venues"))
}

func TestImportTakesFlagsBeforeAndAfterTheFile(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	path := writeImportFile(t, "Building,postcode\nClock Museum,SW7 2DD\n")
	result := runCommand(t, buildDatabaseEnvironment(db.URL),
		"import", "venues", "--category", "museum", "--column", "1=name", path, "--site-listings", "--apply")

	assert.Zero(t, result.exitCode, result.stderr)
	assert.Equal(t, 1, db.CountRows(t, "venues JOIN events ON venue_id = venues.id WHERE category = 'museum' AND kind = 'site'"))
}

func TestImportPublishesEventsAtTheNamedVenue(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	fixtures.CreateVenue(t, db.Store, "Assembly Hall")
	runImportCommand(t, db, "events", "title,date\nTalk,3/4/27\n", "--venue", "assembly hall", "--publish", "--apply")
	assert.Equal(t, 1, db.CountRows(t, "events WHERE status = 'published'"))
}

func TestImportNamesTheEncodingFlagForAFileThatIsNotUnicode(t *testing.T) {
	t.Parallel()
	result := runImportCommand(t, testdb.New(t), "venues", macintoshContent)

	assert.Equal(t, exitFailure, result.exitCode)
	assert.Contains(t, result.stderr, "--encoding macintosh")
}

func TestImportDecodesTheNamedEncoding(t *testing.T) {
	t.Parallel()
	assert.Contains(t, runImportCommand(t, testdb.New(t), "venues", macintoshContent, "--encoding", "macintosh").stdout, "Café")
}

func TestImportFailsWhenEveryRowIsRefused(t *testing.T) {
	t.Parallel()
	assert.Equal(t, exitFailure, runImportCommand(t, testdb.New(t), "venues", "name\nNowhere\n").exitCode)
}

func TestImportWithWrongArgumentsListsTheFlags(t *testing.T) {
	t.Parallel()
	for _, args := range [][]string{{"import"}, {"import", "news", "a.csv"}, {"import", "venues", "a.csv", "--category", "pub"}} {
		result := runCommand(t, nil, args...)
		assert.Equal(t, exitUsage, result.exitCode, args)
		assert.Contains(t, result.stderr, "-site-listings", args)
	}
}
