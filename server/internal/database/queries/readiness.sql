-- name: DeleteMemberReadinessData :exec
WITH own_apps AS (
    SELECT apps.id FROM apps WHERE apps.owner_id = @member_id
), deleted_features AS (
    DELETE FROM features WHERE features.app_id IN (SELECT own_apps.id FROM own_apps)
), deleted_releases AS (
    DELETE FROM releases WHERE releases.app_id IN (SELECT own_apps.id FROM own_apps)
), deleted_console_counts AS (
    DELETE FROM console_counts WHERE console_counts.app_id IN (SELECT own_apps.id FROM own_apps)
), deleted_applications AS (
    DELETE FROM applications WHERE applications.app_id IN (SELECT own_apps.id FROM own_apps)
)
UPDATE feature_ticks SET note = '' WHERE feature_ticks.tester_id = @member_id AND feature_ticks.note <> '';

-- name: GetRoundEvidence :one
-- No row unless owner_id owns the app. app_id defaults to the owner's newest app that is not archived.
-- Only answers and snapshot depend on round, which defaults to the current one.
SELECT
    sqlc.embed(apps),
    applications.answers,
    applications.snapshot,
    console_counts.console_tester_count,
    console_counts.own_tester_count,
    console_counts.recorded_at AS console_recorded_at,
    latest_release.version_code AS latest_version_code,
    (SELECT count(*) FROM features WHERE features.app_id = apps.id) AS feature_count,
    ARRAY(
        SELECT features.title FROM features
        WHERE features.app_id = apps.id AND NOT EXISTS (
            SELECT FROM feature_ticks
            WHERE feature_ticks.app_id = apps.id AND feature_ticks.feature_id = features.id
                AND feature_ticks.created_at >= coalesce(apps.previous_round_ended_at, apps.created_at)
        )
        ORDER BY features.sort_order
    )::text[] AS untried_features,
    (
        SELECT count(*) FROM feature_ticks
        WHERE feature_ticks.app_id = apps.id AND feature_ticks.note <> ''
            AND feature_ticks.created_at >= coalesce(apps.previous_round_ended_at, apps.created_at)
    ) AS note_count,
    -- One element per update, newest first.
    ARRAY(
        SELECT release_details.notes FROM release_details
        WHERE release_details.app_id = apps.id AND release_details.is_update
            AND release_details.first_seen_at >= coalesce(apps.previous_round_ended_at, apps.created_at)
        ORDER BY release_details.version_code DESC
    )::text[] AS update_notes
FROM apps
LEFT JOIN applications ON applications.app_id = apps.id AND applications.round = coalesce(sqlc.narg(round), apps.round)
LEFT JOIN console_counts ON console_counts.app_id = apps.id
LEFT JOIN releases AS latest_release ON latest_release.app_id = apps.id
    AND latest_release.version_code = (SELECT max(releases.version_code) FROM releases WHERE releases.app_id = apps.id)
WHERE apps.owner_id = @owner_id AND apps.id = coalesce(sqlc.narg(app_id)::uuid, (
    SELECT own_apps.id FROM apps AS own_apps
    WHERE own_apps.owner_id = @owner_id AND own_apps.status <> 'archived'
    ORDER BY own_apps.created_at DESC, own_apps.id DESC
    LIMIT 1
));

-- name: ListRoundReports :many
-- The valid bugs and feedback that are open, or were received or fixed since started_at. Like
-- ListAppBugReports, it omits what a tester filed after the owner blocked them.
SELECT
    type, title, status, fixed_version_code, fixed_at, received_at,
    (reporter_id IN (SELECT other_member_id FROM mutual_blocks WHERE member_id = @owner_id::uuid))::boolean AS is_blocked
FROM bug_reports
WHERE app_id = @app_id AND type <> 'session_failed' AND dispute_state IS DISTINCT FROM 'upheld'
    AND (status = 'open' OR greatest(received_at, fixed_at) >= @started_at::timestamptz)
    AND NOT EXISTS (
        SELECT FROM blocks
        WHERE blocks.blocker_id = @owner_id::uuid AND blocks.blocked_id = bug_reports.reporter_id
            AND blocks.created_at <= bug_reports.received_at
    )
ORDER BY created_at, id;

-- name: GetConsoleCount :one
SELECT * FROM console_counts WHERE app_id = $1;

-- name: UpsertConsoleCount :exec
INSERT INTO console_counts (app_id, console_tester_count, own_tester_count, recorded_at, recheck_requested_at)
VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (app_id) DO UPDATE SET
    console_tester_count = excluded.console_tester_count,
    own_tester_count = excluded.own_tester_count,
    recorded_at = excluded.recorded_at,
    recheck_requested_at = excluded.recheck_requested_at;

-- name: ListRoundTesters :many
-- Each tester of the given round once, with their latest assignment in one of states.
SELECT DISTINCT ON (assignments.tester_id) assignments.id, assignments.tester_id
FROM assignments
JOIN apps ON apps.id = assignments.app_id
WHERE assignments.app_id = @app_id AND assignments.round = @round AND assignments.state::text = ANY(@states::text[])
    AND assignments.tester_id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE member_id = apps.owner_id)
ORDER BY assignments.tester_id, assignments.created_at DESC;

-- name: SetAppOutcome :exec
-- An approval clears rejected_at, because no later round is a reapplication.
UPDATE apps
SET outcome = @outcome::round_outcome, outcome_at = @now::timestamptz,
    rejected_at = CASE WHEN @outcome::round_outcome = 'rejected' THEN @now::timestamptz END,
    is_previous_outcome_pending = false
WHERE id = @id;

-- name: RejectPreviousRound :exec
UPDATE apps SET rejected_at = @now::timestamptz, is_previous_outcome_pending = false WHERE id = @id;

-- name: StartAppRound :exec
WITH deleted_console_count AS (
    DELETE FROM console_counts WHERE app_id = @id
)
UPDATE apps
SET round = round + 1, status = 'recruiting', test_start_at = NULL,
    previous_round_ended_at = coalesce(outcome_at, @now::timestamptz), is_previous_outcome_pending = outcome IS NULL,
    outcome = NULL, outcome_at = NULL
WHERE apps.id = @id;

-- name: FindNextAssignmentID :one
SELECT later.id FROM assignments
JOIN assignments AS later ON later.app_id = assignments.app_id AND later.tester_id = assignments.tester_id
    AND later.round > assignments.round
WHERE assignments.id = $1
ORDER BY later.created_at DESC
LIMIT 1;

-- name: ListTesterGuidance :many
-- The ticks are those of the given day, which is the tester's today.
SELECT
    assignments.id,
    ARRAY(
        SELECT features.id FROM features WHERE features.app_id = assignments.app_id AND assignments.ended_at IS NULL ORDER BY sort_order
    )::uuid[] AS feature_ids,
    ARRAY(
        SELECT features.title FROM features WHERE features.app_id = assignments.app_id AND assignments.ended_at IS NULL ORDER BY sort_order
    )::text[] AS feature_titles,
    feature_ticks.feature_id AS ticked_feature_id,
    feature_ticks.note AS tick_note,
    latest_release.version_code AS latest_version_code,
    latest_release.notes AS latest_release_notes,
    low_console_count.recheck_requested_at,
    (assignments.state = 'completed' AND EXISTS (
        SELECT FROM assignments AS later
        WHERE later.app_id = assignments.app_id AND later.tester_id = assignments.tester_id AND later.round > assignments.round
    ))::boolean AS has_later_assignment,
    (assignments.state = 'completed' AND EXISTS (
        SELECT FROM round_offers WHERE round_offers.assignment_id = assignments.id
    ))::boolean AS is_round_offered,
    (assignments.state = 'completed' AND EXISTS (
        SELECT FROM apps WHERE apps.id = assignments.app_id AND apps.round = assignments.round + 1 AND apps.is_previous_outcome_pending
    ))::boolean AS is_outcome_pending
FROM assignments
LEFT JOIN feature_ticks ON feature_ticks.id = (
    SELECT tick.id FROM feature_ticks AS tick
    WHERE tick.tester_id = assignments.tester_id AND tick.app_id = assignments.app_id AND tick.day = @day
    ORDER BY tick.id DESC
    LIMIT 1
)
LEFT JOIN releases AS latest_release ON latest_release.app_id = assignments.app_id
    AND latest_release.version_code = (SELECT max(releases.version_code) FROM releases WHERE releases.app_id = assignments.app_id)
LEFT JOIN console_counts AS low_console_count ON low_console_count.app_id = assignments.app_id
    AND low_console_count.console_tester_count < low_console_count.own_tester_count
WHERE assignments.id = ANY(@assignment_ids::uuid[]);
