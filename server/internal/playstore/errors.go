package playstore

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"golang.org/x/oauth2"

	"twofold/server/internal/purchase"
)

// apiError is an error response in Google's JSON format.
type apiError struct {
	StatusCode int `json:"code"`
	Details    []struct {
		Reason string `json:"reason"`
	} `json:"errors"`
}

func (e *apiError) Error() string {
	return fmt.Sprintf("status %d, reason %q", e.StatusCode, e.getReason())
}

func (e *apiError) getReason() string {
	if len(e.Details) == 0 {
		return ""
	}
	return e.Details[0].Reason
}

// markAccessDenial wraps err in purchase.ErrAccessDenied if the configuration caused it.
func markAccessDenial(err error) error {
	if isAccessDenial(err) {
		return fmt.Errorf("%w: %w", purchase.ErrAccessDenied, err)
	}
	return err
}

func isAccessDenial(err error) bool {
	// The OAuth endpoint answers 400 invalid_grant to a revoked or unknown key.
	if tokenError, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		status := tokenError.Response.StatusCode
		return status == http.StatusBadRequest || status == http.StatusUnauthorized
	}
	response, ok := errors.AsType[*apiError](err)
	if !ok {
		return false
	}
	// applicationNotFound reports a wrong PLAY_STORE_PACKAGE_NAME, not a wrong token.
	status := response.StatusCode
	return status == http.StatusUnauthorized || status == http.StatusForbidden || response.getReason() == "applicationNotFound"
}

func isTokenRejection(err error) bool {
	response, ok := errors.AsType[*apiError](err)
	if !ok || isAccessDenial(err) {
		return false
	}
	status := response.StatusCode
	return status == http.StatusBadRequest || status == http.StatusNotFound || status == http.StatusGone
}

// removeURL keeps the purchase token, which is part of the request URL, out of the logs.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
