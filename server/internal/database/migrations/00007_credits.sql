-- +goose Up
CREATE TYPE credit_reason AS ENUM (
    'test_day', 'completion', 'purchase', 'drop_penalty', 'spend', 'penalty_refund', 'purchase_refund'
);

-- Append-only. members.credits always equals the sum of a member's deltas.
CREATE TABLE credit_transactions (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members,
    delta integer NOT NULL CHECK (delta <> 0),
    reason credit_reason NOT NULL,
    app_id uuid REFERENCES apps,
    assignment_id uuid REFERENCES assignments,
    created_at timestamptz NOT NULL
);

CREATE INDEX credit_transactions_member_idx ON credit_transactions (member_id, created_at, id);

-- +goose Down
DROP TABLE credit_transactions;
DROP TYPE credit_reason;
