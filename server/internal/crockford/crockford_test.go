package crockford_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/internal/crockford"
)

func TestGenerateCodeReturnsGroupsOfFourSymbols(t *testing.T) {
	assert.Regexp(t, `^([0-9A-HJKMNP-TV-Z]{4}-){4}[0-9A-HJKMNP-TV-Z]{4}$`, crockford.GenerateCode(20))
}

func TestNormalizeCodeAcceptsTypingVariants(t *testing.T) {
	for name, input := range map[string]string{
		"canonical form":       "40H1-T1WC",
		"lower case":           "40h1-t1wc",
		"no dash":              "40H1T1WC",
		"white space":          " 40H1 T1WC\n",
		"letters for digits":   "4oHI-TlWC",
		"en dash and quotes":   "“40H1–T1WC”.",
		"full-width":           "４０Ｈ１ーＴ１ＷＣ",
		"invisible characters": "\u200e40H1\u200b-T1WC",
	} {
		t.Run(name, func(t *testing.T) {
			actual, isValid := crockford.NormalizeCode(input, 8)

			assert.True(t, isValid)
			assert.Equal(t, "40H1-T1WC", actual)
		})
	}
}

func TestNormalizeCodeRefusesInvalidInput(t *testing.T) {
	for _, input := range []string{"", "40H1-T1W", "40H1-T1WC2", "40H1-T1WU", "40H1-T1WCж"} {
		_, isValid := crockford.NormalizeCode(input, 8)

		assert.False(t, isValid, input)
	}
}
