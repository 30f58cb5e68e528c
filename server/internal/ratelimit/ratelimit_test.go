package ratelimit

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/apperror"
)

func TestTakeTokenSucceedsAgainAfterRetryAfter(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewLimiter("requests", 2, time.Minute)
		require.NoError(t, limiter.TakeToken("a"))
		require.NoError(t, limiter.TakeToken("a"))
		var limitError *apperror.Error
		require.ErrorAs(t, limiter.TakeToken("a"), &limitError)

		time.Sleep(limitError.RetryAfter) // Advances synctest's fake clock.

		assert.Equal(t, 30*time.Second, limitError.RetryAfter)
		assert.NoError(t, limiter.TakeToken("a"))
	})
}

func TestTakeTokenEvictsIdleKeys(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewLimiter("requests", 2, time.Minute)
		require.NoError(t, limiter.TakeToken("idle"))

		time.Sleep(time.Minute)
		require.NoError(t, limiter.TakeToken("active"))

		assert.NotContains(t, limiter.buckets, "idle")
	})
}
