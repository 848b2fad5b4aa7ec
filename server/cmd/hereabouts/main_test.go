package main

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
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
