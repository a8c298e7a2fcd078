-- +goose Up
CREATE TABLE idempotency_keys (
    user_id     uuid NOT NULL REFERENCES users,
    key         uuid NOT NULL,
    fields_hash bytea NOT NULL,
    record_id   uuid NOT NULL,
    created_at  timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, key)
);

-- +goose Down
DROP TABLE idempotency_keys;
