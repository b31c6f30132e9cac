-- name: PublishLiveEvents :exec
SELECT publish_live_event(events.topic, events.member_id)
FROM (SELECT unnest(@topics::text[]) AS topic, unnest(@member_ids::uuid[]) AS member_id) AS events;

-- name: InsertNotifications :exec
-- Takes a JSON array of rows, and leaves out those for deleted members.
INSERT INTO notifications (id, member_id, type, actor_id, app_id, target_id, deadline_at, amount, created_at)
SELECT sent.id, sent.member_id, sent.type, sent.actor_id, sent.app_id, sent.target_id, sent.deadline_at, sent.amount, sent.created_at
FROM json_populate_recordset(NULL::notifications, @rows::json) AS sent
WHERE (SELECT members.status FROM members WHERE members.id = sent.member_id) <> 'deleted';

-- name: ListNotifications :many
SELECT * FROM notification_details
WHERE member_id = @member_id AND (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY created_at DESC, id DESC
LIMIT @row_limit;

-- name: MarkNotificationsRead :execrows
UPDATE notifications SET read_at = @now::timestamptz
WHERE member_id = @member_id AND read_at IS NULL AND (@is_all::boolean OR id = ANY(@ids::uuid[]));

-- name: ClaimNotifications :many
-- A concurrent claim waits for the row lock, evaluates claimed_by again and skips the row.
WITH claimed AS (
    UPDATE notifications SET claimed_by = array_append(claimed_by, auth_sessions.id)
    FROM auth_sessions
    JOIN devices ON devices.auth_session_id = auth_sessions.id
    WHERE auth_sessions.id = @auth_session_id
        AND notifications.member_id = auth_sessions.member_id
        AND notifications.read_at IS NULL
        AND notifications.created_at >= greatest(auth_sessions.created_at, @oldest_time::timestamptz)
        AND auth_sessions.id <> ALL(notifications.claimed_by)
    RETURNING notifications.id
)
SELECT notification_details.* FROM notification_details
JOIN claimed ON claimed.id = notification_details.id
ORDER BY notification_details.created_at, notification_details.id;

-- name: GetNotificationSettings :one
SELECT * FROM notification_settings WHERE member_id = $1;

-- name: UpsertNotificationSettings :exec
INSERT INTO notification_settings (member_id, disabled_categories, daily_reminder_hour) VALUES ($1, $2, $3)
ON CONFLICT (member_id) DO UPDATE
SET disabled_categories = excluded.disabled_categories, daily_reminder_hour = excluded.daily_reminder_hour;

-- name: UpsertDevice :exec
INSERT INTO devices (auth_session_id, token)
SELECT auth_sessions.id, @token FROM auth_sessions WHERE auth_sessions.id = @auth_session_id FOR KEY SHARE
ON CONFLICT (auth_session_id) DO UPDATE SET token = excluded.token;

-- name: DeleteMemberNotificationData :exec
WITH deleted_settings AS (
    DELETE FROM notification_settings WHERE notification_settings.member_id = $1
)
DELETE FROM notifications WHERE notifications.member_id = $1;
