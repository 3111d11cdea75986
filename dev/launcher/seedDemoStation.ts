import { exec } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { STATION_INSPECTIONS } from '../demo/demoData';
import { createDemoStation, uploadDemoInspections } from '../demo/demoStation';
import { DEV_SERVER_COMMAND } from './commands';
import type { LaunchOptions } from './options';

/**
 * Creates the demo station unless it exists, and rejects if the database holds real stations.
 * Resolves once the logins work; the inspections follow in the background.
 */
export async function seedDemoStation(options: LaunchOptions): Promise<void> {
  // The token is written last. If it is valid, the station is complete, and both the database and
  // the data directory still hold it.
  const tokenPath = path.join(options.dataDirectory, 'demo-session-token');
  const token = await readFile(tokenPath, 'utf8').catch(() => '');
  const response = await fetch(`${options.apiUrl}/account`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  if (response.status !== 401) return;

  await assertNoRealStations(options.databaseUrl);
  const team = await createDemoStation(options);
  uploadDemoInspections(options, team, STATION_INSPECTIONS)
    .then(() => writeFile(tokenPath, team.administrator.token))
    .then(() => console.log('The demo station now has its week of inspections.'), console.error);
}

async function assertNoRealStations(databaseUrl: string): Promise<void> {
  await promisify(exec)(`${DEV_SERVER_COMMAND} --verify-no-real-stations`, {
    cwd: 'server',
    env: { ...process.env, CARGO_TERM_QUIET: 'true', DATABASE_URL: databaseUrl },
  }).catch(({ stderr }: { stderr: string }) => {
    throw new Error(stderr.replace('error:', '').trim());
  });
}
