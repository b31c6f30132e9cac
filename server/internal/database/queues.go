package database

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// One transaction can cause dozens of notifications and live events. It queues them, and
// InTransaction writes each kind in one statement before the commit. Until then no query sees them.

// QueuedNotification is a row of notifications. Its JSON names are the columns, and a zero value is NULL.
type QueuedNotification struct {
	ID         uuid.UUID `json:"id"`
	MemberID   uuid.UUID `json:"member_id"`
	Type       string    `json:"type"`
	ActorID    uuid.UUID `json:"actor_id,omitzero"`
	AppID      uuid.UUID `json:"app_id,omitzero"`
	TargetID   uuid.UUID `json:"target_id,omitzero"`
	DeadlineAt time.Time `json:"deadline_at,omitzero"`
	Amount     int32     `json:"amount,omitzero"`
	CreatedAt  time.Time `json:"created_at"`
}

// QueueNotification is for notification.Send.
func (tx *Tx) QueueNotification(notification QueuedNotification) {
	tx.queuedNotifications = append(tx.queuedNotifications, notification)
}

// QueueLiveEvent is for notification.Publish.
func (tx *Tx) QueueLiveEvent(topic string, memberID uuid.UUID) {
	tx.queuedLiveEvents.Topics = append(tx.queuedLiveEvents.Topics, topic)
	tx.queuedLiveEvents.MemberIds = append(tx.queuedLiveEvents.MemberIds, memberID)
}

func (tx *Tx) writeQueues(ctx context.Context) error {
	if len(tx.queuedNotifications) > 0 {
		rows, err := json.Marshal(tx.queuedNotifications)
		if err != nil {
			return fmt.Errorf("encode notifications: %w", err)
		}
		if err := tx.InsertNotifications(ctx, rows); err != nil {
			return fmt.Errorf("insert notifications: %w", err)
		}
	}
	if len(tx.queuedLiveEvents.Topics) > 0 {
		if err := tx.PublishLiveEvents(ctx, tx.queuedLiveEvents); err != nil {
			return fmt.Errorf("publish live events: %w", err)
		}
	}
	return nil
}
