package apitest

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"

	"dozen/server/internal/database"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
)

// AppTest is one assignment with its tester, its app and the app's owner.
type AppTest struct {
	ID     uuid.UUID
	Tester *Member
	Owner  *Member
	App    contract.App
}

// CreatePendingTest signs up an owner with an app, and a tester with a pending_optin assignment on it.
func (s *Server) CreatePendingTest(t testing.TB) AppTest {
	t.Helper()
	owner := s.SignUp(t, "Olivia")
	return s.AddPendingTester(t, owner, owner.RegisterApp(t, "Tide"))
}

// CreateActiveTest is CreatePendingTest after "I opted in" and today's Session.
func (s *Server) CreateActiveTest(t testing.TB) AppTest {
	t.Helper()
	test := s.CreatePendingTest(t)
	test.Activate(t)
	return test
}

// AddPendingTester signs up a tester with a pending_optin assignment on app.
func (s *Server) AddPendingTester(t testing.TB, owner *Member, app contract.App) AppTest {
	t.Helper()
	tester := s.SignUp(t, fmt.Sprintf("Tester %d", s.clientCount.Add(1)))
	id := s.CreateAssignment(t, tester, app.ID, db.AssignmentOriginHandshake)
	return AppTest{ID: id, Tester: tester, Owner: owner, App: app}
}

// AddActiveTesters signs up testerCount testers, each with an active assignment on app.
func (s *Server) AddActiveTesters(t testing.TB, owner *Member, app contract.App, testerCount int) []AppTest {
	t.Helper()
	tests := make([]AppTest, testerCount)
	for index := range tests {
		tests[index] = s.AddPendingTester(t, owner, app)
		tests[index].Activate(t)
	}
	return tests
}

// CreateAppWithActiveTesters signs up an owner with an app, and calls AddActiveTesters.
func (s *Server) CreateAppWithActiveTesters(t testing.TB, testerCount int) []AppTest {
	t.Helper()
	owner := s.SignUp(t, "Olivia")
	return s.AddActiveTesters(t, owner, owner.RegisterApp(t, "Tide"), testerCount)
}

// CreateAssignment creates a pending_optin assignment without the handshake, offer or invite behind it.
func (s *Server) CreateAssignment(t testing.TB, tester *Member, appID uuid.UUID, origin db.AssignmentOrigin) uuid.UUID {
	t.Helper()
	var id uuid.UUID
	s.RunTransaction(t, func(tx *database.Tx) error {
		_, err := exchange.Lock(t.Context(), tx, exchange.LockSet{MemberIDs: []uuid.UUID{tester.ID}, AppIDs: []uuid.UUID{appID}})
		if err != nil {
			return err
		}
		id, err = exchange.CreateAssignment(t.Context(), tx, s.Now(), exchange.NewAssignment{
			AppID: appID, TesterID: tester.ID, Origin: origin,
		})
		return err
	})
	return id
}

// SkipTime moves the clock in one step that is not an outage, and processes
// deadlines once. It is faster than AdvanceClock, but raises flags only at its end.
func (s *Server) SkipTime(t testing.TB, duration time.Duration) {
	t.Helper()
	s.JumpClock(duration)
	s.ExecuteSQL(t, "UPDATE deadline_runs SET started_at = $1", s.Now())
	s.AdvanceClock(t, 0)
}

// OpenAppsDaily skips dayCount days, and after each day logs a Session for every test.
func (s *Server) OpenAppsDaily(t testing.TB, dayCount int, tests ...AppTest) {
	t.Helper()
	for range dayCount {
		s.SkipTime(t, Day)
		for _, test := range tests {
			test.OpenApp(t)
		}
	}
}

// Activate opts in and logs today's Session.
func (test AppTest) Activate(t testing.TB) {
	t.Helper()
	test.Tester.OptIn(t, test.ID)
	test.OpenApp(t)
}

// OpenApp logs an installed Session at the server's time, in UTC.
func (test AppTest) OpenApp(t testing.TB) contract.Session {
	t.Helper()
	return test.Tester.OpenApp(t, test.ID)
}

// OpenAppAt logs an installed Session that was opened at openedAt, in UTC.
func (test AppTest) OpenAppAt(t testing.TB, openedAt time.Time) contract.Session {
	t.Helper()
	return test.Tester.RecordSession(t, NewSessionReport(test.ID, openedAt))
}

// GetAssignment returns the assignment as its tester sees it.
func (test AppTest) GetAssignment(t testing.TB) contract.Assignment {
	t.Helper()
	return test.Tester.GetAssignment(t, test.ID)
}

// NewSessionReport returns an installed Session in UTC, with a new id.
func NewSessionReport(assignmentID uuid.UUID, openedAt time.Time) contract.SessionReport {
	return contract.SessionReport{
		ID: uuid.New(), AssignmentID: assignmentID, OpenedAt: openedAt, TimeZone: "UTC", Installed: true,
	}
}

// GetAssignment returns GET /assignments/{id}.
func (m *Member) GetAssignment(t testing.TB, id uuid.UUID) contract.Assignment {
	t.Helper()
	return Decode[contract.Assignment](t, m.Get(t, "/assignments/"+id.String()))
}

// ListAssignments returns the first page of GET /assignments, at the largest page size.
func (m *Member) ListAssignments(t testing.TB) []contract.Assignment {
	t.Helper()
	return Decode[contract.AssignmentPage](t, m.Get(t, "/assignments?limit=100")).Items
}

// OptIn taps "I opted in".
func (m *Member) OptIn(t testing.TB, id uuid.UUID) contract.Assignment {
	t.Helper()
	return Decode[contract.Assignment](t, m.Post(t, "/assignments/"+id.String()+"/opt-in", nil))
}

// LeaveAssignment taps "Stop testing".
func (m *Member) LeaveAssignment(t testing.TB, id uuid.UUID) contract.Assignment {
	t.Helper()
	return Decode[contract.Assignment](t, m.Post(t, "/assignments/"+id.String()+"/leave", nil))
}

// OpenApp logs an installed Session at the server's time, in UTC.
func (m *Member) OpenApp(t testing.TB, id uuid.UUID) contract.Session {
	t.Helper()
	return m.RecordSession(t, NewSessionReport(id, m.server.Now()))
}

// RecordSession returns POST /sessions.
func (m *Member) RecordSession(t testing.TB, report contract.SessionReport) contract.Session {
	t.Helper()
	return Decode[contract.Session](t, m.Post(t, "/sessions", report))
}

// ReportMissing sends an installed check that found the app missing at the server's time.
func (m *Member) ReportMissing(t testing.TB, id uuid.UUID) {
	t.Helper()
	m.ReportInstallCheck(t, id, m.server.Now(), false)
}

// ReportInstallCheck sends one result of an installed check.
func (m *Member) ReportInstallCheck(t testing.TB, id uuid.UUID, checkedAt time.Time, isInstalled bool) {
	t.Helper()
	m.Post(t, "/install-checks", contract.InstallCheckReport{
		CheckedAt: checkedAt,
		Results:   []contract.InstallCheckResult{{AssignmentID: id, Installed: isInstalled}},
	}).ExpectSuccess(t)
}

// Leave taps "Stop testing".
func (test AppTest) Leave(t testing.TB) {
	t.Helper()
	test.Tester.LeaveAssignment(t, test.ID)
}
