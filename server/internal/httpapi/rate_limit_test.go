package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
)

func TestAccountRateLimitRespondsWithRetryAfter(t *testing.T) {
	client := apptest.Start(t, apptest.WithVariable("RATE_LIMIT_PER_ACCOUNT", "1")).NewClient(t, 0)
	require.Equal(t, http.StatusOK, client.Get("/account").StatusCode)

	response := client.Get("/account")

	apptest.RequireError(t, response, http.StatusTooManyRequests, apperror.CodeRateLimited)
	assert.Regexp(t, `^[1-9][0-9]*$`, response.Header.Get("Retry-After"))
}

func TestAccountRateLimitDoesNotAffectAnotherAccount(t *testing.T) {
	server := apptest.Start(t, apptest.WithVariable("RATE_LIMIT_PER_ACCOUNT", "1"))
	server.NewClient(t, 0).Get("/account")

	response := server.NewClient(t, 0).Get("/account")

	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestAddressRateLimitIdentifiesTheClient(t *testing.T) {
	for name, testCase := range map[string]struct {
		trustedProxies     string
		forwardedAddresses [2]string
		expectedStatus     int
	}{
		"ignores X-Forwarded-For by default": {"", [2]string{"192.0.2.1", "192.0.2.2"}, http.StatusTooManyRequests},
		"reads it from a trusted proxy":      {"10.0.0.0/8, 127.0.0.1", [2]string{"192.0.2.1", "192.0.2.2"}, http.StatusOK},
		"counts an IPv6 /64 as one address":  {"127.0.0.1", [2]string{"2001:db8::1", "2001:db8::2"}, http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			server := apptest.Start(t,
				apptest.WithVariable("RATE_LIMIT_PER_ADDRESS", "1"),
				apptest.WithVariable("HTTP_TRUSTED_PROXIES", testCase.trustedProxies))

			var statuses []int
			for _, address := range testCase.forwardedAddresses {
				client := server.NewClientWithoutAccount(t)
				request := client.NewRequest(http.MethodGet, "/account", "", nil)
				request.Header.Set("X-Forwarded-For", address)
				statuses = append(statuses, client.SendRequest(request).StatusCode)
			}

			assert.Equal(t, []int{http.StatusOK, testCase.expectedStatus}, statuses)
		})
	}
}
