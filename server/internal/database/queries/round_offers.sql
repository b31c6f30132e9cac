-- name: ListTesterRoundOffers :many
SELECT * FROM assignment_details
WHERE id = ANY(ARRAY(SELECT assignment_id FROM round_offers WHERE round_offers.tester_id = @tester_id))
ORDER BY ended_at DESC, id DESC;

-- name: ListAppRoundOffers :many
SELECT assignment_id AS id, tester_id FROM round_offers WHERE app_id = $1;

-- name: IsRoundOffered :one
SELECT EXISTS (SELECT FROM round_offers WHERE assignment_id = $1);

-- name: DeclineRoundOffer :exec
INSERT INTO declined_round_offers (assignment_id)
SELECT round_offers.assignment_id FROM round_offers WHERE round_offers.assignment_id = $1;
