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
	"dozen/server/internal/pagination"
)

const codeRoundNotOffered = "round_not_offered"

// ListRoundOffers returns the tester's completed assignments whose app offers them a new round.
func (s *Service) ListRoundOffers(ctx context.Context, testerID uuid.UUID) ([]exchange.AssignmentView, error) {
	rows, err := s.queries.ListTesterRoundOffers(ctx, testerID)
	if err != nil {
		return nil, err
	}
	return exchange.NewAssignmentViews(rows, testerID, s.clock.Now())
}

// DeclineNewRound ends the offer of a completed assignment, and changes nothing
// without one. It returns NotFound for another tester's assignment.
func (s *Service) DeclineNewRound(ctx context.Context, testerID, assignmentID uuid.UUID) error {
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		if _, err := exchange.LockOwnAssignment(ctx, tx, testerID, assignmentID); err != nil {
			return err
		}
		notification.Publish(tx, notification.TopicAssignments, testerID)
		return tx.DeclineRoundOffer(ctx, assignmentID)
	})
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
	isOffered, err := tx.IsRoundOffered(ctx, previous.ID)
	if err != nil {
		return uuid.Nil, err
	}
	if !isOffered {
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

// notifyTestersOfRoundOffer notifies the testers who are offered the round that app has just started.
func notifyTestersOfRoundOffer(ctx context.Context, tx *database.Tx, now time.Time, app db.App) error {
	offers, err := tx.ListAppRoundOffers(ctx, app.ID)
	if err != nil {
		return err
	}
	testers := pagination.MapItems(offers, func(offer db.ListAppRoundOffersRow) db.ListRoundTestersRow {
		return db.ListRoundTestersRow(offer)
	})
	return notifyTesters(tx, now, app, testers, notification.TypeNewRoundOffered)
}
