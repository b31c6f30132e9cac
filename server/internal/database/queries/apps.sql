-- name: GetApp :one
SELECT * FROM apps WHERE id = $1;

-- name: GetAppByClientID :one
SELECT * FROM apps WHERE owner_id = @owner_id AND client_id = @client_id;

-- name: GetAppIDByPackageID :one
SELECT id FROM apps WHERE package_id = $1 AND status <> 'archived';

-- name: CountLiveApps :one
SELECT count(*) FROM apps WHERE owner_id = $1 AND status IN ('recruiting', 'testing');

-- name: AppHasAssignment :one
SELECT EXISTS (SELECT FROM assignments WHERE app_id = $1);

-- name: LockPackageID :exec
-- Serializes the requests that claim one package id, until the transaction ends.
SELECT pg_advisory_xact_lock(hashtextextended('package_id:' || sqlc.arg(package_id)::text, 0));

-- name: InsertApp :one
INSERT INTO apps (
    id, owner_id, client_id, name, package_id, icon_key, description, group_confirmed, status,
    owner_activity_score, owner_last_active_at, created_at
) VALUES (
    @id, @owner_id, @client_id, @name, @package_id, @icon_key, @description, true, 'recruiting',
    @owner_activity_score, @now, @now
)
RETURNING *;

-- name: UpdateAppFields :exec
-- A null argument keeps the stored value.
UPDATE apps
SET name = coalesce(sqlc.narg(name), name),
    package_id = coalesce(sqlc.narg(package_id), package_id),
    description = coalesce(sqlc.narg(description), description),
    completed_setup_steps = coalesce(sqlc.narg(completed_setup_steps)::text[], completed_setup_steps)
WHERE id = @id;

-- name: UpdateAppIcon :exec
UPDATE apps SET icon_key = @icon_key WHERE id = @id;

-- name: UpdateAppRequirements :exec
UPDATE apps
SET countries = @countries, min_api_level = @min_api_level, price = @price, access_notes = @access_notes
WHERE id = @id;

-- name: MarkAppArchived :exec
UPDATE apps SET status = 'archived', boosted_until = NULL WHERE id = $1;

-- name: ListOpenTesterIDs :many
SELECT tester_id FROM assignments WHERE app_id = $1 AND ended_at IS NULL;
