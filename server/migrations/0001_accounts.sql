CREATE TYPE user_role AS ENUM ('admin', 'expert');

CREATE TABLE stations (
    station_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    registry_no text,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    time_zone text NOT NULL,
    invite_code text NOT NULL UNIQUE,
    trial_ends_at timestamptz NOT NULL,
    paid_until timestamptz,
    cloud_root_directory text NOT NULL DEFAULT 'Inspections',
    -- Incremented in the transaction of each change to an accepted inspection. The row lock orders
    -- the commits, whereas a timestamp or a sequence would let a reader skip a late commit.
    change_counter bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- Set by account deletion; a scheduled job then purges the station.
    deleted_at timestamptz
);

CREATE TABLE users (
    user_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    station_id uuid REFERENCES stations,
    role user_role,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((station_id IS NULL) = (role IS NULL))
);

CREATE INDEX users_station_index ON users (station_id);
CREATE UNIQUE INDEX users_administrator_index ON users (station_id) WHERE role = 'admin';

-- Deleted users whom an inspection or a photo may still name. A scheduled job clears those.
CREATE TABLE deleted_users (user_id uuid PRIMARY KEY);

CREATE TABLE sessions (
    session_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL DEFAULT now(),
    -- Removal from the team keeps the row, so that the phone can be told why its token ended.
    is_revoked_by_removal boolean NOT NULL DEFAULT false
);

CREATE INDEX sessions_user_index ON sessions (user_id);

-- Both hashes are keyed, so a copy of the database reveals neither the address nor the code.
CREATE TABLE sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    -- A keyed hash of the limit's name and its subject: an e-mail address, an IP address or a user.
    counter_key bytea PRIMARY KEY,
    request_count bigint NOT NULL,
    expires_at timestamptz NOT NULL
);
