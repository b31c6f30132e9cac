-- +goose Up
CREATE INDEX assignments_flagged_idx ON assignments (tester_id) WHERE state = 'flagged' AND ended_at IS NULL;

-- +goose Down
DROP INDEX assignments_flagged_idx;
