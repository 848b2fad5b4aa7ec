package store

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
)

const (
	defaultPoolSize       = 20
	defaultConnectTimeout = 5 * time.Second
)

// sessionDefaults apply to each connection unless the database URL sets the same parameter.
var sessionDefaults = map[string]string{
	"application_name":  "hereabouts",
	"statement_timeout": "60s",
	"timezone":          "UTC",
	"datestyle":         "ISO", // The only style that pgx parses from text.
	"jit":               "off", // Compiling a query takes longer than running any of ours.

	// Releases the locks of a replica whose host disappeared during a transaction.
	"idle_in_transaction_session_timeout": "10min",
}

// connectionPool is a sql.DB whose connections come from pgxpool, which serves waiting callers in
// order. The pool of database/sql picks one at random, so under load some wait past their deadline.
type connectionPool struct {
	*sql.DB
	connections *pgxpool.Pool
}

// newConnectionPool returns a pool that connects on first use.
func newConnectionPool(ctx context.Context, config *pgxpool.Config, maxConnectionCount int32) (connectionPool, error) {
	config = config.Copy()
	config.MaxConns = maxConnectionCount
	connections, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return connectionPool{}, err
	}
	return connectionPool{DB: stdlib.OpenDBFromPool(connections), connections: connections}, nil
}

func (pool connectionPool) Close() error {
	defer pool.connections.Close()
	return pool.DB.Close()
}

func parseDatabaseURL(databaseURL string) (*pgxpool.Config, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns=") {
		config.MaxConns = defaultPoolSize
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	for name, value := range sessionDefaults {
		if _, isSet := config.ConnConfig.RuntimeParams[name]; !isSet {
			config.ConnConfig.RuntimeParams[name] = value
		}
	}
	config.AfterConnect = registerTypes
	return config, nil
}

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// uuid.UUID and model's dates and times are driver.Valuers of text. For the binary format, pgx
	// would build an error for each, parse the text and encode it again.
	for _, name := range []string{"uuid", "_uuid", "date", "time"} {
		original, _ := connection.TypeMap().TypeForName(name)
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name: name, OID: original.OID, Codec: &pgtype.TextFormatOnlyCodec{Codec: original.Codec},
		})
	}
	return nil
}
