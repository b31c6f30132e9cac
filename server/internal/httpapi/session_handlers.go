package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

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
