-- name: ListReplacementCandidates :many
-- Reads members_offer_order_idx until enough members are eligible.
SELECT members.id, members.activity_score FROM members
WHERE members.status = 'active' AND NOT members.is_skipped_for_offers AND members.id <> @owner_id
    AND is_compatible(members.country, members.android_api_level, @countries::text[], sqlc.narg(min_api_level)::integer)
    AND members.id <> ALL (array(
        SELECT tester_id FROM assignments WHERE assignments.app_id = @app_id AND (is_penalized OR assignments.round = @round)
        UNION ALL
        SELECT offers.member_id FROM replacement_offers AS offers
        WHERE offers.app_id = @app_id AND offers.state IN ('pending', 'declined')
        UNION ALL
        SELECT other_member_id FROM mutual_blocks WHERE mutual_blocks.member_id = @owner_id
    ))
    AND can_receive_offers(
        members, @seen_after::timestamptz, @penalized_after::timestamptz,
        @max_pending_offers::integer, @max_open_assignments::integer
    )
ORDER BY -members.activity_score, members.id
LIMIT @row_limit;

-- name: SkipMembersForOffers :exec
-- Marks those ranked above the given member who cannot receive offers, if at least min_member_count
-- members are marked afterwards. Locked members are left to a later search.
WITH unavailable AS (
    SELECT passed.id FROM members AS passed
    WHERE passed.status = 'active' AND NOT passed.is_skipped_for_offers
        AND (-passed.activity_score, passed.id) < (-sqlc.arg(last_score)::integer, @last_id::uuid)
        AND passed.id <> ALL(@candidate_ids::uuid[])
        AND NOT can_receive_offers(
            passed, @seen_after::timestamptz, @penalized_after::timestamptz,
            @max_pending_offers::integer, @max_open_assignments::integer
        )
), marked AS (
    SELECT unavailable.id FROM unavailable
    UNION ALL
    SELECT skipped.id FROM members AS skipped WHERE skipped.status = 'active' AND skipped.is_skipped_for_offers
    LIMIT @min_member_count::integer
)
UPDATE members SET is_skipped_for_offers = true
WHERE members.id = ANY(array(
    SELECT unlocked.id FROM members AS unlocked
    WHERE (SELECT count(*) FROM marked) >= @min_member_count::integer
        AND unlocked.id = ANY(array(SELECT unavailable.id FROM unavailable))
    FOR NO KEY UPDATE SKIP LOCKED
));

-- name: RestoreMembersForOffers :exec
UPDATE members SET is_skipped_for_offers = false
WHERE members.id = ANY(array(
    SELECT skipped.id FROM members AS skipped
    WHERE skipped.status = 'active' AND skipped.is_skipped_for_offers
        AND can_receive_offers(
            skipped, @seen_after::timestamptz, @penalized_after::timestamptz,
            @max_pending_offers::integer, @max_open_assignments::integer
        )
    FOR NO KEY UPDATE SKIP LOCKED
));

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
