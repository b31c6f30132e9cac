package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
	"dozen/server/internal/pagination"
)

var startFailureFields = apitest.ReportFields{"type": "session_failed"}

func createModeratorAndTest(t *testing.T) (apitest.Moderator, apitest.AppTest) {
	t.Helper()
	server := apitest.NewServer(t)
	return server.CreateModerator(t), server.CreateActiveTest(t)
}

func fileDisputedReport(t *testing.T, test apitest.AppTest, fields apitest.ReportFields) contract.BugReport {
	t.Helper()
	report := test.FileReport(t, fields)
	test.Owner.SendDispute(t, report.ID).ExpectSuccess(t)
	return report
}

func TestDisputeIsShownToTheReporterAsPending(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	report := fileDisputedReport(t, test, nil)

	apitest.ExpectEqual(t, "disputeState", new(contract.DisputeStatePending), test.Tester.GetReport(t, report.ID).DisputeState)
}

func TestReporterCannotDisputeTheirOwnReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Tester.SendDispute(t, test.FileReport(t, nil).ID).ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestUpheldDisputeClosesTheReportAndTakesBackItsPoint(t *testing.T) {
	t.Parallel()
	moderator, test := createModeratorAndTest(t)
	scoreBefore := test.Tester.GetProfile(t).ActivityScore
	report := fileDisputedReport(t, test, nil)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeUpholdDispute)

	decided := test.Tester.GetReport(t, report.ID)
	apitest.ExpectEqual(t, "disputeState", new(contract.DisputeStateUpheld), decided.DisputeState)
	apitest.ExpectEqual(t, "status", contract.BugReportStatusClosed, decided.Status)
	apitest.ExpectEqual(t, "activityScore", scoreBefore, test.Tester.GetProfile(t).ActivityScore)
}

func TestRemovingAnInvalidReportTakesBackNoSecondPoint(t *testing.T) {
	t.Parallel()
	moderator, test := createModeratorAndTest(t)
	test.FileReport(t, nil)
	scoreBefore := test.Tester.GetProfile(t).ActivityScore
	report := fileDisputedReport(t, test, nil)
	moderator.DecideOldestCase(t, contract.ModerationActionTypeUpholdDispute)
	test.Owner.ReportAbuse(t, contract.CaseSubjectTypeReport, report.ID)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeRemoveContent)

	apitest.ExpectEqual(t, "activityScore", scoreBefore, test.Tester.GetProfile(t).ActivityScore)
}

func TestRejectedDisputeKeepsThePoint(t *testing.T) {
	t.Parallel()
	moderator, test := createModeratorAndTest(t)
	fileDisputedReport(t, test, nil)
	scoreBefore := test.Tester.GetProfile(t).ActivityScore

	moderator.DecideOldestCase(t, contract.ModerationActionTypeRejectDispute)

	apitest.ExpectEqual(t, "activityScore", scoreBefore, test.Tester.GetProfile(t).ActivityScore)
}

func TestRejectedDisputeCannotBeRepeated(t *testing.T) {
	t.Parallel()
	moderator, test := createModeratorAndTest(t)
	report := fileDisputedReport(t, test, nil)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeRejectDispute)

	test.Owner.SendDispute(t, report.ID).ExpectProblem(t, http.StatusConflict, "dispute_decided")
}

func TestDisputeDecisionNotifiesBothParties(t *testing.T) {
	t.Parallel()
	moderator, test := createModeratorAndTest(t)
	fileDisputedReport(t, test, nil)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeRejectDispute)

	for _, party := range []*apitest.Member{test.Owner, test.Tester} {
		expectNotified(t, party, notification.TypeDisputeDecided, 1)
	}
}

func TestInvalidStartFailureNoLongerExcusesTheOptInDeadline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	test := server.CreatePendingTest(t)
	fileDisputedReport(t, test, startFailureFields)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeUpholdDispute)
	server.SkipTime(t, 2*optInPeriod)

	expectCompletionRate(t, test, 0, 1)
}

func TestConfirmedStartFailureMakesLeavingFree(t *testing.T) {
	t.Parallel()
	moderator, test := createModeratorAndTest(t)
	test.Tester.SendStartFailureReview(t, test.FileReport(t, startFailureFields).ID).ExpectSuccess(t)
	apitest.ExpectEqual(t, "leaveOutcome before", new(contract.LeaveOutcomePenalty), test.GetAssignment(t).LeaveOutcome)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeConfirmStartFailure)

	apitest.ExpectEqual(t, "leaveOutcome", new(contract.LeaveOutcomeFree), test.GetAssignment(t).LeaveOutcome)
}

func TestConfirmedStartFailureLeadsTheTesterToTheAssignment(t *testing.T) {
	t.Parallel()
	moderator, test := createModeratorAndTest(t)
	test.Tester.SendStartFailureReview(t, test.FileReport(t, startFailureFields).ID).ExpectSuccess(t)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeConfirmStartFailure)

	confirmations := test.Tester.FindNotifications(t, notification.TypeStartFailureConfirmed)
	targetIDs := pagination.MapItems(confirmations, func(item contract.Notification) uuid.UUID { return *item.TargetID })
	apitest.ExpectEqual(t, "target ids", []uuid.UUID{test.ID}, targetIDs)
}

func TestConfirmingAnUndisputedStartFailureAnnouncesNoDispute(t *testing.T) {
	t.Parallel()
	moderator, test := createModeratorAndTest(t)
	test.Tester.SendStartFailureReview(t, test.FileReport(t, startFailureFields).ID).ExpectSuccess(t)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeConfirmStartFailure)

	expectNotified(t, test.Owner, notification.TypeDisputeDecided, 0)
}

func TestRejectedDisputeOfAStartFailureConfirmsItAndSettlesItsReview(t *testing.T) {
	t.Parallel()
	moderator, test := createModeratorAndTest(t)
	report := fileDisputedReport(t, test, startFailureFields)
	test.Tester.SendStartFailureReview(t, report.ID).ExpectSuccess(t)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeRejectDispute)

	apitest.ExpectEqual(t, "leaveOutcome", new(contract.LeaveOutcomeFree), test.GetAssignment(t).LeaveOutcome)
	apitest.ExpectEqual(t, "open case count", 0, len(moderator.ListCases(t, "")))
}

func TestDecidedStartFailureReviewCannotBeRepeated(t *testing.T) {
	t.Parallel()
	moderator, test := createModeratorAndTest(t)
	report := test.FileReport(t, startFailureFields)
	test.Tester.SendStartFailureReview(t, report.ID).ExpectSuccess(t)

	moderator.DecideOldestCase(t, contract.ModerationActionTypeDismissCase)

	test.Tester.SendStartFailureReview(t, report.ID).ExpectProblem(t, http.StatusConflict, "dispute_decided")
}

func TestOnlyASessionFailedReportCanBeConfirmed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Tester.SendStartFailureReview(t, test.FileReport(t, nil).ID).ExpectProblem(t, http.StatusConflict, "review_unavailable")
}

func TestDisputeCannotBeDismissed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	fileDisputedReport(t, server.CreateActiveTest(t), nil)

	moderator.SendDecision(t, moderator.GetOnlyCase(t).ID, contract.ModerationActionTypeDismissCase).ExpectProblem(t, http.StatusConflict, "action_not_allowed")
}

func TestConcurrentDecisionsOfOneCaseApplyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	moderator := server.CreateModerator(t)
	fileDisputedReport(t, server.CreateActiveTest(t), nil)
	caseID := moderator.GetOnlyCase(t).ID
	uphold := func() *apitest.Response {
		return moderator.SendDecision(t, caseID, contract.ModerationActionTypeUpholdDispute)
	}

	responses := apitest.SendConcurrently(uphold, uphold)

	expectOneConflict(t, responses, "case_closed")
}
