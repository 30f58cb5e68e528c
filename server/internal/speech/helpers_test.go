package speech_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"twofold/server/internal/audio"
	"twofold/server/internal/audio/audiotest"
	"twofold/server/internal/language"
	"twofold/server/internal/speech"
	"twofold/server/internal/speech/speechtest"
)

var (
	english, _ = language.Find("en")
	spanish, _ = language.Find("es")
	chinese, _ = language.Find("zh-Hans")

	mp4Recording       = audio.Recording{Data: audiotest.BuildMP4(time.Second), Container: audio.ContainerMP4}
	translationRequest = speech.TranslationRequest{Text: speechtest.DefaultOutput.Transcript, Source: english, Target: spanish}
)

func startClient(t *testing.T, options ...func(*speech.Config)) (*speech.Client, *speechtest.Provider) {
	provider := speechtest.Start(t)
	config := provider.Config()
	for _, applyOption := range options {
		applyOption(&config)
	}
	require.NoError(t, config.Validate())
	return speech.NewClient(config), provider
}

func useWhisper(config *speech.Config) {
	config.Transcription.Model = speechtest.WhisperModel
}

func useSpeechAPI(config *speech.Config) {
	config.SynthesisAPI, config.Synthesis.Model = speech.SynthesisAPISpeech, speechtest.SpeechModel
}

func runStage(ctx context.Context, client *speech.Client, stage speechtest.Stage) (err error) {
	switch stage {
	case speechtest.Transcription:
		_, err = client.Transcribe(ctx, mp4Recording, english)
	case speechtest.Translation:
		_, err = client.Translate(ctx, translationRequest)
	case speechtest.Synthesis:
		_, err = client.Synthesize(ctx, speechtest.DefaultOutput.Translation, spanish)
	}
	return err
}

func getOnlyRequest(t *testing.T, provider *speechtest.Provider, stage speechtest.Stage) speechtest.Request {
	t.Helper()
	requests := provider.Requests(stage)
	require.Len(t, requests, 1)
	return requests[0]
}
