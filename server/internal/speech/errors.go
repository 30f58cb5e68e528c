package speech

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

// Every error from Client wraps one of these or the context's error. None holds conversation text.
var (
	ErrRefused          = errors.New("the speech provider refused the language or the content")
	ErrBadAudio         = errors.New("the speech provider could not decode the audio")
	ErrQuotaExhausted   = errors.New("the speech provider's quota is exhausted")
	ErrUnauthorized     = errors.New("the speech provider rejected the API key")
	ErrModelUnavailable = errors.New("the speech provider does not serve the model as configured")
	ErrUnavailable      = errors.New("the speech provider is unavailable")
)

var (
	quotaCodePattern = regexp.MustCompile(`^insufficient_quota$|^credit_balance_exhausted$|(spend|usage)_limit_exceeded$`)
	// Only a code of this shape is logged; anything else could quote the conversation.
	loggableCodePattern = regexp.MustCompile(`^[a-z0-9_]{1,64}$`)

	refusalCodes = []string{
		"invalid_language_format", "unsupported_language",
		"content_filter", "content_policy_violation", "invalid_prompt",
	}
)

// transientError is a failure that a second attempt may not repeat.
type transientError struct {
	cause      string
	retryAfter time.Duration
}

func (e *transientError) Error() string { return fmt.Sprintf("%v: %s", ErrUnavailable, e.cause) }
func (e *transientError) Unwrap() error { return ErrUnavailable }

// errorDetails omits the response's message, which can quote the request.
type errorDetails struct {
	Type  string `json:"type"`
	Param string `json:"param"`
	Code  string `json:"code"`
}

// convertErrorResponse maps a response with a status other than 200 to this package's errors.
func convertErrorResponse(path string, response *http.Response, body []byte) error {
	var envelope struct {
		Error errorDetails `json:"error"`
	}
	// Gateways send HTML and some servers a numeric code. Such fields stay empty and the status decides.
	_ = json.Unmarshal(body, &envelope)

	cause := fmt.Sprintf("status %d", response.StatusCode)
	if loggableCodePattern.MatchString(envelope.Error.Code) {
		cause += ", code " + envelope.Error.Code
	}
	if loggableCodePattern.MatchString(envelope.Error.Param) {
		cause += ", param " + envelope.Error.Param
	}
	if category := classifyError(path, response.StatusCode, envelope.Error); category != ErrUnavailable {
		return fmt.Errorf("%w: %s", category, cause)
	}
	retryAfterSec, _ := strconv.Atoi(response.Header.Get("Retry-After")) // 0 if absent.
	return &transientError{cause: cause, retryAfter: time.Duration(retryAfterSec) * time.Second}
}

func classifyError(path string, status int, details errorDetails) error {
	switch {
	case status == http.StatusUnauthorized, status == http.StatusForbidden:
		return ErrUnauthorized
	case status == http.StatusPaymentRequired, details.Type == "insufficient_quota", quotaCodePattern.MatchString(details.Code):
		return ErrQuotaExhausted
	case status == http.StatusTooManyRequests, status == http.StatusRequestTimeout, status >= http.StatusInternalServerError:
		return ErrUnavailable
	case status == http.StatusNotFound, status < http.StatusBadRequest, details.Param == "model", details.Code == "model_not_found":
		return ErrModelUnavailable
	case slices.Contains(refusalCodes, details.Code), strings.HasPrefix(details.Param, "language"):
		return ErrRefused
	case path != transcriptionPath:
		// The model rejects a configured parameter, such as the voice: only the operator can fix it.
		return ErrModelUnavailable
	case details.Code == "invalid_value" && details.Param == "":
		// This is how gpt-transcribe rejects a language.
		return ErrRefused
	default:
		return ErrBadAudio
	}
}
