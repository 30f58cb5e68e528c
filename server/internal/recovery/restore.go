package recovery

import (
	"context"
	"errors"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/apperror"
	"twofold/server/internal/crockford"
	"twofold/server/internal/ledger"
)

// movedTables hold the rows that follow a balance. Ledger entries stay with their account.
var movedTables = []string{"purchases", "turns", "recovery_codes"}

var errOwnerChanged = errors.New("recovery code moved to another account before its owner was locked")

// RestoreAccount moves everything from the code's account to targetID and returns the latter. The
// code moves too, so repeating the call changes nothing.
func (s *Service) RestoreAccount(ctx context.Context, targetID int64, typedCode string) (account.Account, error) {
	if err := s.restoreLimiter.TakeToken(strconv.FormatInt(targetID, 10)); err != nil {
		return account.Account{}, err
	}
	code, isWellFormed := crockford.NormalizeCode(typedCode, codeSymbolCount)
	if !isWellFormed {
		return account.Account{}, apperror.New(apperror.CodeInvalidRecoveryCode,
			"recoveryCode must have %d letters and digits", codeSymbolCount)
	}
	balancesByAccountID, err := s.redeemCode(ctx, targetID, hashCode(code))
	if err != nil {
		return account.Account{}, err
	}
	for accountID, balance := range balancesByAccountID {
		s.publisher.PublishBalance(ctx, accountID, balance)
	}
	return account.FindByID(ctx, s.db, targetID)
}

// redeemCode returns the balances of both accounts, or none if targetID already owns the code.
func (s *Service) redeemCode(ctx context.Context, targetID int64, codeHash []byte) (map[int64]account.Balance, error) {
	var balancesByAccountID map[int64]account.Balance
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		sourceID, err := findOwnerID(tx, codeHash)
		if err != nil || sourceID == targetID {
			return err
		}
		accountsByID, err := account.Lock(tx, sourceID, targetID)
		if err != nil {
			return err
		}
		currentOwnerID, err := findOwnerID(tx, codeHash)
		if err != nil {
			return err
		}
		if currentOwnerID != sourceID {
			return errOwnerChanged
		}
		balancesByAccountID, err = moveAccount(tx, accountsByID[sourceID], targetID)
		return err
	})
	if errors.Is(err, errOwnerChanged) {
		return s.redeemCode(ctx, targetID, codeHash)
	}
	return balancesByAccountID, err
}

// moveAccount also moves open turns, so that a later refund reaches the new install.
func moveAccount(tx *gorm.DB, source account.Account, targetID int64) (map[int64]account.Balance, error) {
	for _, table := range movedTables {
		if err := tx.Table(table).Where("account_id = ?", source.ID).Update("account_id", targetID).Error; err != nil {
			return nil, fmt.Errorf("move %s from account %d to %d: %w", table, source.ID, targetID, err)
		}
	}
	restoreID := uuid.New()
	balancesByAccountID := map[int64]account.Balance{}
	for _, entry := range []ledger.Entry{
		{AccountID: source.ID, Kind: ledger.KindRestoreOut, AmountSec: -source.BalanceSec, ReferenceID: restoreID},
		{AccountID: targetID, Kind: ledger.KindRestoreIn, AmountSec: source.BalanceSec, ReferenceID: restoreID},
	} {
		balance, err := ledger.AppendEntry(tx, entry)
		if err != nil {
			return nil, err
		}
		balancesByAccountID[entry.AccountID] = balance
	}
	return balancesByAccountID, nil
}
