// Package parallel runs the iterations of a loop concurrently.
package parallel

import (
	"context"
	"fmt"
	"runtime/debug"

	"golang.org/x/sync/errgroup"
)

// ForEach calls visit for each item, at most maxRunningCount at a time, and starts no call after the
// first error. A panic becomes an error, since the caller could not recover it from another goroutine.
func ForEach[Item any](items []Item, maxRunningCount int, visit func(index int, item Item) error) error {
	group, failure := errgroup.WithContext(context.Background())
	group.SetLimit(maxRunningCount)
	for index, item := range items {
		group.Go(func() (err error) {
			defer func() {
				if value := recover(); value != nil {
					err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
				}
			}()
			if failure.Err() != nil {
				return nil
			}
			return visit(index, item)
		})
	}
	return group.Wait()
}
