CREATE TYPE cloud_provider AS ENUM ('yandex', 'google');
CREATE TYPE cloud_link_state AS ENUM ('linked', 'relink_required', 'full');
CREATE TYPE drive_item_state AS ENUM ('reserved', 'created', 'adopted', 'missing', 'unusable');

CREATE TABLE cloud_links (
    station_id uuid PRIMARY KEY REFERENCES stations ON DELETE CASCADE,
    provider cloud_provider NOT NULL,
    state cloud_link_state NOT NULL DEFAULT 'linked',
    -- Identifies the drive account across providers: `<provider>:<provider's account ID>`.
    account_key text NOT NULL,
    account_label text NOT NULL,
    -- Changes with every link and refresh, even when the provider returns the same access token.
    token_id uuid NOT NULL DEFAULT gen_random_uuid(),
    encrypted_access_token bytea NOT NULL,
    encrypted_refresh_token bytea,
    issued_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    refresh_lease_expires_at timestamptz
);

CREATE INDEX cloud_links_account_index ON cloud_links (account_key);

-- A consent in progress. The provider's callback sets the two code columns.
CREATE TABLE cloud_authorizations (
    oauth_state uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    provider cloud_provider NOT NULL,
    encrypted_code bytea,
    completion_code uuid UNIQUE,
    expires_at timestamptz NOT NULL
);

-- The directories, and on Google Drive also the files, that deliveries have used. Stations that
-- share a drive account share its rows, so they do not duplicate each other's directories.
CREATE TABLE drive_items (
    account_key text NOT NULL,
    parent_id text NOT NULL,
    name text NOT NULL,
    remote_id text NOT NULL,
    state drive_item_state NOT NULL,
    station_id uuid NOT NULL REFERENCES stations ON DELETE CASCADE,
    saved_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_key, parent_id, name)
);

CREATE INDEX drive_items_station_index ON drive_items (station_id);
CREATE INDEX drive_items_reservation_index ON drive_items (saved_at) WHERE state = 'reserved';

-- Writes that were sent and whose outcome is not known. Each may take effect until `expires_at`.
CREATE TABLE pending_drive_writes (
    write_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    station_id uuid NOT NULL REFERENCES stations ON DELETE CASCADE,
    account_key text NOT NULL,
    remote_id text NOT NULL,
    checksum text NOT NULL,
    -- Yandex Disk only.
    operation_id text,
    expires_at timestamptz NOT NULL
);

CREATE INDEX pending_drive_writes_file_index ON pending_drive_writes (station_id, remote_id);
