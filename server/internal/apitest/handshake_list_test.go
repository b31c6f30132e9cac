package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/pagination"
)

// newMemberWithHandshakes returns a member whose handshakes are with these apps,
// oldest first: "Expired", "Accepted", "Incoming" and "Outgoing".
func newMemberWithHandshakes(t *testing.T) *apitest.Developer {
	t.Helper()
	server := apitest.NewServer(t)
	mara := server.SignUpDeveloper(t, "Mara", "Tide")
	expired := server.SignUpDeveloper(t, "Owner", "Expired")
	expired.ProposeHandshake(t, expired.App.ID, mara.App.ID)
	server.JumpClock(72 * time.Hour)
	apitest.CompleteHandshake(t, mara, server.SignUpDeveloper(t, "Owner", "Accepted"))
	incoming := server.SignUpDeveloper(t, "Owner", "Incoming")
	incoming.ProposeHandshake(t, incoming.App.ID, mara.App.ID)
	mara.ProposeHandshake(t, mara.App.ID, server.SignUpDeveloper(t, "Owner", "Outgoing").App.ID)
	return mara
}

func getPartnerAppNames(page contract.HandshakePage) []string {
	return pagination.MapItems(page.Items, func(handshake contract.Handshake) string { return handshake.PartnerApp.Name })
}

func TestHandshakeBoxesSeparateUnansweredFromPast(t *testing.T) {
	t.Parallel()
	mara := newMemberWithHandshakes(t)

	for box, expectedNames := range map[string][]string{
		"incoming": {"Incoming"}, "outgoing": {"Outgoing"}, "past": {"Accepted", "Expired"},
	} {
		page := apitest.Decode[contract.HandshakePage](t, mara.Get(t, "/handshakes?box="+box))
		apitest.ExpectEqual(t, box, expectedNames, getPartnerAppNames(page))
		apitest.ExpectEqual(t, "incomingCount", 1, page.IncomingCount)
	}
}

func TestHandshakesArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	mara := newMemberWithHandshakes(t)

	first := apitest.Decode[contract.HandshakePage](t, mara.Get(t, "/handshakes?limit=2"))
	second := apitest.Decode[contract.HandshakePage](t, mara.Get(t, "/handshakes?limit=2&cursor="+*first.NextCursor))

	apitest.ExpectEqual(t, "first page", []string{"Outgoing", "Incoming"}, getPartnerAppNames(first))
	apitest.ExpectEqual(t, "second page", []string{"Accepted", "Expired"}, getPartnerAppNames(second))
	apitest.ExpectEqual(t, "nextCursor", nil, second.NextCursor)
}

func TestHandshakeListOmitsBlockedMember(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	insertBlock(t, scenario.server, scenario.recipient.ID, scenario.proposer.ID)

	apitest.ExpectEqual(t, "page", contract.HandshakePage{Items: []contract.Handshake{}},
		apitest.Decode[contract.HandshakePage](t, scenario.recipient.Get(t, "/handshakes")))
}
