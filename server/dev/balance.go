package main

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/apperror"
	"twofold/server/internal/events"
	"twofold/server/internal/httpapi"
	"twofold/server/internal/ledger"
)

const (
	initialBalanceSec = 600
	maxBalanceSec     = 1_000_000
)

type balanceHandlers struct {
	db  *gorm.DB
	hub *events.Hub
}

// grantInitialBalance credits an account whose balance has never changed.
func (h balanceHandlers) grantInitialBalance(c *gin.Context) {
	caller := httpapi.GetRequestAccount(c)
	if caller.BalanceVersion > 0 {
		return
	}
	balance, err := h.adjustBalance(c.Request.Context(), caller.ID, func(current account.Balance) int {
		if current.Version > 0 { // A concurrent request credited it.
			return 0
		}
		return initialBalanceSec
	})
	if err != nil {
		httpapi.RespondWithError(c, err)
		return
	}
	caller.BalanceSec, caller.BalanceVersion = balance.Sec, balance.Version
	httpapi.SetRequestAccount(c, caller)
}

func (h balanceHandlers) putBalance(c *gin.Context) {
	var body struct {
		BalanceSec *int `json:"balanceSec"`
	}
	if !httpapi.BindJSON(c, &body) {
		return
	}
	if body.BalanceSec == nil || *body.BalanceSec < 0 || *body.BalanceSec > maxBalanceSec {
		httpapi.RespondWithError(c, apperror.New(apperror.CodeInvalidRequest, "balanceSec must be between 0 and %d", maxBalanceSec))
		return
	}
	ctx, accountID := c.Request.Context(), httpapi.GetRequestAccount(c).ID
	balance, err := h.adjustBalance(ctx, accountID, func(current account.Balance) int { return *body.BalanceSec - current.Sec })
	if err != nil {
		httpapi.RespondWithError(c, err)
		return
	}
	h.hub.PublishBalance(ctx, accountID, balance)
	c.JSON(http.StatusOK, httpapi.ToAPIBalance(balance))
}

// adjustBalance appends the amount that calculateAmountSec derives from the locked balance.
func (h balanceHandlers) adjustBalance(
	ctx context.Context, accountID int64, calculateAmountSec func(current account.Balance) int,
) (balance account.Balance, err error) {
	err = h.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockedAccounts, err := account.Lock(tx, accountID)
		if err != nil {
			return err
		}
		balance, err = ledger.AppendEntry(tx, ledger.Entry{
			AccountID:   accountID,
			Kind:        ledger.KindAdjustment,
			AmountSec:   calculateAmountSec(lockedAccounts[accountID].Balance()),
			ReferenceID: uuid.New(),
		})
		return err
	})
	return balance, err
}
