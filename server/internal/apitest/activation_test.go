package apitest_test

import (
	"testing"
	"time"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestNewAssignmentIsPendingWithItsLinksAndDeadline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)

	assignment := expectAssignmentState(t, test, statePending)

	apitest.ExpectEqual(t, "optInUrl", "https://play.google.com/apps/testing/"+test.App.PackageID, assignment.OptInURL)
	apitest.ExpectEqual(t, "storeUrl", "https://play.google.com/store/apps/details?id="+test.App.PackageID, assignment.StoreURL)
	apitest.ExpectEqual(t, "optInDeadlineAt", new(apitest.StartTime.Add(optInPeriod)), assignment.OptInDeadlineAt)
	apitest.ExpectEqual(t, "dayNumber", 0, assignment.DayNumber)
}

func TestOptInAloneDoesNotActivate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)

	assignment := test.Tester.OptIn(t, test.ID)

	apitest.ExpectEqual(t, "optedIn", true, assignment.OptedIn)
	apitest.ExpectEqual(t, "state", statePending, assignment.State)
	apitest.ExpectEqual(t, "testerCount", 0, getTestedApp(t, test).TesterCount)
}

func TestSessionAloneNeitherActivatesNorCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)

	apitest.ExpectEqual(t, "counted", false, test.OpenApp(t).Counted)

	expectAssignmentState(t, test, statePending)
	expectTesterCredits(t, test, 0)
}

func TestSessionAfterOptInActivatesAndCounts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	test.Tester.OptIn(t, test.ID)
	server.AdvanceClock(t, time.Hour)

	apitest.ExpectEqual(t, "counted", true, test.OpenApp(t).Counted)

	assignment := expectAssignmentState(t, test, stateActive)
	apitest.ExpectEqual(t, "joinedAt", new(server.Now()), assignment.JoinedAt)
	apitest.ExpectEqual(t, "dayNumber", 1, assignment.DayNumber)
	apitest.ExpectEqual(t, "testerCount", 1, getTestedApp(t, test).TesterCount)
	expectNotified(t, test.Owner, notification.TypeTesterJoined, 1)
}

func TestOptInAfterSessionActivatesAndCountsThatDayOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	test.OpenApp(t)
	test.OpenApp(t)
	server.AdvanceClock(t, time.Hour)

	assignment := test.Tester.OptIn(t, test.ID)

	apitest.ExpectEqual(t, "state", stateActive, assignment.State)
	apitest.ExpectEqual(t, "joinedAt", new(server.Now()), assignment.JoinedAt)
	apitest.ExpectEqual(t, "isTodayCounted", true, assignment.IsTodayCounted)
	expectTesterCredits(t, test, 1)
}

func TestSessionOfADayBeforeOptInActivatesWithoutCounting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	test.OpenApp(t)
	server.SkipTime(t, apitest.Day)

	assignment := test.Tester.OptIn(t, test.ID)

	apitest.ExpectEqual(t, "state", stateActive, assignment.State)
	apitest.ExpectEqual(t, "countedDayCount", 0, assignment.CountedDayCount)
}

func TestDayOfOptInCountsAfterAnEarlierSessionActivated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	test.OpenApp(t)
	server.SkipTime(t, apitest.Day)
	test.Tester.OptIn(t, test.ID)

	apitest.ExpectEqual(t, "counted", true, test.OpenApp(t).Counted)

	expectTesterCredits(t, test, 1)
}

func TestQueuedSessionActivatesAsOfItsOpenedAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	test.Tester.OptIn(t, test.ID)
	openedAt := server.Now().Add(time.Hour)
	server.SkipTime(t, apitest.Day)

	test.OpenAppAt(t, openedAt)

	apitest.ExpectEqual(t, "joinedAt", &openedAt, expectAssignmentState(t, test, stateActive).JoinedAt)
}

func TestRepeatedOptInChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.AdvanceClock(t, time.Hour)
	expected := test.GetAssignment(t)

	apitest.ExpectEqual(t, "assignment", expected, test.Tester.OptIn(t, test.ID))
}

func TestMissingAppNeverFlagsPendingAssignment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	test.Tester.OptIn(t, test.ID)

	openMissingApp(t, server, test)
	test.Tester.ReportMissing(t, test.ID)

	expectAssignmentState(t, test, statePending)
}

func TestOptInReminderIsSentOnceAfter24Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)

	server.SkipTime(t, apitest.Day-time.Second)
	expectNotified(t, test.Tester, notification.TypeOptInReminder, 0)
	server.SkipTime(t, time.Second)
	expectNotified(t, test.Tester, notification.TypeOptInReminder, 1)
	server.SkipTime(t, apitest.Day)

	reminder := expectNotified(t, test.Tester, notification.TypeOptInReminder, 1)[0]
	apitest.ExpectEqual(t, "deadlineAt", new(apitest.StartTime.Add(optInPeriod)), reminder.DeadlineAt)
}

func TestPendingAssignmentIsDroppedAfter72Hours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)

	server.SkipTime(t, optInPeriod-time.Second)
	expectAssignmentState(t, test, statePending)
	server.SkipTime(t, time.Second)

	expectDropped(t, test, contract.DropReasonOptInDeadline, false)
	expectCompletionRate(t, test, 0, 1)
}

func TestOptInDeadlineDoesNotCountAgainstExternalTester(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := createExternalTest(t, server)

	server.SkipTime(t, optInPeriod)

	expectDropped(t, test, contract.DropReasonOptInDeadline, false)
	expectCompletionRate(t, test, 0, 0)
}

func TestRejoinedExternalTesterKeepsJoinedAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := createExternalTest(t, server)
	test.Activate(t)
	server.AdvanceClock(t, untilInactiveDrop)

	test.ID = server.CreateAssignment(t, test.Tester, test.App.ID, db.AssignmentOriginInvite)
	test.Activate(t)

	assignment := expectAssignmentState(t, test, stateActive)
	apitest.ExpectEqual(t, "joinedAt", &apitest.StartTime, assignment.JoinedAt)
	apitest.ExpectEqual(t, "missedDays", 0, assignment.MissedDays)
}

func TestRejoinedExternalTesterStartsAgainAfterAnUninstall(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := createExternalTest(t, server)
	test.Activate(t)
	test.Tester.ReportMissing(t, test.ID)
	server.SkipTime(t, apitest.Day)

	test.ID = server.CreateAssignment(t, test.Tester, test.App.ID, db.AssignmentOriginInvite)
	test.Activate(t)

	apitest.ExpectEqual(t, "joinedAt", new(server.Now()), test.GetAssignment(t).JoinedAt)
}

func TestDayCountsOnceAcrossARejoin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := createExternalTest(t, server)
	test.Activate(t)
	test.Tester.LeaveAssignment(t, test.ID)

	test.ID = server.CreateAssignment(t, test.Tester, test.App.ID, db.AssignmentOriginInvite)
	test.Tester.OptIn(t, test.ID)

	apitest.ExpectEqual(t, "counted", false, test.OpenApp(t).Counted)
	apitest.ExpectEqual(t, "isTodayCounted", true, expectAssignmentState(t, test, stateActive).IsTodayCounted)
	expectTesterCredits(t, test, 0)
}

func createExternalTest(t testing.TB, server *apitest.Server) apitest.AppTest {
	t.Helper()
	test := apitest.AppTest{Owner: server.SignUp(t, "Olivia"), Tester: server.SignUp(t, "Erin")}
	test.App = test.Owner.RegisterApp(t, "Tide")
	test.ID = server.CreateAssignment(t, test.Tester, test.App.ID, db.AssignmentOriginInvite)
	return test
}
