// Package notification keeps each member's inbox and delivers live events to open apps.
package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
)

// Message is a notification to send. MemberID and Type are required; a zero value omits any other field.
type Message struct {
	// MemberID is the recipient.
	MemberID uuid.UUID
	Type     Type
	// ActorID is the other member that the text names.
	ActorID uuid.UUID
	AppID   uuid.UUID
	// TargetID identifies what a tap opens. Its meaning depends on Type.
	TargetID   uuid.UUID
	DeadlineAt time.Time
	// Amount is a number of credits or of testers.
	Amount int32
}

// Send adds message to its recipient's inbox and publishes TopicNotifications, when
// tx commits. It stores nothing if the recipient is deleted by then.
func Send(tx *database.Tx, now time.Time, message Message) error {
	if message.Type.Category() == "" {
		return fmt.Errorf("notification type %q has no category", message.Type)
	}
	tx.QueueNotification(database.QueuedNotification{
		// A version 7 id keeps the notifications of one instant in the order that they were sent.
		ID:         uuid.Must(uuid.NewV7()),
		MemberID:   message.MemberID,
		Type:       string(message.Type),
		ActorID:    message.ActorID,
		AppID:      message.AppID,
		TargetID:   message.TargetID,
		DeadlineAt: message.DeadlineAt,
		Amount:     message.Amount,
		CreatedAt:  now,
	})
	Publish(tx, TopicNotifications, message.MemberID)
	return nil
}

// DeleteMemberData deletes a member's inbox and settings. Devices are deleted with their auth sessions.
func DeleteMemberData(ctx context.Context, tx *database.Tx, memberID uuid.UUID) error {
	if err := tx.DeleteMemberNotificationData(ctx, memberID); err != nil {
		return fmt.Errorf("delete notification data: %w", err)
	}
	return nil
}
