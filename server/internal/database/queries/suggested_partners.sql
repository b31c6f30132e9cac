-- name: GetOwnAppCommitments :one
SELECT
    sqlc.embed(apps),
    sqlc.embed(members),
    (SELECT count(*) FROM assignments WHERE tester_id = members.id AND ended_at IS NULL) AS open_assignment_count,
    (
        SELECT count(*) FROM handshakes
        WHERE from_member_id = members.id AND state = 'proposed' AND handshakes.expires_at > sqlc.arg(now)
    ) AS pending_proposal_count
FROM apps
JOIN members ON members.id = apps.owner_id
WHERE apps.id = sqlc.arg(app_id) AND apps.owner_id = sqlc.arg(owner_id);

-- name: ListPartnerApps :many
-- Reads at most 1,000 apps of apps_owner_seen_idx and orders the first 50 possible partners among
-- them, so that the cost does not grow with the exchange. Those numbers are literals so that the
-- generic plan is costed with them.
SELECT sqlc.embed(apps), sqlc.embed(member_summaries)
FROM (
    SELECT DISTINCT ON (recent.owner_id) recent.id
    FROM (
        SELECT other.id, other.owner_id, other.open_assignment_count
        FROM (
            SELECT lacking.id, lacking.owner_id, lacking.open_assignment_count, lacking.owner_last_active_at,
                lacking.countries, lacking.min_api_level
            FROM apps AS lacking
            WHERE lacking.status IN ('recruiting', 'testing') AND NOT lacking.is_owner_suspended AND NOT lacking.is_at_capacity
                AND lacking.open_assignment_count < sqlc.arg(target_tester_count)::integer
            ORDER BY lacking.owner_last_active_at DESC
            LIMIT 1000
        ) AS other
        JOIN members AS partner ON partner.id = other.owner_id
        WHERE other.owner_last_active_at > sqlc.arg(seen_after)::timestamptz
            AND other.owner_id <> sqlc.arg(owner_id)::uuid
            AND is_compatible(sqlc.narg(owner_country)::text, sqlc.narg(owner_api_level)::integer, other.countries, other.min_api_level)
            AND is_compatible(partner.country, partner.android_api_level, sqlc.arg(app_countries)::text[], sqlc.narg(app_min_api_level)::integer)
            AND other.owner_id NOT IN (
                SELECT other_member_id FROM mutual_blocks WHERE mutual_blocks.member_id = sqlc.arg(owner_id)
                UNION ALL
                SELECT theirs.tester_id FROM assignments AS theirs
                WHERE theirs.app_id = sqlc.arg(app_id)
                    AND (theirs.is_penalized OR (theirs.ended_at IS NULL AND theirs.handshake_id IS NOT NULL))
                UNION ALL
                SELECT pending.partner_id FROM member_handshakes AS pending
                WHERE pending.member_id = sqlc.arg(owner_id) AND pending.state = 'proposed' AND pending.expires_at > sqlc.arg(now)::timestamptz
            )
            AND other.id NOT IN (
                SELECT mine.app_id FROM assignments AS mine
                WHERE mine.tester_id = sqlc.arg(owner_id) AND (mine.is_penalized OR mine.ended_at IS NULL)
                UNION ALL
                SELECT declined.to_app_id FROM handshakes AS declined
                WHERE declined.from_member_id = sqlc.arg(owner_id) AND declined.state = 'declined'
                    AND declined.answered_at > sqlc.arg(declined_after)::timestamptz
            )
        ORDER BY other.owner_last_active_at DESC
        LIMIT 50
    ) AS recent
    ORDER BY recent.owner_id, recent.open_assignment_count, recent.id
) AS candidates
JOIN apps ON apps.id = candidates.id
JOIN member_summaries ON member_summaries.id = apps.owner_id
WHERE (SELECT count(*) FROM assignments WHERE assignments.tester_id = apps.owner_id AND assignments.ended_at IS NULL)
    < sqlc.arg(max_open_assignments)::integer
ORDER BY
    apps.owner_last_active_at > sqlc.arg(responsive_after)::timestamptz DESC,
    coalesce(
        member_summaries.completed_test_count::float8 / nullif(member_summaries.ended_test_count, 0),
        sqlc.arg(new_member_completion_rate)::float8
    ) DESC,
    (
        SELECT count(*) FROM handshakes
        WHERE handshakes.state = 'proposed' AND (handshakes.from_app_id = apps.id OR handshakes.to_app_id = apps.id)
    ),
    apps.id
LIMIT sqlc.arg(row_limit);
