package httpapi_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/audio/audiotest"
	"twofold/server/internal/speech/speechtest"
)

func TestCreateTurnReturnsTheTextsAndTheBalance(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 600)

	actual := apptest.Decode[api.TurnResult](t, client.PostTurn(apptest.NewTurnUpload()))

	assert.Equal(t, api.TurnResult{
		SourceText:     speechtest.DefaultOutput.Transcript,
		TranslatedText: speechtest.DefaultOutput.Translation,
		ChargedSec:     7,
		BalanceSec:     593,
		BalanceVersion: client.Account.BalanceVersion + 1,
	}, actual)
}

func TestCreateTurnRelaysTheRecordingUnchanged(t *testing.T) {
	for name, recording := range map[string][]byte{
		"MP4":                         audiotest.BuildMP4(8 * time.Second),
		"WAV of the maximum duration": audiotest.BuildWAV(61 * time.Second),
	} {
		t.Run(name, func(t *testing.T) {
			server := apptest.Start(t)
			upload := apptest.NewTurnUpload()
			upload["audio"] = string(recording)

			apptest.Decode[api.TurnResult](t, server.NewClient(t, 600).PostTurn(upload))

			assert.True(t, bytes.Equal(recording, server.Provider.Requests(speechtest.Transcription)[0].File))
		})
	}
}

func TestCreateTurnPassesRecentTurnsToTranslationOnly(t *testing.T) {
	server := apptest.Start(t)
	// At the limit of 2,000 characters, and three times as many bytes.
	earlierText := strings.Repeat("薬", 1000)
	upload := apptest.NewTurnUpload()
	upload["recentTurns"] = buildRecentTurnsJSON(1, "ja", earlierText)

	apptest.Decode[api.TurnResult](t, server.NewClient(t, 600).PostTurn(upload))

	assert.Contains(t, fmt.Sprint(server.Provider.Requests(speechtest.Translation)[0].Parameters), earlierText)
	assert.NotContains(t, fmt.Sprint(server.Provider.Requests(speechtest.Transcription)[0].Form), earlierText)
}

func TestCreateTurnRefusesAnInsufficientBalance(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 4)

	response := client.PostTurn(apptest.NewTurnUpload())

	apptest.RequireError(t, response, http.StatusPaymentRequired, apperror.CodeInsufficientBalance)
}

func TestGetTurnAudioServesTheAudioURL(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 600)
	result := apptest.Decode[api.TurnResult](t, client.PostTurn(apptest.NewVoiceTurnUpload()))

	response := client.Get(*result.AudioURL)

	assert.Equal(t, "audio/mpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, speechtest.DefaultOutput.Audio, response.Body)
}

func TestGetTurnAudioIsUnavailableForATextTurn(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 600)
	upload := apptest.NewTurnUpload()
	client.PostTurn(upload)

	response := client.Get(upload.GetTurnPath() + "/audio")

	apptest.RequireError(t, response, http.StatusGone, apperror.CodeAudioUnavailable)
}

func TestGetTurnReportsTheCorrectedChargeAfterAFailedSynthesis(t *testing.T) {
	server := apptest.Start(t)
	server.Provider.QueueFaults(speechtest.Synthesis, speechtest.ResetConnection, speechtest.ResetConnection)
	client := server.NewClient(t, 600)
	upload := apptest.NewVoiceTurnUpload()
	result := apptest.Decode[api.TurnResult](t, client.PostTurn(upload))
	apptest.RequireError(t, client.Get(*result.AudioURL), http.StatusGone, apperror.CodeAudioUnavailable)

	actual := apptest.Decode[api.TurnStatus](t, client.Get(upload.GetTurnPath()))

	assert.Equal(t, api.TurnStatus{State: "settled", AudioState: "failed", ChargedSec: 7}, actual)
}

func TestCancelTurnReturnsTheRefundedBalance(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 600)
	upload := apptest.NewTurnUpload()
	result := apptest.Decode[api.TurnResult](t, client.PostTurn(upload))

	actual := apptest.Decode[api.Balance](t, client.Post(upload.GetTurnPath()+"/cancel", nil))

	assert.Equal(t, api.Balance{BalanceSec: 600, BalanceVersion: result.BalanceVersion + 1}, actual)
}

func TestAnotherAccountsTurnIsNotFound(t *testing.T) {
	server := apptest.Start(t)
	owner, otherClient := server.NewClient(t, 600), server.NewClient(t, 600)
	upload := apptest.NewVoiceTurnUpload()
	owner.PostTurn(upload)

	responses := []apptest.Response{
		otherClient.Get(upload.GetTurnPath()),
		otherClient.Get(upload.GetTurnPath() + "/audio"),
		otherClient.Post(upload.GetTurnPath()+"/cancel", nil),
	}

	for _, response := range responses {
		apptest.RequireError(t, response, http.StatusNotFound, apperror.CodeNotFound)
	}
	assert.Equal(t, 591, owner.GetBalanceSec())
}

func TestGetTurnRefusesAMalformedID(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 600)

	response := client.Get("/turns/first")

	actual := apptest.RequireError(t, response, http.StatusBadRequest, apperror.CodeInvalidRequest)
	assert.Contains(t, actual.Message, "parameter id")
}
