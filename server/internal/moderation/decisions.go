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
	"dozen/server/internal/pagination"
)

// Conflict codes of DecideCase.
const (
	CodeCaseClosed       = "case_closed"
	CodeActionNotAllowed = "action_not_allowed"
)

// Case is an abuse report, a dispute or a request to confirm that an app does not start.
type Case = db.ModerationCaseDetail

// GetAllowedActions returns the actions that can close the case, the most severe last.
func GetAllowedActions(pending Case) []db.ModerationActionType {
	switch {
	case pending.ActionID != nil:
		return nil
	case pending.Kind == db.CaseKindDispute:
		return []db.ModerationActionType{db.ModerationActionTypeRejectDispute, db.ModerationActionTypeUpholdDispute}
	case pending.Kind == db.CaseKindStartFailure:
		return []db.ModerationActionType{db.ModerationActionTypeDismissCase, db.ModerationActionTypeConfirmStartFailure}
	}
	actions := []db.ModerationActionType{db.ModerationActionTypeDismissCase, db.ModerationActionTypeRemoveContent}
	if pending.SubjectType == db.CaseSubjectTypeApp && *pending.AppStatus != db.AppStatusArchived {
		actions = append(actions, db.ModerationActionTypeArchiveApp)
	}
	if pending.AccusedStatus == db.MemberStatusActive {
		actions = append(actions, db.ModerationActionTypeSuspend)
	}
	return actions
}

// DecideCase applies actionType and closes the case, together with the other
// cases that it settles. Errors: NotFound, CodeCaseClosed, CodeActionNotAllowed.
func (s *Service) DecideCase(ctx context.Context, request ActionRequest, caseID uuid.UUID, actionType db.ModerationActionType) error {
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		return decideCase(ctx, tx, now, request, caseID, actionType)
	})
}

func decideCase(
	ctx context.Context, tx *database.Tx, now time.Time, request ActionRequest, caseID uuid.UUID, actionType db.ModerationActionType,
) error {
	pending, err := lockCase(ctx, tx, request.ModeratorID, caseID)
	switch {
	case err != nil:
		return err
	case pending.ActionID != nil:
		return apperror.Conflict(CodeCaseClosed)
	case !slices.Contains(GetAllowedActions(pending), actionType):
		return apperror.Conflict(CodeActionNotAllowed)
	}
	if err := applyDecision(ctx, tx, now, request, pending, actionType); err != nil {
		return err
	}
	actionID, err := recordAction(ctx, tx, now, request, action{actionType: actionType, memberID: pending.AccusedID, appID: pending.AppID})
	if err != nil {
		return err
	}
	if err := tx.CloseCase(ctx, db.CloseCaseParams{ID: caseID, ActionID: actionID}); err != nil {
		return fmt.Errorf("close case %s: %w", caseID, err)
	}
	return tx.CloseSubjectCases(ctx, db.CloseSubjectCasesParams{
		SubjectID: pending.SubjectID,
		ActionID:  actionID,
		Kinds:     pagination.MapItems(getSettledKinds(actionType), func(kind db.CaseKind) string { return string(kind) }),
	})
}

// lockCase locks both parties, which guards every case between them, and then reads the case again.
func lockCase(ctx context.Context, tx *database.Tx, moderatorID, caseID uuid.UUID) (Case, error) {
	unlocked, err := loadCase(ctx, tx.Queries, moderatorID, caseID)
	if err != nil {
		return Case{}, err
	}
	if err := lockExistingMembers(ctx, tx, unlocked.ReporterID, unlocked.AccusedID); err != nil {
		return Case{}, err
	}
	return loadCase(ctx, tx.Queries, moderatorID, caseID)
}

func loadCase(ctx context.Context, queries *db.Queries, moderatorID, caseID uuid.UUID) (Case, error) {
	loaded, err := queries.GetCase(ctx, caseID)
	if err != nil {
		return Case{}, database.NotFoundIfNoRows(err)
	}
	return loaded, checkModeratorIsNotParty(moderatorID, loaded.ReporterID, loaded.AccusedID)
}

func applyDecision(
	ctx context.Context, tx *database.Tx, now time.Time, request ActionRequest, pending Case, actionType db.ModerationActionType,
) error {
	switch actionType {
	case db.ModerationActionTypeDismissCase:
		return nil
	case db.ModerationActionTypeUpholdDispute:
		return upholdDispute(ctx, tx, now, pending.SubjectID)
	case db.ModerationActionTypeRejectDispute, db.ModerationActionTypeConfirmStartFailure:
		return confirmReport(ctx, tx, now, pending.SubjectID)
	case db.ModerationActionTypeRemoveContent:
		return removeContent(ctx, tx, now, pending)
	case db.ModerationActionTypeArchiveApp:
		app, err := exchange.LockAppWithTesters(ctx, tx, pending.SubjectID)
		if err != nil {
			return err
		}
		return archiveApp(ctx, tx, now, app)
	case db.ModerationActionTypeSuspend:
		return suspendMember(ctx, tx, now, pending.AccusedID, request.Reason)
	default:
		return fmt.Errorf("action %q does not decide a case", actionType)
	}
}

// getSettledKinds returns the kinds of the subject's other open cases that actionType closes too.
func getSettledKinds(actionType db.ModerationActionType) []db.CaseKind {
	switch actionType {
	case db.ModerationActionTypeUpholdDispute, db.ModerationActionTypeRejectDispute, db.ModerationActionTypeConfirmStartFailure:
		return []db.CaseKind{db.CaseKindDispute, db.CaseKindStartFailure}
	case db.ModerationActionTypeRemoveContent:
		return []db.CaseKind{db.CaseKindAbuse, db.CaseKindDispute, db.CaseKindStartFailure}
	case db.ModerationActionTypeArchiveApp, db.ModerationActionTypeSuspend:
		return []db.CaseKind{db.CaseKindAbuse}
	default:
		return nil
	}
}
