package eventstest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
)

// readTimeout only ends a failing test.
const readTimeout = 30 * time.Second

// Socket is the phone's end of an event socket.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// OpenSocket connects to httpURL. The socket is closed when the test ends.
func OpenSocket(t testing.TB, httpURL string, header http.Header) *Socket {
	t.Helper()
	connection, _, err := websocket.DefaultDialer.DialContext(t.Context(), "ws"+strings.TrimPrefix(httpURL, "http"), header)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	return &Socket{Conn: connection, t: t}
}

// ReadEvent waits for the next event.
func (s *Socket) ReadEvent() api.Event {
	s.t.Helper()
	var event api.Event
	require.NoError(s.t, s.ReadJSON(&event))
	return event
}
