package turn_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/apperror"
	"twofold/server/internal/speech/speechtest"
	"twofold/server/internal/turn"
)

func TestFailedSynthesisRefundsOnlyTheSurcharge(t *testing.T) {
	f := newFixture(t)
	f.provider.QueueFaults(speechtest.Synthesis, serverFault, serverFault)

	actual := f.findTurn(f.runTurnWithSynthesis())

	assert.Equal(t, turn.StateSettled, actual.State)
	assert.Equal(t, turn.AudioStateFailed, actual.AudioState)
	assert.Equal(t, initialBalanceSec-textChargeSec, f.getBalanceSec())
}

func TestFailedSynthesisKeepsAChargeThatHasNoSurcharge(t *testing.T) {
	f := newFixture(t)
	f.provider.QueueFaults(speechtest.Synthesis, quotaFault)
	request := f.newVoiceRequest()
	request.SpeechMs = 4100 // 5 s with or without synthesis.
	f.runTurn(request)

	_, err := f.service.DeliverAudio(t.Context(), f.owner.ID, request.ID)

	assert.Equal(t, apperror.CodeAudioUnavailable, apperror.GetCode(err))
	assert.Equal(t, initialBalanceSec-5, f.getBalanceSec())
}

func TestSynthesisTimeoutRefundsTheSurcharge(t *testing.T) {
	f := newFixture(t, func(config *turn.Config) { config.SynthesisTimeout = 50 * time.Millisecond })
	f.provider.HoldStage(speechtest.Synthesis)

	f.runTurnWithSynthesis()

	assert.Equal(t, initialBalanceSec-textChargeSec, f.getBalanceSec())
}

func TestSynthesisContinuesAfterTheRequestEnds(t *testing.T) {
	f := newFixture(t)
	gate := f.provider.HoldStage(speechtest.Synthesis)
	request := f.newVoiceRequest()
	ctx, endRequest := context.WithCancel(t.Context())
	_, err := f.service.RunTurn(ctx, request)

	endRequest()
	gate.Release()
	f.service.Drain(t.Context())

	require.NoError(t, err)
	assert.Equal(t, turn.AudioStateReady, f.findTurn(request.ID).AudioState)
}

func TestDrainRefundsTheSynthesisThatItAborts(t *testing.T) {
	f := newFixture(t, func(config *turn.Config) { config.SynthesisTimeout = time.Hour })
	f.provider.HoldStage(speechtest.Synthesis)
	f.runTurn(f.newVoiceRequest())
	endedCtx, cancel := context.WithCancel(t.Context())
	cancel()

	f.service.Drain(endedCtx)

	assert.Equal(t, initialBalanceSec-textChargeSec, f.getBalanceSec())
}
