package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/test/apitest"
	"hereabouts/server/test/testdb"
)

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
