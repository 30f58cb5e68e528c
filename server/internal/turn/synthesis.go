package turn

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"twofold/server/internal/language"
)

// runSynthesis is an active turn's last stage. A failure refunds the surcharge and keeps the text.
func (s *Service) runSynthesis(ctx context.Context, turnID uuid.UUID, text string, target language.Language) {
	defer s.activeTurns.removeTurn(turnID)

	startedAt := time.Now()
	err := s.synthesizeAndStore(ctx, turnID, text, target)
	slog.InfoContext(ctx, "synthesis ended",
		"turn_id", turnID, "synthesize_ms", time.Since(startedAt).Milliseconds(), "is_successful", err == nil)
	if err != nil {
		ctx = context.WithoutCancel(ctx)
		s.refundFailedTurn(ctx, turnID, RefundReasonAudioFailed)
		s.reportProviderError(ctx, turnID, err)
	}
}

func (s *Service) synthesizeAndStore(ctx context.Context, turnID uuid.UUID, text string, target language.Language) error {
	providerCtx, cancel := context.WithTimeout(ctx, s.config.SynthesisTimeout)
	defer cancel()
	audioData, err := s.provider.Synthesize(providerCtx, text, target)
	if err != nil {
		return fmt.Errorf("synthesize: %w", err)
	}
	if err := s.audioStore.Save(turnID, audioData); err != nil {
		return err
	}

	update := s.db.WithContext(ctx).Model(&Turn{}).
		Where("id = ? AND audio_state = ?", turnID, AudioStatePending).
		Updates(map[string]any{"audio_state": AudioStateReady, "expires_at": time.Now().Add(AudioRetention)})
	if update.RowsAffected == 0 {
		// The update failed, or the turn was refunded during synthesis.
		s.deleteAudio(ctx, turnID)
	}
	return update.Error
}

// deleteAudio only logs an error, because DeleteOldAudio removes what remains.
func (s *Service) deleteAudio(ctx context.Context, turnID uuid.UUID) {
	if err := s.audioStore.Delete(turnID); err != nil {
		slog.WarnContext(ctx, "audio deletion failed", "turn_id", turnID, "error", err)
	}
}
