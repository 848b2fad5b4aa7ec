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
