package mail

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/bojanz/currency"
	"gorm.io/gorm"

	"twofold/server/internal/purchase"
)

const queueTimeout = time.Second

// NotifyPurchase queues the notice in tx, the transaction that credits the purchase.
func (s *Service) NotifyPurchase(tx *gorm.DB, credited purchase.Purchase, supportID string) error {
	amount, err := currency.NewAmountFromInt64(int64(credited.AmountMinor), credited.Currency)
	if err != nil {
		return fmt.Errorf("format the amount of purchase %s: %w", credited.ID, err)
	}
	title := "Purchase"
	if credited.IsSandbox {
		title = "Sandbox purchase"
	}
	return s.queueNotice(tx, notice{
		Cause:   "purchase:" + credited.ID.String(),
		Subject: fmt.Sprintf("%s: %s for %s", title, credited.PackID, amount),
		Body: fmt.Sprintf("Support ID: %s\nPurchase ID: %s\nStore: %s\nCredited: %d s\nAmount: %s\n",
			supportID, credited.ID, credited.BillingPlatform, credited.Seconds, amount),
	})
}

// NotifyProviderFailure reports a speech provider failure that only the operator can resolve.
// cause is the throttle key, so it must not vary between occurrences of one failure.
func (s *Service) NotifyProviderFailure(ctx context.Context, cause string) {
	s.queueAlert(ctx, notice{
		Cause:   "provider_failure:" + cause,
		Subject: "Speech provider failure: " + cause,
		Body: fmt.Sprintf("Calls to the speech provider fail with: %s.\nThe affected time is refunded. "+
			"Check the provider's quota, SPEECH_API_KEY and the SPEECH_*_MODEL variables.\n", cause),
	})
}

// NotifyStoreAccessDenied reports a store that refuses the server's credentials.
func (s *Service) NotifyStoreAccessDenied(ctx context.Context, platform purchase.Platform) {
	s.queueAlert(ctx, notice{
		Cause:   "store_access_denied:" + string(platform),
		Subject: "Store access denied: " + string(platform),
		Body: fmt.Sprintf("The store refuses the server's calls, so purchases cannot be credited or consumed.\n"+
			"Check the %s_* variables and the key's permissions. The jobs then complete the waiting purchases.\n",
			strings.ToUpper(string(platform))),
	})
}

// NotifyAccountThrottled reports an account that exceeded the daily limit on refunded turns.
func (s *Service) NotifyAccountThrottled(ctx context.Context, supportID string) {
	s.queueAlert(ctx, notice{
		Cause:   "account_throttled:" + supportID,
		Subject: "Account throttled: " + supportID,
		Body: fmt.Sprintf("Account %s exceeded the daily limit on refunded turns.\n"+
			"Its new turns get status 429 until the limit resets. Its balance is unchanged.\n", supportID),
	})
}

// queueAlert never fails its caller, and queues the alert even if the caller's request has ended.
func (s *Service) queueAlert(ctx context.Context, alert notice) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), queueTimeout)
	defer cancel()
	if err := s.queueNotice(s.db.WithContext(ctx), alert); err != nil {
		slog.ErrorContext(ctx, "queueing an operator mail failed", "subject", alert.Subject, "error", err)
	}
}
