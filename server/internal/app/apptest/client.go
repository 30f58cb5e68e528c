package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/account"
	"twofold/server/internal/account/accounttest"
	"twofold/server/internal/httpapi"
)

// Keep-alives are off, because http.Server.Shutdown waits 5 s for a connection that was never used.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// Client is one installation of the app. Its methods can be called from any goroutine.
type Client struct {
	InstallID uuid.UUID
	// Account is the account as NewClient created it.
	Account account.Account

	t       testing.TB
	baseURL string
}

// NewClient returns a client whose account holds balanceSec.
func (s *Server) NewClient(t testing.TB, balanceSec int) *Client {
	t.Helper()
	client := s.NewClientWithoutAccount(t)
	client.Account = accounttest.CreateForInstallID(t, s.DB, client.InstallID, balanceSec)
	return client
}

// NewClientWithoutAccount returns a client whose install id the server has not seen.
func (s *Server) NewClientWithoutAccount(t testing.TB) *Client {
	return &Client{InstallID: uuid.New(), t: t, baseURL: s.URL}
}

// ForServer returns the same installation, connected to another instance.
func (c *Client) ForServer(server *Server) *Client {
	return &Client{InstallID: c.InstallID, Account: c.Account, t: c.t, baseURL: server.URL}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request with body, which may be nil, as JSON.
func (c *Client) Post(path string, body any) Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// SendJSON sends a request with body, which may be nil, as JSON.
func (c *Client) SendJSON(method, path string, body any) Response {
	var encoded bytes.Buffer
	if body != nil {
		assert.NoError(c.t, json.NewEncoder(&encoded).Encode(body))
	}
	return c.SendRequest(c.NewRequest(method, path, "application/json", &encoded))
}

// NewRequest returns a request that carries the install id.
func (c *Client) NewRequest(method, path, contentType string, body io.Reader) *http.Request {
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, body)
	require.NoError(c.t, err)
	request.Header.Set(httpapi.InstallIDHeader, c.InstallID.String())
	request.Header.Set("Content-Type", contentType)
	return request
}

// SendRequest fails the test unless a response arrives that conforms to openapi.yaml.
func (c *Client) SendRequest(request *http.Request) Response {
	httpResponse, err := httpClient.Do(request)
	if !assert.NoError(c.t, err) {
		return Response{}
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	assert.NoError(c.t, err)

	response := Response{StatusCode: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	assert.NoError(c.t, validateResponse(request, response), "%s %s violates openapi.yaml", request.Method, request.URL.Path)
	return response
}
