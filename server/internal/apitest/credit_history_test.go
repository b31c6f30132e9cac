package apitest_test

import (
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/credit"
	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

func getLedgerDeltas(items []contract.CreditTx) []int {
	return pagination.MapItems(items, func(item contract.CreditTx) int { return item.Delta })
}

func TestCreditHistoryNamesTheApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	appID := member.RegisterApp(t, "Tide").ID

	server.RunTransaction(t, func(tx *database.Tx) error {
		entry := credit.Entry{MemberID: member.ID, Amount: 5, Reason: db.CreditReasonCompletion, AppID: appID}
		return credit.Grant(t.Context(), tx, server.Now(), entry)
	})

	actual := member.GetLedger(t)[0]
	apitest.ExpectEqual(t, "entry", contract.CreditTx{
		ID: actual.ID, MemberID: member.ID, Delta: 5, Reason: "completion", AppName: new("Tide"), CreatedAt: server.Now(),
	}, actual)
}

func TestCreditHistoryPagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := server.SignUp(t, "Mara")
	for _, amount := range []int32{1, 2, 3} {
		server.GrantCredits(t, member, amount)
	}

	first := apitest.Decode[contract.CreditTxPage](t, member.Get(t, "/credits/transactions?limit=2"))
	second := apitest.Decode[contract.CreditTxPage](t, member.Get(t, "/credits/transactions?limit=2&cursor="+*first.NextCursor))

	apitest.ExpectEqual(t, "first page", []int{3, 2}, getLedgerDeltas(first.Items))
	apitest.ExpectEqual(t, "second page", []int{1}, getLedgerDeltas(second.Items))
	apitest.ExpectEqual(t, "last cursor", nil, second.NextCursor)
}

func TestCreditHistoryHoldsOnlyTheMembersOwnEntries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.GrantCredits(t, server.SignUp(t, "Sam"), 1)

	apitest.ExpectEqual(t, "ledger length", 0, len(server.SignUp(t, "Mara").GetLedger(t)))
}
