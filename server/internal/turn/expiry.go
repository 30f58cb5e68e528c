package turn

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// expiryBatchSize bounds one scan. The next scan returns the remaining turns.
const expiryBatchSize = 1000

// ListExpiredTurnIDs returns abandoned reservations and turns whose audio was not delivered in time.
func (s *Service) ListExpiredTurnIDs(ctx context.Context) ([]uuid.UUID, error) {
	var turnIDs []uuid.UUID
	err := s.db.WithContext(ctx).Model(&Turn{}).
		Where("expires_at <= ?", time.Now()).Order("expires_at").Limit(expiryBatchSize).
		Pluck("id", &turnIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list expired turns: %w", err)
	}
	return turnIDs, nil
}

// RefundExpiredTurn refunds an expired reservation in full, or the surcharge of expired audio.
// It does nothing to a turn that has not expired.
func (s *Service) RefundExpiredTurn(ctx context.Context, turnID uuid.UUID) error {
	return s.refundTurn(ctx, turnID, RefundReasonExpired)
}

// DeleteOldAudio deletes synthesized audio that is older than AudioRetention.
func (s *Service) DeleteOldAudio(context.Context) error {
	return s.audioStore.DeleteOlderThan(time.Now().Add(-AudioRetention))
}
