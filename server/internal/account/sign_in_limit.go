package account

import (
	"cmp"
	"context"
	"slices"
	"time"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
)

// signInLimit allows maxCount events per subject in any period of length window.
type signInLimit struct {
	name     string
	maxCount int
	window   time.Duration
}

var (
	codesPerAddress     = signInLimit{name: "codes per address", maxCount: 5, window: time.Hour}
	codesPerClientIP    = signInLimit{name: "codes per client IP", maxCount: 100, window: time.Hour}
	failuresPerClientIP = signInLimit{name: "failures per client IP", maxCount: 100, window: time.Hour}
	failuresPerAddress  = signInLimit{name: "failures per address", maxCount: 20, window: 24 * time.Hour}
)

// signInCounter holds one subject's events within the window, oldest first.
type signInCounter struct {
	limit      signInLimit
	keyHash    []byte
	eventTimes []time.Time
}

// lockCounter returns the subject's counter, locked until tx ends.
func (s *Service) lockCounter(
	ctx context.Context, tx *database.Tx, now time.Time, limit signInLimit, subject string,
) (signInCounter, error) {
	keyHash := s.computeHash(limit.name, subject)
	eventTimes, err := tx.LockSignInCounter(ctx, db.LockSignInCounterParams{
		KeyHash: keyHash, ExpiresAt: now.Add(limit.window),
	})
	eventTimes = slices.DeleteFunc(eventTimes, func(eventTime time.Time) bool {
		return now.Sub(eventTime) >= limit.window
	})
	return signInCounter{limit: limit, keyHash: keyHash, eventTimes: eventTimes}, err
}

// checkLimit returns a rate limit error if one more event would exceed the limit.
func (c signInCounter) checkLimit(now time.Time) error {
	if len(c.eventTimes) >= c.limit.maxCount {
		return apperror.RateLimited(c.eventTimes[0].Add(c.limit.window).Sub(now))
	}
	return nil
}

func (c signInCounter) addEvent(ctx context.Context, tx *database.Tx, now time.Time) error {
	return tx.UpdateSignInCounter(ctx, db.UpdateSignInCounterParams{
		KeyHash: c.keyHash, EventTimes: append(slices.Clone(c.eventTimes), now),
	})
}

// countEvent adds an event for subject, or returns a rate limit error.
func (s *Service) countEvent(ctx context.Context, tx *database.Tx, now time.Time, limit signInLimit, subject string) error {
	counter, err := s.lockCounter(ctx, tx, now, limit, subject)
	if err != nil {
		return err
	}
	if err := counter.checkLimit(now); err != nil {
		return err
	}
	return counter.addEvent(ctx, tx, now)
}

// uncountEvent removes the subject's latest event.
func (s *Service) uncountEvent(ctx context.Context, tx *database.Tx, now time.Time, limit signInLimit, subject string) error {
	counter, err := s.lockCounter(ctx, tx, now, limit, subject)
	if err != nil || len(counter.eventTimes) == 0 {
		return err
	}
	return tx.UpdateSignInCounter(ctx, db.UpdateSignInCounterParams{
		KeyHash: counter.keyHash, EventTimes: counter.eventTimes[:len(counter.eventTimes)-1],
	})
}

// lockFailureCounters returns the counters of failed attempts from clientIP and
// for address, or a rate limit error if either is exhausted.
func (s *Service) lockFailureCounters(
	ctx context.Context, tx *database.Tx, now time.Time, clientIP, address string,
) (ipFailures, addressFailures signInCounter, err error) {
	if ipFailures, err = s.lockCounter(ctx, tx, now, failuresPerClientIP, clientIP); err != nil {
		return ipFailures, addressFailures, err
	}
	if addressFailures, err = s.lockCounter(ctx, tx, now, failuresPerAddress, address); err != nil {
		return ipFailures, addressFailures, err
	}
	return ipFailures, addressFailures, cmp.Or(addressFailures.checkLimit(now), ipFailures.checkLimit(now))
}
