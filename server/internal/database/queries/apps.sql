-- name: GetApp :one
SELECT * FROM apps WHERE id = $1;
