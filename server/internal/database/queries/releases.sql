-- name: RecordRelease :exec
INSERT INTO releases (app_id, version_code, first_seen_at) VALUES ($1, $2, $3)
ON CONFLICT (app_id, version_code) DO UPDATE SET first_seen_at = least(releases.first_seen_at, excluded.first_seen_at);

-- name: UpdateReleaseNotes :execrows
UPDATE releases SET notes = $3 WHERE app_id = $1 AND version_code = $2;

-- name: ListReleasePage :many
SELECT
    release_details.*,
    (
        SELECT count(DISTINCT tester_id) FROM assignments
        WHERE assignments.app_id = release_details.app_id AND assignments.version_code = release_details.version_code
            AND assignments.round = @round AND assignments.state <> 'dropped'
    ) AS tester_count,
    (
        SELECT count(*) FROM bug_reports
        WHERE bug_reports.app_id = release_details.app_id AND bug_reports.fixed_version_code = release_details.version_code
    ) AS fix_count
FROM release_details
WHERE release_details.app_id = @app_id AND release_details.version_code <= @max_version_code
ORDER BY release_details.version_code DESC
LIMIT @row_limit;
