-- name: GetThread :one
SELECT
    sqlc.embed(apps),
    sqlc.embed(member_summaries),
    (
        counterparts.status = 'deleted' OR EXISTS (
            SELECT FROM mutual_blocks
            WHERE mutual_blocks.member_id = assignments.tester_id AND mutual_blocks.other_member_id = apps.owner_id
        )
    )::boolean AS is_closed
FROM assignments
JOIN apps ON apps.id = assignments.app_id
JOIN members AS counterparts
    ON counterparts.id = CASE WHEN assignments.tester_id = @viewer_id THEN apps.owner_id ELSE assignments.tester_id END
JOIN member_summaries ON member_summaries.id = counterparts.id
WHERE assignments.id = @assignment_id AND (assignments.tester_id = @viewer_id OR apps.owner_id = @viewer_id);

-- name: ListMessages :many
SELECT sqlc.embed(messages), bug_reports.title AS report_title
FROM messages
LEFT JOIN bug_reports ON bug_reports.id = messages.report_id
WHERE messages.assignment_id = @assignment_id
    AND (messages.created_at, messages.id) < (@before_time::timestamptz, @before_id::uuid)
    AND (sqlc.narg(report_id)::uuid IS NULL OR messages.report_id = sqlc.narg(report_id))
ORDER BY messages.created_at DESC, messages.id DESC
LIMIT @fetch_limit;

-- name: FindMessage :one
SELECT sqlc.embed(messages), bug_reports.title AS report_title
FROM messages
LEFT JOIN bug_reports ON bug_reports.id = messages.report_id
WHERE messages.sender_id = $1 AND messages.client_id = $2;

-- name: IsReportOfAssignment :one
SELECT EXISTS (SELECT FROM bug_reports WHERE id = @report_id AND assignment_id = @assignment_id);

-- name: InsertMessage :exec
INSERT INTO messages (id, assignment_id, sender_id, client_id, report_id, text, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: HasUnreadMessageFromSender :one
SELECT EXISTS (SELECT FROM messages WHERE assignment_id = $1 AND sender_id = $2 AND NOT is_read);

-- name: MarkMessagesRead :execrows
UPDATE messages SET is_read = true
FROM messages AS last_message
WHERE last_message.id = @last_message_id AND last_message.assignment_id = @assignment_id
    AND messages.assignment_id = @assignment_id AND messages.sender_id <> @reader_id AND NOT messages.is_read
    AND (messages.created_at, messages.id) <= (last_message.created_at, last_message.id)
    AND (sqlc.narg(report_id)::uuid IS NULL OR messages.report_id = sqlc.narg(report_id));
