package speech

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// maxLettersPerAmountCharacter fits the longest number words, such as Finnish "kahdeksankymmentä".
const maxLettersPerAmountCharacter = 20

var (
	// A separator before exactly three digits groups thousands. Any other one changes the value.
	thousandsSeparatorPattern = regexp.MustCompile(`[.,](\d{3})\b`)
	spokenTokenPattern        = regexp.MustCompile(`\d+(?:[.,]\d+)*|[\pL\pM\pN\p{Sc}%]`)
	amountPattern             = regexp.MustCompile(`[\pN\p{Sc}%.]+`)
)

// normalizeSpokenText drops what a listener cannot hear: letter case, spacing and punctuation. It
// keeps a decimal separator, as ".".
func normalizeSpokenText(text string) string {
	text = thousandsSeparatorPattern.ReplaceAllString(strings.ToLower(norm.NFKC.String(text)), "$1")
	return strings.ReplaceAll(strings.Join(spokenTokenPattern.FindAllString(text, -1), ""), ",", ".")
}

// isVerbatimReading reports whether transcript has the words of text. A similarity threshold would
// let a dropped "not" pass, so the only difference allowed is an amount that is spelled out.
func isVerbatimReading(text, transcript string) bool {
	expected, actual := normalizeSpokenText(text), normalizeSpokenText(transcript)
	return expected == actual || differsOnlyBySpelledAmounts(expected, actual)
}

// differsOnlyBySpelledAmounts cannot tell number words from other words, so it bounds their length.
// It is false for a text that is only an amount, which any short answer would match.
func differsOnlyBySpelledAmounts(expected, actual string) bool {
	letterCount := utf8.RuneCountInString(amountPattern.ReplaceAllString(expected, ""))
	amountCharacterCount := utf8.RuneCountInString(expected) - letterCount
	if letterCount == 0 || utf8.RuneCountInString(actual) > letterCount+maxLettersPerAmountCharacter*amountCharacterCount {
		return false
	}
	// Outside its amounts, expected has only letters and marks, which need no quoting.
	pattern := amountPattern.ReplaceAllStringFunc(expected, func(amount string) string {
		return `(?:` + regexp.QuoteMeta(amount) + `|[\pL\pM]+)`
	})
	isMatch, err := regexp.MatchString("^"+pattern+"$", actual)
	return err == nil && isMatch
}
