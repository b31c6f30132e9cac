package httpapi

import (
	"context"

	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

func (h *handler) ListApps(
	ctx context.Context, request contract.ListAppsRequestObject,
) (contract.ListAppsResponseObject, error) {
	filter := exchange.DiscoveryFilter{
		NeedsTesters: getValueOrZero(request.Params.NeedsTesters),
		Query:        getValueOrZero(request.Params.Query),
	}
	page, err := h.Exchange.ListApps(ctx, getMemberID(ctx), filter, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListApps200JSONResponse{Items: pagination.MapItems(page.Items, newListedApp), NextCursor: page.NextCursor}, nil
}

func (h *handler) GetApp(
	ctx context.Context, request contract.GetAppRequestObject,
) (contract.GetAppResponseObject, error) {
	view, err := h.Exchange.GetApp(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetApp200JSONResponse(newDetailedApp(view)), nil
}

func (h *handler) UpdateApp(
	ctx context.Context, request contract.UpdateAppRequestObject,
) (contract.UpdateAppResponseObject, error) {
	update := exchange.AppUpdate{Name: request.Body.Name, PackageID: request.Body.PackageID, Description: request.Body.Description}
	if steps := request.Body.CompletedSetupSteps; steps != nil {
		update.CompletedSetupSteps = convertEnums[string](*steps)
	}
	view, err := h.Exchange.UpdateApp(ctx, getMemberID(ctx), request.ID, update)
	if err != nil {
		return nil, err
	}
	return contract.UpdateApp200JSONResponse(newDetailedApp(view)), nil
}

func (h *handler) DeleteAppIcon(
	ctx context.Context, request contract.DeleteAppIconRequestObject,
) (contract.DeleteAppIconResponseObject, error) {
	view, err := h.Exchange.ReplaceAppIcon(ctx, getMemberID(ctx), request.ID, nil)
	if err != nil {
		return nil, err
	}
	return contract.DeleteAppIcon200JSONResponse(newDetailedApp(view)), nil
}

func (h *handler) ReplaceAppRequirements(
	ctx context.Context, request contract.ReplaceAppRequirementsRequestObject,
) (contract.ReplaceAppRequirementsResponseObject, error) {
	view, err := h.Exchange.ReplaceAppRequirements(ctx, getMemberID(ctx), request.ID, exchange.AppRequirements{
		Countries:   request.Body.Countries,
		MinAPILevel: convertOptionalInteger[int32](request.Body.MinAPILevel),
		Price:       getValueOrZero(request.Body.Price),
		AccessNotes: getValueOrZero(request.Body.AccessNotes),
	})
	if err != nil {
		return nil, err
	}
	return contract.ReplaceAppRequirements200JSONResponse(newDetailedApp(view)), nil
}

func (h *handler) ArchiveApp(
	ctx context.Context, request contract.ArchiveAppRequestObject,
) (contract.ArchiveAppResponseObject, error) {
	view, err := h.Exchange.ArchiveOwnApp(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.ArchiveApp200JSONResponse(newDetailedApp(view)), nil
}

func (h *handler) BoostApp(
	ctx context.Context, request contract.BoostAppRequestObject,
) (contract.BoostAppResponseObject, error) {
	view, err := h.Exchange.BoostApp(ctx, getMemberID(ctx), request.ID, request.Body.ID)
	if err != nil {
		return nil, err
	}
	return contract.BoostApp200JSONResponse(newDetailedApp(view)), nil
}

func (h *handler) GetMemberProfile(
	ctx context.Context, request contract.GetMemberProfileRequestObject,
) (contract.GetMemberProfileResponseObject, error) {
	profile, err := h.Exchange.GetMemberProfile(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetMemberProfile200JSONResponse{
		Member:              newMemberSummary(profile.Member),
		ActivityScore:       profile.ActivityScore,
		OpenAssignmentCount: profile.OpenAssignmentCount,
		Apps:                pagination.MapItems(profile.LiveApps, newListedApp),
		CreatedAt:           profile.CreatedAt,
	}, nil
}
