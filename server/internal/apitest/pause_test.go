package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

const pauseDuration = 72 * time.Hour

func TestPausePostponesTheOptInDeadlineBy72Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)

	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	assignment := test.GetAssignment(t)
	apitest.ExpectEqual(t, "isPaused", true, assignment.IsPaused)
	apitest.ExpectEqual(t, "pausedUntil", new(apitest.StartTime.Add(pauseDuration)), assignment.PausedUntil)
	server.SkipTime(t, optInPeriod+pauseDuration-time.Second)
	apitest.ExpectEqual(t, "isPaused afterwards", false, expectAssignmentState(t, test, statePending).IsPaused)
	server.SkipTime(t, time.Second)
	expectDropped(t, test, contract.DropReasonOptInDeadline, false)
}

func TestMissedDaysCountFromTheEndOfThePause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	server.SkipTime(t, pauseDuration+untilInactiveFlag-time.Second)
	apitest.ExpectEqual(t, "missedDays", 1, expectAssignmentState(t, test, stateActive).MissedDays)
	server.SkipTime(t, time.Second)
	expectAssignmentState(t, test, stateFlagged)
}

func TestPausePostponesTheDropOfAnInactiveFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, untilInactiveFlag)

	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	server.SkipTime(t, apitest.Day+pauseDuration-time.Second)
	expectAssignmentState(t, test, stateFlagged)
	server.SkipTime(t, time.Second)
	expectDropped(t, test, contract.DropReasonInactive, true)
}

func TestCountedSessionEndsThePause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	server.OpenAppsDaily(t, 1, test)

	assignment := test.GetAssignment(t)
	apitest.ExpectEqual(t, "isPaused", false, assignment.IsPaused)
	apitest.ExpectEqual(t, "inactiveFlagAt", new(server.Now().Add(untilInactiveFlag)), assignment.InactiveFlagAt)
}

func TestOnlyTheDaysOfAPauseArePaused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, 2*apitest.Day)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)
	server.OpenAppsDaily(t, 1, test)

	server.SkipTime(t, 2*apitest.Day)

	expected := []contract.DayState{
		contract.DayStateCounted, contract.DayStateMissed, contract.DayStatePaused,
		contract.DayStateCounted, contract.DayStateMissed, contract.DayStateToday,
	}
	apitest.ExpectEqual(t, "days", expected, test.GetAssignment(t).Days[:len(expected)])
}

func TestUncountedSessionDoesNotEndThePause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	apitest.ExpectEqual(t, "counted", false, test.OpenApp(t).Counted)

	apitest.ExpectEqual(t, "isPaused", true, test.GetAssignment(t).IsPaused)
}

func TestSessionOpenedBeforeTheReportDoesNotEndThePause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, 2*apitest.Day)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	test.OpenAppAt(t, apitest.StartTime.Add(apitest.Day))

	apitest.ExpectEqual(t, "isPaused", true, test.GetAssignment(t).IsPaused)
}

func TestAssignmentIsPausedOnlyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)
	server.OpenAppsDaily(t, 1, test)

	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	apitest.ExpectEqual(t, "isPaused", false, test.GetAssignment(t).IsPaused)
}

func TestPauseDoesNotDelayAnUninstalledFlagOrItsDrop(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	mustApplyToID(t, server, exchange.PauseAssignment, tests[0].ID)
	tests[0].Tester.ReportMissing(t, tests[0].ID)
	tests[1].Tester.ReportMissing(t, tests[1].ID)
	mustApplyToID(t, server, exchange.PauseAssignment, tests[1].ID)

	server.SkipTime(t, apitest.Day)

	expectDropped(t, tests[0], contract.DropReasonUninstalled, true)
	expectDropped(t, tests[1], contract.DropReasonUninstalled, true)
}

func TestUninstallReplacesAPausedInactiveFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, untilInactiveFlag)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	test.Tester.ReportMissing(t, test.ID)
	server.SkipTime(t, apitest.Day)

	expectDropped(t, test, contract.DropReasonUninstalled, true)
}

func TestOptInDeadlineDoesNotCountAgainstAReporter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	server.SkipTime(t, optInPeriod+pauseDuration)

	expectAssignmentState(t, test, stateDropped)
	expectCompletionRate(t, test, 0, 0)
}

func TestReportQueuedUntilAfterTheOptInDeadlineStillExempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	server.SkipTime(t, optInPeriod)

	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)

	expectCompletionRate(t, test, 0, 0)
}

func TestInvalidReportLosesItsExemption(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	mustApplyToID(t, server, exchange.PauseAssignment, test.ID)
	server.SkipTime(t, optInPeriod+pauseDuration)

	mustApplyToID(t, server, exchange.InvalidateStartFailure, test.ID)

	expectCompletionRate(t, test, 0, 1)
}

func TestSecondReporterWarnsTheOwnerOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 3)

	mustApplyToID(t, server, exchange.PauseAssignment, tests[0].ID)
	mustApplyToID(t, server, exchange.PauseAssignment, tests[0].ID)
	expectNotified(t, tests[0].Owner, notification.TypeTrackMisconfigured, 0)
	for _, index := range []int{1, 1, 2} {
		mustApplyToID(t, server, exchange.PauseAssignment, tests[index].ID)
	}

	expectNotified(t, tests[0].Owner, notification.TypeTrackMisconfigured, 1)
}

func TestReportsMoreThan72HoursApartDoNotWarnTheOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)

	mustApplyToID(t, server, exchange.PauseAssignment, tests[0].ID)
	server.SkipTime(t, 73*time.Hour)
	mustApplyToID(t, server, exchange.PauseAssignment, tests[1].ID)

	expectNotified(t, tests[0].Owner, notification.TypeTrackMisconfigured, 0)
}
