package turn

import (
	"errors"
	"fmt"
	"time"
)

// AudioRetention is how long synthesized audio can be downloaded.
var AudioRetention = time.Duration(Limits.AudioRetentionMs) * time.Millisecond

// Config holds the timeouts and the refund limit.
type Config struct {
	// Timeout covers transcription and translation. It is shorter than the app's 15 s.
	Timeout          time.Duration `env:"TURN_TIMEOUT" envDefault:"13s"`
	SynthesisTimeout time.Duration `env:"TURN_SYNTHESIS_TIMEOUT" envDefault:"30s"`
	// ExpiryGrace is how long after a timeout a turn counts as abandoned by its instance.
	ExpiryGrace         time.Duration `env:"TURN_EXPIRY_GRACE" envDefault:"10s"`
	DailyRefundLimitSec int           `env:"TURN_DAILY_REFUND_LIMIT_SEC" envDefault:"600"`
}

// Validate returns an error that names each invalid variable.
func (c Config) Validate() error {
	return errors.Join(
		checkPositive("TURN_TIMEOUT", c.Timeout),
		checkPositive("TURN_SYNTHESIS_TIMEOUT", c.SynthesisTimeout),
		checkPositive("TURN_EXPIRY_GRACE", c.ExpiryGrace),
		checkPositive("TURN_DAILY_REFUND_LIMIT_SEC", c.DailyRefundLimitSec),
	)
}

func checkPositive[T int | time.Duration](variableName string, value T) error {
	if value <= 0 {
		return fmt.Errorf("%s must be positive, got %v", variableName, value)
	}
	return nil
}
