package language_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/internal/language"
)

func TestListHolds29DistinctLanguages(t *testing.T) {
	codes := map[string]bool{}
	for _, listed := range language.List() {
		codes[listed.Code] = true
	}

	assert.Len(t, codes, 29)
}

func TestRateFactorFollowsTheScript(t *testing.T) {
	expectedPercentByScript := map[string]int{
		"Latn": 100, "Cyrl": 110, "Grek": 110,
		"Jpan": 120, "Hans": 120, "Kore": 120, "Arab": 120, "Hebr": 120,
		"Deva": 130, "Thai": 130, "Beng": 130,
	}

	for _, listed := range language.List() {
		assert.Equal(t, expectedPercentByScript[listed.Script], listed.RateFactorPercent, listed.Code)
	}
}
