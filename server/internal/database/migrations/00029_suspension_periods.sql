-- +goose Up
-- Null until the owner is first suspended. The last range has no upper bound while the suspension lasts.
ALTER TABLE apps ADD COLUMN owner_suspension_periods tstzmultirange;

CREATE OR REPLACE VIEW assignment_details AS
SELECT
    assignments.*,
    apps.name AS app_name,
    apps.package_id AS app_package_id,
    apps.icon_key AS app_icon_key,
    apps.price AS app_price,
    apps.access_notes AS app_access_notes,
    apps.status AS app_status,
    apps.round AS app_round,
    apps.outcome AS app_outcome,
    apps.test_start_at AS app_test_start_at,
    apps.is_owner_suspended,
    apps.owner_id,
    owners.display_name AS owner_display_name,
    owners.rank AS owner_rank,
    owners.completed_test_count AS owner_completed_test_count,
    owners.ended_test_count AS owner_ended_test_count,
    testers.display_name AS tester_display_name,
    testers.rank AS tester_rank,
    testers.completed_test_count AS tester_completed_test_count,
    testers.ended_test_count AS tester_ended_test_count,
    testers.time_zone AS tester_time_zone,
    flags.id AS flag_id,
    flags.reason AS flag_reason,
    flags.detected_at AS flag_detected_at,
    flags.drop_at AS flag_drop_at,
    flags.created_at AS flag_created_at,
    unread_counts.tester_unread_message_count,
    unread_counts.owner_unread_message_count,
    -- Whether the owner or the app has released the tester from the commitment.
    (assignments.ended_at IS NULL AND (
        apps.is_owner_suspended
        OR EXISTS (
            SELECT FROM assignments AS partner
            WHERE partner.handshake_id = assignments.handshake_id AND partner.id <> assignments.id
                AND (partner.is_penalized OR partner.drop_reason = 'opt_in_deadline')
        )
        -- Without OFFSET, the planner may hash the whole table for a list.
        OR EXISTS (SELECT FROM blocks WHERE blocker_id = apps.owner_id AND blocked_id = assignments.tester_id OFFSET 0)
        OR assignments.start_failure_count > 0 AND (assignments.is_start_failure_confirmed OR EXISTS (
            SELECT FROM assignments AS other
            WHERE other.app_id = assignments.app_id AND other.round = assignments.round
                AND other.tester_id <> assignments.tester_id AND other.start_failure_count > 0
        ))
    ))::boolean AS is_leaving_free,
    apps.owner_suspension_periods
FROM assignments
JOIN apps ON apps.id = assignments.app_id
JOIN member_summaries AS owners ON owners.id = apps.owner_id
JOIN ranked_members AS testers ON testers.id = assignments.tester_id
LEFT JOIN flags ON flags.assignment_id = assignments.id AND NOT flags.resolved
CROSS JOIN LATERAL (
    SELECT count(*) FILTER (WHERE messages.sender_id = apps.owner_id) AS tester_unread_message_count,
        count(*) FILTER (WHERE messages.sender_id <> apps.owner_id) AS owner_unread_message_count
    FROM messages
    WHERE messages.assignment_id = assignments.id AND NOT messages.is_read
) AS unread_counts;

-- +goose Down
DROP VIEW assignment_details;
ALTER TABLE apps DROP COLUMN owner_suspension_periods;

CREATE VIEW assignment_details AS
SELECT
    assignments.*,
    apps.name AS app_name,
    apps.package_id AS app_package_id,
    apps.icon_key AS app_icon_key,
    apps.price AS app_price,
    apps.access_notes AS app_access_notes,
    apps.status AS app_status,
    apps.round AS app_round,
    apps.outcome AS app_outcome,
    apps.test_start_at AS app_test_start_at,
    apps.is_owner_suspended,
    apps.owner_id,
    owners.display_name AS owner_display_name,
    owners.rank AS owner_rank,
    owners.completed_test_count AS owner_completed_test_count,
    owners.ended_test_count AS owner_ended_test_count,
    testers.display_name AS tester_display_name,
    testers.rank AS tester_rank,
    testers.completed_test_count AS tester_completed_test_count,
    testers.ended_test_count AS tester_ended_test_count,
    members.time_zone AS tester_time_zone,
    flags.id AS flag_id,
    flags.reason AS flag_reason,
    flags.detected_at AS flag_detected_at,
    flags.drop_at AS flag_drop_at,
    flags.created_at AS flag_created_at,
    (
        SELECT count(*) FROM messages
        WHERE messages.assignment_id = assignments.id AND NOT messages.is_read AND messages.sender_id = apps.owner_id
    ) AS tester_unread_message_count,
    (
        SELECT count(*) FROM messages
        WHERE messages.assignment_id = assignments.id AND NOT messages.is_read AND messages.sender_id <> apps.owner_id
    ) AS owner_unread_message_count,
    -- Whether the owner or the app has released the tester from the commitment.
    (assignments.ended_at IS NULL AND (
        apps.is_owner_suspended
        OR EXISTS (
            SELECT FROM assignments AS partner
            WHERE partner.handshake_id = assignments.handshake_id AND partner.id <> assignments.id
                AND (partner.is_penalized OR partner.drop_reason = 'opt_in_deadline')
        )
        OR EXISTS (SELECT FROM blocks WHERE blocker_id = apps.owner_id AND blocked_id = assignments.tester_id)
        OR assignments.start_failure_count > 0 AND (assignments.is_start_failure_confirmed OR EXISTS (
            SELECT FROM assignments AS other
            WHERE other.app_id = assignments.app_id AND other.round = assignments.round
                AND other.tester_id <> assignments.tester_id AND other.start_failure_count > 0
        ))
    ))::boolean AS is_leaving_free
FROM assignments
JOIN apps ON apps.id = assignments.app_id
JOIN members ON members.id = assignments.tester_id
JOIN member_summaries AS owners ON owners.id = apps.owner_id
JOIN member_summaries AS testers ON testers.id = assignments.tester_id
LEFT JOIN flags ON flags.assignment_id = assignments.id AND NOT flags.resolved;
