package appstore_test

import (
	"crypto/x509"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/appstore/appstoretest"
	"twofold/server/internal/purchase"
)

func TestReadTransactionIDReturnsEnvironmentAndAppleID(t *testing.T) {
	store, client := startStore(t)
	receipt := store.Signer.SignTransaction(t, appstoretest.NewTransaction(fields{"transactionId": "42"}))

	actual, err := client.ReadTransactionID(receipt)

	require.NoError(t, err)
	assert.Equal(t, "Production:42", actual)
}

func TestReadTransactionIDAcceptsLeafThatExpiredAfterSigning(t *testing.T) {
	store, client := startStore(t, func(leaf, _ *x509.Certificate) { leaf.NotAfter = time.Now().Add(-time.Hour) })
	transaction := appstoretest.NewTransaction(fields{"signedDate": time.Now().Add(-2 * time.Hour).UnixMilli()})

	_, err := client.ReadTransactionID(store.Signer.SignTransaction(t, transaction))

	assert.NoError(t, err)
}

func TestReadTransactionIDRejectsPayload(t *testing.T) {
	store, client := startStore(t)
	for field, value := range map[string]string{
		"bundleId":    "com.example.other",
		"environment": "LocalTesting",
		"type":        "Auto-Renewable Subscription",
	} {
		t.Run("with another "+field, func(t *testing.T) {
			receipt := store.Signer.SignTransaction(t, appstoretest.NewTransaction(fields{field: value}))

			_, err := client.ReadTransactionID(receipt)

			assert.ErrorIs(t, err, purchase.ErrInvalidReceipt)
			assert.ErrorContains(t, err, field)
		})
	}
}

func TestReadTransactionIDRejectsChainOfPinnedRoot(t *testing.T) {
	for name, editChain := range map[string]func(leaf, intermediate *x509.Certificate){
		"without the leaf extension":         func(leaf, _ *x509.Certificate) { leaf.ExtraExtensions = nil },
		"without the intermediate extension": func(_, intermediate *x509.Certificate) { intermediate.ExtraExtensions = nil },
		"whose intermediate is no CA":        func(_, intermediate *x509.Certificate) { intermediate.IsCA = false },
		"whose leaf expired before signing":  func(leaf, _ *x509.Certificate) { leaf.NotAfter = time.Now().Add(-time.Hour) },
	} {
		t.Run(name, func(t *testing.T) {
			store, client := startStore(t, editChain)

			_, err := client.ReadTransactionID(store.Signer.SignTransaction(t, appstoretest.NewTransaction(nil)))

			assert.ErrorIs(t, err, purchase.ErrInvalidReceipt)
		})
	}
}

func TestReadTransactionIDRejectsForgery(t *testing.T) {
	store, client := startStore(t)
	transaction := appstoretest.NewTransaction(fields{"productId": "minutes_120"})
	genuineParts := strings.Split(store.Signer.SignTransaction(t, appstoretest.NewTransaction(nil)), ".")
	largerPackParts := strings.Split(store.Signer.SignTransaction(t, transaction), ".")
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, transaction).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	// The forger signs with its own key and copies the genuine chain from firstCopiedIndex on.
	forgeReceipt := func(firstCopiedIndex int) string {
		forger := appstoretest.NewSigner(t)
		copy(forger.Chain[firstCopiedIndex:], store.Signer.Chain[firstCopiedIndex:])
		return forger.SignTransaction(t, transaction)
	}
	shortChainSigner := *store.Signer
	shortChainSigner.Chain = store.Signer.Chain[:2]

	for name, receipt := range map[string]string{
		"with its own signing key":  forgeReceipt(0),
		"with its own leaf":         forgeReceipt(1),
		"with its own intermediate": forgeReceipt(2),
		"with its own root":         forgeReceipt(3),
		"with two certificates":     shortChainSigner.SignTransaction(t, transaction),
		"with a replaced payload":   genuineParts[0] + "." + largerPackParts[1] + "." + genuineParts[2],
		"with alg none":             unsigned,
		"from the fake store":       "fake:minutes_30:1:paid",
		"that is empty":             "",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := client.ReadTransactionID(receipt)

			assert.ErrorIs(t, err, purchase.ErrInvalidReceipt)
		})
	}
}

func FuzzReadTransactionIDRejectsReceiptsWithoutThePinnedRoot(f *testing.F) {
	_, client := startStore(f)
	f.Add(appstoretest.NewSigner(f).SignTransaction(f, appstoretest.NewTransaction(nil)))
	f.Add("eyJhbGciOiJFUzI1NiIsIng1YyI6WzEsMiwzXX0.e30.AA") // {"alg":"ES256","x5c":[1,2,3]}
	f.Fuzz(func(t *testing.T, receipt string) {
		_, err := client.ReadTransactionID(receipt)

		assert.ErrorIs(t, err, purchase.ErrInvalidReceipt)
	})
}
