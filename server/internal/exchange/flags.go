package exchange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// CodeFlagResolved is the conflict code of DismissFlag.
const CodeFlagResolved = "flag_resolved"

// DismissFlag is a moderator's resolution of a flag: the assignment is active
// again, with no missed days. It returns NotFound, and CodeFlagResolved if the
// flag was resolved or its assignment has ended.
func DismissFlag(ctx context.Context, tx *database.Tx, now time.Time, flagID uuid.UUID) error {
	flag, err := tx.GetFlag(ctx, flagID)
	if err != nil {
		return database.NotFoundIfNoRows(err)
	}
	assignment, err := LockAssignment(ctx, tx, flag.AssignmentID)
	if err != nil {
		return err
	}
	if assignment.FlagID == nil || *assignment.FlagID != flagID {
		return apperror.Conflict(CodeFlagResolved)
	}
	assignment.MissedDaysResetAt = &now
	return resolveFlag(ctx, tx, now, assignment)
}

// raiseFlag is the only transition to the state flagged. It replaces an unresolved flag.
func raiseFlag(
	ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, reason db.FlagReason, detectedAt time.Time,
) error {
	if err := closeFlag(ctx, tx, assignment); err != nil {
		return err
	}
	flag := db.InsertFlagParams{
		ID: uuid.Must(uuid.NewV7()), AssignmentID: assignment.ID, Reason: reason,
		DetectedAt: detectedAt, DropAt: now.Add(flagGracePeriod), CreatedAt: now,
	}
	if err := tx.Deferred.InsertFlag(ctx, flag); err != nil {
		return fmt.Errorf("flag assignment %s: %w", assignment.ID, err)
	}
	assignment.State = db.AssignmentStateFlagged
	assignment.FlagID, assignment.FlagReason = &flag.ID, &flag.Reason
	assignment.FlagDetectedAt, assignment.FlagDropAt, assignment.FlagCreatedAt = &flag.DetectedAt, &flag.DropAt, &flag.CreatedAt

	message := notification.Message{Type: notification.TypeAssignmentFlagged, DeadlineAt: flag.DropAt}
	if err := notifyTester(tx, now, assignment, message); err != nil {
		return err
	}
	message.Type = notification.TypeTesterFlagged
	if err := notifyOwner(tx, now, assignment, message); err != nil {
		return err
	}
	return saveAssignment(ctx, tx, now, assignment)
}

// resolveFlag is the only transition from the state flagged to active.
func resolveFlag(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	if err := closeFlag(ctx, tx, assignment); err != nil {
		return err
	}
	assignment.State = db.AssignmentStateActive
	if err := notifyOwner(tx, now, assignment, notification.Message{Type: notification.TypeTesterRecovered}); err != nil {
		return err
	}
	return saveAssignment(ctx, tx, now, assignment)
}

// expireFlag ends an assignment whose flag stayed unresolved for its grace period.
func expireFlag(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	if assignment.hasTestedFor(commitmentDuration, *assignment.FlagCreatedAt) {
		return completeAssignment(ctx, tx, now, assignment)
	}
	// Uninstalling the app of a suspended owner is not the tester's fault.
	drop := Drop{Reason: db.DropReasonInactive, IsPenalized: !assignment.IsOwnerSuspended}
	if assignment.isFlaggedFor(db.FlagReasonUninstalled) {
		drop.Reason = db.DropReasonUninstalled
	}
	return dropAssignment(ctx, tx, now, assignment, drop)
}

// closeFlag marks the unresolved flag, if any, as resolved. The caller sets the new state.
func closeFlag(ctx context.Context, tx *database.Tx, assignment *Assignment) error {
	if assignment.FlagID == nil {
		return nil
	}
	if err := tx.Deferred.MarkFlagResolved(ctx, *assignment.FlagID); err != nil {
		return fmt.Errorf("resolve the flag of assignment %s: %w", assignment.ID, err)
	}
	assignment.FlagID, assignment.FlagReason = nil, nil
	assignment.FlagDetectedAt, assignment.FlagDropAt, assignment.FlagCreatedAt = nil, nil, nil
	return nil
}

// setFlagDropTime moves the deadline of the unresolved flag. The caller saves the assignment.
func setFlagDropTime(ctx context.Context, tx *database.Tx, assignment *Assignment, dropAt time.Time) error {
	assignment.FlagDropAt = &dropAt
	return tx.Deferred.SetFlagDropTime(ctx, db.SetFlagDropTimeParams{ID: *assignment.FlagID, DropAt: dropAt})
}
