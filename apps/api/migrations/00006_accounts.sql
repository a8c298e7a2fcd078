-- +goose Up
CREATE TABLE password_requests (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users,
    purpose    text NOT NULL CHECK (purpose IN ('invite', 'reset')),
    status     text NOT NULL CHECK (status IN ('pending', 'used', 'revoked')),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX password_requests_user_id_idx ON password_requests (user_id);
CREATE UNIQUE INDEX password_requests_pending_invite_key ON password_requests (user_id)
    WHERE purpose = 'invite' AND status = 'pending';

-- Each delivery attempt adds a code, so the link works in every copy of a mail that arrives twice.
CREATE TABLE account_codes (
    code_hash  text PRIMARY KEY,
    request_id uuid NOT NULL REFERENCES password_requests,
    expires_at timestamptz NOT NULL
);
CREATE INDEX account_codes_request_id_idx ON account_codes (request_id, expires_at);

CREATE INDEX users_deletion_requested_at_idx ON users (deletion_requested_at, id) WHERE deletion_requested_at IS NOT NULL;

-- +goose Down
DROP INDEX users_deletion_requested_at_idx;
DROP TABLE account_codes, password_requests;
