package credit

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
	"dozen/server/internal/playstore"
)

// Service reads a member's own ledger and settles their purchases.
type Service struct {
	pool    *pgxpool.Pool
	queries *db.Queries
	clock   clock.Clock
	// store is nil when purchases are disabled.
	store        playstore.Client
	accountIDKey []byte
}

// NewService returns a Service. A nil store disables purchases.
// accountIDKey is the HMAC key of the account ids that bind a purchase to its buyer.
func NewService(pool *pgxpool.Pool, clock clock.Clock, store playstore.Client, accountIDKey []byte) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock, store: store, accountIDKey: accountIDKey}
}

// IsPurchasingEnabled reports whether a store is configured.
func (s *Service) IsPurchasingEnabled() bool {
	return s.store != nil
}

// ListTransactions returns the member's ledger, newest first.
func (s *Service) ListTransactions(
	ctx context.Context, memberID uuid.UUID, request pagination.Request,
) (pagination.Page[db.ListCreditTransactionsRow], error) {
	return pagination.LoadPage(request, pagination.NewestFirst(),
		func(before pagination.TimeKey) ([]db.ListCreditTransactionsRow, error) {
			return s.queries.ListCreditTransactions(ctx, db.ListCreditTransactionsParams{
				MemberID: memberID, BeforeTime: before.Time, BeforeID: before.ID, RowLimit: request.FetchLimit(),
			})
		},
		func(row db.ListCreditTransactionsRow) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreditTransaction.CreatedAt, ID: row.CreditTransaction.ID}
		})
}
