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
