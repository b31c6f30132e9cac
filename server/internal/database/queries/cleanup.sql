-- name: DeleteNotificationsCreatedBefore :exec
DELETE FROM notifications WHERE created_at < $1;

-- name: DeleteExpiredInvites :exec
DELETE FROM invites WHERE expires_at <= $1;
