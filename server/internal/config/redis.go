package config

import (
	"errors"

	"github.com/redis/go-redis/v9"
)

// Redis holds the settings that jobs and events share.
type Redis struct {
	URL       string `env:"REDIS_URL"`
	KeyPrefix string `env:"REDIS_KEY_PREFIX" envDefault:"twofold"`
}

// Validate returns an error that names the invalid variable.
func (r Redis) Validate() error {
	_, err := r.ParseOptions()
	return err
}

// ParseOptions returns the options for redis.NewClient.
func (r Redis) ParseOptions() (*redis.Options, error) {
	options, err := redis.ParseURL(r.URL)
	if err != nil {
		// The parser's own error is not included, because it can quote the password.
		return nil, errors.New("REDIS_URL must have the form redis://user:password@host:6379/0")
	}
	options.ContextTimeoutEnabled = true
	return options, nil
}
