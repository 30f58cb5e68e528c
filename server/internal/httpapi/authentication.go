package httpapi

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"twofold/server/internal/account"
	"twofold/server/internal/apperror"
)

// InstallIDHeader carries an account's only credential. Its value is never logged.
const InstallIDHeader = "X-Install-Id"

type requestAccountKey struct{}

// GetRequestAccount returns the caller's account as it was when the request arrived.
func GetRequestAccount(c *gin.Context) account.Account {
	return c.MustGet(requestAccountKey{}).(account.Account)
}

// SetRequestAccount sets the value that GetRequestAccount returns.
func SetRequestAccount(c *gin.Context, caller account.Account) {
	c.Set(requestAccountKey{}, caller)
}

func (s *Server) authenticateRequest(c *gin.Context) {
	installID, isValid := parseUUID(c.GetHeader(InstallIDHeader))
	if !isValid {
		RespondWithError(c, apperror.New(apperror.CodeInvalidInstallID, "the %s header must be a UUID", InstallIDHeader))
		return
	}
	if err := s.accountLimiter.TakeToken(installID.String()); err != nil {
		RespondWithError(c, err)
		return
	}
	caller, err := account.FindOrCreate(c.Request.Context(), s.DB, installID)
	if err != nil {
		RespondWithError(c, err)
		return
	}
	SetRequestAccount(c, caller)
	// Caches do not know that the header is a credential, and would share responses between accounts.
	c.Header("Cache-Control", "no-store")
}

// parseUUID rejects the nil UUID, which all clients with a broken generator would share.
func parseUUID(text string) (uuid.UUID, bool) {
	parsed, err := uuid.Parse(text)
	return parsed, err == nil && parsed != uuid.Nil
}
