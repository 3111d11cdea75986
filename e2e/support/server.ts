import { execFileSync } from 'node:child_process';

import { createStation, joinStation, type Login, signIn } from '../../dev/logins';
import { DATABASE_URL, SERVER_URLS } from './environment';

export function createAddress(role: string) {
  return `${role}-${crypto.randomUUID().slice(0, 6)}@example.com`;
}

/** Signs in the administrator of a new station that has no cloud link. */
export async function createAdministrator(details?: Parameters<typeof createStation>[1]) {
  return createStation(await signIn(SERVER_URLS, createAddress('admin')), details);
}

export async function createExpert(administrator: Login) {
  return joinStation(await signIn(SERVER_URLS, createAddress('expert')), administrator);
}

/** Runs SQL, typically to move a timestamp instead of waiting for it. */
export function executeSql(sql: string) {
  execFileSync('psql', ['--no-psqlrc', '--quiet', '--command', sql, DATABASE_URL]);
}

export function setTrialDaysLeft({ account }: Login, dayCount: number) {
  executeSql(
    `UPDATE stations SET trial_ends_at = now() + interval '${dayCount} days' WHERE station_id = '${account.station!.id}'`,
  );
}
