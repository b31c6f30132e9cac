-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE app_status AS ENUM ('draft', 'recruiting', 'testing', 'completed', 'archived');

-- The app of a deleted member stays archived, with an empty name and package id.
CREATE TABLE apps (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES members,
    client_id uuid,
    name text NOT NULL,
    package_id text NOT NULL,
    icon_key text,
    description text NOT NULL DEFAULT '',
    group_confirmed boolean NOT NULL,
    status app_status NOT NULL,
    round integer NOT NULL DEFAULT 1,
    test_start_at timestamptz,
    -- Cleared when the boost ends.
    boosted_until timestamptz,
    -- Empty means every country.
    countries text[] NOT NULL DEFAULT '{}',
    min_api_level integer,
    -- As the owner typed it. Null means free.
    price text,
    access_notes text NOT NULL DEFAULT '',
    completed_setup_steps text[] NOT NULL DEFAULT '{}',
    -- Derived values, stored so that Discovery reads one index in order.
    tester_count integer NOT NULL DEFAULT 0,
    open_assignment_count integer NOT NULL DEFAULT 0,
    is_at_capacity boolean NOT NULL DEFAULT false,
    owner_activity_score integer NOT NULL,
    owner_last_active_at timestamptz NOT NULL,
    is_owner_suspended boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, client_id)
);

CREATE UNIQUE INDEX apps_package_id_idx ON apps (package_id) WHERE status <> 'archived';
CREATE INDEX apps_discovery_idx
    ON apps ((boosted_until IS NULL), (-owner_activity_score), tester_count, created_at, id)
    WHERE status IN ('recruiting', 'testing') AND NOT is_owner_suspended;
CREATE INDEX apps_test_start_idx ON apps (test_start_at) WHERE status = 'testing';
CREATE INDEX apps_boost_end_idx ON apps (boosted_until) WHERE boosted_until IS NOT NULL;

CREATE TABLE drafts (
    member_id uuid PRIMARY KEY REFERENCES members,
    -- Null after a submit or a discard. The row stays so that an older autosave is ignored.
    fields jsonb,
    last_step integer NOT NULL,
    updated_at timestamptz NOT NULL,
    reminder_sent boolean NOT NULL DEFAULT false
);

CREATE INDEX drafts_reminder_idx ON drafts (updated_at) WHERE fields IS NOT NULL AND NOT reminder_sent;

CREATE TYPE handshake_state AS ENUM ('proposed', 'accepted', 'declined', 'expired', 'cancelled');

CREATE TABLE handshakes (
    id uuid PRIMARY KEY,
    from_member_id uuid NOT NULL REFERENCES members,
    to_member_id uuid NOT NULL REFERENCES members,
    from_app_id uuid NOT NULL REFERENCES apps,
    to_app_id uuid NOT NULL REFERENCES apps,
    state handshake_state NOT NULL,
    expires_at timestamptz NOT NULL,
    answered_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK (from_member_id <> to_member_id)
);

CREATE UNIQUE INDEX handshakes_proposed_pair_idx
    ON handshakes (least(from_app_id, to_app_id), greatest(from_app_id, to_app_id))
    WHERE state = 'proposed';
CREATE INDEX handshakes_from_member_idx ON handshakes (from_member_id, created_at, id);
CREATE INDEX handshakes_to_member_idx ON handshakes (to_member_id, created_at, id);
CREATE INDEX handshakes_proposed_from_app_idx ON handshakes (from_app_id) WHERE state = 'proposed';
CREATE INDEX handshakes_proposed_to_app_idx ON handshakes (to_app_id) WHERE state = 'proposed';
CREATE INDEX handshakes_expiry_idx ON handshakes (expires_at) WHERE state = 'proposed';

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES members,
    blocked_id uuid NOT NULL REFERENCES members,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_blocked_idx ON blocks (blocked_id, blocker_id);

-- Each block in both directions, because it hides both members from each other.
CREATE VIEW mutual_blocks AS
SELECT blocker_id AS member_id, blocked_id AS other_member_id FROM blocks
UNION ALL
SELECT blocked_id AS member_id, blocker_id AS other_member_id FROM blocks;

-- Whether a member meets an app's requirements, for queries that select among many.
-- An unknown country or API level does not block.
CREATE FUNCTION is_compatible(country text, api_level integer, countries text[], min_api_level integer)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT (country IS NULL OR cardinality(countries) = 0 OR country = ANY(countries))
        AND coalesce(api_level >= min_api_level, true)
$$;

-- The source of members.activity_score. It outlives the Sessions and reports that it counts.
CREATE TABLE activity_days (
    member_id uuid NOT NULL REFERENCES members,
    day date NOT NULL,
    session_count integer NOT NULL DEFAULT 0,
    report_count integer NOT NULL DEFAULT 0,
    PRIMARY KEY (member_id, day)
);

-- +goose Down
DROP FUNCTION is_compatible;
DROP VIEW mutual_blocks;
DROP TABLE activity_days, blocks, handshakes, drafts, apps;
DROP TYPE handshake_state, app_status;
