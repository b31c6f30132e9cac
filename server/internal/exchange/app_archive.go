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

// ArchiveApp cancels the app's proposals and invite, ends its open assignments for
// reason without penalty, and frees its package id. An archived app is left unchanged.
func ArchiveApp(ctx context.Context, tx *database.Tx, now time.Time, appID uuid.UUID, reason db.DropReason) error {
	app, err := LockAppWithTesters(ctx, tx, appID)
	if err != nil || app.Status == db.AppStatusArchived {
		return err
	}
	if err := tx.MarkAppArchived(ctx, appID); err != nil {
		return err
	}
	if err := CancelAppProposals(ctx, tx, now, appID); err != nil {
		return err
	}
	if err := tx.DeleteAppInvite(ctx, appID); err != nil {
		return err
	}
	if err := closeAppRequests(ctx, tx, now, appID); err != nil {
		return err
	}
	if err := EndAppAssignments(ctx, tx, now, appID, reason); err != nil {
		return err
	}
	publishTopics(tx, []uuid.UUID{app.OwnerID}, notification.TopicApps, notification.TopicMe)
	return nil
}
