package purchase

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/apperror"
)

// Publisher announces committed changes to an account's phones.
type Publisher interface {
	PublishBalance(ctx context.Context, accountID int64, balance account.Balance)
	PublishPurchase(ctx context.Context, changed Purchase)
}

// Notifier sends notices to the operator.
type Notifier interface {
	// NotifyPurchase is atomic with the credit in tx.
	NotifyPurchase(tx *gorm.DB, credited Purchase, supportID string) error
	NotifyStoreAccessDenied(ctx context.Context, platform Platform)
}

// Service owns packs and purchases.
type Service struct {
	db        *gorm.DB
	config    Config
	verifiers Verifiers
	publisher Publisher
	notifier  Notifier
}

// NewService returns a Service that accepts receipts of the platforms in verifiers.
func NewService(db *gorm.DB, config Config, verifiers Verifiers, publisher Publisher, notifier Notifier) *Service {
	return &Service{db: db, config: config, verifiers: verifiers, publisher: publisher, notifier: notifier}
}

// ListPacks returns the packs, smallest first.
func (s *Service) ListPacks(ctx context.Context) ([]Pack, error) {
	var packs []Pack
	err := s.db.WithContext(ctx).Order("seconds").Find(&packs).Error
	return packs, err
}

// ListPurchases returns the account's purchases, newest first.
func (s *Service) ListPurchases(ctx context.Context, accountID int64) ([]Purchase, error) {
	var purchases []Purchase
	err := s.db.WithContext(ctx).Where("account_id = ?", accountID).Order("created_at DESC").Find(&purchases).Error
	return purchases, err
}

// GetPurchase returns not_found for another account's purchase.
func (s *Service) GetPurchase(ctx context.Context, accountID int64, id uuid.UUID) (Purchase, error) {
	return findPurchase(s.db.WithContext(ctx).Where("account_id = ?", accountID), id)
}

func (s *Service) findPack(ctx context.Context, id string) (pack Pack, exists bool, err error) {
	packs, err := s.ListPacks(ctx)
	for _, candidate := range packs {
		if candidate.ID == id {
			return candidate, true, nil
		}
	}
	return Pack{}, false, err
}

func (s *Service) notifyIfAccessDenied(ctx context.Context, platform Platform, storeErr error) {
	if errors.Is(storeErr, ErrAccessDenied) {
		s.notifier.NotifyStoreAccessDenied(ctx, platform)
	}
}

func findPurchase(db *gorm.DB, id uuid.UUID) (Purchase, error) {
	var found Purchase
	err := db.Take(&found, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Purchase{}, apperror.New(apperror.CodeNotFound, "purchase %s does not exist", id)
	}
	return found, err
}
