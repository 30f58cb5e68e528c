// Package ratelimit limits requests per key with token buckets held in this process's memory.
package ratelimit

import (
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"twofold/server/internal/apperror"
)

// Limiter is safe for concurrent use.
type Limiter struct {
	subject      string
	requestCount int
	period       time.Duration

	mutex         sync.Mutex
	buckets       map[string]*rate.Limiter
	lastEvictedAt time.Time
}

// NewLimiter allows each key a burst of requestCount, refilled evenly over period. subject names
// what is counted in the error message, such as "requests per account".
func NewLimiter(subject string, requestCount int, period time.Duration) *Limiter {
	return &Limiter{
		subject:      subject,
		requestCount: requestCount,
		period:       period,
		buckets:      map[string]*rate.Limiter{},
	}
}

// TakeToken counts one request for key. Past the limit it returns a rate_limited error.
func (l *Limiter) TakeToken(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()

	now := time.Now()
	l.evictFullBuckets(now)
	refillInterval := l.period / time.Duration(l.requestCount)
	bucket, exists := l.buckets[key]
	if !exists {
		bucket = rate.NewLimiter(rate.Every(refillInterval), l.requestCount)
		l.buckets[key] = bucket
	}
	if bucket.AllowN(now, 1) {
		return nil
	}
	retryAfter := time.Duration((1 - bucket.TokensAt(now)) * float64(refillInterval))
	return apperror.New(apperror.CodeRateLimited, "the limit of %d %s in %s is reached",
		l.requestCount, l.subject, l.period).WithRetryAfter(max(retryAfter, time.Second))
}

// evictFullBuckets bounds memory use. A full bucket behaves like a new one.
func (l *Limiter) evictFullBuckets(now time.Time) {
	if now.Sub(l.lastEvictedAt) < l.period {
		return
	}
	l.lastEvictedAt = now
	maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.requestCount)
	})
}
