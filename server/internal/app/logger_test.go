package app

import (
	"encoding/json"
	"errors"
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTheLoggerRemovesEmailAddressesFromErrors(t *testing.T) {
	var output strings.Builder

	NewLogger(&output, slog.LevelInfo).Error("failed", "error", errors.New("550 <o'brien+art@mail.example.com>: unknown user"))

	assert.Contains(t, output.String(), `"error":"550 <[address]>: unknown user"`)
}

func TestALineWithAQuotedEmailAddressRemainsJSON(t *testing.T) {
	var output strings.Builder

	NewLogger(&output, slog.LevelInfo).Error(`unknown user "ada@example.com"`)

	var line struct{ Msg string }
	require.NoError(t, json.Unmarshal([]byte(output.String()), &line))
	assert.Equal(t, `unknown user "[address]"`, line.Msg)
}
