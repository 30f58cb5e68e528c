// Package fakestore replaces both stores in development. Its receipts have the form
// fake:<packId>:<transactionId>:<paid|pending>.
package fakestore

import (
	"context"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"

	"twofold/server/internal/apperror"
	"twofold/server/internal/httpapi"
	"twofold/server/internal/purchase"
)

const receiptPrefix = "fake:"

var receiptPattern = regexp.MustCompile(`^(` + receiptPrefix + `\w{1,64}:[\w-]{1,64}):(paid|pending)$`)

// FakeReceiptVerifier implements purchase.Verifier. A transaction is pending until a paid receipt
// or one of the routes settles it.
type FakeReceiptVerifier struct {
	statesByTransactionID sync.Map
}

// New returns a FakeReceiptVerifier without transactions.
func New() *FakeReceiptVerifier {
	return &FakeReceiptVerifier{}
}

// ReadTransactionID also records a paid receipt, which is the fake's only evidence of a payment.
func (v *FakeReceiptVerifier) ReadTransactionID(receipt string) (string, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return "", fmt.Errorf("%w: expected fake:<packId>:<transactionId>:<paid|pending>", purchase.ErrInvalidReceipt)
	}
	transactionID, state := match[1], purchase.State(match[2])
	if state == purchase.StatePaid {
		v.statesByTransactionID.LoadOrStore(transactionID, state)
	}
	return transactionID, nil
}

// FetchTransaction reports no sandbox purchase, so the sandbox caps do not limit development.
func (v *FakeReceiptVerifier) FetchTransaction(_ context.Context, transactionID string) (purchase.StoreTransaction, error) {
	packID, _, _ := strings.Cut(strings.TrimPrefix(transactionID, receiptPrefix), ":")
	transaction := purchase.StoreTransaction{State: purchase.StatePending, ProductID: packID, Quantity: 1}
	if state, isSettled := v.statesByTransactionID.Load(transactionID); isSettled {
		transaction.State = state.(purchase.State)
	}
	return transaction, nil
}

// RegisterRoutes adds the routes that settle a pending receipt. The job then credits or fails it.
func (v *FakeReceiptVerifier) RegisterRoutes(devRoutes gin.IRoutes) {
	devRoutes.POST("/receipts/approve", v.createSettleHandler(purchase.StatePaid))
	devRoutes.POST("/receipts/decline", v.createSettleHandler(purchase.StateFailed))
}

func (v *FakeReceiptVerifier) createSettleHandler(state purchase.State) gin.HandlerFunc {
	return func(c *gin.Context) {
		var body struct {
			Receipt string `json:"receipt"`
		}
		if !httpapi.BindJSON(c, &body) {
			return
		}
		transactionID, err := v.ReadTransactionID(body.Receipt)
		if err != nil {
			httpapi.RespondWithError(c, apperror.New(apperror.CodeInvalidReceipt, "%v", err))
			return
		}
		v.statesByTransactionID.Store(transactionID, state)
		c.Status(http.StatusNoContent)
	}
}
