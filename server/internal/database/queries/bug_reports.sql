-- name: FindBugReportID :one
SELECT id FROM bug_reports WHERE reporter_id = $1 AND client_id = $2;

-- name: InsertBugReport :exec
INSERT INTO bug_reports (
    id, reporter_id, client_id, assignment_id, app_id, round, type, title, steps,
    device_model, android_version, version_code, day, created_at, received_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15);

-- name: InsertBugReportImage :exec
INSERT INTO bug_report_images (report_id, image_index, image_key, thumbnail_key, width, height)
VALUES ($1, $2, $3, $4, $5, $6);

-- name: GetBugReport :one
SELECT sqlc.embed(bug_reports), sqlc.embed(apps), sqlc.embed(member_summaries)
FROM bug_reports
JOIN apps ON apps.id = bug_reports.app_id
JOIN member_summaries ON member_summaries.id = bug_reports.reporter_id
WHERE bug_reports.id = $1;

-- name: ListAppBugReports :many
-- Omits what a tester filed after the owner blocked them.
SELECT sqlc.embed(bug_reports), sqlc.embed(apps), sqlc.embed(member_summaries)
FROM bug_reports
JOIN apps ON apps.id = bug_reports.app_id
JOIN member_summaries ON member_summaries.id = bug_reports.reporter_id
WHERE bug_reports.app_id = @app_id AND apps.owner_id = @owner_id
    AND (bug_reports.created_at, bug_reports.id) < (@before_time::timestamptz, @before_id::uuid)
    AND coalesce(bug_reports.type = sqlc.narg(type), true)
    AND coalesce(bug_reports.status = sqlc.narg(status), true)
    AND NOT (@unread_only::boolean AND bug_reports.is_read_by_owner)
    AND NOT EXISTS (
        SELECT FROM blocks
        WHERE blocks.blocker_id = apps.owner_id AND blocks.blocked_id = bug_reports.reporter_id
            AND blocks.created_at <= bug_reports.received_at
    )
ORDER BY bug_reports.created_at DESC, bug_reports.id DESC
LIMIT @fetch_limit;

-- name: ListOwnBugReports :many
SELECT sqlc.embed(bug_reports), sqlc.embed(apps), sqlc.embed(member_summaries)
FROM bug_reports
JOIN apps ON apps.id = bug_reports.app_id
JOIN member_summaries ON member_summaries.id = bug_reports.reporter_id
WHERE bug_reports.reporter_id = @reporter_id
    AND (bug_reports.created_at, bug_reports.id) < (@before_time::timestamptz, @before_id::uuid)
    AND coalesce(bug_reports.assignment_id = sqlc.narg(assignment_id), true)
    AND coalesce(bug_reports.status = sqlc.narg(status), true)
ORDER BY bug_reports.created_at DESC, bug_reports.id DESC
LIMIT @fetch_limit;

-- name: ListBugReportImages :many
SELECT * FROM bug_report_images WHERE report_id = ANY(@report_ids::uuid[]) ORDER BY report_id, image_index;

-- name: ListBugReportProgress :many
SELECT
    bug_reports.id,
    -- A tester who rejoined the app has several assignments on it.
    EXISTS (
        SELECT FROM assignments
        WHERE assignments.tester_id = bug_reports.reporter_id AND assignments.app_id = bug_reports.app_id
            AND assignments.version_code >= bug_reports.fixed_version_code
    ) AS is_fix_installed,
    EXISTS (
        SELECT FROM apps JOIN mutual_blocks ON mutual_blocks.other_member_id = apps.owner_id
        WHERE apps.id = bug_reports.app_id AND mutual_blocks.member_id = bug_reports.reporter_id
    ) AS is_blocked,
    (
        SELECT count(*) FROM messages
        WHERE messages.report_id = bug_reports.id AND messages.sender_id <> @viewer_id AND NOT messages.is_read
    ) AS unread_message_count
FROM bug_reports
WHERE bug_reports.id = ANY(@report_ids::uuid[]);

-- name: GetBugReportImage :one
SELECT bug_report_images.image_key, bug_report_images.thumbnail_key, bug_reports.reporter_id, apps.owner_id
FROM bug_report_images
JOIN bug_reports ON bug_reports.id = bug_report_images.report_id
JOIN apps ON apps.id = bug_reports.app_id
WHERE bug_report_images.report_id = $1 AND bug_report_images.image_index = $2;

-- name: LockBugReport :one
SELECT sqlc.embed(bug_reports), apps.owner_id
FROM bug_reports
JOIN apps ON apps.id = bug_reports.app_id
WHERE bug_reports.id = $1
FOR NO KEY UPDATE OF bug_reports;

-- name: MarkBugReportRead :exec
UPDATE bug_reports SET is_read_by_owner = true WHERE id = $1;

-- name: UpdateBugReportStatus :exec
UPDATE bug_reports
SET status = $2, fixed_version_code = $3, fix_note = $4, fixed_at = $5, retest_requested_at = $6,
    reopened_at = $7, is_read_by_owner = $8
WHERE id = $1;

-- name: ClaimDueRetests :many
UPDATE bug_reports SET retest_requested_at = @now::timestamptz
WHERE bug_reports.reporter_id = @tester_id AND bug_reports.app_id = @app_id
    AND bug_reports.status = 'fixed' AND bug_reports.retest_requested_at IS NULL
    AND EXISTS (
        SELECT FROM assignments
        WHERE assignments.tester_id = bug_reports.reporter_id AND assignments.app_id = bug_reports.app_id
            AND assignments.version_code >= bug_reports.fixed_version_code
    )
    AND NOT EXISTS (
        SELECT FROM apps JOIN mutual_blocks ON mutual_blocks.other_member_id = apps.owner_id
        WHERE apps.id = bug_reports.app_id AND mutual_blocks.member_id = bug_reports.reporter_id
    )
RETURNING bug_reports.id;
