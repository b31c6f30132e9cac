package apitest_test

import (
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/credit"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/notification"
)

// refundPurchase lists purchaseToken on the second page of voided purchases and runs the daily job's work.
func (s purchaseScenario) refundPurchase(t *testing.T) {
	t.Helper()
	s.publisher.SetVoidedPage("", `{"tokenPagination": {"nextPageToken": "2"}, "voidedPurchases": [{"purchaseToken": "other"}]}`)
	s.publisher.SetVoidedPage("2", `{"voidedPurchases": [{"purchaseToken": "`+purchaseToken+`"}]}`)
	if err := s.server.Services.Credit.ProcessRefunds(t.Context()); err != nil {
		t.Fatal(err)
	}
}

func TestRefundTakesTheCreditsBackOnce(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)
	scenario.server.GrantCredits(t, scenario.buyer, 100)
	scenario.verifyReceipt(t)

	scenario.refundPurchase(t)
	scenario.refundPurchase(t)

	scenario.expectLedger(t, -purchasedPackSize, purchasedPackSize, 100)
	announced := scenario.buyer.FindNotifications(t, notification.TypePurchaseRefunded)
	apitest.ExpectEqual(t, "announced amounts", []int{purchasedPackSize}, getNotificationAmounts(announced))
}

func TestRefundIsLimitedToTheBalance(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)
	scenario.verifyReceipt(t)
	scenario.server.RunTransaction(t, func(tx *database.Tx) error {
		entry := credit.Entry{MemberID: scenario.buyer.ID, Amount: 10, Reason: db.CreditReasonSpend}
		return credit.Spend(t.Context(), tx, scenario.server.Now(), entry)
	})

	scenario.refundPurchase(t)

	scenario.expectLedger(t, -20, -10, purchasedPackSize)
}

func TestRefundedReceiptCannotBeCreditedAgain(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)
	scenario.verifyReceipt(t)

	scenario.refundPurchase(t)

	expectInvalidReceipt(t, scenario.buyer)
}

func TestReceiptRefundedBeforeVerificationIsNeverCredited(t *testing.T) {
	t.Parallel()
	scenario := newPurchaseScenario(t)

	scenario.refundPurchase(t)

	expectInvalidReceipt(t, scenario.buyer)
}
