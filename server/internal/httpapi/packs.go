package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"twofold/server/api"
)

// ListPacks handles GET /packs.
func (s *Server) ListPacks(c *gin.Context) {
	packs, err := s.Purchases.ListPacks(c.Request.Context())
	if err != nil {
		RespondWithError(c, err)
		return
	}
	body := make([]api.Pack, len(packs))
	for index, pack := range packs {
		body[index] = api.Pack{ID: pack.ID, Seconds: pack.Seconds, PriceMinor: pack.PriceMinor, Currency: pack.Currency}
	}
	c.JSON(http.StatusOK, body)
}
