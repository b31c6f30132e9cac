-- name: LockApps :many
SELECT * FROM apps WHERE id = ANY(@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: LockAssignments :exec
-- Each step reads the whole result of the one before, which fixes the order: members, apps,
-- assignments. The testers' own apps are included because they hold a copy of the activity score.
WITH locked_testers AS (
    SELECT members.id FROM members
    WHERE members.id = ANY(ARRAY(SELECT tester_id FROM assignments WHERE assignments.id = ANY(@ids::uuid[])))
    ORDER BY members.id FOR NO KEY UPDATE
), locked_apps AS (
    SELECT apps.id FROM apps
    WHERE apps.id = ANY(ARRAY(
        SELECT app_id FROM assignments WHERE assignments.id = ANY(@ids::uuid[])
        UNION ALL
        SELECT own.id FROM apps AS own
        WHERE own.owner_id = ANY(ARRAY(SELECT locked_testers.id FROM locked_testers)) AND own.status <> 'archived'
    ))
    ORDER BY apps.id FOR NO KEY UPDATE
)
SELECT FROM assignments
WHERE assignments.id = ANY(@ids::uuid[]) AND (SELECT count(*) FROM locked_apps) > 0
ORDER BY assignments.id FOR NO KEY UPDATE;

-- name: LockOpenAppAssignments :many
SELECT id FROM assignments WHERE app_id = $1 AND ended_at IS NULL ORDER BY id FOR NO KEY UPDATE;

-- name: LockOwnApps :many
SELECT id FROM apps WHERE owner_id = $1 ORDER BY id FOR NO KEY UPDATE;

-- name: GetPartnerLockSet :one
-- The member and their apps' testers; the apps of those, and the apps that the member tests or has a proposal with.
WITH involved AS (
    SELECT sqlc.arg(member_id)::uuid AS id
    UNION
    SELECT assignments.tester_id FROM apps JOIN assignments ON assignments.app_id = apps.id
    WHERE apps.owner_id = sqlc.arg(member_id)::uuid AND assignments.ended_at IS NULL
)
SELECT
    ARRAY(SELECT involved.id FROM involved)::uuid[] AS member_ids,
    ARRAY(
        SELECT apps.id FROM involved JOIN apps ON apps.owner_id = involved.id
        UNION
        SELECT tested.app_id FROM assignments AS tested
        WHERE tested.tester_id = sqlc.arg(member_id)::uuid AND (tested.ended_at IS NULL OR tested.drop_reason = 'tester_suspended')
        UNION
        SELECT pending.partner_app_id FROM member_handshakes AS pending
        WHERE pending.member_id = sqlc.arg(member_id)::uuid AND pending.state = 'proposed'
    )::uuid[] AS app_ids;

-- name: GetAppLockSet :one
-- The app's testers; the app, the apps of those testers, and the apps that it has a proposal with.
WITH testers AS (
    SELECT assignments.tester_id AS id FROM assignments
    WHERE assignments.app_id = sqlc.arg(app_id)::uuid AND assignments.ended_at IS NULL
)
SELECT
    ARRAY(SELECT testers.id FROM testers)::uuid[] AS member_ids,
    ARRAY(
        SELECT sqlc.arg(app_id)::uuid
        UNION ALL
        SELECT apps.id FROM testers JOIN apps ON apps.owner_id = testers.id WHERE apps.status <> 'archived'
        UNION ALL
        SELECT pending.partner_app_id FROM member_handshakes AS pending
        WHERE pending.own_app_id = sqlc.arg(app_id)::uuid AND pending.state = 'proposed'
    )::uuid[] AS app_ids;
