// Package language holds the table of supported languages.
package language

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"slices"
)

// Language is one row of languages.json.
type Language struct {
	Code              string `json:"code"` // BCP 47
	Name              string `json:"name"`
	NativeName        string `json:"nativeName"`
	Script            string `json:"script"` // ISO 15924
	TTSAvailable      bool   `json:"ttsAvailable"`
	RateFactorPercent int    `json:"rateFactorPercent"`
}

//go:embed languages.json
var languagesJSON []byte

var languages = mustParseLanguages()

// Find returns the language whose Code equals code.
func Find(code string) (Language, bool) {
	for _, candidate := range languages {
		if candidate.Code == code {
			return candidate, true
		}
	}
	return Language{}, false
}

// List returns all supported languages.
func List() []Language {
	return slices.Clone(languages)
}

func mustParseLanguages() []Language {
	var parsed []Language
	if err := json.Unmarshal(languagesJSON, &parsed); err != nil {
		panic(fmt.Errorf("parse languages.json: %w", err))
	}
	return parsed
}
