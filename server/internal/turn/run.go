package turn

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"twofold/server/internal/account"
	"twofold/server/internal/audio"
	"twofold/server/internal/language"
	"twofold/server/internal/logging"
	"twofold/server/internal/speech"
)

// Request is a validated upload.
type Request struct {
	ID               uuid.UUID
	AccountID        int64
	Recording        audio.Recording
	Source           language.Language
	Target           language.Language
	IsVoiceRequested bool
	SpeechMs         int
	RecentTurns      []speech.RecentTurn
}

func (r Request) needsSynthesis() bool {
	return r.IsVoiceRequested && r.Target.TTSAvailable
}

// Result is a settled turn.
type Result struct {
	SourceText     string
	TranslatedText string
	ChargedSec     int
	Balance        account.Balance
	// HasAudio is true if synthesis has started. DeliverAudio waits for it.
	HasAudio bool
}

// RunTurn reserves the charge, translates the recording and settles the charge. It returns before
// synthesis ends. A turn that fails, or whose ctx ends during a provider call, is refunded in full.
func (s *Service) RunTurn(ctx context.Context, request Request) (result Result, err error) {
	deadline := time.Now().Add(s.config.Timeout)
	charge := CalculateCharge(request)
	// A disconnect must not interrupt the commit, whose outcome would then be unknown.
	if err := s.reserveCharge(context.WithoutCancel(ctx), request, charge, deadline); err != nil {
		return Result{}, err
	}

	turnCtx := s.activeTurns.addTurn(ctx, request.ID)
	defer func() {
		if !result.HasAudio { // Otherwise runSynthesis removes it.
			s.activeTurns.removeTurn(request.ID)
		}
	}()
	providerCtx, abortProviderCall := context.WithDeadline(turnCtx, deadline)
	defer abortProviderCall()
	stopAbortOnDisconnect := context.AfterFunc(ctx, abortProviderCall)
	defer stopAbortOnDisconnect()

	result, err = s.translateAndSettle(providerCtx, request, charge)
	if result.HasAudio {
		go s.runSynthesis(turnCtx, request.ID, result.TranslatedText, request.Target)
	}
	return result, err
}

func (s *Service) translateAndSettle(ctx context.Context, request Request, charge Charge) (Result, error) {
	sourceText, translatedText, err := s.translateRecording(ctx, request)
	// The outcome is recorded even after a timeout or a disconnect.
	ctx = context.WithoutCancel(ctx)
	if err != nil {
		return Result{}, s.handleProviderFailure(ctx, request.ID, err)
	}
	balance, err := s.settleCharge(ctx, request)
	if err != nil {
		s.refundFailedTurn(ctx, request.ID, RefundReasonServerFault)
		return Result{}, err
	}
	s.publisher.PublishBalance(ctx, request.AccountID, balance)
	return Result{
		SourceText:     sourceText,
		TranslatedText: translatedText,
		ChargedSec:     charge.TotalSec,
		Balance:        balance,
		HasAudio:       request.needsSynthesis(),
	}, nil
}

func (s *Service) translateRecording(ctx context.Context, request Request) (sourceText, translatedText string, err error) {
	endStage := logging.StartStage(ctx, "transcribe")
	sourceText, err = s.provider.Transcribe(ctx, request.Recording, request.Source)
	endStage()
	if err != nil {
		return "", "", fmt.Errorf("transcribe: %w", err)
	}
	if sourceText == "" {
		return "", "", errEmptyTranscript
	}

	endStage = logging.StartStage(ctx, "translate")
	translatedText, err = s.provider.Translate(ctx, speech.TranslationRequest{
		Text: sourceText, Source: request.Source, Target: request.Target, RecentTurns: request.RecentTurns,
	})
	endStage()
	if err != nil {
		return "", "", fmt.Errorf("translate: %w", err)
	}
	return sourceText, translatedText, nil
}
