package httpapi

import (
	"maps"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"dozen/server/internal/apperror"
	"dozen/server/internal/clock"
)

const (
	// WriteBurst is the number of writes that a member can send at once. It
	// exceeds a week's offline queue.
	WriteBurst = 600

	writeRefillInterval   = 500 * time.Millisecond
	limiterEvictionPeriod = time.Minute
)

// writeLimiter keeps a token bucket per member, in this instance's memory.
type writeLimiter struct {
	clock clock.Clock

	mutex          sync.Mutex
	buckets        map[uuid.UUID]*rate.Limiter
	nextEvictionAt time.Time
}

func newWriteLimiter(serverClock clock.Clock) *writeLimiter {
	return &writeLimiter{clock: serverClock, buckets: map[uuid.UUID]*rate.Limiter{}}
}

// countWrite takes a token from the member's bucket, or returns a rate limit error.
func (l *writeLimiter) countWrite(memberID uuid.UUID) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.clock.Now()

	if now.After(l.nextEvictionAt) {
		// A full bucket is equivalent to a new one.
		maps.DeleteFunc(l.buckets, func(_ uuid.UUID, bucket *rate.Limiter) bool {
			return bucket.TokensAt(now) >= WriteBurst
		})
		l.nextEvictionAt = now.Add(limiterEvictionPeriod)
	}

	bucket, ok := l.buckets[memberID]
	if !ok {
		bucket = rate.NewLimiter(rate.Every(writeRefillInterval), WriteBurst)
		l.buckets[memberID] = bucket
	}
	if !bucket.AllowN(now, 1) {
		return apperror.RateLimited(writeRefillInterval)
	}
	return nil
}
