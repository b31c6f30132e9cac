-- name: RecountApp :one
WITH counts AS (
    SELECT
        count(DISTINCT tester_id) FILTER (
            WHERE state = 'active'
                OR state = 'completed' AND assignments.round = (SELECT apps.round FROM apps WHERE apps.id = @id)
        ) AS tester_count,
        count(*) FILTER (WHERE ended_at IS NULL) AS open_count,
        count(*) FILTER (WHERE ended_at IS NULL AND NOT external) + (
            SELECT count(*) FROM handshakes
            WHERE (from_app_id = @id OR to_app_id = @id) AND handshakes.state = 'proposed' AND expires_at > @now
        ) AS committed_count
    FROM assignments WHERE app_id = @id
)
UPDATE apps
SET tester_count = counts.tester_count,
    open_assignment_count = counts.open_count,
    is_at_capacity = counts.committed_count >= @capacity::integer
FROM counts, apps AS previous
WHERE apps.id = @id AND previous.id = apps.id
RETURNING apps.owner_id, apps.status, apps.tester_count, previous.tester_count AS previous_tester_count;

-- name: StartAppTest :exec
UPDATE apps SET status = 'testing', test_start_at = @now::timestamptz WHERE id = @id;

-- name: CompleteAppTest :one
UPDATE apps SET status = 'completed'
WHERE id = @id AND status = 'testing' AND test_start_at <= @started_by::timestamptz
RETURNING *;

-- name: ListAppsTestingSince :many
SELECT id, test_start_at::timestamptz AS test_start_at FROM apps
WHERE status = 'testing' AND test_start_at <= @started_by::timestamptz;
