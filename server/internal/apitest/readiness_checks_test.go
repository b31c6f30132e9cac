package apitest_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func findCheck(t *testing.T, test apitest.AppTest, kind contract.ReadinessCheckKind) contract.ReadinessCheck {
	t.Helper()
	checks := test.GetReadiness(t).Checks
	return checks[slices.IndexFunc(checks, func(check contract.ReadinessCheck) bool { return check.Kind == kind })]
}

func expectGap(t *testing.T, test apitest.AppTest, kind contract.ReadinessCheckKind, expected contract.ReadinessGap) {
	t.Helper()
	apitest.ExpectEqual(t, "gap of "+string(kind), &expected, findCheck(t, test, kind).Gap)
}

func expectCheckStatus(t *testing.T, test apitest.AppTest, kind contract.ReadinessCheckKind, expected contract.ReadinessCheckStatus) {
	t.Helper()
	apitest.ExpectEqual(t, "status of "+string(kind), expected, findCheck(t, test, kind).Status)
}

func TestUpdateIsSuggestedFromDaySevenWithOpenReportsAndOneVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 12)
	for _, test := range tests {
		test.OpenVersion(t, 9)
	}
	for _, test := range tests[:3] {
		test.FileReport(t, nil)
	}
	server.OpenAppsEverySecondDay(t, 4, tests...)
	server.SkipTime(t, apitest.Day)
	expectCheckStatus(t, tests[0], contract.ReadinessCheckKindUpdates, contract.ReadinessCheckStatusPending)

	server.SkipTime(t, apitest.Day)

	expectGap(t, tests[0], contract.ReadinessCheckKindUpdates, contract.ReadinessGapUpdateDue)
	apitest.ExpectEqual(t, "openReportCount", 3, tests[0].GetReadiness(t).Facts.OpenReportCount)
}

func TestFixThatNoTesterHasAfterTwoDaysIsQuestioned(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.OpenVersion(t, 9)
	test.Owner.MarkReportFixed(t, test.FileReport(t, nil).ID, 12, "")
	server.SkipTime(t, 2*apitest.Day-time.Second)
	expectCheckStatus(t, test, contract.ReadinessCheckKindUpdates, contract.ReadinessCheckStatusPending)

	server.SkipTime(t, time.Second)

	expectGap(t, test, contract.ReadinessCheckKindUpdates, contract.ReadinessGapFixNotDelivered)
	apitest.ExpectEqual(t, "undeliveredVersionCode", new(int64(12)), test.GetReadiness(t).Facts.UndeliveredVersionCode)
}

func TestFixCheckFollowsAReportToItsRetest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.OpenVersion(t, 9)

	report := test.FileReport(t, nil)
	expectGap(t, test, contract.ReadinessCheckKindFixes, contract.ReadinessGapOpenReports)

	test.Owner.MarkReportFixed(t, report.ID, 12, "")
	test.OpenVersion(t, 12)
	expectGap(t, test, contract.ReadinessCheckKindFixes, contract.ReadinessGapUnverifiedFixes)

	test.Tester.SendReportStatus(t, report.ID, contract.BugReportStatusVerified).ExpectSuccess(t)
	expectCheckStatus(t, test, contract.ReadinessCheckKindFixes, contract.ReadinessCheckStatusMet)
}

func TestLittleFeedbackIsAGapFromDayFive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 12)
	expectCheckStatus(t, tests[0], contract.ReadinessCheckKindFeedback, contract.ReadinessCheckStatusPending)

	server.OpenAppsEverySecondDay(t, 4, tests...)

	expectGap(t, tests[0], contract.ReadinessCheckKindFeedback, contract.ReadinessGapLittleFeedback)
}

func TestStartFailuresAndInvalidReportsAreNoFeedback(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.FileReport(t, apitest.ReportFields{"type": "session_failed"})
	server.ExecuteSQL(t, "UPDATE bug_reports SET dispute_state = 'upheld' WHERE id = $1", test.FileReport(t, nil).ID)

	test.FileReport(t, apitest.ReportFields{"type": "feedback"})

	apitest.ExpectEqual(t, "reportCount", 1, test.GetReadiness(t).Facts.ReportCount)
}

func TestEngagementGridHasTheTestersDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	server.OpenAppsEverySecondDay(t, 2, test)

	apitest.ExpectEqual(t, "testers", []contract.TesterEngagement{{
		AssignmentID: test.ID, DisplayName: test.Tester.GetProfile(t).DisplayName, Days: test.GetAssignment(t).Days, CountedDayCount: 2,
	}}, test.GetReadiness(t).Testers)
}

func TestLowerConsoleCountAsksTestersToRecheck(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)

	tests[0].RecordConsoleCount(t, 1)

	expectGap(t, tests[0], contract.ReadinessCheckKindTesters, contract.ReadinessGapConsoleCountLow)
	for _, test := range tests {
		apitest.ExpectEqual(t, "targetId", &test.ID, expectNotified(t, test.Tester, notification.TypeOptInRecheck, 1)[0].TargetID)
		apitest.ExpectEqual(t, "isOptInRecheckRequested", new(true), test.GetGuidance(t).IsOptInRecheckRequested)
	}
}

func TestTestersAreAskedToRecheckAtMostOnceADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.RecordConsoleCount(t, 0)
	test.RecordConsoleCount(t, 0)
	server.SkipTime(t, apitest.Day)
	test.RecordConsoleCount(t, 0)

	expectNotified(t, test.Tester, notification.TypeOptInRecheck, 2)
}

func TestMatchingConsoleCountEndsTheRecheck(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.RecordConsoleCount(t, 0)

	test.RecordConsoleCount(t, 1)

	apitest.ExpectEqual(t, "isOptInRecheckRequested", nil, test.GetGuidance(t).IsOptInRecheckRequested)
}

func TestConsoleCountIsNotComparedWithLaterTesters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.RecordConsoleCount(t, 1)

	server.AddActiveTesters(t, test.Owner, test.App, 1)

	expectGap(t, test, contract.ReadinessCheckKindTesters, contract.ReadinessGapTooFewTesters)
}

func TestReadinessOfAnotherMembersAppIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.OpenVersion(t, 9)
	featurePath := test.GetAppPath("/test-plan/features/" + test.AddFeature(t, "Search").String())

	for _, response := range []*apitest.Response{
		test.Tester.Get(t, test.GetAppPath("/readiness")),
		test.Tester.Get(t, test.GetAppPath("/application")),
		test.Tester.Get(t, test.GetAppPath("/test-plan")),
		test.Tester.Get(t, test.GetAppPath("/test-plan/notes")),
		test.Tester.Get(t, test.GetAppPath("/releases")),
		test.Tester.Put(t, test.GetAppPath("/releases/9"), contract.ReleaseUpdate{Notes: "New"}),
		test.Tester.Put(t, test.GetAppPath("/console-count"), contract.ConsoleCountUpdate{}),
		test.Tester.Put(t, test.GetAppPath("/outcome"), contract.OutcomeUpdate{Outcome: contract.OutcomeApproved}),
		test.Tester.Put(t, test.GetAppPath("/application/answers/audience"), contract.ApplicationAnswerUpdate{}),
		test.Tester.Post(t, test.GetAppPath("/rounds"), nil),
		test.Tester.Put(t, featurePath, contract.FeatureUpdate{Title: "Export"}),
		test.Tester.Delete(t, featurePath),
	} {
		response.ExpectProblem(t, http.StatusNotFound, "not_found")
	}
}

func TestReadinessReadsRunAtMostFourStatements(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateAppWithActiveTesters(t, 3)[0]
	assignToNewApps(t, server, test.Tester, 3)
	test.SendTick(t, test.AddFeature(t, "Search"), "Fast").ExpectSuccess(t)

	for path, member := range map[string]*apitest.Member{
		test.GetAppPath(""):                 test.Owner,
		test.GetAppPath("/readiness"):       test.Owner,
		test.GetAppPath("/application"):     test.Owner,
		test.GetAppPath("/test-plan"):       test.Owner,
		test.GetAppPath("/test-plan/notes"): test.Owner,
		test.GetAppPath("/releases"):        test.Owner,
		"/me/readiness":                     test.Owner,
		"/assignments":                      test.Tester,
	} {
		if actual := server.CountStatements(func() { member.Get(t, path).ExpectSuccess(t) }); actual > 4 {
			t.Errorf("statements of GET %s: expected at most 4, actual %d", path, actual)
		}
	}
}

func TestOwnReadinessDescribesTheNewestAppThatIsNotArchived(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.SignUpDeveloper(t, "Mara", "Ledger")
	server.SkipTime(t, time.Minute)
	expectedApp := owner.RegisterApp(t, "Atlas")
	server.SkipTime(t, time.Minute)
	owner.ArchiveApp(t, owner.RegisterApp(t, "Compass").ID)
	server.SignUpDeveloper(t, "Idris", "Pantry")

	readiness := apitest.Decode[contract.Readiness](t, owner.Get(t, "/me/readiness"))

	apitest.ExpectEqual(t, "app", expectedApp.ID, readiness.App.ID)
}

func TestOwnReadinessIsNotFoundWithoutAnApp(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).SignUpDeveloper(t, "Mara", "Ledger")
	owner.ArchiveApp(t, owner.App.ID)

	owner.Get(t, "/me/readiness").ExpectProblem(t, http.StatusNotFound, "not_found")
}
