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
CREATE INDEX replacement_offers_declined_idx ON replacement_offers (app_id, member_id)
    WHERE state = 'declined';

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
DROP TABLE replacement_offers, replacement_requests;
DROP TYPE replacement_offer_state, replacement_request_state;
