-- name: RecountApp :one
-- Returns the app as it is stored, and its current counts.
SELECT sqlc.embed(apps), counts.tester_count, counts.open_assignment_count, (counts.committed_count + (
    SELECT count(*) FROM handshakes
    WHERE (from_app_id = apps.id OR to_app_id = apps.id) AND handshakes.state = 'proposed' AND expires_at > @now
))::integer AS used_slot_count
FROM apps, LATERAL (
    SELECT
        (count(DISTINCT tester_id) FILTER (
            WHERE state = 'active' OR state = 'completed' AND assignments.round = apps.round
        ))::integer AS tester_count,
        (count(*) FILTER (WHERE ended_at IS NULL))::integer AS open_assignment_count,
        count(*) FILTER (WHERE ended_at IS NULL AND NOT external) AS committed_count
    FROM assignments WHERE app_id = apps.id
) AS counts
WHERE apps.id = @id;

-- name: SetAppCounts :exec
UPDATE apps
SET tester_count = @tester_count, open_assignment_count = @open_assignment_count, is_at_capacity = @is_at_capacity
WHERE id = @id;

-- name: StartAppTest :one
UPDATE apps SET status = 'testing', test_start_at = @now::timestamptz WHERE id = @id RETURNING *;

-- name: CompleteAppTest :one
UPDATE apps SET status = 'completed'
WHERE id = @id AND status = 'testing' AND test_start_at <= @started_by::timestamptz
RETURNING *;

-- name: ListAppsTestingSince :many
SELECT id, test_start_at::timestamptz AS test_start_at FROM apps
WHERE status = 'testing' AND test_start_at <= @started_by::timestamptz;
