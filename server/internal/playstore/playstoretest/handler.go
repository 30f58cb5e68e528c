package playstoretest

import (
	"cmp"
	"encoding/json"
	"net/http"
	"strings"

	"github.com/golang-jwt/jwt/v5"
)

const (
	accessToken     = "mock-access-token"
	applicationPath = "/androidpublisher/v3/applications/{package}"
	// An order's id is this prefix plus its purchase token.
	orderIDPrefix = "GPA."
	consumeSuffix = ":consume"
)

type jsonObject = map[string]any

type purchaseHandler func(writer http.ResponseWriter, request *http.Request, purchase *Purchase)

func (s *Store) newHandler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", s.issueAccessToken)
	mux.Handle("GET "+applicationPath+"/purchases/productsv2/tokens/{id}", s.withPurchase(getProductPurchase))
	mux.Handle("POST "+applicationPath+"/purchases/products/{product}/tokens/{id}", s.withPurchase(consumePurchase))
	mux.Handle("GET "+applicationPath+"/orders/{id}", s.withPurchase(getOrder))
	return mux
}

func (s *Store) issueAccessToken(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(request.PostFormValue("assertion"), claims,
		func(*jwt.Token) (any, error) { return s.publicKey, nil },
		jwt.WithValidMethods([]string{"RS256"}), jwt.WithAudience("http://"+request.Host+"/token"))
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		writeJSON(writer, http.StatusBadRequest, jsonObject{"error": "invalid_grant"})
		return
	}
	writeJSON(writer, http.StatusOK, jsonObject{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600})
}

func (s *Store) withPurchase(handle purchaseHandler) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		token := strings.TrimSuffix(strings.TrimPrefix(request.PathValue("id"), orderIDPrefix), consumeSuffix)
		switch purchase := s.purchasesByToken[token]; {
		case s.outageStatusCode != 0:
			writeError(writer, s.outageStatusCode, "backendError")
		case request.Header.Get("Authorization") != "Bearer "+accessToken:
			writeError(writer, http.StatusUnauthorized, "authError")
		case request.PathValue("package") != packageName:
			writeError(writer, http.StatusNotFound, "applicationNotFound")
		case purchase == nil:
			writeError(writer, http.StatusBadRequest, "invalid")
		default:
			handle(writer, request, purchase)
		}
	}
}

func getProductPurchase(writer http.ResponseWriter, request *http.Request, purchase *Purchase) {
	quantity := cmp.Or(purchase.Quantity, 1)
	offer := jsonObject{
		"quantity":           quantity,
		"refundableQuantity": quantity - purchase.RefundedQuantity,
		"consumptionState":   "CONSUMPTION_STATE_YET_TO_BE_CONSUMED",
	}
	if purchase.IsConsumed {
		offer["consumptionState"] = "CONSUMPTION_STATE_CONSUMED"
	}
	body := jsonObject{
		"orderId":              orderIDPrefix + request.PathValue("id"),
		"purchaseStateContext": jsonObject{"purchaseState": cmp.Or(purchase.State, StatePurchased)},
		"productLineItem":      []jsonObject{{"productId": purchase.ProductID, "productOfferDetails": offer}},
	}
	if purchase.IsTest {
		body["testPurchaseContext"] = jsonObject{"fopType": "TEST"}
	}
	writeJSON(writer, http.StatusOK, body)
}

func consumePurchase(writer http.ResponseWriter, request *http.Request, purchase *Purchase) {
	switch {
	case !strings.HasSuffix(request.PathValue("id"), consumeSuffix):
		http.NotFound(writer, request)
	case request.PathValue("product") != purchase.ProductID:
		writeError(writer, http.StatusBadRequest, "purchaseTokenDoesNotMatchProductId")
	case purchase.IsConsumed || cmp.Or(purchase.State, StatePurchased) != StatePurchased:
		writeError(writer, http.StatusBadRequest, "invalidPurchaseState")
	default:
		purchase.IsConsumed = true
		writer.WriteHeader(http.StatusNoContent)
	}
}

func getOrder(writer http.ResponseWriter, _ *http.Request, purchase *Purchase) {
	if purchase.OrderTotal == nil {
		writeError(writer, http.StatusUnauthorized, "permissionDenied")
		return
	}
	writeJSON(writer, http.StatusOK, jsonObject{"total": purchase.OrderTotal})
}

func writeError(writer http.ResponseWriter, statusCode int, reason string) {
	writeJSON(writer, statusCode, jsonObject{"error": jsonObject{
		"code": statusCode, "message": http.StatusText(statusCode), "errors": []jsonObject{{"reason": reason}},
	}})
}

func writeJSON(writer http.ResponseWriter, statusCode int, body jsonObject) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(statusCode)
	json.NewEncoder(writer).Encode(body)
}
