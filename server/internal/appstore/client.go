// Package appstore verifies StoreKit 2 receipts and reads their state from the App Store Server API.
package appstore

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"twofold/server/internal/purchase"
)

const (
	maxResponseBytes    = 1 << 20
	bearerTokenLifetime = 5 * time.Minute
	microsPerMilliunit  = 1000
)

// Client implements purchase.Verifier for the App Store.
type Client struct {
	config     Config
	roots      *x509.CertPool
	privateKey *ecdsa.PrivateKey
}

// NewClient loads the root certificate and the API key that config names.
func NewClient(config Config) (*Client, error) {
	rootDER, err := os.ReadFile(config.RootCertificateFile)
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_ROOT_CERTIFICATE_FILE: %w", err)
	}
	root, err := x509.ParseCertificate(rootDER)
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_ROOT_CERTIFICATE_FILE as DER: %w", err)
	}
	keyPEM, err := os.ReadFile(config.PrivateKeyFile)
	if err != nil {
		return nil, fmt.Errorf("read APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM(keyPEM)
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Client{config: config, roots: roots, privateKey: privateKey}, nil
}

// ReadTransactionID verifies the JWS and returns "<environment>:<transactionId>". The JWS itself
// is no idempotency key, because it differs each time Apple signs the same transaction.
func (c *Client) ReadTransactionID(receipt string) (string, error) {
	claims, err := c.verifyTransaction(receipt)
	if err != nil {
		return "", fmt.Errorf("%w: %w", purchase.ErrInvalidReceipt, err)
	}
	return claims.Environment + ":" + claims.TransactionID, nil
}

// FetchTransaction calls Get Transaction Info, because a receipt signed before a refund does not
// show the refund. It never returns ErrInvalidReceipt: Apple signed transactionID, and the API
// can answer 404 shortly after a real purchase.
func (c *Client) FetchTransaction(ctx context.Context, transactionID string) (purchase.StoreTransaction, error) {
	environment, appleID, _ := strings.Cut(transactionID, ":")
	jws, err := c.fetchSignedTransaction(ctx, environment, appleID)
	if err != nil {
		return purchase.StoreTransaction{}, fmt.Errorf("get App Store transaction info: %w", err)
	}
	claims, err := c.verifyTransaction(jws)
	if err != nil {
		return purchase.StoreTransaction{}, fmt.Errorf("verify signedTransactionInfo: %w", err)
	}
	if claims.Environment != environment || claims.TransactionID != appleID {
		return purchase.StoreTransaction{}, fmt.Errorf("signedTransactionInfo does not describe transaction %s", transactionID)
	}

	transaction := purchase.StoreTransaction{
		State:     purchase.StatePaid,
		ProductID: claims.ProductID,
		Quantity:  max(claims.Quantity, 1),
		IsSandbox: environment == environmentSandbox,
	}
	if claims.RevocationDateMs != nil {
		transaction.State = purchase.StateFailed
	}
	if transaction.Price, err = purchase.NewPrice(claims.PriceMilliunits*microsPerMilliunit, claims.Currency); err != nil {
		slog.WarnContext(ctx, "App Store price is unavailable", "error", err)
	}
	return transaction, nil
}

func (c *Client) fetchSignedTransaction(ctx context.Context, environment, appleID string) (string, error) {
	baseURL := c.config.BaseURL
	if environment == environmentSandbox {
		baseURL = c.config.SandboxBaseURL
	}
	endpoint, err := url.JoinPath(baseURL, "inApps/v1/transactions", appleID)
	if err != nil {
		return "", err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, endpoint, nil)
	if err != nil {
		return "", err
	}
	bearerToken, err := c.signBearerToken()
	if err != nil {
		return "", fmt.Errorf("sign bearer token: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+bearerToken)

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusUnauthorized {
		return "", fmt.Errorf("%w: status %d", purchase.ErrAccessDenied, response.StatusCode)
	}
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("status %d", response.StatusCode)
	}
	var body struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&body); err != nil {
		return "", fmt.Errorf("decode response: %w", err)
	}
	return body.SignedTransactionInfo, nil
}

func (c *Client) signBearerToken() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.IssuerID,
		"iat": now.Unix(),
		"exp": now.Add(bearerTokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": c.config.BundleID,
	})
	token.Header["kid"] = c.config.KeyID
	return token.SignedString(c.privateKey)
}
