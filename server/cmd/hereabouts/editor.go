package main

import (
	"context"

	"hereabouts/server/internal/app"
	"hereabouts/server/internal/auth"
	"hereabouts/server/internal/store"
)

func runGrantEditor(ctx context.Context, call invocation) error {
	if len(call.args) != 1 {
		return errUsage
	}
	return call.useStore(ctx, func(database *store.Store) error {
		if err := auth.GrantEditor(ctx, database, call.args[0], app.GetCurrentTime()); err != nil {
			return err
		}
		return call.printResult("%s is an editor.", call.args[0])
	})
}

func runRevokeEditor(ctx context.Context, call invocation) error {
	if len(call.args) != 1 {
		return errUsage
	}
	return call.useStore(ctx, func(database *store.Store) error {
		if err := auth.RevokeEditor(ctx, database, call.args[0]); err != nil {
			return err
		}
		return call.printResult("%s is not an editor.", call.args[0])
	})
}
