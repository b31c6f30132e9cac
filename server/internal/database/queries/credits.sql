-- name: AppendCreditTransaction :one
-- Changes the balance, appends the ledger entry and publishes the live events in one round trip.
-- Returns no row if nothing changed.
WITH change AS (
    SELECT members.id AS member_id, members.credits, greatest(@delta::integer, -members.credits) AS delta
    FROM members
    WHERE members.id = @member_id AND (@is_limited_to_balance::boolean OR members.credits + @delta::integer >= 0)
    FOR NO KEY UPDATE
),
updated AS (
    UPDATE members SET credits = change.credits + change.delta
    FROM change
    WHERE members.id = change.member_id AND change.delta <> 0
),
entry AS (
    INSERT INTO credit_transactions (id, member_id, delta, reason, app_id, assignment_id, created_at)
    SELECT @id, change.member_id, change.delta, @reason, @app_id, @assignment_id, @created_at
    FROM change
    WHERE change.delta <> 0
    RETURNING credit_transactions.member_id, credit_transactions.delta
)
SELECT entry.delta
FROM entry,
    publish_live_event('credits', entry.member_id) AS credits_event,
    publish_live_event('me', entry.member_id) AS me_event;

-- name: ListCreditTransactions :many
SELECT
    sqlc.embed(credit_transactions),
    coalesce((SELECT name FROM apps WHERE apps.id = credit_transactions.app_id), '')::text AS app_name
FROM credit_transactions
WHERE credit_transactions.member_id = @member_id
    AND (credit_transactions.created_at, credit_transactions.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY credit_transactions.created_at DESC, credit_transactions.id DESC
LIMIT @row_limit;
