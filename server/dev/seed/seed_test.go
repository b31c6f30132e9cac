package seed_test

import (
	"testing"

	"github.com/google/uuid"

	"dozen/server/dev/seed"
	"dozen/server/internal/apitest"
	"dozen/server/internal/clock/clocktest"
	"dozen/server/internal/exchange"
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

func TestSeedHasAnAppOnTrackOneAtRiskAndOneRejected(t *testing.T) {
	t.Parallel()
	server, _, _ := newSeededServer(t)

	for appName, expected := range map[string]exchange.Outlook{
		"Tide Notes": exchange.OutlookOnTrack, "Pantry Pal": exchange.OutlookAtRisk, "Sleep Sketch": exchange.OutlookRejected,
	} {
		ids := apitest.QueryValue[[]uuid.UUID](t, server, "SELECT ARRAY[owner_id, id] FROM apps WHERE name = $1", appName)
		view, err := server.Services.Exchange.GetApp(t.Context(), ids[0], ids[1])
		if err != nil {
			t.Fatal(err)
		}
		apitest.ExpectEqual(t, "outlook of "+appName, expected, view.Estimate.Outlook)
	}
}
