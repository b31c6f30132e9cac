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

// maxEstimateCheckInterval bounds the delay of the notification when EligibleAt
// appears or moves earlier between two checks, as it does after a reinstatement.
const maxEstimateCheckInterval = dayDuration

// scheduleEstimateCheck schedules applyEstimateCheck for a locked, completed
// app, unless its EligibleAt has passed.
func scheduleEstimateCheck(ctx context.Context, tx *database.Tx, now time.Time, app db.App) (isScheduled bool, err error) {
	assignments, err := LoadCurrentAssignments(ctx, tx.Queries, now, app.OwnerID, app.ID)
	if err != nil {
		return false, fmt.Errorf("load the assignments of app %s: %w", app.ID, err)
	}
	estimate := NewEstimate(app, assignments, now)
	if estimate.Outlook == OutlookReached {
		return false, nil
	}
	dueAt := now.Add(maxEstimateCheckInterval)
	if estimate.EligibleAt != nil && estimate.EligibleAt.After(now) {
		dueAt = getEarlierTime(dueAt, *estimate.EligibleAt)
	}
	return true, tx.Deferred.ScheduleEstimateCheck(ctx, db.ScheduleEstimateCheckParams{AppID: app.ID, DueAt: dueAt})
}

// applyEstimateCheck notifies the owner if EligibleAt has passed, and otherwise
// schedules the next check. An outcome, a new round or archiving ends the checks.
func applyEstimateCheck(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID) error {
	apps, err := tx.LockApps(ctx, []uuid.UUID{appID})
	if err != nil {
		return err
	}
	rowCount, err := tx.DeleteDueEstimateCheck(ctx, db.DeleteDueEstimateCheckParams{AppID: appID, Now: now})
	if err != nil || rowCount == 0 {
		return err
	}
	app := apps[0]
	if app.Status != db.AppStatusCompleted || app.Outcome != nil {
		return nil
	}
	if isScheduled, err := scheduleEstimateCheck(ctx, tx, now, app); err != nil || isScheduled {
		return err
	}
	notification.Publish(tx, notification.TopicApps, app.OwnerID)
	return notification.Send(tx, now, notification.Message{MemberID: app.OwnerID, Type: notification.TypeEstimateReached, AppID: appID})
}
