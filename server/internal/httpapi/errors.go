package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"twofold/server/api"
	"twofold/server/internal/apperror"
	"twofold/server/internal/database"
)

// statusClientClosedRequest, nginx's convention, appears only in the log.
const statusClientClosedRequest = 499

var statusByCode = map[apperror.Code]int{
	apperror.CodeInvalidRequest:      http.StatusBadRequest,
	apperror.CodeInvalidAudio:        http.StatusBadRequest,
	apperror.CodeAudioTooLong:        http.StatusBadRequest,
	apperror.CodeInvalidInstallID:    http.StatusUnauthorized,
	apperror.CodeInsufficientBalance: http.StatusPaymentRequired,
	apperror.CodeSandboxLimitReached: http.StatusForbidden,
	apperror.CodeNotFound:            http.StatusNotFound,
	apperror.CodeUploadTimeout:       http.StatusRequestTimeout,
	apperror.CodeDuplicateTurn:       http.StatusConflict,
	apperror.CodeTurnCancelled:       http.StatusConflict,
	apperror.CodeReceiptAlreadyUsed:  http.StatusConflict,
	apperror.CodeAudioUnavailable:    http.StatusGone,
	apperror.CodeRequestTooLarge:     http.StatusRequestEntityTooLarge,
	apperror.CodeNoSpeech:            http.StatusUnprocessableEntity,
	apperror.CodeProviderRefused:     http.StatusUnprocessableEntity,
	apperror.CodeInvalidReceipt:      http.StatusUnprocessableEntity,
	apperror.CodeStoreNotConfigured:  http.StatusUnprocessableEntity,
	apperror.CodeInvalidRecoveryCode: http.StatusUnprocessableEntity,
	apperror.CodeRateLimited:         http.StatusTooManyRequests,
	apperror.CodeRefundLimitReached:  http.StatusTooManyRequests,
	apperror.CodeInternalError:       http.StatusInternalServerError,
	apperror.CodeProviderUnavailable: http.StatusServiceUnavailable,
	apperror.CodeServiceUnavailable:  http.StatusServiceUnavailable,
	apperror.CodeProviderTimeout:     http.StatusGatewayTimeout,
}

type errorCodeKey struct{}

// RespondWithError maps err to a response and stops the handler chain. The details of an error
// other than an apperror.Error go only to the log.
func RespondWithError(c *gin.Context, err error) {
	ctx := c.Request.Context()
	clientError, isClientError := errors.AsType[*apperror.Error](err)
	if !isClientError {
		if errors.Is(ctx.Err(), context.Canceled) {
			c.AbortWithStatus(statusClientClosedRequest)
			return
		}
		slog.ErrorContext(ctx, "request failed", "error", err)
		clientError = convertInternalError(err)
	}

	if clientError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(clientError.RetryAfter.Seconds()))))
	}
	c.Set(errorCodeKey{}, clientError.Code)
	c.AbortWithStatusJSON(statusByCode[clientError.Code],
		api.Error{Code: api.ErrorCode(clientError.Code), Message: clientError.Message})
}

func convertInternalError(err error) *apperror.Error {
	if database.IsUnavailable(err) {
		return apperror.New(apperror.CodeServiceUnavailable, "the database is unavailable")
	}
	return apperror.New(apperror.CodeInternalError, "internal error; the %s header identifies its log entry", requestIDHeader)
}

func respondToPanic(c *gin.Context, recovered any) {
	RespondWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func respondToInvalidParameter(c *gin.Context, err error, _ int) {
	RespondWithError(c, apperror.New(apperror.CodeInvalidRequest, "%s", err))
}
