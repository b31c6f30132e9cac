package apitest_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/httpapi/contract"
	"dozen/server/internal/notification"
)

// fileReportWithStatus returns a report that has reached status by the usual steps.
func fileReportWithStatus(t *testing.T, test apitest.AppTest, status contract.BugReportStatus) uuid.UUID {
	t.Helper()
	id := test.FileReport(t, nil).ID
	switch status {
	case contract.BugReportStatusOpen:
	case contract.BugReportStatusFixed:
		test.Owner.MarkReportFixed(t, id, 12, "")
	case contract.BugReportStatusVerified:
		test.Owner.MarkReportFixed(t, id, 12, "")
		test.Tester.SendReportStatus(t, id, status).ExpectSuccess(t)
	case contract.BugReportStatusClosed:
		test.Owner.SendReportStatus(t, id, status).ExpectSuccess(t)
	}
	return id
}

func TestAllowedStatusesDependOnRoleAndStatus(t *testing.T) {
	t.Parallel()
	type statuses = []contract.BugReportStatus
	test := apitest.NewServer(t).CreateActiveTest(t)
	for status, expected := range map[contract.BugReportStatus]struct{ owner, reporter statuses }{
		"open":     {statuses{"fixed", "closed"}, statuses{}},
		"fixed":    {statuses{"fixed", "open", "closed"}, statuses{"verified", "open"}},
		"verified": {statuses{}, statuses{"open"}},
		"closed":   {statuses{"open"}, statuses{}},
	} {
		id := fileReportWithStatus(t, test, status)
		apitest.ExpectEqual(t, "owner's from "+string(status), expected.owner, test.Owner.GetReport(t, id).AllowedStatuses)
		apitest.ExpectEqual(t, "reporter's from "+string(status), expected.reporter, test.Tester.GetReport(t, id).AllowedStatuses)
	}
}

func TestOwnerCannotVerifyAFix(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	id := fileReportWithStatus(t, test, contract.BugReportStatusFixed)

	test.Owner.SendReportStatus(t, id, contract.BugReportStatusVerified).ExpectProblem(t, http.StatusConflict, "report_status_not_allowed")
}

func TestFixNeedsAVersionCode(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)

	test.Owner.SendReportStatus(t, test.FileReport(t, nil).ID, contract.BugReportStatusFixed).ExpectFieldError(t, "fixedVersionCode", "required")
}

func TestFixIsAnnouncedToAReporterOnAnOlderVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	test.OpenVersion(t, 9)
	id := test.FileReport(t, nil).ID

	test.Owner.MarkReportFixed(t, id, 12, " Saving no longer crashes. ")

	expected := &contract.BugReportFix{VersionCode: 12, Note: new("Saving no longer crashes."), FixedAt: server.Now()}
	apitest.ExpectEqual(t, "fix", expected, test.Tester.GetReport(t, id).Fix)
	expectNotificationTargets(t, test.Tester, notification.TypeReportFixed, id)
	expectNotificationTargets(t, test.Tester, notification.TypeRetestRequested)
}

func TestRetestIsRequestedOnceWhenTheReporterHasTheFixedVersion(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	id := fileReportWithStatus(t, test, contract.BugReportStatusFixed)

	test.OpenVersion(t, 11)
	expectNotificationTargets(t, test.Tester, notification.TypeRetestRequested)

	test.OpenVersion(t, 12)
	test.OpenVersion(t, 13)
	expectNotificationTargets(t, test.Tester, notification.TypeRetestRequested, id)
	apitest.ExpectEqual(t, "isInstalledByReporter", true, test.Owner.GetReport(t, id).Fix.IsInstalledByReporter)
}

func TestFixInAnInstalledVersionRequestsARetestAtOnce(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	test.OpenVersion(t, 12)

	id := fileReportWithStatus(t, test, contract.BugReportStatusFixed)

	expectNotificationTargets(t, test.Tester, notification.TypeRetestRequested, id)
	expectNotificationTargets(t, test.Tester, notification.TypeReportFixed)
}

func TestEditingTheFixNoteDoesNotNotifyAgain(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	id := fileReportWithStatus(t, test, contract.BugReportStatusFixed)

	edited := test.Owner.MarkReportFixed(t, id, 12, "Handles empty notes.")

	apitest.ExpectEqual(t, "note", new("Handles empty notes."), edited.Fix.Note)
	expectNotificationTargets(t, test.Tester, notification.TypeReportFixed, id)
}

func TestRepeatedVerificationNotifiesTheOwnerOnce(t *testing.T) {
	t.Parallel()
	test := apitest.NewServer(t).CreateActiveTest(t)
	id := fileReportWithStatus(t, test, contract.BugReportStatusVerified)

	repeated := apitest.Decode[contract.BugReport](t, test.Tester.SendReportStatus(t, id, contract.BugReportStatusVerified))

	apitest.ExpectEqual(t, "fixed version code", 12, repeated.Fix.VersionCode)
	expectNotificationTargets(t, test.Owner, notification.TypeReportVerified, id)
}

func TestReopenedReportReturnsToTheOwnerUnreadAndWithoutItsFix(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	id := fileReportWithStatus(t, test, contract.BugReportStatusFixed)

	test.Tester.SendReportStatus(t, id, contract.BugReportStatusOpen).ExpectSuccess(t)

	report := test.Owner.GetReport(t, id)
	apitest.ExpectEqual(t, "fix", nil, report.Fix)
	apitest.ExpectEqual(t, "reopenedAt", new(server.Now()), report.ReopenedAt)
	apitest.ExpectEqual(t, "isUnread", true, report.IsUnread)
	expectNotificationTargets(t, test.Owner, notification.TypeReportReopened, id)
}

func TestReportUpheldAsInvalidKeepsItsStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	test := server.CreateActiveTest(t)
	id := test.FileReport(t, nil).ID
	server.ExecuteSQL(t, "UPDATE bug_reports SET dispute_state = 'upheld' WHERE id = $1", id)

	test.Owner.SendReportStatus(t, id, contract.BugReportStatusClosed).ExpectProblem(t, http.StatusConflict, "report_status_not_allowed")
}
