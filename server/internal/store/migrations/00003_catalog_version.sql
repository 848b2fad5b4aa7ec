-- +goose Up

-- One row. Every write to venues or events increments it, and its row lock makes versions commit in order.
CREATE TABLE catalog_version (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    version      bigint NOT NULL
);
INSERT INTO catalog_version (version) VALUES (1);

-- The version at which each venue, or one of its events, last changed. A replica reloads only these.
CREATE TABLE venue_versions (
    venue_id uuid PRIMARY KEY,
    version  bigint NOT NULL
);
CREATE INDEX venue_versions_version ON venue_versions (version);

-- +goose StatementBegin
CREATE FUNCTION record_catalog_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    venue_ids uuid[];
BEGIN
    IF TG_TABLE_NAME = 'venues' THEN
        venue_ids := ARRAY(SELECT id FROM changed_rows);
    ELSE
        venue_ids := ARRAY(SELECT DISTINCT venue_id FROM changed_rows);
    END IF;

    IF cardinality(venue_ids) > 0 THEN
        WITH incremented AS (UPDATE catalog_version SET version = version + 1 RETURNING version)
        INSERT INTO venue_versions (venue_id, version)
        SELECT unnest(venue_ids), version FROM incremented
        ON CONFLICT (venue_id) DO UPDATE SET version = excluded.version;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER record_insert AFTER INSERT ON venues REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_catalog_change();
CREATE TRIGGER record_update AFTER UPDATE ON venues REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_catalog_change();
CREATE TRIGGER record_delete AFTER DELETE ON venues REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_catalog_change();

CREATE TRIGGER record_insert AFTER INSERT ON events REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_catalog_change();
-- An event that moves changes both its old venue and its new one.
CREATE TRIGGER record_update_source AFTER UPDATE ON events REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_catalog_change();
CREATE TRIGGER record_update_target AFTER UPDATE ON events REFERENCING NEW TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_catalog_change();
CREATE TRIGGER record_delete AFTER DELETE ON events REFERENCING OLD TABLE AS changed_rows
    FOR EACH STATEMENT EXECUTE FUNCTION record_catalog_change();
