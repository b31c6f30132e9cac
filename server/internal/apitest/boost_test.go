package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
)

func sendBoost(t *testing.T, owner *apitest.Developer, id uuid.UUID) *apitest.Response {
	t.Helper()
	return owner.Post(t, apitest.GetAppPath(owner.App.ID)+"/boosts", contract.BoostRequest{ID: id})
}

func newServerWithCredits(t *testing.T, balance int32) (*apitest.Server, *apitest.Developer) {
	t.Helper()
	server := apitest.NewServer(t)
	server.SignUpDeveloper(t, "Jonas", "Ledger")
	mara := server.SignUpDeveloper(t, "Mara", "Tide")
	server.GrantCredits(t, mara.Member, balance)
	return server, mara
}

func expectBoost(t *testing.T, owner *apitest.Developer, expectedEnd *time.Time, expectedBalance int) {
	t.Helper()
	app := owner.GetApp(t, owner.App.ID)
	apitest.ExpectEqual(t, "boostedUntil", expectedEnd, app.Settings.BoostedUntil)
	apitest.ExpectEqual(t, "isBoosted", expectedEnd != nil, app.IsBoosted)
	apitest.ExpectEqual(t, "credits", expectedBalance, owner.GetProfile(t).Credits)
}

func TestBoostCosts10CreditsFor24Hours(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithCredits(t, 12)

	sendBoost(t, mara, uuid.New()).ExpectSuccess(t)

	expectBoost(t, mara, new(server.Now().Add(apitest.Day)), 2)
	apitest.ExpectEqual(t, "ledger reason", contract.CreditReasonSpend, mara.GetLedger(t)[0].Reason)
}

func TestBoostWhileBoostedAdds24Hours(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithCredits(t, 20)
	sendBoost(t, mara, uuid.New()).ExpectSuccess(t)
	server.JumpClock(time.Hour)

	sendBoost(t, mara, uuid.New()).ExpectSuccess(t)

	expectBoost(t, mara, new(apitest.StartTime.Add(2*apitest.Day)), 0)
}

func TestBoostAfterAnEndedOneStartsNow(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithCredits(t, 20)
	sendBoost(t, mara, uuid.New()).ExpectSuccess(t)
	server.JumpClock(2 * apitest.Day)

	sendBoost(t, mara, uuid.New()).ExpectSuccess(t)

	expectBoost(t, mara, new(server.Now().Add(apitest.Day)), 0)
}

func TestBoostedAppLeavesTheTopAfter24Hours(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithCredits(t, 10)
	sendBoost(t, mara, uuid.New()).ExpectSuccess(t)

	server.AdvanceClock(t, apitest.Day-time.Second)
	expectDiscoveredApps(t, mara.Member, "", "Tide", "Ledger")
	server.AdvanceClock(t, time.Second)
	expectDiscoveredApps(t, mara.Member, "", "Ledger", "Tide")
}

func TestConcurrentReplaysOfBoostChargeOnce(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithCredits(t, 20)
	id := uuid.New()
	boost := func() *apitest.Response { return sendBoost(t, mara, id) }

	for _, response := range apitest.SendConcurrently(boost, boost) {
		response.ExpectSuccess(t)
	}

	expectBoost(t, mara, new(server.Now().Add(apitest.Day)), 10)
}

func TestBoostWithTooFewCreditsChangesNothing(t *testing.T) {
	t.Parallel()
	_, mara := newServerWithCredits(t, 9)

	sendBoost(t, mara, uuid.New()).ExpectProblem(t, http.StatusConflict, "insufficient_credits")

	expectBoost(t, mara, nil, 9)
}

func TestRefusedBoostCanBeRetriedWithTheSameID(t *testing.T) {
	t.Parallel()
	server, mara := newServerWithCredits(t, 9)
	id := uuid.New()
	sendBoost(t, mara, id).ExpectProblem(t, http.StatusConflict, "insufficient_credits")
	server.GrantCredits(t, mara.Member, 1)

	sendBoost(t, mara, id).ExpectSuccess(t)

	expectBoost(t, mara, new(server.Now().Add(apitest.Day)), 0)
}

func TestArchivedAppCannotBeBoosted(t *testing.T) {
	t.Parallel()
	_, mara := newServerWithCredits(t, 10)
	mara.ArchiveApp(t, mara.App.ID)

	sendBoost(t, mara, uuid.New()).ExpectProblem(t, http.StatusConflict, "app_not_live")
}

func TestOwnAppStatesTheBoostCost(t *testing.T) {
	t.Parallel()
	_, mara := newServerWithCredits(t, 12)

	app := mara.GetApp(t, mara.App.ID)

	apitest.ExpectEqual(t, "boostCost", 10, app.Settings.BoostCost)
}
