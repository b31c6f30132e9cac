-- name: GetApplication :one
SELECT * FROM applications WHERE app_id = $1 AND round = $2;

-- name: UpsertApplication :exec
INSERT INTO applications (app_id, round, answers, snapshot) VALUES ($1, $2, $3, $4)
ON CONFLICT (app_id, round) DO UPDATE SET answers = excluded.answers, snapshot = excluded.snapshot;
