-- +goose Up
CREATE TABLE mail_outbox (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind            text NOT NULL,
    reference_id    uuid NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT '-infinity',
    -- Set while an instance sends the mail; it expires if that instance crashes.
    leased_until    timestamptz
);
CREATE INDEX mail_outbox_due_idx ON mail_outbox (kind, next_attempt_at, id);

CREATE TABLE notifications (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    -- Without a foreign key, whose check would share-lock one center row from every concurrent write.
    center_id   uuid NOT NULL,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    record_type text NOT NULL,
    record_id   uuid NOT NULL,
    title       text NOT NULL,
    body        text NOT NULL,
    read        boolean NOT NULL DEFAULT false,
    created_at  timestamptz NOT NULL
);
CREATE INDEX notifications_user_id_idx ON notifications (user_id, center_id, sequence);
CREATE INDEX notifications_unread_idx ON notifications (user_id, center_id) WHERE NOT read;
CREATE INDEX notifications_conversation_idx ON notifications (record_id) WHERE record_type = 'conversation' AND NOT read;

-- +goose Down
DROP TABLE notifications, mail_outbox;
