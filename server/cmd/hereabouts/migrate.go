package main

import (
	"context"

	"hereabouts/server/internal/store"
)

func runMigrate(ctx context.Context, call invocation) error {
	if len(call.args) != 0 {
		return errUsage
	}
	return call.useStore(ctx, func(*store.Store) error { return call.printResult("The database is up to date.") })
}
