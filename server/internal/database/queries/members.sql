-- name: GetMember :one
SELECT * FROM members WHERE id = $1;

-- name: LockMembers :many
SELECT * FROM members WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;
