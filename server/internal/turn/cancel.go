package turn

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofold/server/internal/account"
)

// CancelTurn refunds the account's turn in full and returns the balance. It is idempotent. An
// unknown turnID is recorded as refunded, which blocks an upload that is still in transit.
func (s *Service) CancelTurn(ctx context.Context, accountID int64, turnID uuid.UUID) (account.Balance, error) {
	if err := s.claimTurnID(ctx, accountID, turnID); err != nil {
		return account.Balance{}, err
	}
	if err := s.refundTurn(ctx, turnID, RefundReasonCancelled); err != nil {
		return account.Balance{}, err
	}
	s.activeTurns.abortTurn(turnID)
	s.deleteAudio(ctx, turnID)

	owner, err := account.FindByID(ctx, s.db, accountID)
	return owner.Balance(), err
}

// claimTurnID inserts an uncharged, refunded turn unless turnID exists. It returns not_found if
// turnID belongs to another account.
func (s *Service) claimTurnID(ctx context.Context, accountID int64, turnID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, accountID); err != nil {
			return err
		}
		tombstone := Turn{ID: turnID, AccountID: accountID, State: StateRefunded, AudioState: AudioStateNone}
		if _, err := insertTurn(tx, tombstone); err != nil {
			return fmt.Errorf("insert cancelled turn %s: %w", turnID, err)
		}
		_, err := findOwnedTurn(tx, accountID, turnID)
		return err
	})
}
