-- name: InsertSession :one
-- Returns no row for a replay. The caller holds the tester's lock, so the check of the day cannot race.
INSERT INTO sessions (
    tester_id, id, assignment_id, app_id, auth_session_id, time_zone, day, installed, counted,
    installer_package_name, version_code, opened_at
)
VALUES (
    @tester_id, @id, @assignment_id, @app_id, @auth_session_id, @time_zone, @day, @installed,
    @is_countable::boolean AND NOT EXISTS (
        SELECT FROM sessions AS other
        WHERE other.app_id = @app_id AND other.tester_id = @tester_id AND other.day = @day AND other.counted
    ),
    @installer_package_name, @version_code, @opened_at
)
ON CONFLICT (tester_id, id) DO NOTHING
RETURNING *;

-- name: GetSession :one
SELECT * FROM sessions WHERE tester_id = @tester_id AND id = @id;

-- name: ListUncountedSessions :many
SELECT * FROM sessions WHERE assignment_id = $1 AND installed AND NOT counted ORDER BY opened_at, id;

-- name: CountSessionIfFirstOfDay :execrows
UPDATE sessions SET counted = true
WHERE sessions.tester_id = @tester_id AND sessions.id = @id AND NOT EXISTS (
    SELECT FROM sessions AS other
    WHERE other.app_id = sessions.app_id AND other.tester_id = sessions.tester_id
        AND other.day = sessions.day AND other.counted
);

-- name: IsPhoneSignedIn :one
SELECT EXISTS (SELECT FROM auth_sessions WHERE id = @auth_session_id AND expires_at > @now);
