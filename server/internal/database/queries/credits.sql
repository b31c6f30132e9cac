-- name: AppendCreditTransaction :one
-- Changes the balance and appends the ledger entry in one round trip.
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
)
INSERT INTO credit_transactions (id, member_id, delta, reason, app_id, assignment_id, created_at)
SELECT @id, change.member_id, change.delta, @reason, @app_id, @assignment_id, @created_at
FROM change
WHERE change.delta <> 0
RETURNING credit_transactions.delta;

-- name: ListCreditTransactions :many
SELECT
    sqlc.embed(credit_transactions),
    coalesce((SELECT name FROM apps WHERE apps.id = credit_transactions.app_id), '')::text AS app_name
FROM credit_transactions
WHERE credit_transactions.member_id = @member_id
    AND (credit_transactions.created_at, credit_transactions.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY credit_transactions.created_at DESC, credit_transactions.id DESC
LIMIT @row_limit;
