-- +goose Up
-- A row is also the queue entry of its own emails, so one row lock orders every change to them and
-- deleting it leaves nothing to send. The free space lets a claim update a row within its page.
CREATE TABLE saved_events (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    event_id         uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    reminder         text NOT NULL CHECK (reminder IN ('none', 'start', 'end', 'both')),
    schedule         jsonb NOT NULL DEFAULT '{}',
    -- These three summarise schedule for the indexes below, and are written with it.
    next_attempt_at  timestamptz,
    next_due_at      timestamptz,
    last_failed_at   timestamptz,
    claim_id         uuid,
    lease_expires_at timestamptz,
    created_at       timestamptz NOT NULL,
    UNIQUE (user_id, event_id),
    CHECK ((claim_id IS NULL) = (lease_expires_at IS NULL))
) WITH (fillfactor = 85);
CREATE INDEX saved_events_event ON saved_events (event_id);
CREATE INDEX saved_events_next_attempt ON saved_events (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX saved_events_next_due ON saved_events (next_due_at) WHERE next_due_at IS NOT NULL;
CREATE INDEX saved_events_last_failed ON saved_events (last_failed_at) WHERE last_failed_at IS NOT NULL;
