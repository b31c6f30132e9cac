package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// ArchiveOwnApp archives the owner's app. Another member's app is NotFound.
func (s *Service) ArchiveOwnApp(ctx context.Context, ownerID, appID uuid.UUID) (AppView, error) {
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (AppView, error) {
		if _, err := GetOwnApp(ctx, tx.Queries, ownerID, appID); err != nil {
			return AppView{}, err
		}
		if err := ArchiveApp(ctx, tx, now, appID, db.DropReasonAppArchived); err != nil {
			return AppView{}, err
		}
		return LoadAppView(ctx, tx.Queries, now, ownerID, appID)
	})
}

// ArchiveApp locks an app and calls ArchiveLockedApp.
func ArchiveApp(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID, reason db.DropReason) error {
	app, err := LockAppWithTesters(ctx, tx, appID)
	if err != nil {
		return err
	}
	return ArchiveLockedApp(ctx, tx, now, app, reason)
}

// ArchiveLockedApp cancels the app's proposals and invite, ends its open assignments
// for reason without penalty, and frees its package id. An archived app is left
// unchanged. app is the result of LockAppWithTesters.
func ArchiveLockedApp(ctx context.Context, tx *database.Tx, now time.Time, app db.App, reason db.DropReason) error {
	if app.Status == db.AppStatusArchived {
		return nil
	}
	if err := tx.Deferred.MarkAppArchived(ctx, app.ID); err != nil {
		return err
	}
	if err := tx.Deferred.DeleteAppInvite(ctx, app.ID); err != nil {
		return err
	}
	if err := CancelAppProposals(ctx, tx, now, app.ID); err != nil {
		return err
	}
	if err := endAppAssignments(ctx, tx, now, app.ID, reason); err != nil {
		return err
	}
	if _, err := refreshApp(ctx, tx, now, app.ID); err != nil {
		return err
	}
	publishTopics(tx, []uuid.UUID{app.OwnerID}, notification.TopicApps, notification.TopicMe)
	return nil
}
