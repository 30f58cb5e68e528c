package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"twofold/server/api"
)

// restoresPerAddressPerMinute complements the limit per account, which a new install id resets.
const restoresPerAddressPerMinute = 60

// CreateRecoveryCode handles POST /account/recovery-code.
func (s *Server) CreateRecoveryCode(c *gin.Context) {
	var body api.RecoveryCode
	if hasBody := c.Request.ContentLength != 0; hasBody && !BindJSON(c, &body) {
		return
	}
	code, err := s.Recovery.EnsureCode(c.Request.Context(), GetRequestAccount(c).ID, body.RecoveryCode)
	if err != nil {
		RespondWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.RecoveryCode{RecoveryCode: code})
}

// RestoreAccount handles POST /account/restore.
func (s *Server) RestoreAccount(c *gin.Context) {
	var body api.RecoveryCode
	if !BindJSON(c, &body) {
		return
	}
	if err := s.restoreLimiter.TakeToken(getClientAddress(c)); err != nil {
		RespondWithError(c, err)
		return
	}
	restored, err := s.Recovery.RestoreAccount(c.Request.Context(), GetRequestAccount(c).ID, body.RecoveryCode)
	if err != nil {
		RespondWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, toAPIAccount(restored))
}
