package apitest_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/apperror"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestMissingAppFlagsActiveAssignmentAndTellsBothSides(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	test.Tester.ReportMissing(t, test.ID)

	dropAt := server.Now().Add(apitest.Day)
	flag := test.Owner.GetAssignment(t, test.ID).Flag
	expectAssignmentState(t, test, stateFlagged)
	apitest.ExpectEqual(t, "reason", contract.FlagReasonUninstalled, flag.Reason)
	apitest.ExpectEqual(t, "dropAt", dropAt, flag.DropAt)
	apitest.ExpectEqual(t, "tester's deadline", &dropAt, expectNotified(t, test.Tester, notification.TypeAssignmentFlagged, 1)[0].DeadlineAt)
	apitest.ExpectEqual(t, "owner's deadline", &dropAt, expectNotified(t, test.Owner, notification.TypeTesterFlagged, 1)[0].DeadlineAt)
	apitest.ExpectEqual(t, "testerCount", 0, getTestedApp(t, test).TesterCount)
}

func TestSessionThatFindsTheAppMissingFlags(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	openMissingApp(t, server, test)

	apitest.ExpectEqual(t, "reason", contract.FlagReasonUninstalled, expectAssignmentState(t, test, stateFlagged).Flag.Reason)
}

func TestInstalledCheckIsNotASession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, apitest.Day)

	test.Tester.ReportInstallCheck(t, test.ID, server.Now(), true)

	apitest.ExpectEqual(t, "isTodayCounted", false, test.GetAssignment(t).IsTodayCounted)
	expectTesterCredits(t, test, 1)
}

func TestMissingResultOlderThanTheLastSessionIsIgnored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.OpenAppsDaily(t, 1, test)

	test.Tester.ReportInstallCheck(t, test.ID, server.Now().Add(-time.Second), false)

	expectAssignmentState(t, test, stateActive)
}

func TestMissingResultFromASecondPhoneIsIgnored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	server.SignIn(t, test.Tester.Email).ReportMissing(t, test.ID)

	expectAssignmentState(t, test, stateActive)
}

func TestMissingResultFromANewPhoneFlagsAfterTheOldOneSignedOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	newPhone := server.SignIn(t, test.Tester.Email)
	test.Tester.Post(t, "/auth/sign-out", nil).ExpectSuccess(t)

	newPhone.ReportMissing(t, test.ID)

	apitest.ExpectEqual(t, "state", stateFlagged, newPhone.GetAssignment(t, test.ID).State)
}

func TestMissingResultForAnotherTestersOrUnknownAssignmentIsIgnored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.Post(t, "/auth/sign-out", nil).ExpectSuccess(t)

	test.Owner.ReportMissing(t, test.ID)
	test.Owner.ReportMissing(t, uuid.New())

	apitest.ExpectEqual(t, "state", stateActive, test.Owner.GetAssignment(t, test.ID).State)
}

func TestFurtherMissingResultKeepsTheOneFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.ReportMissing(t, test.ID)
	expected := test.GetAssignment(t).Flag
	server.AdvanceClock(t, time.Hour)

	test.Tester.ReportMissing(t, test.ID)

	apitest.ExpectEqual(t, "flag", expected, test.GetAssignment(t).Flag)
}

func TestMissingResultKeepsAnInactiveFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, untilInactiveFlag)
	expected := test.GetAssignment(t).Flag

	test.Tester.ReportMissing(t, test.ID)

	apitest.ExpectEqual(t, "flag", expected, test.GetAssignment(t).Flag)
}

func TestMissedDaysExcludeToday(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	for dayCount, expected := range []int{0, 0, 1, 2} {
		apitest.ExpectEqual(t, fmt.Sprintf("missedDays after %d days", dayCount), expected, test.GetAssignment(t).MissedDays)
		server.SkipTime(t, apitest.Day)
	}
}

func TestLastCountedOnMondayIsFlaggedWhenThursdayBegins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	apitest.ExpectEqual(t, "inactiveFlagAt", new(apitest.StartTime.Add(untilInactiveFlag)), test.GetAssignment(t).InactiveFlagAt)

	server.SkipTime(t, untilInactiveFlag-time.Second)
	expectAssignmentState(t, test, stateActive)
	server.SkipTime(t, time.Second)

	apitest.ExpectEqual(t, "reason", contract.FlagReasonInactive, expectAssignmentState(t, test, stateFlagged).Flag.Reason)
}

func TestInstalledSessionResolvesUninstalledFlagAndKeepsJoinedAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.ReportMissing(t, test.ID)
	server.AdvanceClock(t, time.Hour)

	test.OpenApp(t)

	assignment := expectAssignmentState(t, test, stateActive)
	apitest.ExpectEqual(t, "flag", nil, assignment.Flag)
	apitest.ExpectEqual(t, "joinedAt", &apitest.StartTime, assignment.JoinedAt)
	apitest.ExpectEqual(t, "testerCount", 1, getTestedApp(t, test).TesterCount)
	expectNotified(t, test.Owner, notification.TypeTesterRecovered, 1)
}

func TestSessionOpenedBeforeTheUninstallCountsButDoesNotResolve(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, apitest.Day)
	test.Tester.ReportMissing(t, test.ID)

	apitest.ExpectEqual(t, "counted", true, test.OpenAppAt(t, server.Now().Add(-time.Minute)).Counted)

	expectAssignmentState(t, test, stateFlagged)
}

func TestReinstallWhileOfflineResolvesTheFlagOfTheQueuedCheck(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, 3*time.Hour)

	test.Tester.ReportInstallCheck(t, test.ID, apitest.StartTime.Add(time.Hour), false)
	test.OpenAppAt(t, apitest.StartTime.Add(2*time.Hour))

	expectAssignmentState(t, test, stateActive)
}

func TestInstalledCheckDoesNotResolveAFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.ReportMissing(t, test.ID)

	test.Tester.ReportInstallCheck(t, test.ID, server.Now(), true)

	expectAssignmentState(t, test, stateFlagged)
}

func TestLateSessionResolvesInactiveFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, untilInactiveFlag)

	test.OpenAppAt(t, apitest.StartTime.Add(apitest.Day))

	apitest.ExpectEqual(t, "missedDays", 1, expectAssignmentState(t, test, stateActive).MissedDays)
}

func TestLateSessionThatLeavesTwoMissedDaysDoesNotResolve(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, untilInactiveFlag)

	test.OpenAppAt(t, apitest.StartTime.Add(time.Hour))

	expectAssignmentState(t, test, stateFlagged)
}

func TestDismissalResolvesTheFlagAndResetsMissedDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.SkipTime(t, untilInactiveFlag)

	mustApplyToID(t, server, exchange.DismissFlag, test.GetAssignment(t).Flag.ID)

	assignment := expectAssignmentState(t, test, stateActive)
	apitest.ExpectEqual(t, "missedDays", 0, assignment.MissedDays)
	apitest.ExpectEqual(t, "inactiveFlagAt", new(server.Now().Add(3*apitest.Day)), assignment.InactiveFlagAt)
}

func TestResentMissingResultDoesNotUndoADismissal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.ReportMissing(t, test.ID)
	server.AdvanceClock(t, time.Hour)
	mustApplyToID(t, server, exchange.DismissFlag, test.GetAssignment(t).Flag.ID)

	test.Tester.ReportInstallCheck(t, test.ID, apitest.StartTime, false)

	expectAssignmentState(t, test, stateActive)
}

func TestDismissingAResolvedFlagIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.ReportMissing(t, test.ID)
	flagID := test.GetAssignment(t).Flag.ID
	test.OpenApp(t)

	err := applyToID(t, server, exchange.DismissFlag, flagID)

	apitest.ExpectEqual(t, "is flag_resolved", true, apperror.HasCode(err, exchange.CodeFlagResolved))
}

func TestUnresolvedFlagDropsWithThePenaltyAfter24Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.OpenAppsDaily(t, 2, test)
	test.Tester.ReportMissing(t, test.ID)

	server.SkipTime(t, apitest.Day-time.Second)
	expectAssignmentState(t, test, stateFlagged)
	server.SkipTime(t, time.Second)

	apitest.ExpectEqual(t, "penaltyCredits", new(3), expectDropped(t, test, contract.DropReasonUninstalled, true).PenaltyCredits)
	expectTesterCredits(t, test, 0)
	expectCompletionRate(t, test, 0, 1)
	apitest.ExpectEqual(t, "amount", new(3), expectNotified(t, test.Tester, notification.TypeAssignmentDropped, 1)[0].Amount)
	expectNotified(t, test.Owner, notification.TypeTesterDropped, 1)
}

func TestPenaltyLeavesTheCreditsFromOtherApps(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	other := test
	other.ID = server.CreateAssignment(t, test.Tester, test.Owner.RegisterApp(t, "Moss").ID, db.AssignmentOriginHandshake)
	other.Activate(t)
	server.OpenAppsDaily(t, 1, test, other)

	test.Tester.LeaveAssignment(t, test.ID)

	expectTesterCredits(t, test, 2)
}

func TestPenaltyIsLimitedToTheBalance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.OpenAppsDaily(t, 11, test)
	ownApp := test.Tester.RegisterApp(t, "Moss")
	test.Tester.Post(t, apitest.GetAppPath(ownApp.ID)+"/boosts", map[string]any{"id": uuid.New()}).ExpectSuccess(t)

	assignment := test.Tester.LeaveAssignment(t, test.ID)

	apitest.ExpectEqual(t, "penaltyCredits", new(2), assignment.PenaltyCredits)
	expectTesterCredits(t, test, 0)
}
