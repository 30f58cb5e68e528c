package turn_test

import (
	"io/fs"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/apperror"
	"twofold/server/internal/speech/speechtest"
)

func TestCancelTurnRefundsASettledTurnOnce(t *testing.T) {
	f := newFixture(t)
	request := f.newTextRequest()
	f.runTurn(request)

	firstBalance := f.cancelTurn(request.ID)
	secondBalance := f.cancelTurn(request.ID)

	assert.Equal(t, initialBalanceSec, firstBalance.Sec)
	assert.Equal(t, firstBalance, secondBalance)
}

func TestCancelTurnPublishesTheRefund(t *testing.T) {
	f := newFixture(t)
	request := f.newTextRequest()
	f.runTurn(request)

	f.cancelTurn(request.ID)

	assert.Equal(t, []int{initialBalanceSec - textChargeSec, initialBalanceSec}, f.events.ListBalancesSec(f.owner.ID))
}

func TestCancelTurnRefundsOnlyTheRemainderAfterAFailedSynthesis(t *testing.T) {
	f := newFixture(t)
	f.provider.QueueFaults(speechtest.Synthesis, quotaFault)
	turnID := f.runTurnWithSynthesis()

	balance := f.cancelTurn(turnID)

	assert.Equal(t, initialBalanceSec, balance.Sec)
}

func TestCancelTurnDeletesTheAudio(t *testing.T) {
	f := newFixture(t)
	turnID := f.runTurnWithSynthesis()

	f.cancelTurn(turnID)

	_, err := f.audioStore.Read(turnID)
	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestCancelTurnBlocksALaterUpload(t *testing.T) {
	f := newFixture(t)
	request := f.newTextRequest()
	f.cancelTurn(request.ID)

	_, err := f.service.RunTurn(t.Context(), request)

	assert.Equal(t, apperror.CodeTurnCancelled, apperror.GetCode(err))
	assert.Equal(t, initialBalanceSec, f.getBalanceSec())
	assert.Empty(t, f.provider.Requests(speechtest.Transcription))
}

func TestCancelTurnAbortsTheProviderCall(t *testing.T) {
	f := newFixture(t)
	request := f.newTextRequest()
	_, turnErrors := f.startReservedTurn(t.Context(), request)

	f.cancelTurn(request.ID)

	assert.Equal(t, apperror.CodeTurnCancelled, apperror.GetCode(<-turnErrors))
	assert.Equal(t, initialBalanceSec, f.getBalanceSec())
}

func TestCancelTurnOnAnotherInstancePreventsSettling(t *testing.T) {
	f := newFixture(t)
	request := f.newTextRequest()
	gate, turnErrors := f.startReservedTurn(t.Context(), request)

	_, err := f.createService().CancelTurn(t.Context(), f.owner.ID, request.ID)
	gate.Release()

	require.NoError(t, err)
	assert.Equal(t, apperror.CodeTurnCancelled, apperror.GetCode(<-turnErrors))
	assert.Equal(t, initialBalanceSec, f.getBalanceSec())
}

func TestCancelRacingSettleRefundsExactlyOnce(t *testing.T) {
	f := newFixture(t)
	otherInstance := f.createService()

	for range 30 {
		request := f.newVoiceRequest()
		gate, turnErrors := f.startReservedTurn(t.Context(), request)

		gate.Release()
		_, err := otherInstance.CancelTurn(t.Context(), f.owner.ID, request.ID)

		require.NoError(t, err)
		if err := <-turnErrors; err != nil {
			require.Equal(t, apperror.CodeTurnCancelled, apperror.GetCode(err), err)
		}
		require.Equal(t, initialBalanceSec, f.getBalanceSec())
	}
}

func TestCancelRacingReserveLeavesNoCharge(t *testing.T) {
	f := newFixture(t)

	for range 30 {
		request := f.newTextRequest()
		var upload sync.WaitGroup

		upload.Go(func() {
			if _, err := f.service.RunTurn(t.Context(), request); err != nil {
				assert.Equal(t, apperror.CodeTurnCancelled, apperror.GetCode(err), err)
			}
		})
		f.cancelTurn(request.ID)
		upload.Wait()

		require.Equal(t, initialBalanceSec, f.getBalanceSec())
	}
}
