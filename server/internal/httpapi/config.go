package httpapi

import (
	"fmt"
	"net"
	"time"
)

// Config holds the listen address and the request limits.
type Config struct {
	Address       string        `env:"HTTP_ADDRESS"`
	HeaderTimeout time.Duration `env:"HTTP_HEADER_TIMEOUT" envDefault:"10s"`
	// UploadTimeout bounds the time from a request's first byte to its last.
	UploadTimeout time.Duration `env:"HTTP_UPLOAD_TIMEOUT" envDefault:"60s"`
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For is accepted.
	TrustedProxies []string `env:"HTTP_TRUSTED_PROXIES"`

	AccountRequestsPerMinute int `env:"RATE_LIMIT_PER_ACCOUNT" envDefault:"600"`
	// The default leaves room for several hundred conversations behind one NAT address.
	AddressRequestsPerMinute int `env:"RATE_LIMIT_PER_ADDRESS" envDefault:"12000"`
}

// Validate returns an error that names the first invalid variable.
func (c Config) Validate() error {
	_, _, addressError := net.SplitHostPort(c.Address)
	switch {
	case addressError != nil:
		return fmt.Errorf("HTTP_ADDRESS must have the form host:port or :port, got %q", c.Address)
	case c.HeaderTimeout <= 0:
		return fmt.Errorf("HTTP_HEADER_TIMEOUT must be positive, got %s", c.HeaderTimeout)
	case c.UploadTimeout <= 0:
		return fmt.Errorf("HTTP_UPLOAD_TIMEOUT must be positive, got %s", c.UploadTimeout)
	case c.AccountRequestsPerMinute <= 0:
		return fmt.Errorf("RATE_LIMIT_PER_ACCOUNT must be positive, got %d", c.AccountRequestsPerMinute)
	case c.AddressRequestsPerMinute <= 0:
		return fmt.Errorf("RATE_LIMIT_PER_ADDRESS must be positive, got %d", c.AddressRequestsPerMinute)
	}
	return nil
}
