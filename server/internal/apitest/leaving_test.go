package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestLeavingDropsAtOnceWithThePenalty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	apitest.ExpectEqual(t, "leaveOutcome", new(contract.LeaveOutcomePenalty), test.GetAssignment(t).LeaveOutcome)

	test.Tester.LeaveAssignment(t, test.ID)

	expectDropped(t, test, contract.DropReasonLeft, true)
	expectTesterCredits(t, test, 0)
	expectCompletionRate(t, test, 0, 1)
	expectNotified(t, test.Owner, notification.TypeTesterDropped, 1)
}

func TestEndedAssignmentRefusesOptInAndLeaving(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.LeaveAssignment(t, test.ID)

	for _, action := range []string{"/opt-in", "/leave"} {
		test.Tester.Post(t, "/assignments/"+test.ID.String()+action, nil).ExpectProblem(t, http.StatusConflict, "assignment_ended")
	}
}

func TestLeavingIsFreeAfterThePartnerWasDroppedWithAPenalty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, partner := createHandshakeTests(t, server)
	test.Activate(t)

	partner.Tester.LeaveAssignment(t, partner.ID)

	expectFreeLeave(t, test)
}

func TestLeavingIsFreeAfterThePartnerMissedTheOptInDeadline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, partner := createHandshakeTests(t, server)
	test.Activate(t)

	server.OpenAppsDaily(t, 3, test)

	expectAssignmentState(t, partner, stateDropped)
	expectFreeLeave(t, test)
}

func TestTesterStillOwesThePartnerAfterArchivingTheirOwnApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, partner := createHandshakeTests(t, server)

	partner.Owner.ArchiveApp(t, partner.App.ID)

	apitest.ExpectEqual(t, "leaveOutcome", new(contract.LeaveOutcomePenalty), test.GetAssignment(t).LeaveOutcome)
}

func TestLeavingIsFreeOnlyIfTheOwnerIsTheBlocker(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Tester.Block(t, test.Owner)
	apitest.ExpectEqual(t, "leaveOutcome", new(contract.LeaveOutcomePenalty), test.GetAssignment(t).LeaveOutcome)
	test.Owner.Block(t, test.Tester)

	expectFreeLeave(t, test)
}

func TestLeavingIsFreeWhileTheOwnerIsSuspended(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	mustApplyToID(t, server, exchange.SuspendMember, test.Owner.ID)

	expectFreeLeave(t, test)
}

func TestLeavingIsFreeAfterASecondTesterReportedAStartFailure(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)

	mustApplyToID(t, server, exchange.PauseAssignment, tests[0].ID)
	apitest.ExpectEqual(t, "leaveOutcome", new(contract.LeaveOutcomePenalty), tests[0].GetAssignment(t).LeaveOutcome)
	mustApplyToID(t, server, exchange.PauseAssignment, tests[1].ID)

	expectFreeLeave(t, tests[0])
	expectFreeLeave(t, tests[1])
}

func TestInvalidReportConfirmsNoOtherTestersReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	mustApplyToID(t, server, exchange.PauseAssignment, tests[0].ID)
	mustApplyToID(t, server, exchange.PauseAssignment, tests[1].ID)

	mustApplyToID(t, server, exchange.InvalidateStartFailure, tests[1].ID)

	apitest.ExpectEqual(t, "leaveOutcome", new(contract.LeaveOutcomePenalty), tests[0].GetAssignment(t).LeaveOutcome)
}

func TestLeavingIsFreeAfterAModeratorConfirmedAStartFailure(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	mustApplyToID(t, server, exchange.ConfirmStartFailure, test.ID)

	expectFreeLeave(t, test)
}

func TestFreeLeaveAfterTheOwn14DaysCompletes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.OpenAppsDaily(t, 14, test)
	mustApplyToID(t, server, exchange.SuspendMember, test.Owner.ID)

	apitest.ExpectEqual(t, "state", stateCompleted, test.Tester.LeaveAssignment(t, test.ID).State)
}

func TestLeavingCompletesFromDay21WhateverTheAppsStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.OpenAppsDaily(t, 20, test)
	server.SkipTime(t, apitest.Day-time.Second)
	apitest.ExpectEqual(t, "leaveOutcome before", new(contract.LeaveOutcomePenalty), test.GetAssignment(t).LeaveOutcome)
	server.SkipTime(t, time.Second)
	apitest.ExpectEqual(t, "leaveOutcome", new(contract.LeaveOutcomeCompletion), test.GetAssignment(t).LeaveOutcome)

	apitest.ExpectEqual(t, "state", stateCompleted, test.Tester.LeaveAssignment(t, test.ID).State)

	expectTesterCredits(t, test, 21+5)
	apitest.ExpectEqual(t, "testerCount", 1, getTestedApp(t, test).TesterCount)
}

func TestUnresolvedFlagCompletesOnlyIfRaisedFromDay21(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	server.OpenAppsDaily(t, 20, tests...)
	server.SkipTime(t, apitest.Day-time.Second)
	tests[0].Tester.ReportMissing(t, tests[0].ID)
	server.SkipTime(t, time.Second)
	tests[1].Tester.ReportMissing(t, tests[1].ID)

	server.SkipTime(t, apitest.Day)

	expectDropped(t, tests[0], contract.DropReasonUninstalled, true)
	expectAssignmentState(t, tests[1], stateCompleted)
}

func TestArchivingEndsAnAssignmentWithoutPenalty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Owner.ArchiveApp(t, test.App.ID)

	expectDropped(t, test, contract.DropReasonAppArchived, false)
	expectTesterCredits(t, test, 1)
	expectCompletionRate(t, test, 0, 0)
	expectNotified(t, test.Tester, notification.TypeAssignmentEnded, 1)
}

func TestArchivingCompletesOnlyActiveAssignmentsPastTheirOwn14Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	server.OpenAppsDaily(t, 14, tests...)
	tests[1].Tester.ReportMissing(t, tests[1].ID)

	tests[0].Owner.ArchiveApp(t, tests[0].App.ID)

	expectAssignmentState(t, tests[0], stateCompleted)
	expectDropped(t, tests[1], contract.DropReasonAppArchived, false)
}

func expectFreeLeave(t testing.TB, test apitest.AppTest) {
	t.Helper()
	expectedCredits := test.Tester.GetProfile(t).Credits
	apitest.ExpectEqual(t, "leaveOutcome", new(contract.LeaveOutcomeFree), test.GetAssignment(t).LeaveOutcome)
	test.Tester.LeaveAssignment(t, test.ID)
	expectDropped(t, test, contract.DropReasonLeft, false)
	expectTesterCredits(t, test, expectedCredits)
	expectCompletionRate(t, test, 0, 0)
}

// createHandshakeTests returns the two pending assignments of an accepted handshake between new members.
func createHandshakeTests(t testing.TB, server *apitest.Server) (proposerTest, recipientTest apitest.AppTest) {
	t.Helper()
	recipient := server.SignUp(t, "Olivia")
	return addHandshakePartner(t, server, recipient, recipient.RegisterApp(t, "Tide"))
}

// addHandshakePartner signs up a member with an app, whose proposal for app the recipient accepts.
func addHandshakePartner(
	t testing.TB, server *apitest.Server, recipient *apitest.Member, app contract.App,
) (proposerTest, recipientTest apitest.AppTest) {
	t.Helper()
	proposer := server.SignUp(t, "Pat")
	proposerApp := proposer.RegisterApp(t, "Moss")
	recipient.AcceptHandshake(t, proposer.ProposeHandshake(t, proposerApp.ID, app.ID).ID)
	// The newest assignment is listed first.
	return apitest.AppTest{ID: proposer.ListAssignments(t)[0].ID, Tester: proposer, Owner: recipient, App: app},
		apitest.AppTest{ID: recipient.ListAssignments(t)[0].ID, Tester: recipient, Owner: proposer, App: proposerApp}
}

func TestBoostRacingAPenaltyEndsInOneValidResult(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.OpenAppsDaily(t, 9, test)
	boostPath := apitest.GetAppPath(test.Tester.RegisterApp(t, "Moss").ID) + "/boosts"

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return test.Tester.Post(t, boostPath, map[string]any{"id": uuid.New()}) },
		func() *apitest.Response { return test.Tester.Post(t, "/assignments/"+test.ID.String()+"/leave", nil) },
	)

	expectedPenalty := 0
	if !responses[0].IsSuccess() {
		responses[0].ExpectProblem(t, http.StatusConflict, "insufficient_credits")
		expectedPenalty = 10
	}
	apitest.ExpectEqual(t, "penaltyCredits", &expectedPenalty, apitest.Decode[contract.Assignment](t, responses[1]).PenaltyCredits)
	expectTesterCredits(t, test, 0)
}
