package exchange

import (
	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/notification"
)

// publishTopics tells the open apps of memberIDs to refetch each of topics.
func publishTopics(tx *database.Tx, memberIDs []uuid.UUID, topics ...notification.Topic) {
	for _, topic := range topics {
		notification.Publish(tx, topic, memberIDs...)
	}
}
