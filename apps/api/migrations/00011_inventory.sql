-- +goose Up
CREATE TABLE inventory_items (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    center_id    uuid NOT NULL REFERENCES centers,
    name         text COLLATE natural_order NOT NULL,
    sku          text COLLATE natural_order NOT NULL,
    unit         text NOT NULL,
    location     text NOT NULL,
    quantity     numeric(18, 6) NOT NULL CHECK (quantity >= 0),
    min_quantity numeric(18, 6) NOT NULL CHECK (min_quantity >= 0),
    low_stock    boolean NOT NULL GENERATED ALWAYS AS (quantity <= min_quantity) STORED,
    archived     boolean NOT NULL DEFAULT false,
    version      integer NOT NULL DEFAULT 1,
    created_at   timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX inventory_items_sku_key ON inventory_items (center_id, lower(sku));
CREATE INDEX inventory_items_name_idx ON inventory_items (center_id, name, id);
CREATE INDEX inventory_items_low_stock_idx ON inventory_items (center_id, name, id) WHERE low_stock AND NOT archived;

CREATE TABLE stock_movements (
    id         uuid PRIMARY KEY,
    -- Assigned while the item is locked, so it orders the movements of one item.
    sequence   bigint GENERATED ALWAYS AS IDENTITY,
    item_id    uuid NOT NULL REFERENCES inventory_items,
    type       text NOT NULL CHECK (type IN ('receipt', 'issue', 'adjustment')),
    quantity   numeric(18, 6) NOT NULL CHECK (quantity >= 0),
    change     numeric(18, 6) NOT NULL,
    balance    numeric(18, 6) NOT NULL CHECK (balance >= 0),
    reason     text NOT NULL,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX stock_movements_item_id_idx ON stock_movements (item_id, sequence, id);

-- +goose Down
DROP TABLE stock_movements, inventory_items;
