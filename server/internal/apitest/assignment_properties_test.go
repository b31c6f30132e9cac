package apitest_test

import (
	"flag"
	"slices"
	"testing"
	"time"

	"pgregory.net/rapid"

	"dozen/server/internal/apitest"
	"dozen/server/internal/database/db"
	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
)

// These defaults keep the suite quick and repeatable. The flags -rapid.seed,
// -rapid.checks and -rapid.steps override them for a longer search.
func init() {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "8", "rapid.steps": "60", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
}

// violationQueries each count the rows that violate an invariant.
var violationQueries = map[string]string{
	"the balance equals the ledger and is not negative": `
		SELECT count(*) FROM members
		WHERE credits < 0 OR credits <> (SELECT coalesce(sum(delta), 0) FROM credit_transactions WHERE member_id = members.id)`,
	"at most one Session counts per day": `
		SELECT count(*) FROM (SELECT FROM sessions WHERE counted GROUP BY tester_id, app_id, day HAVING count(*) > 1) AS days`,
	"each counted Session earned one credit": `
		SELECT count(*) FROM assignments
		WHERE (SELECT count(*) FROM sessions WHERE assignment_id = assignments.id AND counted)
			<> (SELECT count(*) FROM credit_transactions WHERE assignment_id = assignments.id AND reason = 'test_day')`,
	"a flagged assignment has one unresolved flag, and any other has none": `
		SELECT count(*) FROM assignments
		WHERE (state = 'flagged')::integer <> (SELECT count(*) FROM flags WHERE assignment_id = assignments.id AND NOT resolved)`,
	"the tester count equals the active and completed testers": `
		SELECT count(*) FROM apps WHERE tester_count <> (
			SELECT count(DISTINCT tester_id) FROM assignments WHERE app_id = apps.id AND state IN ('active', 'completed'))`,
}

func TestInvariantsHoldForRandomActions(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(property *rapid.T) {
		model := newExchangeModel(propertyTB{TB: t, property: property})
		property.Repeat(rapid.StateMachineActions(model))
	})
}

// propertyTB reports the harness's failures to rapid, so that it can shrink them.
type propertyTB struct {
	testing.TB

	property *rapid.T
}

func (t propertyTB) Cleanup(cleanup func()) {
	t.property.Cleanup(cleanup)
}

func (t propertyTB) Errorf(format string, arguments ...any) {
	t.property.Errorf(format, arguments...)
}

func (t propertyTB) Fatalf(format string, arguments ...any) {
	t.property.Fatalf(format, arguments...)
}

func (t propertyTB) Fatal(arguments ...any) {
	t.property.Fatal(arguments...)
}

// exchangeModel is a rapid state machine: each exported method but Check is an action.
type exchangeModel struct {
	t      testing.TB
	server *apitest.Server
	// dailyTest is opened after every advance of the clock, and gets no other action but a time zone change.
	dailyTest apitest.AppTest
	tests     []apitest.AppTest
}

func newExchangeModel(t testing.TB) *exchangeModel {
	t.Helper()
	server := apitest.NewServer(t)
	daily := server.CreateActiveTest(t)
	tests := append(server.AddActiveTesters(t, daily.Owner, daily.App, 2), server.AddPendingTester(t, daily.Owner, daily.App))
	return &exchangeModel{t: t, server: server, dailyTest: daily, tests: tests}
}

func (m *exchangeModel) drawTest(property *rapid.T) *apitest.AppTest {
	return &m.tests[rapid.IntRange(0, len(m.tests)-1).Draw(property, "test")]
}

func (m *exchangeModel) drawPastTime(property *rapid.T, test *apitest.AppTest) time.Time {
	age := rapid.SampledFrom([]time.Duration{0, time.Hour, apitest.Day, 3 * apitest.Day}).Draw(property, "age")
	return slices.MaxFunc([]time.Time{m.server.Now().Add(-age), test.GetAssignment(m.t).CreatedAt}, time.Time.Compare)
}

func (m *exchangeModel) openDailyTest() {
	openAppInZone(m.t, m.server, m.dailyTest, m.dailyTest.Tester.GetProfile(m.t).TimeZone)
}

func drawTimeZone(property *rapid.T) string {
	return rapid.SampledFrom([]string{"UTC", "Pacific/Pago_Pago", "Asia/Kathmandu", "Pacific/Kiritimati", "America/Havana"}).
		Draw(property, "timeZone")
}

func (m *exchangeModel) AdvanceHours(property *rapid.T) {
	m.server.SkipTime(m.t, time.Duration(rapid.IntRange(1, 24).Draw(property, "hourCount"))*time.Hour)
	m.openDailyTest()
}

func (m *exchangeModel) AdvanceDays(property *rapid.T) {
	for range rapid.IntRange(1, 3).Draw(property, "dayCount") {
		m.server.SkipTime(m.t, apitest.Day)
		m.openDailyTest()
	}
}

func (m *exchangeModel) AdvanceDuringOutage(*rapid.T) {
	m.server.JumpClock(apitest.Day)
	m.openDailyTest()
}

func (m *exchangeModel) OptIn(property *rapid.T) {
	if test := m.drawTest(property); test.GetAssignment(m.t).EndedAt == nil {
		test.Tester.OptIn(m.t, test.ID)
	}
}

func (m *exchangeModel) OpenApp(property *rapid.T) {
	test := m.drawTest(property)
	report := apitest.NewSessionReport(test.ID, m.drawPastTime(property, test))
	report.TimeZone = drawTimeZone(property)
	for range rapid.IntRange(1, 2).Draw(property, "sendCount") {
		test.Tester.RecordSession(m.t, report)
	}
}

func (m *exchangeModel) UninstallApp(property *rapid.T) {
	test := m.drawTest(property)
	test.Tester.ReportInstallCheck(m.t, test.ID, m.drawPastTime(property, test), false)
}

func (m *exchangeModel) ReportStartFailure(property *rapid.T) {
	mustApplyToID(m.t, m.server, exchange.PauseAssignment, m.drawTest(property).ID)
}

func (m *exchangeModel) ChangeTimeZone(property *rapid.T) {
	update := contract.MemberUpdate{TimeZone: new(drawTimeZone(property))}
	m.drawTest(property).Tester.UpdateProfile(m.t, update)
	m.dailyTest.Tester.UpdateProfile(m.t, update)
}

func (m *exchangeModel) LeaveOrRejoin(property *rapid.T) {
	if test := m.drawTest(property); test.GetAssignment(m.t).EndedAt == nil {
		test.Tester.LeaveAssignment(m.t, test.ID)
	} else {
		test.ID = m.server.CreateAssignment(m.t, test.Tester, test.App.ID, db.AssignmentOriginInvite)
		test.Activate(m.t)
	}
}

func (m *exchangeModel) ApplyModeratorAction(property *rapid.T) {
	switch assignment := m.drawTest(property).GetAssignment(m.t); {
	case assignment.Flag != nil:
		mustApplyToID(m.t, m.server, exchange.DismissFlag, assignment.Flag.ID)
	case assignment.State == stateDropped:
		mustApplyToID(m.t, m.server, exchange.ReinstateAssignment, assignment.ID)
	}
}

func (m *exchangeModel) Check(property *rapid.T) {
	m.server.AdvanceClock(m.t, 0)
	for invariant, query := range violationQueries {
		if rowCount := apitest.QueryValue[int](m.t, m.server, query); rowCount > 0 {
			property.Fatalf("%d rows violate: %s", rowCount, invariant)
		}
	}
	path := apitest.GetAppPath(m.dailyTest.App.ID) + "/assignments?scope=open"
	for _, assignment := range apitest.Decode[contract.AssignmentPage](m.t, m.dailyTest.Owner.Get(m.t, path)).Items {
		if isPastDeadline(assignment, m.server.Now()) {
			property.Fatalf("open assignment is past its deadline: %+v", assignment)
		}
	}
	if apitest.QueryValue[int](m.t, m.server, "SELECT count(*) FROM flags WHERE assignment_id = $1", m.dailyTest.ID) > 0 {
		property.Fatal("the tester who opens the app daily was flagged")
	}
}

// isPastDeadline needs no exception for a pause or an outage, because both move the deadline that the API shows.
func isPastDeadline(assignment contract.Assignment, now time.Time) bool {
	switch assignment.State {
	case statePending:
		return !assignment.OptInDeadlineAt.After(now)
	case stateFlagged:
		return !assignment.Flag.DropAt.After(now)
	default:
		return !assignment.InactiveFlagAt.After(now) || assignment.MissedDays >= 2
	}
}
