-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Lower-case words without accents or apostrophes, each after one space. LIKE '% word%' then matches
-- a word by its prefix, which the trigram index can answer even for a single letter. It is SQL, unlike
-- model.NormalizeName, so that generated columns keep it current for every writer.
CREATE FUNCTION to_search_text(original text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
    ' ' || replace(translate(lower(unaccent('unaccent', original)), '''`', ''), '&', ' and '),
    '[[:punct:][:space:]]+', ' ', 'g');

ALTER TABLE venues
    ADD COLUMN sort_name   text COLLATE "C" GENERATED ALWAYS AS (regexp_replace(to_search_text(name), '^ (the )?', '')) STORED,
    ADD COLUMN search_text text GENERATED ALWAYS AS (to_search_text(name || ' ' || other_names::text || ' ' || postcode)) STORED;
CREATE INDEX venues_sort_name ON venues (sort_name, id);
CREATE INDEX venues_search_text ON venues USING gin (search_text gin_trgm_ops);
CREATE INDEX venues_position ON venues (lat, lon);
CREATE INDEX venues_archived ON venues (archived); -- Counting the active venues then reads no row.

-- last_starts_at is London's wall-clock time at the start of the last day's session. A site has no last day.
ALTER TABLE events
    ADD COLUMN last_starts_at timestamp GENERATED ALWAYS AS (
        CASE kind WHEN 'site' THEN '9999-12-31' ELSE end_date + coalesce(start_time, '00:00') END) STORED,
    ADD COLUMN search_text text GENERATED ALWAYS AS (to_search_text(title)) STORED;
-- The included columns let the list's filters run without reading the table.
CREATE INDEX events_last_starts_at ON events (last_starts_at, id) INCLUDE (search_text, status);
CREATE INDEX events_unpublished ON events (status, last_starts_at, id) WHERE status <> 'published';
CREATE INDEX events_search_text ON events USING gin (search_text gin_trgm_ops);

-- The greatest last_starts_at among each venue's published events, so that finding the venues with
-- nothing listed reads no event. The triggers below maintain it.
CREATE TABLE venue_listings (
    venue_id       uuid PRIMARY KEY REFERENCES venues ON DELETE CASCADE,
    last_starts_at timestamp NOT NULL DEFAULT '-infinity'
);
CREATE INDEX venue_listings_last_starts_at ON venue_listings (last_starts_at);

-- +goose StatementBegin
CREATE FUNCTION create_venue_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO venue_listings (venue_id) SELECT id FROM new_venues;
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION extend_venue_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO venue_listings
    SELECT venue_id, max(last_starts_at) FROM new_events WHERE status = 'published' GROUP BY venue_id
    ON CONFLICT (venue_id) DO UPDATE SET last_starts_at = excluded.last_starts_at
    WHERE venue_listings.last_starts_at < excluded.last_starts_at;
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION recompute_venue_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE venue_listings SET last_starts_at = (
        SELECT coalesce(max(events.last_starts_at), '-infinity') FROM events
        WHERE events.venue_id = venue_listings.venue_id AND status = 'published')
    WHERE (venue_id, last_starts_at) IN (SELECT venue_id, last_starts_at FROM old_events WHERE status = 'published');
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER create_listings_on_insert AFTER INSERT ON venues REFERENCING NEW TABLE AS new_venues
    FOR EACH STATEMENT EXECUTE FUNCTION create_venue_listings();
CREATE TRIGGER extend_listings_on_insert AFTER INSERT ON events REFERENCING NEW TABLE AS new_events
    FOR EACH STATEMENT EXECUTE FUNCTION extend_venue_listings();
CREATE TRIGGER extend_listings_on_update AFTER UPDATE ON events REFERENCING NEW TABLE AS new_events
    FOR EACH STATEMENT EXECUTE FUNCTION extend_venue_listings();
CREATE TRIGGER recompute_listings_on_update AFTER UPDATE ON events REFERENCING OLD TABLE AS old_events
    FOR EACH STATEMENT EXECUTE FUNCTION recompute_venue_listings();
CREATE TRIGGER recompute_listings_on_delete AFTER DELETE ON events REFERENCING OLD TABLE AS old_events
    FOR EACH STATEMENT EXECUTE FUNCTION recompute_venue_listings();

CREATE INDEX feedback_inbox ON feedback ((NOT handled), created_at, id);
CREATE INDEX news_items_active_from ON news_items (active_from, id);
