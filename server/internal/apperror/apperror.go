// Package apperror defines the errors that are reported to API clients.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Code is a value of ErrorCode in openapi.yaml.
type Code string

const (
	CodeInvalidRequest      Code = "invalid_request"
	CodeInvalidAudio        Code = "invalid_audio"
	CodeAudioTooLong        Code = "audio_too_long"
	CodeInvalidInstallID    Code = "invalid_install_id"
	CodeInsufficientBalance Code = "insufficient_balance"
	CodeSandboxLimitReached Code = "sandbox_limit_reached"
	CodeNotFound            Code = "not_found"
	CodeUploadTimeout       Code = "upload_timeout"
	CodeDuplicateTurn       Code = "duplicate_turn"
	CodeTurnCancelled       Code = "turn_cancelled"
	CodeReceiptAlreadyUsed  Code = "receipt_already_used"
	CodeAudioUnavailable    Code = "audio_unavailable"
	CodeRequestTooLarge     Code = "request_too_large"
	CodeNoSpeech            Code = "no_speech"
	CodeProviderRefused     Code = "provider_refused"
	CodeInvalidReceipt      Code = "invalid_receipt"
	CodeStoreNotConfigured  Code = "store_not_configured"
	CodeInvalidRecoveryCode Code = "invalid_recovery_code"
	CodeRateLimited         Code = "rate_limited"
	CodeRefundLimitReached  Code = "refund_limit_reached"
	CodeInternalError       Code = "internal_error"
	CodeProviderUnavailable Code = "provider_unavailable"
	CodeServiceUnavailable  Code = "service_unavailable"
	CodeProviderTimeout     Code = "provider_timeout"
)

// Error is a failure whose Code and Message are safe to send to the client.
type Error struct {
	Code    Code
	Message string
	// RetryAfter, if positive, is sent as the Retry-After header.
	RetryAfter time.Duration
}

// New returns an Error whose message is formatted as by fmt.Sprintf.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// WithRetryAfter returns a copy of the error with RetryAfter set.
func (e *Error) WithRetryAfter(retryAfter time.Duration) *Error {
	return &Error{Code: e.Code, Message: e.Message, RetryAfter: retryAfter}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// GetCode returns the code of the Error in err's chain, or "" if there is none.
func GetCode(err error) Code {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return ""
}
