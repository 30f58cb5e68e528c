package turn_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/apperror"
	"twofold/server/internal/speech/speechtest"
	"twofold/server/internal/turn"
)

func limitRefundsToTwoTurns(config *turn.Config) {
	config.DailyRefundLimitSec = 2 * textChargeSec
}

func (f *fixture) runAndCancelTurns(turnCount int) {
	f.t.Helper()
	for range turnCount {
		request := f.newTextRequest()
		f.runTurn(request)
		f.cancelTurn(request.ID)
	}
}

func TestRefundLimitRefusesNewTurnsUncharged(t *testing.T) {
	f := newFixture(t, limitRefundsToTwoTurns)
	f.runAndCancelTurns(2)

	_, err := f.service.RunTurn(t.Context(), f.newTextRequest())

	assert.Equal(t, apperror.CodeRefundLimitReached, apperror.GetCode(err))
	assert.Equal(t, initialBalanceSec, f.getBalanceSec())
}

func TestRefundLimitNotifiesTheOperator(t *testing.T) {
	f := newFixture(t, limitRefundsToTwoTurns)
	f.runAndCancelTurns(2)

	_, err := f.service.RunTurn(t.Context(), f.newTextRequest())

	require.Error(t, err)
	assert.Equal(t, []string{"throttled " + f.owner.SupportID}, f.spy.listNotices())
}

func TestRefundLimitReportsWhenItEnds(t *testing.T) {
	f := newFixture(t, limitRefundsToTwoTurns)
	f.runAndCancelTurns(1)
	f.backdateTurns(20 * time.Hour)
	f.runAndCancelTurns(1)

	_, err := f.service.RunTurn(t.Context(), f.newTextRequest())

	var limitError *apperror.Error
	require.ErrorAs(t, err, &limitError)
	assert.Equal(t, 4*time.Hour, limitError.RetryAfter.Round(time.Hour))
}

func TestRefundLimitEndsAfter24Hours(t *testing.T) {
	f := newFixture(t, limitRefundsToTwoTurns)
	f.runAndCancelTurns(2)
	f.backdateTurns(24 * time.Hour)

	_, err := f.service.RunTurn(t.Context(), f.newTextRequest())

	assert.NoError(t, err)
}

func TestRefundLimitExcludesProviderFaults(t *testing.T) {
	f := newFixture(t, limitRefundsToTwoTurns)
	for range 3 {
		f.provider.QueueFaults(speechtest.Transcription, quotaFault)
		request := f.newTextRequest()
		_, err := f.service.RunTurn(t.Context(), request)
		require.Error(t, err)
		f.cancelTurn(request.ID) // The app cancels every attempt that did not return 200.
	}

	_, err := f.service.RunTurn(t.Context(), f.newTextRequest())

	assert.NoError(t, err)
}

func TestRefundLimitDoesNotBlockACancel(t *testing.T) {
	f := newFixture(t, limitRefundsToTwoTurns)
	request := f.newTextRequest()
	f.runTurn(request)
	f.runAndCancelTurns(2)

	balance := f.cancelTurn(request.ID)

	assert.Equal(t, initialBalanceSec, balance.Sec)
}
