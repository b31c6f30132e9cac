package apitest_test

import (
	"testing"

	"dozen/server/internal/apitest"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
)

func TestSuspendedTesterIsDroppedWithThePenalty(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)

	mustApplyToID(t, server, exchange.SuspendMember, test.Tester.ID)

	expectDropped(t, test, contract.DropReasonTesterSuspended, true)
	expectTesterCredits(t, test, 0)
}

func TestUnsuspendingRefundsThePenaltyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	mustApplyToID(t, server, exchange.SuspendMember, test.Tester.ID)

	mustApplyToID(t, server, exchange.UnsuspendMember, test.Tester.ID)
	mustApplyToID(t, server, exchange.UnsuspendMember, test.Tester.ID)

	expectDropped(t, test, contract.DropReasonTesterSuspended, false)
	expectTesterCredits(t, test, 1)
	expectCompletionRate(t, test, 0, 0)
}

func TestTestersOfASuspendedOwnerArePaused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	pending := server.AddPendingTester(t, test.Owner, test.App)

	mustApplyToID(t, server, exchange.SuspendMember, test.Owner.ID)
	server.SkipTime(t, 10*apitest.Day)

	apitest.ExpectEqual(t, "active is paused", true, expectAssignmentState(t, test, stateActive).IsPaused)
	apitest.ExpectEqual(t, "pending is paused", true, expectAssignmentState(t, pending, statePending).IsPaused)
}

func TestUnsuspendingTheOwnerRestartsTheTestersDeadlines(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	flagged := server.AddActiveTesters(t, test.Owner, test.App, 1)[0]
	server.OpenAppsDaily(t, 3, test)
	pending := server.AddPendingTester(t, test.Owner, test.App)
	mustApplyToID(t, server, exchange.SuspendMember, test.Owner.ID)
	server.SkipTime(t, 10*apitest.Day)

	mustApplyToID(t, server, exchange.UnsuspendMember, test.Owner.ID)

	apitest.ExpectEqual(t, "inactiveFlagAt", new(server.Now().Add(untilInactiveFlag)), test.GetAssignment(t).InactiveFlagAt)
	apitest.ExpectEqual(t, "optInDeadlineAt", new(server.Now().Add(optInPeriod)), pending.GetAssignment(t).OptInDeadlineAt)
	apitest.ExpectEqual(t, "dropAt", server.Now().Add(apitest.Day), expectAssignmentState(t, flagged, stateFlagged).Flag.DropAt)
	server.SkipTime(t, untilInactiveFlag)
	expectAssignmentState(t, test, stateFlagged)
}

func TestUninstallingTheAppOfASuspendedOwnerCostsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	mustApplyToID(t, server, exchange.SuspendMember, test.Owner.ID)

	test.Tester.ReportMissing(t, test.ID)
	server.SkipTime(t, apitest.Day)

	expectDropped(t, test, contract.DropReasonUninstalled, false)
}
