package httpapi

import (
	"context"

	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/moderation"
	"dozen/server/internal/pagination"
)

func (h *handler) GetModerationQueue(
	ctx context.Context, _ contract.GetModerationQueueRequestObject,
) (contract.GetModerationQueueResponseObject, error) {
	counts, err := h.Moderation.CountQueue(ctx, getMemberID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetModerationQueue200JSONResponse{CaseCount: int(counts.CaseCount), FlagCount: int(counts.FlagCount)}, nil
}

func (h *handler) ListModerationCases(
	ctx context.Context, request contract.ListModerationCasesRequestObject,
) (contract.ListModerationCasesResponseObject, error) {
	kind := (*db.CaseKind)(request.Params.Kind)
	page, err := h.Moderation.ListCases(ctx, getMemberID(ctx), kind, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListModerationCases200JSONResponse{
		Items: pagination.MapItems(page.Items, newModerationCase), NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) GetModerationCase(
	ctx context.Context, request contract.GetModerationCaseRequestObject,
) (contract.GetModerationCaseResponseObject, error) {
	loaded, decision, err := h.Moderation.GetCase(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	body := newModerationCase(loaded)
	if decision != nil {
		body.Decision = new(newModerationAction(*decision))
	}
	return contract.GetModerationCase200JSONResponse(body), nil
}

func (h *handler) DecideModerationCase(
	ctx context.Context, request contract.DecideModerationCaseRequestObject,
) (contract.DecideModerationCaseResponseObject, error) {
	actionType := db.ModerationActionType(request.Body.Action)
	if err := h.Moderation.DecideCase(ctx, newActionRequest(ctx, request.Body.Reason), request.ID, actionType); err != nil {
		return nil, err
	}
	return contract.DecideModerationCase204Response{}, nil
}

func (h *handler) ListFlagGroups(
	ctx context.Context, request contract.ListFlagGroupsRequestObject,
) (contract.ListFlagGroupsResponseObject, error) {
	reason := (*db.FlagReason)(request.Params.Reason)
	page, err := h.Moderation.ListFlagGroups(ctx, getMemberID(ctx), reason, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListFlagGroups200JSONResponse{
		Items: pagination.MapItems(page.Items, newFlagGroup), NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) DismissQueueItems(
	ctx context.Context, request contract.DismissQueueItemsRequestObject,
) (contract.DismissQueueItemsResponseObject, error) {
	caseIDs, flagIDs := getValueOrZero(request.Body.CaseIds), getValueOrZero(request.Body.FlagIds)
	dismissedCount, err := h.Moderation.Dismiss(ctx, newActionRequest(ctx, request.Body.Reason), caseIDs, flagIDs)
	if err != nil {
		return nil, err
	}
	return contract.DismissQueueItems200JSONResponse{DismissedCount: dismissedCount}, nil
}

func (h *handler) ListAutomaticDrops(
	ctx context.Context, request contract.ListAutomaticDropsRequestObject,
) (contract.ListAutomaticDropsResponseObject, error) {
	page, err := h.Moderation.ListAutomaticDrops(ctx, getMemberID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListAutomaticDrops200JSONResponse(newAssignmentPage(page)), nil
}

func (h *handler) ListSuspendedMembers(
	ctx context.Context, request contract.ListSuspendedMembersRequestObject,
) (contract.ListSuspendedMembersResponseObject, error) {
	page, err := h.Moderation.ListSuspendedMembers(ctx, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListSuspendedMembers200JSONResponse{
		Items: pagination.MapItems(page.Items, newSuspendedMember), NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) GetMemberReview(
	ctx context.Context, request contract.GetMemberReviewRequestObject,
) (contract.GetMemberReviewResponseObject, error) {
	review, err := h.Moderation.GetMemberReview(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetMemberReview200JSONResponse(newMemberReview(review)), nil
}

func (h *handler) SuspendMember(
	ctx context.Context, request contract.SuspendMemberRequestObject,
) (contract.SuspendMemberResponseObject, error) {
	if err := h.Moderation.SuspendMember(ctx, newActionRequest(ctx, request.Body.Reason), request.ID); err != nil {
		return nil, err
	}
	return contract.SuspendMember204Response{}, nil
}

func (h *handler) UnsuspendMember(
	ctx context.Context, request contract.UnsuspendMemberRequestObject,
) (contract.UnsuspendMemberResponseObject, error) {
	if err := h.Moderation.UnsuspendMember(ctx, newActionRequest(ctx, request.Body.Reason), request.ID); err != nil {
		return nil, err
	}
	return contract.UnsuspendMember204Response{}, nil
}

func (h *handler) ReinstateAssignment(
	ctx context.Context, request contract.ReinstateAssignmentRequestObject,
) (contract.ReinstateAssignmentResponseObject, error) {
	if err := h.Moderation.ReinstateAssignment(ctx, newActionRequest(ctx, request.Body.Reason), request.ID); err != nil {
		return nil, err
	}
	return contract.ReinstateAssignment204Response{}, nil
}

func (h *handler) ArchiveAppAsModerator(
	ctx context.Context, request contract.ArchiveAppAsModeratorRequestObject,
) (contract.ArchiveAppAsModeratorResponseObject, error) {
	if err := h.Moderation.ArchiveApp(ctx, newActionRequest(ctx, request.Body.Reason), request.ID); err != nil {
		return nil, err
	}
	return contract.ArchiveAppAsModerator204Response{}, nil
}

func (h *handler) ListModerationActions(
	ctx context.Context, request contract.ListModerationActionsRequestObject,
) (contract.ListModerationActionsResponseObject, error) {
	page, err := h.Moderation.ListActions(ctx, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListModerationActions200JSONResponse{
		Items: pagination.MapItems(page.Items, newModerationAction), NextCursor: page.NextCursor,
	}, nil
}

func newActionRequest(ctx context.Context, reason string) moderation.ActionRequest {
	return moderation.ActionRequest{ModeratorID: getMemberID(ctx), Reason: reason}
}
