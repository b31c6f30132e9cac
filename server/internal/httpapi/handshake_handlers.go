package httpapi

import (
	"context"

	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

func (h *handler) ListHandshakes(
	ctx context.Context, request contract.ListHandshakesRequestObject,
) (contract.ListHandshakesResponseObject, error) {
	box := string(getValueOrZero(request.Params.Box))
	page, err := h.Exchange.ListHandshakes(ctx, getMemberID(ctx), box, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListHandshakes200JSONResponse{
		Items:         pagination.MapItems(page.Items, newHandshake),
		NextCursor:    page.NextCursor,
		IncomingCount: page.IncomingCount,
	}, nil
}

func (h *handler) ProposeHandshake(
	ctx context.Context, request contract.ProposeHandshakeRequestObject,
) (contract.ProposeHandshakeResponseObject, error) {
	view, err := h.Exchange.ProposeHandshake(ctx, getMemberID(ctx), request.Body.FromAppID, request.Body.ToAppID)
	if err != nil {
		return nil, err
	}
	return contract.ProposeHandshake201JSONResponse(newHandshake(view)), nil
}

func (h *handler) ProposeHandshakes(
	ctx context.Context, request contract.ProposeHandshakesRequestObject,
) (contract.ProposeHandshakesResponseObject, error) {
	results, err := h.Exchange.ProposeHandshakes(ctx, getMemberID(ctx), request.Body.FromAppID, request.Body.ToAppIds)
	if err != nil {
		return nil, err
	}
	return contract.ProposeHandshakes200JSONResponse{Items: pagination.MapItems(results, newHandshakeBatchItem)}, nil
}

func (h *handler) GetHandshake(
	ctx context.Context, request contract.GetHandshakeRequestObject,
) (contract.GetHandshakeResponseObject, error) {
	view, err := h.Exchange.GetHandshake(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetHandshake200JSONResponse(newHandshake(view)), nil
}

func (h *handler) AcceptHandshake(
	ctx context.Context, request contract.AcceptHandshakeRequestObject,
) (contract.AcceptHandshakeResponseObject, error) {
	view, err := h.Exchange.AcceptHandshake(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.AcceptHandshake200JSONResponse(newHandshake(view)), nil
}

func (h *handler) DeclineHandshake(
	ctx context.Context, request contract.DeclineHandshakeRequestObject,
) (contract.DeclineHandshakeResponseObject, error) {
	view, err := h.Exchange.DeclineHandshake(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.DeclineHandshake200JSONResponse(newHandshake(view)), nil
}

func (h *handler) CancelHandshake(
	ctx context.Context, request contract.CancelHandshakeRequestObject,
) (contract.CancelHandshakeResponseObject, error) {
	view, err := h.Exchange.CancelHandshake(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.CancelHandshake200JSONResponse(newHandshake(view)), nil
}

func (h *handler) ListSuggestedPartners(
	ctx context.Context, request contract.ListSuggestedPartnersRequestObject,
) (contract.ListSuggestedPartnersResponseObject, error) {
	suggestions, err := h.Exchange.ListSuggestedPartners(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.ListSuggestedPartners200JSONResponse{
		Items:                pagination.MapItems(suggestions.Apps, newListedApp),
		MissingTesterCount:   suggestions.MissingTesterCount,
		ProposalAllowance:    suggestions.ProposalAllowance,
		OpenAssignmentCount:  suggestions.OpenAssignmentCount,
		PendingProposalCount: suggestions.PendingProposalCount,
	}, nil
}

func newHandshake(view exchange.HandshakeView) contract.Handshake {
	row := view.Handshake
	handshake := contract.Handshake{
		ID:           row.ID,
		FromMemberID: row.FromMemberID,
		ToMemberID:   row.ToMemberID,
		FromAppID:    row.FromAppID,
		ToAppID:      row.ToAppID,
		State:        contract.HandshakeState(row.State),
		IsIncoming:   view.IsIncoming,
		Partner:      newMemberSummary(view.Partner),
		OwnApp:       convertAppSummary(view.OwnApp),
		PartnerApp:   convertAppSummary(view.PartnerApp),
		AssignmentID: view.AssignmentID,
		ExpiresAt:    row.ExpiresAt,
		CreatedAt:    row.CreatedAt,
	}
	if row.State == db.HandshakeStateAccepted {
		handshake.OwnAppOptInURL = new(exchange.GetOptInURL(view.OwnApp.PackageID))
		handshake.PartnerAppOptInURL = new(exchange.GetOptInURL(view.PartnerApp.PackageID))
	}
	return handshake
}

func newHandshakeBatchItem(result exchange.ProposalResult) contract.HandshakeBatchItem {
	return contract.HandshakeBatchItem{ToAppID: result.ToAppID, HandshakeID: result.HandshakeID, RefusalCode: result.RefusalCode}
}
