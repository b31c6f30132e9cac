package apitest

import (
	"testing"

	"dozen/server/internal/credit"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
)

// GrantCredits adds amount to the member's balance, with the reason purchase.
func (s *Server) GrantCredits(t testing.TB, member *Member, amount int32) {
	t.Helper()
	s.RunTransaction(t, func(tx *database.Tx) error {
		return credit.Grant(t.Context(), tx, s.Now(), credit.Entry{MemberID: member.ID, Amount: amount, Reason: db.CreditReasonPurchase})
	})
}

// GetLedger returns the member's latest 100 credit transactions, newest first.
func (m *Member) GetLedger(t testing.TB) []contract.CreditTx {
	t.Helper()
	return Decode[contract.CreditTxPage](t, m.InBackground().Get(t, "/credits/transactions?limit=100")).Items
}

// GetCreditCatalog returns GET /credits/packs.
func (m *Member) GetCreditCatalog(t testing.TB) contract.CreditCatalog {
	t.Helper()
	return Decode[contract.CreditCatalog](t, m.Get(t, "/credits/packs"))
}

// VerifyPurchase sends a receipt.
func (m *Member) VerifyPurchase(t testing.TB, receipt string) *Response {
	t.Helper()
	return m.Post(t, "/purchases/verify", contract.PurchaseReceipt{Receipt: receipt})
}
