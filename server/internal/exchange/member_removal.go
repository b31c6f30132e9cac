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

// RemoveMember ends the part in the exchange of a locked member who is being
// deleted. Open assignments on either side end without a penalty, and the
// owners who lose a tester get a replacement request.
func RemoveMember(ctx context.Context, tx *database.Tx, now time.Time, memberID uuid.UUID) error {
	if err := DropTesterAssignments(ctx, tx, now, memberID, Drop{Reason: db.DropReasonMemberDeleted}); err != nil {
		return err
	}
	appIDs, err := tx.LockOwnApps(ctx, memberID)
	if err != nil {
		return fmt.Errorf("lock the apps of member %s: %w", memberID, err)
	}
	// Archiving also cancels the member's proposals, each of which names one of these apps.
	for _, appID := range appIDs {
		if err := ArchiveApp(ctx, tx, now, appID, db.DropReasonMemberDeleted); err != nil {
			return err
		}
	}
	return WithdrawMemberOffers(ctx, tx, memberID)
}

// WithdrawMemberOffers withdraws the pending replacement offers of a member who can no longer accept them.
func WithdrawMemberOffers(ctx context.Context, tx *database.Tx, memberID uuid.UUID) error {
	ownerIDs, err := tx.WithdrawMemberOffers(ctx, memberID)
	if err != nil {
		return fmt.Errorf("withdraw the offers of member %s: %w", memberID, err)
	}
	notification.Publish(tx, notification.TopicApps, ownerIDs...)
	return nil
}
