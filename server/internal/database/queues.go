package database

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database/db"
)

// One transaction can cause dozens of notifications and live events. It queues them, and
// InTransaction writes each kind in one statement: notifications before the commit, live events after it.

const publishTimeout = 3 * time.Second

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

func (tx *Tx) insertQueuedNotifications(ctx context.Context) error {
	if len(tx.queuedNotifications) == 0 {
		return nil
	}
	rows, err := json.Marshal(tx.queuedNotifications)
	if err != nil {
		return fmt.Errorf("encode notifications: %w", err)
	}
	return tx.Deferred.InsertNotifications(ctx, rows)
}

// publishLiveEvents runs after the commit, because a transaction that calls NOTIFY
// holds a cluster-wide lock until its WAL is flushed, which serializes all commits.
// It ignores the cancellation of ctx and only logs an error, since the write has succeeded.
func publishLiveEvents(ctx context.Context, queries *db.Queries, events db.PublishLiveEventsParams) {
	if len(events.Topics) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	if err := queries.PublishLiveEvents(ctx, events); err != nil {
		slog.ErrorContext(ctx, "publish live events", "event_count", len(events.Topics), "error", err)
	}
}
