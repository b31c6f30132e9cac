-- +goose Up
CREATE TYPE bug_report_type AS ENUM ('bug', 'session_failed', 'feedback');
CREATE TYPE bug_report_status AS ENUM ('open', 'fixed', 'verified', 'closed');
CREATE TYPE dispute_state AS ENUM ('pending', 'upheld', 'rejected');

CREATE TABLE bug_reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES members,
    client_id uuid NOT NULL,
    assignment_id uuid NOT NULL REFERENCES assignments,
    app_id uuid NOT NULL REFERENCES apps,
    round integer NOT NULL,
    type bug_report_type NOT NULL,
    title text NOT NULL,
    steps text NOT NULL,
    device_model text NOT NULL DEFAULT '',
    android_version text NOT NULL DEFAULT '',
    version_code bigint,
    status bug_report_status NOT NULL DEFAULT 'open',
    fixed_version_code bigint,
    fix_note text NOT NULL DEFAULT '',
    fixed_at timestamptz,
    -- When the reporter was asked to retest the current fix.
    retest_requested_at timestamptz,
    reopened_at timestamptz,
    -- Null unless the owner disputed the report. 'upheld' means that the report is invalid.
    dispute_state dispute_state,
    is_read_by_owner boolean NOT NULL DEFAULT false,
    -- The reporter's calendar day at created_at, which is the report's day in activity_days.
    day date NOT NULL,
    -- When the report was written. A queued report is received later.
    created_at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    UNIQUE (reporter_id, client_id),
    CHECK ((status IN ('fixed', 'verified')) = (fixed_version_code IS NOT NULL)),
    CHECK ((fixed_version_code IS NULL) = (fixed_at IS NULL))
);

CREATE INDEX bug_reports_app_idx ON bug_reports (app_id, created_at, id);
CREATE INDEX bug_reports_reporter_idx ON bug_reports (reporter_id, created_at, id);
CREATE INDEX bug_reports_assignment_idx ON bug_reports (assignment_id);
CREATE INDEX bug_reports_retest_idx ON bug_reports (reporter_id, app_id)
    WHERE status = 'fixed' AND retest_requested_at IS NULL;

CREATE TABLE bug_report_images (
    report_id uuid NOT NULL REFERENCES bug_reports ON DELETE CASCADE,
    image_index integer NOT NULL,
    image_key text NOT NULL,
    thumbnail_key text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    PRIMARY KEY (report_id, image_index)
);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    assignment_id uuid NOT NULL REFERENCES assignments,
    sender_id uuid NOT NULL REFERENCES members,
    client_id uuid NOT NULL,
    report_id uuid REFERENCES bug_reports ON DELETE SET NULL,
    text text NOT NULL,
    is_read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (sender_id, client_id)
);

CREATE INDEX messages_thread_idx ON messages (assignment_id, created_at, id);
CREATE INDEX messages_unread_idx ON messages (assignment_id) WHERE NOT is_read;
CREATE INDEX messages_report_idx ON messages (report_id, created_at, id) WHERE report_id IS NOT NULL;

-- +goose Down
DROP TABLE messages, bug_report_images, bug_reports;
DROP TYPE dispute_state, bug_report_status, bug_report_type;
