-- +goose Up

-- An import looks events up by external id. Byte order also lets it find a calendar's series by prefix.
CREATE INDEX events_external_id ON events (external_id COLLATE "C") WHERE external_id <> '';
