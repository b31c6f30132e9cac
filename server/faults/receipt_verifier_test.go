//go:build faults

package faults

import (
	"context"
	"io"
	"net/http"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/playstore"
	"dozen/server/internal/playstore/playstoretest"
	"dozen/server/internal/wiring"
)

// The production binary has no setting for Google's address. This test therefore
// runs the production services, jobs and Play client in its own process.
func TestPurchaseDuringVerifierOutageIsCreditedOnceAfterRecovery(t *testing.T) {
	t.Parallel()
	const receipt = "purchase-token"
	publisher := playstoretest.NewPublisherServer(t)
	fixtures := newFixtures(t, func(dependencies *wiring.Dependencies) { dependencies.PlayStore = publisher.Client })
	apitest.StartEntry(t, func(ctx context.Context, _ io.Writer) error { return fixtures.Application.Serve(ctx) })
	buyer := fixtures.SignUp(t, "Mara")
	catalog := buyer.GetCreditCatalog(t)
	pack := catalog.Packs[0]

	publisher.SetPurchaseResponse(receipt, playstoretest.NewErrorResponse(http.StatusServiceUnavailable))
	result := apitest.Decode[contract.PurchaseResult](t, buyer.VerifyPurchase(t, receipt))
	apitest.ExpectEqual(t, "state during the outage", "confirming", result.State)
	waitUntil(t, "the job has failed once", func() bool {
		return apitest.QueryValue[bool](t, fixtures,
			"SELECT EXISTS (SELECT FROM river_job WHERE kind = 'retry_purchase' AND errors IS NOT NULL)")
	})

	publisher.SetPurchaseResponse(receipt, playstoretest.NewPurchaseResponse(playstore.Purchase{
		State: playstore.StatePurchased, ProductID: pack.ID, Quantity: 1, AccountID: catalog.AccountID,
	}))
	waitUntil(t, "the job has credited the purchase", func() bool { return buyer.GetProfile(t).Credits > 0 })

	buyer.VerifyPurchase(t, receipt).ExpectSuccess(t)
	apitest.ExpectEqual(t, "balance", pack.Credits, buyer.GetProfile(t).Credits)
}
