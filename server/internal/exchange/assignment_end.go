package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/credit"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// CompletionCredits is what a completed assignment earns.
const CompletionCredits = 5

// StayOptedInDuration is how long after completion a tester is asked to stay opted in, at most.
const StayOptedInDuration = 21 * dayDuration

// Drop says why an assignment ends, and whether the tester loses the credits earned from it.
type Drop struct {
	Reason      db.DropReason
	IsPenalized bool
}

// LeaveAssignment ends an assignment with the result that its LeaveOutcome
// names. It returns NotFound for another tester's assignment, and CodeAssignmentEnded.
func (s *Service) LeaveAssignment(ctx context.Context, testerID, id uuid.UUID) (AssignmentView, error) {
	now := s.clock.Now()
	return s.changeOpenAssignment(ctx, now, testerID, id, func(tx *database.Tx, assignment *Assignment) error {
		outcome := assignment.getLeaveOutcome(now)
		if outcome == LeaveOutcomeCompletion {
			return completeAssignment(ctx, tx, now, assignment)
		}
		drop := Drop{Reason: db.DropReasonLeft, IsPenalized: outcome == LeaveOutcomePenalty}
		return dropAssignment(ctx, tx, now, assignment, drop)
	})
}

// DropAssignment ends a locked assignment, and does nothing if it has ended.
// Without a penalty, an active assignment past its own TestDuration is completed instead.
func DropAssignment(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, drop Drop) error {
	switch {
	case !assignment.IsOpen():
		return nil
	case !drop.IsPenalized && assignment.isCompletedByFaultlessEnd(now):
		return completeAssignment(ctx, tx, now, assignment)
	default:
		return dropAssignment(ctx, tx, now, assignment, drop)
	}
}

// endAppAssignments ends every open assignment of an app without penalty. The
// caller has called LockAppWithTesters and has archived the app, so that the
// owner gets no warning or replacement for it.
func endAppAssignments(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID, reason db.DropReason) error {
	ids, err := tx.ListOpenAppAssignmentIDs(ctx, appID)
	if err != nil {
		return err
	}
	return updateAssignments(ctx, tx, ids, func(assignment *Assignment) error {
		return DropAssignment(ctx, tx, now, assignment, Drop{Reason: reason})
	})
}

// DropTesterAssignments drops every open assignment of a tester who is deleted
// or suspended. None is completed, because the tester is the cause.
func DropTesterAssignments(ctx context.Context, tx *database.Tx, now time.Time, testerID uuid.UUID, drop Drop) error {
	return updateOpenTesterAssignments(ctx, tx, testerID, func(assignment *Assignment) error {
		return dropAssignment(ctx, tx, now, assignment, drop)
	})
}

// updateOpenTesterAssignments locks and calls update for each open assignment of a tester.
func updateOpenTesterAssignments(ctx context.Context, tx *database.Tx, testerID uuid.UUID, update func(*Assignment) error) error {
	// The tester's lock keeps the list from changing.
	if _, err := tx.LockMembers(ctx, []uuid.UUID{testerID}); err != nil {
		return err
	}
	ids, err := tx.ListOpenTesterAssignmentIDs(ctx, testerID)
	if err != nil {
		return err
	}
	return updateAssignments(ctx, tx, ids, update)
}

// dropAssignment is the only transition to the state dropped.
func dropAssignment(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, drop Drop) error {
	if err := closeFlag(ctx, tx, assignment); err != nil {
		return err
	}
	assignment.State, assignment.EndedAt = db.AssignmentStateDropped, &now
	assignment.DropReason, assignment.IsPenalized = &drop.Reason, drop.IsPenalized
	if drop.IsPenalized {
		penalty := newCreditEntry(assignment, db.CreditReasonDropPenalty, assignment.EarnedCredits)
		deductedCredits, err := credit.DeductUpToBalance(ctx, tx, now, penalty)
		if err != nil {
			return err
		}
		assignment.PenaltyCredits = deductedCredits
	}
	if err := notifyOfDrop(tx, now, assignment); err != nil {
		return err
	}
	return saveAssignment(ctx, tx, now, assignment)
}

// notifyOfDrop tells each side, except one that caused the drop by its own request.
func notifyOfDrop(tx *database.Tx, now time.Time, assignment *Assignment) error {
	if assignment.AppStatus == db.AppStatusArchived {
		return notifyTester(tx, now, assignment, notification.Message{Type: notification.TypeAssignmentEnded})
	}
	if !assignment.wasDroppedFor(db.DropReasonLeft) {
		message := notification.Message{Type: notification.TypeAssignmentDropped, Amount: assignment.PenaltyCredits}
		if err := notifyTester(tx, now, assignment, message); err != nil {
			return err
		}
	}
	return notifyOwner(tx, now, assignment, notification.Message{Type: notification.TypeTesterDropped})
}

// completeAssignment is the only transition to the state completed.
func completeAssignment(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	if err := closeFlag(ctx, tx, assignment); err != nil {
		return err
	}
	// An assignment that was carried over counts for the round in which it completes.
	assignment.State, assignment.EndedAt, assignment.Round = db.AssignmentStateCompleted, &now, assignment.AppRound
	if err := grantCredits(ctx, tx, now, assignment, db.CreditReasonCompletion, CompletionCredits); err != nil {
		return err
	}
	message := notification.Message{Type: notification.TypeAssignmentCompleted, Amount: CompletionCredits}
	if err := notifyTester(tx, now, assignment, message); err != nil {
		return err
	}
	if assignment.AppOutcome == nil && assignment.AppStatus != db.AppStatusArchived {
		message := notification.Message{Type: notification.TypeStayOptedIn, DeadlineAt: now.Add(StayOptedInDuration)}
		if err := notifyTester(tx, now, assignment, message); err != nil {
			return err
		}
	}
	return saveAssignment(ctx, tx, now, assignment)
}

// grantCredits pays the tester for work on the assignment. The caller saves it.
func grantCredits(
	ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment, reason db.CreditReason, amount int32,
) error {
	assignment.EarnedCredits += amount
	return credit.Grant(ctx, tx, now, newCreditEntry(assignment, reason, amount))
}

// refundPenalty returns what the penalty took. The caller saves the assignment.
func refundPenalty(ctx context.Context, tx *database.Tx, now time.Time, assignment *Assignment) error {
	refund := newCreditEntry(assignment, db.CreditReasonPenaltyRefund, assignment.PenaltyCredits)
	assignment.IsPenalized, assignment.PenaltyCredits = false, 0
	return credit.Grant(ctx, tx, now, refund)
}

func newCreditEntry(assignment *Assignment, reason db.CreditReason, amount int32) credit.Entry {
	return credit.Entry{
		MemberID: assignment.TesterID, Amount: amount, Reason: reason,
		AppID: assignment.AppID, AssignmentID: assignment.ID,
	}
}
