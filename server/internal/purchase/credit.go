package purchase

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"twofold/server/internal/account"
	"twofold/server/internal/apperror"
	"twofold/server/internal/ledger"
)

var errOwnerChanged = errors.New("purchase moved to another account before its owner was locked")

// creditIfPaid moves a paid purchase to credited, or to failed if it exceeds a sandbox cap.
func (s *Service) creditIfPaid(ctx context.Context, initial Purchase) error {
	var changed Result
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		locked, owner, err := lockPurchase(tx, initial.ID)
		if err != nil || locked.State != StatePaid {
			return err
		}
		isOverCap, err := s.exceedsSandboxCap(tx, locked)
		if err != nil {
			return err
		}
		if isOverCap {
			changed.Purchase = locked
			return tx.Model(&changed.Purchase).Update("state", StateFailed).Error
		}
		changed, err = s.creditPurchase(tx, locked, owner)
		return err
	})
	switch {
	case errors.Is(err, errOwnerChanged):
		return s.creditIfPaid(ctx, initial)
	case err != nil:
		return fmt.Errorf("credit purchase %s: %w", initial.ID, err)
	case changed.Purchase.State == StateFailed:
		s.publishNewFailure(ctx, initial, changed.Purchase)
		return apperror.New(apperror.CodeSandboxLimitReached,
			"sandbox purchases are limited to %d s per account and %d s per day",
			s.config.SandboxAccountLimitSec, s.config.SandboxDailyLimitSec)
	case changed.Purchase.State == StateCredited:
		s.publisher.PublishBalance(ctx, changed.Purchase.AccountID, changed.Balance)
		s.publisher.PublishPurchase(ctx, changed.Purchase)
	}
	return nil
}

// lockPurchase locks the owner and then the purchase, which is the order that a restore uses.
func lockPurchase(tx *gorm.DB, id uuid.UUID) (Purchase, account.Account, error) {
	unlocked, err := findPurchase(tx, id)
	if err != nil {
		return Purchase{}, account.Account{}, err
	}
	accountsByID, err := account.Lock(tx, unlocked.AccountID)
	if err != nil {
		return Purchase{}, account.Account{}, err
	}
	locked, err := findPurchase(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), id)
	if err == nil && locked.AccountID != unlocked.AccountID {
		err = errOwnerChanged
	}
	return locked, accountsByID[locked.AccountID], err
}

func (s *Service) creditPurchase(tx *gorm.DB, purchase Purchase, owner account.Account) (Result, error) {
	balance, err := ledger.AppendEntry(tx, ledger.Entry{
		AccountID: owner.ID, Kind: ledger.KindPurchaseCredit, AmountSec: purchase.Seconds, ReferenceID: purchase.ID,
	})
	if err != nil {
		return Result{}, err
	}
	_, needsConsumption := s.verifiers[purchase.BillingPlatform].(Consumer)
	err = tx.Model(&purchase).Updates(map[string]any{
		"state":             StateCredited,
		"credited_at":       gorm.Expr("now()"),
		"needs_consumption": needsConsumption,
		"attempt_count":     0,
		"next_attempt_at":   gorm.Expr("now()"),
	}).Error
	if err != nil {
		return Result{}, err
	}
	return Result{Purchase: purchase, Balance: balance}, s.notifier.NotifyPurchase(tx, purchase, owner.SupportID)
}
