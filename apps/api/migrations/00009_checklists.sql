-- +goose Up
CREATE TABLE checklist_templates (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    center_id uuid NOT NULL REFERENCES centers,
    name      text COLLATE natural_order NOT NULL,
    points    jsonb NOT NULL CHECK (jsonb_array_length(points) BETWEEN 1 AND 200),
    version   integer NOT NULL DEFAULT 1
);
CREATE INDEX checklist_templates_name_idx ON checklist_templates (center_id, name, id);

CREATE TABLE checklists (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    center_id      uuid NOT NULL REFERENCES centers,
    premises_id    uuid NOT NULL REFERENCES premises,
    partner_id     uuid REFERENCES partners,
    scheduled_date date NOT NULL,
    status         text NOT NULL CHECK (status IN ('draft', 'in_progress', 'completed')),
    point_count    integer NOT NULL CHECK (point_count BETWEEN 1 AND 200),
    passed_count   integer NOT NULL DEFAULT 0,
    failed_count   integer NOT NULL DEFAULT 0,
    inspector_id   uuid REFERENCES users,
    completed_at   timestamptz,
    version        integer NOT NULL DEFAULT 1,
    created_at     timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT checklists_completion_check CHECK (status <> 'completed'
        OR passed_count + failed_count = point_count AND inspector_id IS NOT NULL AND completed_at IS NOT NULL)
);
CREATE INDEX checklists_scheduled_date_idx ON checklists (center_id, scheduled_date, id);
CREATE INDEX checklists_open_idx ON checklists (center_id, scheduled_date, id) WHERE status <> 'completed';
CREATE INDEX checklists_premises_id_idx ON checklists (premises_id, scheduled_date, id);
CREATE INDEX checklists_partner_id_idx ON checklists (partner_id, scheduled_date, id);
CREATE INDEX checklists_inspector_id_idx ON checklists (inspector_id) WHERE status <> 'completed';

CREATE TABLE checklist_points (
    id           uuid PRIMARY KEY,
    checklist_id uuid NOT NULL REFERENCES checklists,
    position     integer NOT NULL,
    label        text NOT NULL,
    result       text NOT NULL CHECK (result IN ('pending', 'passed', 'not_passed')),
    observation  text NOT NULL DEFAULT '',
    photo_keys   jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_array_length(photo_keys) <= 5),
    CONSTRAINT checklist_points_position_key UNIQUE (checklist_id, position)
);

-- +goose StatementBegin
CREATE FUNCTION reject_completed_checklist_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE check_violation USING CONSTRAINT = 'checklists_read_only', MESSAGE = format('checklist %s is completed', OLD.id);
END
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION reject_completed_point_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM checklists WHERE id IN (OLD.checklist_id, NEW.checklist_id) AND status = 'completed') THEN
        RAISE check_violation USING CONSTRAINT = 'checklists_read_only',
            MESSAGE = format('checklist of point %s is completed', coalesce(OLD.id, NEW.id));
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER checklists_read_only BEFORE UPDATE OR DELETE ON checklists
    FOR EACH ROW WHEN (OLD.status = 'completed') EXECUTE FUNCTION reject_completed_checklist_write();
CREATE TRIGGER checklist_points_read_only AFTER INSERT OR UPDATE OR DELETE ON checklist_points
    FOR EACH ROW EXECUTE FUNCTION reject_completed_point_write();

-- +goose Down
DROP TABLE checklist_points, checklists, checklist_templates;
DROP FUNCTION reject_completed_point_write, reject_completed_checklist_write;
