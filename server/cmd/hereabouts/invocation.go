package main

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/caarlos0/env/v11"

	"hereabouts/server/internal/app"
	"hereabouts/server/internal/store"
)

// invocation is what a subcommand receives from the process.
type invocation struct {
	args        []string // The arguments after the subcommand's name.
	environment []string
	stdout      io.Writer
	stderr      io.Writer
}

// useStore opens and migrates the database at DATABASE_URL for the duration of use.
func (call invocation) useStore(ctx context.Context, use func(*store.Store) error) error {
	config, err := parseEnvironment[app.DatabaseConfig](call)
	if err != nil {
		return err
	}
	database, err := config.OpenStore(ctx)
	if err != nil {
		return err
	}
	return errors.Join(use(database), database.Close())
}

// printResult prints one line of a subcommand's result.
func (call invocation) printResult(format string, args ...any) error {
	_, err := fmt.Fprintf(call.stdout, format+"\n", args...)
	return err
}

func parseEnvironment[Config any](call invocation) (Config, error) {
	return env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(call.environment)})
}
