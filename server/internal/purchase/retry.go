package purchase

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	maxScanRowCount = 500
	// maxBackoffExponent keeps the doubled delay from overflowing.
	maxBackoffExponent = 20
)

// ListUnconfirmedPurchaseIDs returns the purchases that are due for ConfirmPurchase.
func (s *Service) ListUnconfirmedPurchaseIDs(ctx context.Context) ([]uuid.UUID, error) {
	return listDueIDs(s.db.WithContext(ctx).Where("state IN ('pending', 'paid')"))
}

// ListUnconsumedPurchaseIDs returns the purchases that are due for ConsumePurchase.
func (s *Service) ListUnconsumedPurchaseIDs(ctx context.Context) ([]uuid.UUID, error) {
	return listDueIDs(s.db.WithContext(ctx).Where("needs_consumption"))
}

func listDueIDs(query *gorm.DB) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := query.Model(&Purchase{}).Where("next_attempt_at <= now()").
		Order("next_attempt_at").Limit(maxScanRowCount).Pluck("id", &ids).Error
	return ids, err
}

// postponeNextAttempt doubles the delay with each attempt, from 1 s up to MaxRetryDelay.
func (s *Service) postponeNextAttempt(ctx context.Context, attempted Purchase) error {
	delay := min(time.Second<<min(attempted.AttemptCount, maxBackoffExponent), s.config.MaxRetryDelay)
	return s.db.WithContext(ctx).Model(&attempted).Where("state = ?", attempted.State).Updates(map[string]any{
		"attempt_count":   attempted.AttemptCount + 1,
		"next_attempt_at": gorm.Expr("now() + make_interval(secs => ?)", delay.Seconds()),
	}).Error
}
