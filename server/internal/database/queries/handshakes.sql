-- name: GetHandshake :one
SELECT * FROM handshakes WHERE id = $1;

-- name: GetProposalBetweenApps :one
-- The row in the state proposed, in either direction. It may be past its expiry.
SELECT * FROM handshakes
WHERE state = 'proposed'
    AND least(from_app_id, to_app_id) = least(sqlc.arg(app_id)::uuid, sqlc.arg(other_app_id)::uuid)
    AND greatest(from_app_id, to_app_id) = greatest(sqlc.arg(app_id)::uuid, sqlc.arg(other_app_id)::uuid);

-- name: GetProposerHistory :one
SELECT
    count(*) FILTER (WHERE state = 'proposed' AND expires_at > @now) AS pending_proposal_count,
    count(*) FILTER (
        WHERE state = 'declined' AND to_app_id = @to_app_id AND answered_at > sqlc.arg(declined_after)::timestamptz
    ) > 0 AS is_recently_declined
FROM handshakes
WHERE from_member_id = @from_member_id;

-- name: ListAppOwnerIDs :many
SELECT owner_id FROM apps WHERE id = ANY(@ids::uuid[]);

-- name: InsertHandshake :exec
INSERT INTO handshakes (id, from_member_id, to_member_id, from_app_id, to_app_id, state, expires_at, created_at)
VALUES (@id, @from_member_id, @to_member_id, @from_app_id, @to_app_id, 'proposed', @expires_at, @created_at);

-- name: CloseProposal :execrows
UPDATE handshakes SET state = @state, answered_at = sqlc.arg(now)::timestamptz WHERE id = @id AND state = 'proposed';

-- name: ListAppProposals :many
SELECT * FROM handshakes
WHERE state = 'proposed' AND (from_app_id = @app_id OR to_app_id = @app_id)
ORDER BY id;

-- name: ListMemberProposals :many
SELECT * FROM handshakes
WHERE state = 'proposed' AND (from_member_id = @member_id OR to_member_id = @member_id)
ORDER BY id;

-- name: GetMemberHandshake :one
SELECT
    sqlc.embed(handshakes), sqlc.embed(member_summaries), sqlc.embed(own_app), sqlc.embed(partner_app),
    assignments.id AS assignment_id
FROM member_handshakes AS mine
JOIN handshakes ON handshakes.id = mine.id
JOIN member_summaries ON member_summaries.id = mine.partner_id
JOIN app_summaries AS own_app ON own_app.id = mine.own_app_id
JOIN app_summaries AS partner_app ON partner_app.id = mine.partner_app_id
LEFT JOIN assignments ON assignments.handshake_id = mine.id AND assignments.tester_id = mine.member_id
WHERE mine.id = sqlc.arg(id) AND mine.member_id = sqlc.arg(member_id)
    AND mine.partner_id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE mutual_blocks.member_id = sqlc.arg(member_id));

-- name: ListMemberHandshakes :many
-- An empty box selects every handshake.
SELECT
    sqlc.embed(handshakes), sqlc.embed(member_summaries), sqlc.embed(own_app), sqlc.embed(partner_app),
    assignments.id AS assignment_id
FROM member_handshakes AS mine
JOIN handshakes ON handshakes.id = mine.id
JOIN member_summaries ON member_summaries.id = mine.partner_id
JOIN app_summaries AS own_app ON own_app.id = mine.own_app_id
JOIN app_summaries AS partner_app ON partner_app.id = mine.partner_app_id
LEFT JOIN assignments ON assignments.handshake_id = mine.id AND assignments.tester_id = mine.member_id
WHERE mine.member_id = sqlc.arg(member_id)
    AND (mine.created_at, mine.id) < (sqlc.arg(before_created_at)::timestamptz, sqlc.arg(before_id)::uuid)
    AND sqlc.arg(box)::text IN ('', CASE
        WHEN mine.state <> 'proposed' OR mine.expires_at <= sqlc.arg(now)::timestamptz THEN 'past'
        WHEN mine.is_incoming THEN 'incoming'
        ELSE 'outgoing'
    END)
    AND mine.partner_id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE mutual_blocks.member_id = sqlc.arg(member_id))
ORDER BY mine.created_at DESC, mine.id DESC
LIMIT sqlc.arg(row_limit);

-- name: CountIncomingProposals :one
SELECT count(*) FROM handshakes
WHERE to_member_id = @member_id AND state = 'proposed' AND expires_at > @now
    AND from_member_id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE member_id = @member_id);

-- name: CountUsedSlots :one
SELECT (
    (SELECT count(*) FROM assignments WHERE app_id = @app_id AND ended_at IS NULL AND NOT external)
    + (
        SELECT count(*) FROM handshakes
        WHERE state = 'proposed' AND expires_at > @now AND (from_app_id = @app_id OR to_app_id = @app_id)
            AND handshakes.id <> @excluded_handshake_id
    )
)::integer;

-- name: HasLinkableAssignment :one
SELECT EXISTS (
    SELECT FROM assignments
    WHERE app_id = @app_id AND tester_id = @tester_id AND ended_at IS NULL AND handshake_id IS NULL
);

-- name: LinkAssignmentToHandshake :execrows
-- The tester now gets a test in return, so the assignment has a handshake's obligations.
UPDATE assignments SET handshake_id = @handshake_id, origin = 'handshake', external = false
WHERE app_id = @app_id AND tester_id = @tester_id AND ended_at IS NULL;

-- name: ListDueProposals :many
SELECT id, expires_at AS due_at FROM handshakes WHERE state = 'proposed' AND expires_at <= @now;
