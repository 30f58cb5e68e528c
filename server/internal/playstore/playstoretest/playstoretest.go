// Package playstoretest is a local mock of Google's OAuth endpoint and the Play Developer API.
package playstoretest

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"twofold/server/internal/playstore"
)

// The values of Purchase.State.
const (
	StatePurchased = "PURCHASED"
	StatePending   = "PENDING"
	StateCancelled = "CANCELLED"
)

const packageName = "com.example.twofold"

// Generating an RSA key is slow, so all stores of a process share one.
var getPrivateKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// Purchase is the mock's record of one purchase token.
type Purchase struct {
	ProductID string
	// State defaults to StatePurchased, and Quantity to 1.
	State            string
	Quantity         int
	RefundedQuantity int
	IsTest           bool
	IsConsumed       bool
	// OrderTotal is the order's price. Without it, reading the order is refused.
	OrderTotal *Money
}

// Money is Google's Money resource.
type Money struct {
	CurrencyCode string `json:"currencyCode"`
	Units        string `json:"units,omitempty"`
	Nanos        int    `json:"nanos,omitempty"`
}

// Store is a running mock. It is safe for concurrent use.
type Store struct {
	// Config points a playstore.Client at the mock.
	Config playstore.Config

	server    *httptest.Server
	publicKey *rsa.PublicKey

	mutex            sync.Mutex
	purchasesByToken map[string]*Purchase
	outageStatusCode int
}

// Start returns a Store that is closed when the test ends.
func Start(t testing.TB) *Store {
	t.Helper()
	privateKey, err := getPrivateKey()
	require.NoError(t, err)
	store := &Store{publicKey: &privateKey.PublicKey, purchasesByToken: map[string]*Purchase{}}
	store.server = httptest.NewServer(store.newHandler())
	t.Cleanup(store.Close)
	store.Config = playstore.Config{
		PackageName:     packageName,
		CredentialsFile: filepath.Join(t.TempDir(), "play-credentials.json"),
		BaseURL:         store.server.URL,
	}
	keyPEM := pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(privateKey)})
	credentials, err := json.Marshal(map[string]string{
		"client_email": "verifier@example.com",
		"private_key":  string(keyPEM),
		"token_uri":    store.server.URL + "/token",
	})
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(store.Config.CredentialsFile, credentials, 0o600))
	return store
}

// Close stops the server.
func (s *Store) Close() {
	s.server.Close()
}

// GetEnvironment returns the variables that point a server process at the mock.
func (s *Store) GetEnvironment() map[string]string {
	return map[string]string{
		"PLAY_STORE_PACKAGE_NAME":     s.Config.PackageName,
		"PLAY_STORE_CREDENTIALS_FILE": s.Config.CredentialsFile,
		"PLAY_STORE_BASE_URL":         s.Config.BaseURL,
	}
}

// AddPurchase records a purchase and returns its token, which is the receipt.
func (s *Store) AddPurchase(purchase Purchase) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	token := "token.AO-" + rand.Text()
	s.purchasesByToken[token] = &purchase
	return token
}

// SetState changes the state of a token from AddPurchase.
func (s *Store) SetState(token, state string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.purchasesByToken[token].State = state
}

// IsConsumed reports whether a token from AddPurchase has been consumed.
func (s *Store) IsConsumed(token string) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.purchasesByToken[token].IsConsumed
}

// SetOutage makes every API call answer with statusCode. 0 ends the outage.
func (s *Store) SetOutage(statusCode int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.outageStatusCode = statusCode
}
