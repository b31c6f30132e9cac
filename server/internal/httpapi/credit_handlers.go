package httpapi

import (
	"context"

	"dozen/server/internal/credit"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

func (h *handler) ListCreditTransactions(
	ctx context.Context, request contract.ListCreditTransactionsRequestObject,
) (contract.ListCreditTransactionsResponseObject, error) {
	page, err := h.Credit.ListTransactions(ctx, getMemberID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return contract.ListCreditTransactions200JSONResponse{
		Items:      pagination.MapItems(page.Items, newCreditTx),
		NextCursor: page.NextCursor,
	}, nil
}

func (h *handler) GetCreditCatalog(
	ctx context.Context, _ contract.GetCreditCatalogRequestObject,
) (contract.GetCreditCatalogResponseObject, error) {
	catalog, err := h.Credit.GetCatalog(ctx, getMemberID(ctx))
	if err != nil {
		return nil, err
	}
	return contract.GetCreditCatalog200JSONResponse{
		Packs: pagination.MapItems(catalog.Packs, func(pack credit.Pack) contract.CreditPack {
			return contract.CreditPack{ID: pack.ID, Credits: int(pack.Credits)}
		}),
		AccountID:         catalog.AccountID,
		ConfirmingCount:   catalog.ConfirmingCount,
		BoostCost:         credit.BoostCost,
		SessionCredits:    new(exchange.SessionCredits),
		CompletionCredits: new(exchange.CompletionCredits),
	}, nil
}

func (h *handler) VerifyPurchase(
	ctx context.Context, request contract.VerifyPurchaseRequestObject,
) (contract.VerifyPurchaseResponseObject, error) {
	result, err := h.Credit.VerifyPurchase(ctx, getMemberID(ctx), request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return contract.VerifyPurchase200JSONResponse{
		State:   contract.PurchaseState(result.State),
		Balance: int(result.Balance),
		Credits: database.NullIfZero(int(result.Credits)),
	}, nil
}

func newCreditTx(row db.ListCreditTransactionsRow) contract.CreditTx {
	entry := row.CreditTransaction
	return contract.CreditTx{
		ID:        entry.ID,
		MemberID:  entry.MemberID,
		Delta:     int(entry.Delta),
		Reason:    contract.CreditReason(entry.Reason),
		AppName:   database.NullIfZero(row.AppName),
		CreatedAt: entry.CreatedAt,
	}
}
