package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAnUnreachableDatabaseSaysWhatToSet(t *testing.T) {
	socketDirectory := t.TempDir() // No server listens in it.

	err := createDatabaseIfMissing(t.Context(), "postgres://user:hunter2@/hereabouts?host="+socketDirectory)

	assert.ErrorContains(t, err, "set DATABASE_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}
