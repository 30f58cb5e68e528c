// Package turn charges, translates and refunds spoken sentences.
package turn

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"twofold/server/internal/apperror"
)

// State goes from reserved to settled, and from either to refunded.
type State string

const (
	StateReserved State = "reserved"
	StateSettled  State = "settled"
	StateRefunded State = "refunded"
)

// AudioState is the progress of the spoken translation.
type AudioState string

const (
	AudioStateNone      AudioState = "none"
	AudioStatePending   AudioState = "pending"
	AudioStateReady     AudioState = "ready"
	AudioStateDelivered AudioState = "delivered"
	AudioStateFailed    AudioState = "failed"
)

// Turn is a row of the turns table. It holds no conversation content.
type Turn struct {
	ID         uuid.UUID
	AccountID  int64
	State      State
	AudioState AudioState
	// ReservedSec is the original charge, and ChargedSec what remains of it after refunds.
	ReservedSec           int
	ChargedSec            int
	SynthesisSurchargeSec int
	// RefundReason and RefundedAt are set by a full refund.
	RefundReason RefundReason
	RefundedAt   *time.Time
	// ExpiresAt is set while the turn is charged for text or audio that is not yet delivered.
	ExpiresAt *time.Time
	CreatedAt time.Time
}

func (t Turn) hasUndeliveredAudio() bool {
	return t.AudioState == AudioStatePending || t.AudioState == AudioStateReady
}

func (t Turn) isExpired() bool {
	return t.ExpiresAt != nil && !t.ExpiresAt.After(time.Now())
}

// FindTurn returns the account's turn. Another account's turn is not_found.
func (s *Service) FindTurn(ctx context.Context, accountID int64, turnID uuid.UUID) (Turn, error) {
	return findOwnedTurn(s.db.WithContext(ctx), accountID, turnID)
}

func findOwnedTurn(db *gorm.DB, accountID int64, turnID uuid.UUID) (Turn, error) {
	var found Turn
	err := db.Take(&found, "id = ? AND account_id = ?", turnID, accountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Turn{}, apperror.New(apperror.CodeNotFound, "the account has no turn with id %s", turnID)
	}
	return found, err
}

// insertTurn returns false if a turn with the same id exists.
func insertTurn(tx *gorm.DB, row Turn) (bool, error) {
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	return result.RowsAffected == 1, result.Error
}

func newCancelledError(turnID uuid.UUID) error {
	return apperror.New(apperror.CodeTurnCancelled, "turnId %s was cancelled", turnID)
}
