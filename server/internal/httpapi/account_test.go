package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
)

func TestGetAccountCreatesAnEmptyAccount(t *testing.T) {
	client := apptest.Start(t).NewClientWithoutAccount(t)

	created := apptest.Decode[api.Account](t, client.Get("/account"))

	assert.Zero(t, created.BalanceSec)
	assert.Regexp(t, `^[0-9A-Z]{4}-[0-9A-Z]{4}$`, created.SupportID)
}

func TestGetAccountForbidsCaching(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 0)

	response := client.Get("/account")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}
