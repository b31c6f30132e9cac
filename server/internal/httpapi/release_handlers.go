package httpapi

import (
	"context"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

func (h *handler) ListReleases(
	ctx context.Context, request contract.ListReleasesRequestObject,
) (contract.ListReleasesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Readiness.ListReleases(ctx, getMemberID(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListReleases200JSONResponse{Items: pagination.MapItems(page.Items, newRelease), NextCursor: page.NextCursor}, nil
}

func (h *handler) SaveReleaseNotes(
	ctx context.Context, request contract.SaveReleaseNotesRequestObject,
) (contract.SaveReleaseNotesResponseObject, error) {
	if err := h.Readiness.SaveReleaseNotes(ctx, getMemberID(ctx), request.ID, request.VersionCode, request.Body.Notes); err != nil {
		return nil, err
	}
	return contract.SaveReleaseNotes204Response{}, nil
}

func newRelease(row db.ListReleasePageRow) contract.Release {
	return contract.Release{
		VersionCode: row.VersionCode,
		Notes:       database.NullIfZero(row.Notes),
		IsUpdate:    row.IsUpdate,
		TesterCount: int(row.TesterCount),
		FixCount:    int(row.FixCount),
		FirstSeenAt: row.FirstSeenAt,
	}
}
