package speech_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/speech"
	"twofold/server/internal/speech/speechtest"
)

func respondWithJSON(status int, body string) speechtest.Fault {
	return speechtest.RespondWithBody(status, "application/json", body)
}

func TestPermanentFailureIsClassifiedWithoutARetry(t *testing.T) {
	transcription, translation, synthesis := speechtest.Transcription, speechtest.Translation, speechtest.Synthesis
	respondWithError := speechtest.RespondWithError

	for name, testCase := range map[string]struct {
		stage    speechtest.Stage
		fault    speechtest.Fault
		expected error
	}{
		"quota as type":           {translation, respondWithJSON(429, `{"error":{"type":"insufficient_quota","code":null}}`), speech.ErrQuotaExhausted},
		"quota as code":           {translation, respondWithError(429, "insufficient_quota", ""), speech.ErrQuotaExhausted},
		"quota with numeric code": {translation, respondWithJSON(429, `{"error":{"code":429,"type":"insufficient_quota"}}`), speech.ErrQuotaExhausted},
		"credit exhausted":        {transcription, respondWithError(429, "credit_balance_exhausted", ""), speech.ErrQuotaExhausted},
		"spend limit":             {synthesis, respondWithError(429, "project_spend_limit_exceeded", ""), speech.ErrQuotaExhausted},
		"usage limit":             {synthesis, respondWithError(429, "organization_usage_limit_exceeded", ""), speech.ErrQuotaExhausted},
		"wrong key":               {transcription, respondWithError(401, "invalid_api_key", ""), speech.ErrUnauthorized},
		"blocked, as text/plain":  {translation, speechtest.RespondWithBody(403, "text/plain", `{"error":{}}`), speech.ErrUnauthorized},
		"unknown model":           {translation, respondWithError(404, "model_not_found", ""), speech.ErrModelUnavailable},
		"unknown model as 400":    {transcription, respondWithError(400, "invalid_value", "model"), speech.ErrModelUnavailable},
		"unsupported parameter":   {translation, respondWithError(400, "unsupported_value", "reasoning_effort"), speech.ErrModelUnavailable},
		"malformed language":      {transcription, respondWithError(400, "invalid_language_format", "language"), speech.ErrRefused},
		"unsupported language":    {transcription, respondWithError(400, "unsupported_language", "language"), speech.ErrRefused},
		"language without param":  {transcription, respondWithError(400, "invalid_value", ""), speech.ErrRefused},
		"refusal":                 {translation, speechtest.RespondWithRefusal, speech.ErrRefused},
		"content filter":          {translation, speechtest.RespondWithFinishReason("content_filter"), speech.ErrRefused},
		"content filter as 400":   {translation, respondWithError(400, "content_filter", "prompt"), speech.ErrRefused},
		"audio too short":         {transcription, respondWithError(400, "audio_too_short", "file"), speech.ErrBadAudio},
		"unsupported format":      {transcription, respondWithError(400, "unsupported_format", "file"), speech.ErrBadAudio},
		"bad audio without code":  {transcription, respondWithError(400, "", ""), speech.ErrBadAudio},
		"audio too large":         {transcription, respondWithError(413, "", ""), speech.ErrBadAudio},
		"undecodable audio":       {transcription, respondWithJSON(415, `{"detail":"Failed to decode audio"}`), speech.ErrBadAudio},
		"token limit":             {translation, speechtest.RespondWithFinishReason("length"), speech.ErrUnavailable},
		"100 MB for text":         {transcription, speechtest.RespondWith100MB, speech.ErrUnavailable},
		"100 MB for audio":        {synthesis, speechtest.RespondWith100MB, speech.ErrUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			client, provider := startClient(t)
			// A retry would succeed, since only one fault is queued.
			provider.QueueFaults(testCase.stage, testCase.fault)

			assert.ErrorIs(t, runStage(t.Context(), client, testCase.stage), testCase.expected)
		})
	}
}

func TestErrorOmitsTextThatTheProviderQuotes(t *testing.T) {
	client, provider := startClient(t)
	provider.QueueFaults(speechtest.Translation,
		respondWithJSON(400, `{"error":{"message":"the pharmacy","code":"the pharmacy","param":"the pharmacy"}}`))

	_, err := client.Translate(t.Context(), translationRequest)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "pharmacy")
}

func TestErrorNamesTheStatusCodeAndParameter(t *testing.T) {
	client, _ := startClient(t, func(config *speech.Config) { config.ReasoningEffort = "extreme" })

	_, err := client.Translate(t.Context(), translationRequest)

	assert.ErrorContains(t, err, "status 400, code unsupported_value, param reasoning_effort")
}
