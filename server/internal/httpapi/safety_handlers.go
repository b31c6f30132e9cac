package httpapi

import (
	"context"

	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/moderation"
	"dozen/server/internal/pagination"
)

func (h *handler) BlockMember(
	ctx context.Context, request contract.BlockMemberRequestObject,
) (contract.BlockMemberResponseObject, error) {
	if err := h.Moderation.BlockMember(ctx, getMemberID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.BlockMember204Response{}, nil
}

func (h *handler) UnblockMember(
	ctx context.Context, request contract.UnblockMemberRequestObject,
) (contract.UnblockMemberResponseObject, error) {
	if err := h.Moderation.UnblockMember(ctx, getMemberID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.UnblockMember204Response{}, nil
}

func (h *handler) ListBlockedMembers(
	ctx context.Context, request contract.ListBlockedMembersRequestObject,
) (contract.ListBlockedMembersResponseObject, error) {
	page, err := h.Moderation.ListBlockedMembers(ctx, getMemberID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListBlockedMembers200JSONResponse{
		Items: pagination.MapItems(page.Items, newBlockedMember), NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) ReportAbuse(
	ctx context.Context, request contract.ReportAbuseRequestObject,
) (contract.ReportAbuseResponseObject, error) {
	report := moderation.AbuseReport{
		SubjectType: db.CaseSubjectType(request.Body.SubjectType),
		SubjectID:   request.Body.SubjectID,
		Category:    db.AbuseCategory(request.Body.Category),
		Note:        getValueOrZero(request.Body.Note),
	}
	if err := h.Moderation.ReportAbuse(ctx, getMemberID(ctx), report); err != nil {
		return nil, err
	}
	return contract.ReportAbuse204Response{}, nil
}

func (h *handler) DisputeBugReport(
	ctx context.Context, request contract.DisputeBugReportRequestObject,
) (contract.DisputeBugReportResponseObject, error) {
	if err := h.Moderation.DisputeReport(ctx, getMemberID(ctx), request.ID, request.Body.Note); err != nil {
		return nil, err
	}
	return contract.DisputeBugReport204Response{}, nil
}

func (h *handler) RequestStartFailureReview(
	ctx context.Context, request contract.RequestStartFailureReviewRequestObject,
) (contract.RequestStartFailureReviewResponseObject, error) {
	if err := h.Moderation.RequestStartFailureReview(ctx, getMemberID(ctx), request.ID, request.Body.Note); err != nil {
		return nil, err
	}
	return contract.RequestStartFailureReview204Response{}, nil
}

func newBlockedMember(row db.ListBlocksRow) contract.BlockedMember {
	return contract.BlockedMember{ID: row.ID, DisplayName: row.DisplayName, BlockedAt: row.CreatedAt}
}
