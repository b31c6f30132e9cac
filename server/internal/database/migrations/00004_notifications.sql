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
    created_at timestamptz NOT NULL
);

CREATE INDEX notifications_inbox_idx ON notifications (member_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (member_id) WHERE read_at IS NULL;

-- +goose Down
DROP TABLE notifications;
