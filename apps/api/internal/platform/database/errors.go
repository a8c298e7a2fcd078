package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE codes, and prefixes that several codes share.
const (
	dataExceptionPrefix     = "22"
	uniqueViolation         = "23505"
	sessionTerminatedPrefix = "57P"
)

// IsConstraintViolation reports whether err violates the constraint or unique index called name.
func IsConstraintViolation(err error, name string) bool {
	postgresError, found := errors.AsType[*pgconn.PgError](err)
	return found && postgresError.ConstraintName == name
}

// IsDataException reports whether PostgreSQL refused a value that its type cannot represent.
func IsDataException(err error) bool {
	return hasSQLState(err, dataExceptionPrefix)
}

// IsConnectionFailure reports whether a connection could not be opened or was lost.
func IsConnectionFailure(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || hasSQLState(err, sessionTerminatedPrefix) ||
		errors.Is(err, driver.ErrBadConn) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, io.ErrUnexpectedEOF)
}

func hasSQLState(err error, prefix string) bool {
	postgresError, found := errors.AsType[*pgconn.PgError](err)
	return found && strings.HasPrefix(postgresError.Code, prefix)
}
