package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/credit"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
)

const boostDuration = 24 * time.Hour

// BoostApp spends credit.BoostCost to put the owner's app first in Discovery
// for boostDuration more. A repeated boostID changes nothing. It conflicts with
// app_not_live or insufficient_credits.
func (s *Service) BoostApp(ctx context.Context, ownerID, appID, boostID uuid.UUID) (AppView, error) {
	return s.changeOwnApp(ctx, ownerID, appID, func(tx *database.Tx, now time.Time, app db.App) error {
		insertedCount, err := tx.InsertBoost(ctx, db.InsertBoostParams{
			MemberID: ownerID, ID: boostID, AppID: appID, CreatedAt: now,
		})
		if err != nil || insertedCount == 0 {
			return err
		}
		if !IsLive(app) {
			return apperror.Conflict(CodeAppNotLive)
		}
		charge := credit.Entry{MemberID: ownerID, Amount: credit.BoostCost, Reason: db.CreditReasonSpend, AppID: appID}
		if err := credit.Spend(ctx, tx, now, charge); err != nil {
			return err
		}
		startAt := now
		if isBoosted(app.BoostedUntil, now) {
			startAt = *app.BoostedUntil
		}
		return tx.UpdateBoostEnd(ctx, db.UpdateBoostEndParams{ID: appID, BoostedUntil: new(startAt.Add(boostDuration))})
	})
}

func isBoosted(boostedUntil *time.Time, now time.Time) bool {
	return boostedUntil != nil && boostedUntil.After(now)
}

// endBoost returns the app to its unboosted position in Discovery, unless the boost was extended meanwhile.
func endBoost(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID) error {
	return tx.ClearEndedBoost(ctx, db.ClearEndedBoostParams{ID: appID, Now: now})
}
