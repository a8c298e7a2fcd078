package database

import (
	"errors"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const dataExceptionClass = "22"

// IsConstraintViolation reports whether err violates the constraint or unique index called name.
func IsConstraintViolation(err error, name string) bool {
	postgresError, found := errors.AsType[*pgconn.PgError](err)
	return found && postgresError.ConstraintName == name
}

// IsDataException reports whether PostgreSQL refused a value that its type cannot represent.
func IsDataException(err error) bool {
	postgresError, found := errors.AsType[*pgconn.PgError](err)
	return found && strings.HasPrefix(postgresError.Code, dataExceptionClass)
}
