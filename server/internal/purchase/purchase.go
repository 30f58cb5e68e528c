// Package purchase sells time packs: it verifies a receipt with its store and credits it once.
package purchase

import (
	"time"

	"github.com/google/uuid"

	"twofold/server/api"
)

// State goes from pending through paid to credited. Only credited is final: a failed purchase is
// verified again whenever its receipt is submitted.
type State string

const (
	StatePending  State = "pending"
	StatePaid     State = "paid"
	StateCredited State = "credited"
	StateFailed   State = "failed"
)

// Pack is a row of the packs table. ID is also the product id in both stores.
type Pack struct {
	ID         string
	Seconds    int
	PriceMinor int
	Currency   string
}

// Purchase is a row of the purchases table, without the timestamps that only SQL reads.
type Purchase struct {
	ID                 uuid.UUID
	AccountID          int64
	BillingPlatform    Platform
	StoreTransactionID string
	PackID             string
	Seconds            int
	AmountMinor        int
	Currency           string
	State              State
	// IsVerified is false until the store has answered. Until then PackID is the client's claim.
	IsVerified       bool
	IsSandbox        bool
	NeedsConsumption bool
	// AttemptCount is the number of postponed store calls. Crediting resets it.
	AttemptCount int
	CreatedAt    time.Time
}

// ToAPI returns the representation that responses and events share.
func (p Purchase) ToAPI() api.Purchase {
	return api.Purchase{
		ID:          p.ID,
		PackID:      p.PackID,
		Seconds:     p.Seconds,
		AmountMinor: p.AmountMinor,
		Currency:    p.Currency,
		State:       api.PurchaseState(p.State),
		CreatedAt:   p.CreatedAt.UTC(),
	}
}
