-- name: GetAppInvite :one
SELECT * FROM live_invites WHERE app_id = @app_id AND expires_at > @now;

-- name: GetInvitePreview :one
SELECT sqlc.embed(apps), members.display_name AS owner_name, live_invites.expires_at
FROM live_invites
JOIN apps ON apps.id = live_invites.app_id
JOIN members ON members.id = apps.owner_id
WHERE live_invites.token = @token AND live_invites.expires_at > @now;

-- name: GetInvitee :one
SELECT
    sqlc.embed(members),
    open_assignment.id AS assignment_id,
    EXISTS (
        SELECT FROM assignments
        WHERE assignments.tester_id = members.id AND assignments.app_id = @app_id AND assignments.state = 'dropped'
            AND (assignments.handshake_id IS NOT NULL OR (assignments.is_penalized AND NOT assignments.external))
    ) AS is_barred_from_rejoining,
    (
        SELECT count(*) FROM assignments
        WHERE assignments.app_id = @app_id AND assignments.external AND assignments.ended_at IS NULL
    ) AS external_tester_count
FROM members
LEFT JOIN assignments AS open_assignment
    ON open_assignment.app_id = @app_id AND open_assignment.tester_id = members.id AND open_assignment.ended_at IS NULL
WHERE members.id = @member_id;

-- name: InsertInvite :exec
INSERT INTO invites (token, app_id, expires_at) VALUES (@token, @app_id, @expires_at);

-- name: DeleteAppInvite :exec
DELETE FROM invites WHERE app_id = $1;

-- name: InsertInviteUse :exec
INSERT INTO invite_uses (token, member_id) VALUES (@token, @member_id) ON CONFLICT DO NOTHING;
