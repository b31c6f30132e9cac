package httpapi

import (
	"context"

	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
	"dozen/server/internal/readiness"
)

func (h *handler) GetTestPlan(
	ctx context.Context, request contract.GetTestPlanRequestObject,
) (contract.GetTestPlanResponseObject, error) {
	features, err := h.Readiness.ListFeatures(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetTestPlan200JSONResponse{
		Features: pagination.MapItems(features, func(row db.ListFeaturesRow) contract.Feature {
			return contract.Feature{ID: row.ID, Title: row.Title, TesterCount: int(row.TesterCount)}
		}),
	}, nil
}

func (h *handler) SaveFeature(
	ctx context.Context, request contract.SaveFeatureRequestObject,
) (contract.SaveFeatureResponseObject, error) {
	if err := h.Readiness.SaveFeature(ctx, getMemberID(ctx), request.ID, request.FeatureID, request.Body.Title); err != nil {
		return nil, err
	}
	return contract.SaveFeature204Response{}, nil
}

func (h *handler) DeleteFeature(
	ctx context.Context, request contract.DeleteFeatureRequestObject,
) (contract.DeleteFeatureResponseObject, error) {
	if err := h.Readiness.DeleteFeature(ctx, getMemberID(ctx), request.ID, request.FeatureID); err != nil {
		return nil, err
	}
	return contract.DeleteFeature204Response{}, nil
}

func (h *handler) ListFeatureNotes(
	ctx context.Context, request contract.ListFeatureNotesRequestObject,
) (contract.ListFeatureNotesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Readiness.ListFeatureNotes(ctx, getMemberID(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListFeatureNotes200JSONResponse{
		Items: pagination.MapItems(page.Items, func(row db.ListFeatureNotePageRow) contract.FeatureNote {
			return contract.FeatureNote{
				ID: row.ID, FeatureTitle: row.Title, TesterName: row.DisplayName, Text: row.Note, CreatedAt: row.CreatedAt,
			}
		}),
		NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) TickFeature(
	ctx context.Context, request contract.TickFeatureRequestObject,
) (contract.TickFeatureResponseObject, error) {
	change := readiness.TickChange{
		TesterID: getMemberID(ctx), AssignmentID: request.ID, FeatureID: request.FeatureID, ChangedAt: request.Params.ChangedAt,
	}
	if err := h.Readiness.TickFeature(ctx, change, getValueOrZero(request.Body.Note)); err != nil {
		return nil, err
	}
	return contract.TickFeature204Response{}, nil
}

func (h *handler) UntickFeature(
	ctx context.Context, request contract.UntickFeatureRequestObject,
) (contract.UntickFeatureResponseObject, error) {
	change := readiness.TickChange{
		TesterID: getMemberID(ctx), AssignmentID: request.ID, FeatureID: request.FeatureID, ChangedAt: request.Params.ChangedAt,
	}
	if err := h.Readiness.UntickFeature(ctx, change); err != nil {
		return nil, err
	}
	return contract.UntickFeature204Response{}, nil
}
