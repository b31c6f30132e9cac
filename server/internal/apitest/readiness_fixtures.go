package apitest

import (
	"testing"

	"github.com/google/uuid"

	"dozen/server/internal/exchange"
	"dozen/server/internal/httpapi/contract"
)

// CreateCompletedTests returns the 12 completed assignments of an app that completed just now.
func (s *Server) CreateCompletedTests(t testing.TB) []AppTest {
	t.Helper()
	tests := s.CreateAppWithActiveTesters(t, exchange.RequiredTesterCount)
	s.OpenAppsEverySecondDay(t, exchange.TestDayCount, tests...)
	return tests
}

// OpenAppsEverySecondDay skips an even dayCount of days, and logs only the Sessions that prevent a flag.
func (s *Server) OpenAppsEverySecondDay(t testing.TB, dayCount int, tests ...AppTest) {
	t.Helper()
	const intervalDayCount = 2
	for range dayCount / intervalDayCount {
		s.SkipTime(t, intervalDayCount*Day)
		for _, test := range tests {
			test.OpenApp(t)
		}
	}
}

// GetAppPath returns /apps/{id} followed by suffix.
func (test AppTest) GetAppPath(suffix string) string { return GetAppPath(test.App.ID) + suffix }

// GetReadiness returns GET /apps/{id}/readiness as the owner.
func (test AppTest) GetReadiness(t testing.TB) contract.Readiness {
	t.Helper()
	return Decode[contract.Readiness](t, test.Owner.Get(t, test.GetAppPath("/readiness")))
}

// GetApplication returns GET /apps/{id}/application as the owner. query is empty or starts with "?".
func (test AppTest) GetApplication(t testing.TB, query string) contract.Application {
	t.Helper()
	return Decode[contract.Application](t, test.Owner.Get(t, test.GetAppPath("/application"+query)))
}

// SendAnswer replaces the owner's own answer to question.
func (test AppTest) SendAnswer(t testing.TB, question contract.ApplicationQuestion, answer string) *Response {
	t.Helper()
	return test.Owner.Put(t, test.GetAppPath("/application/answers/"+string(question)), contract.ApplicationAnswerUpdate{Answer: answer})
}

// SendOutcome records Google's answer as the owner.
func (test AppTest) SendOutcome(t testing.TB, outcome contract.Outcome) *Response {
	t.Helper()
	return test.Owner.Put(t, test.GetAppPath("/outcome"), contract.OutcomeUpdate{Outcome: outcome})
}

// StartRound returns POST /apps/{id}/rounds as the owner.
func (test AppTest) StartRound(t testing.TB) contract.App {
	t.Helper()
	return Decode[contract.App](t, test.Owner.Post(t, test.GetAppPath("/rounds"), nil))
}

// SendRoundAcceptance accepts the new round as the tester.
func (test AppTest) SendRoundAcceptance(t testing.TB) *Response {
	t.Helper()
	return test.Tester.Post(t, "/assignments/"+test.ID.String()+"/next-round", nil)
}

// RecordConsoleCount stores the count that Play Console shows, as the owner.
func (test AppTest) RecordConsoleCount(t testing.TB, testerCount int) {
	t.Helper()
	test.Owner.Put(t, test.GetAppPath("/console-count"), contract.ConsoleCountUpdate{TesterCount: testerCount}).ExpectSuccess(t)
}

// SendFeature adds or renames a feature as the owner.
func (test AppTest) SendFeature(t testing.TB, featureID uuid.UUID, title string) *Response {
	t.Helper()
	return test.Owner.Put(t, test.GetAppPath("/test-plan/features/"+featureID.String()), contract.FeatureUpdate{Title: title})
}

// AddFeature adds a feature to the test plan and returns its id.
func (test AppTest) AddFeature(t testing.TB, title string) uuid.UUID {
	t.Helper()
	id := uuid.New()
	test.SendFeature(t, id, title).ExpectSuccess(t)
	return id
}

// GetTickPath returns /assignments/{id}/feature-ticks/{featureId}.
func (test AppTest) GetTickPath(featureID uuid.UUID) string {
	return "/assignments/" + test.ID.String() + "/feature-ticks/" + featureID.String()
}

// SendTick ticks a feature as the tester.
func (test AppTest) SendTick(t testing.TB, featureID uuid.UUID, note string) *Response {
	t.Helper()
	return test.Tester.Put(t, test.GetTickPath(featureID), contract.FeatureTickUpdate{Note: &note})
}

// GetGuidance returns the guidance of the assignment, or the zero value if it has none.
func (test AppTest) GetGuidance(t testing.TB) contract.TesterGuidance {
	t.Helper()
	if guidance := test.GetAssignment(t).Guidance; guidance != nil {
		return *guidance
	}
	return contract.TesterGuidance{}
}
