package playstore_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/playstore"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/purchase"
)

const productID = "minutes_30"

func startStore(t *testing.T) (*playstoretest.Store, *playstore.Client) {
	t.Helper()
	store := playstoretest.Start(t)
	client, err := playstore.NewClient(store.Config)
	require.NoError(t, err)
	return store, client
}

func TestReadTransactionIDRejectsReceipt(t *testing.T) {
	_, client := startStore(t)
	for name, receipt := range map[string]string{
		"that is empty":         "",
		"that is a dot segment": "..",
		"with a slash":          "token/../../orders/1",
		"with a query":          "token?alt=json",
		"with percent-encoding": "%74oken",
		"that is too long":      strings.Repeat("a", 2049),
		"from the fake store":   "fake:minutes_30:1:paid",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := client.ReadTransactionID(receipt)

			assert.ErrorIs(t, err, purchase.ErrInvalidReceipt)
		})
	}
}

func TestFetchTransaction(t *testing.T) {
	store, client := startStore(t)
	for name, testCase := range map[string]struct {
		stored   playstoretest.Purchase
		expected purchase.StoreTransaction
	}{
		"reports a purchase as paid although its order is unreadable": {
			playstoretest.Purchase{Quantity: 2},
			purchase.StoreTransaction{State: purchase.StatePaid, Quantity: 2},
		},
		"reports a pending purchase": {
			playstoretest.Purchase{State: playstoretest.StatePending},
			purchase.StoreTransaction{State: purchase.StatePending, Quantity: 1},
		},
		"reports a cancelled purchase as failed": {
			playstoretest.Purchase{State: playstoretest.StateCancelled},
			purchase.StoreTransaction{State: purchase.StateFailed, Quantity: 1},
		},
		"reports a fully refunded purchase as failed": {
			playstoretest.Purchase{RefundedQuantity: 1},
			purchase.StoreTransaction{State: purchase.StateFailed, Quantity: 1},
		},
		"subtracts a partial refund from the quantity": {
			playstoretest.Purchase{Quantity: 3, RefundedQuantity: 1},
			purchase.StoreTransaction{State: purchase.StatePaid, Quantity: 2},
		},
		"flags a test purchase as sandbox": {
			playstoretest.Purchase{IsTest: true},
			purchase.StoreTransaction{State: purchase.StatePaid, Quantity: 1, IsSandbox: true},
		},
		"converts the order total to minor units": {
			playstoretest.Purchase{OrderTotal: &playstoretest.Money{CurrencyCode: "EUR", Units: "5", Nanos: 490_000_000}},
			purchase.StoreTransaction{State: purchase.StatePaid, Quantity: 1, Price: &purchase.Price{AmountMinor: 549, Currency: "EUR"}},
		},
	} {
		t.Run(name, func(t *testing.T) {
			testCase.stored.ProductID, testCase.expected.ProductID = productID, productID

			actual, err := client.FetchTransaction(t.Context(), store.AddPurchase(testCase.stored))

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestFetchTransactionRejectsUnknownToken(t *testing.T) {
	_, client := startStore(t)

	_, err := client.FetchTransaction(t.Context(), "unknown-token")

	assert.ErrorIs(t, err, purchase.ErrInvalidReceipt)
}

func TestFetchTransactionReportsErrorStatusAsOutage(t *testing.T) {
	store, client := startStore(t)
	token := store.AddPurchase(playstoretest.Purchase{ProductID: productID})
	for _, statusCode := range []int{401, 403, 409, 429, 503} {
		t.Run(http.StatusText(statusCode), func(t *testing.T) {
			store.SetOutage(statusCode)

			_, err := client.FetchTransaction(t.Context(), token)

			require.Error(t, err)
			assert.NotErrorIs(t, err, purchase.ErrInvalidReceipt)
		})
	}
}

func TestFetchTransactionReportsWrongPackageNameAsAccessDenied(t *testing.T) {
	store := playstoretest.Start(t)
	config := store.Config
	config.PackageName = "com.example.mistyped"
	client, err := playstore.NewClient(config)
	require.NoError(t, err)

	_, err = client.FetchTransaction(t.Context(), store.AddPurchase(playstoretest.Purchase{ProductID: productID}))

	assert.ErrorContains(t, err, "applicationNotFound")
	assert.ErrorIs(t, err, purchase.ErrAccessDenied)
	assert.NotErrorIs(t, err, purchase.ErrInvalidReceipt)
}

func TestFetchTransactionReportsUnknownStateAsOutage(t *testing.T) {
	store, client := startStore(t)
	token := store.AddPurchase(playstoretest.Purchase{ProductID: productID, State: "PURCHASE_STATE_UNSPECIFIED"})

	_, err := client.FetchTransaction(t.Context(), token)

	assert.ErrorContains(t, err, "purchaseState")
	assert.NotErrorIs(t, err, purchase.ErrInvalidReceipt)
}

func TestFetchTransactionKeepsTheTokenOutOfANetworkError(t *testing.T) {
	store, client := startStore(t)
	token := store.AddPurchase(playstoretest.Purchase{ProductID: productID})
	store.Close()

	_, err := client.FetchTransaction(t.Context(), token)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), token)
}

func TestConsumeTransactionConsumesThePurchase(t *testing.T) {
	store, client := startStore(t)
	token := store.AddPurchase(playstoretest.Purchase{ProductID: productID})

	require.NoError(t, client.ConsumeTransaction(t.Context(), productID, token))

	assert.True(t, store.IsConsumed(token))
}

func TestConsumeTransactionSucceedsForPurchase(t *testing.T) {
	store, client := startStore(t)
	for name, stored := range map[string]playstoretest.Purchase{
		"that is already consumed": {ProductID: productID, IsConsumed: true},
		"that was cancelled since": {ProductID: productID, State: playstoretest.StateCancelled},
	} {
		t.Run(name, func(t *testing.T) {
			assert.NoError(t, client.ConsumeTransaction(t.Context(), productID, store.AddPurchase(stored)))
		})
	}
}

func TestConsumeTransactionFailsWhileThePurchaseStaysUnconsumed(t *testing.T) {
	store, client := startStore(t)
	token := store.AddPurchase(playstoretest.Purchase{ProductID: productID})

	err := client.ConsumeTransaction(t.Context(), "minutes_10", token)

	assert.ErrorContains(t, err, "purchaseTokenDoesNotMatchProductId")
}
