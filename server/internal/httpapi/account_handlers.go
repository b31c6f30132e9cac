package httpapi

import (
	"context"

	"dozen/server/internal/account"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
)

func (h *handler) GetConfig(context.Context, contract.GetConfigRequestObject) (contract.GetConfigResponseObject, error) {
	return contract.GetConfig200JSONResponse{
		GroupAddress:        h.settings.GroupAddress,
		GroupURL:            h.settings.GroupURL,
		SupportEmail:        h.settings.SupportEmail,
		GoogleSignInEnabled: h.Account.IsGoogleSignInEnabled(),
		PurchasesEnabled:    h.Credit.IsPurchasingEnabled(),
	}, nil
}

func (h *handler) RequestEmailCode(
	ctx context.Context, request contract.RequestEmailCodeRequestObject,
) (contract.RequestEmailCodeResponseObject, error) {
	if err := h.Account.RequestEmailCode(ctx, account.PurposeSignIn, request.Body.Email, getClientIP(ctx)); err != nil {
		return nil, err
	}
	return contract.RequestEmailCode204Response{}, nil
}

func (h *handler) VerifyEmailCode(
	ctx context.Context, request contract.VerifyEmailCodeRequestObject,
) (contract.VerifyEmailCodeResponseObject, error) {
	attempt := account.CodeAttempt{Address: request.Body.Email, Code: request.Body.Code, ClientIP: getClientIP(ctx)}
	result, err := h.Account.SignInWithEmailCode(ctx, attempt, request.Body.GoogleIDToken)
	if err != nil {
		return nil, err
	}
	return contract.VerifyEmailCode200JSONResponse(NewSignInResult(result)), nil
}

func (h *handler) SignInWithGoogle(
	ctx context.Context, request contract.SignInWithGoogleRequestObject,
) (contract.SignInWithGoogleResponseObject, error) {
	result, err := h.Account.SignInWithGoogle(ctx, request.Body.IDToken)
	if err != nil {
		return nil, err
	}
	return contract.SignInWithGoogle200JSONResponse(NewSignInResult(result)), nil
}

func (h *handler) SignOut(ctx context.Context, _ contract.SignOutRequestObject) (contract.SignOutResponseObject, error) {
	if err := h.Account.SignOut(ctx, getCaller(ctx).AuthSessionID); err != nil {
		return nil, err
	}
	return contract.SignOut204Response{}, nil
}

func (h *handler) GetMe(ctx context.Context, _ contract.GetMeRequestObject) (contract.GetMeResponseObject, error) {
	profile, err := h.Account.GetProfile(ctx, getMemberID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetMe200JSONResponse(newMember(profile)), nil
}

func (h *handler) UpdateMe(ctx context.Context, request contract.UpdateMeRequestObject) (contract.UpdateMeResponseObject, error) {
	body := request.Body
	profile, err := h.Account.UpdateProfile(ctx, getMemberID(ctx), account.ProfileUpdate{
		DisplayName:              body.DisplayName,
		TesterEmail:              body.TesterEmail,
		TimeZone:                 body.TimeZone,
		Country:                  body.Country,
		AndroidAPILevel:          convertOptionalInteger[int32](body.AndroidAPILevel),
		TermsAccepted:            body.TermsAccepted,
		InstallCheckConsent:      body.InstallCheckConsent,
		GroupJoined:              body.GroupJoined,
		ReplacementOffersEnabled: body.ReplacementOffersEnabled,
	})
	if err != nil {
		return nil, err
	}
	return contract.UpdateMe200JSONResponse(newMember(profile)), nil
}

// NewSignInResult converts a sign-in to the body of its response.
func NewSignInResult(result account.SignInResult) contract.SignInResult {
	return contract.SignInResult{Token: result.Token, Member: newMember(result.Profile)}
}

func newMember(profile account.Profile) contract.Member {
	member := profile.Member
	return contract.Member{
		ID:                       member.ID,
		Email:                    getValueOrZero(member.Email),
		DisplayName:              member.DisplayName,
		TesterEmail:              member.TesterEmail,
		Status:                   contract.MemberStatus(member.Status),
		SuspensionReason:         member.SuspensionReason,
		Credits:                  int(member.Credits),
		ActivityScore:            int(member.ActivityScore),
		Rank:                     int(profile.Rank),
		CompletedTestCount:       int(member.CompletedTestCount),
		EndedTestCount:           int(member.EndedTestCount),
		TimeZone:                 member.TimeZone,
		Country:                  member.Country,
		AndroidAPILevel:          convertOptionalInteger[int](member.AndroidApiLevel),
		TermsAccepted:            member.TermsAcceptedAt != nil,
		InstallCheckConsent:      member.InstallCheckConsent,
		GroupJoined:              member.GroupJoined,
		ReplacementOffersEnabled: member.ReplacementOffersEnabled,
		IsProfileComplete:        exchange.IsProfileComplete(member),
		IsModerator:              member.IsModerator,
		IsExternalOnly:           profile.IsExternalOnly,
		UnreadNotificationCount:  int(profile.UnreadNotificationCount),
		CreatedAt:                member.CreatedAt,
	}
}
