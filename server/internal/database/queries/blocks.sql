-- name: InsertBlock :exec
INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: DeleteBlock :execrows
DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2;

-- name: HasBlocked :one
SELECT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2);

-- name: HasBlockBetween :one
SELECT EXISTS (SELECT FROM mutual_blocks WHERE member_id = @member_id::uuid AND other_member_id = @other_member_id::uuid);

-- name: ListBlocks :many
SELECT members.id, members.display_name, blocks.created_at
FROM blocks
JOIN members ON members.id = blocks.blocked_id
WHERE blocks.blocker_id = @blocker_id
    AND (blocks.created_at, blocks.blocked_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY blocks.created_at DESC, blocks.blocked_id DESC
LIMIT @fetch_limit;
