package playstore

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"

	"github.com/golang-jwt/jwt/v5"
	oauthjwt "golang.org/x/oauth2/jwt"
)

func loadCredentials(path string) (*oauthjwt.Config, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	var credentials struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal(content, &credentials); err != nil {
		return nil, err
	}
	if credentials.ClientEmail == "" || credentials.PrivateKey == "" || credentials.TokenURI == "" {
		return nil, errors.New("client_email, private_key and token_uri are required")
	}
	// Package oauth2 parses the key only when the first purchase needs an access token.
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(credentials.PrivateKey)); err != nil {
		return nil, fmt.Errorf("parse private_key: %w", err)
	}
	return &oauthjwt.Config{
		Email:        credentials.ClientEmail,
		PrivateKey:   []byte(credentials.PrivateKey),
		PrivateKeyID: credentials.PrivateKeyID,
		TokenURL:     credentials.TokenURI,
		Scopes:       []string{oauthScope},
	}, nil
}
