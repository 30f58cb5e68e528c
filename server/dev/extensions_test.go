package main

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/dev/fakespeech"
	"twofold/server/dev/fakestore"
	"twofold/server/internal/app"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/httpapi"
)

func startDevServer(t *testing.T, modifiers ...func(*apptest.Setup)) *apptest.Server {
	t.Helper()
	return apptest.Start(t, append(modifiers, func(setup *apptest.Setup) {
		setup.Options.Provider = fakespeech.New()
		setup.BuildExtensions = func(application *app.App) httpapi.Extensions {
			return buildExtensions(application, fakestore.New())
		}
	})...)
}

func setFaultMode(client *apptest.Client, faultMode string) apptest.Response {
	return client.SendJSON(http.MethodPut, "/dev/fault-mode", faultModeBody{FaultMode: faultMode})
}

func TestConcurrentFirstRequestsGrantTenMinutesOnce(t *testing.T) {
	client := startDevServer(t).NewClientWithoutAccount(t)
	responses := make([]apptest.Response, 10)
	var requests sync.WaitGroup

	for index := range responses {
		requests.Go(func() { responses[index] = client.Get("/account") })
	}
	requests.Wait()

	for _, response := range responses {
		assert.Equal(t, 600, apptest.Decode[api.Account](t, response).BalanceSec)
	}
}

func TestBalanceSetToZeroStaysZero(t *testing.T) {
	client := startDevServer(t).NewClientWithoutAccount(t)

	client.SendJSON(http.MethodPut, "/dev/balance", map[string]int{"balanceSec": 0})

	assert.Zero(t, client.GetBalanceSec())
}

func TestFaultModeFailsTheTurnWithoutACharge(t *testing.T) {
	for faultMode, testCase := range map[string]struct {
		turnTimeout    string
		expectedStatus int
		expectedCode   apperror.Code
	}{
		"timeout":              {"1s", http.StatusGatewayTimeout, apperror.CodeProviderTimeout},
		"refusal":              {"1m", http.StatusUnprocessableEntity, apperror.CodeProviderRefused},
		"insufficient_balance": {"1m", http.StatusPaymentRequired, apperror.CodeInsufficientBalance},
	} {
		t.Run(faultMode, func(t *testing.T) {
			client := startDevServer(t, apptest.WithVariable("TURN_TIMEOUT", testCase.turnTimeout)).NewClientWithoutAccount(t)
			setFaultMode(client, faultMode)

			response := client.PostTurn(apptest.NewTurnUpload())

			apptest.RequireError(t, response, testCase.expectedStatus, testCase.expectedCode)
			assert.Equal(t, 600, client.GetBalanceSec())
		})
	}
}

func TestFaultModeReachesBackgroundSynthesis(t *testing.T) {
	client := startDevServer(t).NewClientWithoutAccount(t)
	setFaultMode(client, "synthesis_failure")
	result := apptest.Decode[api.TurnResult](t, client.PostTurn(apptest.NewVoiceTurnUpload()))

	response := client.Get(*result.AudioURL)

	apptest.RequireError(t, response, http.StatusGone, apperror.CodeAudioUnavailable)
}

func TestFaultModeAppliesToOneAccount(t *testing.T) {
	server := startDevServer(t)
	client, otherClient := server.NewClientWithoutAccount(t), server.NewClientWithoutAccount(t)

	setFaultMode(client, "refusal")

	assert.Equal(t, "refusal", apptest.Decode[faultModeBody](t, client.Get("/dev/fault-mode")).FaultMode)
	assert.Equal(t, "none", apptest.Decode[faultModeBody](t, otherClient.Get("/dev/fault-mode")).FaultMode)
}

func TestUnknownFaultModeIsRefused(t *testing.T) {
	client := startDevServer(t).NewClientWithoutAccount(t)

	response := setFaultMode(client, "crash")

	apptest.RequireError(t, response, http.StatusBadRequest, apperror.CodeInvalidRequest)
}

func TestPreflightAllowsTheInstallIDHeader(t *testing.T) {
	client := startDevServer(t).NewClientWithoutAccount(t)
	request := client.NewRequest(http.MethodOptions, "/dev/balance", "", nil)
	request.Header = http.Header{"Origin": {"http://localhost:8081"}, "Access-Control-Request-Method": {http.MethodPut}}

	response := client.SendRequest(request)

	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.Contains(t, response.Header.Get("Access-Control-Allow-Headers"), httpapi.InstallIDHeader)
}

func TestEventSocketAcceptsAndEchoesTheInstallIDSubprotocol(t *testing.T) {
	socketURL := strings.Replace(startDevServer(t).URL, "http", "ws", 1) + "/events"
	subprotocol := "install-id." + uuid.NewString()
	dialer := websocket.Dialer{Subprotocols: []string{subprotocol}}

	socket, _, err := dialer.Dial(socketURL, http.Header{"Origin": {"http://localhost:8081"}})

	require.NoError(t, err)
	defer socket.Close()
	assert.Equal(t, subprotocol, socket.Subprotocol())
}
