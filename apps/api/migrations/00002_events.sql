-- +goose Up
CREATE TABLE events (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    center_id        uuid NOT NULL REFERENCES centers,
    title            text NOT NULL,
    description      text NOT NULL DEFAULT '',
    place            text NOT NULL,
    start_at         timestamptz NOT NULL,
    end_at           timestamptz NOT NULL,
    capacity         integer CHECK (capacity >= 1),
    registered_count integer NOT NULL DEFAULT 0 CHECK (registered_count >= 0),
    published        boolean NOT NULL DEFAULT false,
    cancelled_at     timestamptz,
    version          integer NOT NULL DEFAULT 1,
    created_at       timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT events_period_check CHECK (end_at > start_at),
    CONSTRAINT events_within_capacity_check CHECK (registered_count <= capacity),
    CONSTRAINT events_draft_check CHECK (published OR registered_count = 0)
);
CREATE INDEX events_start_at_idx ON events (center_id, start_at, id);
CREATE INDEX events_end_at_idx ON events (center_id, end_at);

CREATE TABLE event_registrations (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id   uuid NOT NULL REFERENCES events,
    partner_id uuid NOT NULL REFERENCES partners,
    user_id    uuid NOT NULL REFERENCES users,
    status     text NOT NULL CHECK (status IN ('registered', 'cancelled')),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX event_registrations_active_key ON event_registrations (partner_id, event_id)
    WHERE status = 'registered';
CREATE INDEX event_registrations_attendees_idx ON event_registrations (event_id, created_at, id)
    WHERE status = 'registered';

-- +goose Down
DROP TABLE event_registrations, events;
