package database_test

import (
	"fmt"
	"io/fs"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"

	"dozen/server/internal/database"
	"dozen/server/internal/database/databasetest"
)

// upgradeDatabase runs insertSQL on the schema of version, and then applies every later migration.
func upgradeDatabase(t *testing.T, version int64, insertSQL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Open(t.Context(), databasetest.NewUnmigratedURL(t))
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(pool.Close)
	files, err := fs.Sub(database.MigrationFiles, database.MigrationDirectory)
	if err != nil {
		t.Fatal(err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(pool), files)
	if err != nil {
		t.Fatal(err)
	}
	defer provider.Close()
	if _, err := provider.UpTo(t.Context(), version); err != nil {
		t.Fatal(err)
	}
	if _, err := pool.Exec(t.Context(), insertSQL); err != nil {
		t.Fatal(err)
	}
	if err := database.Migrate(t.Context(), pool); err != nil {
		t.Fatal(err)
	}
	return pool
}

// expectTexts compares the only column of query with expected.
func expectTexts(t *testing.T, pool *pgxpool.Pool, query string, expected ...string) {
	t.Helper()
	rows, err := pool.Query(t.Context(), query)
	if err != nil {
		t.Fatal(err)
	}
	actual, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		t.Fatal(err)
	}
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("%s (-expected +actual):\n%s", query, difference)
	}
}

const insertVersion20AppsSQL = `
INSERT INTO members (id, email, last_active_at, created_at) VALUES (gen_random_uuid(), 'mara@example.com', now(), now());

INSERT INTO apps (
    id, owner_id, name, package_id, group_confirmed, status, is_owner_suspended, owner_activity_score, owner_last_active_at, created_at
)
SELECT gen_random_uuid(), members.id, name, 'com.example.' || name, true, app_status::app_status, is_suspended, score, now(), now()
FROM members, (VALUES
    ('second', 'recruiting', false, 1), ('first', 'testing', false, 2), ('archived', 'archived', false, 3), ('suspended', 'testing', true, 4)
) AS stored (name, app_status, is_suspended, score)`

func TestUpgradeKeepsLiveAppsSearchableInOrder(t *testing.T) {
	t.Parallel()

	pool := upgradeDatabase(t, 20, insertVersion20AppsSQL)

	expectTexts(t, pool, "SELECT search_text FROM app_search_texts ORDER BY negated_score",
		"first\ncom.example.first", "second\ncom.example.second")
}

// insertVersion20ActionsSQL takes a VALUES list of the action types and dates about the owner of insertVersion20AppsSQL.
const insertVersion20ActionsSQL = insertVersion20AppsSQL + `;

INSERT INTO moderation_actions (id, moderator_id, type, member_id, reason, created_at)
SELECT gen_random_uuid(), members.id, action_type::moderation_action_type, members.id, 'Spam.', action_date::timestamptz
FROM members, (VALUES %s) AS stored (action_type, action_date)`

const selectSuspensionPeriodsSQL = "SELECT DISTINCT coalesce(owner_suspension_periods::text, 'NULL') FROM apps"

func TestUpgradeKeepsARunningSuspensionOpen(t *testing.T) {
	t.Parallel()

	pool := upgradeDatabase(t, 20, fmt.Sprintf(insertVersion20ActionsSQL, "('suspend', '2026-03-01'), ('remove_content', '2026-03-02')"))

	expectTexts(t, pool, selectSuspensionPeriodsSQL, `{["2026-03-01 00:00:00+00",)}`)
}

func TestUpgradeRestoresEachLiftedSuspension(t *testing.T) {
	t.Parallel()

	pool := upgradeDatabase(t, 20, fmt.Sprintf(insertVersion20ActionsSQL,
		"('suspend', '2026-03-01'), ('unsuspend', '2026-03-02'), ('suspend', '2026-03-05'), ('unsuspend', '2026-03-06')"))

	expectTexts(t, pool, selectSuspensionPeriodsSQL,
		`{["2026-03-01 00:00:00+00","2026-03-02 00:00:00+00"),["2026-03-05 00:00:00+00","2026-03-06 00:00:00+00")}`)
}

func TestUpgradeOffersARunningRoundToThePreviousRoundsTesters(t *testing.T) {
	t.Parallel()

	pool := upgradeDatabase(t, 20, insertVersion20AppsSQL+`;

UPDATE apps SET round = 2;

WITH tester AS (
    INSERT INTO members (id, email, last_active_at, created_at) VALUES (gen_random_uuid(), 'theo@example.com', now(), now()) RETURNING id
)
INSERT INTO assignments (id, app_id, tester_id, origin, external, round, state, opt_in_deadline_at, joined_at, ended_at, created_at)
SELECT gen_random_uuid(), apps.id, tester.id, 'invite', true, 1, 'completed', now(), now(), now(), now() FROM apps, tester`)

	expectTexts(t, pool, "SELECT apps.name FROM round_offers JOIN apps ON apps.id = round_offers.app_id ORDER BY apps.name", "first", "second")
}
