package httpapi

import (
	"crypto/rand"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"twofold/server/internal/logging"
)

const requestIDHeader = "X-Request-Id"

// logRequest writes one record per request. It logs the route pattern and the error code, and no
// URL, header, body or error message, because those can hold client input.
func logRequest(c *gin.Context) {
	startedAt := time.Now()
	requestID := rand.Text()
	ctx := logging.WithRequestID(c.Request.Context(), requestID)
	c.Request = c.Request.WithContext(ctx)
	c.Header(requestIDHeader, requestID)

	c.Next()

	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
	}
	attributes = append(attributes, logging.ListStageDurations(ctx)...)
	if _, isAuthenticated := c.Get(requestAccountKey{}); isAuthenticated {
		attributes = append(attributes, slog.String("support_id", GetRequestAccount(c).SupportID))
	}
	if errorCode, hasFailed := c.Get(errorCodeKey{}); hasFailed {
		attributes = append(attributes, slog.Any("error_code", errorCode))
	}
	level := slog.LevelInfo
	if isHealthCheck(c) {
		level = slog.LevelDebug
	}
	slog.LogAttrs(ctx, level, "request", attributes...)
}
