package turn_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/apperror"
	"twofold/server/internal/speech"
	"twofold/server/internal/speech/speechtest"
	"twofold/server/internal/turn"
)

var (
	serverFault = speechtest.RespondWithError(http.StatusInternalServerError, "", "")
	quotaFault  = speechtest.RespondWithError(http.StatusTooManyRequests, "insufficient_quota", "")
)

func TestRunTurnRefundsAProviderFailureInFull(t *testing.T) {
	for name, testCase := range map[string]struct {
		stage        speechtest.Stage
		fault        speechtest.Fault
		expectedCode apperror.Code
	}{
		"transcription outage": {speechtest.Transcription, serverFault, apperror.CodeProviderUnavailable},
		"translation outage":   {speechtest.Translation, serverFault, apperror.CodeProviderUnavailable},
		"exhausted quota":      {speechtest.Transcription, quotaFault, apperror.CodeProviderUnavailable},
		"refusal":              {speechtest.Translation, speechtest.RespondWithRefusal, apperror.CodeProviderRefused},
		"empty transcript": {
			speechtest.Transcription,
			speechtest.RespondWithBody(http.StatusOK, "application/json", `{"text": ""}`),
			apperror.CodeNoSpeech,
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.provider.QueueFaults(testCase.stage, testCase.fault, testCase.fault)
			request := f.newVoiceRequest()

			_, err := f.service.RunTurn(t.Context(), request)

			assert.Equal(t, testCase.expectedCode, apperror.GetCode(err))
			assert.Equal(t, turn.StateRefunded, f.findTurn(request.ID).State)
			assert.Equal(t, initialBalanceSec, f.getBalanceSec())
		})
	}
}

func TestRunTurnRefundsTheChargeWhenTheProviderTimesOut(t *testing.T) {
	f := newFixture(t, func(config *turn.Config) { config.Timeout = 50 * time.Millisecond })
	f.provider.HoldStage(speechtest.Transcription)

	_, err := f.service.RunTurn(t.Context(), f.newTextRequest())

	assert.Equal(t, apperror.CodeProviderTimeout, apperror.GetCode(err))
	assert.Equal(t, initialBalanceSec, f.getBalanceSec())
}

func TestRunTurnRefundsTheChargeWhenTheClientDisconnects(t *testing.T) {
	f := newFixture(t)
	ctx, disconnect := context.WithCancel(t.Context())
	_, turnErrors := f.startReservedTurn(ctx, f.newTextRequest())

	disconnect()

	assert.Equal(t, apperror.CodeTurnCancelled, apperror.GetCode(<-turnErrors))
	assert.Equal(t, initialBalanceSec, f.getBalanceSec())
}

func TestRunTurnNotifiesTheOperatorOnlyOfPersistentFailures(t *testing.T) {
	for name, testCase := range map[string]struct {
		fault           speechtest.Fault
		expectedNotices []string
	}{
		"exhausted quota": {quotaFault, []string{speech.ErrQuotaExhausted.Error()}},
		"rejected key": {
			speechtest.RespondWithError(http.StatusUnauthorized, "invalid_api_key", ""),
			[]string{speech.ErrUnauthorized.Error()},
		},
		"transient outage": {serverFault, nil},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.provider.QueueFaults(speechtest.Transcription, testCase.fault, testCase.fault)

			_, err := f.service.RunTurn(t.Context(), f.newTextRequest())

			require.Error(t, err)
			assert.Equal(t, testCase.expectedNotices, f.spy.listNotices())
		})
	}
}
