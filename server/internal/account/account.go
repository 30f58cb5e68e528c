// Package account maps install ids to accounts. Only package ledger changes a balance.
package account

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"twofold/server/internal/apperror"
	"twofold/server/internal/crockford"
)

const supportIDSymbolCount = 8

// Account is a row of the accounts table.
type Account struct {
	ID             int64
	InstallIDHash  []byte
	SupportID      string
	BalanceSec     int
	BalanceVersion int64
	CreatedAt      time.Time
	UpdatedAt      time.Time
}

// Balance is an account's prepaid time. Version increases with each change.
type Balance struct {
	Sec     int
	Version int64
}

// Balance returns the balance at the time the row was read.
func (a Account) Balance() Balance {
	return Balance{Sec: a.BalanceSec, Version: a.BalanceVersion}
}

// FindOrCreate returns the account of installID, which the first call creates.
func FindOrCreate(ctx context.Context, db *gorm.DB, installID uuid.UUID) (Account, error) {
	db = db.WithContext(ctx)
	installIDHash := sha256.Sum256([]byte(installID.String()))
	for {
		var found Account
		err := db.Where(&Account{InstallIDHash: installIDHash[:]}).Take(&found).Error
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return found, err
		}
		// A conflict is a concurrent first call or a support ID in use. The next iteration
		// handles both.
		created := Account{InstallIDHash: installIDHash[:], SupportID: crockford.GenerateCode(supportIDSymbolCount)}
		if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&created).Error; err != nil {
			return Account{}, fmt.Errorf("create account: %w", err)
		}
	}
}

// FindByID returns the account whose primary key is id.
func FindByID(ctx context.Context, db *gorm.DB, id int64) (Account, error) {
	var found Account
	if err := db.WithContext(ctx).Take(&found, id).Error; err != nil {
		return Account{}, fmt.Errorf("find account %d: %w", id, err)
	}
	return found, nil
}

// FindBySupportID accepts supportID in any form that crockford.NormalizeCode reads.
func FindBySupportID(ctx context.Context, db *gorm.DB, supportID string) (Account, error) {
	normalizedID, isValid := crockford.NormalizeCode(supportID, supportIDSymbolCount)
	if !isValid {
		return Account{}, apperror.New(apperror.CodeInvalidRequest,
			"support ID must have %d letters and digits, such as 4H8R-T2WC, got %q", supportIDSymbolCount, supportID)
	}
	var found Account
	err := db.WithContext(ctx).Take(&found, "support_id = ?", normalizedID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Account{}, apperror.New(apperror.CodeNotFound, "no account has support ID %s", normalizedID)
	}
	return found, err
}

// Lock locks the accounts until tx ends and returns them by id. It locks in id order, so that
// concurrent transactions cannot deadlock.
func Lock(tx *gorm.DB, ids ...int64) (map[int64]Account, error) {
	var rows []Account
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("id IN ?", ids).Order("id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("lock accounts %v: %w", ids, err)
	}
	accountsByID := make(map[int64]Account, len(rows))
	for _, row := range rows {
		accountsByID[row.ID] = row
	}
	return accountsByID, nil
}
