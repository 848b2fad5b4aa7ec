// Package property runs property tests with a fixed seed, so that every run checks the same cases.
package property

import (
	"cmp"
	"flag"
	"os"
	"testing"

	"pgregory.net/rapid"
)

// The command line is parsed later, so -rapid.seed also overrides the default. A seed of 0 is random.
func init() {
	if err := flag.Set("rapid.seed", cmp.Or(os.Getenv("RAPID_SEED"), "1")); err != nil {
		panic(err)
	}
}

// Check is rapid.Check with seed 1, or with the seed in RAPID_SEED.
func Check(t *testing.T, checkProperty func(*rapid.T)) {
	t.Helper()
	rapid.Check(t, checkProperty)
}
