package turn

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"twofold/server/internal/account"
	"twofold/server/internal/apperror"
	"twofold/server/internal/ledger"
)

// RefundReason determines how much is refunded and whether the daily limit counts it.
type RefundReason string

const (
	RefundReasonCancelled RefundReason = "cancelled"
	// RefundReasonUnusableInput covers silence, undecodable audio and refused content.
	RefundReasonUnusableInput RefundReason = "unusable_input"
	RefundReasonProviderFault RefundReason = "provider_fault"
	RefundReasonServerFault   RefundReason = "server_fault"
	RefundReasonExpired       RefundReason = "expired"
	RefundReasonAudioFailed   RefundReason = "audio_failed"
)

var errOwnerChanged = errors.New("a restore moved the turn to another account")

// refundTurn serves every refund. It is idempotent and credits the turn's current owner.
func (s *Service) refundTurn(ctx context.Context, turnID uuid.UUID, reason RefundReason) error {
	var entry ledger.Entry
	var balance account.Balance
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := lockTurnAndOwner(tx, turnID)
		if err != nil {
			return err
		}
		refunded := applyRefund(current, reason)
		if refunded == current {
			return nil
		}
		if err := tx.Where("id = ?", turnID).Select("*").Updates(&refunded).Error; err != nil {
			return err
		}
		entry = ledger.Entry{
			AccountID:   current.AccountID,
			Kind:        ledger.KindTurnRefund,
			AmountSec:   current.ChargedSec - refunded.ChargedSec,
			ReferenceID: turnID,
		}
		balance, err = ledger.AppendEntry(tx, entry)
		return err
	})
	if errors.Is(err, errOwnerChanged) {
		// A new transaction releases the previous owner's lock, which keeps the lock order.
		return s.refundTurn(ctx, turnID, reason)
	}
	if err != nil {
		return fmt.Errorf("refund turn %s: %w", turnID, err)
	}
	if entry.AmountSec > 0 {
		s.publisher.PublishBalance(ctx, entry.AccountID, balance)
	}
	return nil
}

// refundFailedTurn only logs an error, because the expiry job repeats the refund.
func (s *Service) refundFailedTurn(ctx context.Context, turnID uuid.UUID, reason RefundReason) {
	if err := s.refundTurn(ctx, turnID, reason); err != nil {
		slog.ErrorContext(ctx, "refund deferred to the expiry job", "turn_id", turnID, "error", err)
	}
}

// applyRefund returns the turn as it is after a refund, which may leave it unchanged.
func applyRefund(turn Turn, reason RefundReason) Turn {
	if turn.State == StateRefunded || (reason == RefundReasonExpired && !turn.isExpired()) {
		return turn
	}
	turn.ExpiresAt = nil
	if turn.hasUndeliveredAudio() {
		turn.AudioState = AudioStateFailed
		turn.ChargedSec -= turn.SynthesisSurchargeSec
	}

	isTextCharged := turn.State == StateSettled && (reason == RefundReasonAudioFailed || reason == RefundReasonExpired)
	if !isTextCharged {
		turn.State = StateRefunded
		turn.ChargedSec = 0
		turn.RefundReason = reason
		turn.RefundedAt = new(time.Now())
	}
	return turn
}

// lockTurnAndOwner locks the account before the turn, as every transaction does.
func lockTurnAndOwner(tx *gorm.DB, turnID uuid.UUID) (Turn, error) {
	var unlocked Turn
	if err := tx.Take(&unlocked, "id = ?", turnID).Error; err != nil {
		return Turn{}, err
	}
	if _, err := account.Lock(tx, unlocked.AccountID); err != nil {
		return Turn{}, err
	}
	lockingTx := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
	locked, err := findOwnedTurn(lockingTx, unlocked.AccountID, turnID)
	if apperror.GetCode(err) == apperror.CodeNotFound {
		return Turn{}, errOwnerChanged
	}
	return locked, err
}
