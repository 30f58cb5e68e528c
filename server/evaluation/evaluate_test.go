package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/speech"
	"twofold/server/internal/speech/speechtest"
)

// The mock provider's translation, which asks for a pharmacy, passes only the first case.
var twoCasesJSON = []byte(`[
	{"category":"question","sourceLang":"en","targetLang":"es","requiredPatterns":["FARMACIA"]},
	{"category":"price","sourceLang":"en","targetLang":"es","requiredPatterns":["euro"],"forbiddenPatterns":["dónde"]}
]`)

func createReport(t *testing.T, provider *speechtest.Provider) string {
	results, err := evaluateCases(t.Context(), speech.NewClient(provider.Config()), mustParseCases(t, twoCasesJSON))
	require.NoError(t, err)
	var report strings.Builder
	printReport(&report, results)
	return report.String()
}

func TestReportCountsPassesByCategory(t *testing.T) {
	expected := "price     0 of 1 passed\nquestion  1 of 1 passed\ntotal     1 of 2 passed\n"

	assert.Contains(t, createReport(t, speechtest.Start(t)), expected)
}

func TestReportNamesEachViolatedPattern(t *testing.T) {
	assert.Contains(t, createReport(t, speechtest.Start(t)), "FAIL, lacks /euro/; contains /dónde/")
}

func TestRefusalFailsItsCase(t *testing.T) {
	provider := speechtest.Start(t)
	provider.QueueFaults(speechtest.Translation, speechtest.RespondWithRefusal)

	assert.Contains(t, createReport(t, provider), "question  0 of 1 passed")
}

func TestRejectedKeyStopsTheEvaluation(t *testing.T) {
	config := speechtest.Start(t).Config()
	config.APIKey = "revoked-key"

	_, err := evaluateCases(t.Context(), speech.NewClient(config), mustParseCases(t, twoCasesJSON))

	assert.ErrorIs(t, err, speech.ErrUnauthorized)
}
