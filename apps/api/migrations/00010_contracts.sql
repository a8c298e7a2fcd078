-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE contracts (
    id                 uuid PRIMARY KEY,
    center_id          uuid NOT NULL REFERENCES centers,
    partner_id         uuid NOT NULL REFERENCES partners,
    premises_id        uuid NOT NULL REFERENCES premises,
    start_date         date NOT NULL,
    end_date           date NOT NULL,
    parties            text NOT NULL,
    clauses            text NOT NULL,
    document_keys      jsonb NOT NULL CHECK (jsonb_array_length(document_keys) <= 20),
    base_rent          numeric NOT NULL CHECK (base_rent >= 0),
    currency           text NOT NULL,
    maintenance_fee    numeric NOT NULL CHECK (maintenance_fee >= 0),
    deposit            numeric NOT NULL CHECK (deposit >= 0),
    payment_day        integer NOT NULL CHECK (payment_day BETWEEN 1 AND 28),
    trade_category     text NOT NULL,
    brand              text NOT NULL,
    opening_hours      text NOT NULL,
    terminated_at      timestamptz,
    termination_reason text,
    expiry_notified    boolean NOT NULL DEFAULT false,
    version            integer NOT NULL DEFAULT 1,
    created_at         timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT contracts_term_check CHECK (end_date > start_date),
    CONSTRAINT contracts_termination_check CHECK ((terminated_at IS NULL) = (termination_reason IS NULL)),
    CONSTRAINT contracts_term_excl
        EXCLUDE USING gist (premises_id WITH =, daterange(start_date, end_date, '[]') WITH &&) WHERE (terminated_at IS NULL)
);
CREATE INDEX contracts_center_id_idx ON contracts (center_id);
CREATE INDEX contracts_partner_id_idx ON contracts (partner_id);

-- The only definition of a contract's status; today is the center's date.
CREATE FUNCTION get_contract_status(start_date date, end_date date, terminated_at timestamptz, today date) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN CASE
        WHEN terminated_at IS NOT NULL THEN 'terminated'
        WHEN end_date < today THEN 'expired'
        WHEN end_date <= today + 60 THEN 'expiring'
        WHEN start_date > today THEN 'draft'
        ELSE 'active'
    END;

CREATE TABLE retrofits (
    id          uuid PRIMARY KEY,
    contract_id uuid NOT NULL REFERENCES contracts,
    premises_id uuid NOT NULL REFERENCES premises,
    description text NOT NULL,
    contractor  text NOT NULL,
    start_date  date NOT NULL,
    end_date    date,
    status      text NOT NULL CHECK (status IN ('planned', 'in_progress', 'completed')),
    file_keys   jsonb NOT NULL CHECK (jsonb_array_length(file_keys) <= 20),
    version     integer NOT NULL DEFAULT 1,
    created_at  timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT retrofits_period_check CHECK (end_date >= start_date)
);
CREATE INDEX retrofits_contract_id_idx ON retrofits (contract_id, start_date, id);

-- +goose Down
DROP TABLE retrofits, contracts;
DROP FUNCTION get_contract_status;
