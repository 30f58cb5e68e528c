package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/httpapi"
)

func TestCreateTurnRefusesAMalformedBody(t *testing.T) {
	const (
		multipartType = "multipart/form-data; boundary=b"
		audioPart     = "--b\r\nContent-Disposition: form-data; name=\"audio\"\r\n\r\nRIFF\r\n"
	)
	server := apptest.Start(t)
	for name, testCase := range map[string]struct{ contentType, body, expectedMessage string }{
		"JSON":           {"application/json", "{}", "multipart/form-data"},
		"empty":          {multipartType, "", "malformed"},
		"truncated part": {multipartType, audioPart, `"audio" is truncated`},
		"repeated part":  {multipartType, audioPart + audioPart + "--b--", `"audio" is repeated`},
	} {
		t.Run(name, func(t *testing.T) {
			client := server.NewClient(t, 600)
			request := client.NewRequest(http.MethodPost, httpapi.TurnPath, testCase.contentType, strings.NewReader(testCase.body))

			actual := apptest.RequireError(t, client.SendRequest(request), http.StatusBadRequest, apperror.CodeInvalidRequest)

			assert.Contains(t, actual.Message, testCase.expectedMessage)
		})
	}
}
