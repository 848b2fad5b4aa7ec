// Package catalog answers the public's queries from an in-memory index of the published catalogue.
package catalog

import (
	"context"
	"fmt"
	"runtime/debug"
	"sync"
	"sync/atomic"
	"time"

	"golang.org/x/sync/singleflight"

	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/store"
)

const versionQueryTimeout = 5 * time.Second

// Cache keeps one Snapshot in step with the database. It is safe for concurrent use.
type Cache struct {
	store        *store.Store
	lease        atomic.Pointer[lease]
	refreshGroup singleflight.Group
	writeMutex   sync.Mutex // Held to replace lease.
}

// lease is a snapshot that may be served, without a query, to a request that arrives before expiresAt.
type lease struct {
	snapshot  *Snapshot
	expiresAt time.Time
}

// NewCache returns an empty cache.
func NewCache(db *store.Store) *Cache {
	cache := &Cache{store: db}
	cache.lease.Store(&lease{snapshot: &Snapshot{}})
	return cache
}

// Preload loads the catalogue and the postcode table, so that the first request does not wait for them.
func (cache *Cache) Preload(ctx context.Context, now time.Time) error {
	geo.PreloadPostcodes()
	_, err := cache.GetSnapshot(ctx, model.ToLondonDate(now))
	debug.FreeOSMemory() // Loading leaves more garbage than serving does.
	return err
}

// GetSnapshot returns a snapshot that includes every edit acknowledged, by any replica, before the call.
func (cache *Cache) GetSnapshot(ctx context.Context, today model.Date) (*Snapshot, error) {
	arrivalTime := time.Now() // Leases use the monotonic clock, not the service's calendar clock.
	for {
		current := cache.lease.Load()
		if remaining := current.expiresAt.Sub(arrivalTime); remaining > 0 && current.snapshot.isUsableOn(today) {
			if remaining < store.CatalogVersionLease/2 {
				cache.startRefresh(today) // Renewing early keeps a busy replica from waiting for the database.
			}
			return current.snapshot, nil
		}
		select {
		case result := <-cache.startRefresh(today):
			if result.Err != nil {
				return nil, result.Err
			}
		case <-ctx.Done():
			return nil, fmt.Errorf("%w: %w", model.NewError(model.CodeUnavailable, "the catalogue is loading"), ctx.Err())
		}
	}
}

// Compact drops the events that ended before today and the words that are no longer used, by loading
// the whole catalogue once a day. Requests use the previous snapshot meanwhile.
func (cache *Cache) Compact(ctx context.Context, today model.Date) error {
	if current := cache.lease.Load().snapshot; !current.isUsableOn(today) || !current.loadDate.Before(today) {
		return nil
	}
	snapshot, err := loadSnapshot(ctx, cache.store, &Snapshot{}, today)
	if err != nil {
		return err
	}
	cache.writeMutex.Lock()
	defer cache.writeMutex.Unlock()
	snapshot.Revision = cache.lease.Load().snapshot.Revision + 1
	cache.lease.Store(&lease{snapshot: snapshot}) // Already expired, so edits made during the load are read first.
	return nil
}

// startRefresh joins the refresh in progress, or starts one. Callers share it, so it has no caller's context.
func (cache *Cache) startRefresh(today model.Date) <-chan singleflight.Result {
	return cache.refreshGroup.DoChan("", func() (any, error) { return nil, cache.refresh(context.Background(), today) })
}

// refresh renews the lease, after loading whatever has changed.
func (cache *Cache) refresh(ctx context.Context, today model.Date) error {
	cache.writeMutex.Lock()
	defer cache.writeMutex.Unlock()
	expiresAt := time.Now().Add(store.CatalogVersionLease)
	versionCtx, cancelVersionQuery := context.WithTimeout(ctx, versionQueryTimeout)
	defer cancelVersionQuery()
	version, err := cache.store.GetCatalogVersion(versionCtx)
	if err != nil {
		return err
	}

	snapshot := cache.lease.Load().snapshot
	if version != snapshot.version || !snapshot.isUsableOn(today) {
		if snapshot, err = loadSnapshot(ctx, cache.store, snapshot, today); err != nil {
			return err
		}
	}
	cache.lease.Store(&lease{snapshot: snapshot, expiresAt: expiresAt})
	return nil
}
