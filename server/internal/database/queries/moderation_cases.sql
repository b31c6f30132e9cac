-- name: UpsertCase :one
-- A repeat of an open case returns that case's id.
INSERT INTO moderation_cases (
    id, kind, reporter_id, accused_id, subject_type, subject_id, app_id, category, note, excerpt, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
ON CONFLICT (subject_id, kind, reporter_id) WHERE action_id IS NULL
DO UPDATE SET category = excluded.category, note = coalesce(nullif(excluded.note, ''), moderation_cases.note)
RETURNING id;

-- name: CountOtherOpenAbuseCases :one
SELECT count(*) FROM moderation_cases
WHERE reporter_id = @reporter_id AND subject_id <> @subject_id AND kind = 'abuse' AND action_id IS NULL;

-- name: HasDecidedCase :one
SELECT EXISTS (
    SELECT FROM moderation_cases WHERE reporter_id = $1 AND subject_id = $2 AND kind = $3 AND action_id IS NOT NULL
);

-- name: GetMessageWithParties :one
SELECT messages.sender_id, messages.text, assignments.app_id, assignments.tester_id, apps.owner_id
FROM messages
JOIN assignments ON assignments.id = messages.assignment_id
JOIN apps ON apps.id = assignments.app_id
WHERE messages.id = $1;

-- name: GetCase :one
SELECT * FROM moderation_case_details WHERE id = $1;

-- name: ListOpenCases :many
SELECT * FROM moderation_case_details
WHERE action_id IS NULL AND reporter_id <> @moderator_id AND accused_id <> @moderator_id
    AND coalesce(kind = sqlc.narg(kind), true)
    AND (created_at, id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY created_at, id
LIMIT @fetch_limit;

-- name: CloseCase :exec
UPDATE moderation_cases SET action_id = @action_id::uuid WHERE id = @id;

-- name: CloseSubjectCases :exec
UPDATE moderation_cases SET action_id = @action_id::uuid
WHERE subject_id = @subject_id AND kind::text = ANY(@kinds::text[]) AND action_id IS NULL;

-- name: SetDisputeState :exec
UPDATE bug_reports SET dispute_state = @dispute_state::dispute_state WHERE id = @id;

-- name: DeleteBugReport :exec
DELETE FROM bug_reports WHERE id = $1;

-- name: DeleteMessage :one
DELETE FROM messages WHERE id = $1 RETURNING assignment_id;

-- name: ClearAppContent :exec
UPDATE apps SET description = '', icon_key = NULL WHERE id = $1;

-- name: SetDisplayName :exec
UPDATE members SET display_name = $2 WHERE id = $1;
