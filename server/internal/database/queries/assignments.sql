-- name: InsertAssignment :exec
INSERT INTO assignments (
    id, app_id, tester_id, handshake_id, origin, external, round, state, opt_in_deadline_at, created_at
)
SELECT @id, apps.id, @tester_id, sqlc.narg(handshake_id), @origin, @external, apps.round, 'pending_optin',
    @opt_in_deadline_at, @created_at
FROM apps WHERE apps.id = @app_id;

-- name: UpdateAssignment :exec
UPDATE assignments SET
    round = @round,
    state = @state,
    opted_in_at = @opted_in_at,
    opt_in_deadline_at = @opt_in_deadline_at,
    is_opt_in_reminder_sent = @is_opt_in_reminder_sent,
    joined_at = @joined_at,
    previous_joined_at = @previous_joined_at,
    last_session_at = @last_session_at,
    counted_days = @counted_days,
    last_auth_session_id = @last_auth_session_id,
    missed_days_reset_at = @missed_days_reset_at,
    was_found_missing = @was_found_missing,
    installer_package_name = @installer_package_name,
    version_code = @version_code,
    paused_at = @paused_at,
    paused_until = @paused_until,
    start_failure_count = @start_failure_count,
    start_failure_reported_at = @start_failure_reported_at,
    is_start_failure_confirmed = @is_start_failure_confirmed,
    earned_credits = @earned_credits,
    next_deadline_at = @next_deadline_at,
    drop_reason = @drop_reason,
    is_penalized = @is_penalized,
    penalty_credits = @penalty_credits,
    was_reinstated_by_session = @was_reinstated_by_session,
    reinstatement_refusal = @reinstatement_refusal,
    ended_at = @ended_at
WHERE id = @id;

-- name: GetAssignmentDetail :one
SELECT * FROM assignment_details WHERE id = $1;

-- name: ListAssignmentDetails :many
SELECT * FROM assignment_details WHERE id = ANY(@ids::uuid[]) ORDER BY id;

-- name: ListTesterAssignmentPage :many
SELECT * FROM assignment_details
WHERE tester_id = @tester_id
    AND ((ended_at IS NULL), created_at, id) < (@is_open::boolean, @created_at::timestamptz, @id::uuid)
    AND (ended_at IS NULL) >= @is_open_only::boolean
ORDER BY (ended_at IS NULL) DESC, created_at DESC, id DESC
LIMIT @row_limit;

-- name: ListAppAssignmentPage :many
SELECT * FROM assignment_details
WHERE app_id = @app_id
    AND ((ended_at IS NULL), created_at, id) < (@is_open::boolean, @created_at::timestamptz, @id::uuid)
    AND (ended_at IS NULL) >= @is_open_only::boolean
ORDER BY (ended_at IS NULL) DESC, created_at DESC, id DESC
LIMIT @row_limit;

-- name: ListOpenTesterAssignmentIDs :many
SELECT id FROM assignments WHERE tester_id = $1 AND ended_at IS NULL;

-- name: ListOpenAppAssignmentIDs :many
SELECT id FROM assignments WHERE app_id = $1 AND ended_at IS NULL;

-- name: ListSuspensionDropIDs :many
SELECT id FROM assignments WHERE tester_id = $1 AND drop_reason = 'tester_suspended' AND is_penalized;

-- name: GetLastEndedAssignment :one
SELECT * FROM assignments
WHERE app_id = @app_id AND tester_id = @tester_id AND ended_at IS NOT NULL
ORDER BY ended_at DESC, id DESC
LIMIT 1;

-- name: CanReopenAssignment :one
SELECT (apps.status <> 'archived' AND members.status = 'active' AND NOT EXISTS (
    SELECT FROM assignments AS other
    WHERE other.app_id = apps.id AND other.tester_id = members.id AND other.id <> assignments.id
        AND (other.ended_at IS NULL OR other.created_at > assignments.created_at)
))::boolean AS can_reopen
FROM assignments
JOIN apps ON apps.id = assignments.app_id
JOIN members ON members.id = assignments.tester_id
WHERE assignments.id = $1;

-- name: CountOtherStartFailureReporters :one
SELECT count(DISTINCT tester_id) FROM assignments
WHERE app_id = @app_id AND tester_id <> @tester_id
    AND start_failure_count > 0 AND start_failure_reported_at > @since::timestamptz;

-- name: AddMemberTestCounts :exec
UPDATE members
SET completed_test_count = completed_test_count + @completed_delta::integer,
    ended_test_count = ended_test_count + @ended_delta::integer
WHERE id = @id;

-- name: SetOwnerSuspended :exec
UPDATE apps
SET is_owner_suspended = @is_owner_suspended,
    owner_suspension_periods = CASE
        WHEN @is_owner_suspended THEN coalesce(owner_suspension_periods, '{}') + multirange(tstzrange(@now::timestamptz, NULL))
        ELSE owner_suspension_periods - multirange(tstzrange(@now::timestamptz, NULL))
    END
WHERE owner_id = @owner_id;
