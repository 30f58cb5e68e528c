package turn

import (
	"context"
	"errors"
	"log/slog"

	"github.com/google/uuid"

	"twofold/server/internal/apperror"
	"twofold/server/internal/speech"
)

var errEmptyTranscript = errors.New("the transcript is empty")

// operatorErrors fail every turn until the operator acts.
var operatorErrors = []error{speech.ErrQuotaExhausted, speech.ErrUnauthorized, speech.ErrModelUnavailable}

// handleProviderFailure refunds the turn and returns the error for the client.
func (s *Service) handleProviderFailure(ctx context.Context, turnID uuid.UUID, err error) error {
	reason, clientError := s.classifyProviderError(turnID, err)
	s.refundFailedTurn(ctx, turnID, reason)
	s.reportProviderError(ctx, turnID, err)
	return clientError
}

func (s *Service) classifyProviderError(turnID uuid.UUID, err error) (RefundReason, error) {
	switch {
	case errors.Is(err, context.Canceled):
		return RefundReasonCancelled, newCancelledError(turnID)
	case errors.Is(err, errEmptyTranscript):
		return RefundReasonUnusableInput, apperror.New(apperror.CodeNoSpeech, "audio contains no speech")
	case errors.Is(err, speech.ErrBadAudio):
		return RefundReasonUnusableInput, apperror.New(apperror.CodeInvalidAudio, "the speech provider could not decode audio")
	case errors.Is(err, speech.ErrRefused):
		return RefundReasonUnusableInput, apperror.New(apperror.CodeProviderRefused,
			"the speech provider refused the content of audio or the pair of sourceLang and targetLang")
	case errors.Is(err, context.DeadlineExceeded):
		return RefundReasonProviderFault, apperror.New(apperror.CodeProviderTimeout,
			"the speech provider did not answer within %s", s.config.Timeout)
	default:
		return RefundReasonProviderFault, apperror.New(apperror.CodeProviderUnavailable, "the speech provider is unavailable")
	}
}

func (s *Service) reportProviderError(ctx context.Context, turnID uuid.UUID, err error) {
	if errors.Is(err, context.Canceled) || errors.Is(err, errEmptyTranscript) {
		return
	}
	slog.WarnContext(ctx, "turn stage failed", "turn_id", turnID, "error", err)
	for _, operatorError := range operatorErrors {
		if errors.Is(err, operatorError) {
			s.notifier.NotifyProviderFailure(ctx, operatorError.Error())
		}
	}
}
