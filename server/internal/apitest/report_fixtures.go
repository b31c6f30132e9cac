package apitest

import (
	"maps"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/httpapi/contract"
)

// ReportFields replace the defaults of a report's form, by field name.
type ReportFields map[string]string

// SendReport posts a bug with a new id, written at the server's time, as the test's tester.
func (test AppTest) SendReport(t testing.TB, overrides ReportFields, images ...[]byte) *Response {
	t.Helper()
	fields := ReportFields{
		"id":           uuid.NewString(),
		"assignmentId": test.ID.String(),
		"type":         "bug",
		"title":        "Crash when saving",
		"steps":        "Tap Save.",
		"createdAt":    test.Tester.server.Now().Format(time.RFC3339Nano),
	}
	maps.Copy(fields, overrides)
	files := make([]File, len(images))
	for index, content := range images {
		files[index] = File{Field: "images", Name: "screenshot.jpg", Content: content}
	}
	return test.Tester.PostMultipart(t, "/bugs", fields, files...)
}

// FileReport is SendReport for a report that must be accepted.
func (test AppTest) FileReport(t testing.TB, overrides ReportFields, images ...[]byte) contract.BugReport {
	t.Helper()
	return Decode[contract.BugReport](t, test.SendReport(t, overrides, images...))
}

// ListAppReports returns GET /apps/{id}/bugs as the owner. query is empty or starts with "?".
func (test AppTest) ListAppReports(t testing.TB, query string) contract.BugReportPage {
	t.Helper()
	return Decode[contract.BugReportPage](t, test.Owner.Get(t, GetAppPath(test.App.ID)+"/bugs"+query))
}

// GetReportPath returns /bugs/{id}.
func GetReportPath(reportID uuid.UUID) string { return "/bugs/" + reportID.String() }

// GetReport returns GET /bugs/{id}.
func (m *Member) GetReport(t testing.TB, reportID uuid.UUID) contract.BugReport {
	t.Helper()
	return Decode[contract.BugReport](t, m.Get(t, GetReportPath(reportID)))
}

// SendReportStatus requests a status other than fixed.
func (m *Member) SendReportStatus(t testing.TB, reportID uuid.UUID, status contract.BugReportStatus) *Response {
	t.Helper()
	return m.Put(t, GetReportPath(reportID)+"/status", contract.BugReportStatusChange{Status: status})
}

// MarkReportFixed marks a report as fixed in versionCode.
func (m *Member) MarkReportFixed(t testing.TB, reportID uuid.UUID, versionCode int64, note string) contract.BugReport {
	t.Helper()
	return Decode[contract.BugReport](t, m.Put(t, GetReportPath(reportID)+"/status", contract.BugReportStatusChange{
		Status: contract.BugReportStatusFixed, FixedVersionCode: &versionCode, FixNote: &note,
	}))
}

// OpenVersion logs an installed Session with the given version code.
func (test AppTest) OpenVersion(t testing.TB, versionCode int64) {
	t.Helper()
	session := NewSessionReport(test.ID, test.Tester.server.Now())
	session.VersionCode = &versionCode
	test.Tester.RecordSession(t, session)
}

// GetThreadPath returns /assignments/{id}/messages.
func GetThreadPath(assignmentID uuid.UUID) string {
	return "/assignments/" + assignmentID.String() + "/messages"
}

// SendMessage adds a message with a new id to an assignment's thread. reportID may be nil.
func (m *Member) SendMessage(t testing.TB, assignmentID uuid.UUID, text string, reportID *uuid.UUID) contract.Message {
	t.Helper()
	submission := contract.MessageSubmission{ID: uuid.New(), Text: text, ReportID: reportID}
	return Decode[contract.Message](t, m.Post(t, GetThreadPath(assignmentID), submission))
}

// ListMessages returns a page of an assignment's thread. query is empty or starts with "?".
func (m *Member) ListMessages(t testing.TB, assignmentID uuid.UUID, query string) contract.MessagePage {
	t.Helper()
	return Decode[contract.MessagePage](t, m.Get(t, GetThreadPath(assignmentID)+query))
}
