package turn_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/speech/speechtest"
	"twofold/server/internal/turn"
)

func (f *fixture) refundExpiredTurns() {
	f.t.Helper()
	turnIDs, err := f.service.ListExpiredTurnIDs(f.t.Context())
	require.NoError(f.t, err)
	for _, turnID := range turnIDs {
		require.NoError(f.t, f.service.RefundExpiredTurn(f.t.Context(), turnID))
	}
}

func TestExpiryRefundsAnAbandonedReservationInFull(t *testing.T) {
	f := newFixture(t)
	f.startReservedTurn(t.Context(), f.newVoiceRequest())
	f.backdateTurns(time.Minute)

	f.refundExpiredTurns()

	assert.Equal(t, initialBalanceSec, f.getBalanceSec())
}

func TestExpiryRefundsTheSurchargeOfAnAbandonedSynthesis(t *testing.T) {
	f := newFixture(t)
	f.provider.HoldStage(speechtest.Synthesis)
	f.runTurn(f.newVoiceRequest())
	f.backdateTurns(time.Minute)

	f.refundExpiredTurns()

	assert.Equal(t, initialBalanceSec-textChargeSec, f.getBalanceSec())
}

func TestExpiryRefundsTheSurchargeOfUndeliveredAudioOnce(t *testing.T) {
	f := newFixture(t)
	turnID := f.runTurnWithSynthesis()
	f.backdateTurns(turn.AudioRetention)

	f.refundExpiredTurns()
	require.NoError(t, f.service.RefundExpiredTurn(t.Context(), turnID))

	assert.Equal(t, initialBalanceSec-textChargeSec, f.getBalanceSec())
}

func TestExpiryKeepsTheChargeOfDeliveredAudio(t *testing.T) {
	f := newFixture(t)
	turnID := f.runTurnWithSynthesis()
	_, err := f.service.DeliverAudio(t.Context(), f.owner.ID, turnID)
	require.NoError(t, err)
	f.backdateTurns(time.Hour)

	require.NoError(t, f.service.RefundExpiredTurn(t.Context(), turnID))

	assert.Equal(t, initialBalanceSec-voiceChargeSec, f.getBalanceSec())
}

func TestExpiryIgnoresARunningTurn(t *testing.T) {
	f := newFixture(t)
	request := f.newTextRequest()
	f.startReservedTurn(t.Context(), request)

	require.NoError(t, f.service.RefundExpiredTurn(t.Context(), request.ID))

	assert.Equal(t, turn.StateReserved, f.findTurn(request.ID).State)
}

func TestListExpiredTurnIDsOmitsFinishedTurns(t *testing.T) {
	f := newFixture(t)
	f.runTurn(f.newTextRequest())
	f.cancelTurn(f.runTurnWithSynthesis())
	f.backdateTurns(time.Hour)

	turnIDs, err := f.service.ListExpiredTurnIDs(t.Context())

	require.NoError(t, err)
	assert.Empty(t, turnIDs)
}
