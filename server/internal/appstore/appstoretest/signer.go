package appstoretest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// Signer signs transactions with a generated chain that has the shape of Apple's.
type Signer struct {
	// Chain is the x5c header: leaf, intermediate, root.
	Chain   []*x509.Certificate
	leafKey *ecdsa.PrivateKey
}

// NewSigner generates a chain. Each edit may change the certificate templates before they are issued.
func NewSigner(t testing.TB, edits ...func(leaf, intermediate *x509.Certificate)) *Signer {
	t.Helper()
	root, intermediate, leaf := newTemplate("Test Root"), newTemplate("Test Intermediate"), newTemplate("Test Leaf")
	leaf.IsCA = false
	leaf.ExtraExtensions = newExtensions(asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1})
	intermediate.ExtraExtensions = newExtensions(asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1})
	for _, edit := range edits {
		edit(leaf, intermediate)
	}

	rootKey, intermediateKey, leafKey := generateKey(t), generateKey(t), generateKey(t)
	root = issueCertificate(t, root, rootKey, root, rootKey)
	intermediate = issueCertificate(t, intermediate, intermediateKey, root, rootKey)
	leaf = issueCertificate(t, leaf, leafKey, intermediate, intermediateKey)
	return &Signer{Chain: []*x509.Certificate{leaf, intermediate, root}, leafKey: leafKey}
}

// SignTransaction returns the transaction as a compact JWS.
func (s *Signer) SignTransaction(t testing.TB, transaction Transaction) string {
	t.Helper()
	var encodedChain []string
	for _, certificate := range s.Chain {
		encodedChain = append(encodedChain, base64.StdEncoding.EncodeToString(certificate.Raw))
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, transaction)
	token.Header["x5c"] = encodedChain
	jws, err := token.SignedString(s.leafKey)
	require.NoError(t, err)
	return jws
}

func newTemplate(commonName string) *x509.Certificate {
	return &x509.Certificate{
		Subject:               pkix.Name{CommonName: commonName},
		NotBefore:             time.Now().AddDate(-1, 0, 0),
		NotAfter:              time.Now().AddDate(1, 0, 0),
		IsCA:                  true,
		BasicConstraintsValid: true,
	}
}

func newExtensions(id asn1.ObjectIdentifier) []pkix.Extension {
	return []pkix.Extension{{Id: id, Value: asn1.NullBytes}}
}

func generateKey(t testing.TB) *ecdsa.PrivateKey {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

func issueCertificate(
	t testing.TB, template *x509.Certificate, key *ecdsa.PrivateKey, issuer *x509.Certificate, issuerKey *ecdsa.PrivateKey,
) *x509.Certificate {
	t.Helper()
	der, err := x509.CreateCertificate(rand.Reader, template, issuer, &key.PublicKey, issuerKey)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return certificate
}
