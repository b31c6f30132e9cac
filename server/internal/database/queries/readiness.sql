-- name: DeleteMemberReadinessData :exec
WITH own_apps AS (
    SELECT apps.id FROM apps WHERE apps.owner_id = @member_id
), deleted_features AS (
    DELETE FROM features WHERE features.app_id IN (SELECT own_apps.id FROM own_apps)
), deleted_releases AS (
    DELETE FROM releases WHERE releases.app_id IN (SELECT own_apps.id FROM own_apps)
), deleted_console_counts AS (
    DELETE FROM console_counts WHERE console_counts.app_id IN (SELECT own_apps.id FROM own_apps)
), deleted_applications AS (
    DELETE FROM applications WHERE applications.app_id IN (SELECT own_apps.id FROM own_apps)
)
UPDATE feature_ticks SET note = '' WHERE feature_ticks.tester_id = @member_id AND feature_ticks.note <> '';
