package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

const (
	// MaxClaimAge is the age from which a notification appears only in the inbox.
	MaxClaimAge = 7 * 24 * time.Hour
	// MaxClaimCount is the most notifications that a phone shows at once. Older ones appear only in the inbox.
	MaxClaimCount = 20
)

// Service reads and updates a member's own notifications and settings.
type Service struct {
	pool    *pgxpool.Pool
	queries *db.Queries
	clock   clock.Clock
}

// NewService returns a Service that is safe for concurrent use.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock}
}

// ListNotifications returns the inbox, newest first. It includes disabled categories.
func (s *Service) ListNotifications(
	ctx context.Context, memberID uuid.UUID, request pagination.Request,
) (pagination.Page[db.NotificationDetail], error) {
	return pagination.LoadPage(request, pagination.NewestFirst(),
		func(before pagination.TimeKey) ([]db.NotificationDetail, error) {
			return s.queries.ListNotifications(ctx, db.ListNotificationsParams{
				MemberID: memberID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: request.FetchLimit(),
			})
		},
		func(row db.NotificationDetail) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		})
}

// MarkRead marks the notifications with the given ids as read. It ignores ids that are not the member's.
func (s *Service) MarkRead(ctx context.Context, memberID uuid.UUID, ids []uuid.UUID) error {
	return s.markRead(ctx, db.MarkNotificationsReadParams{MemberID: memberID, Ids: ids, Now: s.clock.Now()})
}

// MarkAllRead marks the whole inbox as read.
func (s *Service) MarkAllRead(ctx context.Context, memberID uuid.UUID) error {
	return s.markRead(ctx, db.MarkNotificationsReadParams{MemberID: memberID, IsAll: true, Now: s.clock.Now()})
}

func (s *Service) markRead(ctx context.Context, params db.MarkNotificationsReadParams) error {
	return database.InTransaction(ctx, s.pool, func(tx *database.Tx) error {
		rowCount, err := tx.MarkNotificationsRead(ctx, params)
		if err != nil {
			return fmt.Errorf("mark notifications read: %w", err)
		}
		if rowCount == 0 {
			return nil
		}
		Publish(tx, TopicNotifications, params.MemberID)
		return nil
	})
}

// RegisterDevice lets the phone of an auth session claim notifications. A repeated call replaces the token.
func (s *Service) RegisterDevice(ctx context.Context, authSessionID uuid.UUID, token string) error {
	if err := s.queries.UpsertDevice(ctx, db.UpsertDeviceParams{AuthSessionID: authSessionID, Token: token}); err != nil {
		return fmt.Errorf("register device: %w", err)
	}
	return nil
}

// ClaimNotifications returns, oldest first, the unread notifications that were sent since the phone signed in
// and that it has not claimed before. It returns none for a phone that is not registered.
// Notifications of disabled categories are claimed and dropped, so enabling a category shows no backlog.
func (s *Service) ClaimNotifications(ctx context.Context, memberID, authSessionID uuid.UUID) ([]db.NotificationDetail, error) {
	oldestTime := s.clock.Now().Add(-MaxClaimAge)
	return database.InTransactionWithResult(ctx, s.pool, func(tx *database.Tx) ([]db.NotificationDetail, error) {
		rows, err := tx.ClaimNotifications(ctx, db.ClaimNotificationsParams{AuthSessionID: authSessionID, OldestTime: oldestTime})
		if err != nil {
			return nil, fmt.Errorf("claim notifications: %w", err)
		}
		if len(rows) == 0 {
			return rows, nil
		}
		settings, err := loadSettings(ctx, tx.Queries, memberID)
		if err != nil {
			return nil, err
		}
		rows = slices.DeleteFunc(rows, func(row db.NotificationDetail) bool {
			return slices.Contains(settings.DisabledCategories, Type(row.Type).Category())
		})
		return rows[max(0, len(rows)-MaxClaimCount):], nil
	})
}
