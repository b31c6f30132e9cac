package httpapi

import (
	"context"

	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

func (h *handler) ListAssignments(
	ctx context.Context, request contract.ListAssignmentsRequestObject,
) (contract.ListAssignmentsResponseObject, error) {
	scope := exchange.AssignmentScope(getValueOrZero(request.Params.Scope))
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Exchange.ListAssignments(ctx, getMemberID(ctx), scope, pageRequest)
	if err != nil {
		return nil, err
	}
	var roundOffers []exchange.AssignmentView
	if scope == exchange.AssignmentScopeEnded && request.Params.Cursor == nil {
		if roundOffers, err = h.Readiness.ListRoundOffers(ctx, getMemberID(ctx)); err != nil {
			return nil, err
		}
	}
	assignments, err := h.loadGuidedAssignments(ctx, append(page.Items, roundOffers...)...)
	if err != nil {
		return nil, err
	}
	response := contract.ListAssignments200JSONResponse{Items: assignments[:len(page.Items)], NextCursor: page.NextCursor}
	if len(roundOffers) > 0 {
		response.RoundOffers = new(assignments[len(page.Items):])
	}
	return response, nil
}

func (h *handler) ListAppAssignments(
	ctx context.Context, request contract.ListAppAssignmentsRequestObject,
) (contract.ListAppAssignmentsResponseObject, error) {
	scope := exchange.AssignmentScope(getValueOrZero(request.Params.Scope))
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Exchange.ListAppAssignments(ctx, getMemberID(ctx), request.ID, scope, pageRequest)
	if err != nil {
		return nil, err
	}
	return contract.ListAppAssignments200JSONResponse(newAssignmentPage(page)), nil
}

func (h *handler) GetAssignment(
	ctx context.Context, request contract.GetAssignmentRequestObject,
) (contract.GetAssignmentResponseObject, error) {
	view, err := h.Exchange.GetAssignment(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	assignments, err := h.loadGuidedAssignments(ctx, view)
	if err != nil {
		return nil, err
	}
	return contract.GetAssignment200JSONResponse(assignments[0]), nil
}

func (h *handler) ConfirmOptIn(
	ctx context.Context, request contract.ConfirmOptInRequestObject,
) (contract.ConfirmOptInResponseObject, error) {
	view, err := h.Exchange.ConfirmOptIn(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.ConfirmOptIn200JSONResponse(newAssignment(view)), nil
}

func (h *handler) LeaveAssignment(
	ctx context.Context, request contract.LeaveAssignmentRequestObject,
) (contract.LeaveAssignmentResponseObject, error) {
	view, err := h.Exchange.LeaveAssignment(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.LeaveAssignment200JSONResponse(newAssignment(view)), nil
}
