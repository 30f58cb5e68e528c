package turn

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"github.com/google/uuid"

	"twofold/server/internal/apperror"
)

// synthesisPollInterval applies only while another instance runs the synthesis.
const synthesisPollInterval = 100 * time.Millisecond

// DeliverAudio waits for synthesis, records the delivery and returns MP3 audio. It can be repeated
// for AudioRetention. When it returns audio_unavailable for audio that was never delivered, the
// surcharge is already refunded.
func (s *Service) DeliverAudio(ctx context.Context, accountID int64, turnID uuid.UUID) ([]byte, error) {
	current, err := s.waitForSynthesis(ctx, accountID, turnID)
	if err != nil {
		return nil, err
	}
	if current.isExpired() {
		return nil, s.refundUnavailableAudio(ctx, turnID, RefundReasonExpired)
	}
	if current.State != StateSettled || current.AudioState == AudioStateNone || current.AudioState == AudioStateFailed {
		return nil, newAudioUnavailableError(turnID)
	}

	audioData, err := s.audioStore.Read(turnID)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, s.refundUnavailableAudio(ctx, turnID, RefundReasonAudioFailed)
	}
	if err != nil {
		return nil, err
	}
	if err := s.markAudioDelivered(ctx, turnID); err != nil {
		return nil, err
	}
	return audioData, nil
}

// waitForSynthesis returns the turn once its audio is no longer pending or has expired.
func (s *Service) waitForSynthesis(ctx context.Context, accountID int64, turnID uuid.UUID) (Turn, error) {
	for {
		// Taken before the query, so that a synthesis that ends in between is not missed.
		synthesisDone := s.activeTurns.getDoneChannel(turnID)
		current, err := s.FindTurn(ctx, accountID, turnID)
		if err != nil || current.AudioState != AudioStatePending || current.isExpired() {
			return current, err
		}

		var nextPoll <-chan time.Time
		if synthesisDone == nil {
			nextPoll = time.After(synthesisPollInterval)
		}
		select {
		case <-synthesisDone:
		case <-nextPoll:
		case <-ctx.Done():
			return Turn{}, ctx.Err()
		}
	}
}

// markAudioDelivered returns audio_unavailable if a concurrent refund came first.
func (s *Service) markAudioDelivered(ctx context.Context, turnID uuid.UUID) error {
	update := s.db.WithContext(ctx).Model(&Turn{}).
		Where("id = ? AND audio_state IN ?", turnID, []AudioState{AudioStateReady, AudioStateDelivered}).
		Updates(map[string]any{"audio_state": AudioStateDelivered, "expires_at": nil})
	if update.Error != nil {
		return fmt.Errorf("record the audio delivery of turn %s: %w", turnID, update.Error)
	}
	if update.RowsAffected == 0 {
		return newAudioUnavailableError(turnID)
	}
	return nil
}

func (s *Service) refundUnavailableAudio(ctx context.Context, turnID uuid.UUID, reason RefundReason) error {
	if err := s.refundTurn(ctx, turnID, reason); err != nil {
		return err
	}
	return newAudioUnavailableError(turnID)
}

func newAudioUnavailableError(turnID uuid.UUID) error {
	return apperror.New(apperror.CodeAudioUnavailable, "the turn with id %s has no audio", turnID)
}
