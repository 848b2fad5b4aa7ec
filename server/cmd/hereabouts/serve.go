package main

import (
	"context"
	"log/slog"
	"os"
	"runtime/debug"

	"hereabouts/server/internal/app"
)

// defaultGCPercent is below Go's 100 because most of the heap is the long-lived catalogue index,
// which that target would double for little gain.
const defaultGCPercent = 40

func runServe(ctx context.Context, call invocation) error {
	if len(call.args) != 0 {
		return errUsage
	}
	config, err := app.LoadConfig(call.environment)
	if err != nil {
		return err
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	return app.Run(ctx, config, app.NewLogger(call.stdout, slog.LevelInfo), app.Hooks{})
}
