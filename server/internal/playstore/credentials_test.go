package playstore_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"os"
	"testing"

	"twofold/server/internal/playstore"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/purchase"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func replacePrivateKey(t *testing.T, config playstore.Config, keyPEM []byte) {
	t.Helper()
	content, err := os.ReadFile(config.CredentialsFile)
	require.NoError(t, err)
	var credentials map[string]string
	require.NoError(t, json.Unmarshal(content, &credentials))
	credentials["private_key"] = string(keyPEM)
	content, err = json.Marshal(credentials)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(config.CredentialsFile, content, 0o600))
}

func TestFetchTransactionReportsAnUnknownKeyAsAccessDenied(t *testing.T) {
	store := playstoretest.Start(t)
	unknownKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	replacePrivateKey(t, store.Config, pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(unknownKey)}))
	client, err := playstore.NewClient(store.Config)
	require.NoError(t, err)

	_, err = client.FetchTransaction(t.Context(), store.AddPurchase(playstoretest.Purchase{ProductID: productID}))

	assert.ErrorIs(t, err, purchase.ErrAccessDenied)
}

func TestNewClientRefusesAMalformedPrivateKey(t *testing.T) {
	config := playstoretest.Start(t).Config
	replacePrivateKey(t, config, []byte("not PEM"))

	_, err := playstore.NewClient(config)

	assert.ErrorContains(t, err, "PLAY_STORE_CREDENTIALS_FILE: parse private_key")
}

func TestNewClientNamesTheVariableOfIncompleteCredentials(t *testing.T) {
	config := playstoretest.Start(t).Config
	require.NoError(t, os.WriteFile(config.CredentialsFile, []byte("{}"), 0o600))

	_, err := playstore.NewClient(config)

	assert.ErrorContains(t, err, "PLAY_STORE_CREDENTIALS_FILE")
}

func TestValidateNamesTheMissingVariableOfAPartialGroup(t *testing.T) {
	err := playstore.Config{PackageName: "com.example.twofold"}.Validate()

	assert.ErrorContains(t, err, "PLAY_STORE_CREDENTIALS_FILE is required")
}
