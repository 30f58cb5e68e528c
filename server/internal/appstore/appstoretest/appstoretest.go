// Package appstoretest is a local mock of the App Store Server API with its own certificate chain.
package appstoretest

import (
	"crypto/ecdsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/appstore"
)

const (
	bundleID = "com.example.twofold"
	issuerID = "test-issuer"
	keyID    = "TESTKEY123"
)

// Transaction is the payload of a signed transaction.
type Transaction = jwt.MapClaims

// NewTransaction returns a production purchase of minutes_30, with overrides applied.
func NewTransaction(overrides Transaction) Transaction {
	transaction := Transaction{
		"transactionId": strconv.FormatInt(rand.Int64(), 10),
		"bundleId":      bundleID,
		"environment":   "Production",
		"productId":     "minutes_30",
		"type":          "Consumable",
		"quantity":      1,
		"price":         4990,
		"currency":      "USD",
		"signedDate":    time.Now().UnixMilli(),
	}
	maps.Copy(transaction, overrides)
	return transaction
}

// Store is a running mock. It is safe for concurrent use.
type Store struct {
	// Config points an appstore.Client at the mock and pins the root of Signer.
	Config appstore.Config
	Signer *Signer

	apiKey *ecdsa.PublicKey

	mutex            sync.Mutex
	jwsByPath        map[string]string
	outageStatusCode int
}

// Start returns a Store that is closed when the test ends.
func Start(t testing.TB, signer *Signer) *Store {
	t.Helper()
	apiKey := generateKey(t)
	apiKeyDER, err := x509.MarshalPKCS8PrivateKey(apiKey)
	require.NoError(t, err)

	store := &Store{Signer: signer, apiKey: &apiKey.PublicKey, jwsByPath: map[string]string{}}
	server := httptest.NewServer(http.HandlerFunc(store.getTransactionInfo))
	t.Cleanup(server.Close)
	store.Config = appstore.Config{
		BundleID:            bundleID,
		RootCertificateFile: writeFile(t, "root.cer", signer.Chain[2].Raw),
		IssuerID:            issuerID,
		KeyID:               keyID,
		PrivateKeyFile:      writeFile(t, "key.p8", pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: apiKeyDER})),
		BaseURL:             server.URL + "/Production",
		SandboxBaseURL:      server.URL + "/Sandbox",
	}
	return store
}

// GetEnvironment returns the variables that point a server at the mock.
func (s *Store) GetEnvironment() map[string]string {
	return map[string]string{
		"APP_STORE_BUNDLE_ID":             s.Config.BundleID,
		"APP_STORE_ROOT_CERTIFICATE_FILE": s.Config.RootCertificateFile,
		"APP_STORE_ISSUER_ID":             s.Config.IssuerID,
		"APP_STORE_KEY_ID":                s.Config.KeyID,
		"APP_STORE_PRIVATE_KEY_FILE":      s.Config.PrivateKeyFile,
		"APP_STORE_BASE_URL":              s.Config.BaseURL,
		"APP_STORE_SANDBOX_BASE_URL":      s.Config.SandboxBaseURL,
	}
}

// PutTransaction adds or replaces the store's record of a transaction and returns its receipt.
func (s *Store) PutTransaction(t testing.TB, transaction Transaction) string {
	t.Helper()
	jws := s.Signer.SignTransaction(t, transaction)
	s.SetResponse(transaction, jws)
	return jws
}

// SetResponse sets the signedTransactionInfo that the API returns for a transaction.
func (s *Store) SetResponse(transaction Transaction, jws string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.jwsByPath[fmt.Sprintf("/%s/inApps/v1/transactions/%s", transaction["environment"], transaction["transactionId"])] = jws
}

// SetOutage makes every API call answer with statusCode. 0 ends the outage.
func (s *Store) SetOutage(statusCode int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.outageStatusCode = statusCode
}

func (s *Store) getTransactionInfo(writer http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch jws, exists := s.jwsByPath[request.URL.Path]; {
	case s.outageStatusCode != 0:
		writer.WriteHeader(s.outageStatusCode)
	case !s.isAuthorized(request):
		writer.WriteHeader(http.StatusUnauthorized)
	case !exists:
		http.Error(writer, `{"errorCode":4040010}`, http.StatusNotFound)
	default:
		json.NewEncoder(writer).Encode(map[string]string{"signedTransactionInfo": jws})
	}
}

func (s *Store) isAuthorized(request *http.Request) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return s.apiKey, nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithExpirationRequired(),
		jwt.WithIssuer(issuerID), jwt.WithAudience("appstoreconnect-v1"))
	return err == nil && token.Header["kid"] == keyID && claims["bid"] == bundleID
}

func writeFile(t testing.TB, name string, content []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}
