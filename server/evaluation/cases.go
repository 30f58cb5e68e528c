package main

import (
	"bytes"
	_ "embed"
	"encoding/json"
	"fmt"
	"regexp"

	"twofold/server/internal/language"
	"twofold/server/internal/speech"
)

// The cases, their patterns and their examples are model-written.
//
//go:embed cases.json
var casesJSON []byte

// translationCase is one sentence and what any correct translation of it has and lacks.
type translationCase struct {
	Category          string              `json:"category"`
	Name              string              `json:"name"`
	Source            caseLanguage        `json:"sourceLang"`
	Target            caseLanguage        `json:"targetLang"`
	RecentTurns       []speech.RecentTurn `json:"recentTurns"`
	Text              string              `json:"text"`
	RequiredPatterns  []casePattern       `json:"requiredPatterns"`
	ForbiddenPatterns []casePattern       `json:"forbiddenPatterns"`
	// The tests check the patterns against both examples. The provider never sees them.
	PassingExample string `json:"passingExample"`
	FailingExample string `json:"failingExample"`
}

// caseLanguage decodes from a language code.
type caseLanguage struct{ language.Language }

func (l *caseLanguage) UnmarshalText(code []byte) error {
	var isKnown bool
	if l.Language, isKnown = language.Find(string(code)); !isKnown {
		return fmt.Errorf("unknown language code %q", code)
	}
	return nil
}

// casePattern decodes from a regular expression and ignores letter case.
type casePattern struct {
	source     string
	expression *regexp.Regexp
}

func (p *casePattern) UnmarshalText(source []byte) (err error) {
	p.source = string(source)
	p.expression, err = regexp.Compile("(?i)" + p.source)
	return err
}

func parseCases(data []byte) ([]translationCase, error) {
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.DisallowUnknownFields()
	var cases []translationCase
	if err := decoder.Decode(&cases); err != nil {
		return nil, fmt.Errorf("parse the case file: %w", err)
	}
	return cases, nil
}

// findViolations returns nothing if translation passes the case.
func (c translationCase) findViolations(translation string) []string {
	var violations []string
	for _, pattern := range c.RequiredPatterns {
		if !pattern.expression.MatchString(translation) {
			violations = append(violations, "lacks /"+pattern.source+"/")
		}
	}
	for _, pattern := range c.ForbiddenPatterns {
		if pattern.expression.MatchString(translation) {
			violations = append(violations, "contains /"+pattern.source+"/")
		}
	}
	return violations
}
