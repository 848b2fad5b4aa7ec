-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE photos (
    id         uuid PRIMARY KEY,
    thumbnail  bytea NOT NULL,
    cover      bytea NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE TABLE venues (
    id                uuid PRIMARY KEY,
    external_id       text NOT NULL DEFAULT '',
    name              text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
    other_names       jsonb NOT NULL DEFAULT '[]',
    category          text NOT NULL CHECK (category IN ('museum', 'gallery', 'theatre', 'music', 'site', 'other')),
    address           text NOT NULL DEFAULT '',
    postcode          text NOT NULL DEFAULT '',
    lat               double precision NOT NULL CHECK (lat BETWEEN 51.2867 AND 51.6919),
    lon               double precision NOT NULL CHECK (lon BETWEEN -0.5104 AND 0.3341),
    description       text NOT NULL DEFAULT '',
    opening_notes     text NOT NULL DEFAULT '',
    opening_hours     jsonb,
    website_url       text NOT NULL DEFAULT '' CHECK (website_url = '' OR website_url ILIKE 'https://%'),
    step_free_entry   text NOT NULL DEFAULT 'unknown' CHECK (step_free_entry IN ('yes', 'no', 'unknown')),
    accessible_toilet text NOT NULL DEFAULT 'unknown' CHECK (accessible_toilet IN ('yes', 'no', 'unknown')),
    hearing_loop      text NOT NULL DEFAULT 'unknown' CHECK (hearing_loop IN ('yes', 'no', 'unknown')),
    photo             jsonb,
    photo_id          uuid GENERATED ALWAYS AS ((photo ->> 'id')::uuid) STORED REFERENCES photos,
    archived          boolean NOT NULL DEFAULT false,
    updated_at        timestamptz NOT NULL
);
CREATE INDEX venues_photo ON venues (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE events (
    id              uuid PRIMARY KEY,
    external_id     text NOT NULL DEFAULT '',
    venue_id        uuid NOT NULL REFERENCES venues,
    series_id       uuid,
    title           text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 150),
    kind            text NOT NULL CHECK (kind IN ('event', 'exhibition', 'site')),
    start_date      date NOT NULL,
    end_date        date NOT NULL CHECK (end_date >= start_date),
    start_time      time(0),
    end_time        time(0),
    price_type      text NOT NULL DEFAULT 'unknown' CHECK (price_type IN ('free', 'paid', 'unknown')),
    price_note      text NOT NULL DEFAULT '',
    booking_url     text NOT NULL DEFAULT '' CHECK (booking_url = '' OR booking_url ILIKE 'https://%'),
    access_features jsonb NOT NULL DEFAULT '[]',
    description     text NOT NULL DEFAULT '',
    photo           jsonb,
    photo_id        uuid GENERATED ALWAYS AS ((photo ->> 'id')::uuid) STORED REFERENCES photos,
    status          text NOT NULL CHECK (status IN ('draft', 'published', 'cancelled')),
    updated_at      timestamptz NOT NULL
);
CREATE INDEX events_venue ON events (venue_id, start_date);
CREATE INDEX events_series ON events (series_id, start_date) WHERE series_id IS NOT NULL;
CREATE INDEX events_photo ON events (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE news_items (
    id          uuid PRIMARY KEY,
    title       text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 100),
    body        text NOT NULL,
    active_from timestamptz NOT NULL,
    active_to   timestamptz NOT NULL CHECK (active_to >= active_from),
    updated_at  timestamptz NOT NULL
);
CREATE INDEX news_items_active_to ON news_items (active_to);
