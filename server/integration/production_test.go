package integration

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/audio/audiotest"
	"twofold/server/internal/speech/speechtest"
)

func TestRecordingReachesTheProviderByteForByte(t *testing.T) {
	instance := createDeployment(t).StartInstance(t)
	encodedMP4, err := os.ReadFile("../internal/audio/testdata/moov_last_16khz.m4a")
	require.NoError(t, err)

	for index, recording := range [][]byte{encodedMP4, audiotest.BuildMP4(time.Minute), audiotest.BuildWAV(time.Minute)} {
		upload := apptest.NewTurnUpload()
		upload["audio"] = string(recording)

		apptest.Decode[api.TurnResult](t, instance.NewClient(t, initialBalanceSec).PostTurn(upload))

		assert.Equal(t, recording, instance.Provider.Requests(speechtest.Transcription)[index].File)
	}
}

func TestFakeReceiptIsRefused(t *testing.T) {
	client := createDeployment(t).StartInstance(t).NewClient(t, 0)

	for platform, expectedCode := range map[api.BillingPlatform]apperror.Code{
		api.BillingPlatformPlayStore: apperror.CodeInvalidReceipt,
		api.BillingPlatformAppStore:  apperror.CodeStoreNotConfigured,
	} {
		response := client.Post("/purchases", api.PurchaseRequest{PackID: packID, Receipt: "fake:" + packID + ":1:paid", BillingPlatform: platform})

		apptest.RequireError(t, response, http.StatusUnprocessableEntity, expectedCode)
		assert.Zero(t, client.GetBalanceSec())
	}
}
