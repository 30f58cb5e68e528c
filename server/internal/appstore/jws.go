package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const (
	environmentProduction = "Production"
	environmentSandbox    = "Sandbox"
	productTypeConsumable = "Consumable"
	chainLength           = 3
)

// Apple's root also certifies keys that third parties hold. These extensions mark the
// certificates that may sign a transaction.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

type transactionClaims struct {
	jwt.RegisteredClaims
	TransactionID    string `json:"transactionId"`
	BundleID         string `json:"bundleId"`
	Environment      string `json:"environment"`
	ProductID        string `json:"productId"`
	ProductType      string `json:"type"`
	Quantity         int    `json:"quantity"`
	PriceMilliunits  int64  `json:"price"`
	Currency         string `json:"currency"`
	SignedDateMs     int64  `json:"signedDate"`
	RevocationDateMs *int64 `json:"revocationDate"`
}

// verifyTransaction returns the payload of a JWS that Apple signed for a consumable of this app.
func (c *Client) verifyTransaction(jws string) (transactionClaims, error) {
	var claims transactionClaims
	getSigningKey := func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		// chain[2] is the sender's claim of a root; only the pinned root is trusted.
		leaf, intermediate := chain[0], chain[1]
		if err := c.verifyChain(leaf, intermediate, time.UnixMilli(claims.SignedDateMs)); err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}
	_, err := jwt.ParseWithClaims(jws, &claims, getSigningKey, jwt.WithValidMethods([]string{"ES256"}))
	switch {
	case err != nil:
		return transactionClaims{}, err
	case claims.BundleID != c.config.BundleID:
		return transactionClaims{}, fmt.Errorf("bundleId %q belongs to another app", claims.BundleID)
	case claims.Environment != environmentProduction && claims.Environment != environmentSandbox:
		return transactionClaims{}, fmt.Errorf("environment %q is neither Production nor Sandbox", claims.Environment)
	case claims.ProductType != productTypeConsumable:
		return transactionClaims{}, fmt.Errorf("type %q is not Consumable", claims.ProductType)
	}
	return claims, nil
}

func parseChain(x5cHeader any) ([]*x509.Certificate, error) {
	entries, _ := x5cHeader.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	chain := make([]*x509.Certificate, chainLength)
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

// verifyChain checks validity at signedAt, so an unfinished purchase outlives its certificate.
func (c *Client) verifyChain(leaf, intermediate *x509.Certificate, signedAt time.Time) error {
	if !hasExtension(leaf, leafExtensionID) || !hasExtension(intermediate, intermediateExtensionID) {
		return errors.New("x5c lacks the App Store certificate extensions")
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err := leaf.Verify(x509.VerifyOptions{
		Roots:         c.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	return err
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(id) })
}
