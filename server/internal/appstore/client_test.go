package appstore_test

import (
	"crypto/x509"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/appstore"
	"twofold/server/internal/appstore/appstoretest"
	"twofold/server/internal/purchase"
)

type fields = appstoretest.Transaction

func startStore(t testing.TB, edits ...func(leaf, intermediate *x509.Certificate)) (*appstoretest.Store, *appstore.Client) {
	t.Helper()
	store := appstoretest.Start(t, appstoretest.NewSigner(t, edits...))
	client, err := appstore.NewClient(store.Config)
	require.NoError(t, err)
	return store, client
}

func TestFetchTransactionReturnsTheStoreRecord(t *testing.T) {
	store, client := startStore(t)
	store.PutTransaction(t, appstoretest.NewTransaction(fields{
		"transactionId": "42", "productId": "minutes_10", "quantity": 2, "price": 600_000, "currency": "JPY",
	}))

	actual, err := client.FetchTransaction(t.Context(), "Production:42")

	require.NoError(t, err)
	expected := purchase.StoreTransaction{
		State: purchase.StatePaid, ProductID: "minutes_10", Quantity: 2,
		Price: &purchase.Price{AmountMinor: 600, Currency: "JPY"},
	}
	assert.Equal(t, expected, actual)
}

func TestFetchTransactionReadsSandboxPurchaseFromTheSandboxHost(t *testing.T) {
	store, client := startStore(t)
	store.PutTransaction(t, appstoretest.NewTransaction(fields{"transactionId": "42", "environment": "Sandbox"}))

	actual, err := client.FetchTransaction(t.Context(), "Sandbox:42")

	require.NoError(t, err)
	assert.True(t, actual.IsSandbox)
}

func TestFetchTransactionReportsRevokedPurchaseAsFailed(t *testing.T) {
	store, client := startStore(t)
	store.PutTransaction(t, appstoretest.NewTransaction(fields{"transactionId": "42", "revocationDate": time.Now().UnixMilli()}))

	actual, err := client.FetchTransaction(t.Context(), "Production:42")

	require.NoError(t, err)
	assert.Equal(t, purchase.StateFailed, actual.State)
}

func TestFetchTransactionOmitsMissingPrice(t *testing.T) {
	store, client := startStore(t)
	store.PutTransaction(t, appstoretest.NewTransaction(fields{"transactionId": "42", "price": nil, "currency": nil}))

	actual, err := client.FetchTransaction(t.Context(), "Production:42")

	require.NoError(t, err)
	assert.Nil(t, actual.Price)
}

func TestFetchTransactionCountsAMissingQuantityAsOne(t *testing.T) {
	store, client := startStore(t)
	store.PutTransaction(t, appstoretest.NewTransaction(fields{"transactionId": "42", "quantity": nil}))

	actual, err := client.FetchTransaction(t.Context(), "Production:42")

	require.NoError(t, err)
	assert.Equal(t, 1, actual.Quantity)
}

func TestFetchTransactionReportsARejectedKeyAsAccessDenied(t *testing.T) {
	store, client := startStore(t)
	store.SetOutage(http.StatusUnauthorized)

	_, err := client.FetchTransaction(t.Context(), "Production:42")

	assert.ErrorIs(t, err, purchase.ErrAccessDenied)
}

func TestFetchTransactionReportsErrorStatusAsOutage(t *testing.T) {
	store, client := startStore(t)
	for _, statusCode := range []int{401, 404, 429, 500} {
		t.Run(http.StatusText(statusCode), func(t *testing.T) {
			store.SetOutage(statusCode)

			_, err := client.FetchTransaction(t.Context(), "Production:42")

			require.Error(t, err)
			assert.NotErrorIs(t, err, purchase.ErrInvalidReceipt)
		})
	}
}

func TestFetchTransactionRejectsResponseOfAnotherSigner(t *testing.T) {
	store, client := startStore(t)
	transaction := appstoretest.NewTransaction(fields{"transactionId": "42"})
	store.SetResponse(transaction, appstoretest.NewSigner(t).SignTransaction(t, transaction))

	_, err := client.FetchTransaction(t.Context(), "Production:42")

	assert.ErrorContains(t, err, "verify signedTransactionInfo")
}

func TestFetchTransactionRejectsResponseAboutAnotherTransaction(t *testing.T) {
	store, client := startStore(t)
	otherJWS := store.Signer.SignTransaction(t, appstoretest.NewTransaction(nil))
	store.SetResponse(appstoretest.NewTransaction(fields{"transactionId": "42"}), otherJWS)

	_, err := client.FetchTransaction(t.Context(), "Production:42")

	assert.ErrorContains(t, err, "does not describe transaction Production:42")
}

func TestNewClientNamesTheVariableOfAnInvalidFile(t *testing.T) {
	store, _ := startStore(t)
	config := store.Config
	config.RootCertificateFile = config.PrivateKeyFile

	_, err := appstore.NewClient(config)

	assert.ErrorContains(t, err, "APP_STORE_ROOT_CERTIFICATE_FILE")
}

func TestValidateNamesTheMissingVariableOfAPartialGroup(t *testing.T) {
	err := appstore.Config{BundleID: "com.example.twofold", RootCertificateFile: "root.cer"}.Validate()

	assert.ErrorContains(t, err, "APP_STORE_ISSUER_ID is required")
}
