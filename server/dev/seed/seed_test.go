package seed_test

import (
	"testing"

	"dozen/server/dev/seed"
	"dozen/server/internal/apitest"
	"dozen/server/internal/clock/clocktest"
	"dozen/server/internal/wiring"
)

func newSeededServer(t *testing.T) (*apitest.Server, *seed.Seeder, *clocktest.Clock) {
	t.Helper()
	clock := clocktest.NewFrozen(apitest.StartTime)
	server := apitest.NewServer(t, func(dependencies *wiring.Dependencies) { dependencies.Clock = clock })
	seeder := seed.NewSeeder(server.Services, server.Pool, clock)
	if err := seeder.SeedDatabase(t.Context()); err != nil {
		t.Fatal(err)
	}
	return server, seeder, clock
}

func TestSeedHasAssignmentsInEveryState(t *testing.T) {
	t.Parallel()

	server, _, _ := newSeededServer(t)

	states := apitest.QueryValue[[]string](t, server, "SELECT array_agg(DISTINCT state)::text[] FROM assignments")
	apitest.ExpectEqual(t, "states", []string{"pending_optin", "active", "flagged", "dropped", "completed"}, states)
}

func TestKeepTestingLogsSessionsForEveryoneButTheMainMember(t *testing.T) {
	t.Parallel()
	server, seeder, clock := newSeededServer(t)
	clock.Advance(apitest.Day)

	if err := seeder.KeepTesting(t.Context()); err != nil {
		t.Fatal(err)
	}

	dueTesterNames := apitest.QueryValue[[]string](t, server, `
		SELECT array_agg(DISTINCT tester_display_name) FROM assignment_details
		WHERE state = 'active' AND last_session_at < $1`, clock.Now())
	apitest.ExpectEqual(t, "testers with a due Session", []string{"Sam"}, dueTesterNames)
}
