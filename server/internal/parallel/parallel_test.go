package parallel_test

import (
	"errors"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hereabouts/server/internal/parallel"
)

func TestForEachVisitsEveryItemWithItsIndex(t *testing.T) {
	results := make([]string, 3)

	err := parallel.ForEach([]string{"a", "b", "c"}, 2, func(index int, item string) error {
		results[index] = strings.ToUpper(item)
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"A", "B", "C"}, results)
}

func TestForEachRunsUpToItsLimitAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now() // The clock is simulated.

		err := parallel.ForEach(make([]int, 6), 2, func(int, int) error {
			time.Sleep(time.Second)
			return nil
		})

		require.NoError(t, err)
		assert.Equal(t, 3*time.Second, time.Since(startTime))
	})
}

func TestForEachStopsAtFirstError(t *testing.T) {
	errVisit, visitCount := errors.New("visit failed"), 0

	err := parallel.ForEach(make([]int, 3), 1, func(int, int) error {
		visitCount++
		return errVisit
	})

	assert.ErrorIs(t, err, errVisit)
	assert.Equal(t, 1, visitCount)
}

func TestForEachReturnsPanicAsError(t *testing.T) {
	err := parallel.ForEach(make([]int, 1), 1, func(int, int) error { panic("index out of range") })

	assert.ErrorContains(t, err, "panic: index out of range")
}
