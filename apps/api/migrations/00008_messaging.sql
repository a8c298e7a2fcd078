-- +goose Up
CREATE TABLE conversations (
    id                        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    center_id                 uuid NOT NULL REFERENCES centers,
    partner_id                uuid NOT NULL UNIQUE REFERENCES partners ON DELETE CASCADE,
    last_sequence             bigint NOT NULL DEFAULT 0,
    last_message_at           timestamptz,
    staff_unread_count        integer NOT NULL DEFAULT 0,
    staff_read_sequence       bigint NOT NULL DEFAULT 0,
    staff_reminded_sequence   bigint NOT NULL DEFAULT 0,
    partner_unread_count      integer NOT NULL DEFAULT 0,
    partner_read_sequence     bigint NOT NULL DEFAULT 0,
    partner_reminded_sequence bigint NOT NULL DEFAULT 0,
    CHECK (staff_unread_count BETWEEN 0 AND last_sequence - staff_read_sequence),
    CHECK (partner_unread_count BETWEEN 0 AND last_sequence - partner_read_sequence)
);
CREATE INDEX conversations_activity_idx ON conversations (center_id, COALESCE(last_message_at, '0001-01-01Z') DESC);

INSERT INTO conversations (center_id, partner_id) SELECT center_id, id FROM partners;

CREATE TABLE messages (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    conversation_id uuid NOT NULL REFERENCES conversations,
    sequence        bigint NOT NULL,
    client_id       uuid,
    sender_id       uuid NOT NULL REFERENCES users,
    from_staff      boolean NOT NULL,
    text            text NOT NULL,
    image_key       uuid REFERENCES media_files,
    sent_at         timestamptz NOT NULL,
    UNIQUE (conversation_id, sequence),
    CHECK (text <> '' OR image_key IS NOT NULL)
);

-- +goose Down
DROP TABLE messages, conversations;
