-- +goose Up
-- A summary with the time zone, so that assignment_details reads its tester once.
CREATE VIEW ranked_members AS
SELECT
    members.id,
    members.display_name,
    coalesce(score_ranks.rank, 1)::integer AS rank,
    members.completed_test_count,
    members.ended_test_count,
    members.time_zone
FROM members
LEFT JOIN score_ranks USING (activity_score);

CREATE OR REPLACE VIEW member_summaries AS
SELECT id, display_name, rank, completed_test_count, ended_test_count FROM ranked_members;

-- +goose Down
CREATE OR REPLACE VIEW member_summaries AS
SELECT members.id, members.display_name, coalesce(score_ranks.rank, 1)::integer AS rank,
    members.completed_test_count, members.ended_test_count
FROM members
LEFT JOIN score_ranks USING (activity_score);

DROP VIEW ranked_members;
