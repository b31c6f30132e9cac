package httpapi

import (
	"context"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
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

// loadGuidedAssignments is newAssignment plus the guidance of those that the caller tests.
func (h *handler) loadGuidedAssignments(ctx context.Context, views ...exchange.AssignmentView) ([]contract.Assignment, error) {
	guidanceByID, err := h.Readiness.LoadGuidance(ctx, getMemberID(ctx), views...)
	if err != nil {
		return nil, err
	}
	return pagination.MapItems(views, func(view exchange.AssignmentView) contract.Assignment {
		assignment := newAssignment(view)
		if guidance := guidanceByID[assignment.ID]; guidance != (readiness.Guidance{}) {
			assignment.Guidance = newTesterGuidance(guidance)
		}
		return assignment
	}), nil
}

func newTesterGuidance(guidance readiness.Guidance) *contract.TesterGuidance {
	converted := &contract.TesterGuidance{
		IsOptInRecheckRequested: database.NullIfZero(guidance.IsOptInRecheckRequested),
		FollowUp:                database.NullIfZero(contract.FollowUp(guidance.FollowUp)),
		StayOptedInUntil:        guidance.StayOptedInUntil,
	}
	if suggestion := guidance.Suggestion; suggestion != nil {
		converted.Suggestion = &contract.FeatureSuggestion{
			FeatureID: suggestion.FeatureID, Title: suggestion.Title,
			IsTicked: suggestion.IsTicked, Note: database.NullIfZero(suggestion.Note),
		}
	}
	if release := guidance.NewerRelease; release != nil {
		converted.NewerRelease = &contract.NewerRelease{VersionCode: release.VersionCode, Notes: database.NullIfZero(release.Notes)}
	}
	return converted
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
