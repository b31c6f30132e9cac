package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

const testDuration = 14 * apitest.Day

func expectEligibleAt(t *testing.T, test apitest.AppTest, expected *time.Time) {
	t.Helper()
	apitest.ExpectEqual(t, "eligibleAt of GET /apps/{id}", expected, getTestedApp(t, test).EligibleAt)
	overviews := apitest.Decode[contract.AppOverviewPage](t, test.Owner.Get(t, "/me/apps")).Items
	apitest.ExpectEqual(t, "eligibleAt of GET /me/apps", expected, overviews[0].App.EligibleAt)
}

func expectOutlook(t *testing.T, test apitest.AppTest, expected contract.Outlook) {
	t.Helper()
	apitest.ExpectEqual(t, "outlook", expected, getTestedApp(t, test).Estimate.Outlook)
}

func TestElevenActiveTestersAndAPendingOneHaveNoEligibleTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 11)[0]

	server.AddPendingTester(t, test.Owner, test.App)

	expectEligibleAt(t, test, nil)
	expectOutlook(t, test, contract.OutlookTooFewTesters)
}

func TestEstimateFollowsTheTwelfthTesterAndAfterADropoutTheThirteenth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 11)[0]

	for range 3 {
		server.SkipTime(t, time.Hour)
		server.AddActiveTesters(t, test.Owner, test.App, 1)
	}

	apitest.ExpectEqual(t, "estimate", &contract.EligibilityEstimate{
		Outlook: contract.OutlookOnTrack, TesterCount: 14, SpareTesterCount: 2,
		EligibleAt:             new(apitest.StartTime.Add(time.Hour + testDuration)),
		EligibleAfterDropoutAt: new(apitest.StartTime.Add(2*time.Hour + testDuration)),
	}, getTestedApp(t, test).Estimate)
}

func TestFlaggedTesterCountsButPutsTheOnlySpareAtRisk(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 13)[0]
	server.SkipTime(t, time.Hour)

	test.Tester.ReportMissing(t, test.ID)

	apitest.ExpectEqual(t, "testerCount", 13, getTestedApp(t, test).Estimate.TesterCount)
	expectOutlook(t, test, contract.OutlookAtRisk)
}

func TestEstimateIsHiddenFromTesters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 12)[0]

	app := test.Tester.GetApp(t, test.App.ID)

	apitest.ExpectEqual(t, "eligibleAt", nil, app.EligibleAt)
	apitest.ExpectEqual(t, "estimate", nil, app.Estimate)
}

func TestCopyFromAnotherStoreIsNotInEligibleAtUntilItIsReplaced(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 12)[0]

	openAppFromInstaller(t, server, test, "org.fdroid.fdroid")

	expectEligibleAt(t, test, nil)
	expectGap(t, test, contract.ReadinessCheckKindTesters, contract.ReadinessGapInstallerNotPlay)

	openAppFromInstaller(t, server, test, "com.android.vending")

	expectEligibleAt(t, test, new(apitest.StartTime.Add(testDuration)))
}

// completeAppWithLateReplacement returns, on day 16, the assignment of a tester who replaced another on day 10, and that time.
func completeAppWithLateReplacement(t *testing.T, server *apitest.Server) (apitest.AppTest, time.Time) {
	t.Helper()
	tests := server.CreateAppWithActiveTesters(t, 12)
	server.OpenAppsEverySecondDay(t, 8, tests...)
	server.OpenAppsDaily(t, 1, tests...)
	tests[0].Tester.LeaveAssignment(t, tests[0].ID)
	tests[0] = server.AddActiveTesters(t, tests[0].Owner, tests[0].App, 1)[0]
	replacedAt := server.Now()
	server.OpenAppsEverySecondDay(t, 6, tests...)
	return tests[0], replacedAt
}

func TestReplacementOnDayTenMovesEligibleAtButNotTheCompletion(t *testing.T) {
	t.Parallel()
	test, replacedAt := completeAppWithLateReplacement(t, apitest.NewServer(t))

	apitest.ExpectEqual(t, "status", contract.AppStatusCompleted, getTestedApp(t, test).Status)
	expectEligibleAt(t, test, new(replacedAt.Add(testDuration)))
	expectOutlook(t, test, contract.OutlookAtRisk)
	apitest.ExpectEqual(t, "fullTermTesterCount", 11, test.GetReadiness(t).Facts.FullTermTesterCount)
}

func TestCompletedAppIsNotAdvisedToAddSpareTesters(t *testing.T) {
	t.Parallel()
	test, _ := completeAppWithLateReplacement(t, apitest.NewServer(t))

	expectCheckStatus(t, test, contract.ReadinessCheckKindTesters, contract.ReadinessCheckStatusPending)
}

func TestTwelveCompletedTestersReachTheEstimate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]

	expectOutlook(t, test, contract.OutlookReached)
	expectCheckStatus(t, test, contract.ReadinessCheckKindTesters, contract.ReadinessCheckStatusMet)
}

func TestOwnerIsNotifiedWhenACompletedAppReachesItsEstimate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, _ := completeAppWithLateReplacement(t, server)
	server.OpenAppsEverySecondDay(t, 6, test)
	server.SkipTime(t, 2*apitest.Day-time.Second)
	expectNotified(t, test.Owner, notification.TypeEstimateReached, 0)

	server.SkipTime(t, time.Second)

	expectNotified(t, test.Owner, notification.TypeEstimateReached, 1)
}

func TestReachedEstimateIsAnnouncedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, _ := completeAppWithLateReplacement(t, server)
	server.OpenAppsEverySecondDay(t, 8, test)

	server.SkipTime(t, 2*apitest.Day)

	expectNotified(t, test.Owner, notification.TypeEstimateReached, 1)
}

func TestEstimateIsNotAnnouncedAfterTheLateReplacementLeaves(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, _ := completeAppWithLateReplacement(t, server)

	test.Tester.LeaveAssignment(t, test.ID)
	server.SkipTime(t, 8*apitest.Day)

	expectNotified(t, test.Owner, notification.TypeEstimateReached, 0)
}

func TestEstimateIsNotAnnouncedAfterAnOutcome(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, _ := completeAppWithLateReplacement(t, server)

	test.SendOutcome(t, contract.OutcomeApproved).ExpectSuccess(t)
	server.OpenAppsEverySecondDay(t, 8, test)

	expectNotified(t, test.Owner, notification.TypeEstimateReached, 0)
}

func TestEstimateThatIsReachedAtTheCompletionIsNotAnnouncedSeparately(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]

	server.SkipTime(t, 2*apitest.Day)

	expectNotified(t, test.Owner, notification.TypeEstimateReached, 0)
}
