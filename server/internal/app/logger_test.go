package app

import (
	"errors"
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTheLoggerRemovesEmailAddressesFromErrors(t *testing.T) {
	var output strings.Builder

	NewLogger(&output, slog.LevelInfo).Error("failed", "error", errors.New("550 <o'brien+art@mail.example.com>: unknown user"))

	assert.Contains(t, output.String(), `"error":"550 <[address]>: unknown user"`)
}
