package apitest_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/exchange"
	"dozen/server/internal/notification"
)

func TestProcessingDeadlinesAgainChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createDueDeadlines(t, server)
	server.AdvanceClock(t, 0)
	expected := dumpExchangeRows(t, server)

	server.AdvanceClock(t, 0)

	apitest.ExpectEqual(t, "rows", expected, dumpExchangeRows(t, server))
}

func TestTwoInstancesApplyEachDeadlineOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := createDueDeadlines(t, server)
	results := make(chan error)

	for range 2 {
		instance := exchange.NewService(server.Pool, server)
		go func() { results <- instance.ProcessDeadlines(t.Context()) }()
	}
	if err := errors.Join(<-results, <-results); err != nil {
		t.Fatal(err)
	}

	expectNotified(t, tests[0].Owner, notification.TypeTesterFlagged, len(tests))
	expectNotified(t, tests[0].Owner, notification.TypeTesterDropped, 1)
}

func TestFailingDeadlineDoesNotStopTheOthersAndStaysDue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := createDueDeadlines(t, server)
	const setTimeZone = "UPDATE members SET time_zone = $2 WHERE id = $1"
	server.ExecuteSQL(t, setTimeZone, tests[1].Tester.ID, "Mars/Olympus")

	err := server.Services.Exchange.ProcessDeadlines(t.Context())

	if err == nil || !strings.Contains(err.Error(), tests[1].ID.String()) {
		t.Fatalf("expected an error that names assignment %s, actual %v", tests[1].ID, err)
	}
	expectAssignmentState(t, tests[0], stateFlagged)
	expectAssignmentState(t, tests[2], stateFlagged)
	server.ExecuteSQL(t, setTimeZone, tests[1].Tester.ID, "UTC")
	server.AdvanceClock(t, 0)
	expectAssignmentState(t, tests[1], stateFlagged)
}

func TestCompletionComesBeforeAFlagThatIsDueAtTheSameTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.JumpClock(12 * time.Hour)
	test := server.CreateAppWithActiveTesters(t, 12)[0]
	server.OpenAppsDaily(t, 11, test)
	apitest.ExpectEqual(t, "inactiveFlagAt", new(server.Now().Add(3*apitest.Day)), test.GetAssignment(t).InactiveFlagAt)

	server.SkipTime(t, 3*apitest.Day)

	expectAssignmentState(t, test, stateCompleted)
}

func TestOverdueDeadlinesApplyInTheOrderTheyFellDue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 12)[:2]
	server.OpenAppsDaily(t, 11, tests...)
	server.OpenAppsDaily(t, 1, tests[1])

	// The first flag falls due 12 hours before the app completes, and the second 12 hours after.
	server.SkipTime(t, 4*apitest.Day)

	expectAssignmentState(t, tests[0], stateFlagged)
	expectAssignmentState(t, tests[1], stateCompleted)
}

func TestDeadlinesOfOneBatchApplyInTheOrderTheyFellDue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 2)
	tests[1].Tester.ReportMissing(t, tests[1].ID)
	server.JumpClock(time.Hour)
	tests[0].Tester.ReportMissing(t, tests[0].ID)

	server.SkipTime(t, apitest.Day)

	apitest.ExpectEqual(t, "assignmentId of the newest request", tests[0].ID, tests[0].ListRequests(t)[0].AssignmentID)
}

func TestOneRunAppliesMoreDeadlinesThanABatchHolds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	tests := server.CreateAppWithActiveTesters(t, 21)

	server.SkipTime(t, 3*apitest.Day)

	apitest.ExpectEqual(t, "flag count", len(tests), apitest.QueryValue[int](t, server, "SELECT count(*) FROM flags"))
}

func TestNobodyIsDroppedFor12HoursAfterAnOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	pending := server.AddPendingTester(t, test.Owner, test.App)
	test.Tester.ReportMissing(t, test.ID)
	server.AdvanceClock(t, 0)
	server.JumpClock(optInPeriod)

	server.AdvanceClock(t, 0)
	apitest.ExpectEqual(t, "dropAt", server.Now().Add(12*time.Hour), test.GetAssignment(t).Flag.DropAt)
	server.AdvanceClock(t, 12*time.Hour-time.Second)
	expectAssignmentState(t, test, stateFlagged)
	expectAssignmentState(t, pending, statePending)
	server.AdvanceClock(t, time.Second)

	expectAssignmentState(t, test, stateDropped)
	expectAssignmentState(t, pending, stateDropped)
}

func TestGapOfTwoHoursIsNoOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.ReportMissing(t, test.ID)
	server.SkipTime(t, 22*time.Hour)

	server.JumpClock(2 * time.Hour)
	server.AdvanceClock(t, 0)

	expectAssignmentState(t, test, stateDropped)
}

func TestFlagRaisedAfterAnOutageHasItsWholeGracePeriod(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.AdvanceClock(t, 0)
	server.JumpClock(6 * apitest.Day)

	server.AdvanceClock(t, 0)

	apitest.ExpectEqual(t, "dropAt", server.Now().Add(apitest.Day), expectAssignmentState(t, test, stateFlagged).Flag.DropAt)
}

// createDueDeadlines makes an opt-in expiry due, and the inactive flags of the tests that it returns.
func createDueDeadlines(t testing.TB, server *apitest.Server) []apitest.AppTest {
	t.Helper()
	tests := server.CreateAppWithActiveTesters(t, 3)
	server.AddPendingTester(t, tests[0].Owner, tests[0].App)
	server.JumpClock(optInPeriod)
	return tests
}

func dumpExchangeRows(t testing.TB, server *apitest.Server) map[string]string {
	t.Helper()
	rowsByTable := map[string]string{}
	for _, table := range []string{"members", "apps", "assignments", "flags", "credit_transactions", "notifications"} {
		rowsByTable[table] = apitest.QueryValue[string](t, server,
			"SELECT coalesce(string_agg(entry::text, ',' ORDER BY id), '') FROM "+table+" AS entry")
	}
	return rowsByTable
}
