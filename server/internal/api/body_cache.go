package api

import (
	"context"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"golang.org/x/sync/semaphore"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/model"
)

// bodyCache holds the large responses that many clients request unchanged.
type bodyCache struct {
	pinLists      *bodyLRU[pinListKey]
	offlineCopies *bodyLRU[offlineCopyKey]
}

type pinListKey struct {
	revision int
	date     model.Date
	filter   catalog.Filter
	now      catalog.Moment // Zero unless the pins depend on it.
}

type offlineCopyKey struct {
	revision int
	today    model.Date
}

func newBodyCache() *bodyCache {
	const maxPinListCount, maxConcurrentPinListBuilds = 32, 4
	return &bodyCache{
		pinLists:      newBodyLRU[pinListKey](maxPinListCount, maxConcurrentPinListBuilds),
		offlineCopies: newBodyLRU[offlineCopyKey](1, 1),
	}
}

// bodyLRU keeps the most recently used response bodies. A key must hold everything that its
// body depends on, including the snapshot's revision, so entries never need invalidating.
type bodyLRU[Key comparable] struct {
	bodies *expirable.LRU[Key, *cachedJSON]
	builds *semaphore.Weighted // Bounds the memory that building takes.
}

func newBodyLRU[Key comparable](maxBodyCount int, maxConcurrentBuilds int64) *bodyLRU[Key] {
	const noExpiry = 0
	return &bodyLRU[Key]{
		bodies: expirable.NewLRU[Key, *cachedJSON](maxBodyCount, nil, noExpiry),
		builds: semaphore.NewWeighted(maxConcurrentBuilds),
	}
}

func (cache *bodyLRU[Key]) getOrBuild(ctx context.Context, key Key, build func() (*cachedJSON, error)) (*cachedJSON, error) {
	if body, isCached := cache.bodies.Get(key); isCached {
		return body, nil
	}
	if err := cache.builds.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer cache.builds.Release(1)
	if body, isCached := cache.bodies.Get(key); isCached {
		return body, nil // Another request built it while this one waited.
	}

	body, err := build()
	if err == nil {
		cache.bodies.Add(key, body)
	}
	return body, err
}
