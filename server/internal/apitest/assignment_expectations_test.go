package apitest_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

const (
	statePending   = contract.AssignmentStatePendingOptin
	stateActive    = contract.AssignmentStateActive
	stateFlagged   = contract.AssignmentStateFlagged
	stateDropped   = contract.AssignmentStateDropped
	stateCompleted = contract.AssignmentStateCompleted

	// untilInactiveFlag is the time from apitest.StartTime, a Monday noon, until Thursday begins.
	untilInactiveFlag = 60 * time.Hour
	untilInactiveDrop = untilInactiveFlag + apitest.Day
	optInPeriod       = 72 * time.Hour
)

func expectAssignmentState(t testing.TB, test apitest.AppTest, expected contract.AssignmentState) contract.Assignment {
	t.Helper()
	assignment := test.GetAssignment(t)
	if assignment.State != expected {
		t.Fatalf("expected state %s, actual %s", expected, assignment.State)
	}
	return assignment
}

func expectDropped(t testing.TB, test apitest.AppTest, reason contract.DropReason, isPenalized bool) contract.Assignment {
	t.Helper()
	assignment := expectAssignmentState(t, test, stateDropped)
	apitest.ExpectEqual(t, "dropReason", &reason, assignment.DropReason)
	apitest.ExpectEqual(t, "isPenalized", isPenalized, assignment.IsPenalized)
	return assignment
}

func expectTesterCredits(t testing.TB, test apitest.AppTest, expected int) {
	t.Helper()
	apitest.ExpectEqual(t, "credits", expected, test.Tester.GetProfile(t).Credits)
}

func expectCompletionRate(t testing.TB, test apitest.AppTest, completedCount, endedCount int) {
	t.Helper()
	tester := test.GetAssignment(t).Tester
	apitest.ExpectEqual(t, "completedTestCount", completedCount, tester.CompletedTestCount)
	apitest.ExpectEqual(t, "endedTestCount", endedCount, tester.EndedTestCount)
}

// expectNotified returns the member's notifications of one type, newest first, after checking their number.
func expectNotified(
	t testing.TB, member *apitest.Member, notificationType notification.Type, expectedCount int,
) []contract.Notification {
	t.Helper()
	matches := member.FindNotifications(t, notificationType)
	if len(matches) != expectedCount {
		t.Fatalf("expected %d notifications %s, actual %d", expectedCount, notificationType, len(matches))
	}
	return matches
}

func getTestedApp(t testing.TB, test apitest.AppTest) contract.App {
	t.Helper()
	return test.Owner.GetApp(t, test.App.ID)
}

// applyToID commits one of the functions of package exchange that other packages call with an id.
func applyToID(
	t testing.TB, server *apitest.Server, apply func(context.Context, *database.Tx, time.Time, uuid.UUID) error, id uuid.UUID,
) error {
	t.Helper()
	return database.InTransaction(t.Context(), server.Pool, func(tx *database.Tx) error {
		return apply(t.Context(), tx, server.Now(), id)
	})
}

func mustApplyToID(
	t testing.TB, server *apitest.Server, apply func(context.Context, *database.Tx, time.Time, uuid.UUID) error, id uuid.UUID,
) {
	t.Helper()
	if err := applyToID(t, server, apply, id); err != nil {
		t.Fatal(err)
	}
}

func openAppFromInstaller(t testing.TB, server *apitest.Server, test apitest.AppTest, installerPackageName string) {
	t.Helper()
	report := apitest.NewSessionReport(test.ID, server.Now())
	report.InstallerPackageName = &installerPackageName
	test.Tester.RecordSession(t, report)
}

func openAppInZone(t testing.TB, server *apitest.Server, test apitest.AppTest, timeZone string) contract.Session {
	t.Helper()
	report := apitest.NewSessionReport(test.ID, server.Now())
	report.TimeZone = timeZone
	return test.Tester.RecordSession(t, report)
}

func openMissingApp(t testing.TB, server *apitest.Server, test apitest.AppTest) contract.Session {
	t.Helper()
	report := apitest.NewSessionReport(test.ID, server.Now())
	report.Installed = false
	return test.Tester.RecordSession(t, report)
}
