package apitest_test

import (
	"net/http"
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
)

func (s inviteScenario) joinAs(t *testing.T, tester *apitest.Member) apitest.AppTest {
	t.Helper()
	assignment := tester.AcceptInvite(t, s.invite.Token)
	return apitest.AppTest{ID: assignment.ID, Tester: tester, Owner: s.owner.Member, App: s.owner.App}
}

func (s inviteScenario) joinAsNewMember(t *testing.T) apitest.AppTest {
	t.Helper()
	return s.joinAs(t, s.server.SignUp(t, "Rosa"))
}

func (s inviteScenario) getEligibility(t *testing.T, member *apitest.Member) contract.InviteEligibility {
	t.Helper()
	return apitest.Decode[contract.InviteEligibility](t, member.Get(t, "/invites/"+s.invite.Token+"/eligibility"))
}

// expectRefusal checks that the member is told beforehand, and is refused on trying.
func (s inviteScenario) expectRefusal(t *testing.T, member *apitest.Member, code string) {
	t.Helper()
	apitest.ExpectEqual(t, "refusalCode", &code, s.getEligibility(t, member).RefusalCode)
	member.SendInviteAcceptance(t, s.invite.Token).ExpectProblem(t, http.StatusConflict, code)
}

func (s inviteScenario) expectUses(t *testing.T, expected int) {
	t.Helper()
	apitest.ExpectEqual(t, "uses", expected, s.getOverviewInvite(t).Uses)
}

func TestAcceptingAnInviteCreatesAnExternalAssignment(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)

	test := scenario.joinAsNewMember(t)

	assignment := expectAssignmentState(t, test, contract.AssignmentStatePendingOptin)
	apitest.ExpectEqual(t, "external", true, assignment.External)
	apitest.ExpectEqual(t, "assignments of the owner", 0, len(scenario.owner.ListAssignments(t)))
	apitest.ExpectEqual(t, "isExternalOnly", true, test.Tester.GetProfile(t).IsExternalOnly)
	scenario.expectUses(t, 1)
}

func TestConcurrentInviteAcceptancesReturnOneAssignment(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	tester := scenario.server.SignUp(t, "Rosa")
	send := func() *apitest.Response { return tester.SendInviteAcceptance(t, scenario.invite.Token) }

	responses := apitest.SendConcurrently(send, send)

	apitest.ExpectEqual(t, "second id",
		apitest.Decode[contract.Assignment](t, responses[0]).ID, apitest.Decode[contract.Assignment](t, responses[1]).ID)
	scenario.expectUses(t, 1)
}

func TestInviteLeadsAHandshakePartnerToTheirAssignment(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	test := scenario.server.AddPendingTester(t, scenario.owner.Member, scenario.owner.App)

	assignment := test.Tester.AcceptInvite(t, scenario.invite.Token)

	apitest.ExpectEqual(t, "assignment", test.GetAssignment(t), assignment)
	apitest.ExpectEqual(t, "assignmentId", &test.ID, scenario.getEligibility(t, test.Tester).AssignmentID)
	scenario.expectUses(t, 0)
}

func TestOwnerCannotJoinByInvite(t *testing.T) {
	t.Parallel()

	scenario := newInviteScenario(t)

	scenario.expectRefusal(t, scenario.owner.Member, "own_app")
}

func TestJoiningByInviteRequiresACompleteProfile(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	tester := scenario.server.SignIn(t, "rosa@example.com")

	response := tester.SendInviteAcceptance(t, scenario.invite.Token)

	response.ExpectProblem(t, http.StatusConflict, "profile_incomplete")
}

func TestJoiningByInviteRequiresConsentThatEligibilityIgnores(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	tester := scenario.server.SignUp(t, "Rosa")
	tester.UpdateProfile(t, contract.MemberUpdate{InstallCheckConsent: new(false)})

	response := tester.SendInviteAcceptance(t, scenario.invite.Token)

	response.ExpectProblem(t, http.StatusConflict, "consent_required")
	apitest.ExpectEqual(t, "refusalCode", nil, scenario.getEligibility(t, tester).RefusalCode)
}

func TestInviteWarnsOfAMismatchWithoutBlocking(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	scenario.owner.SetRequirements(t, contract.AppRequirements{Countries: []string{"US"}, MinAPILevel: new(29)})
	tester := scenario.server.SignUp(t, "Rosa")
	tester.UpdateProfile(t, contract.MemberUpdate{Country: new("FR"), AndroidAPILevel: new(28)})

	eligibility := scenario.getEligibility(t, tester)

	expected := contract.InviteEligibility{Mismatches: []contract.InviteMismatch{"country_mismatch", "android_version_mismatch"}}
	apitest.ExpectEqual(t, "eligibility", expected, eligibility)
	expectAssignmentState(t, scenario.joinAs(t, tester), contract.AssignmentStatePendingOptin)
}

func TestBlockedMemberCannotJoinByInvite(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	tester := scenario.server.SignUp(t, "Rosa")
	insertBlock(t, scenario.server, scenario.owner.ID, tester.ID)

	response := tester.SendInviteAcceptance(t, scenario.invite.Token)

	response.ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestInvitesStopAt100ExternalTesters(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	addPendingTesters(t, scenario.server, scenario.owner.App.ID, db.AssignmentOriginInvite, exchange.MaxExternalTesters-1)
	first, second := scenario.server.SignUp(t, "Rosa"), scenario.server.SignUp(t, "Theo")

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return first.SendInviteAcceptance(t, scenario.invite.Token) },
		func() *apitest.Response { return second.SendInviteAcceptance(t, scenario.invite.Token) },
	)

	expectOneConflict(t, responses, "external_tester_limit_reached")
}

func TestFullAppStillTakesExternalTesters(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	addPendingTesters(t, scenario.server, scenario.owner.App.ID, db.AssignmentOriginHandshake, exchange.AppCapacity)

	test := scenario.joinAsNewMember(t)

	expectAssignmentState(t, test, contract.AssignmentStatePendingOptin)
}

func TestMemberWith30OpenAssignmentsCannotJoinByInvite(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	tester := scenario.server.SignUp(t, "Rosa")

	addOpenAssignments(t, scenario.server, tester, exchange.MaxOpenAssignments)

	scenario.expectRefusal(t, tester, "assignment_limit_reached")
}

func TestPenalizedExternalTesterRejoinsAndKeepsJoinedAt(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	test := scenario.joinAsNewMember(t)
	test.Activate(t)
	dropForInactivity(t, scenario.server, test)
	expectDropped(t, test, contract.DropReasonInactive, true)

	rejoined := scenario.joinAs(t, test.Tester)
	rejoined.Activate(t)

	apitest.ExpectEqual(t, "joinedAt", new(apitest.StartTime), rejoined.GetAssignment(t).JoinedAt)
}

func TestExternalTesterWhoUninstalledRejoinsAtDayOne(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	test := scenario.joinAsNewMember(t)
	test.Activate(t)
	scenario.server.SkipTime(t, apitest.Day)
	test.Tester.ReportMissing(t, test.ID)
	scenario.server.SkipTime(t, apitest.Day)

	rejoined := scenario.joinAs(t, test.Tester)
	rejoined.Activate(t)

	apitest.ExpectEqual(t, "joinedAt", new(scenario.server.Now()), rejoined.GetAssignment(t).JoinedAt)
}

func TestUsesCountsARejoiningMemberOnce(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	test := scenario.joinAsNewMember(t)
	test.Tester.LeaveAssignment(t, test.ID)

	scenario.joinAs(t, test.Tester)

	scenario.expectUses(t, 1)
}

func TestDroppedHandshakePartnerCannotRejoinByInvite(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	partner := scenario.server.SignUpDeveloper(t, "Jonas", "Ledger")
	apitest.CompleteHandshake(t, partner, scenario.owner)

	scenario.server.SkipTime(t, 3*apitest.Day)

	scenario.expectRefusal(t, partner.Member, "previously_dropped")
}

func TestPenalizedReplacementTesterCannotRejoinByInvite(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	tester := scenario.server.SignUp(t, "Jonas")
	assignmentID := scenario.server.CreateAssignment(t, tester, scenario.owner.App.ID, db.AssignmentOriginReplacement)

	tester.LeaveAssignment(t, assignmentID)

	scenario.expectRefusal(t, tester, "previously_dropped")
}

func TestInviteEligibilityRunsFourStatements(t *testing.T) {
	t.Parallel()
	scenario := newInviteScenario(t)
	tester := scenario.server.SignUp(t, "Rosa")

	statementCount := scenario.server.CountStatements(func() { scenario.getEligibility(t, tester) })

	apitest.ExpectEqual(t, "statement count", 4, statementCount)
}
