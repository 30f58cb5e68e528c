package speech_test

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/speech"
	"twofold/server/internal/speech/speechtest"
)

func TestValidateNamesTheVariableAtFault(t *testing.T) {
	for _, testCase := range []struct{ variable, value, expectedMessage string }{
		{"SPEECH_BASE_URL", "", "SPEECH_BASE_URL must be an http or https URL"},
		{"SPEECH_BASE_URL", "localhost:8000/v1", "SPEECH_BASE_URL must be an http or https URL"},
		{"SPEECH_API_KEY", "", "SPEECH_API_KEY is required"},
		{"SPEECH_TRANSCRIPTION_MODEL", "", "SPEECH_TRANSCRIPTION_MODEL is required"},
		{"SPEECH_TRANSLATION_MODEL", "", "SPEECH_TRANSLATION_MODEL is required"},
		{"SPEECH_SYNTHESIS_MODEL", "", "SPEECH_SYNTHESIS_MODEL is required"},
		{"SPEECH_SYNTHESIS_API", "realtime", `SPEECH_SYNTHESIS_API must be "chat" or "speech"`},
		{"SPEECH_TRANSCRIPTION_LANGUAGE_FIELD", "lang", "SPEECH_TRANSCRIPTION_LANGUAGE_FIELD must be"},
		{"SPEECH_SYNTHESIS_BASE_URL", "https://voices.example/v1", "SPEECH_SYNTHESIS_API_KEY is required"},
	} {
		t.Run(testCase.variable+"="+testCase.value, func(t *testing.T) {
			environment := speechtest.Start(t).GetEnvironment()
			environment[testCase.variable] = testCase.value
			config, err := env.ParseAsWithOptions[speech.Config](env.Options{Environment: environment})
			require.NoError(t, err)

			assert.ErrorContains(t, config.Validate(), testCase.expectedMessage)
		})
	}
}
