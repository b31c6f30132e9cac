-- name: ListReplacementCandidates :many
-- Reads members in rank order until enough are eligible.
SELECT members.id FROM members
WHERE members.status = 'active' AND members.id <> @owner_id
    AND members.replacement_offers_enabled
    AND members.terms_accepted_at IS NOT NULL
    AND members.last_active_at > @seen_after::timestamptz
    AND is_compatible(members.country, members.android_api_level, @countries::text[], sqlc.narg(min_api_level)::integer)
    AND (
        SELECT count(*) < @max_pending_offers::integer AND count(*) FILTER (WHERE offers.app_id = @app_id) = 0
        FROM replacement_offers AS offers
        WHERE offers.member_id = members.id AND offers.state = 'pending'
    )
    AND (
        SELECT
            count(*) FILTER (WHERE ended_at IS NULL) < @max_open_assignments::integer
            AND count(*) FILTER (
                WHERE assignments.state = 'flagged'
                    OR is_penalized AND ended_at > @penalized_after::timestamptz
                    OR assignments.app_id = @app_id AND (is_penalized OR assignments.round = @round)
            ) = 0
            -- Not external-only.
            AND (NOT coalesce(bool_and(external), false) OR EXISTS (SELECT FROM apps WHERE apps.owner_id = members.id))
        FROM assignments WHERE assignments.tester_id = members.id
    )
    AND members.id <> ALL (array(
        SELECT offers.member_id FROM replacement_offers AS offers
        WHERE offers.app_id = @app_id AND offers.state = 'declined'
        UNION ALL
        SELECT other_member_id FROM mutual_blocks WHERE mutual_blocks.member_id = @owner_id
    ))
ORDER BY members.activity_score DESC, members.id
LIMIT @row_limit;

-- name: CountRequestOffers :one
SELECT count(*) FROM replacement_offers WHERE request_id = $1 AND state IN ('pending', 'declined');

-- name: InsertReplacementOffer :exec
INSERT INTO replacement_offers (id, request_id, app_id, member_id, state, created_at)
VALUES (@id, @request_id, @app_id, @member_id, 'pending', @created_at);

-- name: GetReplacementOffer :one
SELECT sqlc.embed(offers), apps.owner_id FROM replacement_offers AS offers
JOIN apps ON apps.id = offers.app_id
WHERE offers.id = @id AND offers.member_id = @member_id;

-- name: AnswerReplacementOffer :exec
UPDATE replacement_offers SET state = @state WHERE id = @id AND state = 'pending';

-- name: WithdrawRequestOffers :many
UPDATE replacement_offers SET state = 'withdrawn'
WHERE request_id = ANY(@request_ids::uuid[]) AND state = 'pending'
RETURNING member_id;

-- name: WithdrawStaleOffers :many
-- Withdraws an app's offers to members who can no longer accept them.
UPDATE replacement_offers AS offers SET state = 'withdrawn'
FROM replacement_requests AS requests, members, apps
WHERE requests.app_id = @app_id AND requests.state = 'open' AND offers.request_id = requests.id
    AND offers.state = 'pending' AND members.id = offers.member_id AND apps.id = offers.app_id
    AND (
        members.status <> 'active' OR NOT members.replacement_offers_enabled OR apps.is_owner_suspended
        OR EXISTS (
            SELECT FROM mutual_blocks
            WHERE mutual_blocks.member_id = members.id AND other_member_id = apps.owner_id
        )
        OR EXISTS (
            SELECT FROM assignments
            WHERE assignments.app_id = apps.id AND tester_id = members.id AND assignments.ended_at IS NULL
        )
    )
RETURNING offers.member_id;

-- name: ListReplacementOfferPage :many
SELECT offers.id, offers.created_at, sqlc.embed(apps), sqlc.embed(member_summaries)
FROM replacement_offers AS offers
JOIN apps ON apps.id = offers.app_id
JOIN member_summaries ON member_summaries.id = apps.owner_id
WHERE offers.member_id = @member_id AND offers.state = 'pending' AND NOT apps.is_owner_suspended
    AND NOT EXISTS (
        SELECT FROM mutual_blocks WHERE mutual_blocks.member_id = @member_id AND other_member_id = apps.owner_id
    )
    AND (offers.created_at, offers.id) < (@created_at::timestamptz, @id::uuid)
ORDER BY offers.created_at DESC, offers.id DESC
LIMIT @row_limit;
