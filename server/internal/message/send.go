package message

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apperror"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/notification"
	"dozen/server/internal/textinput"
)

// CodeThreadClosed refuses a message after a block in either direction, or to a deleted member.
const CodeThreadClosed = "thread_closed"

const maxTextLength = 2000

// Submission is a message to send.
type Submission struct {
	ClientID     uuid.UUID
	AssignmentID uuid.UUID
	ReportID     *uuid.UUID
	Text         string
}

// SendMessage stores a message, or returns the one that the sender already
// stored with that ClientID. Errors: a field error, CodeThreadClosed.
func (s *Service) SendMessage(ctx context.Context, senderID uuid.UUID, submission Submission) (Message, error) {
	var err error
	if submission.Text, err = textinput.ParseRequired("text", submission.Text, maxTextLength); err != nil {
		return Message{}, err
	}
	now := s.clock.Now()
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) (Message, error) {
		// The lock makes a concurrent replay wait, and then find the stored message.
		if _, err := exchange.LockCaller(ctx, tx, senderID); err != nil {
			return Message{}, err
		}
		key := db.FindMessageParams{SenderID: senderID, ClientID: submission.ClientID}
		if stored, err := tx.FindMessage(ctx, key); !database.IsNoRows(err) {
			return Message(stored), err
		}
		if err := insertMessage(ctx, tx, now, senderID, submission); err != nil {
			return Message{}, err
		}
		stored, err := tx.FindMessage(ctx, key)
		return Message(stored), err
	})
}

func insertMessage(ctx context.Context, tx *database.Tx, now time.Time, senderID uuid.UUID, submission Submission) error {
	thread, err := getThread(ctx, tx.Queries, senderID, submission.AssignmentID)
	if err != nil {
		return err
	}
	if thread.IsClosed {
		return apperror.Conflict(CodeThreadClosed)
	}
	if err := checkReport(ctx, tx, submission); err != nil {
		return err
	}
	if err := notifyOfFirstUnreadMessage(ctx, tx, now, senderID, submission.AssignmentID, thread); err != nil {
		return err
	}
	err = tx.InsertMessage(ctx, db.InsertMessageParams{
		// A version 7 id keeps the messages of one instant in the order that they were sent.
		ID:           uuid.Must(uuid.NewV7()),
		AssignmentID: submission.AssignmentID,
		SenderID:     senderID,
		ClientID:     submission.ClientID,
		ReportID:     submission.ReportID,
		Text:         submission.Text,
		CreatedAt:    now,
	})
	if err != nil {
		return fmt.Errorf("insert message: %w", err)
	}
	notification.Publish(tx, notification.TopicMessages, senderID, thread.Counterpart.ID)
	publishUnreadCounts(tx, thread.Counterpart.ID)
	return nil
}

// checkReport refuses a ReportID that is not a report of the same assignment.
func checkReport(ctx context.Context, tx *database.Tx, submission Submission) error {
	if submission.ReportID == nil {
		return nil
	}
	isOfAssignment, err := tx.IsReportOfAssignment(ctx, db.IsReportOfAssignmentParams{
		ReportID: *submission.ReportID, AssignmentID: submission.AssignmentID,
	})
	if err == nil && !isOfAssignment {
		return apperror.InvalidField("reportId", apperror.FieldInvalid)
	}
	return err
}

// notifyOfFirstUnreadMessage sends one notification for a run of unread
// messages. Call it before the new message is inserted.
func notifyOfFirstUnreadMessage(
	ctx context.Context, tx *database.Tx, now time.Time, senderID, assignmentID uuid.UUID, thread Thread,
) error {
	hasUnread, err := tx.HasUnreadMessageFromSender(ctx, db.HasUnreadMessageFromSenderParams{AssignmentID: assignmentID, SenderID: senderID})
	if err != nil || hasUnread {
		return err
	}
	return notification.Send(tx, now, notification.Message{
		MemberID: thread.Counterpart.ID, Type: notification.TypeMessageReceived,
		ActorID: senderID, AppID: thread.App.ID, TargetID: assignmentID,
	})
}
