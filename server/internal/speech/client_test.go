package speech_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/speech"
	"twofold/server/internal/speech/speechtest"
)

var transientFaults = map[string]speechtest.Fault{
	"slow down":          speechtest.RespondWithError(429, "slow_down", ""),
	"rate limit":         speechtest.RespondWithError(429, "rate_limit_exceeded", ""),
	"internal error":     speechtest.RespondWithError(500, "", ""),
	"bad gateway":        speechtest.RespondWithBody(502, "text/html", "<html>Bad Gateway</html>"),
	"overloaded":         speechtest.RespondWithError(503, "server_is_overloaded", ""),
	"connection reset":   speechtest.ResetConnection,
	"truncated response": speechtest.TruncateAudio,
	"HTML":               speechtest.RespondWithHTML,
	"unrelated JSON":     respondWithJSON(200, `{"status":"ok"}`),
}

func forEachTransientFault(t *testing.T, runTest func(*testing.T, speechtest.Stage, speechtest.Fault)) {
	for _, stage := range []speechtest.Stage{speechtest.Transcription, speechtest.Translation, speechtest.Synthesis} {
		for name, fault := range transientFaults {
			t.Run(string(stage)+"/"+name, func(t *testing.T) {
				t.Parallel()
				runTest(t, stage, fault)
			})
		}
	}
}

func respondWithRetryAfter(seconds string) speechtest.Fault {
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Retry-After", seconds)
		transientFaults["rate limit"](w, r)
	}
}

func TestRecoversFromOneTransientFailure(t *testing.T) {
	forEachTransientFault(t, func(t *testing.T, stage speechtest.Stage, fault speechtest.Fault) {
		client, provider := startClient(t)
		provider.QueueFaults(stage, fault)

		assert.NoError(t, runStage(t.Context(), client, stage))
	})
}

func TestFailsAfterTwoTransientFailures(t *testing.T) {
	forEachTransientFault(t, func(t *testing.T, stage speechtest.Stage, fault speechtest.Fault) {
		client, provider := startClient(t, useSpeechAPI)
		provider.QueueFaults(stage, fault, fault)

		assert.ErrorIs(t, runStage(t.Context(), client, stage), speech.ErrUnavailable)
	})
}

func TestRetryUploadsTheWholeRecordingAgain(t *testing.T) {
	client, provider := startClient(t)
	provider.QueueFaults(speechtest.Transcription, speechtest.ResetConnection)

	require.NoError(t, runStage(t.Context(), client, speechtest.Transcription))

	assert.Equal(t, mp4Recording.Data, provider.Requests(speechtest.Transcription)[1].File)
}

func TestSkipsARetryThatTheDeadlineLeavesNoTimeFor(t *testing.T) {
	client, provider := startClient(t)
	provider.QueueFaults(speechtest.Translation, respondWithRetryAfter("4"))
	ctx, cancel := context.WithTimeout(t.Context(), 4900*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, runStage(ctx, client, speechtest.Translation), speech.ErrUnavailable)
}

func TestSkipsARetryAfterALongRetryAfter(t *testing.T) {
	client, provider := startClient(t)
	provider.QueueFaults(speechtest.Translation, respondWithRetryAfter("20"))

	assert.ErrorIs(t, runStage(t.Context(), client, speechtest.Translation), speech.ErrUnavailable)
}

func TestReturnsTheContextErrorWhenTheProviderHangs(t *testing.T) {
	client, provider := startClient(t)
	provider.QueueFaults(speechtest.Transcription, speechtest.HangRequest)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, runStage(ctx, client, speechtest.Transcription), context.DeadlineExceeded)
}

func TestDoesNotFollowARedirect(t *testing.T) {
	client, provider := startClient(t)
	location := speechtest.Start(t).Config().BaseURL + "/chat/completions"
	provider.QueueFaults(speechtest.Translation, http.RedirectHandler(location, http.StatusTemporaryRedirect).ServeHTTP)

	assert.ErrorContains(t, runStage(t.Context(), client, speechtest.Translation), "status 307")
}

func TestAcceptsABaseURLWithATrailingSlash(t *testing.T) {
	client, _ := startClient(t, func(config *speech.Config) { config.BaseURL += "/" })

	assert.NoError(t, runStage(t.Context(), client, speechtest.Translation))
}

func TestAcceptsAnAPIKeyWithATrailingNewline(t *testing.T) {
	client, _ := startClient(t, func(config *speech.Config) { config.APIKey += "\n" })

	assert.NoError(t, runStage(t.Context(), client, speechtest.Translation))
}

func TestSendsAStageToItsOwnBaseURL(t *testing.T) {
	synthesisProvider := speechtest.Start(t)
	client, _ := startClient(t, func(config *speech.Config) {
		config.APIKey = "key-of-the-other-provider"
		config.Synthesis.BaseURL, config.Synthesis.APIKey = synthesisProvider.Config().BaseURL, speechtest.APIKey
	})

	require.NoError(t, runStage(t.Context(), client, speechtest.Synthesis))

	assert.Len(t, synthesisProvider.Requests(speechtest.Synthesis), 1)
}

func TestReusesTheConnectionsOfConcurrentCalls(t *testing.T) {
	const concurrentCallCount = 200 // Above net/http's default of 100 idle connections.
	client, provider := startClient(t)

	for _, expectedRequestCount := range []int{concurrentCallCount, 2 * concurrentCallCount} {
		gate := provider.HoldStage(speechtest.Translation)
		var calls sync.WaitGroup
		for range concurrentCallCount {
			calls.Go(func() { assert.NoError(t, runStage(t.Context(), client, speechtest.Translation)) })
		}
		require.Eventually(t, func() bool {
			return len(provider.Requests(speechtest.Translation)) == expectedRequestCount
		}, 30*time.Second, 10*time.Millisecond)
		gate.Release()
		calls.Wait()
	}

	// net/http may drop a connection whose writer goroutine is scheduled late.
	assert.InEpsilon(t, concurrentCallCount, provider.ConnectionCount(), 0.1)
}
