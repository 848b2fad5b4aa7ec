-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    auth_subject          text NOT NULL UNIQUE,
    email                 text NOT NULL UNIQUE,
    display_name          text NOT NULL CHECK (char_length(display_name) <= 40),
    is_editor             boolean NOT NULL,
    default_reminder      text NOT NULL CHECK (default_reminder IN ('none', 'start', 'end', 'both')),
    email_reminders_on    boolean NOT NULL,
    ending_soon_emails_on boolean NOT NULL,
    unsubscribe_token     uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    created_at            timestamptz NOT NULL
);

CREATE TABLE feedback (
    id          uuid PRIMARY KEY,
    user_id     uuid REFERENCES users ON DELETE SET NULL,
    type        text NOT NULL CHECK (type IN ('improvement', 'missing_venue')),
    message     text NOT NULL CHECK (char_length(message) BETWEEN 1 AND 2000),
    venue_name  text NOT NULL,
    reply_email text NOT NULL,
    handled     boolean NOT NULL,
    created_at  timestamptz NOT NULL
);
CREATE INDEX feedback_user ON feedback (user_id) WHERE user_id IS NOT NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_expires_at ON sessions (expires_at);

CREATE TABLE sign_in_challenges (
    id            uuid PRIMARY KEY,
    email         text NOT NULL,
    code_hash     bytea NOT NULL,
    link_hash     bytea NOT NULL UNIQUE,
    attempt_count integer NOT NULL CHECK (attempt_count >= 0),
    used_by       text NOT NULL CHECK (used_by IN ('', 'code', 'link')),
    created_at    timestamptz NOT NULL,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX sign_in_challenges_email ON sign_in_challenges (email, created_at);

CREATE TABLE rate_limit_counters (
    key_hash      bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
