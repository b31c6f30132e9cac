-- name: RecordActivity :exec
-- Adds the deltas to one day, then stores the member's score on the member and on their apps.
-- With both deltas 0 it only computes the score again.
WITH changed_day AS (
    INSERT INTO activity_days AS stored (member_id, day, session_count, report_count)
    SELECT sqlc.arg(member_id)::uuid, sqlc.arg(day)::date, greatest(sqlc.arg(session_delta)::integer, 0), greatest(sqlc.arg(report_delta)::integer, 0)
    WHERE sqlc.arg(session_delta)::integer <> 0 OR sqlc.arg(report_delta)::integer <> 0
    ON CONFLICT (member_id, day) DO UPDATE
    SET session_count = greatest(stored.session_count + sqlc.arg(session_delta)::integer, 0),
        report_count = greatest(stored.report_count + sqlc.arg(report_delta)::integer, 0)
    RETURNING stored.day, stored.session_count, stored.report_count
), current_days AS (
    SELECT changed_day.day, changed_day.session_count, changed_day.report_count FROM changed_day
    UNION ALL
    SELECT other.day, other.session_count, other.report_count FROM activity_days AS other
    WHERE other.member_id = sqlc.arg(member_id)::uuid AND other.day NOT IN (SELECT changed_day.day FROM changed_day)
), score AS (
    SELECT coalesce(sum(
        current_days.session_count * sqlc.arg(points_per_session)::integer
        + least(current_days.report_count, sqlc.arg(max_reports_per_day)::integer)
    ), 0)::integer AS points
    FROM current_days
    WHERE current_days.day >= sqlc.arg(first_day)::date
), updated_member AS (
    UPDATE members
    SET activity_score = score.points,
        score_decays_at = CASE WHEN score.points > 0 THEN sqlc.arg(next_day_start)::timestamptz END
    FROM score
    WHERE members.id = sqlc.arg(member_id)::uuid
)
UPDATE apps SET owner_activity_score = score.points
FROM score
WHERE apps.owner_id = sqlc.arg(member_id)::uuid AND apps.status <> 'archived' AND apps.owner_activity_score <> score.points;

-- name: DeleteActivityDaysBefore :exec
DELETE FROM activity_days WHERE member_id = @member_id AND day < @day;

-- name: RecordMemberSeen :exec
WITH seen AS (
    UPDATE members SET last_active_at = @now
    WHERE members.id = @member_id AND members.last_active_at < @now
    RETURNING members.id
)
UPDATE apps SET owner_last_active_at = @now
WHERE apps.id IN (
    SELECT own.id FROM apps AS own JOIN seen ON seen.id = own.owner_id
    WHERE own.status <> 'archived'
    ORDER BY own.id FOR NO KEY UPDATE OF own
);

-- name: RefreshScoreRanks :exec
WITH score_counts AS (
    SELECT activity_score, count(*) AS member_count
    FROM members
    WHERE status = 'active' AND activity_score > 0
    GROUP BY activity_score
), scores AS (
    SELECT generate_series(0, coalesce(max(score_counts.activity_score), 0)) AS activity_score FROM score_counts
), obsolete AS (
    DELETE FROM score_ranks WHERE score_ranks.activity_score NOT IN (SELECT scores.activity_score FROM scores)
)
INSERT INTO score_ranks (activity_score, rank)
SELECT
    scores.activity_score,
    1 + coalesce(sum(score_counts.member_count) OVER (
        ORDER BY scores.activity_score DESC ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
    ), 0)
FROM scores
LEFT JOIN score_counts ON score_counts.activity_score = scores.activity_score
ON CONFLICT (activity_score) DO UPDATE SET rank = excluded.rank WHERE score_ranks.rank <> excluded.rank;

-- name: ListDueScores :many
SELECT id, score_decays_at::timestamptz AS due_at FROM members WHERE score_decays_at <= sqlc.arg(now)::timestamptz;
