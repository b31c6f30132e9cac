// Package readiness prepares an app's application for production access: the
// test plan, releases, the gaps of the current round, the drafts for Google's
// form, Google's answer and new rounds.
//
// Every method for an owner returns NotFound for another member's app, and
// those that change something conflict with exchange.CodeAppArchived.
package readiness

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

const dayDuration = 24 * time.Hour

// Service is the entry point for requests. It is safe for concurrent use.
type Service struct {
	pool *pgxpool.Pool
	// queries runs reads that need no transaction.
	queries *db.Queries
	clock   clock.Clock
}

// NewService returns a Service that stores its data in pool and takes business time from clock.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock}
}

// changeOwnApp locks the owner and the app, calls change, and tells the open
// apps of the owner and the testers to refetch.
func (s *Service) changeOwnApp(
	ctx context.Context, ownerID, appID uuid.UUID, change func(tx *database.Tx, now time.Time, app db.App) error,
) error {
	now := s.clock.Now()
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		app, err := exchange.LockOwnApp(ctx, tx, ownerID, appID)
		if err != nil {
			return err
		}
		notification.Publish(tx, notification.TopicApps, ownerID)
		return exchange.ApplyAppEdit(ctx, tx, app, func() error { return change(tx, now, app) })
	})
}

// listRoundTesters returns each tester of one round of an app who has an
// assignment in one of states, except those blocked by or blocking the owner.
func listRoundTesters(
	ctx context.Context, tx *database.Tx, appID uuid.UUID, round int32, states ...db.AssignmentState,
) ([]db.ListRoundTestersRow, error) {
	stateNames := pagination.MapItems(states, func(state db.AssignmentState) string { return string(state) })
	return tx.ListRoundTesters(ctx, db.ListRoundTestersParams{AppID: appID, Round: round, States: stateNames})
}

// notifyTesters sends each tester a notification about their assignment on app.
func notifyTesters(
	tx *database.Tx, now time.Time, app db.App, testers []db.ListRoundTestersRow, messageType notification.Type,
) error {
	for _, tester := range testers {
		err := notification.Send(tx, now, notification.Message{
			MemberID: tester.TesterID, Type: messageType, ActorID: app.OwnerID, AppID: app.ID, TargetID: tester.ID,
		})
		if err != nil {
			return err
		}
	}
	refreshTesters(tx, testers)
	return nil
}

// refreshTesters tells the testers' open apps to refetch their assignments.
func refreshTesters(tx *database.Tx, testers []db.ListRoundTestersRow) {
	for _, tester := range testers {
		notification.Publish(tx, notification.TopicAssignments, tester.TesterID)
	}
}

// getRoundStart returns the time from which evidence counts for the app's current round.
func getRoundStart(app db.App) time.Time {
	if app.PreviousRoundEndedAt != nil {
		return *app.PreviousRoundEndedAt
	}
	return app.CreatedAt
}
