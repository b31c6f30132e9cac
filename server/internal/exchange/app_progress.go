package exchange

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// refreshApp is the only writer of an app's tester count, open assignment count
// and capacity, and returns the updated app. It starts the test when the count
// reaches RequiredTesterCount, and warns the owner when the count falls below it
// during the test. Call it after a change to the app's proposals or round; a
// change to an assignment calls it itself. The caller has locked the app.
func refreshApp(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID) (db.App, error) {
	app, previousTesterCount, err := recountApp(ctx, tx, now, appID)
	if err != nil {
		return app, fmt.Errorf("recount app %s: %w", appID, err)
	}
	notification.Publish(tx, notification.TopicApps, app.OwnerID)
	if !needsTesters(app.Status, app.TesterCount) {
		if err := closeAppRequests(ctx, tx, now, appID); err != nil {
			return app, err
		}
	}
	message := notification.Message{MemberID: app.OwnerID, AppID: appID, Amount: app.TesterCount}
	hasEnoughTesters := app.TesterCount >= RequiredTesterCount
	switch {
	case app.Status == db.AppStatusRecruiting && hasEnoughTesters:
		if app, err = tx.StartAppTest(ctx, db.StartAppTestParams{ID: appID, Now: now}); err != nil {
			return app, fmt.Errorf("start the test of app %s: %w", appID, err)
		}
		message.Type, message.DeadlineAt = notification.TypeTestStarted, now.Add(TestDuration)
	case app.Status == db.AppStatusTesting && !hasEnoughTesters && previousTesterCount >= RequiredTesterCount:
		message.Type = notification.TypeTesterCountLow
	default:
		return app, nil
	}
	return app, notification.Send(tx, now, message)
}

// recountApp writes the app's row only if a count has changed.
func recountApp(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID) (app db.App, previousTesterCount int32, err error) {
	row, err := tx.RecountApp(ctx, db.RecountAppParams{ID: appID, Now: now})
	if err != nil {
		return app, 0, err
	}
	app = row.App
	app.TesterCount, app.OpenAssignmentCount = row.TesterCount, row.OpenAssignmentCount
	app.IsAtCapacity = row.UsedSlotCount >= AppCapacity
	if newAppCounts(app) != newAppCounts(row.App) {
		err = tx.Deferred.SetAppCounts(ctx, newAppCounts(app))
	}
	return app, row.App.TesterCount, err
}

func newAppCounts(app db.App) db.SetAppCountsParams {
	return db.SetAppCountsParams{
		ID: app.ID, TesterCount: app.TesterCount, OpenAssignmentCount: app.OpenAssignmentCount, IsAtCapacity: app.IsAtCapacity,
	}
}

// CarryOverAssignments moves the open assignments of an app into its new round.
// The caller has locked the app and has set its round and status.
func CarryOverAssignments(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID) error {
	err := updateOpenAppAssignments(ctx, tx, appID, func(assignment *Assignment) error {
		assignment.Round, assignment.EarnedCredits = assignment.AppRound, 0
		return saveAssignment(ctx, tx, now, assignment)
	})
	if err != nil {
		return err
	}
	_, err = refreshApp(ctx, tx, now, appID)
	return err
}

//nolint:revive // The parameters are in the order of a generated query's method expression.
func listDueAppTests(queries *db.Queries, ctx context.Context, now time.Time) ([]dueRow, error) {
	apps, err := queries.ListAppsTestingSince(ctx, now.Add(-TestDuration))
	rows := make([]dueRow, len(apps))
	for index, app := range apps {
		rows[index] = dueRow{ID: app.ID, DueAt: app.TestStartAt.Add(TestDuration)}
	}
	return rows, err
}

// completeAppTest completes an app whose TestDuration has passed, which gives
// its active assignments a completion deadline.
func completeAppTest(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID) error {
	app, err := tx.CompleteAppTest(ctx, db.CompleteAppTestParams{ID: appID, StartedBy: now.Add(-TestDuration)})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	err = updateOpenAppAssignments(ctx, tx, appID, func(assignment *Assignment) error {
		return saveAssignment(ctx, tx, now, assignment)
	})
	if err != nil {
		return err
	}
	if _, err := refreshApp(ctx, tx, now, appID); err != nil {
		return err
	}
	if _, err := scheduleEstimateCheck(ctx, tx, now, app); err != nil {
		return err
	}
	return notification.Send(tx, now, notification.Message{
		MemberID: app.OwnerID, Type: notification.TypeTestCompleted, AppID: appID, Amount: app.TesterCount,
	})
}
