package main

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dozen/server/internal/credit"
)

// completePurchases turns the pending and unreachable receipts that the fake store has received
// into purchased ones. It settles them at once, without waiting for their retry jobs.
func (d *devRoutes) completePurchases(r *http.Request) (any, error) {
	d.playStore.CompletePurchases()
	rows, err := d.pool.Query(r.Context(), "SELECT id FROM unsettled_purchases ORDER BY created_at")
	if err != nil {
		return nil, err
	}
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return nil, err
	}
	states := make([]credit.PurchaseState, len(ids))
	for index, id := range ids {
		if states[index], err = d.application.Services.Credit.RetryPurchase(r.Context(), id); err != nil {
			return nil, err
		}
	}
	return itemList[credit.PurchaseState]{Items: states}, nil
}
