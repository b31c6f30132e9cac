-- name: GetProfile :one
SELECT
    sqlc.embed(members),
    coalesce(score_ranks.rank, 1)::integer AS rank,
    (
        NOT EXISTS (SELECT FROM apps WHERE apps.owner_id = members.id)
        AND coalesce((SELECT bool_and(external) FROM assignments WHERE tester_id = members.id), false)
    )::boolean AS is_external_only,
    (
        SELECT count(*) FROM notifications WHERE notifications.member_id = members.id AND read_at IS NULL
    ) AS unread_notification_count
FROM members
LEFT JOIN score_ranks USING (activity_score)
WHERE members.id = $1;

-- name: UpdateProfile :exec
UPDATE members SET
    display_name = coalesce(sqlc.narg(display_name), display_name),
    tester_email = coalesce(sqlc.narg(tester_email), tester_email),
    time_zone = coalesce(sqlc.narg(time_zone), time_zone),
    country = coalesce(sqlc.narg(country), country),
    android_api_level = coalesce(sqlc.narg(android_api_level), android_api_level),
    terms_accepted_at = CASE sqlc.narg(terms_accepted)::boolean
        WHEN true THEN coalesce(terms_accepted_at, @now::timestamptz)
        WHEN false THEN NULL
        ELSE terms_accepted_at
    END,
    install_check_consent = coalesce(sqlc.narg(install_check_consent), install_check_consent),
    group_joined = coalesce(sqlc.narg(group_joined), group_joined),
    replacement_offers_enabled = coalesce(sqlc.narg(replacement_offers_enabled), replacement_offers_enabled)
WHERE id = @id;
