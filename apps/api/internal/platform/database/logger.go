package database

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"
)

const slowQueryThreshold = time.Second

// queryLogger logs slow statements and unexpected failures, without parameter values.
type queryLogger struct {
	gormlogger.Interface
}

func init() {
	// Scan logs through this global filter instead of the logger's own.
	gormlogger.RecorderParamsFilter = queryLogger{}.ParamsFilter
}

func newQueryLogger(logger *slog.Logger) queryLogger {
	return queryLogger{gormlogger.NewSlogLogger(logger, gormlogger.Config{LogLevel: gormlogger.Warn, SlowThreshold: slowQueryThreshold})}
}

// Trace omits the failures that clients cause. The request log still has any that a feature does not handle.
func (l queryLogger) Trace(ctx context.Context, startTime time.Time, getStatement func() (string, int64), err error) {
	if errors.Is(err, gorm.ErrRecordNotFound) || hasSQLState(err, uniqueViolation) || errors.Is(ctx.Err(), context.Canceled) {
		err = nil
	}
	l.Interface.Trace(ctx, startTime, getStatement, err)
}

// ParamsFilter implements gorm.ParamsFilter and drops every value.
func (queryLogger) ParamsFilter(_ context.Context, statement string, _ ...any) (string, []any) {
	return statement, nil
}
