package turn_test

import (
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/account/accounttest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/speech/speechtest"
	"twofold/server/internal/turn"
)

func TestRunTurnSettlesTheCharge(t *testing.T) {
	f := newFixture(t)
	request := f.newTextRequest()

	result := f.runTurn(request)

	assert.Equal(t, textChargeSec, result.ChargedSec)
	assert.Equal(t, initialBalanceSec-textChargeSec, f.getBalanceSec())
	assert.Equal(t, turn.StateSettled, f.findTurn(request.ID).State)
}

func TestRunTurnPublishesTheBalanceOnlyAfterSettling(t *testing.T) {
	f := newFixture(t)
	gate, turnErrors := f.startReservedTurn(t.Context(), f.newTextRequest())
	require.Empty(t, f.events.ListBalancesSec(f.owner.ID))

	gate.Release()

	require.NoError(t, <-turnErrors)
	assert.Equal(t, []int{initialBalanceSec - textChargeSec}, f.events.ListBalancesSec(f.owner.ID))
}

func TestRunTurnHoldsNoConnectionDuringAProviderCall(t *testing.T) {
	f := newFixture(t)
	pool, err := f.db.DB()
	require.NoError(t, err)

	f.startReservedTurn(t.Context(), f.newTextRequest())

	assert.Zero(t, pool.Stats().InUse)
}

func TestRunTurnReturnsTextBeforeSynthesisEnds(t *testing.T) {
	f := newFixture(t)
	f.provider.HoldStage(speechtest.Synthesis)
	request := f.newVoiceRequest()

	result := f.runTurn(request)

	assert.Equal(t, speechtest.DefaultOutput.Translation, result.TranslatedText)
	assert.Equal(t, turn.AudioStatePending, f.findTurn(request.ID).AudioState)
}

func TestRunTurnFallsBackToTextForATargetWithoutSynthesis(t *testing.T) {
	f := newFixture(t)
	request := f.newVoiceRequest()
	request.Target = findLanguage(t, "bn")

	result := f.runTurn(request)

	assert.False(t, result.HasAudio)
	assert.Equal(t, turn.AudioStateNone, f.findTurn(request.ID).AudioState)
}

func TestRunTurnRefusesALowBalanceBeforeCallingTheProvider(t *testing.T) {
	f := newFixture(t)
	for name, testCase := range map[string]struct{ balanceSec, speechMs int }{
		"under the charge": {balanceSec: 6, speechMs: 7000},
		"under 5 s":        {balanceSec: 4, speechMs: 1000},
	} {
		t.Run(name, func(t *testing.T) {
			request := f.newTextRequest()
			request.AccountID = accounttest.Create(t, f.db, testCase.balanceSec).ID
			request.SpeechMs = testCase.speechMs

			_, err := f.service.RunTurn(t.Context(), request)

			assert.Equal(t, apperror.CodeInsufficientBalance, apperror.GetCode(err))
			assert.Equal(t, testCase.balanceSec, accounttest.GetBalanceSec(t, f.db, request.AccountID))
			assert.Empty(t, f.provider.Requests(speechtest.Transcription))
		})
	}
}

func TestRunTurnCanSpendTheWholeBalance(t *testing.T) {
	f := newFixture(t)
	f.owner = accounttest.Create(t, f.db, textChargeSec)

	f.runTurn(f.newTextRequest())

	assert.Zero(t, f.getBalanceSec())
}

func TestRunTurnRefusesARepeatedTurnID(t *testing.T) {
	f := newFixture(t)
	request := f.newTextRequest()
	f.runTurn(request)

	_, err := f.service.RunTurn(t.Context(), request)

	assert.Equal(t, apperror.CodeDuplicateTurn, apperror.GetCode(err))
	assert.Equal(t, initialBalanceSec-textChargeSec, f.getBalanceSec())
}

func TestConcurrentTurnsDoNotOverdrawTheBalance(t *testing.T) {
	f := newFixture(t)
	var settledCount atomic.Int64
	var turns sync.WaitGroup

	for range 100 {
		request := f.newTextRequest()
		turns.Go(func() {
			if _, err := f.service.RunTurn(t.Context(), request); err != nil {
				assert.Equal(t, apperror.CodeInsufficientBalance, apperror.GetCode(err), err)
			} else {
				settledCount.Add(1)
			}
		})
	}
	turns.Wait()

	assert.EqualValues(t, initialBalanceSec/textChargeSec, settledCount.Load())
	assert.Equal(t, initialBalanceSec%textChargeSec, f.getBalanceSec())
}
