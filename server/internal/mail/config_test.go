package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/mail"
)

func TestValidateNamesTheInvalidVariable(t *testing.T) {
	for variableName, invalidate := range map[string]func(*mail.Config){
		"SMTP_HOST":     func(config *mail.Config) { config.Host = "" },
		"SMTP_PORT":     func(config *mail.Config) { config.Port = 70000 },
		"SMTP_SECURITY": func(config *mail.Config) { config.Security = "ssl" },
		"SMTP_PASSWORD": func(config *mail.Config) { config.Username = "twofold" },
		"SMTP_FROM":     func(config *mail.Config) { config.From = "" },
		"SMTP_TO":       func(config *mail.Config) { config.To = "operator" },
	} {
		t.Run(variableName, func(t *testing.T) {
			config := mail.Config{
				Host: "smtp.example.com", Port: 587, Security: mail.SecurityStartTLS,
				From: "Twofold <twofold@example.com>", To: "operator@example.com",
			}
			require.NoError(t, config.Validate())

			invalidate(&config)

			assert.ErrorContains(t, config.Validate(), variableName)
		})
	}
}
