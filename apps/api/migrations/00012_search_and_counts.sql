-- +goose Up
-- Strips separators, so that the search terms "a12" and "a 12" match the code A-12.
CREATE FUNCTION normalize_search_code(value text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN translate(normalize_search_text(value), ' -./', '');

ALTER TABLE premises DROP search_key, ADD search_code text GENERATED ALWAYS AS (normalize_search_code(unit_code)) STORED;
ALTER TABLE partners ADD search_code text GENERATED ALWAYS AS (normalize_search_code(tax_id)) STORED;
ALTER TABLE inventory_items ADD search_code text GENERATED ALWAYS AS (normalize_search_code(sku)) STORED;

ALTER TABLE tasks ADD search_title text GENERATED ALWAYS AS (normalize_search_text(title)) STORED;
CREATE INDEX tasks_search_title_idx ON tasks USING gin (center_id, search_title gin_trgm_ops)
    WITH (gin_pending_list_limit = 256);

-- The counts of filter tabs read only these indexes.
CREATE INDEX checklists_status_idx ON checklists (center_id, status);
CREATE INDEX contracts_end_date_idx ON contracts (center_id, end_date) INCLUDE (start_date, terminated_at);
DROP INDEX contracts_center_id_idx;

-- +goose Down
CREATE INDEX contracts_center_id_idx ON contracts (center_id);
DROP INDEX contracts_end_date_idx, checklists_status_idx;
ALTER TABLE tasks DROP search_title;
ALTER TABLE inventory_items DROP search_code;
ALTER TABLE partners DROP search_code;
ALTER TABLE premises DROP search_code, ADD search_key text GENERATED ALWAYS AS (normalize_search_text(unit_code)) STORED;
DROP FUNCTION normalize_search_code;
