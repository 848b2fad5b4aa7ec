package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/test/apitest"
	"hereabouts/server/test/testdb"
)

// runMainVariable makes the test binary act as the command, for the tests that need a process.
const runMainVariable = "HEREABOUTS_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
	}
	os.Exit(m.Run())
}

type commandResult struct {
	exitCode int
	stdout   string
	stderr   string
}

func runCommand(t *testing.T, environment []string, args ...string) commandResult {
	t.Helper()
	var stdout, stderr strings.Builder
	exitCode := run(t.Context(), invocation{args: args, environment: environment, stdout: &stdout, stderr: &stderr})
	return commandResult{exitCode, stdout.String(), stderr.String()}
}

func buildDatabaseEnvironment(databaseURL string) []string {
	return []string{"DATABASE_URL=" + databaseURL}
}

func TestWrongArgumentsPrintTheUsage(t *testing.T) {
	t.Parallel()
	for _, args := range [][]string{{}, {"unknown"}, {"grant-editor"}, {"grant-editor", "a@example.com", "b@example.com"}} {
		result := runCommand(t, nil, args...)

		assert.Equal(t, exitUsage, result.exitCode, args)
		assert.Contains(t, result.stderr, "hereabouts grant-editor EMAIL", args)
	}
}

func TestServeNamesAnInvalidSetting(t *testing.T) {
	t.Parallel()
	validEnvironment := apitest.BuildEnvironment(testdb.New(t).URL, apitest.StartMailServer(t))

	for _, setting := range []string{"JWT_SECRET=", "DATABASE_URL=postgres://user:hunter2@localhost:port", "HTTP_ADDR=127.0.0.1:99999"} {
		result := runCommand(t, append(validEnvironment, setting), "serve")

		name, _, _ := strings.Cut(setting, "=")
		assert.Equal(t, exitFailure, result.exitCode, setting)
		assert.Contains(t, result.stderr, name)
		assert.NotContains(t, result.stderr, "hunter2")
	}
}

func TestMigrateNeedsOnlyTheDatabaseURL(t *testing.T) {
	t.Parallel()
	databaseURL := testdb.NewUnmigratedURL(t)

	result := runCommand(t, buildDatabaseEnvironment(databaseURL), "migrate")

	assert.Equal(t, commandResult{stdout: "The database is up to date.\n"}, result)
	assert.NoError(t, testdb.OpenStore(t, databaseURL).DeleteExpiredSessions(t.Context(), apitest.StartTime))
}

func TestGrantEditorCreatesTheMember(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)

	require.Zero(t, runCommand(t, buildDatabaseEnvironment(db.URL), "grant-editor", "Ada@Example.com").exitCode)

	assert.Equal(t, 1, db.CountRows(t, "users WHERE email = 'ada@example.com' AND is_editor"))
}

func TestRevokeEditorKeepsTheMember(t *testing.T) {
	t.Parallel()
	h := apitest.New(t)
	h.Editor()

	require.Zero(t, runCommand(t, buildDatabaseEnvironment(h.URL), "revoke-editor", apitest.EditorEmail).exitCode)

	assert.Equal(t, 1, h.CountRows(t, "users WHERE NOT is_editor"))
}

func TestRevokeEditorReportsAnUnknownAddress(t *testing.T) {
	t.Parallel()
	result := runCommand(t, buildDatabaseEnvironment(testdb.New(t).URL), "revoke-editor", "ada@example.com")

	assert.Equal(t, commandResult{
		exitCode: exitFailure, stderr: "hereabouts revoke-editor: no member has the address ada@example.com\n",
	}, result)
}

func TestSendTestEmailNeedsNoDatabase(t *testing.T) {
	t.Parallel()
	mailServer := apitest.StartMailServer(t)

	require.Zero(t, runCommand(t, apitest.BuildEnvironment("", mailServer), "send-test-email", "ada@example.com").exitCode)

	assert.Len(t, mailServer.ListMessagesTo("ada@example.com"), 1)
}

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
