-- +goose Up
CREATE TABLE import_uploads (
    id                  uuid PRIMARY KEY,
    subject             text NOT NULL CHECK (subject IN ('venues', 'events')),
    file_name           text NOT NULL,
    content             bytea NOT NULL,
    state               text NOT NULL DEFAULT 'uploaded' CHECK (state IN ('uploaded', 'applying', 'applied', 'failed')),
    claim_token         uuid,
    claim_expires_at    timestamptz,
    processed_row_count integer NOT NULL DEFAULT 0,
    total_row_count     integer NOT NULL DEFAULT 0,
    report              jsonb,
    created_at          timestamptz NOT NULL
);
