-- name: LockSignInCounter :one
INSERT INTO sign_in_counters (key_hash, expires_at) VALUES ($1, $2)
ON CONFLICT (key_hash) DO UPDATE SET expires_at = excluded.expires_at
RETURNING event_times;

-- name: UpdateSignInCounter :exec
UPDATE sign_in_counters SET event_times = $2 WHERE key_hash = $1;

-- name: ReplaceEmailCode :exec
INSERT INTO email_codes (address_hash, code_hash, expires_at) VALUES ($1, $2, $3)
ON CONFLICT (address_hash) DO UPDATE
SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0;

-- name: CountEmailCodeAttempt :one
UPDATE email_codes SET attempt_count = attempt_count + 1 WHERE address_hash = $1 RETURNING *;

-- name: DeleteEmailCode :exec
DELETE FROM email_codes WHERE address_hash = $1;

-- name: CreateSuspendedAddress :exec
INSERT INTO suspended_addresses (address_hash) VALUES ($1) ON CONFLICT DO NOTHING;

-- name: GetOrCreateMember :one
-- The update changes nothing. It locks and returns the existing row.
INSERT INTO members (id, email, tester_email, status, last_active_at, created_at)
VALUES (
    @id, @email::text, @email::text,
    CASE WHEN EXISTS (SELECT FROM suspended_addresses WHERE address_hash = @address_hash)
        THEN 'suspended' ELSE 'active' END::member_status,
    @now, @now
)
ON CONFLICT (email) DO UPDATE SET id = members.id
RETURNING *;

-- name: LockMemberByGoogleSubject :one
SELECT id FROM members WHERE google_subject = @google_subject::text FOR NO KEY UPDATE;

-- name: LinkGoogleSubject :exec
UPDATE members SET google_subject = @google_subject::text WHERE id = @id;

-- name: CreateAuthSession :exec
INSERT INTO auth_sessions (id, member_id, expires_at, created_at) VALUES ($1, $2, $3, $4);

-- name: GetAuthSessionMember :one
SELECT
    auth_sessions.member_id, auth_sessions.expires_at,
    members.status, members.is_moderator, members.last_active_at
FROM auth_sessions
JOIN members ON members.id = auth_sessions.member_id
WHERE auth_sessions.id = @id AND auth_sessions.expires_at > @now AND members.status <> 'deleted';

-- name: ExtendAuthSession :exec
UPDATE auth_sessions SET expires_at = $2 WHERE id = $1;

-- name: DeleteAuthSession :exec
DELETE FROM auth_sessions WHERE id = $1;

-- name: DeleteExpiredAuthSessions :exec
DELETE FROM auth_sessions WHERE expires_at <= $1;

-- name: DeleteExpiredEmailCodes :exec
DELETE FROM email_codes WHERE expires_at <= $1;

-- name: DeleteExpiredSignInCounters :exec
DELETE FROM sign_in_counters WHERE expires_at <= $1;
