package mail

import (
	"errors"
	"fmt"
	netmail "net/mail"
)

// The values of SMTP_SECURITY.
const (
	SecurityStartTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

// Config is an optional group. Without it, notices go to the log only.
type Config struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM"`
	// To is the operator's address.
	To string `env:"SMTP_TO"`
}

// IsConfigured reports whether any variable without a default is set.
func (c Config) IsConfigured() bool {
	return c.Host != "" || c.From != "" || c.To != "" || c.Username != "" || c.Password != ""
}

// Validate returns an error that names the first missing or invalid variable of the group.
func (c Config) Validate() error {
	switch {
	case !c.IsConfigured():
		return nil
	case c.Host == "":
		return errors.New("SMTP_HOST is required when another SMTP_ variable is set")
	case c.Port < 1 || c.Port > 65535:
		return fmt.Errorf("SMTP_PORT must be between 1 and 65535, got %d", c.Port)
	case c.Security != SecurityStartTLS && c.Security != SecurityTLS && c.Security != SecurityNone:
		return fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", c.Security)
	case (c.Username == "") != (c.Password == ""):
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	if _, err := netmail.ParseAddress(c.From); err != nil {
		return fmt.Errorf("SMTP_FROM must be a mail address: %w", err)
	}
	if _, err := netmail.ParseAddress(c.To); err != nil {
		return fmt.Errorf("SMTP_TO must be a mail address: %w", err)
	}
	return nil
}
