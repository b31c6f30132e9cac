-- name: InsertReplacementRequest :one
-- Returns no row if this absence already has an open or a filled request.
INSERT INTO replacement_requests (id, app_id, assignment_id, state, next_offer_at, created_at)
VALUES (@id, @app_id, @assignment_id, 'open', @now::timestamptz, @now::timestamptz)
ON CONFLICT DO NOTHING
RETURNING *;

-- name: GetReplacementRequest :one
SELECT * FROM replacement_requests WHERE id = $1;

-- name: ScheduleReplacementRequest :exec
UPDATE replacement_requests
SET next_offer_at = @next_offer_at::timestamptz, is_allowance_reached = @is_allowance_reached
WHERE id = @id;

-- name: MarkTesterReturned :many
UPDATE replacement_requests SET has_tester_returned = true
WHERE assignment_id = $1 AND state <> 'closed' AND NOT has_tester_returned
RETURNING id;

-- name: ListOpenReplacementRequestIDs :many
SELECT id FROM replacement_requests WHERE app_id = $1 AND state = 'open';

-- name: CloseReplacementRequests :exec
UPDATE replacement_requests SET state = 'closed', next_offer_at = NULL, ended_at = @now::timestamptz
WHERE id = ANY(@ids::uuid[]) AND state = 'open';

-- name: FillReplacementRequest :exec
UPDATE replacement_requests
SET state = 'filled', next_offer_at = NULL, ended_at = @now::timestamptz,
    replacement_assignment_id = @replacement_assignment_id::uuid
WHERE id = @id;

-- name: ExpediteRequestsAtAllowance :exec
-- A locked request is skipped, because the caller does not hold its app's lock. Its own retry follows.
UPDATE replacement_requests SET next_offer_at = @now::timestamptz
WHERE id IN (
    SELECT requests.id FROM replacement_requests AS requests
    JOIN apps ON apps.id = requests.app_id
    WHERE apps.owner_id = @owner_id AND requests.state = 'open' AND requests.is_allowance_reached
    FOR NO KEY UPDATE OF requests SKIP LOCKED
);

-- name: GetReplacementUsage :one
SELECT
    (
        SELECT count(*) FROM assignments AS own
        WHERE own.tester_id = @owner_id AND own.state IN ('active', 'completed')
            AND (own.handshake_id IS NOT NULL OR own.origin <> 'invite')
    ) AS contributed_count,
    (
        SELECT count(*) FROM assignments JOIN apps ON apps.id = assignments.app_id
        WHERE apps.owner_id = @owner_id AND assignments.origin = 'replacement' AND assignments.ended_at IS NULL
    ) AS held_count,
    (
        SELECT count(*) FROM replacement_requests AS requests JOIN apps ON apps.id = requests.app_id
        WHERE apps.owner_id = @owner_id AND requests.state = 'open' AND requests.id <> @request_id
            AND EXISTS (
                SELECT FROM replacement_offers AS offers
                WHERE offers.request_id = requests.id AND offers.state = 'pending'
            )
    ) AS reserved_count;

-- name: ListDueReplacementRequests :many
SELECT id, next_offer_at::timestamptz AS due_at FROM replacement_requests
WHERE next_offer_at <= @now::timestamptz
ORDER BY next_offer_at, id;

-- name: ListReplacementRequestPage :many
SELECT * FROM replacement_request_details
WHERE app_id = @app_id AND (created_at, id) < (@created_at::timestamptz, @id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: ListCurrentReplacementRequests :many
SELECT * FROM replacement_request_details
WHERE app_id = ANY(@app_ids::uuid[])
    AND (state = 'open' OR state = 'filled' AND ended_at > @filled_after::timestamptz)
ORDER BY created_at DESC, id DESC;
