package speech_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/speech"
	"twofold/server/internal/speech/speechtest"
)

func TestSynthesizeReturnsTheAudioOfTheText(t *testing.T) {
	for name, options := range map[string][]func(*speech.Config){"chat API": nil, "speech API": {useSpeechAPI}} {
		t.Run(name, func(t *testing.T) {
			client, provider := startClient(t, options...)

			actual, err := client.Synthesize(t.Context(), "Buenos días.", spanish)

			require.NoError(t, err)
			assert.Equal(t, "Buenos días.", getOnlyRequest(t, provider, speechtest.Synthesis).Input)
			assert.Equal(t, speechtest.DefaultOutput.Audio, actual)
		})
	}
}

func TestSpeechSynthesisRequestsMP3(t *testing.T) {
	client, provider := startClient(t, useSpeechAPI)

	require.NoError(t, runStage(t.Context(), client, speechtest.Synthesis))

	assert.Equal(t, "mp3", getOnlyRequest(t, provider, speechtest.Synthesis).Parameters["response_format"])
}

func TestChatSynthesisRejectsUnusableAudio(t *testing.T) {
	output := speechtest.DefaultOutput

	for name, fault := range map[string]speechtest.Fault{
		"an answer to the text": speechtest.RespondWithChatAudio(output.Audio, "Hay una farmacia en la esquina."),
		"ends inside a frame":   speechtest.RespondWithChatAudio(output.Audio[:1000], output.Translation),
		"no data":               speechtest.RespondWithChatAudio(nil, output.Translation),
	} {
		t.Run(name, func(t *testing.T) {
			client, provider := startClient(t)
			provider.QueueFaults(speechtest.Synthesis, fault, fault)

			assert.ErrorIs(t, runStage(t.Context(), client, speechtest.Synthesis), speech.ErrUnavailable)
		})
	}
}
