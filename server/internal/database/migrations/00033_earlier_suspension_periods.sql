-- +goose Up
-- The audit log holds the suspensions that began before apps.owner_suspension_periods existed.
WITH status_changes AS (
    SELECT member_id, type, created_at, lead(created_at) OVER (PARTITION BY member_id ORDER BY created_at, id) AS next_change_at
    FROM moderation_actions
    WHERE type IN ('suspend', 'unsuspend')
), suspensions AS (
    SELECT member_id, range_agg(tstzrange(created_at, next_change_at)) AS periods
    FROM status_changes
    WHERE type = 'suspend'
    GROUP BY member_id
)
UPDATE apps SET owner_suspension_periods = suspensions.periods
FROM suspensions
WHERE apps.owner_id = suspensions.member_id;

-- +goose Down
-- The periods are also valid in the previous version.
