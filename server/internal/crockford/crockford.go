// Package crockford generates and normalizes codes that people read out and type: Crockford's
// Base32 in dash-separated groups of four, such as 4H8R-T2WC.
package crockford

import (
	"crypto/rand"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	alphabet    = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	groupLength = 4
)

var aliasReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")

// GenerateCode returns a code of symbolCount symbols, each holding 5 random bits.
func GenerateCode(symbolCount int) string {
	symbols := make([]byte, symbolCount)
	rand.Read(symbols)
	for index, randomByte := range symbols {
		symbols[index] = alphabet[int(randomByte)%len(alphabet)]
	}
	return formatGroups(symbols)
}

// NormalizeCode converts input to the form that GenerateCode returns. It ignores letter case,
// character width, spaces and punctuation, and reads O as 0, and I and L as 1. The result is
// false unless input holds exactly symbolCount valid symbols.
func NormalizeCode(input string, symbolCount int) (string, bool) {
	var symbols []byte
	for _, character := range aliasReplacer.Replace(strings.ToUpper(norm.NFKC.String(input))) {
		switch {
		case strings.ContainsRune(alphabet, character):
			symbols = append(symbols, byte(character))
		case !isSeparator(character):
			return "", false
		}
	}
	if len(symbols) != symbolCount {
		return "", false
	}
	return formatGroups(symbols), true
}

func isSeparator(character rune) bool {
	// A Japanese keyboard types the dash key as 'ー'. Cf covers invisible marks in pasted text.
	return character == 'ー' || unicode.In(character, unicode.White_Space, unicode.Punct, unicode.Dash, unicode.Cf)
}

func formatGroups(symbols []byte) string {
	var groups []string
	for group := range slices.Chunk(symbols, groupLength) {
		groups = append(groups, string(group))
	}
	return strings.Join(groups, "-")
}
