// Package playstore verifies and consumes purchase tokens through the Google Play Developer API.
package playstore

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"
)

const (
	oauthScope       = "https://www.googleapis.com/auth/androidpublisher"
	requestTimeout   = 8 * time.Second
	maxResponseBytes = 1 << 20
)

// Client implements purchase.Verifier and purchase.Consumer for Google Play.
type Client struct {
	applicationURL *url.URL
	httpClient     *http.Client
}

// NewClient loads the service account that config names.
func NewClient(config Config) (*Client, error) {
	baseURL, err := url.ParseRequestURI(config.BaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse PLAY_STORE_BASE_URL: %w", err)
	}
	oauthConfig, err := loadCredentials(config.CredentialsFile)
	if err != nil {
		return nil, fmt.Errorf("load PLAY_STORE_CREDENTIALS_FILE: %w", err)
	}
	// Token requests ignore the caller's context, so they need a client with its own timeout.
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	return &Client{
		applicationURL: baseURL.JoinPath("androidpublisher/v3/applications", config.PackageName),
		httpClient:     oauthConfig.Client(ctx),
	}, nil
}

func loadCredentials(path string) (*jwt.Config, error) {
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
	return &jwt.Config{
		Email:        credentials.ClientEmail,
		PrivateKey:   []byte(credentials.PrivateKey),
		PrivateKeyID: credentials.PrivateKeyID,
		TokenURL:     credentials.TokenURI,
		Scopes:       []string{oauthScope},
	}, nil
}

// apiError is an error response in Google's JSON format.
type apiError struct {
	StatusCode int `json:"code"`
	Details    []struct {
		Reason string `json:"reason"`
	} `json:"errors"`
}

func (e *apiError) Error() string {
	return fmt.Sprintf("status %d, reason %q", e.StatusCode, e.getReason())
}

func (e *apiError) getReason() string {
	if len(e.Details) == 0 {
		return ""
	}
	return e.Details[0].Reason
}

// callAPI decodes the response into result, unless result is nil.
func (c *Client) callAPI(ctx context.Context, method, path string, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, c.applicationURL.JoinPath(path).String(), nil)
	if err != nil {
		return removeURL(err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return removeURL(err)
	}
	defer response.Body.Close()

	decoder := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes))
	if response.StatusCode >= http.StatusMultipleChoices {
		var body struct {
			Error *apiError `json:"error"`
		}
		if err := decoder.Decode(&body); err != nil || body.Error == nil {
			return fmt.Errorf("status %d without an API error body", response.StatusCode)
		}
		return body.Error
	}
	if result == nil {
		return nil
	}
	if err := decoder.Decode(result); err != nil {
		return fmt.Errorf("decode response: %w", err)
	}
	return nil
}

// removeURL keeps the purchase token, which is part of the request URL, out of the logs.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
