CREATE TABLE inspections (
    inspection_id text COLLATE "C" PRIMARY KEY,
    station_id uuid NOT NULL REFERENCES stations ON DELETE CASCADE,
    -- In users or in deleted_users.
    expert_id uuid,
    plate text NOT NULL,
    plate_search_key text NOT NULL,
    note text,
    entry_started_at timestamptz NOT NULL,
    exit_finished_at timestamptz,
    -- NULL for a draft.
    accepted_at timestamptz,
    utc_offset_minutes integer NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    distance_meters integer,
    date_directory_name text NOT NULL,
    directory_name text NOT NULL,
    -- The names on the drive, in slot order.
    file_names text[] NOT NULL,
    -- The value of stations.change_counter at the last change; 0 for a draft.
    revision bigint NOT NULL DEFAULT 0,
    updated_at timestamptz NOT NULL DEFAULT now()
);

-- Each hash includes station_id, so that a search reads no entry of another station.
CREATE FUNCTION hash_trigrams(station_id uuid, search_key text) RETURNS integer[] IMMUTABLE
RETURN ARRAY(
    SELECT hashtext(station_id::text || substr(search_key, start_index, 3))
    FROM generate_series(1, length(search_key) - 2) AS start_index
);

-- With fastupdate, every search would also scan the recent entries of all stations.
CREATE INDEX inspections_plate_index
    ON inspections USING gin (hash_trigrams(station_id, plate_search_key)) WITH (fastupdate = off)
    WHERE accepted_at IS NOT NULL;
-- A search of one or two characters scans this index, and visits the table only for matches.
CREATE INDEX inspections_log_index
    ON inspections (station_id, entry_started_at, inspection_id) INCLUDE (plate_search_key)
    WHERE accepted_at IS NOT NULL;
CREATE INDEX inspections_revision_index ON inspections (station_id, revision);
CREATE UNIQUE INDEX inspections_directory_index
    ON inspections (station_id, date_directory_name, directory_name) WHERE accepted_at IS NOT NULL;
CREATE INDEX inspections_draft_index ON inspections (inspection_id) WHERE accepted_at IS NULL;
CREATE INDEX inspections_expert_index ON inspections (expert_id);

CREATE TYPE photo_slot AS ENUM (
    'entry-1', 'entry-2', 'entry-3', 'entry-4', 'exit-1', 'exit-2', 'exit-3', 'exit-4'
);
CREATE TYPE photo_state AS ENUM ('receiving', 'stored', 'delivered', 'archived');

-- Every version of every slot.
CREATE TABLE photos (
    inspection_id text COLLATE "C" NOT NULL REFERENCES inspections ON DELETE CASCADE,
    photo_id text COLLATE "C" NOT NULL,
    station_id uuid NOT NULL,
    slot photo_slot NOT NULL,
    version integer NOT NULL,
    taken_at timestamptz NOT NULL,
    byte_count integer NOT NULL,
    sha256 text NOT NULL,
    -- In users or in deleted_users.
    author_id uuid,
    state photo_state NOT NULL DEFAULT 'receiving',
    -- The drive account that confirmed the photo, and the file's ID there.
    account_key text,
    remote_id text,
    PRIMARY KEY (inspection_id, photo_id)
);

CREATE INDEX photos_unarchived_index ON photos (station_id) INCLUDE (byte_count)
    WHERE state <> 'archived';
CREATE INDEX photos_author_index ON photos (author_id);

-- Filter on inspection_id, which the planner pushes below DISTINCT ON.
CREATE VIEW current_photos AS
SELECT DISTINCT ON (inspection_id, slot) *
FROM photos
ORDER BY inspection_id, slot, version DESC, taken_at DESC, photo_id DESC;

-- An inspection's directory on each drive account that has confirmed one of its photos.
CREATE TABLE destinations (
    inspection_id text COLLATE "C" NOT NULL REFERENCES inspections ON DELETE CASCADE,
    account_key text NOT NULL,
    provider cloud_provider NOT NULL,
    account_label text NOT NULL,
    root_directory text NOT NULL,
    display_path text NOT NULL,
    web_url text NOT NULL,
    PRIMARY KEY (inspection_id, account_key)
);

CREATE TYPE delivery_delay_reason AS ENUM (
    'no_cloud', 'relink_cloud', 'cloud_full', 'cloud_upload_limit', 'drive_unavailable',
    'drive_rejected', 'server_error'
);

-- One job per accepted inspection, until its photos are archived and their originals deleted.
CREATE TABLE delivery_jobs (
    inspection_id text COLLATE "C" PRIMARY KEY REFERENCES inspections ON DELETE CASCADE,
    station_id uuid NOT NULL,
    -- NULL while the job waits for bytes or for a link. Under a lease, the time when it expires.
    due_at timestamptz,
    lease_id uuid,
    -- Set by Retry or a relink during a lease, so that the running attempt's failure is ignored.
    is_requeued boolean NOT NULL DEFAULT false,
    attempt_count integer NOT NULL DEFAULT 0,
    delay_reason delivery_delay_reason
);

CREATE INDEX delivery_jobs_due_index ON delivery_jobs (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX delivery_jobs_station_index ON delivery_jobs (station_id);
