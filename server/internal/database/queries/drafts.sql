-- name: GetDraft :one
SELECT * FROM drafts WHERE member_id = $1;

-- name: UpsertDraft :one
-- A draft that follows a closed one can have its own reminder.
INSERT INTO drafts (member_id, fields, last_step, updated_at)
VALUES (@member_id, @fields, @last_step, @updated_at)
ON CONFLICT (member_id) DO UPDATE
SET fields = excluded.fields,
    last_step = excluded.last_step,
    updated_at = excluded.updated_at,
    reminder_sent = drafts.reminder_sent AND drafts.fields IS NOT NULL
RETURNING *;

-- name: MarkDraftReminderSent :execrows
UPDATE drafts SET reminder_sent = true
WHERE member_id = @member_id AND fields IS NOT NULL AND NOT reminder_sent AND updated_at <= @updated_until;

-- name: ListUnremindedDrafts :many
SELECT member_id, updated_at FROM drafts WHERE fields IS NOT NULL AND NOT reminder_sent AND updated_at <= @updated_until;
