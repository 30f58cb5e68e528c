package speech

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

var (
	unspokenCharacterPattern = regexp.MustCompile(`[^\pL\pM\pN\p{Sc}%]+`)
	amountPattern            = regexp.MustCompile(`[\pN\p{Sc}%]+`)
)

// normalizeSpokenText drops what a listener cannot hear: letter case, spacing and punctuation.
func normalizeSpokenText(text string) string {
	return unspokenCharacterPattern.ReplaceAllString(strings.ToLower(norm.NFKC.String(text)), "")
}

// isVerbatimReading reports whether transcript has the words of text. A similarity threshold would
// let a dropped "not" pass, so the only difference allowed is an amount that is spelled out.
func isVerbatimReading(text, transcript string) bool {
	expected, actual := normalizeSpokenText(text), normalizeSpokenText(transcript)
	if expected == actual {
		return true
	}
	// Outside its amounts, expected has only letters and marks, which need no quoting.
	pattern := amountPattern.ReplaceAllStringFunc(expected, func(amount string) string {
		return `(?:` + regexp.QuoteMeta(amount) + `|[\pL\pM]+)`
	})
	isMatch, err := regexp.MatchString("^"+pattern+"$", actual)
	return err == nil && isMatch
}
