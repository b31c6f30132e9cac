package database

import (
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"dozen/server/internal/apperror"
)

const (
	sqlStateUniqueViolation  = "23505"
	sqlStateDeadlockDetected = "40P01"

	sqlStateClassConnectionException   = "08"
	sqlStateClassInsufficientResources = "53"
	sqlStateClassOperatorIntervention  = "57"
)

// IsNoRows reports whether a query for one row found none.
func IsNoRows(err error) bool { return errors.Is(err, pgx.ErrNoRows) }

// NotFoundIfNoRows converts "no rows" to apperror.NotFound, and returns any
// other value of err unchanged.
func NotFoundIfNoRows(err error) error {
	if IsNoRows(err) {
		return apperror.NotFound()
	}
	return err
}

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == sqlStateUniqueViolation && pgErr.ConstraintName == constraintName
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable,
// shutting down, out of resources or deadlocked, so that a later attempt may succeed.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		hasSQLState(err, sqlStateDeadlockDetected) ||
		hasSQLState(err, sqlStateClassConnectionException) ||
		hasSQLState(err, sqlStateClassInsufficientResources) ||
		hasSQLState(err, sqlStateClassOperatorIntervention)
}

// hasSQLState reports whether err has the given SQLSTATE code or class.
func hasSQLState(err error, prefix string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && strings.HasPrefix(pgErr.Code, prefix)
}
