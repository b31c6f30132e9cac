package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestCountedSessionEarnsOneCreditAndTwoPoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	server.OpenAppsDaily(t, 2, test)

	expectTesterCredits(t, test, 3)
	apitest.ExpectEqual(t, "activityScore", 6, test.Tester.GetProfile(t).ActivityScore)
	apitest.ExpectEqual(t, "earnedCredits", 3, test.GetAssignment(t).EarnedCredits)
}

func TestFurtherSessionOfACountedDayIsNotCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	apitest.ExpectEqual(t, "counted", false, test.OpenApp(t).Counted)

	expectTesterCredits(t, test, 1)
}

func TestResentSessionReturnsTheStoredOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, apitest.Day)
	report := apitest.NewSessionReport(test.ID, server.Now())
	expected := test.Tester.RecordSession(t, report)

	report.Installed = false
	actual := test.Tester.RecordSession(t, report)

	apitest.ExpectEqual(t, "Session", expected, actual)
	expectAssignmentState(t, test, stateActive)
	expectTesterCredits(t, test, 2)
}

func TestResentSessionSucceedsAfterItHasBecomeTooOld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	report := apitest.NewSessionReport(test.ID, server.Now())
	expected := test.Tester.RecordSession(t, report)
	server.JumpClock(8 * apitest.Day)

	apitest.ExpectEqual(t, "Session", expected, test.Tester.RecordSession(t, report))
}

func TestSessionSentTwiceConcurrentlyCountsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, apitest.Day)
	report := apitest.NewSessionReport(test.ID, server.Now())
	send := func() *apitest.Response { return test.Tester.Post(t, "/sessions", report) }

	for _, response := range apitest.SendConcurrently(send, send) {
		apitest.ExpectEqual(t, "counted", true, apitest.Decode[contract.Session](t, response).Counted)
	}

	expectTesterCredits(t, test, 2)
}

func TestConcurrentSessionsOfOneDayCountOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, apitest.Day)
	send := func() *apitest.Response {
		return test.Tester.Post(t, "/sessions", apitest.NewSessionReport(test.ID, server.Now()))
	}

	for _, response := range apitest.SendConcurrently(send, send, send) {
		response.ExpectSuccess(t)
	}

	expectTesterCredits(t, test, 2)
}

func TestSessionIDIsScopedToItsTester(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	server.SkipTime(t, apitest.Day)
	report := apitest.NewSessionReport(tests[0].ID, server.Now())
	tests[0].Tester.RecordSession(t, report)

	report.AssignmentID = tests[1].ID
	session := tests[1].Tester.RecordSession(t, report)

	apitest.ExpectEqual(t, "assignmentId", tests[1].ID, session.AssignmentID)
	expectTesterCredits(t, tests[1], 2)
}

func TestMissingSessionDoesNotUseUpTheDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, apitest.Day)

	apitest.ExpectEqual(t, "missing Session counted", false, openMissingApp(t, server, test).Counted)
	apitest.ExpectEqual(t, "installed Session counted", true, test.OpenApp(t).Counted)
}

func TestQueuedSessionKeepsItsDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, 2*apitest.Day)

	session := test.OpenAppAt(t, apitest.StartTime.Add(apitest.Day))

	apitest.ExpectEqual(t, "day", "2027-03-02", session.Day.String())
	apitest.ExpectEqual(t, "counted", true, session.Counted)
	apitest.ExpectEqual(t, "isTodayCounted", false, test.GetAssignment(t).IsTodayCounted)
}

func sendSessionOpenedAt(t *testing.T, test apitest.AppTest, openedAt time.Time) *apitest.Response {
	t.Helper()
	return test.Tester.Post(t, "/sessions", apitest.NewSessionReport(test.ID, openedAt))
}

func TestSessionCannotPrecedeItsAssignment(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreatePendingTest(t)

	sendSessionOpenedAt(t, test, apitest.StartTime).ExpectSuccess(t)
	sendSessionOpenedAt(t, test, apitest.StartTime.Add(-time.Second)).ExpectFieldError(t, "openedAt", "before_assignment")
}

func TestSessionIsAtMostTenMinutesInTheFuture(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreatePendingTest(t)
	latestTime := apitest.StartTime.Add(10 * time.Minute)

	sendSessionOpenedAt(t, test, latestTime).ExpectSuccess(t)
	sendSessionOpenedAt(t, test, latestTime.Add(time.Second)).ExpectFieldError(t, "openedAt", "in_future")
}

func TestSessionIsAtMostSevenDaysOld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	server.JumpClock(8 * apitest.Day)
	earliestTime := server.Now().Add(-7 * apitest.Day)

	sendSessionOpenedAt(t, test, earliestTime).ExpectSuccess(t)
	sendSessionOpenedAt(t, test, earliestTime.Add(-time.Second)).ExpectFieldError(t, "openedAt", "too_old")
}

func TestSessionWithUnknownTimeZoneIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	report := apitest.NewSessionReport(test.ID, server.Now())
	report.TimeZone = "Mars/Olympus"

	test.Tester.Post(t, "/sessions", report).ExpectFieldError(t, "timeZone", "invalid")
}

func TestLatestSessionDecidesTheVersionCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, 2*apitest.Day)
	latest, earlier := apitest.NewSessionReport(test.ID, server.Now()), apitest.NewSessionReport(test.ID, apitest.StartTime.Add(apitest.Day))
	latest.VersionCode, earlier.VersionCode = new(int64(12)), new(int64(9))

	test.Tester.RecordSession(t, latest)
	test.Tester.RecordSession(t, earlier)

	apitest.ExpectEqual(t, "versionCode", new(int64(12)), test.GetAssignment(t).VersionCode)
}

func TestUnknownInstallerIsNotReported(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	openAppFromInstaller(t, server, test, "")

	apitest.ExpectEqual(t, "isInstalledFromPlay", nil, test.GetAssignment(t).IsInstalledFromPlay)
	expectNotified(t, test.Tester, notification.TypeInstallerNotPlay, 0)
}

func TestCopyFromAnotherStoreIsReportedToBothSidesOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	openAppFromInstaller(t, server, test, "org.fdroid.fdroid")
	openAppFromInstaller(t, server, test, "org.fdroid.fdroid")

	apitest.ExpectEqual(t, "isInstalledFromPlay", new(false), test.GetAssignment(t).IsInstalledFromPlay)
	expectNotified(t, test.Tester, notification.TypeInstallerNotPlay, 1)
	expectNotified(t, test.Owner, notification.TypeTesterInstallerNotPlay, 1)
}

func TestReplacingACopyFromAnotherStoreDoesNotFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	openAppFromInstaller(t, server, test, "org.fdroid.fdroid")

	test.Tester.ReportMissing(t, test.ID)
	expectAssignmentState(t, test, stateActive)
	openAppFromInstaller(t, server, test, "com.android.vending")

	apitest.ExpectEqual(t, "isInstalledFromPlay", new(true), test.GetAssignment(t).IsInstalledFromPlay)
}

func TestSessionRunsAConstantNumberOfStatements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const maxStatementCount = 12
	tests := server.CreateAppWithActiveTesters(t, 3)
	countStatements := func() int {
		server.SkipTime(t, apitest.Day)
		tests[0].Tester.GetProfile(t)
		return server.CountStatements(func() { tests[0].OpenApp(t) })
	}
	expected := countStatements()
	server.OpenAppsDaily(t, 5, tests...)

	apitest.ExpectEqual(t, "statement count", expected, countStatements())
	if expected > maxStatementCount {
		t.Errorf("expected at most %d statements, actual %d", maxStatementCount, expected)
	}
}

func TestSessionRefreshesBothSidesOpenApps(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, apitest.Day)
	live := server.StartLive(t)
	testerSocket, ownerSocket := live.Connect(t, test.Tester), live.Connect(t, test.Owner)

	test.OpenApp(t)

	testerSocket.WaitForTopic(t, notification.TopicAssignments)
	ownerSocket.WaitForTopic(t, notification.TopicApps)
}

func TestConcurrentSessionsOfHandshakePartnersBothCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test, partner := createHandshakeTests(t, server)
	var requests []func() *apitest.Response
	for _, side := range []apitest.AppTest{test, partner} {
		side.Tester.OptIn(t, side.ID)
		requests = append(requests, func() *apitest.Response {
			return side.Tester.Post(t, "/sessions", apitest.NewSessionReport(side.ID, server.Now()))
		})
	}

	for _, response := range apitest.SendConcurrently(requests...) {
		apitest.ExpectEqual(t, "counted", true, apitest.Decode[contract.Session](t, response).Counted)
	}
}
