package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"hereabouts/server/internal/model"
	"hereabouts/server/test/property"
)

func TestAdvanceUpdatedAtIncreasesInWholeMillisecondsWhateverTheClockSays(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		previous := time.Unix(1_800_000_000, rapid.Int64Range(0, 5_000_000).Draw(t, "previous"))
		now := time.Unix(1_800_000_000, rapid.Int64Range(0, 5_000_000).Draw(t, "now"))

		next := model.AdvanceUpdatedAt(previous, now)

		assert.True(t, next.After(previous))
		assert.Zero(t, next.Nanosecond()%int(time.Millisecond))
	})
}
