package app

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// countRuns runs a minutely job for three and a half minutes of synctest's clock, which starts at midnight.
func countRuns(t *testing.T, run func(context.Context) error, otherJobs ...job) int {
	t.Helper()
	var runCount atomic.Int32
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 210*time.Second)
		defer cancel()
		countedJob := job{"counted", everyMinute, func(ctx context.Context) error {
			runCount.Add(1)
			return run(ctx)
		}}
		require.NoError(t, runScheduler(ctx, append(otherJobs, countedJob), slog.New(slog.DiscardHandler)))
	})
	return int(runCount.Load())
}

func returnImmediately(context.Context) error { return nil }

func waitForShutdown(ctx context.Context) error {
	<-ctx.Done()
	return ctx.Err()
}

func TestAJobRunsAtStartUpAndThenEveryMinute(t *testing.T) {
	assert.Equal(t, 4, countRuns(t, returnImmediately))
}

func TestAJobRunsAgainAfterAnError(t *testing.T) {
	assert.Equal(t, 4, countRuns(t, func(context.Context) error { return errors.New("failed") }))
}

func TestAJobRunsAgainAfterAPanic(t *testing.T) {
	assert.Equal(t, 4, countRuns(t, func(context.Context) error { panic("failed") }))
}

func TestAJobNeverOverlapsItself(t *testing.T) {
	assert.Equal(t, 1, countRuns(t, waitForShutdown))
}

func TestASlowJobDoesNotDelayAnother(t *testing.T) {
	assert.Equal(t, 4, countRuns(t, returnImmediately, job{"slow", everyMinute, waitForShutdown}))
}

func TestShutdownWaitsForARunningJob(t *testing.T) {
	hasFinished := false

	countRuns(t, func(ctx context.Context) error {
		<-ctx.Done()
		time.Sleep(time.Second)
		hasFinished = true
		return nil
	})

	assert.True(t, hasFinished)
}
