package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/credit"
	"dozen/server/internal/database"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
	"dozen/server/internal/playstore"
	"dozen/server/internal/playstore/playstoretest"
	"dozen/server/internal/wiring"
)

const (
	purchaseToken     = "opaque.AO-J1Oz_token"
	purchasedPackID   = "credits_30"
	purchasedPackSize = 30
)

// purchaseScenario runs the production Play client against a local server.
// That server reports purchaseToken as a completed purchase by buyer.
type purchaseScenario struct {
	server    *apitest.Server
	publisher *playstoretest.PublisherServer
	buyer     *apitest.Member
	purchase  playstore.Purchase
}

func newPurchaseScenario(t *testing.T) purchaseScenario {
	t.Helper()
	publisher := playstoretest.NewPublisherServer(t)
	server := apitest.NewServer(t, func(dependencies *wiring.Dependencies) { dependencies.PlayStore = publisher.Client })
	buyer := server.SignUp(t, "Mara")
	scenario := purchaseScenario{server: server, publisher: publisher, buyer: buyer, purchase: playstore.Purchase{
		ProductID: purchasedPackID, Quantity: 1, AccountID: buyer.GetCreditCatalog(t).AccountID,
	}}
	scenario.setState(playstore.StatePurchased)
	return scenario
}

func (s purchaseScenario) setState(state playstore.State) {
	s.purchase.State = state
	s.publisher.SetPurchaseResponse(purchaseToken, playstoretest.NewPurchaseResponse(s.purchase))
}

func (s purchaseScenario) setUnavailable() {
	s.publisher.SetPurchaseResponse(purchaseToken, playstoretest.NewErrorResponse(http.StatusServiceUnavailable))
}

func (s purchaseScenario) verifyReceipt(t *testing.T) contract.PurchaseResult {
	t.Helper()
	return apitest.Decode[contract.PurchaseResult](t, s.buyer.VerifyPurchase(t, purchaseToken))
}

// runRetryJob does the work of the one enqueued job.
func (s purchaseScenario) runRetryJob(t *testing.T) credit.PurchaseState {
	t.Helper()
	id := apitest.QueryValue[uuid.UUID](t, s.server,
		"SELECT (SELECT (args->>'unsettledPurchaseId')::uuid FROM river_job WHERE kind = 'retry_purchase')")
	state, err := s.server.Services.Credit.RetryPurchase(t.Context(), id)
	if err != nil {
		t.Fatal(err)
	}
	return state
}

func (s purchaseScenario) expectLedger(t *testing.T, expectedNewestFirst ...int) {
	t.Helper()
	apitest.ExpectEqual(t, "ledger", append([]int{}, expectedNewestFirst...), getLedgerDeltas(s.buyer.GetLedger(t)))
}

func (s purchaseScenario) expectNoStoredToken(t *testing.T) {
	t.Helper()
	apitest.ExpectEqual(t, "rows with the token", 0, apitest.QueryValue[int](t, s.server, `
		SELECT count(*) FROM (
			SELECT purchases::text FROM purchases
			UNION ALL SELECT unsettled_purchases::text FROM unsettled_purchases
			UNION ALL SELECT river_job::text FROM river_job
		) AS stored (content) WHERE strpos(content, $1) > 0`, purchaseToken))
}

func expectInvalidReceipt(t *testing.T, member *apitest.Member) {
	t.Helper()
	member.VerifyPurchase(t, purchaseToken).ExpectProblem(t, http.StatusConflict, credit.CodeInvalidReceipt)
}

func TestPurchaseCreditsTheAmountOfTheCatalog(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)

	result := scenario.verifyReceipt(t)

	expected := contract.PurchaseResult{State: "credited", Balance: purchasedPackSize, Credits: new(purchasedPackSize)}
	apitest.ExpectEqual(t, "result", expected, result)
	scenario.expectLedger(t, purchasedPackSize)
}

func TestReplayedReceiptReturnsTheSameResultAlsoWithoutTheStore(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)
	first := scenario.verifyReceipt(t)

	apitest.ExpectEqual(t, "replay", first, scenario.verifyReceipt(t))
	scenario.setUnavailable()
	apitest.ExpectEqual(t, "replay without the store", first, scenario.verifyReceipt(t))

	scenario.expectLedger(t, purchasedPackSize)
}

func TestConcurrentReplaysOfAReceiptCreditOnce(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)
	verify := func() *apitest.Response { return scenario.buyer.VerifyPurchase(t, purchaseToken) }

	for _, response := range apitest.SendConcurrently(verify, verify, verify, verify) {
		apitest.ExpectEqual(t, "balance", purchasedPackSize, apitest.Decode[contract.PurchaseResult](t, response).Balance)
	}

	scenario.expectLedger(t, purchasedPackSize)
}

func TestAnotherMembersReceiptIsRefusedBeforeAndAfterItIsCredited(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)
	other := scenario.server.SignUp(t, "Sam")

	expectInvalidReceipt(t, other)
	scenario.verifyReceipt(t)
	expectInvalidReceipt(t, other)

	scenario.expectLedger(t, purchasedPackSize)
}

func TestAnotherMembersSubmissionDuringAnOutageDoesNotTakeTheReceipt(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)
	scenario.setUnavailable()
	scenario.server.SignUp(t, "Sam").VerifyPurchase(t, purchaseToken).ExpectSuccess(t)
	scenario.setState(playstore.StatePurchased)

	apitest.ExpectEqual(t, "other member's retry", credit.PurchaseInvalid, scenario.runRetryJob(t))
	apitest.ExpectEqual(t, "buyer's state", "credited", scenario.verifyReceipt(t).State)
}

func TestInvalidPurchaseChangesNothing(t *testing.T) {
	t.Parallel()
	testCases := map[string]func(*playstore.Purchase){
		"cancelled":       func(purchase *playstore.Purchase) { purchase.State = playstore.StateCancelled },
		"unknown product": func(purchase *playstore.Purchase) { purchase.ProductID = "credits_9999" },
		"quantity 0":      func(purchase *playstore.Purchase) { purchase.Quantity = 0 },
		"quantity 2":      func(purchase *playstore.Purchase) { purchase.Quantity = 2 },
		"no account id":   func(purchase *playstore.Purchase) { purchase.AccountID = "" },
	}
	for name, modify := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			scenario := newPurchaseScenario(t)
			purchase := scenario.purchase
			purchase.State = playstore.StatePurchased
			modify(&purchase)
			scenario.publisher.SetPurchaseResponse(purchaseToken, playstoretest.NewPurchaseResponse(purchase))

			expectInvalidReceipt(t, scenario.buyer)

			scenario.expectLedger(t)
		})
	}
}

func TestTokenThatTheStoreDoesNotKnowIsRefused(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)

	scenario.buyer.VerifyPurchase(t, "unknown").ExpectProblem(t, http.StatusConflict, credit.CodeInvalidReceipt)
}

func TestPurchaseIsConfirmingUntilARetrySucceeds(t *testing.T) {
	t.Parallel()
	testCases := map[string]playstoretest.Response{
		"an empty body": {Status: http.StatusOK},
		"status 403":    playstoretest.NewErrorResponse(http.StatusForbidden),
		"status 503":    playstoretest.NewErrorResponse(http.StatusServiceUnavailable),
	}
	for name, response := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			scenario := newPurchaseScenario(t)
			scenario.publisher.SetPurchaseResponse(purchaseToken, response)

			apitest.ExpectEqual(t, "result", contract.PurchaseResult{State: "confirming"}, scenario.verifyReceipt(t))
			apitest.ExpectEqual(t, "first retry", credit.PurchaseConfirming, scenario.runRetryJob(t))
			apitest.ExpectEqual(t, "confirmingCount", 1, scenario.buyer.GetCreditCatalog(t).ConfirmingCount)
			scenario.setState(playstore.StatePurchased)
			apitest.ExpectEqual(t, "second retry", credit.PurchaseCredited, scenario.runRetryJob(t))

			apitest.ExpectEqual(t, "confirmingCount", 0, scenario.buyer.GetCreditCatalog(t).ConfirmingCount)
			scenario.expectLedger(t, purchasedPackSize)
		})
	}
}

func TestPendingPurchaseChangesNothing(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)
	scenario.setState(playstore.StatePending)

	apitest.ExpectEqual(t, "result", contract.PurchaseResult{State: "pending"}, scenario.verifyReceipt(t))

	scenario.expectLedger(t)
}

func TestCompletedPendingPurchaseIsCreditedAndAnnouncedOnce(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)
	scenario.setState(playstore.StatePending)
	scenario.verifyReceipt(t)
	scenario.verifyReceipt(t)
	scenario.setState(playstore.StatePurchased)

	scenario.runRetryJob(t)
	scenario.runRetryJob(t)

	scenario.expectLedger(t, purchasedPackSize)
	announced := scenario.buyer.FindNotifications(t, notification.TypePurchaseCredited)
	apitest.ExpectEqual(t, "announced amounts", []int{purchasedPackSize}, getNotificationAmounts(announced))
}

func TestTokenIsNotKeptOnceItsRetriesEnd(t *testing.T) {
	t.Parallel()
	testCases := map[string]func(purchaseScenario){
		"credited":  func(scenario purchaseScenario) { scenario.setState(playstore.StatePurchased) },
		"cancelled": func(scenario purchaseScenario) { scenario.setState(playstore.StateCancelled) },
		"too old":   func(scenario purchaseScenario) { scenario.server.JumpClock(credit.MaxUnsettledAge) },
	}
	for name, endRetries := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			scenario := newPurchaseScenario(t)
			scenario.setUnavailable()
			scenario.verifyReceipt(t)

			endRetries(scenario)
			scenario.runRetryJob(t)

			scenario.expectNoStoredToken(t)
		})
	}
}

func TestTokenStaysUsedAfterItsBuyersDataIsDeleted(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)
	scenario.verifyReceipt(t)

	scenario.server.RunTransaction(t, func(tx *database.Tx) error {
		return credit.DeleteMemberData(t.Context(), tx, scenario.buyer.ID)
	})

	expectInvalidReceipt(t, scenario.buyer)
}

func TestPurchasesAreDisabledWithoutAStore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *wiring.Dependencies) { dependencies.PlayStore = nil })
	member := server.SignUp(t, "Mara")

	member.VerifyPurchase(t, purchaseToken).ExpectProblem(t, http.StatusConflict, credit.CodePurchasesDisabled)
	apitest.ExpectEqual(t, "pack count", 0, len(member.GetCreditCatalog(t).Packs))
	apitest.ExpectEqual(t, "purchasesEnabled", false, apitest.Decode[contract.ServerConfig](t, member.Get(t, "/config")).PurchasesEnabled)
}

func TestEveryPackCanBeBoughtFromTheFakeStore(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).SignUp(t, "Mara")
	catalog := member.GetCreditCatalog(t)

	for _, pack := range catalog.Packs {
		receipt := playstoretest.FormatReceipt(playstoretest.OutcomePurchased, pack.ID, catalog.AccountID, "1")
		member.VerifyPurchase(t, receipt).ExpectSuccess(t)
	}

	apitest.ExpectEqual(t, "ledger", []int{100, 30, 10}, getLedgerDeltas(member.GetLedger(t)))
}
