package database

import (
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
var unavailableClasses = []string{"08", "53", "57"}

var lostConnectionErrors = []error{
	driver.ErrBadConn,
	pgconn.ErrConnClosed,
	io.ErrUnexpectedEOF,
	sql.ErrConnDone,
	sql.ErrTxDone, // database/sql rolled the transaction back at its timeout.
}

// IsUnavailable reports whether err means that PostgreSQL could not be reached or timed out.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	// context.DeadlineExceeded is a net.Error too.
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	sqlState := GetSQLState(err)
	return slices.ContainsFunc(unavailableClasses, func(class string) bool { return strings.HasPrefix(sqlState, class) }) ||
		slices.ContainsFunc(lostConnectionErrors, func(target error) bool { return errors.Is(err, target) })
}

// GetSQLState returns the code of the PostgreSQL error in err's chain, or "" if there is none.
func GetSQLState(err error) string {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError.Code
	}
	return ""
}
