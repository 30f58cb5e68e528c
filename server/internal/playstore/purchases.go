package playstore

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"regexp"

	"twofold/server/internal/purchase"
)

const (
	maxTokenLength = 2048
	microsPerUnit  = 1_000_000
	nanosPerMicro  = 1000
)

// tokenPattern also guarantees that a token is exactly one URL path segment.
var tokenPattern = regexp.MustCompile(`^[\w-][\w.=-]*$`)

var purchaseStates = map[string]purchase.State{
	"PURCHASED": purchase.StatePaid,
	"PENDING":   purchase.StatePending,
	"CANCELLED": purchase.StateFailed,
}

// productPurchase is the part of the ProductPurchaseV2 resource that the server reads.
type productPurchase struct {
	OrderID      string `json:"orderId"`
	StateContext struct {
		State string `json:"purchaseState"`
	} `json:"purchaseStateContext"`
	TestContext *struct{} `json:"testPurchaseContext"`
	LineItems   []struct {
		ProductID string `json:"productId"`
		Offer     struct {
			Quantity           int    `json:"quantity"`
			RefundableQuantity *int   `json:"refundableQuantity"`
			ConsumptionState   string `json:"consumptionState"`
		} `json:"productOfferDetails"`
	} `json:"productLineItem"`
}

// ReadTransactionID returns the purchase token itself, which is globally unique.
func (c *Client) ReadTransactionID(receipt string) (string, error) {
	if len(receipt) > maxTokenLength || !tokenPattern.MatchString(receipt) {
		return "", fmt.Errorf("%w: not a Google Play purchase token", purchase.ErrInvalidReceipt)
	}
	return receipt, nil
}

// FetchTransaction returns the state of a purchase token, with its order's total once it is paid.
func (c *Client) FetchTransaction(ctx context.Context, token string) (purchase.StoreTransaction, error) {
	product, err := c.fetchProductPurchase(ctx, token)
	if err != nil {
		return purchase.StoreTransaction{}, err
	}
	item := product.LineItems[0]
	transaction := purchase.StoreTransaction{
		State:     purchaseStates[product.StateContext.State],
		ProductID: item.ProductID,
		Quantity:  max(item.Offer.Quantity, 1),
		IsSandbox: product.TestContext != nil,
	}
	if transaction.State != purchase.StatePaid {
		return transaction, nil
	}

	// refundableQuantity is what remains after full and partial refunds.
	if remaining := item.Offer.RefundableQuantity; remaining != nil {
		if *remaining == 0 {
			transaction.State = purchase.StateFailed
			return transaction, nil
		}
		transaction.Quantity = *remaining
	}
	// A promo code has no order. The price is only displayed, so its absence delays no credit.
	if product.OrderID != "" {
		if transaction.Price, err = c.fetchOrderTotal(ctx, product.OrderID); err != nil {
			slog.WarnContext(ctx, "Google Play price is unavailable", "error", err)
		}
	}
	return transaction, nil
}

// ConsumeTransaction consumes, and thereby acknowledges, a credited purchase.
func (c *Client) ConsumeTransaction(ctx context.Context, productID, token string) error {
	consumeErr := c.callAPI(ctx, http.MethodPost, "purchases/products/"+productID+"/tokens/"+token+":consume", nil)
	if consumeErr == nil {
		return nil
	}
	// The response to a repeated consume is undocumented, so the purchase's state decides.
	product, err := c.fetchProductPurchase(ctx, token)
	if errors.Is(err, purchase.ErrInvalidReceipt) || (err == nil && !product.isConsumable()) {
		return nil
	}
	return fmt.Errorf("consume Google Play purchase: %w", markAccessDenial(consumeErr))
}

func (p productPurchase) isConsumable() bool {
	return p.StateContext.State == "PURCHASED" && p.LineItems[0].Offer.ConsumptionState != "CONSUMPTION_STATE_CONSUMED"
}

// fetchProductPurchase returns a purchase that has one line item and a known state.
func (c *Client) fetchProductPurchase(ctx context.Context, token string) (productPurchase, error) {
	var product productPurchase
	err := c.callAPI(ctx, http.MethodGet, "purchases/productsv2/tokens/"+token, &product)
	switch {
	case isTokenRejection(err):
		return productPurchase{}, fmt.Errorf("%w: Google Play answered %w", purchase.ErrInvalidReceipt, err)
	case err != nil:
		return productPurchase{}, fmt.Errorf("get Google Play purchase: %w", markAccessDenial(err))
	case len(product.LineItems) != 1:
		return productPurchase{}, fmt.Errorf("productLineItem has %d entries, expected 1", len(product.LineItems))
	case purchaseStates[product.StateContext.State] == "":
		return productPurchase{}, fmt.Errorf("purchaseState %q is unknown", product.StateContext.State)
	}
	return product, nil
}

func (c *Client) fetchOrderTotal(ctx context.Context, orderID string) (*purchase.Price, error) {
	var order struct {
		Total struct {
			CurrencyCode string `json:"currencyCode"`
			Units        int64  `json:"units,string"`
			Nanos        int64  `json:"nanos"`
		} `json:"total"`
	}
	if err := c.callAPI(ctx, http.MethodGet, "orders/"+orderID, &order); err != nil {
		return nil, fmt.Errorf("get Google Play order: %w", err)
	}
	return purchase.NewPrice(order.Total.Units*microsPerUnit+order.Total.Nanos/nanosPerMicro, order.Total.CurrencyCode)
}
