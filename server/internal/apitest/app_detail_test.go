package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
)

func insertBlock(t *testing.T, server *apitest.Server, blockerID, blockedID uuid.UUID) {
	t.Helper()
	server.ExecuteSQL(t, "INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)", blockerID, blockedID, server.Now())
}

func suspendInExchange(t *testing.T, server *apitest.Server, memberID uuid.UUID) {
	t.Helper()
	server.ExecuteSQL(t, "UPDATE members SET status = 'suspended' WHERE id = $1", memberID)
	server.RunTransaction(t, func(tx *database.Tx) error { return exchange.SuspendMember(t.Context(), tx, server.Now(), memberID) })
}

func TestAppDetailShowsRequirementsButNotSettingsToOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUpDeveloper(t, "Mara", "Tide")
	mara.SetRequirements(t, contract.AppRequirements{
		Countries: []string{"US"}, MinAPILevel: new(29), Price: new("2.99 USD"), AccessNotes: new("Use demo/demo"),
	})

	app := server.SignUp(t, "Jonas").GetApp(t, mara.App.ID)

	apitest.ExpectEqual(t, "settings", nil, app.Settings)
	apitest.ExpectEqual(t, "price", new("2.99 USD"), app.Price)
	apitest.ExpectEqual(t, "detail",
		&contract.AppDetail{Testers: []contract.MemberSummary{}, Countries: []string{"US"}, MinAPILevel: new(29)}, app.Detail)
}

func TestAppDetailListsOnlyCountedTesters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, _ := server.CreatePartners(t)
	active := server.AddActiveTesters(t, mara.Member, mara.App, 1)[0].Tester

	testers := mara.GetApp(t, mara.App.ID).Detail.Testers

	apitest.ExpectEqual(t, "testers", []contract.MemberSummary{{ID: active.ID, DisplayName: active.DisplayName, Rank: 1}}, testers)
}

func TestAppDetailOmitsBlockedTester(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, viewer := server.CreateActiveTest(t), server.SignUp(t, "Ines")

	insertBlock(t, server, test.Tester.ID, viewer.ID)

	apitest.ExpectEqual(t, "testers", []contract.MemberSummary{}, viewer.GetApp(t, test.App.ID).Detail.Testers)
}

func TestAppDetailLeadsATesterToTheirAssignment(t *testing.T) {
	t.Parallel()
	mara, jonas := apitest.NewServer(t).CreatePartners(t)

	detail := jonas.GetApp(t, mara.App.ID).Detail

	apitest.ExpectEqual(t, "assignmentId", &jonas.AssignmentID, detail.AssignmentID)
	apitest.ExpectEqual(t, "offerRefusalCode", new("already_testing"), detail.OfferRefusalCode)
}

func TestAppDetailNamesTheUnansweredProposalOnBothSides(t *testing.T) {
	t.Parallel()
	scenario := newProposalScenario(t)

	apitest.ExpectEqual(t, "proposer's handshakeId", &scenario.id, scenario.proposer.GetApp(t, scenario.recipient.App.ID).Detail.HandshakeID)
	apitest.ExpectEqual(t, "recipient's handshakeId", &scenario.id, scenario.recipient.GetApp(t, scenario.proposer.App.ID).Detail.HandshakeID)
}

func TestAppDetailRefusesOfferForArchivedApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUpDeveloper(t, "Mara", "Tide")

	mara.ArchiveApp(t, mara.App.ID)

	apitest.ExpectEqual(t, "offerRefusalCode", new("app_not_live"), server.SignUp(t, "Jonas").GetApp(t, mara.App.ID).Detail.OfferRefusalCode)
}

func TestMemberWithoutConsentCanBrowse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara := server.SignUpDeveloper(t, "Mara", "Tide")

	app := server.SignIn(t, "sam@example.com").GetApp(t, mara.App.ID)

	apitest.ExpectEqual(t, "offerRefusalCode", nil, app.Detail.OfferRefusalCode)
}

func TestMemberProfileShowsLiveAppsAndActivity(t *testing.T) {
	t.Parallel()
	mara, jonas := apitest.NewServer(t).CreatePartners(t)
	mara.ArchiveApp(t, mara.RegisterApp(t, "Archived").ID)
	mara.OptIn(t, mara.AssignmentID)
	mara.OpenApp(t, mara.AssignmentID)

	profile := apitest.Decode[contract.MemberProfile](t, jonas.Get(t, "/members/"+mara.ID.String()))

	apitest.ExpectEqual(t, "apps", []string{"Tide"}, getAppNames(profile.Apps))
	apitest.ExpectEqual(t, "activityScore", 2, profile.ActivityScore)
	apitest.ExpectEqual(t, "openAssignmentCount", 1, profile.OpenAssignmentCount)
}

func TestMemberProfileShowsCompletionRate(t *testing.T) {
	t.Parallel()
	mara, jonas := apitest.NewServer(t).CreatePartners(t)
	mara.LeaveAssignment(t, mara.AssignmentID)

	profile := apitest.Decode[contract.MemberProfile](t, jonas.Get(t, "/members/"+mara.ID.String()))

	apitest.ExpectEqual(t, "member", contract.MemberSummary{ID: mara.ID, DisplayName: "Mara", Rank: 1, EndedTestCount: 1}, profile.Member)
}

func TestBlockHidesAppAndProfileInBothDirections(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, jonas := server.SignUpDeveloper(t, "Mara", "Tide"), server.SignUpDeveloper(t, "Jonas", "Ledger")

	insertBlock(t, server, mara.ID, jonas.ID)

	expectHiddenFrom(t, jonas, mara)
	expectHiddenFrom(t, mara, jonas)
}

func TestSuspensionHidesAppAndProfile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	mara, jonas := server.SignUpDeveloper(t, "Mara", "Tide"), server.SignUpDeveloper(t, "Jonas", "Ledger")

	suspendInExchange(t, server, mara.ID)

	expectHiddenFrom(t, jonas, mara)
}

// expectHiddenFrom checks every route on which viewer could find hidden or their app.
func expectHiddenFrom(t *testing.T, viewer, hidden *apitest.Developer) {
	t.Helper()
	viewer.Get(t, apitest.GetAppPath(hidden.App.ID)).ExpectProblem(t, http.StatusNotFound, "not_found")
	viewer.Get(t, "/members/"+hidden.ID.String()).ExpectProblem(t, http.StatusNotFound, "not_found")
	viewer.SendProposal(t, viewer.App.ID, hidden.App.ID).ExpectProblem(t, http.StatusNotFound, "not_found")
	expectDiscoveredApps(t, viewer.Member, "", viewer.App.Name)
	expectDiscoveredApps(t, viewer.Member, "query="+hidden.App.Name)
	expectSuggestedApps(t, viewer)
}
