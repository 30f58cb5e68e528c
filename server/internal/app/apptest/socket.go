package apptest

import (
	"net/http"

	"twofold/server/internal/events/eventstest"
	"twofold/server/internal/httpapi"
)

// OpenSocket connects to GET /events.
func (c *Client) OpenSocket() *eventstest.Socket {
	c.t.Helper()
	return eventstest.OpenSocket(c.t, c.baseURL+"/events", http.Header{httpapi.InstallIDHeader: {c.InstallID.String()}})
}
