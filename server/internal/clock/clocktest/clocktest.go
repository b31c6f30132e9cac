// Package clocktest provides adjustable clocks for tests and the dev entry.
package clocktest

import (
	"sync/atomic"
	"time"

	"dozen/server/internal/clock"
)

// MaxStep is the most that AdvanceInSteps moves a clock between two calls of
// its callback.
const MaxStep = time.Hour

// Clock is a base clock plus an offset. It is safe for concurrent use.
type Clock struct {
	base   clock.Clock
	offset atomic.Int64
}

type fixedClock time.Time

func (c fixedClock) Now() time.Time { return time.Time(c) }

// NewFrozen returns a clock that stays at start until it is advanced.
func NewFrozen(start time.Time) *Clock {
	return &Clock{base: fixedClock(start.UTC())}
}

// NewRunning returns a clock that follows the system clock, offset ahead of it.
func NewRunning(offset time.Duration) *Clock {
	running := &Clock{base: clock.System{}}
	running.Advance(offset)
	return running
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time { return c.base.Now().Add(c.Offset()).Truncate(clock.Precision) }

// Offset returns the total duration by which the clock was advanced.
func (c *Clock) Offset() time.Duration { return time.Duration(c.offset.Load()) }

// Advance adds duration to the offset.
func (c *Clock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }

// AdvanceInSteps advances by duration in steps of at most MaxStep, and calls
// afterStep after each, at least once. It stops at the first error.
func (c *Clock) AdvanceInSteps(duration time.Duration, afterStep func() error) error {
	for remaining := duration; ; {
		step := min(remaining, MaxStep)
		c.Advance(step)
		remaining -= step
		if err := afterStep(); err != nil || remaining == 0 {
			return err
		}
	}
}
