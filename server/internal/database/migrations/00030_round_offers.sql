-- +goose Up
-- The current round began before the owner had recorded Google's answer to the previous one.
ALTER TABLE apps ADD COLUMN is_previous_outcome_pending boolean NOT NULL DEFAULT false;

CREATE TABLE declined_round_offers (
    assignment_id uuid PRIMARY KEY REFERENCES assignments
);

-- The completed assignments whose tester is asked to join the app's next round.
CREATE VIEW round_offers AS
SELECT assignments.id AS assignment_id, assignments.tester_id, assignments.app_id
FROM assignments
JOIN apps ON apps.id = assignments.app_id AND apps.round = assignments.round + 1
WHERE assignments.state = 'completed'
    AND apps.status IN ('recruiting', 'testing') AND apps.outcome IS NULL AND NOT apps.is_owner_suspended
    AND NOT EXISTS (SELECT FROM declined_round_offers WHERE declined_round_offers.assignment_id = assignments.id)
    AND NOT EXISTS (SELECT FROM mutual_blocks WHERE member_id = assignments.tester_id AND other_member_id = apps.owner_id)
    -- Of a tester's assignments on one app, only the latest is asked.
    AND NOT EXISTS (
        SELECT FROM assignments AS later
        WHERE later.app_id = assignments.app_id AND later.tester_id = assignments.tester_id
            AND (later.round > assignments.round OR later.state = 'completed' AND later.created_at > assignments.created_at)
    );

-- +goose Down
DROP VIEW round_offers;
DROP TABLE declined_round_offers;
ALTER TABLE apps DROP COLUMN is_previous_outcome_pending;
