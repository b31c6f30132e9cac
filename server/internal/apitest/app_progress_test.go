package apitest_test

import (
	"slices"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestThirteenMembersTakeAnAppFromSignInToCompleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUp(t, "Olivia")
	app := owner.RegisterApp(t, "Tide")
	var partnerTests, ownerTests []apitest.AppTest
	for range 12 {
		partnerTest, ownerTest := addHandshakePartner(t, server, owner, app)
		partnerTest.Activate(t)
		ownerTest.Activate(t)
		partnerTests, ownerTests = append(partnerTests, partnerTest), append(ownerTests, ownerTest)
	}

	server.OpenAppsDaily(t, 13, slices.Concat(partnerTests, ownerTests)...)
	server.AdvanceClock(t, apitest.Day)

	completedApp := getTestedApp(t, partnerTests[0])
	apitest.ExpectEqual(t, "status", contract.AppStatusCompleted, completedApp.Status)
	apitest.ExpectEqual(t, "testerCount", 12, completedApp.TesterCount)
	expectNotified(t, owner, notification.TypeTestCompleted, 1)
	for index, test := range partnerTests {
		expectAssignmentState(t, test, stateCompleted)
		expectTesterCredits(t, test, 14+5)
		expectCompletionRate(t, test, 1, 1)
		expectNotified(t, test.Tester, notification.TypeAssignmentCompleted, 1)
		expectAssignmentState(t, ownerTests[index], stateActive)
	}
	apitest.ExpectEqual(t, "owner's credits", 12*14, owner.GetProfile(t).Credits)
}

func TestTwelfthActiveTesterStartsTheTest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 11)[0]
	apitest.ExpectEqual(t, "status with 11", contract.AppStatusRecruiting, getTestedApp(t, test).Status)
	server.AdvanceClock(t, time.Hour)

	server.AddActiveTesters(t, test.Owner, test.App, 1)

	app := getTestedApp(t, test)
	apitest.ExpectEqual(t, "status", contract.AppStatusTesting, app.Status)
	apitest.ExpectEqual(t, "testStartAt", new(server.Now()), app.TestStartAt)
	apitest.ExpectEqual(t, "dayNumber", 1, app.DayNumber)
}

func TestConcurrentTwelfthAndThirteenthActivationStartTheTestOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 11)[0]
	var activations []func() *apitest.Response
	for range 2 {
		pending := server.AddPendingTester(t, test.Owner, test.App)
		pending.Tester.OptIn(t, pending.ID)
		activations = append(activations, func() *apitest.Response {
			return pending.Tester.Post(t, "/sessions", apitest.NewSessionReport(pending.ID, server.Now()))
		})
	}

	for _, response := range apitest.SendConcurrently(activations...) {
		response.ExpectSuccess(t)
	}

	app := getTestedApp(t, test)
	apitest.ExpectEqual(t, "status", contract.AppStatusTesting, app.Status)
	apitest.ExpectEqual(t, "testerCount", 13, app.TesterCount)
	expectNotified(t, test.Owner, notification.TypeTestStarted, 1)
}

func TestTestKeepsItsStartWhenTheCountFallsAndRecovers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 12)[0]

	test.Tester.ReportMissing(t, test.ID)
	apitest.ExpectEqual(t, "status with 11", contract.AppStatusTesting, getTestedApp(t, test).Status)
	server.AdvanceClock(t, time.Hour)
	test.OpenApp(t)

	apitest.ExpectEqual(t, "testStartAt", &apitest.StartTime, getTestedApp(t, test).TestStartAt)
}

func TestOwnerIsWarnedEachTimeTheCountFallsFrom12To11(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 13)
	owner := tests[0].Owner

	tests[0].Tester.LeaveAssignment(t, tests[0].ID)
	expectNotified(t, owner, notification.TypeTesterCountLow, 0)
	tests[1].Tester.ReportMissing(t, tests[1].ID)
	tests[1].OpenApp(t)
	tests[2].Tester.LeaveAssignment(t, tests[2].ID)
	tests[3].Tester.LeaveAssignment(t, tests[3].ID)

	apitest.ExpectEqual(t, "amount", new(11), expectNotified(t, owner, notification.TypeTesterCountLow, 2)[0].Amount)
}

func TestAppCompletesExactly14DaysAfterItsStart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 12)[0]

	server.SkipTime(t, 14*apitest.Day-time.Second)
	apitest.ExpectEqual(t, "status before", contract.AppStatusTesting, getTestedApp(t, test).Status)
	server.SkipTime(t, time.Second)

	apitest.ExpectEqual(t, "status", contract.AppStatusCompleted, getTestedApp(t, test).Status)
}

func TestLateJoinerCompletesAfterTheirOwn14Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.CreateAppWithActiveTesters(t, 12)[0]
	server.SkipTime(t, 10*apitest.Day)
	test := server.AddActiveTesters(t, first.Owner, first.App, 1)[0]

	server.OpenAppsDaily(t, 13, test)
	apitest.ExpectEqual(t, "app status", contract.AppStatusCompleted, expectAssignmentState(t, test, stateActive).App.Status)
	server.SkipTime(t, apitest.Day)

	expectAssignmentState(t, test, stateCompleted)
}

func TestFlaggedAssignmentCompletesOnlyOnceResolved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 12)[0]
	server.OpenAppsDaily(t, 13, test)
	server.SkipTime(t, apitest.Day-time.Hour)
	test.Tester.ReportMissing(t, test.ID)

	server.AdvanceClock(t, time.Hour)
	expectAssignmentState(t, test, stateFlagged)
	test.OpenApp(t)
	server.AdvanceClock(t, 0)

	expectAssignmentState(t, test, stateCompleted)
}

func TestSessionQueuedUntilAfterCompletionCountsIfOpenedBeforeIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 12)[0]
	server.OpenAppsDaily(t, 13, test)
	server.SkipTime(t, apitest.Day)
	expectAssignmentState(t, test, stateCompleted)

	apitest.ExpectEqual(t, "counted after completion", false, test.OpenApp(t).Counted)
	apitest.ExpectEqual(t, "counted before completion", true, test.OpenAppAt(t, server.Now().Add(-time.Hour)).Counted)
}

func TestNewRoundCountsOnlyCarriedOverTesters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	server.OpenAppsDaily(t, 21, tests...)
	tests[0].Tester.LeaveAssignment(t, tests[0].ID)
	server.ExecuteSQL(t, "UPDATE apps SET round = 2 WHERE id = $1", tests[0].App.ID)

	mustApplyToID(t, server, exchange.CarryOverAssignments, tests[0].App.ID)

	apitest.ExpectEqual(t, "testerCount", 1, getTestedApp(t, tests[0]).TesterCount)
	apitest.ExpectEqual(t, "earnedCredits", 0, expectAssignmentState(t, tests[1], stateActive).EarnedCredits)
}
