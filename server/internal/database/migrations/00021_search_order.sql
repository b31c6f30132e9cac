-- +goose Up
-- With a copy of Discovery's sort key, a search sorts its matches without reading their rows in apps.
-- No index covers the copy and pages keep free space, so an update of it leaves the trigram index alone.
TRUNCATE app_search_texts;
ALTER TABLE app_search_texts
    SET (fillfactor = 80),
    ADD COLUMN owner_id uuid NOT NULL,
    ADD COLUMN is_unboosted boolean NOT NULL,
    ADD COLUMN negated_score integer NOT NULL,
    ADD COLUMN tester_count integer NOT NULL,
    ADD COLUMN created_at timestamptz NOT NULL;

CREATE VIEW searchable_apps AS
SELECT id, get_app_search_text(name, package_id) AS search_text, owner_id, boosted_until IS NULL AS is_unboosted,
    -owner_activity_score AS negated_score, tester_count, created_at
FROM apps
WHERE status IN ('recruiting', 'testing') AND NOT is_owner_suspended;

INSERT INTO app_search_texts SELECT * FROM searchable_apps;

-- +goose StatementBegin
CREATE OR REPLACE FUNCTION store_app_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM app_search_texts WHERE app_id = NEW.id;
    INSERT INTO app_search_texts SELECT * FROM searchable_apps WHERE id = NEW.id;
    RETURN NULL;
END
$$;

CREATE FUNCTION store_app_search_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE app_search_texts
    SET is_unboosted = NEW.boosted_until IS NULL, negated_score = -NEW.owner_activity_score, tester_count = NEW.tester_count
    WHERE app_id = NEW.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

DROP TRIGGER apps_search_text_update ON apps;
CREATE TRIGGER apps_search_text_update AFTER UPDATE OF name, package_id, status, is_owner_suspended ON apps
    FOR EACH ROW
    WHEN (
        (OLD.name, OLD.package_id, OLD.status, OLD.is_owner_suspended)
        IS DISTINCT FROM (NEW.name, NEW.package_id, NEW.status, NEW.is_owner_suspended)
    )
    EXECUTE FUNCTION store_app_search_text();
CREATE TRIGGER apps_search_order_update AFTER UPDATE OF boosted_until, owner_activity_score, tester_count ON apps
    FOR EACH ROW
    WHEN (
        (OLD.boosted_until, OLD.owner_activity_score, OLD.tester_count)
        IS DISTINCT FROM (NEW.boosted_until, NEW.owner_activity_score, NEW.tester_count)
    )
    EXECUTE FUNCTION store_app_search_order();

-- +goose Down
DROP TRIGGER apps_search_order_update ON apps;
DROP FUNCTION store_app_search_order;
DROP VIEW searchable_apps;
ALTER TABLE app_search_texts
    RESET (fillfactor),
    DROP COLUMN owner_id,
    DROP COLUMN is_unboosted,
    DROP COLUMN negated_score,
    DROP COLUMN tester_count,
    DROP COLUMN created_at;

INSERT INTO app_search_texts
SELECT id, get_app_search_text(name, package_id) FROM apps WHERE status IN ('recruiting', 'testing')
ON CONFLICT DO NOTHING;

-- +goose StatementBegin
CREATE OR REPLACE FUNCTION store_app_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM app_search_texts WHERE app_id = NEW.id;
    IF NEW.status IN ('recruiting', 'testing') THEN
        INSERT INTO app_search_texts VALUES (NEW.id, get_app_search_text(NEW.name, NEW.package_id));
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
