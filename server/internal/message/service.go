// Package message keeps one text thread per assignment, between its tester and the app's owner.
package message

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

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

func getThread(ctx context.Context, queries *db.Queries, viewerID, assignmentID uuid.UUID) (Thread, error) {
	row, err := queries.GetThread(ctx, db.GetThreadParams{ViewerID: viewerID, AssignmentID: assignmentID})
	if err != nil {
		return Thread{}, database.NotFoundIfNoRows(err)
	}
	return Thread{App: row.App, Counterpart: row.MemberSummary, IsClosed: row.IsClosed}, nil
}

// publishUnreadCounts refreshes the lists that show a member's number of unread messages.
func publishUnreadCounts(tx *database.Tx, memberID uuid.UUID) {
	for _, topic := range []notification.Topic{notification.TopicAssignments, notification.TopicApps, notification.TopicReports} {
		notification.Publish(tx, topic, memberID)
	}
}
