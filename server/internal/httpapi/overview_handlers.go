package httpapi

import (
	"context"

	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

// maxOverviewTesters is the maxItems of AppOverview.testers in the contract.
const maxOverviewTesters = 5

func (h *handler) ListOwnApps(
	ctx context.Context, request contract.ListOwnAppsRequestObject,
) (contract.ListOwnAppsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Exchange.ListOwnApps(ctx, getMemberID(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListOwnApps200JSONResponse{
		Items: pagination.MapItems(page.Items, h.newAppOverview), NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) newAppOverview(overview *exchange.AppOverview) contract.AppOverview {
	app := newListedApp(overview.Listing)
	app.Settings = newAppSettings(overview.App, overview.Listing.IsBoosted, overview.IsPackageIDLocked)
	app.EligibleAt, app.Estimate = overview.Estimate.EligibleAt, new(newEstimate(overview.Estimate))
	firstAssignments := overview.Assignments[:min(len(overview.Assignments), maxOverviewTesters)]
	var invite *contract.Invite
	if overview.Invite != nil {
		invite = new(h.newInvite(*overview.Invite))
	}
	return contract.AppOverview{
		Invite:               invite,
		App:                  app,
		OpenAssignmentCount:  int(overview.App.OpenAssignmentCount),
		TargetTesterCount:    new(exchange.TargetTesterCount),
		PendingOptInCount:    overview.CountAssignments(db.AssignmentStatePendingOptin),
		FlaggedCount:         overview.CountAssignments(db.AssignmentStateFlagged),
		ActiveCount:          overview.CountAssignments(db.AssignmentStateActive),
		OpenedTodayCount:     overview.CountOpenedToday(),
		PendingProposalCount: overview.PendingProposalCount,
		ReportCount:          &overview.ReportCount,
		UnreadReportCount:    &overview.UnreadReportCount,
		Testers:              pagination.MapItems(firstAssignments, newAssignment),
		ReplacementRequests:  pagination.MapItems(overview.ReplacementRequests, newReplacementRequest),
	}
}
