package purchase

import (
	"fmt"
	"time"
)

// Config holds the sandbox caps and the retry backoff.
type Config struct {
	// SandboxAccountLimitSec caps the sandbox time that one account receives in total.
	SandboxAccountLimitSec int `env:"PURCHASE_SANDBOX_ACCOUNT_LIMIT_SEC" envDefault:"21600"`
	// SandboxDailyLimitSec caps the sandbox time that all accounts receive in any 24 hours.
	SandboxDailyLimitSec int `env:"PURCHASE_SANDBOX_DAILY_LIMIT_SEC" envDefault:"86400"`
	// MaxRetryDelay caps the exponential backoff between store calls for one purchase.
	MaxRetryDelay time.Duration `env:"PURCHASE_MAX_RETRY_DELAY" envDefault:"5m"`
}

// Validate returns an error that names the first invalid variable.
func (c Config) Validate() error {
	switch {
	case c.SandboxAccountLimitSec < 0:
		return fmt.Errorf("PURCHASE_SANDBOX_ACCOUNT_LIMIT_SEC must not be negative, got %d", c.SandboxAccountLimitSec)
	case c.SandboxDailyLimitSec < 0:
		return fmt.Errorf("PURCHASE_SANDBOX_DAILY_LIMIT_SEC must not be negative, got %d", c.SandboxDailyLimitSec)
	case c.MaxRetryDelay <= 0:
		return fmt.Errorf("PURCHASE_MAX_RETRY_DELAY must be positive, got %s", c.MaxRetryDelay)
	}
	return nil
}
