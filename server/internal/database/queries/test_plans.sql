-- name: ListFeatures :many
SELECT
    features.id,
    features.title,
    (
        SELECT count(DISTINCT tester_id) FROM feature_ticks
        WHERE feature_ticks.app_id = features.app_id AND feature_ticks.feature_id = features.id
            AND feature_ticks.created_at >= @started_at
    ) AS tester_count
FROM features
WHERE features.app_id = @app_id
ORDER BY features.sort_order;

-- name: CountOtherFeatures :one
SELECT count(*) FROM features WHERE app_id = $1 AND id <> $2;

-- name: UpsertFeature :exec
INSERT INTO features (app_id, id, title) VALUES ($1, $2, $3)
ON CONFLICT (app_id, id) DO UPDATE SET title = excluded.title;

-- name: DeleteFeature :exec
DELETE FROM features WHERE app_id = $1 AND id = $2;

-- name: UpsertFeatureTick :execrows
-- Changes no row if the feature is unknown.
INSERT INTO feature_ticks (id, app_id, feature_id, tester_id, day, note, created_at)
SELECT @id, features.app_id, features.id, @tester_id, @day, @note, @created_at
FROM features WHERE features.app_id = @app_id AND features.id = @feature_id
ON CONFLICT (app_id, feature_id, tester_id, day) DO UPDATE SET note = excluded.note;

-- name: DeleteFeatureTick :exec
DELETE FROM feature_ticks WHERE app_id = $1 AND feature_id = $2 AND tester_id = $3 AND day = $4;

-- name: ListFeatureNotePage :many
SELECT feature_ticks.id, feature_ticks.note, feature_ticks.created_at, features.title, members.display_name
FROM feature_ticks
JOIN features ON features.app_id = feature_ticks.app_id AND features.id = feature_ticks.feature_id
JOIN members ON members.id = feature_ticks.tester_id
WHERE feature_ticks.app_id = @app_id AND feature_ticks.note <> ''
    AND (feature_ticks.created_at, feature_ticks.id) < (@created_at::timestamptz, @id::uuid)
    AND feature_ticks.tester_id NOT IN (SELECT other_member_id FROM mutual_blocks WHERE member_id = @owner_id)
ORDER BY feature_ticks.created_at DESC, feature_ticks.id DESC
LIMIT @row_limit;
