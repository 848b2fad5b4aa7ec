package main

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	connectTimeout      = 5 * time.Second
	codeUnknownDatabase = "3D000"
)

const connectionHelpText = `Start PostgreSQL 15 or later, or set DATABASE_URL to a server and a role that may create databases:
  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/hereabouts_dev npm run dev`

func createDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL is not a PostgreSQL URL.\n%s", connectionHelpText)
	}
	config := poolConfig.ConnConfig
	config.ConnectTimeout = connectTimeout

	err = executeStatement(ctx, config, "SELECT")
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && postgresError.Code == codeUnknownDatabase {
		adminConfig := config.Copy()
		adminConfig.Database = "postgres"
		name := pgx.Identifier{config.Database}.Sanitize()
		err = executeStatement(ctx, adminConfig, "CREATE DATABASE "+name+" TEMPLATE template0 ENCODING 'UTF8'")
	}
	if err != nil {
		// pgx lists one failure for each address that it tried; the last line is enough.
		lines := strings.Split(err.Error(), "\n")
		return fmt.Errorf("cannot use PostgreSQL: %s\n%s", strings.TrimSpace(lines[len(lines)-1]), connectionHelpText)
	}
	return nil
}

func executeStatement(ctx context.Context, config *pgx.ConnConfig, statement string) error {
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
