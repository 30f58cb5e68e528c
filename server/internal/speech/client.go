// Package speech transcribes, translates and synthesizes through the OpenAI-compatible HTTP protocol.
package speech

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"strings"
	"time"
)

const (
	// Above the number of concurrent turns that one instance serves, so that each finds an open connection.
	maxIdleConnectionCount = 1024

	maxTextResponseBytes  = 256 << 10
	maxAudioResponseBytes = 8 << 20

	minRetryDelay = 100 * time.Millisecond
	maxRetryDelay = 5 * time.Second
	// A retry with less time than this left would be billed and then time out.
	minAttemptDuration = time.Second
)

// Client is safe for concurrent use. It has no timeout of its own: the caller's context ends a call.
type Client struct {
	config     Config
	httpClient *http.Client
}

// NewClient expects a config that passed Validate.
func NewClient(config Config) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns = maxIdleConnectionCount
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount
	// Without pings, a dead HTTP/2 connection would time out every turn that is multiplexed on it.
	transport.HTTP2 = &http.HTTP2Config{SendPingTimeout: 10 * time.Second, PingTimeout: 5 * time.Second}
	return &Client{
		config: config,
		httpClient: &http.Client{
			Transport: transport,
			// Conversations go to the configured host only.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// providerRequest is one POST request, in a form that can be sent twice.
type providerRequest struct {
	stage            StageConfig
	path             string
	contentType      string
	body             []byte
	maxResponseBytes int64
}

// postWithRetry sends request and parses the response. It repeats both once after a transient failure.
func postWithRetry[T any](ctx context.Context, c *Client, request providerRequest, parse func(body []byte) (T, error)) (T, error) {
	runAttempt := func() (result T, err error) {
		body, err := c.sendRequest(ctx, request)
		if err != nil {
			return result, err
		}
		return parse(body)
	}

	result, err := runAttempt()
	if failure, isTransient := errors.AsType[*transientError](err); isTransient && waitForRetry(ctx, failure.retryAfter) {
		result, err = runAttempt()
	}
	if err == nil {
		return result, nil
	}
	if ctx.Err() != nil {
		err = ctx.Err()
	}
	return result, fmt.Errorf("POST %s: %w", request.path, err)
}

// waitForRetry reports whether there is time for another attempt and, if so, waits until it is due.
func waitForRetry(ctx context.Context, retryAfter time.Duration) bool {
	delay := max(retryAfter, minRetryDelay+rand.N(minRetryDelay))
	deadline, hasDeadline := ctx.Deadline()
	if delay > maxRetryDelay || (hasDeadline && time.Until(deadline) < delay+minAttemptDuration) {
		return false
	}
	select {
	case <-time.After(delay):
		return true
	case <-ctx.Done():
		return false
	}
}

func (c *Client) sendRequest(ctx context.Context, request providerRequest) ([]byte, error) {
	stage := c.config.resolveStage(request.stage)
	url := strings.TrimRight(stage.BaseURL, "/") + request.path
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, url, bytes.NewReader(request.body))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	httpRequest.Header.Set("Authorization", "Bearer "+stage.APIKey)
	httpRequest.Header.Set("Content-Type", request.contentType)

	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return nil, &transientError{cause: err.Error()}
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, request.maxResponseBytes+1))
	switch {
	case response.StatusCode != http.StatusOK:
		return nil, convertErrorResponse(request.path, response, body)
	case err != nil:
		return nil, &transientError{cause: "the response is truncated: " + err.Error()}
	case int64(len(body)) > request.maxResponseBytes:
		return nil, fmt.Errorf("%w: the response exceeds %d bytes", ErrUnavailable, request.maxResponseBytes)
	}
	return body, nil
}

// encodeJSON leaves <, > and & unescaped, because a model reads the result. It panics on a type
// that JSON cannot represent, which is a programming error.
func encodeJSON(value any) []byte {
	var buffer bytes.Buffer
	encoder := json.NewEncoder(&buffer)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(value); err != nil {
		panic(err)
	}
	return buffer.Bytes()
}
