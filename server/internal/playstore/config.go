package playstore

import "errors"

// Config is an optional group: either both variables without a default are set, or neither is.
type Config struct {
	PackageName string `env:"PLAY_STORE_PACKAGE_NAME"`
	// CredentialsFile is the JSON key of a service account. It also names the OAuth token URL.
	CredentialsFile string `env:"PLAY_STORE_CREDENTIALS_FILE"`
	BaseURL         string `env:"PLAY_STORE_BASE_URL" envDefault:"https://androidpublisher.googleapis.com"`
}

// IsConfigured reports whether any variable without a default is set.
func (c Config) IsConfigured() bool {
	return c.PackageName != "" || c.CredentialsFile != ""
}

// Validate returns an error that names the missing variable of a partial group.
func (c Config) Validate() error {
	switch {
	case !c.IsConfigured():
		return nil
	case c.PackageName == "":
		return errors.New("PLAY_STORE_PACKAGE_NAME is required when PLAY_STORE_CREDENTIALS_FILE is set")
	case c.CredentialsFile == "":
		return errors.New("PLAY_STORE_CREDENTIALS_FILE is required when PLAY_STORE_PACKAGE_NAME is set")
	}
	return nil
}
