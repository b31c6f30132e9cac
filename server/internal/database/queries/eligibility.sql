-- name: GetTesterHistory :one
SELECT
    EXISTS (
        SELECT FROM mutual_blocks WHERE member_id = @tester_id::uuid AND other_member_id = @owner_id::uuid
    ) AS is_blocked,
    count(*) FILTER (WHERE ended_at IS NULL) AS open_assignment_count,
    count(*) FILTER (WHERE app_id = @app_id::uuid AND ended_at IS NULL) > 0 AS is_testing,
    count(*) FILTER (WHERE app_id = @app_id::uuid AND is_penalized) > 0 AS has_penalized_drop
FROM assignments
WHERE tester_id = @tester_id::uuid;
