package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

// MemberProfile is what any member can see of another. It holds no address.
type MemberProfile struct {
	Member              db.MemberSummary
	ActivityScore       int
	OpenAssignmentCount int
	LiveApps            []AppListing
	CreatedAt           time.Time
}

// GetMemberProfile returns NotFound for a suspended or deleted member, and if
// either member blocked the other.
func (s *Service) GetMemberProfile(ctx context.Context, viewerID, memberID uuid.UUID) (MemberProfile, error) {
	now := s.clock.Now()
	row, err := s.queries.GetMemberProfile(ctx, db.GetMemberProfileParams{MemberID: memberID, ViewerID: viewerID})
	if err != nil {
		return MemberProfile{}, database.NotFoundIfNoRows(err)
	}
	apps, err := s.queries.ListLiveAppsByOwner(ctx, memberID)
	if err != nil {
		return MemberProfile{}, err
	}
	return MemberProfile{
		Member:              row.MemberSummary,
		ActivityScore:       int(row.ActivityScore),
		OpenAssignmentCount: int(row.OpenAssignmentCount),
		LiveApps: pagination.MapItems(apps, func(app db.App) AppListing {
			return newAppListing(newListedApp(app), row.MemberSummary, viewerID, now)
		}),
		CreatedAt: row.CreatedAt,
	}, nil
}
