-- +goose Up
CREATE VIEW app_summaries AS SELECT id, name, package_id, icon_key, status, price FROM apps;

-- +goose Down
DROP VIEW app_summaries;
