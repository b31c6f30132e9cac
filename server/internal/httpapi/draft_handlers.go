package httpapi

import (
	"context"

	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
)

func (h *handler) GetDraft(
	ctx context.Context, _ contract.GetDraftRequestObject,
) (contract.GetDraftResponseObject, error) {
	draft, err := h.Exchange.GetDraft(ctx, getMemberID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetDraft200JSONResponse(newDraft(draft)), nil
}

func (h *handler) SaveDraft(
	ctx context.Context, request contract.SaveDraftRequestObject,
) (contract.SaveDraftResponseObject, error) {
	draft, err := h.Exchange.SaveDraft(ctx, exchange.Draft{
		MemberID:  getMemberID(ctx),
		Fields:    exchange.DraftFields(request.Body.Fields),
		LastStep:  int32(request.Body.LastStep),
		UpdatedAt: request.Body.UpdatedAt,
	})
	if err != nil {
		return nil, err
	}
	return contract.SaveDraft200JSONResponse(newDraft(draft)), nil
}

func (h *handler) DiscardDraft(
	ctx context.Context, _ contract.DiscardDraftRequestObject,
) (contract.DiscardDraftResponseObject, error) {
	if err := h.Exchange.DiscardDraft(ctx, getMemberID(ctx)); err != nil {
		return nil, err
	}
	return contract.DiscardDraft204Response{}, nil
}

func newDraft(draft exchange.Draft) contract.Draft {
	return contract.Draft{
		MemberID:     draft.MemberID,
		Fields:       contract.DraftFields(draft.Fields),
		LastStep:     int(draft.LastStep),
		UpdatedAt:    draft.UpdatedAt,
		ReminderSent: draft.ReminderSent,
	}
}
