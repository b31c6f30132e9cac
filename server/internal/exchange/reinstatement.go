package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// Conflict codes of ReinstateAssignment.
const (
	CodeAssignmentNotDropped = "assignment_not_dropped"
	// CodeReinstatementUnavailable means that the app is archived, or that the
	// tester is suspended, deleted or has a newer assignment on the app.
	CodeReinstatementUnavailable = "reinstatement_unavailable"
)

// ReinstateAssignment is a moderator's reversal of a drop. It refunds the
// penalty, counts the Sessions that arrived meanwhile and restarts the
// deadlines. It returns NotFound, CodeAssignmentNotDropped and CodeReinstatementUnavailable.
func ReinstateAssignment(ctx context.Context, tx *database.Tx, now time.Time, id uuid.UUID) error {
	assignment, err := LockAssignment(ctx, tx, id)
	if err != nil {
		return err
	}
	if assignment.State != db.AssignmentStateDropped {
		return apperror.Conflict(CodeAssignmentNotDropped)
	}
	canReopen, err := tx.CanReopenAssignment(ctx, id)
	if err != nil {
		return err
	}
	if !canReopen {
		return apperror.Conflict(CodeReinstatementUnavailable)
	}
	if err := restartDeadlines(ctx, tx, now, assignment); err != nil {
		return err
	}
	return reinstateAssignment(ctx, tx, now, assignment)
}

// applySessionAfterDrop reinstates a dropped assignment if the installed Session
// would have prevented the drop. Otherwise it tells the tester why not, once.
func applySessionAfterDrop(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, session db.Session) error {
	canReopen, err := tx.CanReopenAssignment(ctx, assignment.ID)
	if err != nil {
		return err
	}
	refusal := assignment.getReinstatementRefusal(session, canReopen)
	if refusal == nil {
		assignment.WasReinstatedBySession = true
		return reinstateAssignment(ctx, tx, now, assignment)
	}
	if assignment.ReinstatementRefusal != nil {
		return nil
	}
	assignment.ReinstatementRefusal = refusal
	if err := saveAssignment(ctx, tx, now, assignment); err != nil {
		return err
	}
	return notifyTester(tx, now, assignment, notification.Message{Type: notification.TypeReinstatementRefused})
}

// getReinstatementRefusal returns nil if session reinstates the dropped assignment.
func (a *Assignment) getReinstatementRefusal(session db.Session, canReopen bool) *db.ReinstatementRefusal {
	switch {
	case !a.wasDroppedFor(db.DropReasonInactive):
		return new(db.ReinstatementRefusalNotDroppedForInactivity)
	case !a.wouldHavePreventedDrop(session):
		return new(db.ReinstatementRefusalDropNotPrevented)
	case a.WasReinstatedBySession:
		return new(db.ReinstatementRefusalAlreadyReinstated)
	case !canReopen:
		return new(db.ReinstatementRefusalTestUnavailable)
	default:
		return nil
	}
}

// wouldHavePreventedDrop reports whether the assignment would still have been
// open at the time of its inactive drop, had session arrived without delay.
func (a *Assignment) wouldHavePreventedDrop(session db.Session) bool {
	if !session.OpenedAt.Before(*a.EndedAt) {
		return false
	}
	if a.isPausedByReport(session.OpenedAt) {
		// The pause already excuses this day, but a newly counted day would have
		// prevented or resolved a flag that was raised before the pause.
		return session.OpenedAt.After(*a.LastSessionAt) && !a.isDayCounted(session.Day)
	}
	// A later excused day postpones the flag by at least its whole grace period.
	return session.Day.After(a.getLastExcusedDay())
}

// reinstateAssignment is the only transition out of the state dropped.
func reinstateAssignment(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	message := notification.Message{Type: notification.TypeAssignmentReinstated, Amount: assignment.PenaltyCredits}
	if err := refundPenalty(ctx, tx, now, assignment); err != nil {
		return err
	}
	assignment.EndedAt, assignment.DropReason, assignment.ReinstatementRefusal = nil, nil, nil
	assignment.State = db.AssignmentStatePendingOptin
	if assignment.Round != assignment.AppRound {
		assignment.Round, assignment.EarnedCredits = assignment.AppRound, 0
	}
	if err := countStoredSessions(ctx, tx, now, assignment); err != nil {
		return err
	}
	if err := notifyTester(tx, now, assignment, message); err != nil {
		return err
	}
	if err := restoreActivation(tx, now, assignment); err != nil {
		return err
	}
	return saveAssignment(ctx, tx, now, assignment)
}

// restoreActivation makes a reopened assignment active if it was so before, or
// if a Session that arrived after the drop completed its steps. It tells the owner.
func restoreActivation(tx *database.Tx, now time.Time, assignment *Assignment) error {
	if assignment.JoinedAt != nil {
		assignment.State = db.AssignmentStateActive
	} else if assignment.OptedInAt != nil && assignment.LastSessionAt != nil {
		return activateAssignment(tx, now, assignment, now)
	}
	return notifyOwner(tx, now, assignment, notification.Message{Type: notification.TypeTesterRecovered})
}
