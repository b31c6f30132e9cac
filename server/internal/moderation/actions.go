package moderation

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/notification"
)

// Conflict codes of the actions that need no case.
const (
	CodeAlreadySuspended = "already_suspended"
	CodeNotSuspended     = "not_suspended"
)

// skippedDismissalCodes are the errors of items that Dismiss leaves as they are.
var skippedDismissalCodes = []string{apperror.CodeNotFound, CodeCaseClosed, CodeActionNotAllowed, exchange.CodeFlagResolved}

// SuspendMember suspends a member, who is shown the request's reason. Errors: NotFound, CodeAlreadySuspended.
func (s *Service) SuspendMember(ctx context.Context, request ActionRequest, memberID uuid.UUID) error {
	return s.takeAction(ctx, request, func(tx *database.Tx, now time.Time) (action, error) {
		taken := action{actionType: db.ModerationActionTypeSuspend, memberID: memberID}
		if err := checkModeratorIsNotParty(request.ModeratorID, memberID); err != nil {
			return taken, err
		}
		return taken, suspendMember(ctx, tx, now, memberID, request.Reason)
	})
}

// UnsuspendMember lifts a suspension and refunds its penalties. Errors: NotFound, CodeNotSuspended.
func (s *Service) UnsuspendMember(ctx context.Context, request ActionRequest, memberID uuid.UUID) error {
	return s.takeAction(ctx, request, func(tx *database.Tx, now time.Time) (action, error) {
		taken := action{actionType: db.ModerationActionTypeUnsuspend, memberID: memberID}
		change := db.SetMemberStatusParams{ID: memberID, Status: db.MemberStatusActive}
		if err := changeMemberStatus(ctx, tx, change, CodeNotSuspended); err != nil {
			return taken, err
		}
		return taken, exchange.UnsuspendMember(ctx, tx, now, memberID)
	})
}

// ReinstateAssignment reverses a drop, with the errors of exchange.ReinstateAssignment.
func (s *Service) ReinstateAssignment(ctx context.Context, request ActionRequest, assignmentID uuid.UUID) error {
	return s.takeAction(ctx, request, func(tx *database.Tx, now time.Time) (action, error) {
		taken, err := newAssignmentAction(ctx, tx, request.ModeratorID, db.ModerationActionTypeReinstate, assignmentID)
		if err != nil {
			return taken, err
		}
		return taken, exchange.ReinstateAssignment(ctx, tx, now, assignmentID)
	})
}

// ArchiveApp archives another member's app. Errors: NotFound, exchange.CodeAppArchived.
func (s *Service) ArchiveApp(ctx context.Context, request ActionRequest, appID uuid.UUID) error {
	return s.takeAction(ctx, request, func(tx *database.Tx, now time.Time) (action, error) {
		app, err := exchange.LockAppWithTesters(ctx, tx, appID)
		if err != nil {
			return action{}, err
		}
		if err := checkModeratorIsNotParty(request.ModeratorID, app.OwnerID); err != nil {
			return action{}, err
		}
		if app.Status == db.AppStatusArchived {
			return action{}, apperror.Conflict(exchange.CodeAppArchived)
		}
		taken := action{actionType: db.ModerationActionTypeArchiveApp, memberID: app.OwnerID, appID: &appID}
		return taken, archiveApp(ctx, tx, now, app)
	})
}

// Dismiss dismisses cases and flags with one audit log entry each, and returns
// how many. It skips disputes, and items that are already decided or gone.
func (s *Service) Dismiss(ctx context.Context, request ActionRequest, caseIDs, flagIDs []uuid.UUID) (int, error) {
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (int, error) {
		caseCount, err := dismissEach(caseIDs, func(id uuid.UUID) error {
			return decideCase(ctx, tx, now, request, id, db.ModerationActionTypeDismissCase)
		})
		if err != nil {
			return 0, err
		}
		flagCount, err := dismissEach(flagIDs, func(id uuid.UUID) error { return dismissFlag(ctx, tx, now, request, id) })
		return caseCount + flagCount, err
	})
}

func dismissEach(ids []uuid.UUID, dismissItem func(id uuid.UUID) error) (int, error) {
	dismissedCount := 0
	for _, id := range ids {
		err := dismissItem(id)
		isSkipped := slices.ContainsFunc(skippedDismissalCodes, func(code string) bool { return apperror.HasCode(err, code) })
		switch {
		case err == nil:
			dismissedCount++
		case !isSkipped:
			return 0, err
		}
	}
	return dismissedCount, nil
}

func dismissFlag(ctx context.Context, tx *database.Tx, now time.Time, request ActionRequest, flagID uuid.UUID) error {
	flag, err := tx.GetFlag(ctx, flagID)
	if err != nil {
		return database.NotFoundIfNoRows(err)
	}
	taken, err := newAssignmentAction(ctx, tx, request.ModeratorID, db.ModerationActionTypeDismissFlag, flag.AssignmentID)
	if err != nil {
		return err
	}
	if err := exchange.DismissFlag(ctx, tx, now, flagID); err != nil {
		return err
	}
	_, err = recordAction(ctx, tx, now, request, taken)
	return err
}

// takeAction runs apply and records the action that it returns, in one transaction.
func (s *Service) takeAction(ctx context.Context, request ActionRequest, apply func(tx *database.Tx, now time.Time) (action, error)) error {
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		taken, err := apply(tx, now)
		if err != nil {
			return err
		}
		_, err = recordAction(ctx, tx, now, request, taken)
		return err
	})
}

// newAssignmentAction returns NotFound, and CodeOwnCase for the assignment's tester or owner.
func newAssignmentAction(
	ctx context.Context, tx *database.Tx, moderatorID uuid.UUID, actionType db.ModerationActionType, assignmentID uuid.UUID,
) (action, error) {
	assignment, err := tx.GetAssignmentDetail(ctx, assignmentID)
	if err != nil {
		return action{}, database.NotFoundIfNoRows(err)
	}
	taken := action{actionType: actionType, memberID: assignment.TesterID, appID: &assignment.AppID}
	return taken, checkModeratorIsNotParty(moderatorID, assignment.TesterID, assignment.OwnerID)
}

func suspendMember(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID, reason string) error {
	change := db.SetMemberStatusParams{ID: memberID, Status: db.MemberStatusSuspended, SuspensionReason: &reason}
	if err := changeMemberStatus(ctx, tx, change, CodeAlreadySuspended); err != nil {
		return err
	}
	if err := exchange.SuspendMember(ctx, tx, now, memberID); err != nil {
		return err
	}
	return exchange.WithdrawMemberOffers(ctx, tx, memberID)
}

// changeMemberStatus returns unchangedCode if the member already has the status.
func changeMemberStatus(ctx context.Context, tx *database.Tx, change db.SetMemberStatusParams, unchangedCode string) error {
	member, err := exchange.LockMemberWithPartners(ctx, tx, change.ID)
	switch {
	case err != nil:
		return err
	case member.Status == db.MemberStatusDeleted:
		return apperror.NotFound()
	case member.Status == change.Status:
		return apperror.Conflict(unchangedCode)
	}
	if err := tx.SetMemberStatus(ctx, change); err != nil {
		return fmt.Errorf("set the status of member %s: %w", change.ID, err)
	}
	// A resync makes the member's WebSockets authenticate again, which closes those of a suspended member.
	notification.Publish(tx, notification.TopicResync, change.ID)
	return nil
}

// archiveApp takes the result of exchange.LockAppWithTesters.
func archiveApp(ctx context.Context, tx *database.Tx, now time.Time, app db.App) error {
	if err := exchange.ArchiveLockedApp(ctx, tx, now, app, db.DropReasonAppArchived); err != nil {
		return err
	}
	return notification.Send(tx, now, notification.Message{
		MemberID: app.OwnerID, Type: notification.TypeAppArchivedByModerator, AppID: app.ID,
	})
}
