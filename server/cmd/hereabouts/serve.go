package main

import (
	"context"
	"log/slog"

	"hereabouts/server/internal/app"
)

func runServe(ctx context.Context, call invocation) error {
	if len(call.args) != 0 {
		return errUsage
	}
	config, err := app.LoadConfig(call.environment)
	if err != nil {
		return err
	}
	return app.Run(ctx, config, app.NewLogger(call.stdout, slog.LevelInfo), app.Hooks{})
}
