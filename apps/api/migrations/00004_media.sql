-- +goose Up
-- An upload never expires, because a write that was queued offline can name it weeks later.
CREATE TABLE media_files (
    key          uuid PRIMARY KEY,
    uploader_id  uuid NOT NULL REFERENCES users,
    kind         text NOT NULL CHECK (kind IN ('photo', 'document')),
    name         text NOT NULL,
    content_type text NOT NULL,
    size         bigint NOT NULL,
    created_at   timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE media_attachments (
    media_key   uuid NOT NULL REFERENCES media_files,
    record_type text NOT NULL,
    record_id   uuid NOT NULL,
    PRIMARY KEY (media_key, record_type, record_id)
);

-- +goose Down
DROP TABLE media_attachments, media_files;
