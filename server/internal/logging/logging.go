// Package logging writes structured logs that carry the request id and stage durations.
package logging

import (
	"context"
	"io"
	"log/slog"
	"slices"
	"sync"
	"time"
)

type requestKey struct{}

type requestTrace struct {
	id string

	mutex          sync.Mutex
	stageDurations []slog.Attr
}

// NewLogger returns a JSON logger that adds request_id to records logged with a request's context.
func NewLogger(output io.Writer, level slog.Leveler) *slog.Logger {
	return slog.New(requestIDHandler{slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level})})
}

// WithRequestID returns a context that identifies one request and collects its stage durations.
func WithRequestID(ctx context.Context, requestID string) context.Context {
	return context.WithValue(ctx, requestKey{}, &requestTrace{id: requestID})
}

// StartStage starts timing a stage of ctx's request. endStage records it as stageName + "_ms".
func StartStage(ctx context.Context, stageName string) (endStage func()) {
	startedAt := time.Now()
	return func() {
		if trace, exists := ctx.Value(requestKey{}).(*requestTrace); exists {
			trace.mutex.Lock()
			defer trace.mutex.Unlock()
			trace.stageDurations = append(trace.stageDurations,
				slog.Int64(stageName+"_ms", time.Since(startedAt).Milliseconds()))
		}
	}
}

// ListStageDurations returns the ended stages of ctx's request.
func ListStageDurations(ctx context.Context) []slog.Attr {
	trace, exists := ctx.Value(requestKey{}).(*requestTrace)
	if !exists {
		return nil
	}
	trace.mutex.Lock()
	defer trace.mutex.Unlock()
	return slices.Clone(trace.stageDurations)
}

type requestIDHandler struct {
	slog.Handler
}

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if trace, exists := ctx.Value(requestKey{}).(*requestTrace); exists {
		record.AddAttrs(slog.String("request_id", trace.id))
	}
	return h.Handler.Handle(ctx, record)
}

func (h requestIDHandler) WithAttrs(attributes []slog.Attr) slog.Handler {
	return requestIDHandler{h.Handler.WithAttrs(attributes)}
}

func (h requestIDHandler) WithGroup(name string) slog.Handler {
	return requestIDHandler{h.Handler.WithGroup(name)}
}
