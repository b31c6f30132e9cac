-- name: GetAppForViewer :one
-- No row if the app is hidden from the viewer.
SELECT
    sqlc.embed(apps),
    sqlc.embed(member_summaries),
    sqlc.embed(members),
    open_assignment.id AS assignment_id,
    proposal.id AS handshake_id,
    EXISTS (SELECT FROM assignments WHERE assignments.app_id = apps.id) AS has_assignment
FROM apps
JOIN member_summaries ON member_summaries.id = apps.owner_id
JOIN members ON members.id = @viewer_id
LEFT JOIN assignments AS open_assignment
    ON open_assignment.app_id = apps.id AND open_assignment.tester_id = members.id AND open_assignment.ended_at IS NULL
LEFT JOIN handshakes AS proposal
    ON proposal.state = 'proposed' AND proposal.expires_at > @now
    AND (
        (proposal.to_app_id = apps.id AND proposal.from_member_id = members.id)
        OR (proposal.from_app_id = apps.id AND proposal.to_member_id = members.id)
    )
WHERE apps.id = @app_id
    AND apps.name <> ''
    AND NOT apps.is_owner_suspended
    AND apps.owner_id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE member_id = @viewer_id)
ORDER BY proposal.created_at DESC
LIMIT 1;

-- name: ListCountedTesters :many
-- The members in an app's tester count, in the order that they joined.
SELECT member_summaries.*
FROM (
    SELECT tester_id, min(joined_at) AS joined_at
    FROM assignments
    WHERE app_id = @app_id AND (state = 'active' OR (state = 'completed' AND round = @round))
    GROUP BY tester_id
) AS testers
JOIN member_summaries ON member_summaries.id = testers.tester_id
WHERE member_summaries.id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE member_id = @viewer_id)
ORDER BY testers.joined_at, member_summaries.id
LIMIT @row_limit;

-- name: GetMemberProfile :one
-- No row if the member is hidden from the viewer.
SELECT
    sqlc.embed(member_summaries),
    members.activity_score,
    members.created_at,
    (SELECT count(*) FROM assignments WHERE tester_id = members.id AND ended_at IS NULL) AS open_assignment_count
FROM members
JOIN member_summaries ON member_summaries.id = members.id
WHERE members.id = @member_id
    AND members.status = 'active'
    AND members.id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE mutual_blocks.member_id = @viewer_id);

-- name: ListLiveAppsByOwner :many
SELECT * FROM apps WHERE owner_id = $1 AND status IN ('recruiting', 'testing') ORDER BY created_at, id;
