package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTheMailboxMustListenOnLoopback(t *testing.T) {
	t.Setenv("MAILBOX_ADDR", ":8025")

	_, err := loadSettings()

	assert.ErrorContains(t, err, "MAILBOX_ADDR must be a loopback address")
}

func TestDevelopmentIgnoresARealMailProvider(t *testing.T) {
	t.Setenv("SMTP_URL", "smtps://mail.example")
	loaded, err := loadSettings()
	require.NoError(t, err)

	config, err := loaded.buildServerConfig("smtp://127.0.0.1:2525")

	require.NoError(t, err)
	assert.Equal(t, "smtp://127.0.0.1:2525", config.SMTPURL)
}
