package recovery_test

import (
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/apperror"
)

func TestRestoreAccount(t *testing.T) {
	t.Run("adds the balance to the target's and publishes both", func(t *testing.T) {
		f := newFixture(t)
		sourceID, code := f.createAccount(600)
		targetID, _ := f.createAccount(30)

		f.restoreAccount(targetID, code)

		assert.Equal(t, []int{0}, f.events.ListBalancesSec(sourceID))
		assert.Equal(t, []int{630}, f.events.ListBalancesSec(targetID))
	})

	t.Run("changes nothing when repeated", func(t *testing.T) {
		f := newFixture(t)
		_, code := f.createAccount(600)
		targetID, _ := f.createAccount(0)
		f.restoreAccount(targetID, code)

		assert.Equal(t, 600, f.restoreAccount(targetID, code))
		assert.Len(t, f.events.ListBalancesSec(targetID), 1)
	})

	t.Run("moves a balance to a second install and on to a third", func(t *testing.T) {
		f := newFixture(t)
		firstID, code := f.createAccount(600)
		secondID, _ := f.createAccount(0)
		thirdID, _ := f.createAccount(0)

		f.restoreAccount(secondID, code)
		f.restoreAccount(thirdID, code)

		assert.Equal(t, []int{0, 0, 600}, f.listBalancesSec(firstID, secondID, thirdID))
	})

	t.Run("accepts the code however it is typed", func(t *testing.T) {
		f := newFixture(t)
		_, code := f.createAccount(600)
		targetID, _ := f.createAccount(0)
		typedCode := strings.NewReplacer("-", " ", "0", "o", "1", "l").Replace(strings.ToLower(code)) + "\n"

		assert.Equal(t, 600, f.restoreAccount(targetID, typedCode))
	})

	t.Run("keeps every balance reachable by its code when restores race", func(t *testing.T) {
		f := newFixture(t)
		accountIDs, codes := make([]int64, 4), make([]string, 4)
		for index := range accountIDs {
			accountIDs[index], codes[index] = f.createAccount(100)
		}

		var restores sync.WaitGroup
		for _, targetID := range accountIDs {
			for _, code := range codes {
				restores.Go(func() { f.restoreAccount(targetID, code) })
			}
		}
		restores.Wait()
		for _, code := range codes {
			f.restoreAccount(accountIDs[0], code)
		}

		assert.Equal(t, []int{400, 0, 0, 0}, f.listBalancesSec(accountIDs...))
	})

	for name, code := range map[string]string{"an unknown code": unknownCode, "a short code": "4H8R-T2WC", "an empty code": ""} {
		t.Run("rejects "+name, func(t *testing.T) {
			f := newFixture(t)
			targetID, _ := f.createAccount(0)

			_, err := f.service.RestoreAccount(t.Context(), targetID, code)

			assert.Equal(t, apperror.CodeInvalidRecoveryCode, apperror.GetCode(err))
		})
	}

	t.Run("refuses the eleventh attempt, even with a valid code", func(t *testing.T) {
		f := newFixture(t)
		_, code := f.createAccount(600)
		targetID, _ := f.createAccount(0)
		for range 10 {
			_, err := f.service.RestoreAccount(t.Context(), targetID, unknownCode)
			require.Equal(t, apperror.CodeInvalidRecoveryCode, apperror.GetCode(err))
		}

		_, err := f.service.RestoreAccount(t.Context(), targetID, code)

		assert.Equal(t, apperror.CodeRateLimited, apperror.GetCode(err))
	})
}
