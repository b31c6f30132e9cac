package httpapi

import (
	"context"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"dozen/server/internal/account"
	"dozen/server/internal/apperror"
	"dozen/server/internal/httpapi/contract"
)

const (
	deletionPagePath = "/delete-account"
	maxFormBodyBytes = 4 << 10
)

// deletionForm is the data of the templates delete_account and delete_account_code.
type deletionForm struct {
	Email string
	// ProblemCode is the code of the error that the last submission got, if any.
	ProblemCode string
}

func (h *handler) DeleteMe(ctx context.Context, _ contract.DeleteMeRequestObject) (contract.DeleteMeResponseObject, error) {
	if err := h.Account.DeleteAccount(ctx, getMemberID(ctx)); err != nil {
		return nil, err
	}
	return contract.DeleteMe204Response{}, nil
}

func (h *handler) GetMemberDeletion(
	ctx context.Context, request contract.GetMemberDeletionRequestObject,
) (contract.GetMemberDeletionResponseObject, error) {
	isDeleted, err := h.Account.IsMemberDeleted(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return contract.GetMemberDeletion200JSONResponse{IsDeleted: isDeleted}, nil
}

// registerDeletionPages adds the forms that delete an account without the app.
// They use no cookie, so a forged submission gains nothing.
func (h *handler) registerDeletionPages(router chi.Router) {
	router.Get(deletionPagePath, func(w http.ResponseWriter, r *http.Request) {
		writePage(w, r, http.StatusOK, "delete_account", deletionForm{})
	})
	forms := router.With(middleware.RequestSize(maxFormBodyBytes))
	forms.Post(deletionPagePath, h.sendDeletionCode)
	forms.Post(deletionPagePath+"/confirm", h.confirmDeletion)
}

func (h *handler) sendDeletionCode(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	defer cancel()
	form := deletionForm{Email: r.PostFormValue("email")}
	if err := h.Account.RequestEmailCode(ctx, account.PurposeDeletion, form.Email, getClientIP(ctx)); err != nil {
		writeRefusedDeletionForm(w, r, "delete_account", form, err)
		return
	}
	writePage(w, r, http.StatusOK, "delete_account_code", form)
}

func (h *handler) confirmDeletion(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	defer cancel()
	form := deletionForm{Email: r.PostFormValue("email")}
	attempt := account.CodeAttempt{Address: form.Email, Code: r.PostFormValue("code"), ClientIP: getClientIP(ctx)}
	hadAccount, err := h.Account.DeleteAccountWithCode(ctx, attempt)
	switch {
	case err != nil:
		writeRefusedDeletionForm(w, r, "delete_account_code", form, err)
	case hadAccount:
		writePage(w, r, http.StatusOK, "delete_account_done", nil)
	default:
		// The code proved that the address is the visitor's, so this reveals nothing to others.
		writeRefusedDeletionForm(w, r, "delete_account", form, apperror.NotFound())
	}
}

func writeRefusedDeletionForm(w http.ResponseWriter, r *http.Request, pageName string, form deletionForm, err error) {
	recordRequestError(r.Context(), err)
	status, problem := classifyError(r.Context(), err)
	form.ProblemCode = problem.Code
	writePage(w, r, status, pageName, form)
}
