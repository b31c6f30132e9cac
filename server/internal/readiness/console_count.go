package readiness

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// minRecheckInterval keeps an owner who corrects the count from notifying the testers each time.
const minRecheckInterval = dayDuration

// RecordConsoleCount stores the tester count that Play Console shows. If it is
// below the app's own, the counted testers are asked to recheck their opt-in.
func (s *Service) RecordConsoleCount(ctx context.Context, ownerID, appID uuid.UUID, testerCount int32) error {
	return s.changeOwnApp(ctx, ownerID, appID, func(tx *database.Tx, now time.Time, app db.App) error {
		previous, err := tx.GetConsoleCount(ctx, appID)
		if err != nil && !database.IsNoRows(err) {
			return err
		}
		requestedAt := previous.RecheckRequestedAt
		if testerCount < app.TesterCount && (requestedAt == nil || now.Sub(*requestedAt) >= minRecheckInterval) {
			requestedAt = &now
			if err := requestOptInRechecks(ctx, tx, now, app); err != nil {
				return err
			}
		}
		return tx.UpsertConsoleCount(ctx, db.UpsertConsoleCountParams{
			AppID: appID, ConsoleTesterCount: testerCount, OwnTesterCount: app.TesterCount,
			RecordedAt: now, RecheckRequestedAt: requestedAt,
		})
	})
}

func requestOptInRechecks(ctx context.Context, tx *database.Tx, now time.Time, app db.App) error {
	states := []db.AssignmentState{db.AssignmentStateActive, db.AssignmentStateFlagged}
	// An outcome releases the completed testers.
	if app.Outcome == nil {
		states = append(states, db.AssignmentStateCompleted)
	}
	testers, err := listRoundTesters(ctx, tx, app.ID, app.Round, states...)
	if err != nil {
		return err
	}
	return notifyTesters(tx, now, app, testers, notification.TypeOptInRecheck)
}
