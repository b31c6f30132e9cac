// Package message keeps one text thread per assignment, between its tester and the app's owner.
package message

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/apperror"
	"dozen/server/internal/clock"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
	"dozen/server/internal/textinput"
)

// CodeThreadClosed refuses a message after a block in either direction, or to a deleted member.
const CodeThreadClosed = "thread_closed"

const maxTextLength = 2000

// Service is the entry point for requests. Every method returns NotFound to a
// member who is neither the assignment's tester nor the app's owner.
type Service struct {
	pool *pgxpool.Pool
	// queries runs reads that need no transaction.
	queries *db.Queries
	clock   clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock}
}

// Thread describes a conversation from one member's side.
type Thread struct {
	App         db.App
	Counterpart db.MemberSummary
	IsClosed    bool
}

// Message is a stored message and the title of the report that it refers to, if any.
type Message = db.ListMessagesRow

// ListMessages returns the thread and a page of its messages, newest first.
// A reportID selects only the messages that refer to that report.
func (s *Service) ListMessages(
	ctx context.Context, viewerID, assignmentID uuid.UUID, reportID *uuid.UUID, request pagination.Request,
) (Thread, pagination.Page[Message], error) {
	before, err := pagination.DecodeCursor(request, pagination.NewestFirst())
	if err != nil {
		return Thread{}, pagination.Page[Message]{}, err
	}
	thread, err := getThread(ctx, s.queries, viewerID, assignmentID)
	if err != nil {
		return Thread{}, pagination.Page[Message]{}, err
	}
	rows, err := s.queries.ListMessages(ctx, db.ListMessagesParams{
		AssignmentID: assignmentID, ReportID: reportID,
		BeforeTime: before.Time, BeforeID: before.ID, FetchLimit: request.FetchLimit(),
	})
	if err != nil {
		return Thread{}, pagination.Page[Message]{}, fmt.Errorf("list messages of assignment %s: %w", assignmentID, err)
	}
	page, err := pagination.NewPage(request, rows, func(row Message) pagination.TimeKey {
		return pagination.TimeKey{Time: row.Message.CreatedAt, ID: row.Message.ID}
	})
	return thread, page, err
}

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

// MarkRead marks the messages that readerID received, up to and including
// lastMessageID. A reportID limits that to the messages that refer to the report.
func (s *Service) MarkRead(ctx context.Context, readerID, assignmentID, lastMessageID uuid.UUID, reportID *uuid.UUID) error {
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		if _, err := getThread(ctx, tx.Queries, readerID, assignmentID); err != nil {
			return err
		}
		markedCount, err := tx.MarkMessagesRead(ctx, db.MarkMessagesReadParams{
			AssignmentID: assignmentID, ReaderID: readerID, LastMessageID: lastMessageID, ReportID: reportID,
		})
		if err != nil || markedCount == 0 {
			return err
		}
		publishUnreadCounts(tx, readerID)
		return nil
	})
}

func getThread(ctx context.Context, queries *db.Queries, viewerID, assignmentID uuid.UUID) (Thread, error) {
	row, err := queries.GetThread(ctx, db.GetThreadParams{ViewerID: viewerID, AssignmentID: assignmentID})
	if err != nil {
		return Thread{}, database.NotFoundIfNoRows(err)
	}
	return Thread{App: row.App, Counterpart: row.MemberSummary, IsClosed: row.IsClosed}, nil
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

// publishUnreadCounts refreshes the lists that show a member's number of unread messages.
func publishUnreadCounts(tx *database.Tx, memberID uuid.UUID) {
	for _, topic := range []notification.Topic{notification.TopicAssignments, notification.TopicApps, notification.TopicReports} {
		notification.Publish(tx, topic, memberID)
	}
}
