// Package clock provides the time that business rules use.
package clock

import "time"

// Clock returns the current time in UTC, truncated to Precision.
type Clock interface {
	Now() time.Time
}

// Precision is that of PostgreSQL's timestamptz, so that a time compares equal
// after it was stored and read.
const Precision = time.Microsecond

// System is the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time { return time.Now().UTC().Truncate(Precision) }

// Clamp truncates a time from a phone's clock to Precision, and limits it to the range from earliest to latest.
func Clamp(instant, earliest, latest time.Time) time.Time {
	switch instant = instant.Truncate(Precision); {
	case instant.Before(earliest):
		return earliest
	case instant.After(latest):
		return latest
	default:
		return instant
	}
}
