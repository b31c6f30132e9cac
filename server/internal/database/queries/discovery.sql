-- name: ListDiscoveryApps :many
-- Reads apps_discovery_idx in order.
SELECT sqlc.embed(listed), sqlc.embed(member_summaries)
FROM listed_apps AS listed
JOIN member_summaries ON member_summaries.id = listed.owner_id
WHERE listed.status IN ('recruiting', 'testing') AND NOT listed.is_owner_suspended AND NOT listed.is_at_capacity
    AND (listed.boosted_until IS NULL, -listed.owner_activity_score, listed.tester_count, listed.created_at, listed.id) > (
        sqlc.arg(after_is_unboosted)::boolean, sqlc.arg(after_negated_score)::integer,
        sqlc.arg(after_tester_count)::integer, sqlc.arg(after_created_at)::timestamptz, sqlc.arg(after_id)::uuid
    )
    AND (NOT sqlc.arg(needs_testers)::boolean OR listed.tester_count < sqlc.arg(required_tester_count)::integer)
    AND listed.owner_last_active_at > sqlc.arg(seen_after)
    AND listed.owner_id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE member_id = sqlc.arg(viewer_id))
ORDER BY listed.boosted_until IS NULL, -listed.owner_activity_score, listed.tester_count, listed.created_at, listed.id
LIMIT sqlc.arg(row_limit);

-- name: SearchLeadingApps :many
-- Searches only the next 300 apps of apps_search_order_idx, which fill a page for a common term.
-- That number is a literal so that the generic plan is costed with it.
-- Without MATERIALIZED, that plan would convert the term again for each row.
WITH term AS MATERIALIZED (SELECT lower(sqlc.arg(term)::text) AS lowercase)
SELECT sqlc.embed(listed), sqlc.embed(member_summaries)
FROM (
    SELECT ranked.id, ranked.name, ranked.package_id, ranked.boosted_until IS NULL AS is_unboosted,
        -ranked.owner_activity_score AS negated_score, ranked.tester_count, ranked.created_at
    FROM apps AS ranked
    WHERE ranked.status IN ('recruiting', 'testing') AND NOT ranked.is_owner_suspended
        AND (ranked.boosted_until IS NULL, -ranked.owner_activity_score, ranked.tester_count, ranked.created_at, ranked.id) > (
            sqlc.arg(after_is_unboosted)::boolean, sqlc.arg(after_negated_score)::integer,
            sqlc.arg(after_tester_count)::integer, sqlc.arg(after_created_at)::timestamptz, sqlc.arg(after_id)::uuid
        )
    ORDER BY ranked.boosted_until IS NULL, -ranked.owner_activity_score, ranked.tester_count, ranked.created_at, ranked.id
    LIMIT 300
) AS next_apps
JOIN listed_apps AS listed ON listed.id = next_apps.id
JOIN member_summaries ON member_summaries.id = listed.owner_id
WHERE strpos(get_app_search_text(next_apps.name, next_apps.package_id), (SELECT lowercase FROM term)) > 0
    AND (NOT sqlc.arg(needs_testers)::boolean OR listed.tester_count < sqlc.arg(required_tester_count)::integer)
    AND listed.owner_id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE member_id = sqlc.arg(viewer_id))
ORDER BY next_apps.is_unboosted, next_apps.negated_score, next_apps.tester_count, next_apps.created_at, next_apps.id
LIMIT sqlc.arg(row_limit);

-- name: SearchAllApps :many
-- Sorts every match of the trigram index, which is fast for a rare term.
WITH term AS MATERIALIZED (
    SELECT lower(sqlc.arg(term)::text) AS lowercase, sqlc.arg(term)::text ~ '[[:alnum:]]{3}' AS has_trigram
)
SELECT sqlc.embed(listed), sqlc.embed(member_summaries)
FROM listed_apps AS listed
JOIN member_summaries ON member_summaries.id = listed.owner_id
WHERE listed.id = ANY(ARRAY(
    SELECT matched.app_id
    FROM (
        SELECT * FROM app_search_texts
        WHERE (SELECT has_trigram FROM term)
            AND search_text LIKE (SELECT '%' || regexp_replace(lowercase, '[\\%_]', '\\\&', 'g') || '%' FROM term)
        UNION ALL
        -- Without a trigram, reading the table is ten times faster than reading the whole index.
        SELECT * FROM app_search_texts
        WHERE NOT (SELECT has_trigram FROM term) AND strpos(search_text, (SELECT lowercase FROM term)) > 0
    ) AS matched
    WHERE (matched.is_unboosted, matched.negated_score, matched.tester_count, matched.created_at, matched.app_id) > (
            sqlc.arg(after_is_unboosted)::boolean, sqlc.arg(after_negated_score)::integer,
            sqlc.arg(after_tester_count)::integer, sqlc.arg(after_created_at)::timestamptz, sqlc.arg(after_id)::uuid
        )
        AND (NOT sqlc.arg(needs_testers)::boolean OR matched.tester_count < sqlc.arg(required_tester_count)::integer)
        AND matched.owner_id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE member_id = sqlc.arg(viewer_id))
    ORDER BY matched.is_unboosted, matched.negated_score, matched.tester_count, matched.created_at, matched.app_id
    LIMIT sqlc.arg(row_limit)
))
ORDER BY listed.boosted_until IS NULL, -listed.owner_activity_score, listed.tester_count, listed.created_at, listed.id;

-- name: SubscribeToNextAppIfAlone :exec
-- Subscribes the member unless Discovery shows them another member's app.
INSERT INTO next_app_subscriptions (member_id)
SELECT sqlc.arg(member_id)::uuid
WHERE NOT EXISTS (
    SELECT FROM apps
    WHERE status IN ('recruiting', 'testing') AND NOT is_owner_suspended AND NOT is_at_capacity
        AND owner_last_active_at > sqlc.arg(seen_after)
        AND owner_id <> sqlc.arg(member_id)::uuid
        AND owner_id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE mutual_blocks.member_id = sqlc.arg(member_id)::uuid)
)
ON CONFLICT DO NOTHING;

-- name: TakeNextAppSubscribers :many
-- Ends and returns the subscriptions of the members who can see the apps of owner_id.
DELETE FROM next_app_subscriptions
USING members
WHERE members.id = next_app_subscriptions.member_id
    AND members.status = 'active'
    AND members.id <> sqlc.arg(owner_id)
    AND members.id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE mutual_blocks.member_id = sqlc.arg(owner_id))
RETURNING next_app_subscriptions.member_id;
