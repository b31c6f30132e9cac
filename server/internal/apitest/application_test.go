package apitest_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
)

func findDraft(application contract.Application, question contract.ApplicationQuestion) contract.ApplicationDraft {
	index := slices.IndexFunc(application.Drafts, func(draft contract.ApplicationDraft) bool { return draft.Question == question })
	return application.Drafts[index]
}

func expectDraftText(t *testing.T, test apitest.AppTest, question contract.ApplicationQuestion, expected *string) {
	t.Helper()
	apitest.ExpectEqual(t, "draft of "+string(question), expected, findDraft(test.GetApplication(t, ""), question).Text)
}

func TestDraftStatesThatSevenOfTwelveTestersWereEngaged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 12)

	for range 7 {
		server.OpenAppsDaily(t, 1, tests[:7]...)
		server.OpenAppsDaily(t, 1, tests...)
	}

	expectDraftText(t, tests[0], contract.ApplicationQuestionEngagement, new("7 of 12 testers opened the app on most days."))
	expectGap(t, tests[0], contract.ReadinessCheckKindEngagement, contract.ReadinessGapLowEngagement)
}

func TestDraftClaimsNoChangeWithoutAnUpdateOrAFix(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)

	apitest.ExpectEqual(t, "draft of changes", contract.ApplicationDraft{
		Question: contract.ApplicationQuestionChanges,
		Gaps:     []contract.ApplicationGap{contract.ApplicationGapNoUpdates, contract.ApplicationGapNoFixes},
	}, findDraft(test.GetApplication(t, ""), contract.ApplicationQuestionChanges))
}

func TestDraftDoesNotClaimPausedDaysAsEngagement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	server.SkipTime(t, pauseDuration)

	expectDraftText(t, test, contract.ApplicationQuestionEngagement, new("0 of 1 tester opened the app on most days."))
}

func TestAppWithoutFactsHasOnlyGaps(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)

	for _, draft := range test.GetApplication(t, "").Drafts {
		if draft.Text != nil || len(draft.Gaps) == 0 {
			t.Errorf("draft of %s: expected a gap and no text, actual %+v", draft.Question, draft)
		}
	}
}

func TestRecruitmentDraftNamesThePeerExchangeAndInvitedTesters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := createExternalTest(t, server)
	test.Activate(t)
	server.AddActiveTesters(t, test.Owner, test.App, 2)

	expectDraftText(t, test, contract.ApplicationQuestionRecruitment, new(
		"I ran the test on Dozen, a peer exchange where Android developers test each other's apps. "+
			"2 testers came from that exchange. 1 tester joined through my invite link."))
}

func TestDraftClaimsAFixOnlyOnceATesterHasItsVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.OpenVersion(t, 9)
	test.Owner.MarkReportFixed(t, test.FileReport(t, nil).ID, 12, "")
	expectDraftText(t, test, contract.ApplicationQuestionChanges, nil)

	test.OpenVersion(t, 12)

	expectDraftText(t, test, contract.ApplicationQuestionChanges, new(
		"I shipped 1 update to testers. I fixed 1 reported issue. Fixed: “Crash when saving”."))
}

func TestSummaryStatesTheFactsWithoutNamesOrReportTitles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.FileReport(t, nil)

	apitest.ExpectEqual(t, "summary", []string{
		"Closed test of Tide (" + test.App.PackageID + ")",
		"I ran the test on Dozen, a peer exchange where Android developers test each other's apps.",
		"1 tester came from that exchange.",
		"1 of 1 tester opened the app on most days.",
		"I collected 1 bug report through the forms in the Dozen app.",
	}, strings.Split(test.GetApplication(t, "").Summary, "\n"))
}

func TestOwnAnswerIsStoredUntilABlankOneRemovesIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	question := contract.ApplicationQuestionAudience

	test.SendAnswer(t, question, " Sailors ").ExpectSuccess(t)
	apitest.ExpectEqual(t, "stored answer", new("Sailors"), findDraft(test.GetApplication(t, ""), question).Answer)

	test.SendAnswer(t, question, " ").ExpectSuccess(t)
	apitest.ExpectEqual(t, "removed answer", nil, findDraft(test.GetApplication(t, ""), question).Answer)
}

func TestOwnAnswerHasAtMost300CodePoints(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.SendAnswer(t, contract.ApplicationQuestionValue, strings.Repeat("メ", 300)).ExpectSuccess(t)
	test.SendAnswer(t, contract.ApplicationQuestionValue, strings.Repeat("メ", 301)).ExpectFieldError(t, "answer", "too_long")
}

func TestApplicationOfAFutureRoundIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Owner.Get(t, test.GetAppPath("/application?round=2")).ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestDraftCountsButDoesNotQuoteAReportFromBeforeABlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.FileReport(t, nil)
	server.JumpClock(time.Minute)

	test.Owner.Block(t, test.Tester)

	expectDraftText(t, test, contract.ApplicationQuestionFeedback, new("I collected 1 bug report through the forms in the Dozen app."))
}

func TestDraftOmitsAReportFromAfterABlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Owner.Block(t, test.Tester)

	test.FileReport(t, nil)

	expectDraftText(t, test, contract.ApplicationQuestionFeedback, nil)
}
