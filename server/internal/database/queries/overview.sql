-- name: ListOwnAppPage :many
SELECT
    sqlc.embed(apps),
    sqlc.embed(member_summaries),
    live_invites.token AS invite_token,
    live_invites.expires_at AS invite_expires_at,
    live_invites.use_count AS invite_use_count,
    EXISTS (SELECT FROM assignments WHERE assignments.app_id = apps.id) AS has_assignment,
    (
        SELECT count(*) FROM handshakes
        WHERE (from_app_id = apps.id OR to_app_id = apps.id) AND state = 'proposed' AND handshakes.expires_at > @now
    ) AS pending_proposal_count,
    report_counts.report_count,
    report_counts.unread_report_count
FROM apps
CROSS JOIN LATERAL (
    -- The reports that ListAppBugReports returns.
    SELECT count(*) AS report_count, count(*) FILTER (WHERE NOT bug_reports.is_read_by_owner) AS unread_report_count
    FROM bug_reports
    WHERE bug_reports.app_id = apps.id AND NOT EXISTS (
        SELECT FROM blocks
        WHERE blocks.blocker_id = apps.owner_id AND blocks.blocked_id = bug_reports.reporter_id
            AND blocks.created_at <= bug_reports.received_at
    )
) AS report_counts
JOIN member_summaries ON member_summaries.id = apps.owner_id
LEFT JOIN live_invites ON live_invites.app_id = apps.id AND live_invites.expires_at > @now
WHERE apps.owner_id = @owner_id AND apps.status <> 'archived'
    AND (apps.created_at, apps.id) < (@created_at::timestamptz, @id::uuid)
ORDER BY apps.created_at DESC, apps.id DESC
LIMIT @row_limit;

-- name: ListCurrentAssignmentDetails :many
-- The open assignments and this round's completed ones, those that need attention first.
SELECT * FROM assignment_details
WHERE app_id = ANY(@app_ids::uuid[]) AND (ended_at IS NULL OR state = 'completed' AND round = app_round)
ORDER BY array_position('{flagged,active,pending_optin,completed}'::assignment_state[], state), created_at, id;
