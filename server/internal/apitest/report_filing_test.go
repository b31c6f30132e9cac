package apitest_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

func TestOwnerReceivesReportWithDeviceFacts(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)

	filed := test.FileReport(t, apitest.ReportFields{
		"type": "feedback", "title": " Bigger buttons ", "steps": "Hard to hit.",
		"deviceModel": "Pixel 8", "androidVersion": "14", "versionCode": "9",
	})

	report := test.Owner.GetReport(t, filed.ID)
	apitest.ExpectEqual(t, "type", contract.BugReportTypeFeedback, report.Type)
	apitest.ExpectEqual(t, "text", []string{"Bigger buttons", "Hard to hit."}, []string{report.Title, report.Steps})
	apitest.ExpectEqual(t, "device", []*string{new("Pixel 8"), new("14")}, []*string{report.DeviceModel, report.AndroidVersion})
	apitest.ExpectEqual(t, "versionCode", new(int64(9)), report.VersionCode)
	apitest.ExpectEqual(t, "reporter", test.Tester.ID, report.Reporter.ID)
	apitest.ExpectEqual(t, "round", 1, report.Round)
	apitest.ExpectEqual(t, "status", contract.BugReportStatusOpen, report.Status)
}

func TestNewReportNotifiesOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	ownerSocket := server.StartLive(t).Connect(t, test.Owner)

	report := test.FileReport(t, nil)

	ownerSocket.WaitForTopic(t, notification.TopicReports)
	expectNotificationTargets(t, test.Owner, notification.TypeReportReceived, report.ID)
}

func expectNotificationTargets(t *testing.T, member *apitest.Member, notificationType notification.Type, expected ...uuid.UUID) {
	t.Helper()
	var actual []uuid.UUID
	for _, item := range member.FindNotifications(t, notificationType) {
		actual = append(actual, *item.TargetID)
	}
	apitest.ExpectEqual(t, "targets of "+string(notificationType), expected, actual)
}

func TestTesterCanReportBeforeOptingIn(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreatePendingTest(t)

	test.SendReport(t, nil).ExpectSuccess(t)
}

func TestOnlyTheTesterCanReportOnAnAssignment(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	test.Tester = test.Owner

	test.SendReport(t, nil).ExpectProblem(t, http.StatusNotFound, "not_found")
}

func TestReportQueuedBeforeTheAssignmentEndedIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	writtenAt := server.Now()
	test.Tester.LeaveAssignment(t, test.ID)
	server.JumpClock(2 * apitest.Day)

	report := test.FileReport(t, apitest.ReportFields{"createdAt": writtenAt.Format(time.RFC3339)})

	apitest.ExpectEqual(t, "createdAt", writtenAt, report.CreatedAt)
}

func TestDroppedTesterCannotWriteANewReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.Tester.LeaveAssignment(t, test.ID)
	server.JumpClock(2 * time.Hour)

	test.SendReport(t, nil).ExpectProblem(t, http.StatusConflict, "assignment_ended")
}

func TestCompletedTesterCanStillReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.OpenAppsDaily(t, 21, test)
	apitest.ExpectEqual(t, "state", contract.AssignmentStateCompleted, test.Tester.LeaveAssignment(t, test.ID).State)
	server.JumpClock(apitest.Day)

	test.SendReport(t, nil).ExpectSuccess(t)
}

func TestReportDayIsInTheTimeZoneThatWasSent(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)

	report := test.FileReport(t, apitest.ReportFields{"timeZone": "Pacific/Kiritimati"})

	apitest.ExpectEqual(t, "day", "2027-03-02", report.Day.String())
}

func TestReportDayDefaultsToTheReportersTimeZone(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	test.Tester.UpdateProfile(t, contract.MemberUpdate{TimeZone: new("Pacific/Kiritimati")})

	apitest.ExpectEqual(t, "day", "2027-03-02", test.FileReport(t, nil).Day.String())
}

func TestReportTimeIsLimitedToTheAssignmentsLifetime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	server.JumpClock(time.Hour)

	early := test.FileReport(t, apitest.ReportFields{"createdAt": "1970-01-01T00:00:00Z"})
	late := test.FileReport(t, apitest.ReportFields{"createdAt": "2040-01-01T00:00:00Z"})

	apitest.ExpectEqual(t, "createdAt of the early report", apitest.StartTime, early.CreatedAt)
	apitest.ExpectEqual(t, "createdAt of the late report", server.Now(), late.CreatedAt)
}

func TestAtMostFiveReportsADayAddToTheScore(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreatePendingTest(t)

	var scores []int
	for range 6 {
		test.FileReport(t, nil)
		scores = append(scores, test.Tester.GetProfile(t).ActivityScore)
	}

	apitest.ExpectEqual(t, "scores", []int{1, 2, 3, 4, 5, 5}, scores)
}

func TestQueuedReportScoresOnItsOriginalDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	server.JumpClock(apitest.Day)
	for range 5 {
		test.FileReport(t, nil)
	}

	queued := test.FileReport(t, apitest.ReportFields{"createdAt": apitest.StartTime.Format(time.RFC3339)})

	apitest.ExpectEqual(t, "day", "2027-03-01", queued.Day.String())
	apitest.ExpectEqual(t, "score", 6, test.Tester.GetProfile(t).ActivityScore)
}

func TestOnlyASessionFailedReportPausesTheAssignment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)

	test.FileReport(t, nil)
	apitest.ExpectEqual(t, "isPaused after a bug", false, test.GetAssignment(t).IsPaused)

	test.FileReport(t, apitest.ReportFields{"type": "session_failed"})
	apitest.ExpectEqual(t, "pausedUntil", new(server.Now().Add(72*time.Hour)), test.GetAssignment(t).PausedUntil)
}

func TestSessionFailedReportsOfTwoTestersWarnTheOwner(t *testing.T) {
	t.Parallel()
	tests := apitest.NewServer(t).CreateAppWithActiveTesters(t, 2)

	for _, test := range tests {
		test.FileReport(t, apitest.ReportFields{"type": "session_failed"})
	}

	expectNotified(t, tests[0].Owner, notification.TypeTrackMisconfigured, 1)
}

func TestConcurrentReplaysStoreOneReport(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreatePendingTest(t)
	fields, screenshot := apitest.ReportFields{"id": uuid.NewString()}, encodeScreenshot(t, 40, 80)
	send := func() *apitest.Response { return test.SendReport(t, fields, screenshot) }

	responses := apitest.SendConcurrently(send, send, send, send)

	first := apitest.Decode[contract.BugReport](t, responses[0])
	for _, response := range responses {
		apitest.ExpectEqual(t, "response", first, apitest.Decode[contract.BugReport](t, response))
	}
	apitest.ExpectEqual(t, "score", 1, test.Tester.GetProfile(t).ActivityScore)
	expectNotificationTargets(t, test.Owner, notification.TypeReportReceived, first.ID)
	apitest.ExpectEqual(t, "stored files", filesPerScreenshot, countStoredImages(t, server))
	test.Owner.Get(t, first.ImageUrls[0]).ExpectSuccess(t)
}

func TestReportClientIDIsScopedToItsMember(t *testing.T) {
	t.Parallel()
	tests := apitest.NewServer(t).CreateAppWithActiveTesters(t, 2)
	fields := apitest.ReportFields{"id": uuid.NewString()}

	tests[0].FileReport(t, fields)
	second := tests[1].FileReport(t, fields)

	apitest.ExpectEqual(t, "reporter", tests[1].Tester.ID, second.Reporter.ID)
}

func TestReportStepsAtTheLimitAreTheSameWithCRLFAndLF(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	steps := strings.Repeat("🌊\n", 999) + "ok"

	withLF := test.FileReport(t, apitest.ReportFields{"steps": steps})
	withCRLF := test.FileReport(t, apitest.ReportFields{"steps": strings.ReplaceAll(steps, "\n", "\r\n")})

	apitest.ExpectEqual(t, "steps", []string{steps, steps}, []string{withLF.Steps, withCRLF.Steps})
}

func TestReportTextIsStoredAsTyped(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	const text = "<b>hi</b> {{count}} $t(x) 100%_done O'Brien"

	apitest.ExpectEqual(t, "title", text, test.FileReport(t, apitest.ReportFields{"title": text}).Title)
}

func TestReportNamesItsRefusedField(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	for _, refusal := range []struct{ field, value, code string }{
		{"title", "   ", "required"},
		{"title", strings.Repeat("🌊", 81), "too_long"},
		{"title", "a\x00b", "invalid_character"},
		{"steps", strings.Repeat("a", 2001), "too_long"},
		{"type", "praise", "invalid"},
		{"id", "7", "invalid"},
		{"createdAt", "yesterday", "invalid"},
		{"timeZone", "Mars/Olympus", "invalid"},
		{"versionCode", "-1", "out_of_range"},
	} {
		t.Run(refusal.field+" "+refusal.code, func(t *testing.T) {
			test.SendReport(t, apitest.ReportFields{refusal.field: refusal.value}).ExpectFieldError(t, refusal.field, refusal.code)
		})
	}
}
