package turn_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/apperror"
	"twofold/server/internal/speech/speechtest"
	"twofold/server/internal/turn"
)

func TestDeliverAudioWaitsForSynthesis(t *testing.T) {
	for name, selectInstance := range map[string]func(*fixture) *turn.Service{
		"on the same instance": func(f *fixture) *turn.Service { return f.service },
		"on another instance":  func(f *fixture) *turn.Service { return f.createService() },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			gate := f.provider.HoldStage(speechtest.Synthesis)
			// Synthesis ends only after DeliverAudio has read the turn as pending.
			require.NoError(t, f.db.Callback().Query().After("gorm:query").Register("release_gate", func(query *gorm.DB) {
				if query.Statement.Table == "turns" {
					gate.Release()
				}
			}))
			request := f.newVoiceRequest()
			f.runTurn(request)

			audioData, err := selectInstance(f).DeliverAudio(t.Context(), f.owner.ID, request.ID)

			require.NoError(t, err)
			assert.Equal(t, speechtest.DefaultOutput.Audio, audioData)
			assert.Equal(t, turn.AudioStateDelivered, f.findTurn(request.ID).AudioState)
		})
	}
}

func TestDeliverAudioCanBeRepeated(t *testing.T) {
	f := newFixture(t)
	turnID := f.runTurnWithSynthesis()
	expected, err := f.service.DeliverAudio(t.Context(), f.owner.ID, turnID)
	require.NoError(t, err)

	actual, err := f.service.DeliverAudio(t.Context(), f.owner.ID, turnID)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestDeliverAudioRefundsTheSurchargeOfUnavailableAudio(t *testing.T) {
	for name, makeUnavailable := range map[string]func(*fixture, uuid.UUID){
		"missing file":  func(f *fixture, turnID uuid.UUID) { require.NoError(f.t, f.audioStore.Delete(turnID)) },
		"expired audio": func(f *fixture, _ uuid.UUID) { f.backdateTurns(turn.AudioRetention) },
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			turnID := f.runTurnWithSynthesis()
			makeUnavailable(f, turnID)

			_, err := f.service.DeliverAudio(t.Context(), f.owner.ID, turnID)

			assert.Equal(t, apperror.CodeAudioUnavailable, apperror.GetCode(err))
			assert.Equal(t, initialBalanceSec-textChargeSec, f.getBalanceSec())
		})
	}
}
