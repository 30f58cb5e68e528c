// Command evaluation runs cases.json against the provider that the SPEECH_* variables name and
// prints a report. It exits non-zero if a case fails.
package main

import (
	"context"
	"fmt"
	"os"

	"twofold/server/internal/config"
	"twofold/server/internal/speech"
)

func main() {
	if err := runEvaluation(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runEvaluation(ctx context.Context) error {
	speechConfig, err := config.Load[speech.Config](config.ReadEnvironment())
	if err != nil {
		return fmt.Errorf("the evaluation needs a speech provider; see docs/speech-provider.md\n%w", err)
	}
	cases, err := parseCases(casesJSON)
	if err != nil {
		return err
	}

	fmt.Printf("Translating %d cases with %s\n\n", len(cases), speechConfig.Translation.Model)
	results, err := evaluateCases(ctx, speech.NewClient(speechConfig), cases)
	if err != nil {
		return err
	}
	printReport(os.Stdout, results)
	if failureCount := len(results) - countPasses(results); failureCount > 0 {
		return fmt.Errorf("%d of %d cases failed", failureCount, len(results))
	}
	return nil
}
