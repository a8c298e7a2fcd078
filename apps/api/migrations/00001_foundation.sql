-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Sorts digit sequences by value (A-2 before A-10) and letters alphabetically in any case.
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

-- unaccent is only STABLE. With a fixed dictionary it can be declared IMMUTABLE, as indexes require.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN lower(unaccent('unaccent'::regdictionary, value) COLLATE natural_order);

-- Escapes after normalizing, because unaccent maps some characters to LIKE wildcards.
CREATE FUNCTION build_search_pattern(term text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN '%' || regexp_replace(normalize_search_text(term), '([\\%_])', '\\\1', 'g') || '%';

CREATE TABLE centers (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name       text COLLATE natural_order NOT NULL,
    timezone   text NOT NULL,
    version    integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE partners (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    center_id     uuid NOT NULL REFERENCES centers,
    company_name  text COLLATE natural_order NOT NULL,
    tax_id        text COLLATE natural_order NOT NULL,
    contact_name  text NOT NULL DEFAULT '',
    contact_phone text NOT NULL DEFAULT '',
    contact_email text NOT NULL DEFAULT '',
    archived      boolean NOT NULL DEFAULT false,
    version       integer NOT NULL DEFAULT 1,
    created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX partners_tax_id_key ON partners (center_id, lower(tax_id));
CREATE INDEX partners_company_name_idx ON partners (center_id, company_name, id);

CREATE TABLE premises (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    center_id  uuid NOT NULL REFERENCES centers,
    unit_code  text COLLATE natural_order NOT NULL,
    search_key text GENERATED ALWAYS AS (normalize_search_text(unit_code)) STORED,
    floor      text NOT NULL,
    area_m2    numeric NOT NULL CHECK (area_m2 > 0),
    partner_id uuid REFERENCES partners,
    archived   boolean NOT NULL DEFAULT false,
    version    integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX premises_unit_code_key ON premises (center_id, lower(unit_code));
CREATE INDEX premises_unit_code_idx ON premises (center_id, unit_code, id);
CREATE INDEX premises_partner_id_idx ON premises (partner_id);

CREATE TABLE users (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                 text NOT NULL,
    display_name          text COLLATE natural_order NOT NULL,
    role                  text NOT NULL CHECK (role IN ('admin', 'employee', 'partner')),
    partner_id            uuid REFERENCES partners,
    password_hash         text,
    active                boolean NOT NULL DEFAULT true,
    push_enabled          boolean NOT NULL DEFAULT true,
    email_enabled         boolean NOT NULL DEFAULT true,
    deletion_requested_at timestamptz,
    created_at            timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT users_partner_role_check CHECK ((role = 'partner') = (partner_id IS NOT NULL))
);
CREATE UNIQUE INDEX users_email_key ON users (lower(email));
CREATE INDEX users_partner_id_idx ON users (partner_id);
CREATE INDEX users_admin_idx ON users (id) WHERE role = 'admin';

CREATE TABLE center_memberships (
    user_id   uuid NOT NULL REFERENCES users,
    center_id uuid NOT NULL REFERENCES centers,
    sequence  bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (user_id, center_id)
);
CREATE INDEX center_memberships_center_id_idx ON center_memberships (center_id);

CREATE TABLE employees (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    center_id           uuid NOT NULL REFERENCES centers,
    user_id             uuid NOT NULL REFERENCES users,
    full_name           text COLLATE natural_order NOT NULL,
    position            text NOT NULL DEFAULT '',
    department          text NOT NULL DEFAULT '',
    phone               text NOT NULL DEFAULT '',
    can_answer_messages boolean NOT NULL DEFAULT false,
    active              boolean NOT NULL DEFAULT true,
    version             integer NOT NULL DEFAULT 1,
    created_at          timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT employees_user_id_key UNIQUE (user_id, center_id)
);
CREATE INDEX employees_full_name_idx ON employees (center_id, full_name, id);

CREATE TABLE refresh_tokens (
    token_hash  text PRIMARY KEY,
    parent_hash text,
    session_id  uuid NOT NULL,
    user_id     uuid NOT NULL REFERENCES users,
    expires_at  timestamptz NOT NULL
);
CREATE INDEX refresh_tokens_user_id_idx ON refresh_tokens (user_id, session_id);

CREATE TABLE rate_limits (
    key_hash      text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);
CREATE INDEX rate_limits_expires_at_idx ON rate_limits (expires_at);

-- +goose Down
DROP TABLE rate_limits, refresh_tokens, employees, center_memberships, users, premises, partners, centers;
DROP FUNCTION build_search_pattern, normalize_search_text;
DROP COLLATION natural_order;
