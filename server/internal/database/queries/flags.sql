-- name: InsertFlag :exec
INSERT INTO flags (id, assignment_id, reason, detected_at, drop_at, created_at)
VALUES (@id, @assignment_id, @reason, @detected_at, @drop_at, @created_at);

-- name: GetFlag :one
SELECT * FROM flags WHERE id = $1;

-- name: MarkFlagResolved :exec
UPDATE flags SET resolved = true WHERE id = $1;

-- name: SetFlagDropTime :exec
UPDATE flags SET drop_at = @drop_at WHERE id = @id;
