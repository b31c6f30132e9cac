package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// startFailureWindow is the period within which two testers' reports suggest a misconfigured track.
const startFailureWindow = 72 * time.Hour

// PauseAssignment applies a newly stored session_failed report, in any state of
// the assignment. The first one pauses the opt-in and inactivity deadlines. A
// report exempts the tester from the completion rate's opt-in rule, and makes
// leaving free once a second tester reports too. It returns NotFound if id is unknown.
func PauseAssignment(ctx context.Context, tx *database.Tx, now time.Time, id uuid.UUID) error {
	assignment, err := LockAssignment(ctx, tx, id)
	if err != nil {
		return err
	}
	if err := warnOfMisconfiguredTrack(ctx, tx, now, assignment); err != nil {
		return err
	}
	assignment.StartFailureCount++
	assignment.StartFailureReportedAt = &now
	if assignment.IsOpen() && assignment.PausedUntil == nil {
		if err := startPause(ctx, tx, now, assignment); err != nil {
			return err
		}
	}
	return saveAssignment(ctx, tx, now, assignment)
}

// ConfirmStartFailure records that a moderator found a session_failed report of
// the assignment true, which makes leaving free.
func ConfirmStartFailure(ctx context.Context, tx *database.Tx, now time.Time, id uuid.UUID) error {
	return updateAssignments(ctx, tx, []uuid.UUID{id}, func(assignment *Assignment) error {
		assignment.IsStartFailureConfirmed = true
		return saveAssignment(ctx, tx, now, assignment)
	})
}

// InvalidateStartFailure withdraws the effects of one session_failed report
// that a moderator found invalid. A running pause continues, because the tester
// has been shown its deadlines.
func InvalidateStartFailure(ctx context.Context, tx *database.Tx, now time.Time, id uuid.UUID) error {
	return updateAssignments(ctx, tx, []uuid.UUID{id}, func(assignment *Assignment) error {
		assignment.StartFailureCount = max(assignment.StartFailureCount-1, 0)
		return saveAssignment(ctx, tx, now, assignment)
	})
}

// startPause postpones the stored deadlines. That of the inactive flag follows from PausedUntil.
func startPause(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	assignment.PausedAt, assignment.PausedUntil = &now, new(now.Add(pauseDuration))
	assignment.OptInDeadlineAt = assignment.OptInDeadlineAt.Add(pauseDuration)
	if assignment.isFlaggedFor(db.FlagReasonInactive) {
		return setFlagDropTime(ctx, tx, assignment, assignment.FlagDropAt.Add(pauseDuration))
	}
	return nil
}

// endPause ends the pause at a counted Session, unless that was opened before the report.
func (a *Assignment) endPause(openedAt time.Time) {
	if a.isWithinPause(openedAt) {
		a.PausedUntil = &openedAt
	}
}

func (a *Assignment) isWithinPause(instant time.Time) bool {
	return a.isPausedByReport(instant) && !instant.Before(*a.PausedAt)
}

// isDayPaused reports whether any part of the tester's calendar day lies within
// the pause or a suspension of the owner.
func (a *Assignment) isDayPaused(day time.Time) bool {
	for _, period := range a.OwnerSuspensionPeriods {
		hasEnded := period.UpperType != pgtype.Unbounded && day.After(a.GetTesterDay(period.Upper.Time))
		if !hasEnded && !day.Before(a.GetTesterDay(period.Lower.Time)) {
			return true
		}
	}
	return a.PausedAt != nil && !day.Before(a.GetTesterDay(*a.PausedAt)) && !day.After(a.GetTesterDay(*a.PausedUntil))
}

// warnOfMisconfiguredTrack tells the owner if the assignment's tester is the
// second to report within startFailureWindow.
func warnOfMisconfiguredTrack(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	since := now.Add(-startFailureWindow)
	if assignment.StartFailureCount > 0 && assignment.StartFailureReportedAt.After(since) {
		return nil
	}
	otherReporterCount, err := tx.CountOtherStartFailureReporters(ctx, db.CountOtherStartFailureReportersParams{
		AppID: assignment.AppID, TesterID: assignment.TesterID, Since: since,
	})
	if err != nil || otherReporterCount != 1 {
		return err
	}
	return notification.Send(tx, now, notification.Message{
		MemberID: assignment.OwnerID, Type: notification.TypeTrackMisconfigured, AppID: assignment.AppID,
	})
}

// restartDeadlines gives the tester a full period for each deadline, after a
// time in which they could not test. The caller saves the assignment.
func restartDeadlines(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	assignment.OptInDeadlineAt = getLaterTime(assignment.OptInDeadlineAt, now.Add(optInPeriod))
	assignment.MissedDaysResetAt = &now
	if assignment.isFlaggedFor(db.FlagReasonInactive) {
		return setFlagDropTime(ctx, tx, assignment, getLaterTime(*assignment.FlagDropAt, now.Add(flagGracePeriod)))
	}
	return nil
}
