package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"hereabouts/server/internal/model"
)

// SQLSTATE codes.
const (
	codeForeignKeyViolation = "23503"
	codeUniqueViolation     = "23505"
	codeReadOnlyTransaction = "25006" // A former primary answers this after a failover.
)

// unstorableValueCodes are the SQLSTATE codes for a NUL, invalid UTF-8 and a date out of range.
var unstorableValueCodes = []string{"22021", "22P05", "22008"}

// faultClasses are the SQLSTATE classes that a retry may cure: connection exception, transaction
// rollback, insufficient resources, operator intervention (including timeouts) and system error.
var faultClasses = []string{"08", "40", "53", "57", "58"}

var connectionErrors = []error{
	context.DeadlineExceeded, context.Canceled, driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone,
	io.EOF, io.ErrUnexpectedEOF, pgconn.ErrConnClosed,
}

// translateError converts an error from GORM or the driver to a model error. It returns nil for
// nil, and returns a programming error, such as a syntax error, unchanged.
func translateError(err error) error {
	if _, isTranslated := errors.AsType[*model.Error](err); err == nil || isTranslated {
		return err
	}
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, sql.ErrNoRows):
		return model.NewError(model.CodeNotFound, "the record does not exist")
	case slices.Contains(unstorableValueCodes, getSQLState(err)):
		return model.NewError(model.CodeInvalidRequest, "the request contains a value that cannot be stored")
	case isDatabaseFault(err):
		return fmt.Errorf("%w: %w", model.NewError(model.CodeUnavailable, "the database is unavailable"), err)
	default:
		return err
	}
}

// requireAffectedRow returns the error of an UPDATE or DELETE, or not_found when it matched no row.
func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return translateError(gorm.ErrRecordNotFound)
	}
	return translateError(result.Error)
}

// getSQLState returns the SQLSTATE code of err, or "" when err did not come from PostgreSQL.
func getSQLState(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.Code
	}
	return ""
}

func isDatabaseFault(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if code := getSQLState(err); code != "" {
		return code == codeReadOnlyTransaction || slices.Contains(faultClasses, code[:2])
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
