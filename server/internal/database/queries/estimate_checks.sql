-- name: ScheduleEstimateCheck :exec
INSERT INTO estimate_checks (app_id, due_at) VALUES (@app_id, @due_at)
ON CONFLICT (app_id) DO UPDATE SET due_at = excluded.due_at;

-- name: ListDueEstimateChecks :many
SELECT app_id AS id, due_at FROM estimate_checks WHERE due_at <= @now;

-- name: DeleteDueEstimateCheck :execrows
DELETE FROM estimate_checks WHERE app_id = @app_id AND due_at <= @now;
