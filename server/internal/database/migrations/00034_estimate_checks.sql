-- +goose Up
-- The apps that completed before their estimated date to apply, until the owner is notified of that date.
CREATE TABLE estimate_checks (
    app_id uuid PRIMARY KEY REFERENCES apps,
    due_at timestamptz NOT NULL
);

CREATE INDEX estimate_checks_due_idx ON estimate_checks (due_at);

-- +goose Down
DROP TABLE estimate_checks;
