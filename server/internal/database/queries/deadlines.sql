-- name: LockDeadlineProcessing :exec
SELECT pg_advisory_xact_lock(hashtext('dozen.process_deadlines'));

-- name: RecordDeadlineRun :one
-- Returns the start of the previous run, or that of this one if it is the first.
WITH previous AS (SELECT started_at FROM deadline_runs)
INSERT INTO deadline_runs (started_at) VALUES (@started_at)
ON CONFLICT (is_latest) DO UPDATE SET started_at = excluded.started_at
RETURNING coalesce((SELECT previous.started_at FROM previous), deadline_runs.started_at)::timestamptz;

-- name: PostponeDrops :exec
WITH postponed_opt_ins AS (
    UPDATE assignments SET opt_in_deadline_at = @earliest_drop_at
    WHERE state = 'pending_optin' AND opt_in_deadline_at < @earliest_drop_at
)
UPDATE flags SET drop_at = @earliest_drop_at WHERE NOT resolved AND flags.drop_at < @earliest_drop_at;

-- name: ListDueAssignments :many
SELECT id, next_deadline_at::timestamptz AS due_at FROM assignments WHERE next_deadline_at <= @now::timestamptz;

-- name: DisableSynchronousCommit :exec
SELECT set_config('synchronous_commit', 'off', true);
