package exchange

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database/db"
	"dozen/server/internal/pagination"
)

// filledRequestDisplayPeriod is how long an overview keeps showing who accepted a request.
const filledRequestDisplayPeriod = 72 * time.Hour

// AppOverview is an app as its owner follows it.
type AppOverview struct {
	App                  db.App
	Listing              AppListing
	IsPackageIDLocked    bool
	PendingProposalCount int
	ReportCount          int
	UnreadReportCount    int
	// Invite is nil unless the app has a valid one.
	Invite *db.LiveInvite
	// Assignments are the open ones and this round's completed ones, flagged ones first.
	Assignments         []AssignmentView
	ReplacementRequests []db.ReplacementRequestDetail
	Estimate            Estimate
}

// CountAssignments returns the number of the overview's assignments in state.
func (o *AppOverview) CountAssignments(state db.AssignmentState) int {
	count := 0
	for index := range o.Assignments {
		if o.Assignments[index].Row.State == state {
			count++
		}
	}
	return count
}

// CountOpenedToday returns the number of active testers with a counted Session on their own current day.
func (o *AppOverview) CountOpenedToday() int {
	count := 0
	for index := range o.Assignments {
		if view := &o.Assignments[index]; view.Row.State == db.AssignmentStateActive && view.IsTodayCounted {
			count++
		}
	}
	return count
}

// ListOwnApps returns the owner's apps that are not archived, newest first.
func (s *Service) ListOwnApps(
	ctx context.Context, ownerID uuid.UUID, request pagination.Request,
) (pagination.Page[*AppOverview], error) {
	var empty pagination.Page[*AppOverview]
	now := s.clock.Now()
	after, err := pagination.DecodeCursor(request, pagination.NewestFirst())
	if err != nil {
		return empty, err
	}
	rows, err := s.queries.ListOwnAppPage(ctx, db.ListOwnAppPageParams{
		OwnerID: ownerID, Now: now, CreatedAt: after.Time, ID: after.ID, RowLimit: request.FetchLimit(),
	})
	if err != nil {
		return empty, err
	}
	overviews := pagination.MapItems(rows, func(row db.ListOwnAppPageRow) *AppOverview {
		return &AppOverview{
			App:                  row.App,
			Listing:              newAppListing(newListedApp(row.App), row.MemberSummary, ownerID, now),
			IsPackageIDLocked:    row.HasAssignment,
			PendingProposalCount: int(row.PendingProposalCount),
			ReportCount:          int(row.ReportCount),
			UnreadReportCount:    int(row.UnreadReportCount),
			Invite:               getOverviewInvite(row),
		}
	})
	if err := s.loadOverviewLists(ctx, now, ownerID, overviews); err != nil {
		return empty, err
	}
	return pagination.NewPage(request, overviews, func(overview *AppOverview) pagination.TimeKey {
		return pagination.TimeKey{Time: overview.App.CreatedAt, ID: overview.App.ID}
	})
}

// loadOverviewLists fills in the assignments and requests of all overviews, in one statement each.
func (s *Service) loadOverviewLists(ctx context.Context, now time.Time, ownerID uuid.UUID, overviews []*AppOverview) error {
	overviewsByAppID := make(map[uuid.UUID]*AppOverview, len(overviews))
	appIDs := make([]uuid.UUID, len(overviews))
	for index, overview := range overviews {
		overviewsByAppID[overview.App.ID], appIDs[index] = overview, overview.App.ID
	}
	views, err := LoadCurrentAssignments(ctx, s.queries, now, ownerID, appIDs...)
	if err != nil {
		return err
	}
	for _, view := range views {
		overview := overviewsByAppID[view.Row.AppID]
		overview.Assignments = append(overview.Assignments, view)
	}
	for _, overview := range overviews {
		overview.Estimate = NewEstimate(overview.App, overview.Assignments, now)
	}
	requests, err := s.queries.ListCurrentReplacementRequests(ctx, db.ListCurrentReplacementRequestsParams{
		AppIds: appIDs, FilledAfter: now.Add(-filledRequestDisplayPeriod),
	})
	for _, request := range requests {
		overview := overviewsByAppID[request.AppID]
		overview.ReplacementRequests = append(overview.ReplacementRequests, request)
	}
	return err
}

// getOverviewInvite returns nil unless the app has a valid invite.
func getOverviewInvite(row db.ListOwnAppPageRow) *db.LiveInvite {
	if row.InviteToken == nil {
		return nil
	}
	return &db.LiveInvite{
		Token: *row.InviteToken, AppID: row.App.ID, ExpiresAt: *row.InviteExpiresAt, UseCount: *row.InviteUseCount,
	}
}
