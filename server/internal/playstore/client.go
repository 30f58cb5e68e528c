// Package playstore verifies and consumes purchase tokens through the Google Play Developer API.
package playstore

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"golang.org/x/oauth2"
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
