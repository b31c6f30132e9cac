package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// subscribeToNextApp does nothing if Discovery shows memberID another member's app.
func subscribeToNextApp(ctx context.Context, queries *db.Queries, now time.Time, memberID uuid.UUID) error {
	return queries.SubscribeToNextAppIfAlone(ctx, db.SubscribeToNextAppIfAloneParams{
		MemberID: memberID, SeenAfter: now.Add(-recentlySeenWindow),
	})
}

// announceApp notifies the members who saw only their own apps, once each, and
// subscribes the new owner if they are now in that position.
func announceApp(ctx context.Context, tx *database.Tx, now time.Time, app db.App) error {
	subscriberIDs, err := tx.TakeNextAppSubscribers(ctx, app.OwnerID)
	if err != nil {
		return err
	}
	for _, subscriberID := range subscriberIDs {
		err := notification.Send(tx, now, notification.Message{
			MemberID: subscriberID, Type: notification.TypeAppRegistered, ActorID: app.OwnerID, AppID: app.ID,
		})
		if err != nil {
			return err
		}
	}
	notification.Publish(tx, notification.TopicApps, subscriberIDs...)
	return subscribeToNextApp(ctx, tx.Queries, now, app.OwnerID)
}
