package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"twofold/server/api"
	"twofold/server/internal/account"
)

// GetAccount handles GET /account.
func (s *Server) GetAccount(c *gin.Context) {
	c.JSON(http.StatusOK, toAPIAccount(GetRequestAccount(c)))
}

// ToAPIBalance converts a balance to its response form.
func ToAPIBalance(balance account.Balance) api.Balance {
	return api.Balance{BalanceSec: balance.Sec, BalanceVersion: balance.Version}
}

func toAPIAccount(source account.Account) api.Account {
	return api.Account{
		BalanceSec:     source.BalanceSec,
		BalanceVersion: source.BalanceVersion,
		SupportID:      source.SupportID,
		UpdatedAt:      source.UpdatedAt.UTC(),
	}
}
