-- +goose Up
-- What a list shows of an app, and what Discovery filters and sorts by.
CREATE VIEW listed_apps AS
SELECT id, owner_id, name, package_id, icon_key, description, group_confirmed, status, test_start_at, boosted_until, price,
    tester_count, is_at_capacity, owner_activity_score, owner_last_active_at, is_owner_suspended, created_at
FROM apps;

-- +goose Down
DROP VIEW listed_apps;
