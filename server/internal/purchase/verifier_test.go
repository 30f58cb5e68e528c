package purchase_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/purchase"
)

func TestNewPriceConvertsToTheMinorUnit(t *testing.T) {
	for currencyCode, testCase := range map[string]struct {
		amountMicros        int64
		expectedAmountMinor int
	}{
		"USD": {4_990_000, 499},
		"JPY": {700_000_000, 700},
		"KRW": {6_600_000_000, 6600},
		"KWD": {1_550_000, 1550},
		"IDR": {79_000_000_000, 7_900_000},
	} {
		t.Run(currencyCode, func(t *testing.T) {
			actual, err := purchase.NewPrice(testCase.amountMicros, currencyCode)

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedAmountMinor, actual.AmountMinor)
		})
	}
}

func TestNewPriceRejectsAnUnknownCurrency(t *testing.T) {
	_, err := purchase.NewPrice(1_000_000, "ZZZ")

	assert.ErrorContains(t, err, "ZZZ")
}
