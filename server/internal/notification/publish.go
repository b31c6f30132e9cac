package notification

import (
	"github.com/google/uuid"

	"dozen/server/internal/database"
)

// Topic names the data that a client must refetch. The values are the LiveTopic enum of the contract.
type Topic string

// The values of Topic. TopicResync means all data.
const (
	TopicResync        Topic = "resync"
	TopicMe            Topic = "me"
	TopicApps          Topic = "apps"
	TopicHandshakes    Topic = "handshakes"
	TopicAssignments   Topic = "assignments"
	TopicOffers        Topic = "offers"
	TopicCredits       Topic = "credits"
	TopicNotifications Topic = "notifications"
	TopicReports       Topic = "reports"
	TopicMessages      Topic = "messages"
	TopicModeration    Topic = "moderation"
)

// Publish tells the open apps of memberIDs to refetch topic, if and when tx commits.
func Publish(tx *database.Tx, topic Topic, memberIDs ...uuid.UUID) {
	for _, memberID := range memberIDs {
		tx.QueueLiveEvent(string(topic), memberID)
	}
}
