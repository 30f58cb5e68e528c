package httpapi_test

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
)

func TestJSONBodyOfUnknownLengthIsBounded(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 0)
	request := client.NewRequest(http.MethodPost, "/purchases", "application/json", strings.NewReader(strings.Repeat(" ", 65<<10)))
	request.ContentLength = -1

	response := client.SendRequest(request)

	apptest.RequireError(t, response, http.StatusRequestEntityTooLarge, apperror.CodeRequestTooLarge)
}

func TestOversizedUploadIsRefusedBeforeItsBodyArrives(t *testing.T) {
	server := apptest.Start(t)

	response := sendPartialRequest(t, server, buildUploadHeader(100<<20))

	assert.Contains(t, response, "HTTP/1.1 413")
}

func TestStalledUploadTimesOut(t *testing.T) {
	server := apptest.Start(t, apptest.WithVariable("HTTP_UPLOAD_TIMEOUT", "50ms"))

	response := sendPartialRequest(t, server, buildUploadHeader(1000))

	assert.Contains(t, response, "HTTP/1.1 408")
}

func TestStalledHeaderClosesTheConnection(t *testing.T) {
	server := apptest.Start(t, apptest.WithVariable("HTTP_HEADER_TIMEOUT", "50ms"))

	response := sendPartialRequest(t, server, "")

	assert.Empty(t, response)
}

func buildUploadHeader(contentLength int) string {
	return fmt.Sprintf("POST /turn HTTP/1.1\r\nHost: localhost\r\nX-Install-Id: %s\r\n"+
		"Content-Type: multipart/form-data; boundary=b\r\nContent-Length: %d\r\n\r\n", uuid.New(), contentLength)
}

// sendPartialRequest writes requestPrefix and returns what the server sends before it disconnects.
func sendPartialRequest(t *testing.T, server *apptest.Server, requestPrefix string) string {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer connection.Close()
	// Shorter than the server's default timeouts, so that only the configured one can pass a test.
	require.NoError(t, connection.SetDeadline(time.Now().Add(9*time.Second)))

	_, err = io.WriteString(connection, requestPrefix)
	require.NoError(t, err)
	response, err := io.ReadAll(connection)
	require.NoError(t, err)
	return string(response)
}
