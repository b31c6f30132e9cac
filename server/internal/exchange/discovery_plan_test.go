package exchange_test

import (
	"context"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"dozen/server/internal/clock"
	"dozen/server/internal/database/databasetest"
	"dozen/server/internal/exchange"
	"dozen/server/internal/pagination"
)

// insertAppsSQL makes the tables large enough for the planner's choice to matter.
// A lower app number has a higher score, and every fourth app is full.
const insertAppsSQL = `
INSERT INTO members (id, email, activity_score, last_active_at, created_at)
SELECT md5('member' || number)::uuid, number || '@example.com', (20000 - number) / 100, now(), now()
FROM generate_series(1, 20000) AS number;

INSERT INTO apps (
    id, owner_id, name, package_id, group_confirmed, status, tester_count, is_at_capacity,
    owner_activity_score, owner_last_active_at, created_at
)
SELECT gen_random_uuid(), md5('member' || number)::uuid, 'App ' || number, 'com.example.app' || number, true,
    'recruiting', number % 16, number % 4 = 0, (20000 - number) / 100, now(), now() - number * interval '1 minute'
FROM generate_series(1, 4000) AS number;

ANALYZE members, apps, app_search_texts`

// statementRecorder is a pgx.QueryTracer for a pool that one goroutine uses.
type statementRecorder struct{ statements []pgx.TraceQueryStartData }

func (r *statementRecorder) TraceQueryStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceQueryStartData) context.Context {
	r.statements = append(r.statements, data)
	return ctx
}

func (r *statementRecorder) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

// explainGenericPlan returns the plan that the pool uses for statement, whatever its arguments.
func explainGenericPlan(t *testing.T, pool *pgxpool.Pool, statement pgx.TraceQueryStartData) string {
	t.Helper()
	connection, err := pool.Acquire(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	defer connection.Release()
	arguments := strings.Join(slices.Repeat([]string{"NULL"}, len(statement.Args)), ", ")
	script := "PREPARE explained AS " + statement.SQL + "; EXPLAIN (FORMAT YAML) EXECUTE explained(" + arguments + "); DEALLOCATE explained"
	results, err := connection.Conn().PgConn().Exec(t.Context(), script).ReadAll()
	if err != nil {
		t.Fatal(err)
	}
	return string(results[1].Rows[0][0])
}

func TestDiscoveryWithManyApps(t *testing.T) {
	t.Parallel()
	recorder := &statementRecorder{}
	pool := databasetest.NewTracedPool(t, recorder)
	if _, err := pool.Exec(t.Context(), insertAppsSQL); err != nil {
		t.Fatal(err)
	}
	service := exchange.NewService(pool, clock.System{})
	// search returns the first page, and the plan of the last statement that it needed.
	search := func(t *testing.T, term string) ([]exchange.AppListing, string) {
		t.Helper()
		page, err := service.ListApps(t.Context(), uuid.New(), exchange.DiscoveryFilter{Query: term}, pagination.Request{})
		if err != nil {
			t.Fatal(err)
		}
		return page.Items, explainGenericPlan(t, pool, recorder.statements[len(recorder.statements)-1])
	}

	t.Run("the list reads its index in order", func(t *testing.T) {
		_, plan := search(t, "")
		expectOrderedIndexScan(t, plan, "apps_discovery_idx")
	})
	t.Run("a common term reads an index in order", func(t *testing.T) {
		_, plan := search(t, "example")
		expectOrderedIndexScan(t, plan, "apps_search_order_idx")
	})
	t.Run("a rare term reads the trigram index", func(t *testing.T) {
		if _, plan := search(t, "app3999"); !strings.Contains(plan, "app_search_texts_trigram_idx") {
			t.Errorf("expected the plan to read app_search_texts_trigram_idx:\n%s", plan)
		}
	})
	t.Run("a rare term is found beyond the leading apps", func(t *testing.T) {
		if listings, _ := search(t, "app3999"); len(listings) != 1 || listings[0].App.Name != "App 3999" {
			t.Errorf("expected only App 3999, actual %v", listings)
		}
	})
}

func expectOrderedIndexScan(t *testing.T, plan, indexName string) {
	t.Helper()
	if !strings.Contains(plan, indexName) || strings.Contains(plan, "Sort") {
		t.Errorf("expected the plan to read %s without a sort:\n%s", indexName, plan)
	}
}
