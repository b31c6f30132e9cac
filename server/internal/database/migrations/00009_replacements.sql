-- +goose Up
CREATE TYPE replacement_request_state AS ENUM ('open', 'filled', 'closed');

CREATE TABLE replacement_requests (
    id uuid PRIMARY KEY,
    app_id uuid NOT NULL REFERENCES apps,
    -- The assignment of the tester to replace.
    assignment_id uuid NOT NULL REFERENCES assignments,
    state replacement_request_state NOT NULL,
    has_tester_returned boolean NOT NULL DEFAULT false,
    is_allowance_reached boolean NOT NULL DEFAULT false,
    next_offer_at timestamptz,
    replacement_assignment_id uuid REFERENCES assignments,
    ended_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((state = 'open') = (next_offer_at IS NOT NULL)),
    CHECK ((state = 'open') = (ended_at IS NULL)),
    CHECK ((state = 'filled') = (replacement_assignment_id IS NOT NULL))
);

-- A flag and the drop that follows it are one absence, which is replaced once.
CREATE UNIQUE INDEX replacement_requests_absence_idx ON replacement_requests (assignment_id)
    WHERE state <> 'closed' AND NOT has_tester_returned;
CREATE INDEX replacement_requests_app_idx ON replacement_requests (app_id, created_at, id);
CREATE INDEX replacement_requests_due_idx ON replacement_requests (next_offer_at)
    WHERE next_offer_at IS NOT NULL;

CREATE TYPE replacement_offer_state AS ENUM ('pending', 'accepted', 'declined', 'withdrawn');

CREATE TABLE replacement_offers (
    id uuid PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES replacement_requests,
    app_id uuid NOT NULL REFERENCES apps,
    member_id uuid NOT NULL REFERENCES members,
    state replacement_offer_state NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX replacement_offers_request_idx ON replacement_offers (request_id);
CREATE UNIQUE INDEX replacement_offers_pending_idx ON replacement_offers (member_id, app_id)
    WHERE state = 'pending';
CREATE INDEX replacement_offers_asked_idx ON replacement_offers (app_id, member_id)
    WHERE state IN ('pending', 'declined');

-- The conditions for an offer that do not depend on the app.
-- +goose StatementBegin
CREATE FUNCTION can_receive_offers(
    member members, seen_after timestamptz, penalized_after timestamptz,
    max_pending_offers integer, max_open_assignments integer
) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
    IF NOT member.replacement_offers_enabled OR member.terms_accepted_at IS NULL OR member.last_active_at <= seen_after THEN
        RETURN false;
    END IF;
    IF (SELECT count(*) FROM replacement_offers WHERE member_id = member.id AND state = 'pending') >= max_pending_offers THEN
        RETURN false;
    END IF;
    RETURN (
        SELECT
            count(*) FILTER (WHERE ended_at IS NULL) < max_open_assignments
            AND count(*) FILTER (WHERE state = 'flagged' OR is_penalized AND ended_at > penalized_after) = 0
            -- Not external-only.
            AND (NOT coalesce(bool_and(external), false) OR EXISTS (SELECT FROM apps WHERE owner_id = member.id))
        FROM assignments WHERE tester_id = member.id
    );
END
$$;
-- +goose StatementEnd

-- Set when a search for candidates finds that can_receive_offers is false, so that later searches
-- do not read the member again. Each deadline run clears it where that has changed.
ALTER TABLE members ADD COLUMN is_skipped_for_offers boolean NOT NULL DEFAULT false;

CREATE INDEX members_offer_order_idx ON members ((-activity_score), id) WHERE status = 'active' AND NOT is_skipped_for_offers;
CREATE INDEX members_skipped_for_offers_idx ON members (id) WHERE status = 'active' AND is_skipped_for_offers;

CREATE VIEW replacement_request_details AS
SELECT
    requests.*,
    replaced_testers.display_name AS replaced_tester_name,
    replacement_testers.display_name AS accepted_by_name,
    array(
        SELECT members.display_name FROM replacement_offers AS offers
        JOIN members ON members.id = offers.member_id
        WHERE offers.request_id = requests.id AND offers.state = 'pending'
        ORDER BY offers.id
    )::text[] AS asked_names
FROM replacement_requests AS requests
JOIN assignments AS replaced ON replaced.id = requests.assignment_id
JOIN members AS replaced_testers ON replaced_testers.id = replaced.tester_id
LEFT JOIN assignments AS replacement ON replacement.id = requests.replacement_assignment_id
LEFT JOIN members AS replacement_testers ON replacement_testers.id = replacement.tester_id;

-- +goose Down
DROP VIEW replacement_request_details;
DROP FUNCTION can_receive_offers;
ALTER TABLE members DROP COLUMN is_skipped_for_offers;
DROP TABLE replacement_offers, replacement_requests;
DROP TYPE replacement_offer_state, replacement_request_state;
