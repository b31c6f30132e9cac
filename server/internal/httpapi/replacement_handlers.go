package httpapi

import (
	"context"

	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

// maxAskedNames is the maxItems of ReplacementRequest.askedNames in the contract.
const maxAskedNames = 3

func (h *handler) ListReplacementOffers(
	ctx context.Context, request contract.ListReplacementOffersRequestObject,
) (contract.ListReplacementOffersResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Exchange.ListReplacementOffers(ctx, getMemberID(ctx), pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListReplacementOffers200JSONResponse{
		Items: pagination.MapItems(page.Items, newReplacementOffer), NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) AcceptReplacementOffer(
	ctx context.Context, request contract.AcceptReplacementOfferRequestObject,
) (contract.AcceptReplacementOfferResponseObject, error) {
	view, err := h.Exchange.AcceptReplacementOffer(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.AcceptReplacementOffer200JSONResponse(newAssignment(view)), nil
}

func (h *handler) DeclineReplacementOffer(
	ctx context.Context, request contract.DeclineReplacementOfferRequestObject,
) (contract.DeclineReplacementOfferResponseObject, error) {
	if err := h.Exchange.DeclineReplacementOffer(ctx, getMemberID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.DeclineReplacementOffer204Response{}, nil
}

func (h *handler) ListReplacementRequests(
	ctx context.Context, request contract.ListReplacementRequestsRequestObject,
) (contract.ListReplacementRequestsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Exchange.ListReplacementRequests(ctx, getMemberID(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListReplacementRequests200JSONResponse{
		Items: pagination.MapItems(page.Items, newReplacementRequest), NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) CancelReplacementRequest(
	ctx context.Context, request contract.CancelReplacementRequestRequestObject,
) (contract.CancelReplacementRequestResponseObject, error) {
	if err := h.Exchange.CancelReplacementRequest(ctx, getMemberID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.CancelReplacementRequest204Response{}, nil
}

func newReplacementOffer(offer exchange.ReplacementOffer) contract.ReplacementOffer {
	return contract.ReplacementOffer{
		ID:          offer.ID,
		AppID:       offer.App.ID,
		App:         newAppSummary(offer.App),
		Owner:       newMemberSummary(offer.MemberSummary),
		TesterCount: int(offer.App.TesterCount),
		CreatedAt:   offer.CreatedAt,
	}
}

func newReplacementRequest(request db.ReplacementRequestDetail) contract.ReplacementRequest {
	return contract.ReplacementRequest{
		ID:                 request.ID,
		AppID:              request.AppID,
		AssignmentID:       request.AssignmentID,
		State:              contract.ReplacementRequestState(request.State),
		Progress:           getReplacementProgress(request),
		ReplacedTesterName: request.ReplacedTesterName,
		AskedCount:         len(request.AskedNames),
		AskedNames:         request.AskedNames[:min(len(request.AskedNames), maxAskedNames)],
		AcceptedByName:     request.AcceptedByName,
		NextOfferAt:        request.NextOfferAt,
		CreatedAt:          request.CreatedAt,
	}
}

// getReplacementProgress returns nil unless the request is open.
func getReplacementProgress(request db.ReplacementRequestDetail) *contract.ReplacementProgress {
	switch {
	case request.State != db.ReplacementRequestStateOpen:
		return nil
	case request.IsAllowanceReached:
		return new(contract.ReplacementProgressAllowanceReached)
	case len(request.AskedNames) == 0:
		return new(contract.ReplacementProgressNobodyAvailable)
	default:
		return new(contract.ReplacementProgressAsking)
	}
}
