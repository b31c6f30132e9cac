package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

func (h *handler) ListAssignments(
	ctx context.Context, request contract.ListAssignmentsRequestObject,
) (contract.ListAssignmentsResponseObject, error) {
	scope := exchange.AssignmentScope(getValueOrZero(request.Params.Scope))
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Exchange.ListAssignments(ctx, getMemberID(ctx), scope, pageRequest)
	if err != nil {
		return nil, err
	}
	assignments, err := h.loadGuidedAssignments(ctx, page.Items...)
	if err != nil {
		return nil, err
	}
	return contract.ListAssignments200JSONResponse{Items: assignments, NextCursor: page.NextCursor}, nil
}

func (h *handler) ListAppAssignments(
	ctx context.Context, request contract.ListAppAssignmentsRequestObject,
) (contract.ListAppAssignmentsResponseObject, error) {
	scope := exchange.AssignmentScope(getValueOrZero(request.Params.Scope))
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Exchange.ListAppAssignments(ctx, getMemberID(ctx), request.ID, scope, pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListAppAssignments200JSONResponse(newAssignmentPage(page)), nil
}

func (h *handler) GetAssignment(
	ctx context.Context, request contract.GetAssignmentRequestObject,
) (contract.GetAssignmentResponseObject, error) {
	view, err := h.Exchange.GetAssignment(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	assignments, err := h.loadGuidedAssignments(ctx, view)
	if err != nil {
		return nil, err
	}
	return contract.GetAssignment200JSONResponse(assignments[0]), nil
}

func (h *handler) ConfirmOptIn(
	ctx context.Context, request contract.ConfirmOptInRequestObject,
) (contract.ConfirmOptInResponseObject, error) {
	view, err := h.Exchange.ConfirmOptIn(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.ConfirmOptIn200JSONResponse(newAssignment(view)), nil
}

func (h *handler) LeaveAssignment(
	ctx context.Context, request contract.LeaveAssignmentRequestObject,
) (contract.LeaveAssignmentResponseObject, error) {
	view, err := h.Exchange.LeaveAssignment(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.LeaveAssignment200JSONResponse(newAssignment(view)), nil
}

func (h *handler) RecordSession(
	ctx context.Context, request contract.RecordSessionRequestObject,
) (contract.RecordSessionResponseObject, error) {
	session, err := h.Exchange.RecordSession(ctx, getPhone(ctx), exchange.SessionReport{
		ID:                   request.Body.ID,
		AssignmentID:         request.Body.AssignmentID,
		OpenedAt:             request.Body.OpenedAt,
		TimeZone:             request.Body.TimeZone,
		IsInstalled:          request.Body.Installed,
		InstallerPackageName: request.Body.InstallerPackageName,
		VersionCode:          request.Body.VersionCode,
	})
	if err != nil {
		return nil, err
	}
	return contract.RecordSession201JSONResponse{
		ID:           session.ID,
		AssignmentID: session.AssignmentID,
		Day:          types.Date{Time: session.Day},
		Installed:    session.Installed,
		Counted:      session.Counted,
		OpenedAt:     session.OpenedAt,
	}, nil
}

func (h *handler) RecordInstallChecks(
	ctx context.Context, request contract.RecordInstallChecksRequestObject,
) (contract.RecordInstallChecksResponseObject, error) {
	results := pagination.MapItems(request.Body.Results, func(result contract.InstallCheckResult) exchange.InstallCheckResult {
		return exchange.InstallCheckResult{AssignmentID: result.AssignmentID, IsInstalled: result.Installed}
	})
	if err := h.Exchange.RecordInstallChecks(ctx, getPhone(ctx), request.Body.CheckedAt, results); err != nil {
		return nil, err
	}
	return contract.RecordInstallChecks204Response{}, nil
}

func getPhone(ctx context.Context) exchange.Phone {
	caller := getCaller(ctx)
	return exchange.Phone{MemberID: caller.MemberID, AuthSessionID: caller.AuthSessionID}
}

func newAssignmentPage(page pagination.Page[exchange.AssignmentView]) contract.AssignmentPage {
	return contract.AssignmentPage{Items: pagination.MapItems(page.Items, newAssignment), NextCursor: page.NextCursor}
}

func newAssignment(view exchange.AssignmentView) contract.Assignment {
	row := &view.Row
	assignment := contract.Assignment{
		ID:    row.ID,
		AppID: row.AppID,
		App: newAppSummary(db.App{
			ID: row.AppID, Name: row.AppName, PackageID: row.AppPackageID,
			IconKey: row.AppIconKey, Status: row.AppStatus, Price: row.AppPrice,
		}),
		Owner: newMemberSummary(db.MemberSummary{
			ID: row.OwnerID, DisplayName: row.OwnerDisplayName, Rank: row.OwnerRank,
			CompletedTestCount: row.OwnerCompletedTestCount, EndedTestCount: row.OwnerEndedTestCount,
		}),
		TesterID: row.TesterID,
		Tester: newMemberSummary(db.MemberSummary{
			ID: row.TesterID, DisplayName: row.TesterDisplayName, Rank: row.TesterRank,
			CompletedTestCount: row.TesterCompletedTestCount, EndedTestCount: row.TesterEndedTestCount,
		}),
		HandshakeID:          row.HandshakeID,
		Origin:               contract.AssignmentOrigin(row.Origin),
		External:             row.External,
		State:                contract.AssignmentState(row.State),
		OptedIn:              row.OptedInAt != nil,
		OptInURL:             exchange.GetOptInURL(row.AppPackageID),
		StoreURL:             exchange.GetStoreURL(row.AppPackageID),
		JoinedAt:             row.JoinedAt,
		LastSessionAt:        row.LastSessionAt,
		DayNumber:            view.DayNumber,
		Days:                 newDayStates(view.Days),
		CountedDayCount:      len(row.CountedDays),
		MissedDays:           view.MissedDays,
		IsTodayCounted:       view.IsTodayCounted,
		TodayEndsAt:          view.TodayEndsAt,
		EarnedCredits:        int(row.EarnedCredits),
		Flag:                 newUnresolvedFlag(row),
		OptInDeadlineAt:      view.OptInDeadlineAt,
		InactiveFlagAt:       view.InactiveFlagAt,
		PausedUntil:          view.PausedUntil,
		IsPaused:             view.IsPaused,
		IsInstalledFromPlay:  view.IsInstalledFromPlay,
		VersionCode:          row.VersionCode,
		AccessNotes:          view.AccessNotes,
		LeaveOutcome:         (*contract.LeaveOutcome)(view.LeaveOutcome),
		DropReason:           (*contract.DropReason)(row.DropReason),
		IsPenalized:          row.IsPenalized,
		ReinstatementRefusal: (*contract.ReinstatementRefusal)(row.ReinstatementRefusal),
		UnreadMessageCount:   &view.UnreadMessageCount,
		EndedAt:              row.EndedAt,
		CreatedAt:            row.CreatedAt,
	}
	if row.IsPenalized {
		assignment.PenaltyCredits = new(int(row.PenaltyCredits))
	}
	return assignment
}

func newDayStates(days []exchange.DayState) []contract.DayState {
	return pagination.MapItems(days, func(day exchange.DayState) contract.DayState { return contract.DayState(day) })
}

// newUnresolvedFlag returns nil unless the assignment is flagged.
func newUnresolvedFlag(row *db.AssignmentDetail) *contract.Flag {
	if row.FlagID == nil {
		return nil
	}
	return &contract.Flag{
		ID:           *row.FlagID,
		AssignmentID: row.ID,
		Reason:       contract.FlagReason(*row.FlagReason),
		DropAt:       *row.FlagDropAt,
		CreatedAt:    *row.FlagCreatedAt,
	}
}
