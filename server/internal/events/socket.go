package events

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"twofold/server/api"
	"twofold/server/internal/apperror"
)

const (
	defaultPingInterval = 25 * time.Second
	defaultPongTimeout  = 3 * defaultPingInterval
	writeTimeout        = 10 * time.Second
	// maxMessageBytes is small because the app sends no messages.
	maxMessageBytes = 512
)

// ServeSocket upgrades the request and sends the account's events until either side disconnects.
// Headers already set on writer are part of the handshake response. It returns an error only for
// an invalid handshake, in which case it has written no response.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, accountID int64) error {
	if !websocket.IsWebSocketUpgrade(request) {
		return apperror.New(apperror.CodeInvalidRequest, "the Connection and Upgrade headers must request a WebSocket")
	}
	ctx, disconnect := context.WithCancel(h.lifetime)
	defer disconnect()
	// Subscribing before the handshake means that an open socket has missed no event.
	subscriber := h.subscriptions.addSubscription(accountID, disconnect)
	defer h.subscriptions.removeSubscription(accountID, subscriber)

	var handshakeErr error
	upgrader := websocket.Upgrader{
		HandshakeTimeout: writeTimeout,
		// The credential is a header, which a browser never adds on behalf of another origin.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			handshakeErr = apperror.New(apperror.CodeInvalidRequest, "%v", reason)
		},
	}
	connection, err := upgrader.Upgrade(writer, request, writer.Header())
	if err != nil {
		return handshakeErr
	}
	defer connection.Close()

	go func() {
		defer disconnect()
		readUntilClosed(connection, h.pongTimeout)
	}()
	writeUntilClosed(ctx, connection, subscriber.queue, h.pingInterval)
	return nil
}

// readUntilClosed discards messages. Reading is what processes pong and close frames.
func readUntilClosed(connection *websocket.Conn, pongTimeout time.Duration) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
}

func writeUntilClosed(ctx context.Context, connection *websocket.Conn, queue <-chan api.Event, pingInterval time.Duration) {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	var err error
	for err == nil {
		select {
		case event := <-queue:
			connection.SetWriteDeadline(time.Now().Add(writeTimeout))
			err = connection.WriteJSON(event)
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-ctx.Done():
			closeFrame := websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
			connection.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(writeTimeout))
			return
		}
	}
}
