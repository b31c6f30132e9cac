-- name: GetPurchase :one
SELECT * FROM purchases WHERE token_hash = $1;

-- name: InsertPurchase :execrows
INSERT INTO purchases (token_hash, member_id, credits) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: MarkPurchaseRefunded :one
-- Returns no row if the token was already marked.
INSERT INTO purchases (token_hash, credits, is_refunded) VALUES ($1, 0, true)
ON CONFLICT (token_hash) DO UPDATE SET is_refunded = true WHERE NOT purchases.is_refunded
RETURNING *;

-- name: GetUnsettledPurchase :one
SELECT * FROM unsettled_purchases WHERE id = $1;

-- name: UpsertUnsettledPurchase :one
INSERT INTO unsettled_purchases (id, member_id, token_hash, token, is_pending, created_at)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (member_id, token_hash) DO UPDATE SET is_pending = excluded.is_pending
RETURNING id;

-- name: DeleteUnsettledPurchase :execrows
DELETE FROM unsettled_purchases WHERE member_id = $1 AND token_hash = $2;

-- name: CountConfirmingPurchases :one
SELECT count(*) FROM unsettled_purchases WHERE member_id = $1 AND NOT is_pending;

-- name: DetachMemberPurchases :exec
WITH deleted AS (
    DELETE FROM unsettled_purchases WHERE unsettled_purchases.member_id = @member_id::uuid
)
UPDATE purchases SET member_id = NULL WHERE purchases.member_id = @member_id::uuid;
