package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/pagination"
)

// reviewedAssignmentCount covers every open assignment and the latest ended ones.
const reviewedAssignmentCount = exchange.MaxOpenAssignments + 20

// MemberReview is the evidence about one member. It holds no address.
type MemberReview struct {
	db.GetMemberForReviewRow

	LiveApps    []db.App
	Assignments []exchange.AssignmentView
}

// GetMemberReview returns NotFound for an unknown or deleted member. Blocks do not apply to it.
func (s *Service) GetMemberReview(ctx context.Context, moderatorID, memberID uuid.UUID) (MemberReview, error) {
	member, err := s.queries.GetMemberForReview(ctx, memberID)
	if err != nil {
		return MemberReview{}, database.NotFoundIfNoRows(err)
	}
	apps, err := s.queries.ListLiveAppsByOwner(ctx, memberID)
	if err != nil {
		return MemberReview{}, fmt.Errorf("list the apps of member %s: %w", memberID, err)
	}
	first := pagination.NewestFirst()
	rows, err := s.queries.ListTesterAssignmentPage(ctx, db.ListTesterAssignmentPageParams{
		TesterID: memberID, IsOpen: true, CreatedAt: first.Time, ID: first.ID, RowLimit: reviewedAssignmentCount,
	})
	if err != nil {
		return MemberReview{}, fmt.Errorf("list the assignments of member %s: %w", memberID, err)
	}
	assignments, err := exchange.NewAssignmentViews(rows, moderatorID, s.clock.Now())
	return MemberReview{GetMemberForReviewRow: member, LiveApps: apps, Assignments: assignments}, err
}

// nameKey is the sort key of a list ordered by display name.
type nameKey struct {
	Name string    `json:"name"`
	ID   uuid.UUID `json:"id"`
}

// ListSuspendedMembers returns the suspended members by name.
func (s *Service) ListSuspendedMembers(
	ctx context.Context, request pagination.Request,
) (pagination.Page[db.ListSuspendedMembersRow], error) {
	return pagination.LoadPage(request, nameKey{},
		func(after nameKey) ([]db.ListSuspendedMembersRow, error) {
			return s.queries.ListSuspendedMembers(ctx, db.ListSuspendedMembersParams{
				AfterName: after.Name, AfterID: after.ID, FetchLimit: request.FetchLimit(),
			})
		},
		func(row db.ListSuspendedMembersRow) nameKey { return nameKey{Name: row.DisplayName, ID: row.ID} })
}
