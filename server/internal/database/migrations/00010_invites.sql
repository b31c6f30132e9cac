-- +goose Up
-- An app's latest invite. Revoking deletes the row, and so does replacing an expired one.
CREATE TABLE invites (
    -- Not hashed, because My App shows the link again.
    token text PRIMARY KEY,
    app_id uuid NOT NULL UNIQUE REFERENCES apps,
    expires_at timestamptz NOT NULL
);

-- The members who joined through an invite, once each.
CREATE TABLE invite_uses (
    token text NOT NULL REFERENCES invites ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES members,
    PRIMARY KEY (token, member_id)
);

CREATE INDEX invite_uses_member_idx ON invite_uses (member_id);

-- The invites of apps that take testers. A query adds the condition on expires_at.
CREATE VIEW live_invites AS
SELECT
    invites.token,
    invites.app_id,
    invites.expires_at,
    (SELECT count(*) FROM invite_uses WHERE invite_uses.token = invites.token) AS use_count
FROM invites
JOIN apps ON apps.id = invites.app_id
WHERE apps.status IN ('recruiting', 'testing') AND NOT apps.is_owner_suspended;

-- +goose Down
DROP VIEW live_invites;
DROP TABLE invite_uses, invites;
