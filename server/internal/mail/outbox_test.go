package mail_test

import (
	"context"
	"errors"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/database/databasetest"
	"twofold/server/internal/mail"
	"twofold/server/internal/mail/mailtest"
	"twofold/server/internal/purchase"
)

const (
	quotaCause = "quota exhausted"
	supportID  = "4H8R-T2WC"
)

func startService(t *testing.T) (*mail.Service, *mailtest.Server, *gorm.DB) {
	t.Helper()
	db, smtpServer := databasetest.Open(t), mailtest.Start(t)
	return mail.NewService(db, smtpServer.Config), smtpServer, db
}

func sendDueMails(t *testing.T, service *mail.Service) error {
	ids, err := service.ListDueMailIDs(t.Context())
	for _, id := range ids {
		err = errors.Join(err, service.SendMail(t.Context(), id))
	}
	return err
}

func newPurchase() purchase.Purchase {
	return purchase.Purchase{ID: uuid.New(), PackID: "minutes_30", Seconds: 1800, AmountMinor: 700, Currency: "JPY"}
}

func TestNotifyPurchase(t *testing.T) {
	t.Run("tells the operator the pack, the amount and the support ID", func(t *testing.T) {
		service, smtpServer, db := startService(t)

		require.NoError(t, service.NotifyPurchase(db, newPurchase(), supportID))
		require.NoError(t, sendDueMails(t, service))

		actual := smtpServer.ListMessages()[0]
		assert.Equal(t, smtpServer.Config.To, actual.Recipient)
		assert.Equal(t, "[Twofold] Purchase: minutes_30 for 700 JPY", actual.Subject)
		assert.Contains(t, actual.Body, supportID)
	})

	t.Run("reports each of several purchases within an hour", func(t *testing.T) {
		service, smtpServer, db := startService(t)

		for range 3 {
			require.NoError(t, service.NotifyPurchase(db, newPurchase(), supportID))
		}
		require.NoError(t, sendDueMails(t, service))

		assert.Len(t, smtpServer.ListMessages(), 3)
	})
}

func TestNotifyProviderFailure(t *testing.T) {
	for name, testCase := range map[string]struct {
		elapsedMinutes    int
		secondCause       string
		expectedMailCount int
	}{
		"skips the same cause within an hour":  {50, quotaCause, 1},
		"reports the same cause after an hour": {61, quotaCause, 2},
		"reports another cause at once":        {0, "key rejected", 2},
	} {
		t.Run(name, func(t *testing.T) {
			service, smtpServer, db := startService(t)
			service.NotifyProviderFailure(t.Context(), quotaCause)
			require.NoError(t, sendDueMails(t, service))
			backdate := db.Exec("UPDATE operator_mails SET sent_at = sent_at - make_interval(mins => ?)", testCase.elapsedMinutes)
			require.NoError(t, backdate.Error)

			service.NotifyProviderFailure(t.Context(), testCase.secondCause)
			require.NoError(t, sendDueMails(t, service))

			assert.Len(t, smtpServer.ListMessages(), testCase.expectedMailCount)
		})
	}

	t.Run("sends one mail for concurrent instances", func(t *testing.T) {
		_, smtpServer, db := startService(t)

		var instances sync.WaitGroup
		for range 10 {
			instances.Go(func() {
				service := mail.NewService(db, smtpServer.Config)
				service.NotifyProviderFailure(t.Context(), quotaCause)
				assert.NoError(t, sendDueMails(t, service))
			})
		}
		instances.Wait()

		assert.Len(t, smtpServer.ListMessages(), 1)
	})

	t.Run("queues the mail although the request has ended", func(t *testing.T) {
		service, smtpServer, _ := startService(t)
		ctx, cancel := context.WithCancel(t.Context())
		cancel()

		service.NotifyProviderFailure(ctx, quotaCause)
		require.NoError(t, sendDueMails(t, service))

		assert.Len(t, smtpServer.ListMessages(), 1)
	})

	t.Run("queues nothing without SMTP settings", func(t *testing.T) {
		service := mail.NewService(databasetest.Open(t), mail.Config{})

		service.NotifyProviderFailure(t.Context(), quotaCause)

		actual, err := service.ListDueMailIDs(t.Context())
		require.NoError(t, err)
		assert.Empty(t, actual)
	})
}

func TestNotifyAccountThrottledReportsEachAccountOnce(t *testing.T) {
	service, smtpServer, _ := startService(t)

	for _, throttledID := range []string{supportID, supportID, "9K3M-X7QD"} {
		service.NotifyAccountThrottled(t.Context(), throttledID)
		require.NoError(t, sendDueMails(t, service))
	}

	actual := smtpServer.ListMessages()
	require.Len(t, actual, 2)
	assert.Equal(t, "[Twofold] Account throttled: 9K3M-X7QD", actual[1].Subject)
}

func TestSendMail(t *testing.T) {
	t.Run("delivers a mail whose first attempt failed", func(t *testing.T) {
		service, smtpServer, db := startService(t)
		service.NotifyProviderFailure(t.Context(), quotaCause)
		rejectedConfig := smtpServer.Config
		rejectedConfig.Password = "wrong-password"
		require.Error(t, sendDueMails(t, mail.NewService(db, rejectedConfig)))
		require.NoError(t, db.Exec("UPDATE operator_mails SET next_attempt_at = now()").Error)

		require.NoError(t, sendDueMails(t, service))

		assert.Len(t, smtpServer.ListMessages(), 1)
	})

	for _, security := range []string{mail.SecurityStartTLS, mail.SecurityTLS} {
		t.Run("does not fall back to plain text from "+security, func(t *testing.T) {
			service, smtpServer, db := startService(t)
			service.NotifyProviderFailure(t.Context(), quotaCause)
			encryptedConfig := smtpServer.Config
			encryptedConfig.Security = security

			assert.Error(t, sendDueMails(t, mail.NewService(db, encryptedConfig)))

			assert.Empty(t, smtpServer.ListMessages())
		})
	}
}
