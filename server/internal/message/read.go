package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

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
