package readiness

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/notification"
)

const (
	codeAppNotCompleted = "app_not_completed"
	codeAlreadyApproved = "already_approved"
	codeRoundNotOffered = "round_not_offered"
)

// RecordOutcome stores Google's answer, fixes the round's drafts and releases
// its completed testers. A repeat changes nothing, and an approval can replace
// a rejection. It conflicts with codeAppNotCompleted and codeAlreadyApproved.
func (s *Service) RecordOutcome(ctx context.Context, ownerID, appID uuid.UUID, outcome db.RoundOutcome) error {
	return s.changeOwnApp(ctx, ownerID, appID, func(tx *database.Tx, now time.Time, app db.App) error {
		switch {
		case app.Status != db.AppStatusCompleted:
			return apperror.Conflict(codeAppNotCompleted)
		case app.Outcome != nil && *app.Outcome == outcome:
			return nil
		case app.Outcome != nil && *app.Outcome == db.RoundOutcomeApproved:
			return apperror.Conflict(codeAlreadyApproved)
		}
		if err := storeSnapshot(ctx, tx, now, app); err != nil {
			return err
		}
		if err := tx.SetAppOutcome(ctx, db.SetAppOutcomeParams{ID: appID, Outcome: outcome, Now: now}); err != nil {
			return err
		}
		testers, err := listRoundTesters(ctx, tx, app, db.AssignmentStateCompleted)
		if err != nil {
			return err
		}
		if outcome == db.RoundOutcomeApproved {
			return notifyTesters(tx, now, app, testers, notification.TypeAppApproved)
		}
		refreshTesters(tx, testers)
		return nil
	})
}

// StartRound returns a completed app to recruiting. Open assignments carry over,
// and completed testers are offered a new one. It conflicts with
// codeAppNotCompleted and exchange.CodeLiveAppLimitReached.
func (s *Service) StartRound(ctx context.Context, ownerID, appID uuid.UUID) error {
	return s.changeOwnApp(ctx, ownerID, appID, func(tx *database.Tx, now time.Time, app db.App) error {
		if app.Status != db.AppStatusCompleted {
			return apperror.Conflict(codeAppNotCompleted)
		}
		if err := exchange.CheckLiveAppLimit(ctx, tx, ownerID); err != nil {
			return err
		}
		if err := closeRound(ctx, tx, now, app); err != nil {
			return err
		}
		if err := tx.StartAppRound(ctx, db.StartAppRoundParams{ID: appID, Now: now}); err != nil {
			return err
		}
		if err := exchange.CarryOverAssignments(ctx, tx, now, appID); err != nil {
			return err
		}
		notification.Publish(tx, notification.TopicMe, ownerID)
		return nil
	})
}

// closeRound does what must precede the change of apps.round.
func closeRound(ctx context.Context, tx *database.Tx, now time.Time, app db.App) error {
	if err := storeSnapshot(ctx, tx, now, app); err != nil {
		return err
	}
	if err := carryOverAnswers(ctx, tx, app); err != nil {
		return err
	}
	testers, err := listRoundTesters(ctx, tx, app, db.AssignmentStateCompleted)
	if err != nil {
		return err
	}
	return notifyTesters(tx, now, app, testers, notification.TypeNewRoundOffered)
}

// AcceptNewRound gives the tester of a completed assignment a pending_optin one
// in the app's next round. A repeat returns the same assignment. It returns
// NotFound for another tester's assignment, codeRoundNotOffered,
// exchange.CodeAppAtCapacity and the errors of exchange.CheckCanTest.
func (s *Service) AcceptNewRound(ctx context.Context, testerID, assignmentID uuid.UUID) (exchange.AssignmentView, error) {
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (exchange.AssignmentView, error) {
		previous, err := exchange.LockOwnAssignment(ctx, tx, testerID, assignmentID)
		if err != nil {
			return exchange.AssignmentView{}, err
		}
		nextID, err := tx.FindNextAssignmentID(ctx, assignmentID)
		if database.IsNoRows(err) {
			nextID, err = createNextAssignment(ctx, tx, now, &previous.AssignmentDetail)
		}
		if err != nil {
			return exchange.AssignmentView{}, err
		}
		return exchange.LoadAssignmentView(ctx, tx.Queries, now, testerID, nextID)
	})
}

func createNextAssignment(ctx context.Context, tx *database.Tx, now time.Time, previous *db.AssignmentDetail) (uuid.UUID, error) {
	if !isNewRoundOffered(previous) {
		return uuid.Nil, apperror.Conflict(codeRoundNotOffered)
	}
	locked, err := exchange.Lock(ctx, tx, exchange.LockSet{MemberIDs: []uuid.UUID{previous.TesterID}, AppIDs: []uuid.UUID{previous.AppID}})
	if err != nil {
		return uuid.Nil, err
	}
	app := locked.Apps[previous.AppID]
	if err := exchange.CheckCanTest(ctx, tx.Queries, locked.Members[previous.TesterID], app); err != nil {
		return uuid.Nil, err
	}
	request := exchange.NewAssignment{AppID: app.ID, TesterID: previous.TesterID, Origin: db.AssignmentOriginNewRound}
	switch {
	case previous.External:
		// The origin invite keeps the tester external.
		request.Origin = db.AssignmentOriginInvite
	case app.IsAtCapacity:
		return uuid.Nil, apperror.Conflict(exchange.CodeAppAtCapacity)
	}
	return exchange.CreateAssignment(ctx, tx, now, request)
}

// isNewRoundOffered reports whether the assignment was completed in the round before its app's live one.
func isNewRoundOffered(assignment *db.AssignmentDetail) bool {
	return assignment.State == db.AssignmentStateCompleted && assignment.Round == assignment.AppRound-1 &&
		exchange.IsLive(db.App{Status: assignment.AppStatus}) && !assignment.IsOwnerSuspended
}
