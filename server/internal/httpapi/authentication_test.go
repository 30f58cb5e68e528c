package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/httpapi"
	"twofold/server/internal/speech/speechtest"
)

func TestAuthenticationRefusesAnInvalidInstallID(t *testing.T) {
	server := apptest.Start(t)
	for name, installID := range map[string]string{"missing": "", "malformed": "phone-1", "nil UUID": uuid.Nil.String()} {
		t.Run(name, func(t *testing.T) {
			client := server.NewClientWithoutAccount(t)
			request := client.NewTurnRequest(apptest.NewTurnUpload())
			request.Header.Set(httpapi.InstallIDHeader, installID)

			response := client.SendRequest(request)

			actual := apptest.RequireError(t, response, http.StatusUnauthorized, apperror.CodeInvalidInstallID)
			assert.Contains(t, actual.Message, "X-Install-Id")
			assert.Empty(t, server.Provider.Requests(speechtest.Transcription))
		})
	}
}

func TestAuthenticationIgnoresTheLetterCaseOfTheInstallID(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 60)
	request := client.NewRequest(http.MethodGet, "/account", "", nil)
	request.Header.Set(httpapi.InstallIDHeader, strings.ToUpper(client.InstallID.String()))

	actual := apptest.Decode[api.Account](t, client.SendRequest(request))

	assert.Equal(t, client.Account.SupportID, actual.SupportID)
}
