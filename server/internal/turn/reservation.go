package turn

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/apperror"
	"twofold/server/internal/ledger"
	"twofold/server/internal/logging"
)

// reserveCharge creates the turn and deducts its charge, or changes nothing.
func (s *Service) reserveCharge(ctx context.Context, request Request, charge Charge, deadline time.Time) error {
	defer logging.StartStage(ctx, "reserve")()

	reservation := newReservation(request, charge, deadline.Add(s.config.ExpiryGrace))
	var owner account.Account
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockedAccounts, err := account.Lock(tx, request.AccountID)
		if err != nil {
			return err
		}
		owner = lockedAccounts[request.AccountID]

		isInserted, err := insertTurn(tx, reservation)
		if err != nil {
			return fmt.Errorf("insert turn %s: %w", request.ID, err)
		}
		if !isInserted {
			return buildConflictError(tx, request.ID)
		}
		if err := checkRefundLimit(tx, owner.ID, s.config.DailyRefundLimitSec); err != nil {
			return err
		}
		if requiredSec := max(charge.TotalSec, Limits.MinimumBalanceSec); owner.BalanceSec < requiredSec {
			return apperror.New(apperror.CodeInsufficientBalance,
				"balanceSec is %d, but the turn requires %d", owner.BalanceSec, requiredSec)
		}
		_, err = ledger.AppendEntry(tx, ledger.Entry{
			AccountID: owner.ID, Kind: ledger.KindTurnCharge, AmountSec: -charge.TotalSec, ReferenceID: request.ID,
		})
		return err
	})
	if apperror.GetCode(err) == apperror.CodeRefundLimitReached {
		s.notifier.NotifyAccountThrottled(ctx, owner.SupportID)
	}
	return err
}

func newReservation(request Request, charge Charge, expiresAt time.Time) Turn {
	audioState := AudioStateNone
	if request.needsSynthesis() {
		audioState = AudioStatePending
	}
	return Turn{
		ID:                    request.ID,
		AccountID:             request.AccountID,
		State:                 StateReserved,
		AudioState:            audioState,
		ReservedSec:           charge.TotalSec,
		ChargedSec:            charge.TotalSec,
		SynthesisSurchargeSec: charge.SynthesisSurchargeSec,
		ExpiresAt:             &expiresAt,
	}
}

// buildConflictError distinguishes a repeated turnID from a cancel that arrived before the upload.
func buildConflictError(tx *gorm.DB, turnID uuid.UUID) error {
	var existing Turn
	if err := tx.Take(&existing, "id = ?", turnID).Error; err != nil {
		return fmt.Errorf("find turn %s: %w", turnID, err)
	}
	if existing.ReservedSec == 0 {
		return newCancelledError(turnID)
	}
	return apperror.New(apperror.CodeDuplicateTurn, "turnId %s was already used", turnID)
}

// settleCharge marks the turn as settled, unless a refund came first, and returns the current
// balance. It changes no balance, so it needs no account lock.
func (s *Service) settleCharge(ctx context.Context, request Request) (account.Balance, error) {
	defer logging.StartStage(ctx, "settle")()

	var expiresAt *time.Time
	if request.needsSynthesis() {
		expiresAt = new(time.Now().Add(s.config.SynthesisTimeout + s.config.ExpiryGrace))
	}
	update := s.db.WithContext(ctx).Model(&Turn{}).
		Where("id = ? AND state = ?", request.ID, StateReserved).
		Updates(map[string]any{"state": StateSettled, "expires_at": expiresAt})
	if update.Error != nil {
		return account.Balance{}, fmt.Errorf("settle turn %s: %w", request.ID, update.Error)
	}
	if update.RowsAffected == 0 {
		return account.Balance{}, newCancelledError(request.ID)
	}
	owner, err := account.FindByID(ctx, s.db, request.AccountID)
	return owner.Balance(), err
}
