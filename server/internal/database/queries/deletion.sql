-- name: LockMemberIDByEmail :one
SELECT id FROM members WHERE email = @email::text FOR NO KEY UPDATE;

-- name: IsMemberDeleted :one
SELECT EXISTS (SELECT FROM members WHERE id = $1 AND status = 'deleted');

-- name: DeleteSuspendedAddress :exec
DELETE FROM suspended_addresses WHERE address_hash = $1;

-- name: ScrubMember :exec
UPDATE members SET
    status = 'deleted', email = NULL, google_subject = NULL, display_name = '', tester_email = '',
    suspension_reason = NULL, is_moderator = false, time_zone = DEFAULT, country = NULL, android_api_level = NULL,
    terms_accepted_at = NULL, install_check_consent = false, group_joined = false, replacement_offers_enabled = false,
    credits = 0, activity_score = 0, score_decays_at = NULL, completed_test_count = 0, ended_test_count = 0
WHERE id = $1;

-- name: ListMemberImageKeys :many
-- The member's icons, and the screenshots of the reports that DeleteMemberReports deletes.
SELECT apps.icon_key::text AS image_key FROM apps WHERE apps.owner_id = @member_id AND apps.icon_key IS NOT NULL
UNION ALL
SELECT unnest(ARRAY[images.image_key, images.thumbnail_key])::text
FROM bug_report_images AS images
JOIN bug_reports ON bug_reports.id = images.report_id
WHERE bug_reports.reporter_id = @member_id
    OR bug_reports.app_id = ANY(ARRAY(SELECT own.id FROM apps AS own WHERE own.owner_id = @member_id));

-- name: DeleteMemberReports :exec
-- Reports about the member's apps are included: they show those apps and hold the member's fix notes.
DELETE FROM bug_reports
WHERE reporter_id = @member_id OR app_id = ANY(ARRAY(SELECT apps.id FROM apps WHERE apps.owner_id = @member_id));

-- name: DeleteMemberThreads :exec
-- Both sides of a thread are deleted, because replies name and quote the member.
DELETE FROM messages
WHERE assignment_id IN (
    SELECT assignments.id FROM assignments
    WHERE assignments.tester_id = @member_id
        OR assignments.app_id = ANY(ARRAY(SELECT apps.id FROM apps WHERE apps.owner_id = @member_id))
);

-- name: DeleteMemberCases :exec
-- The audit log keeps its entries, without the reasons that may name the member.
WITH deleted_cases AS (
    DELETE FROM moderation_cases AS cases
    WHERE cases.reporter_id = @member_id::uuid OR cases.accused_id = @member_id::uuid
    RETURNING cases.action_id
)
UPDATE moderation_actions AS actions SET reason = ''
WHERE actions.member_id = @member_id::uuid
    OR actions.app_id = ANY(ARRAY(SELECT apps.id FROM apps WHERE apps.owner_id = @member_id::uuid))
    OR actions.id = ANY(ARRAY(SELECT deleted_cases.action_id FROM deleted_cases));

-- name: ScrubMemberApps :exec
UPDATE apps SET
    name = '', package_id = '', icon_key = NULL, description = '', countries = DEFAULT, min_api_level = NULL,
    price = NULL, access_notes = '', completed_setup_steps = DEFAULT
WHERE owner_id = $1;

-- name: ScrubMemberSessions :exec
-- The rows stay, because they are the history of other members' apps.
UPDATE sessions SET time_zone = 'UTC' WHERE tester_id = $1 AND time_zone <> 'UTC';

-- name: DeleteMemberRows :exec
-- The rows that no other member's history depends on.
WITH
    deleted_drafts AS (DELETE FROM drafts WHERE drafts.member_id = @member_id::uuid),
    deleted_boosts AS (DELETE FROM boosts WHERE boosts.member_id = @member_id::uuid),
    deleted_days AS (DELETE FROM activity_days WHERE activity_days.member_id = @member_id::uuid),
    deleted_subscription AS (DELETE FROM next_app_subscriptions WHERE next_app_subscriptions.member_id = @member_id::uuid),
    deleted_invite_uses AS (DELETE FROM invite_uses WHERE invite_uses.member_id = @member_id::uuid),
    deleted_ledger AS (DELETE FROM credit_transactions WHERE credit_transactions.member_id = @member_id::uuid),
    deleted_blocks AS (DELETE FROM blocks WHERE blocks.blocker_id = @member_id::uuid OR blocks.blocked_id = @member_id::uuid)
DELETE FROM auth_sessions WHERE auth_sessions.member_id = @member_id::uuid;

-- name: ListPartnerIDs :many
-- The members who test the member's apps, or own an app that the member tests.
SELECT apps.owner_id AS partner_id FROM assignments JOIN apps ON apps.id = assignments.app_id
WHERE assignments.tester_id = @member_id
UNION
SELECT assignments.tester_id FROM assignments JOIN apps ON apps.id = assignments.app_id
WHERE apps.owner_id = @member_id;
