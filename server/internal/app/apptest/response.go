package apptest

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/internal/apperror"
)

// Response is a complete HTTP response.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

// Decode requires status 200 and returns the JSON body.
func Decode[T any](t testing.TB, response Response) T {
	t.Helper()
	return decodeWithStatus[T](t, response, http.StatusOK)
}

// RequireError requires the given status and error code, and returns the error.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode apperror.Code) api.Error {
	t.Helper()
	body := decodeWithStatus[api.Error](t, response, expectedStatus)
	require.EqualValues(t, expectedCode, body.Code, body.Message)
	return body
}

func decodeWithStatus[T any](t testing.TB, response Response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, response.StatusCode, "%.200q", response.Body)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

var loadOpenAPIRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("audio/mpeg", openapi3filter.FileBodyDecoder)
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func validateResponse(request *http.Request, response Response) error {
	router, err := loadOpenAPIRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if errors.Is(err, routers.ErrPathNotFound) { // The document omits the routes of extensions.
		return nil
	}
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}
