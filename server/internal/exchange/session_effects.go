package exchange

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// SessionCredits is what a counted Session earns.
const SessionCredits = 1

// applyInstalledSession activates, credits and resolves a flag as the new Session requires.
func applyInstalledSession(
	ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, session db.Session, location *time.Location,
) error {
	if assignment.isPending() && assignment.OptedInAt != nil {
		activatedAt := getLaterTime(*assignment.OptedInAt, getEarlierTime(session.OpenedAt, now))
		if err := activateAssignment(tx, now, assignment, activatedAt); err != nil {
			return err
		}
	}
	if err := recordInstalledSession(ctx, tx, now, assignment, session, location); err != nil {
		return err
	}
	if assignment.isFlagResolvedBy(session, now) {
		return resolveFlag(ctx, tx, now, assignment)
	}
	return saveAssignment(ctx, tx, now, assignment)
}

// isFlagResolvedBy expects that session is already recorded on the assignment.
func (a *Assignment) isFlagResolvedBy(session db.Session, now time.Time) bool {
	if a.isFlaggedFor(db.FlagReasonUninstalled) {
		return !session.OpenedAt.Before(*a.FlagDetectedAt)
	}
	return a.isFlaggedFor(db.FlagReasonInactive) && a.countMissedDays(now) < missedDayLimit
}

// countStoredSessions counts the Sessions that arrived while the assignment
// could not count them: before "I opted in" or after a drop. The caller saves it.
func countStoredSessions(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	sessions, err := tx.ListUncountedSessions(ctx, assignment.ID)
	if err != nil {
		return err
	}
	for _, session := range sessions {
		location, err := loadStoredTimeZone(session.TimeZone)
		if err != nil {
			return err
		}
		if !assignment.canCountSession(session.OpenedAt, location) {
			continue
		}
		rowCount, err := tx.CountSessionIfFirstOfDay(ctx, db.CountSessionIfFirstOfDayParams{TesterID: session.TesterID, ID: session.ID})
		if err != nil {
			return fmt.Errorf("count Session %s: %w", session.ID, err)
		}
		session.Counted = rowCount > 0
		if err := recordInstalledSession(ctx, tx, now, assignment, session, location); err != nil {
			return err
		}
	}
	return nil
}

// recordInstalledSession copies a stored Session onto its assignment, and pays
// for it if it is counted. The caller saves the assignment.
func recordInstalledSession(
	ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, session db.Session, location *time.Location,
) error {
	if assignment.LastSessionAt == nil || !session.OpenedAt.Before(*assignment.LastSessionAt) {
		assignment.LastSessionAt = &session.OpenedAt
		if err := recordInstalledCopy(ctx, tx, now, assignment, session); err != nil {
			return err
		}
	}
	// The day may have been counted under the tester's previous assignment on this app.
	if assignment.canCountSession(session.OpenedAt, location) {
		assignment.addCountedDay(session)
	}
	if !session.Counted {
		return nil
	}
	assignment.endPause(session.OpenedAt)
	tester := db.Member{ID: assignment.TesterID, TimeZone: assignment.TesterTimeZone}
	if err := RecordActivity(ctx, tx, now, tester, session.Day, 1, 0); err != nil {
		return fmt.Errorf("record the activity of Session %s: %w", session.ID, err)
	}
	return grantCredits(ctx, tx, now, assignment, db.CreditReasonTestDay, SessionCredits)
}

// addCountedDay keeps CountedDays sorted, and remembers the phone of the last one.
func (a *Assignment) addCountedDay(session db.Session) {
	index, isFound := slices.BinarySearchFunc(a.CountedDays, session.Day, time.Time.Compare)
	if isFound {
		return
	}
	if index == len(a.CountedDays) {
		a.LastAuthSessionID = &session.AuthSessionID
	}
	a.CountedDays = slices.Insert(a.CountedDays, index, session.Day)
}

// recordInstalledCopy keeps the version and the installer of the latest Session
// that knew them. It records the version of a copy from Play as a release, and
// tells both sides when the copy turns out not to be Play's.
func recordInstalledCopy(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, session db.Session) error {
	wasReported, previousVersionCode := assignment.hasNonPlayInstaller(), assignment.VersionCode
	assignment.VersionCode = cmp.Or(session.VersionCode, assignment.VersionCode)
	assignment.InstallerPackageName = cmp.Or(session.InstallerPackageName, assignment.InstallerPackageName)
	if !assignment.hasNonPlayInstaller() {
		if wasReported {
			// The version of the copy from another store was not recorded.
			previousVersionCode = nil
		}
		return recordRelease(ctx, tx, session, previousVersionCode)
	}
	if wasReported {
		return nil
	}
	if err := notifyTester(tx, now, assignment, notification.Message{Type: notification.TypeInstallerNotPlay}); err != nil {
		return err
	}
	return notifyOwner(tx, now, assignment, notification.Message{Type: notification.TypeTesterInstallerNotPlay})
}

// recordRelease skips the write if the Session has no version or has recordedVersionCode, as most do.
func recordRelease(ctx context.Context, tx *database.Tx, session db.Session, recordedVersionCode *int64) error {
	if session.VersionCode == nil || recordedVersionCode != nil && *recordedVersionCode == *session.VersionCode {
		return nil
	}
	return tx.RecordRelease(ctx, db.RecordReleaseParams{
		AppID: session.AppID, VersionCode: *session.VersionCode, FirstSeenAt: session.OpenedAt,
	})
}
