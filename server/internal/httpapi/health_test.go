package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/httpapi"
	"twofold/server/internal/proxytest"
)

func TestHealthChecksNeedNoInstallID(t *testing.T) {
	client := apptest.Start(t).NewClientWithoutAccount(t)
	for _, path := range []string{"/healthz", "/readyz"} {
		request := client.NewRequest(http.MethodGet, path, "", nil)
		request.Header.Del(httpapi.InstallIDHeader)

		assert.Equal(t, http.StatusOK, client.SendRequest(request).StatusCode, path)
	}
}

func TestOnlyReadinessFailsWithoutPostgreSQL(t *testing.T) {
	var proxy *proxytest.Proxy
	client := apptest.Start(t, func(setup *apptest.Setup) {
		proxy, setup.Environment["DATABASE_URL"] = proxytest.StartForPostgreSQL(t, setup.Environment["DATABASE_URL"])
	}).NewClientWithoutAccount(t)

	proxy.BeginOutage(proxytest.OutageClosed)

	apptest.RequireError(t, client.Get("/readyz"), http.StatusServiceUnavailable, apperror.CodeServiceUnavailable)
	assert.Equal(t, http.StatusOK, client.Get("/healthz").StatusCode)
}
