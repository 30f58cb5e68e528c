package purchase

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"twofold/server/internal/account"
	"twofold/server/internal/apperror"
)

// maxUnverifiedPurchaseCount bounds the rows that invented tokens create during a store outage.
const maxUnverifiedPurchaseCount = 10

// Submission is a receipt as the app presents it.
type Submission struct {
	Platform Platform
	Receipt  string
	// PackID only labels the purchase until the store has answered.
	PackID string
}

// Result is a purchase and its submitter's balance after the submission.
type Result struct {
	Purchase Purchase
	Balance  account.Balance
}

// SubmitReceipt records the receipt and then confirms it, so that the job completes a submission
// that a crash or a disconnect interrupts. It is idempotent.
func (s *Service) SubmitReceipt(ctx context.Context, accountID int64, submission Submission) (Result, error) {
	claimed, err := s.buildPurchase(ctx, accountID, submission)
	if err != nil {
		return Result{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.claimPurchase(tx, &claimed) })
	if err != nil {
		return Result{}, err
	}

	var confirmed Purchase
	if err = s.ConfirmPurchase(ctx, claimed.ID); err == nil {
		confirmed, err = findPurchase(s.db.WithContext(ctx), claimed.ID)
	}
	switch {
	case apperror.GetCode(err) == apperror.CodeNotFound:
		// A concurrent confirmation deleted the row, which it does only for a rejected receipt.
		return Result{}, apperror.New(apperror.CodeInvalidReceipt, "%v", ErrInvalidReceipt)
	case err != nil:
		return Result{}, err
	case confirmed.State == StateCredited && confirmed.AccountID != accountID:
		return Result{}, apperror.New(apperror.CodeReceiptAlreadyUsed, "receipt is already credited to another account")
	}
	submitter, err := account.FindByID(ctx, s.db, accountID)
	return Result{Purchase: confirmed, Balance: submitter.Balance()}, err
}

func (s *Service) buildPurchase(ctx context.Context, accountID int64, submission Submission) (Purchase, error) {
	verifier, isConfigured := s.verifiers[submission.Platform]
	if !isConfigured {
		return Purchase{}, newStoreNotConfiguredError(submission.Platform)
	}
	transactionID, err := verifier.ReadTransactionID(submission.Receipt)
	if err != nil {
		return Purchase{}, apperror.New(apperror.CodeInvalidReceipt, "%v", err)
	}
	pack, exists, err := s.findPack(ctx, submission.PackID)
	if err != nil {
		return Purchase{}, err
	}
	if !exists {
		return Purchase{}, apperror.New(apperror.CodeInvalidRequest, "packId must be an id from GET /packs")
	}
	return Purchase{
		ID:                 uuid.New(),
		AccountID:          accountID,
		BillingPlatform:    submission.Platform,
		StoreTransactionID: transactionID,
		PackID:             pack.ID,
		Seconds:            pack.Seconds,
		AmountMinor:        pack.PriceMinor,
		Currency:           pack.Currency,
		State:              StatePending,
	}, nil
}

// claimPurchase inserts claimed, or else sets claimed.ID to the store transaction's existing row.
// An uncredited row moves to the latest submitter, which is the same buyer after a reinstall.
func (s *Service) claimPurchase(tx *gorm.DB, claimed *Purchase) error {
	if _, err := account.Lock(tx, claimed.AccountID); err != nil {
		return err
	}
	generatedID := claimed.ID
	moveUnlessCredited := clause.OnConflict{
		Columns: []clause.Column{{Name: "store_transaction_id"}},
		DoUpdates: clause.Assignments(map[string]any{"account_id": gorm.Expr(
			"CASE WHEN purchases.state = ? THEN purchases.account_id ELSE excluded.account_id END", StateCredited)}),
	}
	returnID := clause.Returning{Columns: []clause.Column{{Name: "id"}}}
	if err := tx.Clauses(moveUnlessCredited, returnID).Create(claimed).Error; err != nil {
		return fmt.Errorf("record purchase: %w", err)
	}
	if isNewRow := claimed.ID == generatedID; !isNewRow {
		return nil
	}

	var unverifiedCount int64
	err := tx.Model(&Purchase{}).
		Where("account_id = ? AND state = ? AND NOT is_verified", claimed.AccountID, StatePending).
		Count(&unverifiedCount).Error
	if err == nil && unverifiedCount > maxUnverifiedPurchaseCount {
		return apperror.New(apperror.CodeRateLimited, "%d receipts of this account already await the store",
			maxUnverifiedPurchaseCount).WithRetryAfter(s.config.MaxRetryDelay)
	}
	return err
}

func newStoreNotConfiguredError(platform Platform) error {
	return apperror.New(apperror.CodeStoreNotConfigured, "billingPlatform %s is not configured on this server", platform)
}
