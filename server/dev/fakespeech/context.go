package fakespeech

import "context"

// The fault modes that the provider acts on. It ignores any other value.
const (
	FaultModeTimeout          = "timeout"
	FaultModeRefusal          = "refusal"
	FaultModeSynthesisFailure = "synthesis_failure"
)

type contextKey int

const (
	faultModeContextKey contextKey = iota
	accountContextKey
)

// WithFaultMode makes the calls under the returned context fail as mode describes.
func WithFaultMode(ctx context.Context, mode string) context.Context {
	return context.WithValue(ctx, faultModeContextKey, mode)
}

// WithAccountKey gives the calls under the returned context their own position in the dialogue.
func WithAccountKey(ctx context.Context, accountKey string) context.Context {
	return context.WithValue(ctx, accountContextKey, accountKey)
}

func getContextValue(ctx context.Context, key contextKey) string {
	value, _ := ctx.Value(key).(string)
	return value
}
