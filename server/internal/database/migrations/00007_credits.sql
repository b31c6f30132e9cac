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

-- One row per purchase token that was credited or refunded, kept so that it is never credited again.
CREATE TABLE purchases (
    token_hash bytea PRIMARY KEY,
    -- Null once the member is deleted, and for a token that was refunded before it was credited.
    member_id uuid REFERENCES members,
    credits integer NOT NULL,
    is_refunded boolean NOT NULL DEFAULT false
);

CREATE INDEX purchases_member_idx ON purchases (member_id);

-- A receipt that a job verifies again. This is the only place that holds a token in clear.
CREATE TABLE unsettled_purchases (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members,
    token_hash bytea NOT NULL,
    token text NOT NULL,
    -- True while the store reports a pending payment, false while the store has not answered.
    is_pending boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (member_id, token_hash)
);

-- +goose Down
DROP TABLE unsettled_purchases, purchases, credit_transactions;
DROP TYPE credit_reason;
