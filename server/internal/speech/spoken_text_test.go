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
		"other case and punctuation": {"It's platform 14.", "it’s platform 14", true},
		"full-width digits":          {"１４番線です。", "14番線です", true},
		"number spelled out":         {"It's platform 14.", "It's platform fourteen.", true},
		"number in kanji":            {"14番線です。", "十四番線です。", true},
		"price spelled out":          {"That is $4.50, please.", "That is four dollars fifty, please.", true},
		"another number":             {"It's platform 14.", "It's platform 40.", false},
		"number dropped":             {"It's platform 14.", "It's platform.", false},
		"negation dropped":           {"This dish does not contain peanuts or shellfish.", "This dish does contain peanuts or shellfish.", false},
		"introduction added":         {"Where is the station?", "Sure! Where is the station?", false},
		"answer added":               {"Where is the station?", "Where is the station? It is nearby.", false},
		"no transcript":              {"Hello", "", false},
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
