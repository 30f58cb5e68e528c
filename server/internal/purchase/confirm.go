package purchase

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"twofold/server/internal/apperror"
)

const storeTimeout = 8 * time.Second

// ConfirmPurchase asks the store about a purchase and credits it if it is paid. The handler and
// the job both call it; any number of calls, concurrent ones included, credit once. A store outage
// is no error: the purchase keeps its state and the job retries it.
func (s *Service) ConfirmPurchase(ctx context.Context, id uuid.UUID) error {
	initial, err := findPurchase(s.db.WithContext(ctx), id)
	if err != nil || initial.State == StateCredited {
		return err
	}
	if initial.State != StatePaid {
		if err := s.verifyWithStore(ctx, initial); err != nil {
			return err
		}
	}
	return s.creditIfPaid(ctx, initial)
}

func (s *Service) verifyWithStore(ctx context.Context, initial Purchase) error {
	transaction, err := s.fetchTransaction(ctx, initial)
	if errors.Is(err, ErrInvalidReceipt) {
		return s.rejectReceipt(ctx, initial, err)
	}
	if err != nil {
		slog.WarnContext(ctx, "store is unavailable", "purchase_id", initial.ID, "error", err)
		s.notifyIfAccessDenied(ctx, initial.BillingPlatform, err)
		return s.postponeNextAttempt(ctx, initial)
	}

	pack, exists, err := s.findPack(ctx, transaction.ProductID)
	if err != nil {
		return err
	}
	if !exists {
		return s.rejectReceipt(ctx, initial, fmt.Errorf("%w: product %q is not a pack", ErrInvalidReceipt, transaction.ProductID))
	}
	price := Price{AmountMinor: pack.PriceMinor * transaction.Quantity, Currency: pack.Currency}
	if transaction.Price != nil {
		price = *transaction.Price
	}
	err = s.updateUnpaidPurchase(ctx, initial, map[string]any{
		"state":        transaction.State,
		"pack_id":      pack.ID,
		"seconds":      pack.Seconds * transaction.Quantity,
		"amount_minor": price.AmountMinor,
		"currency":     price.Currency,
		"is_sandbox":   transaction.IsSandbox,
		"is_verified":  true,
	})
	if err == nil && transaction.State == StatePending {
		return s.postponeNextAttempt(ctx, initial)
	}
	return err
}

func (s *Service) fetchTransaction(ctx context.Context, purchase Purchase) (StoreTransaction, error) {
	verifier, isConfigured := s.verifiers[purchase.BillingPlatform]
	if !isConfigured {
		return StoreTransaction{}, newStoreNotConfiguredError(purchase.BillingPlatform)
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	return verifier.FetchTransaction(ctx, purchase.StoreTransactionID)
}

// rejectReceipt returns invalid_receipt. A receipt rejected at the first attempt leaves no row;
// one that the app has already seen as pending becomes failed.
func (s *Service) rejectReceipt(ctx context.Context, initial Purchase, reason error) error {
	var err error
	if !initial.IsVerified && initial.AttemptCount == 0 {
		err = s.db.WithContext(ctx).Delete(&Purchase{}, "id = ? AND NOT is_verified", initial.ID).Error
	} else {
		err = s.updateUnpaidPurchase(ctx, initial, map[string]any{"state": StateFailed})
	}
	if err != nil {
		return err
	}
	return apperror.New(apperror.CodeInvalidReceipt, "%v", reason)
}

// updateUnpaidPurchase does nothing if a concurrent confirmation has found the purchase paid.
func (s *Service) updateUnpaidPurchase(ctx context.Context, initial Purchase, columns map[string]any) error {
	var updated Purchase
	err := s.db.WithContext(ctx).Model(&updated).Clauses(clause.Returning{}).
		Where("id = ? AND state IN ?", initial.ID, []State{StatePending, StateFailed}).
		Updates(columns).Error
	if err != nil {
		return fmt.Errorf("update purchase %s: %w", initial.ID, err)
	}
	s.publishNewFailure(ctx, initial, updated)
	return nil
}

// publishNewFailure skips a repeated failure. The app submits its unfinished receipts on every
// purchase event, so an event for each submission would loop.
func (s *Service) publishNewFailure(ctx context.Context, initial, updated Purchase) {
	if updated.State == StateFailed && initial.State != StateFailed {
		s.publisher.PublishPurchase(ctx, updated)
	}
}
