package exchange

import (
	"context"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/notification"
)

// publishTopics tells the open apps of memberIDs to refetch each of topics.
func publishTopics(ctx context.Context, tx *database.Tx, memberIDs []uuid.UUID, topics ...notification.Topic) error {
	for _, topic := range topics {
		if err := notification.Publish(ctx, tx, topic, memberIDs...); err != nil {
			return err
		}
	}
	return nil
}
