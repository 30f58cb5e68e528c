package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"twofold/server/api"
	"twofold/server/internal/apperror"
	"twofold/server/internal/purchase"
)

// CreatePurchase handles POST /purchases.
func (s *Server) CreatePurchase(c *gin.Context) {
	var body api.PurchaseRequest
	if !BindJSON(c, &body) {
		return
	}
	if err := validatePurchaseRequest(body); err != nil {
		RespondWithError(c, err)
		return
	}
	result, err := s.Purchases.SubmitReceipt(c.Request.Context(), GetRequestAccount(c).ID, purchase.Submission{
		Platform: purchase.Platform(body.BillingPlatform),
		Receipt:  body.Receipt,
		PackID:   body.PackID,
	})
	if err != nil {
		RespondWithError(c, err)
		return
	}
	// The generated api.PurchaseResult flattens the same two schemas.
	c.JSON(http.StatusOK, struct {
		api.Purchase
		api.Balance
	}{result.Purchase.ToAPI(), ToAPIBalance(result.Balance)})
}

// ListPurchases handles GET /purchases.
func (s *Server) ListPurchases(c *gin.Context) {
	purchases, err := s.Purchases.ListPurchases(c.Request.Context(), GetRequestAccount(c).ID)
	if err != nil {
		RespondWithError(c, err)
		return
	}
	body := make([]api.Purchase, len(purchases))
	for index, listed := range purchases {
		body[index] = listed.ToAPI()
	}
	c.JSON(http.StatusOK, body)
}

// GetPurchase handles GET /purchases/{id}.
func (s *Server) GetPurchase(c *gin.Context, id api.ResourceID) {
	found, err := s.Purchases.GetPurchase(c.Request.Context(), GetRequestAccount(c).ID, id)
	if err != nil {
		RespondWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, found.ToAPI())
}

func validatePurchaseRequest(body api.PurchaseRequest) error {
	switch {
	case !body.BillingPlatform.Valid():
		return apperror.New(apperror.CodeInvalidRequest, "billingPlatform must be app_store or play_store")
	case body.Receipt == "":
		return apperror.New(apperror.CodeInvalidRequest, "receipt is required")
	}
	return nil
}
