package moderation

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/pagination"
)

// The queue omits what the moderator is a party to, so nobody learns who reported them.

// maxQueueCount keeps counting independent of the size of the queue.
const maxQueueCount = 100

// FlagGroup is one tester's flagged assignments, oldest flag first.
type FlagGroup struct {
	Tester      db.MemberSummary
	Assignments []exchange.AssignmentView
}

// CountQueue returns the number of open cases and of unresolved flags, each up to maxQueueCount.
func (s *Service) CountQueue(ctx context.Context, moderatorID uuid.UUID) (db.CountQueueRow, error) {
	return s.queries.CountQueue(ctx, db.CountQueueParams{ModeratorID: moderatorID, MaxCount: maxQueueCount})
}

// ListCases returns the open cases, oldest first. A nil kind selects all.
func (s *Service) ListCases(
	ctx context.Context, moderatorID uuid.UUID, kind *db.CaseKind, request pagination.Request,
) (pagination.Page[Case], error) {
	return pagination.LoadPage(request, pagination.OldestFirst(),
		func(after pagination.TimeKey) ([]Case, error) {
			return s.queries.ListOpenCases(ctx, db.ListOpenCasesParams{
				ModeratorID: moderatorID, Kind: kind, AfterTime: after.Time, AfterID: after.ID, FetchLimit: request.FetchLimit(),
			})
		},
		func(row Case) pagination.TimeKey { return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID} })
}

// GetCase returns a case and its decision, which is nil while the case is open.
func (s *Service) GetCase(ctx context.Context, moderatorID, caseID uuid.UUID) (Case, *db.ModerationActionDetail, error) {
	loaded, err := loadCase(ctx, s.queries, moderatorID, caseID)
	if err != nil || loaded.ActionID == nil {
		return loaded, nil, err
	}
	decision, err := s.queries.GetModerationAction(ctx, *loaded.ActionID)
	return loaded, &decision, err
}

// ListFlagGroups returns the unresolved flags by tester, oldest first. A nil reason selects all.
func (s *Service) ListFlagGroups(
	ctx context.Context, moderatorID uuid.UUID, reason *db.FlagReason, request pagination.Request,
) (pagination.Page[FlagGroup], error) {
	page, err := pagination.LoadPage(request, pagination.OldestFirst(),
		func(after pagination.TimeKey) ([]db.ListFlagGroupsRow, error) {
			return s.queries.ListFlagGroups(ctx, db.ListFlagGroupsParams{
				ModeratorID: moderatorID, Reason: reason, AfterTime: after.Time, AfterID: after.ID, FetchLimit: request.FetchLimit(),
			})
		},
		func(row db.ListFlagGroupsRow) pagination.TimeKey {
			return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
		})
	if err != nil {
		return pagination.Page[FlagGroup]{}, err
	}
	viewsByID, err := s.loadAssignmentViews(ctx, moderatorID, slices.Concat(
		pagination.MapItems(page.Items, func(row db.ListFlagGroupsRow) []uuid.UUID { return row.AssignmentIds })...))
	groups := pagination.MapItems(page.Items, func(row db.ListFlagGroupsRow) FlagGroup {
		assignments := pagination.MapItems(row.AssignmentIds, func(id uuid.UUID) exchange.AssignmentView { return viewsByID[id] })
		return FlagGroup{Tester: row.MemberSummary, Assignments: assignments}
	})
	return pagination.Page[FlagGroup]{Items: groups, NextCursor: page.NextCursor}, err
}

// ListAutomaticDrops returns the assignments that a deadline dropped, latest first.
func (s *Service) ListAutomaticDrops(
	ctx context.Context, moderatorID uuid.UUID, request pagination.Request,
) (pagination.Page[exchange.AssignmentView], error) {
	return pagination.LoadPage(request, pagination.NewestFirst(),
		func(before pagination.TimeKey) ([]exchange.AssignmentView, error) {
			rows, err := s.queries.ListAutomaticDrops(ctx, db.ListAutomaticDropsParams{
				ModeratorID: moderatorID, BeforeTime: before.Time, BeforeID: before.ID, FetchLimit: request.FetchLimit(),
			})
			if err != nil {
				return nil, err
			}
			return exchange.NewAssignmentViews(rows, moderatorID, s.clock.Now())
		},
		func(view exchange.AssignmentView) pagination.TimeKey {
			return pagination.TimeKey{Time: *view.Row.EndedAt, ID: view.Row.ID}
		})
}

func (s *Service) loadAssignmentViews(
	ctx context.Context, viewerID uuid.UUID, ids []uuid.UUID,
) (map[uuid.UUID]exchange.AssignmentView, error) {
	rows, err := s.queries.ListAssignmentDetails(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("load assignments: %w", err)
	}
	views, err := exchange.NewAssignmentViews(rows, viewerID, s.clock.Now())
	viewsByID := map[uuid.UUID]exchange.AssignmentView{}
	for _, view := range views {
		viewsByID[view.Row.ID] = view
	}
	return viewsByID, err
}
