package api

import (
	"context"
	"sync/atomic"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"golang.org/x/sync/semaphore"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/model"
)

const (
	maxPinListCount            = 32
	maxConcurrentPinListBuilds = 4
)

// bodyCache holds the large responses that many clients request unchanged. Each body records the
// revision of its snapshot, so none needs invalidating. The semaphores bound the memory of building.
type bodyCache struct {
	pinLists      *expirable.LRU[pinListKey, *cachedJSON]
	pinListBuilds *semaphore.Weighted

	offlineCopy       atomic.Pointer[offlineCopy]
	offlineCopyBuilds *semaphore.Weighted
}

type pinListKey struct {
	revision int
	date     model.Date
	filter   catalog.Filter
	now      catalog.Moment // Zero unless the pins depend on it.
}

func newBodyCache() *bodyCache {
	const noExpiry = 0
	cache := &bodyCache{
		pinLists:          expirable.NewLRU[pinListKey, *cachedJSON](maxPinListCount, nil, noExpiry),
		pinListBuilds:     semaphore.NewWeighted(maxConcurrentPinListBuilds),
		offlineCopyBuilds: semaphore.NewWeighted(1),
	}
	cache.offlineCopy.Store(&offlineCopy{})
	return cache
}

// getOrBuildBody returns the body that lookUp finds, or else waits for a permit from builds and calls build.
func getOrBuildBody(
	ctx context.Context, builds *semaphore.Weighted, lookUp func() (*cachedJSON, bool), build func() (*cachedJSON, error),
) (*cachedJSON, error) {
	if body, isCached := lookUp(); isCached {
		return body, nil
	}
	if err := builds.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer builds.Release(1)
	if body, isCached := lookUp(); isCached {
		return body, nil // Another request built it while this one waited.
	}
	return build()
}
