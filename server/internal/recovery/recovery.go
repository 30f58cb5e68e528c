// Package recovery moves an account's prepaid time to a new install by means of a recovery code.
package recovery

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/apperror"
	"twofold/server/internal/crockford"
	"twofold/server/internal/ledger"
	"twofold/server/internal/ratelimit"
)

const (
	// codeSymbolCount gives 100 random bits, which makes an unsalted SHA-256 sufficient.
	codeSymbolCount = 20

	// Each account may create this many codes, and attempt this many restores, per limitPeriod.
	maxCallCount = 10
	limitPeriod  = 10 * time.Minute
)

// movedTables hold the rows that follow a balance. Ledger entries stay with their account.
var movedTables = []string{"purchases", "turns", "recovery_codes"}

var errOwnerChanged = errors.New("recovery code moved to another account before its owner was locked")

// Publisher announces a committed balance to an account's phones.
type Publisher interface {
	PublishBalance(ctx context.Context, accountID int64, balance account.Balance)
}

// Service creates and redeems recovery codes.
type Service struct {
	db             *gorm.DB
	publisher      Publisher
	createLimiter  *ratelimit.Limiter
	restoreLimiter *ratelimit.Limiter
}

// recoveryCode is a row of the recovery_codes table.
type recoveryCode struct {
	CodeHash  []byte
	AccountID int64
}

// NewService returns a Service whose rate limits count this instance's calls.
func NewService(db *gorm.DB, publisher Publisher) *Service {
	return &Service{
		db:             db,
		publisher:      publisher,
		createLimiter:  ratelimit.NewLimiter("recovery codes per account", maxCallCount, limitPeriod),
		restoreLimiter: ratelimit.NewLimiter("restore attempts per account", maxCallCount, limitPeriod),
	}
}

// CreateCode returns a new code for the account and stores its hash. Earlier codes stay valid.
func (s *Service) CreateCode(ctx context.Context, accountID int64) (string, error) {
	if err := s.createLimiter.TakeToken(strconv.FormatInt(accountID, 10)); err != nil {
		return "", err
	}
	code := crockford.GenerateCode(codeSymbolCount)
	if err := s.db.WithContext(ctx).Create(&recoveryCode{CodeHash: hashCode(code), AccountID: accountID}).Error; err != nil {
		return "", fmt.Errorf("store recovery code: %w", err)
	}
	return code, nil
}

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

func findOwnerID(tx *gorm.DB, codeHash []byte) (int64, error) {
	var found recoveryCode
	err := tx.Where(&recoveryCode{CodeHash: codeHash}).Take(&found).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return 0, apperror.New(apperror.CodeInvalidRecoveryCode, "recoveryCode matches no account")
	}
	return found.AccountID, err
}

func hashCode(code string) []byte {
	hash := sha256.Sum256([]byte(code))
	return hash[:]
}
