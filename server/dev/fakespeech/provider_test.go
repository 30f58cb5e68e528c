package fakespeech

import (
	"context"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/audio"
	"twofold/server/internal/language"
	"twofold/server/internal/speech"
)

var (
	english, _    = language.Find("en")
	japanese, _   = language.Find("ja")
	japaneseLines = linesByLanguageCode["ja"]
)

// translateRecording runs an English recording through both text stages.
func translateRecording(ctx context.Context, provider *FakeSpeechProvider, duration time.Duration) (string, error) {
	transcript, err := provider.Transcribe(ctx, audio.Recording{Duration: duration}, english)
	if err != nil {
		return "", err
	}
	return provider.Translate(ctx, speech.TranslationRequest{Text: transcript, Source: english, Target: japanese})
}

func completeTurn(t *testing.T, provider *FakeSpeechProvider, accountKey string) string {
	translation, err := translateRecording(WithAccountKey(t.Context(), accountKey), provider, time.Second)
	require.NoError(t, err)
	return translation
}

func TestEveryLanguageTranslatesToTheEnglishDialogue(t *testing.T) {
	for _, source := range language.List() {
		actual, _ := translateLines(joinLines(linesByLanguageCode[source.Code], source), source, english)

		assert.Equal(t, joinLines(linesByLanguageCode["en"], english), actual, source.Code)
	}
}

func TestDialogueAdvancesTurnByTurnAndRestarts(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		provider := New()

		for _, lineIndex := range []int{0, 1, 2, 3, 0} {
			assert.Equal(t, japaneseLines[lineIndex], completeTurn(t, provider, "first"))
		}
	})
}

func TestEachAccountStartsAtTheFirstLine(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		provider := New()
		completeTurn(t, provider, "first")

		assert.Equal(t, japaneseLines[0], completeTurn(t, provider, "second"))
	})
}

func TestRefusedTurnDoesNotAdvanceTheDialogue(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		provider := New()
		ctx := WithFaultMode(WithAccountKey(t.Context(), "first"), FaultModeRefusal)

		_, err := translateRecording(ctx, provider, time.Second)

		require.ErrorIs(t, err, speech.ErrRefused)
		assert.Equal(t, japaneseLines[0], completeTurn(t, provider, "first"))
	})
}

func TestLongRecordingYieldsTheRepeatedDialogue(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actual, err := translateRecording(t.Context(), New(), 30*time.Second)

		require.NoError(t, err)
		assert.Equal(t, strings.Repeat(strings.Join(japaneseLines, ""), 3), actual)
	})
}

func TestTimeoutModeWaitsForTheDeadline(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(WithFaultMode(t.Context(), FaultModeTimeout), time.Minute)
		defer cancel()

		_, err := translateRecording(ctx, New(), time.Second)

		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestSynthesisFailureModeFailsSynthesis(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, err := New().Synthesize(WithFaultMode(t.Context(), FaultModeSynthesisFailure), "Hello", english)

		assert.ErrorIs(t, err, speech.ErrUnavailable)
	})
}

func TestSynthesizeReturnsACompleteMP3(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		data, err := New().Synthesize(t.Context(), "Hello", english)

		require.NoError(t, err)
		assert.NoError(t, audio.CheckMP3(data))
	})
}
