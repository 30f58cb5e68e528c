package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
	"time"

	"twofold/server/internal/speech"
)

// A translation slower than this would miss a turn's deadline.
const caseTimeout = 13 * time.Second

type caseResult struct {
	translationCase
	translation string
	violations  []string
	duration    time.Duration
}

// evaluateCases stops at a configuration error, which says nothing about translation quality.
func evaluateCases(ctx context.Context, client *speech.Client, cases []translationCase) ([]caseResult, error) {
	var results []caseResult
	for _, current := range cases {
		startTime := time.Now()
		translation, err := translateCase(ctx, client, current)
		result := caseResult{translationCase: current, translation: translation, duration: time.Since(startTime)}
		switch {
		case errors.Is(err, speech.ErrUnauthorized), errors.Is(err, speech.ErrQuotaExhausted), errors.Is(err, speech.ErrModelUnavailable):
			return nil, err
		case err != nil:
			result.violations = []string{err.Error()}
		default:
			result.violations = current.findViolations(translation)
		}
		results = append(results, result)
	}
	return results, nil
}

func translateCase(ctx context.Context, client *speech.Client, current translationCase) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, caseTimeout)
	defer cancel()
	return client.Translate(ctx, speech.TranslationRequest{
		Text:        current.Text,
		Source:      current.Source.Language,
		Target:      current.Target.Language,
		RecentTurns: current.RecentTurns,
	})
}

// printReport shows every translation, because patterns cannot judge how natural one reads.
func printReport(output io.Writer, results []caseResult) {
	resultsByCategory := map[string][]caseResult{}
	for _, result := range results {
		resultsByCategory[result.Category] = append(resultsByCategory[result.Category], result)
		verdict := "pass"
		if len(result.violations) > 0 {
			verdict = "FAIL, " + strings.Join(result.violations, "; ")
		}
		fmt.Fprintf(output, "%s / %s (%d ms): %s\n  %s: %s\n  %s: %s\n\n",
			result.Category, result.Name, result.duration.Milliseconds(), verdict,
			result.Source.Code, result.Text, result.Target.Code, result.translation)
	}
	printScore := func(label string, results []caseResult) {
		fmt.Fprintf(output, "%-10s%d of %d passed\n", label, countPasses(results), len(results))
	}
	for _, category := range slices.Sorted(maps.Keys(resultsByCategory)) {
		printScore(category, resultsByCategory[category])
	}
	printScore("total", results)
}

func countPasses(results []caseResult) int {
	passCount := 0
	for _, result := range results {
		if len(result.violations) == 0 {
			passCount++
		}
	}
	return passCount
}
