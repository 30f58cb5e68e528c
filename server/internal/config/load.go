package config

import (
	"fmt"
	"os"

	"github.com/caarlos0/env/v11"
)

// Section is a struct whose fields have env tags.
type Section interface {
	Validate() error
}

// ReadEnvironment returns the process's environment variables by name.
func ReadEnvironment() map[string]string {
	return env.ToMap(os.Environ())
}

// Load parses and validates a Section. An error names the variable at fault.
func Load[T Section](environment map[string]string) (T, error) {
	section, err := parseSection[T](environment)
	if err == nil {
		return section, section.Validate()
	}
	// The library's error names the Go field. Parsing each variable alone finds its name.
	for name, value := range environment {
		if _, err := parseSection[T](map[string]string{name: value}); err != nil {
			return section, fmt.Errorf("%s is invalid: %w", name, err)
		}
	}
	return section, err
}

func parseSection[T Section](environment map[string]string) (T, error) {
	return env.ParseAsWithOptions[T](env.Options{Environment: environment})
}
