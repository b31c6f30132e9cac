-- +goose Up
CREATE TYPE moderation_action_type AS ENUM (
    'dismiss_case', 'dismiss_flag', 'suspend', 'unsuspend', 'reinstate', 'uphold_dispute', 'reject_dispute',
    'confirm_start_failure', 'remove_content', 'archive_app'
);

-- The audit log.
CREATE TABLE moderation_actions (
    id uuid PRIMARY KEY,
    moderator_id uuid NOT NULL REFERENCES members,
    type moderation_action_type NOT NULL,
    -- The member whom the action is about.
    member_id uuid NOT NULL REFERENCES members,
    app_id uuid REFERENCES apps,
    -- Empty once a member whom it may name is deleted.
    reason text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX moderation_actions_log_idx ON moderation_actions (created_at, id);
CREATE INDEX moderation_actions_member_idx ON moderation_actions (member_id);
CREATE INDEX moderation_actions_app_idx ON moderation_actions (app_id);

CREATE TYPE case_kind AS ENUM ('abuse', 'dispute', 'start_failure');
CREATE TYPE case_subject_type AS ENUM ('member', 'app', 'report', 'message');
CREATE TYPE abuse_category AS ENUM (
    'spam', 'harassment', 'inappropriate', 'malware', 'fake_testing', 'package_id_claim', 'other'
);

CREATE TABLE moderation_cases (
    id uuid PRIMARY KEY,
    kind case_kind NOT NULL,
    reporter_id uuid NOT NULL REFERENCES members,
    accused_id uuid NOT NULL REFERENCES members,
    subject_type case_subject_type NOT NULL,
    -- No foreign key, because a case outlives removed content.
    subject_id uuid NOT NULL,
    -- Its owner is always the reporter or the accused.
    app_id uuid REFERENCES apps,
    category abuse_category,
    note text NOT NULL,
    -- A copy of the subject's text, so that a later edit does not change the evidence.
    excerpt text NOT NULL,
    -- The decision. Null while the case is open.
    action_id uuid REFERENCES moderation_actions,
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'abuse') = (category IS NOT NULL))
);

CREATE UNIQUE INDEX moderation_cases_open_idx ON moderation_cases (subject_id, kind, reporter_id) WHERE action_id IS NULL;
CREATE INDEX moderation_cases_queue_idx ON moderation_cases (created_at, id) WHERE action_id IS NULL;
CREATE INDEX moderation_cases_reporter_idx ON moderation_cases (reporter_id);
CREATE INDEX moderation_cases_accused_idx ON moderation_cases (accused_id);

CREATE VIEW moderation_case_details AS
SELECT
    cases.*,
    reporters.display_name AS reporter_name,
    accused.display_name AS accused_name,
    accused.status AS accused_status,
    apps.name AS app_name,
    apps.package_id AS app_package_id,
    apps.icon_key AS app_icon_key,
    apps.status AS app_status
FROM moderation_cases AS cases
JOIN members AS reporters ON reporters.id = cases.reporter_id
JOIN members AS accused ON accused.id = cases.accused_id
LEFT JOIN apps ON apps.id = cases.app_id;

CREATE VIEW moderation_action_details AS
SELECT actions.*, moderators.display_name AS moderator_name, members.display_name AS member_name, apps.name AS app_name
FROM moderation_actions AS actions
JOIN members AS moderators ON moderators.id = actions.moderator_id
JOIN members ON members.id = actions.member_id
LEFT JOIN apps ON apps.id = actions.app_id;

CREATE VIEW unresolved_flags AS
SELECT flags.id, flags.reason, flags.created_at, flags.assignment_id, assignments.tester_id, apps.owner_id
FROM flags
JOIN assignments ON assignments.id = flags.assignment_id AND assignments.ended_at IS NULL AND assignments.state = 'flagged'
JOIN apps ON apps.id = assignments.app_id
WHERE NOT flags.resolved;

CREATE INDEX flags_queue_idx ON flags (created_at, id) WHERE NOT resolved;
CREATE INDEX assignments_automatic_drop_idx ON assignments (ended_at, id)
    WHERE drop_reason IN ('uninstalled', 'inactive', 'opt_in_deadline');
CREATE INDEX members_moderator_idx ON members (id) WHERE is_moderator;
CREATE INDEX members_suspended_idx ON members (display_name, id) WHERE status = 'suspended';
CREATE INDEX blocks_list_idx ON blocks (blocker_id, created_at, blocked_id);

-- +goose Down
DROP INDEX blocks_list_idx, members_suspended_idx, members_moderator_idx, assignments_automatic_drop_idx, flags_queue_idx;
DROP VIEW unresolved_flags, moderation_action_details, moderation_case_details;
DROP TABLE moderation_cases, moderation_actions;
DROP TYPE abuse_category, case_subject_type, case_kind, moderation_action_type;
