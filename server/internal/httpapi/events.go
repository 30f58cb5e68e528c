package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// StreamEvents handles GET /events.
func (s *Server) StreamEvents(c *gin.Context) {
	// The handshake bypasses Gin's writer, so the request log would otherwise report 200.
	c.Status(http.StatusSwitchingProtocols)
	if err := s.Events.ServeSocket(c.Writer, c.Request, GetRequestAccount(c).ID); err != nil {
		RespondWithError(c, err)
	}
}
