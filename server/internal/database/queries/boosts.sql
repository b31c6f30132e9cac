-- name: InsertBoost :execrows
INSERT INTO boosts (member_id, id, app_id, created_at)
VALUES (@member_id, @id, @app_id, @created_at)
ON CONFLICT DO NOTHING;

-- name: UpdateBoostEnd :exec
UPDATE apps SET boosted_until = @boosted_until WHERE id = @id;

-- name: ClearEndedBoost :exec
UPDATE apps SET boosted_until = NULL WHERE id = @id AND boosted_until <= sqlc.arg(now)::timestamptz;

-- name: ListDueBoosts :many
SELECT id, boosted_until::timestamptz AS due_at FROM apps WHERE boosted_until <= sqlc.arg(now)::timestamptz;
