package httpapi

import (
	"context"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
)

// invitePathPrefix is followed by the token, both on the web and among the app's routes.
const invitePathPrefix = "/invite/"

func (h *handler) CreateInvite(
	ctx context.Context, request contract.CreateInviteRequestObject,
) (contract.CreateInviteResponseObject, error) {
	invite, err := h.Exchange.CreateInvite(ctx, getMemberID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return contract.CreateInvite200JSONResponse(h.newInvite(invite)), nil
}

func (h *handler) RevokeInvite(
	ctx context.Context, request contract.RevokeInviteRequestObject,
) (contract.RevokeInviteResponseObject, error) {
	if err := h.Exchange.RevokeInvite(ctx, getMemberID(ctx), request.ID); err != nil {
		return nil, err
	}
	return contract.RevokeInvite204Response{}, nil
}

func (h *handler) GetInvite(
	ctx context.Context, request contract.GetInviteRequestObject,
) (contract.GetInviteResponseObject, error) {
	preview, err := h.Exchange.GetInvitePreview(ctx, request.Token)
	if err != nil {
		return nil, err
	}
	return contract.GetInvite200JSONResponse{
		App:         newAppSummary(preview.App),
		Description: database.NullIfZero(preview.App.Description),
		OwnerName:   preview.OwnerName,
		ExpiresAt:   preview.ExpiresAt,
	}, nil
}

func (h *handler) GetInviteEligibility(
	ctx context.Context, request contract.GetInviteEligibilityRequestObject,
) (contract.GetInviteEligibilityResponseObject, error) {
	eligibility, err := h.Exchange.GetInviteEligibility(ctx, getMemberID(ctx), request.Token)
	if err != nil {
		return nil, err
	}
	return contract.GetInviteEligibility200JSONResponse{
		AssignmentID: eligibility.AssignmentID,
		RefusalCode:  database.NullIfZero(eligibility.RefusalCode),
		Mismatches:   convertEnums[contract.InviteMismatch](eligibility.MismatchCodes),
	}, nil
}

func (h *handler) AcceptInvite(
	ctx context.Context, request contract.AcceptInviteRequestObject,
) (contract.AcceptInviteResponseObject, error) {
	view, err := h.Exchange.AcceptInvite(ctx, getMemberID(ctx), request.Token)
	if err != nil {
		return nil, err
	}
	return contract.AcceptInvite200JSONResponse(newAssignment(view)), nil
}

func (h *handler) newInvite(invite db.LiveInvite) contract.Invite {
	return contract.Invite{
		Token:     invite.Token,
		URL:       h.settings.PublicURL + invitePathPrefix + invite.Token,
		AppID:     invite.AppID,
		Uses:      int(invite.UseCount),
		ExpiresAt: invite.ExpiresAt,
	}
}
