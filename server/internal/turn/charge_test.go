package turn_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/audio"
	"twofold/server/internal/turn"
)

func TestCalculateChargePassesTheCasesSharedWithTheApp(t *testing.T) {
	casesJSON, err := os.ReadFile("testdata/charge_cases.json")
	require.NoError(t, err)
	var testCases []struct {
		Name, SourceLang, TargetLang, OutputMode string
		SpeechMs, ExpectedChargeSec              int
	}
	require.NoError(t, json.Unmarshal(casesJSON, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			charge := turn.CalculateCharge(turn.Request{
				Recording:        audio.Recording{Duration: time.Duration(testCase.SpeechMs) * time.Millisecond},
				Source:           findLanguage(t, testCase.SourceLang),
				Target:           findLanguage(t, testCase.TargetLang),
				IsVoiceRequested: testCase.OutputMode == "voice_text",
				SpeechMs:         testCase.SpeechMs,
			})

			assert.Equal(t, testCase.ExpectedChargeSec, charge.TotalSec)
		})
	}
}

func TestCalculateChargeClampsSpeechToTheRecording(t *testing.T) {
	for name, testCase := range map[string]struct{ speechMs, expectedChargeSec int }{
		"charges at most the duration":            {speechMs: 45_000, expectedChargeSec: 30},
		"charges at least the duration minus 8 s": {speechMs: 1000, expectedChargeSec: 22},
	} {
		t.Run(name, func(t *testing.T) {
			charge := turn.CalculateCharge(turn.Request{
				Recording: audio.Recording{Duration: 30 * time.Second},
				Source:    findLanguage(t, "en"),
				SpeechMs:  testCase.speechMs,
			})

			assert.Equal(t, testCase.expectedChargeSec, charge.TotalSec)
		})
	}
}
