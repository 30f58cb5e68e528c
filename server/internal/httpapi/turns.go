package httpapi

import (
	"bytes"
	"net/http"

	"github.com/gin-gonic/gin"

	"twofold/server/api"
)

// CreateTurn handles POST /turn.
func (s *Server) CreateTurn(c *gin.Context) {
	request, err := readTurnRequest(c)
	if err != nil {
		RespondWithError(c, err)
		return
	}
	result, err := s.Turns.RunTurn(c.Request.Context(), request)
	if err != nil {
		RespondWithError(c, err)
		return
	}
	response := api.TurnResult{
		SourceText:     result.SourceText,
		TranslatedText: result.TranslatedText,
		ChargedSec:     result.ChargedSec,
		BalanceSec:     result.Balance.Sec,
		BalanceVersion: result.Balance.Version,
	}
	if result.HasAudio {
		response.AudioURL = new("/turns/" + request.ID.String() + "/audio")
	}
	c.JSON(http.StatusOK, response)
}

// GetTurn handles GET /turns/{id}.
func (s *Server) GetTurn(c *gin.Context, id api.ResourceID) {
	found, err := s.Turns.FindTurn(c.Request.Context(), GetRequestAccount(c).ID, id)
	if err != nil {
		RespondWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.TurnStatus{
		State:      api.TurnStatusState(found.State),
		AudioState: api.TurnStatusAudioState(found.AudioState),
		ChargedSec: found.ChargedSec,
	})
}

// GetTurnAudio handles GET /turns/{id}/audio.
func (s *Server) GetTurnAudio(c *gin.Context, id api.ResourceID) {
	audioData, err := s.Turns.DeliverAudio(c.Request.Context(), GetRequestAccount(c).ID, id)
	if err != nil {
		RespondWithError(c, err)
		return
	}
	c.DataFromReader(http.StatusOK, int64(len(audioData)), "audio/mpeg", bytes.NewReader(audioData), nil)
}

// CancelTurn handles POST /turns/{id}/cancel.
func (s *Server) CancelTurn(c *gin.Context, id api.ResourceID) {
	balance, err := s.Turns.CancelTurn(c.Request.Context(), GetRequestAccount(c).ID, id)
	if err != nil {
		RespondWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, ToAPIBalance(balance))
}
