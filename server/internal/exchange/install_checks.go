package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/clock"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
)

// Phone identifies the sender of a Session or an installed check.
type Phone struct {
	MemberID      uuid.UUID
	AuthSessionID uuid.UUID
}

// InstallCheckResult says whether a phone found the app of one assignment.
type InstallCheckResult struct {
	AssignmentID uuid.UUID
	IsInstalled  bool
}

// RecordInstallChecks flags the assignments whose app was missing at checkedAt.
// A result is never a Session, so an installed one changes nothing. Results for
// unknown, ended or other testers' assignments are ignored.
func (s *Service) RecordInstallChecks(ctx context.Context, phone Phone, checkedAt time.Time, results []InstallCheckResult) error {
	var missingIDs []uuid.UUID
	for _, result := range results {
		if !result.IsInstalled {
			missingIDs = append(missingIDs, result.AssignmentID)
		}
	}
	if len(missingIDs) == 0 {
		return nil
	}
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		return updateAssignments(ctx, tx, missingIDs, func(assignment *Assignment) error {
			if assignment.TesterID != phone.MemberID {
				return nil
			}
			return applyMissingResult(ctx, tx, now, assignment, phone.AuthSessionID, checkedAt.Truncate(clock.Precision))
		})
	})
}

// applyMissingResult handles a check or a Session that found the app missing at checkedAt.
func applyMissingResult(
	ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, authSessionID uuid.UUID, checkedAt time.Time,
) error {
	if assignment.ignoresMissingResult(checkedAt) {
		return nil
	}
	if testingPhoneID := assignment.LastAuthSessionID; testingPhoneID != nil && *testingPhoneID != authSessionID {
		isSignedIn, err := tx.IsPhoneSignedIn(ctx, db.IsPhoneSignedInParams{AuthSessionID: *testingPhoneID, Now: now})
		if err != nil || isSignedIn {
			return err
		}
	}
	assignment.WasFoundMissing = true
	// An uninstalled flag replaces a paused inactive one, because a pause never delays the drop for an uninstall.
	if assignment.isActive() || assignment.isPausedByReport(now) {
		return raiseFlag(ctx, tx, now, assignment, db.FlagReasonUninstalled, getEarlierTime(checkedAt, now))
	}
	return saveAssignment(ctx, tx, now, assignment)
}

func (a *Assignment) ignoresMissingResult(checkedAt time.Time) bool {
	if !a.isActive() && !a.isFlaggedFor(db.FlagReasonInactive) {
		return true
	}
	isOlderThan := func(instant *time.Time) bool { return instant != nil && checkedAt.Before(*instant) }
	// A copy from another store must be uninstalled before Play can install its own.
	return isOlderThan(a.LastSessionAt) || isOlderThan(a.MissedDaysResetAt) || a.hasNonPlayInstaller()
}
