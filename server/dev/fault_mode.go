package main

import (
	"io"
	"net/http"
	"slices"
	"sync"

	"github.com/gin-gonic/gin"

	"twofold/server/dev/fakespeech"
	"twofold/server/internal/apperror"
	"twofold/server/internal/httpapi"
)

const (
	faultModeNone                = "none"
	faultModeInsufficientBalance = "insufficient_balance"
)

var faultModes = []string{
	faultModeNone,
	fakespeech.FaultModeTimeout,
	fakespeech.FaultModeRefusal,
	faultModeInsufficientBalance,
	fakespeech.FaultModeSynthesisFailure,
}

type faultModeBody struct {
	FaultMode string `json:"faultMode"`
}

// faultModeHandlers keep one mode per account, so that parallel tests do not affect each other.
type faultModeHandlers struct {
	modesByAccountID sync.Map
}

func (h *faultModeHandlers) getFaultMode(c *gin.Context) {
	c.JSON(http.StatusOK, faultModeBody{FaultMode: h.findFaultMode(c)})
}

func (h *faultModeHandlers) putFaultMode(c *gin.Context) {
	var body faultModeBody
	if !httpapi.BindJSON(c, &body) {
		return
	}
	if !slices.Contains(faultModes, body.FaultMode) {
		httpapi.RespondWithError(c, apperror.New(apperror.CodeInvalidRequest,
			"faultMode must be one of %v, got %q", faultModes, body.FaultMode))
		return
	}
	h.modesByAccountID.Store(httpapi.GetRequestAccount(c).ID, body.FaultMode)
	c.JSON(http.StatusOK, body)
}

// applyFaultMode refuses a turn itself or passes the mode to the fake provider.
func (h *faultModeHandlers) applyFaultMode(c *gin.Context) {
	if c.FullPath() != httpapi.TurnPath {
		return
	}
	faultMode := h.findFaultMode(c)
	if faultMode == faultModeInsufficientBalance {
		// A real 402 follows the upload. A browser reports an earlier response as a network error.
		io.Copy(io.Discard, c.Request.Body)
		httpapi.RespondWithError(c, apperror.New(apperror.CodeInsufficientBalance, "faultMode is %s", faultMode))
		return
	}
	ctx := fakespeech.WithAccountKey(c.Request.Context(), httpapi.GetRequestAccount(c).SupportID)
	c.Request = c.Request.WithContext(fakespeech.WithFaultMode(ctx, faultMode))
}

func (h *faultModeHandlers) findFaultMode(c *gin.Context) string {
	if faultMode, exists := h.modesByAccountID.Load(httpapi.GetRequestAccount(c).ID); exists {
		return faultMode.(string)
	}
	return faultModeNone
}
