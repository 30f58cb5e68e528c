package purchase

import (
	"context"
	"errors"
	"fmt"

	"github.com/bojanz/currency"
)

// Platform names the store that took a payment.
type Platform string

const (
	PlatformAppStore  Platform = "app_store"
	PlatformPlayStore Platform = "play_store"
)

// ErrInvalidReceipt means that the store did not issue a receipt for this app. Any other error
// of a Verifier counts as a store outage.
var ErrInvalidReceipt = errors.New("receipt is invalid")

// ErrAccessDenied marks the outage that only the operator can end: the store refuses the server's
// credentials or does not know the app.
var ErrAccessDenied = errors.New("the store denied access")

// Verifier is the client of one store.
type Verifier interface {
	// ReadTransactionID returns the idempotency key of a receipt without calling the store.
	ReadTransactionID(receipt string) (string, error)
	// FetchTransaction returns the store's current record of a transaction.
	FetchTransaction(ctx context.Context, transactionID string) (StoreTransaction, error)
}

// Consumer is a Verifier whose store must be told that a purchase was credited.
type Consumer interface {
	// ConsumeTransaction must be idempotent.
	ConsumeTransaction(ctx context.Context, productID, transactionID string) error
}

// Verifiers holds the configured stores. A platform without an entry refuses every receipt.
type Verifiers map[Platform]Verifier

// StoreTransaction is a store's record of one payment.
type StoreTransaction struct {
	// State is StatePending, StatePaid or StateFailed.
	State     State
	ProductID string
	Quantity  int
	IsSandbox bool
	// Price is the total for Quantity, or nil if the store reports none.
	Price *Price
}

// Price is an amount in the ISO 4217 minor unit of its currency.
type Price struct {
	AmountMinor int
	Currency    string
}

// NewPrice converts millionths of a currency's major unit to its minor unit.
func NewPrice(amountMicros int64, currencyCode string) (*Price, error) {
	amount, err := currency.NewAmount(fmt.Sprintf("%de-6", amountMicros), currencyCode)
	if err != nil {
		return nil, fmt.Errorf("parse price: %w", err)
	}
	amountMinor, err := amount.Int64()
	if err != nil {
		return nil, fmt.Errorf("convert %s to minor units: %w", amount, err)
	}
	return &Price{AmountMinor: int(amountMinor), Currency: currencyCode}, nil
}
