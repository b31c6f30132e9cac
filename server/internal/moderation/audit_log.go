package moderation

import (
	"context"

	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

// ListActions returns the audit log, latest first.
func (s *Service) ListActions(ctx context.Context, request pagination.Request) (pagination.Page[db.ModerationActionDetail], error) {
	return pagination.LoadPage(request, pagination.NewestFirst(),
		func(before pagination.TimeKey) ([]db.ModerationActionDetail, error) {
			return s.queries.ListModerationActions(ctx, db.ListModerationActionsParams{
				BeforeTime: before.Time, BeforeID: before.ID, FetchLimit: request.FetchLimit(),
			})
		},
		func(row db.ModerationActionDetail) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		})
}
