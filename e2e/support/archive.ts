import type { Login } from '../../dev/logins';
import { executeSql } from './server';

/**
 * Inserts `count` uploaded inspections, an hour apart, without files. Their plates run from
 * `АВ0001 77`, the newest, upwards.
 */
export function insertUploadedInspections({ account }: Login, count: number) {
  executeSql(`
    WITH inserted AS (
      INSERT INTO inspections (
        inspection_id, station_id, plate, plate_search_key, entry_started_at, exit_finished_at,
        accepted_at, utc_offset_minutes, lat, lon, date_directory_name, directory_name, file_names
      )
      SELECT left(md5(random()::text), 21), '${account.station!.id}', 'АВ' || digits || ' 77',
             'АВ' || digits || '77', time, time, time, 180, 55, 37, 'date', digits, '{}'
      FROM generate_series(1, ${count}) AS number,
           LATERAL (SELECT lpad(number::text, 4, '0') AS digits, now() - number * interval '1 hour' AS time) AS fields
      RETURNING inspection_id, station_id
    )
    INSERT INTO photos (inspection_id, station_id, photo_id, slot, version, taken_at, byte_count, sha256, state)
    SELECT inspection_id, station_id, left(md5(random()::text), 21), slot, 1, now(), 1, '', 'archived'
    FROM inserted, unnest(enum_range(NULL::photo_slot)) AS slot
  `);
}
