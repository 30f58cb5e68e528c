package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"twofold/server/api"
	"twofold/server/internal/database"
)

// GetHealth handles GET /healthz.
func (s *Server) GetHealth(c *gin.Context) {
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}

// GetReadiness handles GET /readyz. It ignores Redis, because turns work without it.
func (s *Server) GetReadiness(c *gin.Context) {
	if err := database.Ping(c.Request.Context(), s.DB); err != nil {
		RespondWithError(c, err)
		return
	}
	s.GetHealth(c)
}

func isHealthCheck(c *gin.Context) bool {
	return c.FullPath() == "/healthz" || c.FullPath() == "/readyz"
}

func skipHealthChecks(middleware gin.HandlerFunc) gin.HandlerFunc {
	return func(c *gin.Context) {
		if !isHealthCheck(c) {
			middleware(c)
		}
	}
}
