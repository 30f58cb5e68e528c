package purchase

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// ConsumePurchase tells the store that a purchase is credited, and schedules a retry if that
// fails. Google Play refunds a purchase that stays unconsumed for three days. It is idempotent.
func (s *Service) ConsumePurchase(ctx context.Context, id uuid.UUID) error {
	credited, err := findPurchase(s.db.WithContext(ctx), id)
	if err != nil || !credited.NeedsConsumption {
		return err
	}
	if err := s.consumeTransaction(ctx, credited); err != nil {
		s.notifyIfAccessDenied(ctx, credited.BillingPlatform, err)
		return errors.Join(err, s.postponeNextAttempt(ctx, credited))
	}
	return s.db.WithContext(ctx).Model(&credited).Update("needs_consumption", false).Error
}

func (s *Service) consumeTransaction(ctx context.Context, credited Purchase) error {
	consumer, isConfigured := s.verifiers[credited.BillingPlatform].(Consumer)
	if !isConfigured {
		return newStoreNotConfiguredError(credited.BillingPlatform)
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	return consumer.ConsumeTransaction(ctx, credited.PackID, credited.StoreTransactionID)
}
