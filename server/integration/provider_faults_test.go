package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/speech/speechtest"
)

// providerFault is a misbehavior and the error that it causes before the text is ready.
type providerFault struct {
	respond        speechtest.Fault
	expectedStatus int
	expectedCode   apperror.Code
}

var providerFaults = map[string]providerFault{
	"hang":               {speechtest.HangRequest, http.StatusGatewayTimeout, apperror.CodeProviderTimeout},
	"connection reset":   {speechtest.ResetConnection, http.StatusServiceUnavailable, apperror.CodeProviderUnavailable},
	"truncated response": {speechtest.TruncateAudio, http.StatusServiceUnavailable, apperror.CodeProviderUnavailable},
	"HTML":               {speechtest.RespondWithHTML, http.StatusServiceUnavailable, apperror.CodeProviderUnavailable},
	"100 MB":             {speechtest.RespondWith100MB, http.StatusServiceUnavailable, apperror.CodeProviderUnavailable},
}

var timeoutVariablesByStage = map[speechtest.Stage]string{
	speechtest.Transcription: "TURN_TIMEOUT",
	speechtest.Synthesis:     "TURN_SYNTHESIS_TIMEOUT",
}

// forEachProviderFault runs a subtest in which stage fails on its first attempt and on the retry.
func forEachProviderFault(t *testing.T, stage speechtest.Stage, runTest func(*testing.T, *apptest.Client, providerFault)) {
	t.Parallel()
	for name, fault := range providerFaults {
		t.Run(name, func(t *testing.T) {
			deployment := createDeployment(t)
			if fault.expectedCode == apperror.CodeProviderTimeout {
				deployment.Environment[timeoutVariablesByStage[stage]] = "1s"
			}
			// This API returns bare bytes, so no JSON error reveals a fault. The other tests use chat.
			deployment.Environment["SPEECH_SYNTHESIS_API"] = "speech"
			deployment.Environment["SPEECH_SYNTHESIS_MODEL"] = speechtest.SpeechModel
			deployment.Provider.QueueFaults(stage, fault.respond, fault.respond)
			runTest(t, deployment.StartInstance(t).NewClient(t, initialBalanceSec), fault)
		})
	}
}

func TestTranscriptionFaultRefundsTheTurn(t *testing.T) {
	forEachProviderFault(t, speechtest.Transcription, func(t *testing.T, client *apptest.Client, fault providerFault) {
		response := client.PostTurn(apptest.NewVoiceTurnUpload())

		apptest.RequireError(t, response, fault.expectedStatus, fault.expectedCode)
		assert.Equal(t, initialBalanceSec, client.GetBalanceSec())
	})
}

func TestSynthesisFaultRefundsTheSurcharge(t *testing.T) {
	forEachProviderFault(t, speechtest.Synthesis, func(t *testing.T, client *apptest.Client, _ providerFault) {
		result := apptest.Decode[api.TurnResult](t, client.PostTurn(apptest.NewVoiceTurnUpload()))

		apptest.RequireError(t, client.Get(*result.AudioURL), http.StatusGone, apperror.CodeAudioUnavailable)
		assert.Equal(t, initialBalanceSec-textChargeSec, client.GetBalanceSec())
	})
}

func TestTurnSurvivesOneTransientFaultInEachStage(t *testing.T) {
	deployment := createDeployment(t)
	client := deployment.StartInstance(t).NewClient(t, initialBalanceSec)
	deployment.Provider.QueueFaults(speechtest.Transcription, speechtest.ResetConnection)
	deployment.Provider.QueueFaults(speechtest.Translation, speechtest.RespondWithHTML)
	deployment.Provider.QueueFaults(speechtest.Synthesis, speechtest.TruncateAudio)

	completeVoiceTurn(t, client)

	assert.Equal(t, initialBalanceSec-voiceChargeSec, client.GetBalanceSec())
}
