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
)

// RecordOutcome stores Google's answer for a completed app, or for one whose new
// round began before that answer. A repeat changes nothing, and an approval can
// replace a rejection. It conflicts with codeAppNotCompleted and codeAlreadyApproved.
func (s *Service) RecordOutcome(ctx context.Context, ownerID, appID uuid.UUID, outcome db.RoundOutcome) error {
	return s.changeOwnApp(ctx, ownerID, appID, func(tx *database.Tx, now time.Time, app db.App) error {
		isRejection := outcome == db.RoundOutcomeRejected
		switch {
		case app.Outcome != nil && *app.Outcome == outcome:
			return nil
		case app.Outcome != nil && *app.Outcome == db.RoundOutcomeApproved:
			return apperror.Conflict(codeAlreadyApproved)
		case app.Status == db.AppStatusCompleted, app.IsPreviousOutcomePending && !isRejection:
			return storeRoundOutcome(ctx, tx, now, app, outcome)
		case app.IsPreviousOutcomePending:
			return rejectPreviousRound(ctx, tx, now, app)
		case isRejection && app.RejectedAt != nil:
			return nil
		default:
			return apperror.Conflict(codeAppNotCompleted)
		}
	})
}

// storeRoundOutcome stores the outcome of the current round and a snapshot of its drafts.
func storeRoundOutcome(ctx context.Context, tx *database.Tx, now time.Time, app db.App, outcome db.RoundOutcome) error {
	if err := storeSnapshot(ctx, tx, now, app); err != nil {
		return err
	}
	if err := tx.Deferred.SetAppOutcome(ctx, db.SetAppOutcomeParams{ID: app.ID, Outcome: outcome, Now: now}); err != nil {
		return err
	}
	return notifyTestersOfOutcome(ctx, tx, now, app, outcome)
}

// rejectPreviousRound leaves the current round running, as the further test that Google asks for.
func rejectPreviousRound(ctx context.Context, tx *database.Tx, now time.Time, app db.App) error {
	if err := tx.RejectPreviousRound(ctx, db.RejectPreviousRoundParams{ID: app.ID, Now: now}); err != nil {
		return err
	}
	return notifyTestersOfOutcome(ctx, tx, now, app, db.RoundOutcomeRejected)
}

// notifyTestersOfOutcome notifies the completed testers of the round that outcome is for.
// A rejection sends them only a live event.
func notifyTestersOfOutcome(ctx context.Context, tx *database.Tx, now time.Time, app db.App, outcome db.RoundOutcome) error {
	answeredRound := app.Round
	if app.Status != db.AppStatusCompleted {
		answeredRound--
	}
	testers, err := listRoundTesters(ctx, tx, app.ID, answeredRound, db.AssignmentStateCompleted)
	if err != nil {
		return err
	}
	if outcome == db.RoundOutcomeApproved {
		return notifyTesters(tx, now, app, testers, notification.TypeAppApproved)
	}
	refreshTesters(tx, testers)
	return nil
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
		if err := storeSnapshot(ctx, tx, now, app); err != nil {
			return err
		}
		if err := carryOverAnswers(ctx, tx, app); err != nil {
			return err
		}
		if err := tx.Deferred.StartAppRound(ctx, db.StartAppRoundParams{ID: appID, Now: now}); err != nil {
			return err
		}
		if err := exchange.CarryOverAssignments(ctx, tx, now, appID); err != nil {
			return err
		}
		notification.Publish(tx, notification.TopicMe, ownerID)
		return notifyTestersOfRoundOffer(ctx, tx, now, app)
	})
}
