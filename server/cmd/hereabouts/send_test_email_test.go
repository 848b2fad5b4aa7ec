package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/test/apitest"
)

func TestSendTestEmailNeedsNoDatabase(t *testing.T) {
	t.Parallel()
	mailServer := apitest.StartMailServer(t)

	require.Zero(t, runCommand(t, apitest.BuildEnvironment("", mailServer), "send-test-email", "ada@example.com").exitCode)

	assert.Len(t, mailServer.ListMessagesTo("ada@example.com"), 1)
}
