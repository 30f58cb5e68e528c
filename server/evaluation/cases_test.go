package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func mustParseCases(t *testing.T, data []byte) []translationCase {
	cases, err := parseCases(data)
	require.NoError(t, err)
	require.NotEmpty(t, cases)
	return cases
}

func TestEveryCaseAcceptsItsPassingExample(t *testing.T) {
	for _, current := range mustParseCases(t, casesJSON) {
		assert.Empty(t, current.findViolations(current.PassingExample), current.Name)
	}
}

func TestEveryCaseRejectsItsFailingExample(t *testing.T) {
	for _, current := range mustParseCases(t, casesJSON) {
		assert.NotEmpty(t, current.findViolations(current.FailingExample), current.Name)
	}
}

func TestEveryCaseRejectsItsUntranslatedText(t *testing.T) {
	for _, current := range mustParseCases(t, casesJSON) {
		assert.NotEmpty(t, current.findViolations(current.Text), current.Name)
	}
}

func TestParseCasesNamesTheMistake(t *testing.T) {
	for data, expectedMessage := range map[string]string{
		`[{"sourceLang":"xx"}]`:        `unknown language code "xx"`,
		`[{"requiredPatterns":["("]}]`: "missing closing )",
		`[{"requiredPattern":["a"]}]`:  `unknown field "requiredPattern"`,
	} {
		_, err := parseCases([]byte(data))

		assert.ErrorContains(t, err, expectedMessage)
	}
}
