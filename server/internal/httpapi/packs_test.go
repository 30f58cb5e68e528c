package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
)

func TestListPacksReturnsTheSmallestFirst(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 0)

	actual := apptest.Decode[[]api.Pack](t, client.Get("/packs"))

	expected := []api.Pack{
		{ID: "minutes_10", Seconds: 600, PriceMinor: 199, Currency: "USD"},
		{ID: "minutes_30", Seconds: 1800, PriceMinor: 499, Currency: "USD"},
		{ID: "minutes_120", Seconds: 7200, PriceMinor: 1499, Currency: "USD"},
	}
	assert.Equal(t, expected, actual)
}
