-- +goose Up
-- A notification holds ids only. Names are joined when it is read, so a deletion leaves none behind.
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members,
    type text NOT NULL,
    actor_id uuid REFERENCES members,
    app_id uuid REFERENCES apps,
    target_id uuid,
    deadline_at timestamptz,
    amount integer,
    read_at timestamptz,
    -- The auth sessions whose phones have claimed this notification.
    claimed_by uuid[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL
);

CREATE INDEX notifications_inbox_idx ON notifications (member_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (member_id, created_at) WHERE read_at IS NULL;
CREATE INDEX notifications_retention_idx ON notifications (created_at);

-- A name is empty when there is no actor or app, or when it was deleted.
CREATE VIEW notification_details AS
SELECT
    notifications.id,
    notifications.member_id,
    notifications.type,
    coalesce((SELECT display_name FROM members WHERE members.id = notifications.actor_id), '')::text AS actor_name,
    notifications.app_id,
    coalesce((SELECT name FROM apps WHERE apps.id = notifications.app_id), '')::text AS app_name,
    notifications.target_id,
    notifications.deadline_at,
    notifications.amount,
    notifications.read_at,
    notifications.created_at
FROM notifications;

-- A member without a row has the default settings.
CREATE TABLE notification_settings (
    member_id uuid PRIMARY KEY REFERENCES members,
    disabled_categories text[] NOT NULL,
    daily_reminder_hour integer NOT NULL CHECK (daily_reminder_hour BETWEEN 0 AND 23)
);

-- The phones that have permission to show notifications.
CREATE TABLE devices (
    auth_session_id uuid PRIMARY KEY REFERENCES auth_sessions ON DELETE CASCADE,
    token text NOT NULL
);

-- PostgreSQL delivers the event at commit, once per distinct payload. notification.Hub parses it.
CREATE FUNCTION publish_live_event(topic text, member_id uuid) RETURNS void
LANGUAGE sql AS $$ SELECT pg_notify('live_events', topic || ':' || member_id::text) $$;

-- Whatever deletes an auth session, its WebSocket closes on every instance.
-- +goose StatementBegin
CREATE FUNCTION publish_auth_session_deletion() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM publish_live_event('auth_session_deleted', OLD.member_id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER auth_sessions_publish_deletion AFTER DELETE ON auth_sessions
FOR EACH ROW EXECUTE FUNCTION publish_auth_session_deletion();

-- +goose Down
DROP TRIGGER auth_sessions_publish_deletion ON auth_sessions;
DROP FUNCTION publish_auth_session_deletion, publish_live_event;
DROP VIEW notification_details;
DROP TABLE devices, notification_settings, notifications;
