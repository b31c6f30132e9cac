package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/apperror"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestLateSessionsReinstateAnInactiveDrop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	dropForInactivity(t, server, test)

	for day := 1; day <= 3; day++ {
		apitest.ExpectEqual(t, "counted", true, test.OpenAppAt(t, apitest.StartTime.Add(time.Duration(day)*apitest.Day)).Counted)
	}

	assignment := expectAssignmentState(t, test, stateActive)
	apitest.ExpectEqual(t, "joinedAt", &apitest.StartTime, assignment.JoinedAt)
	apitest.ExpectEqual(t, "testerCount", 1, getTestedApp(t, test).TesterCount)
	expectTesterCredits(t, test, 4)
	expectCompletionRate(t, test, 0, 0)
	expectNotified(t, test.Tester, notification.TypeAssignmentReinstated, 1)
}

func TestReinstatementCountsSessionsThatArrivedBeforeIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	dropForInactivity(t, server, test)
	test.OpenApp(t)

	test.OpenAppAt(t, apitest.StartTime.Add(2*apitest.Day))

	assignment := expectAssignmentState(t, test, stateActive)
	apitest.ExpectEqual(t, "isTodayCounted", true, assignment.IsTodayCounted)
	apitest.ExpectEqual(t, "reinstatementRefusal", nil, assignment.ReinstatementRefusal)
	expectTesterCredits(t, test, 3)
}

func TestSessionOpenedAfterTheDropIsStoredAndRefusedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	dropForInactivity(t, server, test)

	apitest.ExpectEqual(t, "counted", false, test.OpenApp(t).Counted)
	test.OpenApp(t)

	expectReinstatementRefusal(t, test, contract.ReinstatementRefusalDropNotPrevented)
}

func TestLateSessionOfACountedDayDoesNotReinstate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	dropForInactivity(t, server, test)

	test.OpenAppAt(t, apitest.StartTime.Add(time.Hour))

	expectReinstatementRefusal(t, test, contract.ReinstatementRefusalDropNotPrevented)
}

func TestLateSessionFromAPauseThatALaterSessionEndedDoesNotReinstate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)
	server.OpenAppsDaily(t, 1, test)
	dropForInactivity(t, server, test)

	test.OpenAppAt(t, apitest.StartTime.Add(time.Hour))

	expectReinstatementRefusal(t, test, contract.ReinstatementRefusalDropNotPrevented)
}

func TestLateSessionReinstatesAfterAPausedFlagExpired(t *testing.T) {
	t.Parallel()
	for name, openedAt := range map[string]time.Time{
		"opened before the flag":  apitest.StartTime.Add(apitest.Day),
		"opened during the pause": apitest.StartTime.Add(untilInactiveFlag + apitest.Day),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			test := server.CreateActiveTest(t)
			server.SkipTime(t, untilInactiveFlag)
			mustApplyToID(t, server, exchange.PauseAssignment, test.ID)
			server.SkipTime(t, pauseDuration+apitest.Day)
			expectDropped(t, test, contract.DropReasonInactive, true)

			test.OpenAppAt(t, openedAt)

			expectAssignmentState(t, test, stateActive)
		})
	}
}

func TestPenaltyAfterReinstatementIntoANewRoundKeepsTheCreditsOfTheOldOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	dropForInactivity(t, server, test)
	server.ExecuteSQL(t, "UPDATE apps SET round = 2 WHERE id = $1", test.App.ID)
	mustApplyToID(t, server, exchange.ReinstateAssignment, test.ID)

	test.Leave(t)

	expectTesterCredits(t, test, 1)
}

func TestLateSessionDoesNotReinstateAnUninstalledDrop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, apitest.Day)
	test.Tester.ReportMissing(t, test.ID)
	server.SkipTime(t, apitest.Day)

	test.OpenAppAt(t, server.Now().Add(-time.Hour))

	expectReinstatementRefusal(t, test, contract.ReinstatementRefusalNotDroppedForInactivity)
}

func TestLateSessionsReinstateOnlyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	dropForInactivity(t, server, test)
	test.OpenAppAt(t, server.Now().Add(-time.Hour))
	dropForInactivity(t, server, test)

	test.OpenAppAt(t, server.Now().Add(-time.Hour))

	expectReinstatementRefusal(t, test, contract.ReinstatementRefusalAlreadyReinstated)
}

func TestLateSessionDoesNotReinstateOnAnArchivedApp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	dropForInactivity(t, server, test)
	test.Owner.ArchiveApp(t, test.App.ID)

	test.OpenAppAt(t, apitest.StartTime.Add(apitest.Day))

	expectReinstatementRefusal(t, test, contract.ReinstatementRefusalTestUnavailable)
}

func TestModeratorsReinstatementRefundsThePenaltyAndResetsMissedDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	dropForInactivity(t, server, test)

	mustApplyToID(t, server, exchange.ReinstateAssignment, test.ID)

	apitest.ExpectEqual(t, "missedDays", 0, expectAssignmentState(t, test, stateActive).MissedDays)
	expectTesterCredits(t, test, 1)
	expectCompletionRate(t, test, 0, 0)
}

func TestModeratorsReinstatementRestartsTheOptInPeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	server.SkipTime(t, optInPeriod)

	mustApplyToID(t, server, exchange.ReinstateAssignment, test.ID)

	apitest.ExpectEqual(t, "optInDeadlineAt", new(server.Now().Add(optInPeriod)), expectAssignmentState(t, test, statePending).OptInDeadlineAt)
	expectCompletionRate(t, test, 0, 0)
}

func TestModeratorsReinstatementActivatesATesterWhoseSessionWasLate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	test.Tester.OptIn(t, test.ID)
	server.SkipTime(t, optInPeriod)
	test.OpenAppAt(t, apitest.StartTime)

	mustApplyToID(t, server, exchange.ReinstateAssignment, test.ID)

	expectAssignmentState(t, test, stateActive)
	expectTesterCredits(t, test, 1)
}

func TestReinstatingAnOpenAssignmentIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	err := applyToID(t, server, exchange.ReinstateAssignment, test.ID)

	apitest.ExpectEqual(t, "is assignment_not_dropped", true, apperror.HasCode(err, exchange.CodeAssignmentNotDropped))
}

func TestReinstatingARejoinedTesterIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.LeaveAssignment(t, test.ID)
	server.CreateAssignment(t, test.Tester, test.App.ID, db.AssignmentOriginInvite)

	err := applyToID(t, server, exchange.ReinstateAssignment, test.ID)

	apitest.ExpectEqual(t, "is reinstatement_unavailable", true, apperror.HasCode(err, exchange.CodeReinstatementUnavailable))
}

func dropForInactivity(t testing.TB, server *apitest.Server, test apitest.AppTest) {
	t.Helper()
	server.SkipTime(t, test.GetAssignment(t).InactiveFlagAt.Sub(server.Now()))
	server.SkipTime(t, apitest.Day)
	expectDropped(t, test, contract.DropReasonInactive, true)
}

func expectReinstatementRefusal(t testing.TB, test apitest.AppTest, expected contract.ReinstatementRefusal) {
	t.Helper()
	apitest.ExpectEqual(t, "reinstatementRefusal", &expected, expectAssignmentState(t, test, stateDropped).ReinstatementRefusal)
	expectTesterCredits(t, test, 0)
	expectNotified(t, test.Tester, notification.TypeReinstatementRefused, 1)
}
