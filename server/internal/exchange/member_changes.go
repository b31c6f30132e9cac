package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
)

// SuspendMember applies a suspension to the exchange: the member's open
// assignments are dropped with the penalty, their proposals are cancelled,
// their apps leave Discovery, and those apps' testers are paused. The caller
// sets the member's status.
func SuspendMember(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID) error {
	drop := Drop{Reason: db.DropReasonTesterSuspended, IsPenalized: true}
	if err := DropTesterAssignments(ctx, tx, now, memberID, drop); err != nil {
		return err
	}
	if err := CancelMemberProposals(ctx, tx, now, memberID); err != nil {
		return err
	}
	return setOwnerSuspended(ctx, tx, now, memberID, true, func(assignment *Assignment) error {
		return saveAssignment(ctx, tx, now, assignment)
	})
}

// UnsuspendMember refunds the penalties of SuspendMember, lists the member's
// apps again and restarts their testers' deadlines. The member's dropped
// assignments stay dropped, and no longer count against them. The caller sets
// the member's status.
func UnsuspendMember(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID) error {
	ids, err := tx.ListSuspensionDropIDs(ctx, memberID)
	if err != nil {
		return err
	}
	err = updateAssignments(ctx, tx, ids, func(assignment *Assignment) error {
		if err := refundPenalty(ctx, tx, now, assignment); err != nil {
			return err
		}
		return saveAssignment(ctx, tx, now, assignment)
	})
	if err != nil {
		return err
	}
	return setOwnerSuspended(ctx, tx, now, memberID, false, func(assignment *Assignment) error {
		if err := restartDeadlines(ctx, tx, now, assignment); err != nil {
			return err
		}
		return saveAssignment(ctx, tx, now, assignment)
	})
}

// setOwnerSuspended marks a member's apps, then calls update for each of their open assignments.
func setOwnerSuspended(
	ctx context.Context, tx *database.Tx, now time.Time, ownerID uuid.UUID, isSuspended bool, update func(*Assignment) error,
) error {
	appIDs, err := tx.LockOwnApps(ctx, ownerID)
	if err != nil {
		return err
	}
	change := db.SetOwnerSuspendedParams{OwnerID: ownerID, IsOwnerSuspended: isSuspended, Now: now}
	if err := tx.SetOwnerSuspended(ctx, change); err != nil {
		return err
	}
	for _, appID := range appIDs {
		if err := updateOpenAppAssignments(ctx, tx, appID, update); err != nil {
			return err
		}
	}
	return nil
}

// ApplyTimeZoneChange moves the inactivity deadlines of a member's open
// assignments to the time zone that the caller has just stored.
func ApplyTimeZoneChange(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID) error {
	return updateOpenTesterAssignments(ctx, tx, memberID, func(assignment *Assignment) error {
		return saveAssignment(ctx, tx, now, assignment)
	})
}
