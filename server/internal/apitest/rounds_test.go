package apitest_test

import (
	"net/http"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

const stayOptedInDuration = 21 * apitest.Day

func expectFollowUp(t *testing.T, test apitest.AppTest, expected contract.FollowUp) {
	t.Helper()
	apitest.ExpectEqual(t, "followUp", &expected, test.GetGuidance(t).FollowUp)
}

func TestCompletedTesterIsAskedToStayOptedInFor21Days(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]

	expectNotified(t, test.Tester, notification.TypeStayOptedIn, 1)
	apitest.ExpectEqual(t, "stayOptedInUntil", new(server.Now().Add(stayOptedInDuration)), test.GetGuidance(t).StayOptedInUntil)
	expectFollowUp(t, test, contract.FollowUpStayOptedIn)

	server.SkipTime(t, stayOptedInDuration)
	expectFollowUp(t, test, contract.FollowUpReleased)
}

func TestApprovalThanksAndReleasesTestersOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]

	test.SendOutcome(t, contract.OutcomeApproved).ExpectSuccess(t)
	test.SendOutcome(t, contract.OutcomeApproved).ExpectSuccess(t)

	expectNotified(t, test.Tester, notification.TypeAppApproved, 1)
	expectFollowUp(t, test, contract.FollowUpApproved)
	expectOutlook(t, test, contract.OutlookApproved)
}

func TestApprovalReplacesARejectionButNotTheReverse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)

	test.SendOutcome(t, contract.OutcomeApproved).ExpectSuccess(t)
	test.SendOutcome(t, contract.OutcomeRejected).ExpectProblem(t, http.StatusConflict, "already_approved")
}

func TestApprovalWithdrawsTheWaitingPeriodOfARejection(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)

	test.SendOutcome(t, contract.OutcomeApproved).ExpectSuccess(t)

	expectEligibleAt(t, test, new(server.Now()))
}

func TestOutcomeNeedsACompletedApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.SendOutcome(t, contract.OutcomeRejected).ExpectProblem(t, http.StatusConflict, "app_not_completed")
}

func TestNewRoundNeedsACompletedApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Owner.Post(t, test.GetAppPath("/rounds"), nil).ExpectProblem(t, http.StatusConflict, "app_not_completed")
}

func TestRejectionMovesEligibleAtFourteenDaysPastIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	server.SkipTime(t, 3*apitest.Day)

	test.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)

	expectEligibleAt(t, test, new(server.Now().Add(testDuration)))
	expectFollowUp(t, test, contract.FollowUpRejected)
}

func TestNewRoundAfterARejectionKeepsTestersAndAnswers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 12)
	server.OpenAppsEverySecondDay(t, 12, tests...)
	lateTest := server.AddActiveTesters(t, tests[0].Owner, tests[0].App, 1)[0]
	server.SkipTime(t, 2*apitest.Day)
	lateTest.SendAnswer(t, contract.ApplicationQuestionAudience, "Sailors").ExpectSuccess(t)
	lateTest.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)
	rejectedAt := server.Now()

	lateTest.StartRound(t)
	for _, test := range tests[:11] {
		test.ID = apitest.Decode[contract.Assignment](t, test.SendRoundAcceptance(t)).ID
		test.Activate(t)
	}

	expectAssignmentState(t, lateTest, stateActive)
	expectEligibleAt(t, lateTest, new(rejectedAt.Add(testDuration)))
	application := lateTest.GetApplication(t, "")
	apitest.ExpectEqual(t, "answer", new("Sailors"), findDraft(application, contract.ApplicationQuestionAudience).Answer)
	apitest.ExpectEqual(t, "last question", contract.ApplicationQuestionDifferences, application.Drafts[len(application.Drafts)-1].Question)
}

func TestDraftClaimsNoNewRoundBeforeItsTestStarts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	server.AddActiveTesters(t, test.Owner, test.App, 1)
	test.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)

	test.StartRound(t)

	apitest.ExpectEqual(t, "draft of differences", contract.ApplicationDraft{
		Question: contract.ApplicationQuestionDifferences, Gaps: []contract.ApplicationGap{contract.ApplicationGapTestNotStarted},
	}, findDraft(test.GetApplication(t, ""), contract.ApplicationQuestionDifferences))
}

func TestNewRoundRecruitsAgainAndIsOfferedToCompletedTesters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]

	app := test.StartRound(t)

	apitest.ExpectEqual(t, "status", contract.AppStatusRecruiting, app.Status)
	apitest.ExpectEqual(t, "round, testerCount and dayNumber", []int{2, 0, 0}, []int{app.Settings.Round, app.TesterCount, app.DayNumber})
	apitest.ExpectEqual(t, "targetId", &test.ID, expectNotified(t, test.Tester, notification.TypeNewRoundOffered, 1)[0].TargetID)
	expectFollowUp(t, test, contract.FollowUpNewRoundOffered)
}

func TestNewRoundRespectsTheLiveAppLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	for range 5 {
		test.Owner.RegisterApp(t, "Other")
	}

	test.Owner.Post(t, test.GetAppPath("/rounds"), nil).ExpectProblem(t, http.StatusConflict, "live_app_limit_reached")
}

func TestConcurrentAcceptancesCreateOneAssignment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.StartRound(t)
	accept := func() *apitest.Response { return test.SendRoundAcceptance(t) }

	responses := apitest.SendConcurrently(accept, accept)

	first, second := apitest.Decode[contract.Assignment](t, responses[0]), apitest.Decode[contract.Assignment](t, responses[1])
	apitest.ExpectEqual(t, "id", first.ID, second.ID)
	apitest.ExpectEqual(t, "origin", contract.AssignmentOriginNewRound, first.Origin)
	apitest.ExpectEqual(t, "followUp", nil, test.GetGuidance(t).FollowUp)
}

func TestExternalTesterStaysExternalInANewRound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := createExternalTest(t, server)
	test.Activate(t)
	server.OpenAppsEverySecondDay(t, 14, append(server.AddActiveTesters(t, test.Owner, test.App, 11), test)...)
	test.StartRound(t)

	assignment := apitest.Decode[contract.Assignment](t, test.SendRoundAcceptance(t))

	apitest.ExpectEqual(t, "external", true, assignment.External)
}

func TestRoundThatWasNotOfferedCannotBeAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.SendRoundAcceptance(t).ExpectProblem(t, http.StatusConflict, "round_not_offered")
}

func TestIncompatibleTesterCannotAcceptANewRound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.Tester.UpdateProfile(t, contract.MemberUpdate{Country: new("FR")})
	test.Owner.Put(t, test.GetAppPath("/requirements"), contract.AppRequirements{Countries: []string{"US"}}).ExpectSuccess(t)
	test.StartRound(t)

	test.SendRoundAcceptance(t).ExpectProblem(t, http.StatusConflict, "country_mismatch")
}

func TestEarlierRoundKeepsItsDraftsAndAnswers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.SendAnswer(t, contract.ApplicationQuestionEngagement, "They used it daily.").ExpectSuccess(t)
	expected := test.GetApplication(t, "")
	expected.CurrentRound, expected.IsSnapshot = 2, true

	test.StartRound(t)

	apitest.ExpectEqual(t, "application of round 1", expected, test.GetApplication(t, "?round=1"))
	apitest.ExpectEqual(t, "answer in round 2", nil, findDraft(test.GetApplication(t, ""), contract.ApplicationQuestionEngagement).Answer)
}

func TestFixAfterARejectionCountsForTheNewRoundButItsReportDoesNot(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	report := test.FileReport(t, nil)
	server.SkipTime(t, time.Hour)
	test.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)
	server.SkipTime(t, time.Hour)
	test.Owner.MarkReportFixed(t, report.ID, 12, "")
	server.SkipTime(t, time.Hour)
	test.StartRound(t)

	server.AddActiveTesters(t, test.Owner, test.App, 1)[0].OpenVersion(t, 12)

	facts := test.GetReadiness(t).Facts
	apitest.ExpectEqual(t, "fixCount and reportCount", []int{1, 0}, []int{facts.FixCount, facts.ReportCount})
}

func TestPreviousOutcomeIsNotPendingIfItPrecededTheNewRound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)

	test.StartRound(t)

	apitest.ExpectEqual(t, "isPreviousOutcomePending", nil, test.GetReadiness(t).IsPreviousOutcomePending)
}

func TestRejectionDuringANewRoundMovesEligibleAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.StartRound(t)
	server.AddActiveTesters(t, test.Owner, test.App, 12)
	server.SkipTime(t, apitest.Day)
	apitest.ExpectEqual(t, "isPreviousOutcomePending", new(true), test.GetReadiness(t).IsPreviousOutcomePending)

	test.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)
	rejectedAt := server.Now()
	server.SkipTime(t, time.Hour)
	test.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)

	expectEligibleAt(t, test, new(rejectedAt.Add(testDuration)))
	apitest.ExpectEqual(t, "outcome of the new round", nil, test.GetReadiness(t).Outcome)
}

func TestApprovalDuringANewRoundThanksThePreviousRoundsTesters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateCompletedTests(t)[0]
	test.StartRound(t)

	test.SendOutcome(t, contract.OutcomeApproved).ExpectSuccess(t)

	expectNotified(t, test.Tester, notification.TypeAppApproved, 1)
	expectFollowUp(t, test, contract.FollowUpApproved)
	expectOutlook(t, test, contract.OutlookApproved)
}

// createCarriedOverTest returns an active assignment that joined 12 days before
// its app's rejection and new round, and has not opened the app today.
func createCarriedOverTest(t *testing.T, server *apitest.Server) apitest.AppTest {
	t.Helper()
	tests := server.CreateAppWithActiveTesters(t, 12)
	server.OpenAppsEverySecondDay(t, 2, tests...)
	lateTest := server.AddActiveTesters(t, tests[0].Owner, tests[0].App, 1)[0]
	server.OpenAppsEverySecondDay(t, 10, append(tests, lateTest)...)
	server.SkipTime(t, 2*apitest.Day)
	lateTest.SendOutcome(t, contract.OutcomeRejected).ExpectSuccess(t)
	lateTest.StartRound(t)
	return lateTest
}

func TestReadinessCountsACarriedOverTestersDaysFromTheNewRound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := createCarriedOverTest(t, server)
	test.OpenApp(t)

	server.OpenAppsDaily(t, 2, test)

	readiness := test.GetReadiness(t)
	apitest.ExpectEqual(t, "countedDayCount", 3, readiness.Testers[0].CountedDayCount)
	apitest.ExpectEqual(t, "fullTermTesterCount", 0, readiness.Facts.FullTermTesterCount)
}

func TestCarriedOverTesterIsNoEngagementGapOnTheRoundsFirstDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := createCarriedOverTest(t, server)

	expectCheckStatus(t, test, contract.ReadinessCheckKindEngagement, contract.ReadinessCheckStatusPending)
}
