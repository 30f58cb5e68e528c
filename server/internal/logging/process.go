package logging

import (
	"context"
	"fmt"
	"log/slog"
	"os"

	"github.com/redis/go-redis/v9"
)

// ConfigureProcess sends all logs, those of libraries included, to standard error as JSON.
func ConfigureProcess(level slog.Level) {
	slog.SetDefault(NewLogger(os.Stderr, level))
	redis.SetLogger(redisLogger{})
}

type redisLogger struct{}

// Printf uses the debug level, because callers of the Redis client log the errors it returns.
func (redisLogger) Printf(ctx context.Context, format string, args ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, args...))
}
