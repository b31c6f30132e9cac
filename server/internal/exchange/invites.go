package exchange

import (
	"context"
	"crypto/rand"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

const inviteLifetime = 30 * dayDuration

// InvitePreview is what anyone who holds a valid token may see.
type InvitePreview = db.GetInvitePreviewRow

// CreateInvite returns the valid invite of the owner's app, and creates one if
// there is none. It returns NotFound for another member's app, and CodeAppNotLive.
func (s *Service) CreateInvite(ctx context.Context, ownerID, appID uuid.UUID) (db.LiveInvite, error) {
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (db.LiveInvite, error) {
		app, err := LockOwnApp(ctx, tx, ownerID, appID)
		if err != nil {
			return db.LiveInvite{}, err
		}
		if !IsLive(app) {
			return db.LiveInvite{}, apperror.Conflict(CodeAppNotLive)
		}
		invite, err := tx.GetAppInvite(ctx, db.GetAppInviteParams{AppID: appID, Now: now})
		if database.IsNoRows(err) {
			return replaceInvite(ctx, tx, now, app)
		}
		return invite, err
	})
}

// RevokeInvite ends the invite of the owner's app, if any. Testers who joined
// stay. It returns NotFound for another member's app.
func (s *Service) RevokeInvite(ctx context.Context, ownerID, appID uuid.UUID) error {
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		if _, err := LockOwnApp(ctx, tx, ownerID, appID); err != nil {
			return err
		}
		if err := tx.DeleteAppInvite(ctx, appID); err != nil {
			return err
		}
		notification.Publish(tx, notification.TopicApps, ownerID)
		return nil
	})
}

// GetInvitePreview needs no member. It returns NotFound if token is unknown,
// revoked or expired, if the app is not live, or if its owner is suspended.
func (s *Service) GetInvitePreview(ctx context.Context, token string) (InvitePreview, error) {
	return loadInvitePreview(ctx, s.queries, s.clock.Now(), token)
}

func loadInvitePreview(ctx context.Context, queries *db.Queries, now time.Time, token string) (InvitePreview, error) {
	preview, err := queries.GetInvitePreview(ctx, db.GetInvitePreviewParams{Token: token, Now: now})
	return preview, database.NotFoundIfNoRows(err)
}

// replaceInvite gives the locked app a new invite, in place of an expired one if any.
func replaceInvite(ctx context.Context, tx *database.Tx, now time.Time, app db.App) (db.LiveInvite, error) {
	if err := tx.DeleteAppInvite(ctx, app.ID); err != nil {
		return db.LiveInvite{}, err
	}
	// rand.Text has at least 128 random bits, and no character that a chat app would cut from a link.
	err := tx.InsertInvite(ctx, db.InsertInviteParams{
		Token: rand.Text(), AppID: app.ID, ExpiresAt: now.Add(inviteLifetime),
	})
	if err != nil {
		return db.LiveInvite{}, err
	}
	notification.Publish(tx, notification.TopicApps, app.OwnerID)
	return tx.GetAppInvite(ctx, db.GetAppInviteParams{AppID: app.ID, Now: now})
}
