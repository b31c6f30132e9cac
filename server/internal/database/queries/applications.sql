-- name: GetApplication :one
SELECT * FROM applications WHERE app_id = $1 AND round = $2;

-- name: UpsertApplication :exec
INSERT INTO applications (app_id, round, answers, snapshot) VALUES ($1, $2, $3, $4)
ON CONFLICT (app_id, round) DO UPDATE SET answers = excluded.answers, snapshot = excluded.snapshot;

-- name: ListSnapshotsOfReportedApps :many
-- The rounds whose snapshot may quote a report of reporter_id, with the titles of those reports.
SELECT applications.app_id, applications.round, array_agg(bug_reports.title)::text[] AS report_titles
FROM bug_reports
JOIN applications ON applications.app_id = bug_reports.app_id AND applications.snapshot IS NOT NULL
WHERE bug_reports.reporter_id = $1
GROUP BY applications.app_id, applications.round
ORDER BY applications.app_id, applications.round;
