package speech_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/audio"
	"twofold/server/internal/audio/audiotest"
	"twofold/server/internal/language"
	"twofold/server/internal/speech"
	"twofold/server/internal/speech/speechtest"
)

func TestTranscribeReturnsOnlySpokenText(t *testing.T) {
	for transcript, expected := range map[string]string{" Good morning.\n": "Good morning.", "14": "14", " ... ♪": "", "": ""} {
		client, provider := startClient(t)
		provider.SetOutput(speechtest.Output{Transcript: transcript})

		actual, err := client.Transcribe(t.Context(), mp4Recording, english)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestTranscribeLabelsTheFileByItsContainer(t *testing.T) {
	for _, testCase := range []struct {
		recording                             audio.Recording
		expectedFileName, expectedContentType string
	}{
		{mp4Recording, "recording.m4a", "audio/mp4"},
		{audio.Recording{Data: audiotest.BuildWAV(time.Second), Container: audio.ContainerWAV}, "recording.wav", "audio/wav"},
	} {
		client, provider := startClient(t)

		_, err := client.Transcribe(t.Context(), testCase.recording, english)

		require.NoError(t, err)
		request := getOnlyRequest(t, provider, speechtest.Transcription)
		assert.Equal(t, testCase.expectedFileName, request.FileName)
		assert.Equal(t, testCase.expectedContentType, request.FileContentType)
	}
}

func TestTranscribeSendsTheLanguageInTheFieldThatTheModelReads(t *testing.T) {
	for _, testCase := range []struct{ model, configuredField, expectedField string }{
		{speechtest.TranscriptionModel, "", "languages[]"},
		{speechtest.WhisperModel, "", "language"},
		{speechtest.WhisperModel, "languages[]", "languages[]"},
	} {
		client, provider := startClient(t, func(config *speech.Config) {
			config.Transcription.Model, config.LanguageField = testCase.model, testCase.configuredField
		})

		_, err := client.Transcribe(t.Context(), mp4Recording, spanish)

		require.NoError(t, err)
		expected := url.Values{"model": {testCase.model}, "response_format": {"json"}, testCase.expectedField: {"es"}}
		assert.Equal(t, expected, getOnlyRequest(t, provider, speechtest.Transcription).Form)
	}
}

func TestTranscribeSendsAnAcceptedCodeForEveryLanguage(t *testing.T) {
	client, _ := startClient(t, useWhisper)

	for _, source := range language.List() {
		_, err := client.Transcribe(t.Context(), mp4Recording, source)

		assert.NoError(t, err, source.Code)
	}
}

func TestTranscribePromptsForSimplifiedChinese(t *testing.T) {
	client, provider := startClient(t)

	_, err := client.Transcribe(t.Context(), mp4Recording, chinese)

	require.NoError(t, err)
	assert.Contains(t, getOnlyRequest(t, provider, speechtest.Transcription).Form.Get("prompt"), "简体中文")
}

func TestTranscribeTreatsARepeatedPromptAsSilence(t *testing.T) {
	client, provider := startClient(t)
	provider.SetOutput(speechtest.Output{Transcript: "以下是用简体中文记录的普通话对话"})

	transcript, err := client.Transcribe(t.Context(), mp4Recording, chinese)

	require.NoError(t, err)
	assert.Empty(t, transcript)
}

func TestTranscribeRejectsMoreTextThanATurnCanHold(t *testing.T) {
	client, provider := startClient(t)
	provider.SetOutput(speechtest.Output{Transcript: strings.Repeat("Thank you. ", 500)})

	assert.ErrorIs(t, runStage(t.Context(), client, speechtest.Transcription), speech.ErrUnavailable)
}
