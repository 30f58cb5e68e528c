package appstore

import "fmt"

// Config is an optional group: either every variable without a default is set, or none is.
type Config struct {
	BundleID string `env:"APP_STORE_BUNDLE_ID"`
	// RootCertificateFile is the DER file of the only root that a receipt may chain to.
	RootCertificateFile string `env:"APP_STORE_ROOT_CERTIFICATE_FILE"`
	IssuerID            string `env:"APP_STORE_ISSUER_ID"`
	KeyID               string `env:"APP_STORE_KEY_ID"`
	// PrivateKeyFile is the .p8 In-App Purchase key from App Store Connect.
	PrivateKeyFile string `env:"APP_STORE_PRIVATE_KEY_FILE"`
	BaseURL        string `env:"APP_STORE_BASE_URL" envDefault:"https://api.storekit.apple.com"`
	SandboxBaseURL string `env:"APP_STORE_SANDBOX_BASE_URL" envDefault:"https://api.storekit-sandbox.apple.com"`
}

// IsConfigured reports whether any variable without a default is set.
func (c Config) IsConfigured() bool {
	return c.BundleID != "" || c.RootCertificateFile != "" || c.IssuerID != "" || c.KeyID != "" || c.PrivateKeyFile != ""
}

// Validate returns an error that names the first missing variable of a partial group.
func (c Config) Validate() error {
	if !c.IsConfigured() {
		return nil
	}
	for _, variable := range []struct{ name, value string }{
		{"APP_STORE_BUNDLE_ID", c.BundleID},
		{"APP_STORE_ROOT_CERTIFICATE_FILE", c.RootCertificateFile},
		{"APP_STORE_ISSUER_ID", c.IssuerID},
		{"APP_STORE_KEY_ID", c.KeyID},
		{"APP_STORE_PRIVATE_KEY_FILE", c.PrivateKeyFile},
	} {
		if variable.value == "" {
			return fmt.Errorf("%s is required when another APP_STORE_ variable is set", variable.name)
		}
	}
	return nil
}
