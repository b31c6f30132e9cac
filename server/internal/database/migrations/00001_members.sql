-- +goose Up
CREATE TYPE member_status AS ENUM ('active', 'suspended', 'deleted');

-- A deleted member keeps a row without name or addresses, so that other members' history survives.
CREATE TABLE members (
    id uuid PRIMARY KEY,
    email text UNIQUE CHECK (email = lower(email)),
    google_subject text UNIQUE,
    display_name text NOT NULL DEFAULT '',
    tester_email text NOT NULL DEFAULT '',
    status member_status NOT NULL DEFAULT 'active',
    suspension_reason text,
    is_moderator boolean NOT NULL DEFAULT false,
    time_zone text NOT NULL DEFAULT 'UTC',
    country text,
    android_api_level integer,
    terms_accepted_at timestamptz,
    install_check_consent boolean NOT NULL DEFAULT false,
    group_joined boolean NOT NULL DEFAULT false,
    replacement_offers_enabled boolean NOT NULL DEFAULT true,
    credits integer NOT NULL DEFAULT 0 CHECK (credits >= 0),
    activity_score integer NOT NULL DEFAULT 0,
    -- The member's next midnight, when the score's window moves. Null while the score is 0.
    score_decays_at timestamptz,
    completed_test_count integer NOT NULL DEFAULT 0,
    -- Completed assignments plus those that count against the completion rate.
    ended_test_count integer NOT NULL DEFAULT 0,
    last_active_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'deleted') = (email IS NULL))
);

CREATE INDEX members_score_decay_idx ON members (score_decays_at) WHERE score_decays_at IS NOT NULL;

-- The rank of every score from 0 to the highest, refreshed periodically. A higher score has rank 1.
CREATE TABLE score_ranks (
    activity_score integer PRIMARY KEY,
    rank integer NOT NULL
);

CREATE VIEW member_summaries AS
SELECT
    members.id,
    members.display_name,
    coalesce(score_ranks.rank, 1)::integer AS rank,
    members.completed_test_count,
    members.ended_test_count
FROM members
LEFT JOIN score_ranks USING (activity_score);

-- One row per sign-in. It also identifies the phone.
CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX auth_sessions_member_idx ON auth_sessions (member_id);
CREATE INDEX auth_sessions_expiry_idx ON auth_sessions (expires_at);

-- +goose Down
DROP TABLE auth_sessions;
DROP VIEW member_summaries;
DROP TABLE score_ranks, members;
DROP TYPE member_status;
