-- name: SetModeratorRole :execrows
UPDATE members SET is_moderator = @is_moderator WHERE email = @email::text;

-- name: ListModeratorIDs :many
SELECT id FROM members WHERE is_moderator AND status = 'active';

-- name: CountQueue :one
SELECT
    (
        SELECT count(*) FROM (
            SELECT FROM moderation_cases AS cases
            WHERE cases.action_id IS NULL AND cases.reporter_id <> @moderator_id AND cases.accused_id <> @moderator_id
            LIMIT @max_count::integer
        ) AS counted_cases
    ) AS case_count,
    (
        SELECT count(*) FROM (
            SELECT FROM unresolved_flags AS flags
            WHERE flags.tester_id <> @moderator_id AND flags.owner_id <> @moderator_id
            LIMIT @max_count::integer
        ) AS counted_flags
    ) AS flag_count;

-- name: ListFlagGroups :many
-- One row per flagged tester, at the position of their oldest flag.
WITH matching AS NOT MATERIALIZED (
    SELECT * FROM unresolved_flags AS flags
    WHERE flags.tester_id <> @moderator_id AND flags.owner_id <> @moderator_id
        AND flags.reason = coalesce(sqlc.narg(reason), flags.reason)
)
SELECT
    oldest.id, oldest.created_at, sqlc.embed(member_summaries),
    array(
        SELECT own.assignment_id FROM matching AS own WHERE own.tester_id = oldest.tester_id ORDER BY own.created_at, own.id
    )::uuid[] AS assignment_ids
FROM matching AS oldest
JOIN member_summaries ON member_summaries.id = oldest.tester_id
WHERE (oldest.created_at, oldest.id) > (@after_time::timestamptz, @after_id::uuid)
    AND NOT EXISTS (
        SELECT FROM matching AS earlier
        WHERE earlier.tester_id = oldest.tester_id AND (earlier.created_at, earlier.id) < (oldest.created_at, oldest.id)
    )
ORDER BY oldest.created_at, oldest.id
LIMIT @fetch_limit;

-- name: ListAutomaticDrops :many
SELECT * FROM assignment_details
WHERE drop_reason IN ('uninstalled', 'inactive', 'opt_in_deadline')
    AND tester_id <> @moderator_id AND owner_id <> @moderator_id
    AND tester_display_name <> '' AND app_status <> 'archived'
    AND (ended_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY ended_at DESC, id DESC
LIMIT @fetch_limit;

-- name: ListSuspendedMembers :many
SELECT id, display_name, suspension_reason FROM members
WHERE status = 'suspended' AND (display_name, id) > (@after_name::text, @after_id::uuid)
ORDER BY display_name, id
LIMIT @fetch_limit;

-- name: GetMemberForReview :one
SELECT sqlc.embed(member_summaries), members.status, members.suspension_reason, members.created_at
FROM members
JOIN member_summaries ON member_summaries.id = members.id
WHERE members.id = $1 AND members.status <> 'deleted';

-- name: SetMemberStatus :exec
UPDATE members SET status = $2, suspension_reason = $3 WHERE id = $1;

-- name: WithdrawMemberOffers :many
UPDATE replacement_offers AS offers SET state = 'withdrawn'
FROM apps
WHERE offers.member_id = $1 AND offers.state = 'pending' AND apps.id = offers.app_id
RETURNING apps.owner_id;

-- name: InsertModerationAction :exec
INSERT INTO moderation_actions (id, moderator_id, type, member_id, app_id, reason, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: GetModerationAction :one
SELECT * FROM moderation_action_details WHERE id = $1;

-- name: ListModerationActions :many
SELECT * FROM moderation_action_details
WHERE (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @fetch_limit;
