package mail

import (
	"context"

	gomail "github.com/wneessen/go-mail"
)

func deliverNotice(ctx context.Context, config Config, content notice) error {
	message := gomail.NewMsg()
	if err := message.From(config.From); err != nil {
		return err
	}
	if err := message.To(config.To); err != nil {
		return err
	}
	message.Subject("[Twofold] " + content.Subject)
	message.SetBodyString(gomail.TypeTextPlain, content.Body)

	client, err := gomail.NewClient(config.Host, buildClientOptions(config)...)
	if err != nil {
		return err
	}
	return client.DialAndSendWithContext(ctx, message)
}

// buildClientOptions relies on go-mail's default, mandatory STARTTLS, for SecurityStartTLS.
func buildClientOptions(config Config) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(config.Port)}
	switch config.Security {
	case SecurityTLS:
		options = append(options, gomail.WithSSL())
	case SecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if config.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthPlain),
			gomail.WithUsername(config.Username),
			gomail.WithPassword(config.Password))
	}
	return options
}
