package apitest

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/httpapi/contract"
)

// ActionReason is the reason of every action that a Moderator takes.
const ActionReason = "Checked the evidence"

// Moderator is a member with the moderator role.
type Moderator struct{ *Member }

// CreateModerator returns a moderator named Morgan.
func (s *Server) CreateModerator(t testing.TB) Moderator {
	t.Helper()
	return Moderator{s.SignUpModerator(t, "Morgan")}
}

// Block blocks other.
func (m *Member) Block(t testing.TB, other *Member) {
	t.Helper()
	m.Put(t, "/blocks/"+other.ID.String(), nil).ExpectSuccess(t)
}

// SendAbuseReport reports a subject as spam.
func (m *Member) SendAbuseReport(t testing.TB, subjectType contract.CaseSubjectType, subjectID uuid.UUID) *Response {
	t.Helper()
	return m.Post(t, "/abuse-reports", contract.AbuseReport{
		SubjectType: subjectType, SubjectID: subjectID, Category: contract.AbuseCategorySpam,
	})
}

// ReportAbuse is SendAbuseReport for a report that must be accepted.
func (m *Member) ReportAbuse(t testing.TB, subjectType contract.CaseSubjectType, subjectID uuid.UUID) {
	t.Helper()
	m.SendAbuseReport(t, subjectType, subjectID).ExpectSuccess(t)
}

// SendDispute disputes a bug report.
func (m *Member) SendDispute(t testing.TB, reportID uuid.UUID) *Response {
	t.Helper()
	return m.Post(t, GetReportPath(reportID)+"/dispute", contract.CaseRequest{Note: "This is not a bug."})
}

// SendStartFailureReview asks moderators to confirm a session_failed report.
func (m *Member) SendStartFailureReview(t testing.TB, reportID uuid.UUID) *Response {
	t.Helper()
	return m.Post(t, GetReportPath(reportID)+"/start-failure-review", contract.CaseRequest{Note: "It closes at launch."})
}

// ListCases returns a page of open cases. query is empty or starts with "?".
func (m Moderator) ListCases(t testing.TB, query string) []contract.ModerationCase {
	t.Helper()
	return Decode[contract.ModerationCasePage](t, m.Get(t, "/admin/cases"+query)).Items
}

// GetOnlyCase stops the test unless the moderator's queue has exactly one case.
func (m Moderator) GetOnlyCase(t testing.TB) contract.ModerationCase {
	t.Helper()
	cases := m.ListCases(t, "")
	if len(cases) != 1 {
		t.Fatalf("case count is %d, expected 1", len(cases))
	}
	return cases[0]
}

// SendDecision sends POST /admin/cases/{id}/decision.
func (m Moderator) SendDecision(t testing.TB, caseID uuid.UUID, action contract.ModerationActionType) *Response {
	t.Helper()
	return m.Post(t, "/admin/cases/"+caseID.String()+"/decision", contract.CaseDecision{Action: action, Reason: ActionReason})
}

// DecideOldestCase decides the first case of the moderator's queue.
func (m Moderator) DecideOldestCase(t testing.TB, action contract.ModerationActionType) {
	t.Helper()
	m.SendDecision(t, m.ListCases(t, "")[0].ID, action).ExpectSuccess(t)
}

// SendAction sends POST /admin/{collection}/{id}/{verb}, such as members and suspend.
func (m Moderator) SendAction(t testing.TB, collection string, id uuid.UUID, verb string) *Response {
	t.Helper()
	return m.Post(t, "/admin/"+collection+"/"+id.String()+"/"+verb, contract.ModerationReason{Reason: ActionReason})
}

// Suspend suspends member.
func (m Moderator) Suspend(t testing.TB, member *Member) {
	t.Helper()
	m.SendAction(t, "members", member.ID, "suspend").ExpectSuccess(t)
}

// Unsuspend lifts the suspension of member.
func (m Moderator) Unsuspend(t testing.TB, member *Member) {
	t.Helper()
	m.SendAction(t, "members", member.ID, "unsuspend").ExpectSuccess(t)
}

// SendDismissal sends POST /admin/dismissals.
func (m Moderator) SendDismissal(t testing.TB, caseIDs, flagIDs []uuid.UUID) *Response {
	t.Helper()
	caseIDs, flagIDs = append([]uuid.UUID{}, caseIDs...), append([]uuid.UUID{}, flagIDs...)
	return m.Post(t, "/admin/dismissals", contract.Dismissal{CaseIds: &caseIDs, FlagIds: &flagIDs, Reason: ActionReason})
}

// ListActions returns the first page of the audit log.
func (m Moderator) ListActions(t testing.TB) []contract.ModerationAction {
	t.Helper()
	return Decode[contract.ModerationActionPage](t, m.Get(t, "/admin/actions")).Items
}

// RaiseFlag reports the app missing a second after the last Session, and returns the flag's id.
func (test AppTest) RaiseFlag(t testing.TB) uuid.UUID {
	t.Helper()
	test.Tester.server.JumpClock(time.Second)
	test.Tester.ReportMissing(t, test.ID)
	return test.GetAssignment(t).Flag.ID
}
