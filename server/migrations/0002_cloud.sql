CREATE TYPE cloud_provider AS ENUM ('yandex', 'google');
CREATE TYPE cloud_link_state AS ENUM ('linked', 'relink_required', 'full');

CREATE TABLE cloud_links (
    station_id uuid PRIMARY KEY REFERENCES stations ON DELETE CASCADE,
    provider cloud_provider NOT NULL,
    state cloud_link_state NOT NULL DEFAULT 'linked',
    -- Identifies the drive account across providers: `<provider>:<provider's account ID>`.
    account_key text NOT NULL,
    account_label text NOT NULL
);
