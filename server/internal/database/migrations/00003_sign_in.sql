-- +goose Up
-- These tables hold keyed hashes only: no email address, IP address or code.

-- The latest code sent to an address.
CREATE TABLE email_codes (
    address_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- One sliding window per limit and subject, such as the codes sent to one address.
CREATE TABLE sign_in_counters (
    key_hash bytea PRIMARY KEY,
    event_times timestamptz[] NOT NULL DEFAULT '{}',
    expires_at timestamptz NOT NULL
);

-- Addresses of members who deleted their account while suspended. A new member with one starts suspended.
CREATE TABLE suspended_addresses (address_hash bytea PRIMARY KEY);

-- +goose Down
DROP TABLE suspended_addresses, sign_in_counters, email_codes;
