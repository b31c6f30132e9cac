package exchange

import (
	"slices"
	"time"

	"dozen/server/internal/database/db"
)

// The functions of this file are pure: they read an Assignment and a time.

const (
	optInPeriod        = 72 * time.Hour
	optInReminderDelay = 24 * time.Hour
	// missedDayLimit is the number of missed days at which an assignment is flagged.
	missedDayLimit  = 2
	flagGracePeriod = 24 * time.Hour
	pauseDuration   = 72 * time.Hour
	// commitmentDuration is the most that a tester owes, whatever the app's status.
	commitmentDuration = 21 * dayDuration

	playInstallerPackageName = "com.android.vending"
)

// LeaveOutcome is the result of "Stop testing".
type LeaveOutcome string

// The values of LeaveOutcome.
const (
	LeaveOutcomePenalty    LeaveOutcome = "penalty"
	LeaveOutcomeFree       LeaveOutcome = "free"
	LeaveOutcomeCompletion LeaveOutcome = "completion"
)

// assignmentEvent is what happens at a deadline of an assignment.
type assignmentEvent int

const (
	eventCompletion assignmentEvent = iota
	eventOptInReminder
	eventOptInExpiry
	eventInactiveFlag
	eventFlagExpiry
)

type assignmentDeadline struct {
	event assignmentEvent
	dueAt time.Time
}

// testCounts is an assignment's contribution to its tester's completion rate.
type testCounts struct {
	completed, ended int32
}

// IsOpen reports whether the assignment is pending_optin, active or flagged.
func (a *Assignment) IsOpen() bool { return a.EndedAt == nil }

// GetTesterDay returns the tester's calendar day at instant, as its date at midnight UTC.
func (a *Assignment) GetTesterDay(instant time.Time) time.Time {
	return getCalendarDay(instant, a.location)
}

func (a *Assignment) isPending() bool { return a.State == db.AssignmentStatePendingOptin }

func (a *Assignment) isActive() bool { return a.State == db.AssignmentStateActive }

func (a *Assignment) isFlaggedFor(reason db.FlagReason) bool {
	return a.FlagReason != nil && *a.FlagReason == reason
}

func (a *Assignment) wasDroppedFor(reason db.DropReason) bool {
	return a.DropReason != nil && *a.DropReason == reason
}

// getNextDeadline returns the earliest deadline, and false if there is none.
// On a tie, completion comes first.
func (a *Assignment) getNextDeadline() (assignmentDeadline, bool) {
	var deadlines []assignmentDeadline
	add := func(event assignmentEvent, dueAt *time.Time) {
		if dueAt != nil {
			deadlines = append(deadlines, assignmentDeadline{event: event, dueAt: *dueAt})
		}
	}
	add(eventCompletion, a.getCompletionTime())
	add(eventOptInReminder, a.getOptInReminderTime())
	add(eventOptInExpiry, a.getOptInExpiryTime())
	add(eventInactiveFlag, a.getInactiveFlagTime())
	add(eventFlagExpiry, a.getFlagExpiryTime())
	if len(deadlines) == 0 {
		return assignmentDeadline{}, false
	}
	return slices.MinFunc(deadlines, func(first, second assignmentDeadline) int {
		return first.dueAt.Compare(second.dueAt)
	}), true
}

// getCompletionTime is when both the app's and the tester's own TestDuration have passed.
func (a *Assignment) getCompletionTime() *time.Time {
	if !a.isActive() || a.AppStatus != db.AppStatusCompleted || a.AppTestStartAt == nil {
		return nil
	}
	return new(getLaterTime(*a.JoinedAt, *a.AppTestStartAt).Add(TestDuration))
}

func (a *Assignment) getOptInExpiryTime() *time.Time {
	if !a.isPending() || a.IsOwnerSuspended {
		return nil
	}
	return new(a.OptInDeadlineAt)
}

// getOptInReminderTime is relative to the expiry, so that a pause moves both.
func (a *Assignment) getOptInReminderTime() *time.Time {
	expiresAt := a.getOptInExpiryTime()
	if expiresAt == nil || a.IsOptInReminderSent {
		return nil
	}
	return new(expiresAt.Add(optInReminderDelay - optInPeriod))
}

func (a *Assignment) getInactiveFlagTime() *time.Time {
	if !a.isActive() || a.IsOwnerSuspended {
		return nil
	}
	return new(a.getInactiveFlagTimeAfter(a.getLastExcusedDay()))
}

// getInactiveFlagTimeAfter returns when missedDayLimit whole days have followed day.
func (a *Assignment) getInactiveFlagTimeAfter(day time.Time) time.Time {
	return getDayStart(addDays(day, missedDayLimit+1), a.location)
}

func (a *Assignment) getFlagExpiryTime() *time.Time {
	if a.isFlaggedFor(db.FlagReasonInactive) && a.IsOwnerSuspended {
		return nil
	}
	return a.FlagDropAt
}

// getLastExcusedDay returns the latest day that is not missed. During a pause
// it is in the future. The last Session is also read in the tester's current
// zone, so that a move east does not turn its day into a missed one.
func (a *Assignment) getLastExcusedDay() time.Time {
	var lastDay time.Time
	if len(a.CountedDays) > 0 {
		lastDay = a.CountedDays[len(a.CountedDays)-1]
	}
	for _, instant := range []*time.Time{a.JoinedAt, a.LastSessionAt, a.MissedDaysResetAt, a.PausedUntil} {
		if instant != nil {
			lastDay = getLaterTime(lastDay, getCalendarDay(*instant, a.location))
		}
	}
	return lastDay
}

// countMissedDays never includes today. It stops growing when the assignment ends.
func (a *Assignment) countMissedDays(now time.Time) int {
	if a.JoinedAt == nil || a.IsOwnerSuspended {
		return 0
	}
	return max(countDaysBetween(a.getLastExcusedDay(), a.getLastDay(now))-1, 0)
}

// getLastDay returns today, or the day on which the assignment ended.
func (a *Assignment) getLastDay(now time.Time) time.Time {
	if a.EndedAt != nil {
		return getCalendarDay(*a.EndedAt, a.location)
	}
	return getCalendarDay(now, a.location)
}

func (a *Assignment) isDayCounted(day time.Time) bool {
	_, isFound := slices.BinarySearchFunc(a.CountedDays, day, time.Time.Compare)
	return isFound
}

// isPausedByReport reports whether instant lies before the end of the assignment's one pause.
func (a *Assignment) isPausedByReport(instant time.Time) bool {
	return a.PausedUntil != nil && instant.Before(*a.PausedUntil)
}

// hasTestedFor reports whether duration has passed between activation and instant.
func (a *Assignment) hasTestedFor(duration time.Duration, instant time.Time) bool {
	return a.JoinedAt != nil && !instant.Before(a.JoinedAt.Add(duration))
}

// isCompletedByFaultlessEnd reports whether an end that is not the tester's fault completes the assignment.
func (a *Assignment) isCompletedByFaultlessEnd(now time.Time) bool {
	return a.isActive() && a.hasTestedFor(TestDuration, now)
}

func (a *Assignment) getLeaveOutcome(now time.Time) LeaveOutcome {
	switch {
	case a.hasTestedFor(commitmentDuration, now), a.IsLeavingFree && a.isCompletedByFaultlessEnd(now):
		return LeaveOutcomeCompletion
	case a.IsLeavingFree:
		return LeaveOutcomeFree
	default:
		return LeaveOutcomePenalty
	}
}

func (a *Assignment) getTestCounts() testCounts {
	missedOptIn := a.wasDroppedFor(db.DropReasonOptInDeadline) && !a.External && a.StartFailureCount == 0
	switch {
	case a.State == db.AssignmentStateCompleted:
		return testCounts{completed: 1, ended: 1}
	case a.IsPenalized, missedOptIn:
		return testCounts{ended: 1}
	default:
		return testCounts{}
	}
}

// hasNonPlayInstaller is false while the installer is unknown.
func (a *Assignment) hasNonPlayInstaller() bool {
	return a.InstallerPackageName != nil && *a.InstallerPackageName != playInstallerPackageName
}
