import { rm, truncate } from 'node:fs/promises';
import path from 'node:path';

import type { Cluster } from './Cluster';
import type { Random } from './Random';

/** Returns the number of connections closed. Only this run's database is affected. */
export async function dropDatabaseConnections(cluster: Cluster): Promise<number> {
  const rows = await cluster.executeSql(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND application_name <> 'psql'`,
  );
  return rows.length;
}

/** Deletes or truncates a few photos that the server has acknowledged. Returns their number. */
export async function destroyStoredPhotos(cluster: Cluster, random: Random): Promise<number> {
  const relativePaths = await cluster.executeSql(
    `SELECT format('%s/%s.%s.jpg', station_id, inspection_id, photo_id) FROM photos
     WHERE state IN ('stored', 'delivered')`,
  );
  const results = await Promise.allSettled(
    random
      .shuffleItems(relativePaths)
      .slice(0, 3)
      .map((relativePath) => path.join(cluster.dataDirectory, 'photos/originals', relativePath))
      .map((filePath) => (random.drawBoolean(0.7) ? rm(filePath) : truncate(filePath, 100))),
  );
  // A delivery may have removed a file since the query.
  return results.filter(({ status }) => status === 'fulfilled').length;
}

/**
 * Ends the backoff of each failed delivery, until the database is dropped. A lease, and the wait for
 * a new link, stay as they are.
 */
export async function skipDeliveryBackoffs(cluster: Cluster): Promise<void> {
  await cluster.executeSql(
    `DO $$ BEGIN LOOP
       PERFORM pg_sleep(0.5);
       UPDATE delivery_jobs SET due_at = now() WHERE inspection_id IN (
         SELECT inspection_id FROM delivery_jobs WHERE lease_id IS NULL AND due_at > now()
         FOR UPDATE SKIP LOCKED
       );
       COMMIT;
     END LOOP; END $$`,
  );
}
