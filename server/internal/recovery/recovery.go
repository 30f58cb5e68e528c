// Package recovery moves an account's prepaid time to a new install by means of a recovery code.
package recovery

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"strconv"
	"time"

	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/apperror"
	"twofold/server/internal/crockford"
	"twofold/server/internal/ratelimit"
)

const (
	// codeSymbolCount gives 100 random bits, which makes an unsalted SHA-256 sufficient.
	codeSymbolCount = 20

	// Each account may create this many codes, and attempt this many restores, per limitPeriod.
	maxCallCount = 10
	limitPeriod  = 10 * time.Minute
)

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

// EnsureCode returns storedCode if it belongs to the account, and a new code otherwise. A restore
// takes the codes along, so the one that the old phone has stored no longer recovers that phone.
func (s *Service) EnsureCode(ctx context.Context, accountID int64, storedCode string) (string, error) {
	if code, isWellFormed := crockford.NormalizeCode(storedCode, codeSymbolCount); isWellFormed {
		ownerID, err := findOwnerID(s.db.WithContext(ctx), hashCode(code))
		if err != nil && apperror.GetCode(err) != apperror.CodeInvalidRecoveryCode {
			return "", err
		}
		if ownerID == accountID {
			return code, nil
		}
	}
	return s.CreateCode(ctx, accountID)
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
