package speech

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIsVerbatimReading(t *testing.T) {
	for name, testCase := range map[string]struct {
		text, transcript string
		expected         bool
	}{
		"other case and punctuation":   {"It's platform 14.", "it’s platform 14", true},
		"full-width digits":            {"１４番線です。", "14番線です", true},
		"number spelled out":           {"It's platform 14.", "It's platform fourteen.", true},
		"number in kanji":              {"14番線です。", "十四番線です。", true},
		"price spelled out":            {"That is $4.50, please.", "That is four dollars fifty, please.", true},
		"thousands separators dropped": {"It costs 1,250,000 won.", "It costs 1250000 won.", true},
		"other decimal separator":      {"Tome 1,5 mg.", "Tome 1.5 mg.", true},
		"decimal separator dropped":    {"Take 1.5 mg.", "Take 15 mg.", false},
		"answer after a number":        {"Where is gate 4?", "Where is gate four? It is at the end of the hall.", false},
		"answer to a bare number":      {"40.", "Sure, how can I help?", false},
		"another number":               {"It's platform 14.", "It's platform 40.", false},
		"number dropped":               {"It's platform 14.", "It's platform.", false},
		"negation dropped":             {"This dish does not contain peanuts or shellfish.", "This dish does contain peanuts or shellfish.", false},
		"introduction added":           {"Where is the station?", "Sure! Where is the station?", false},
		"answer added":                 {"Where is the station?", "Where is the station? It is nearby.", false},
		"no transcript":                {"Hello", "", false},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, isVerbatimReading(testCase.text, testCase.transcript))
		})
	}
}

func FuzzIsVerbatimReading(f *testing.F) {
	f.Add("That is $4.50 (10%).")
	f.Add(`１４番線 [a-z]+ \E`)
	f.Fuzz(func(t *testing.T, text string) {
		assert.True(t, isVerbatimReading(text+" gate 7", text+" gate seven"))
	})
}
