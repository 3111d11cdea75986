import type { Account, Station, User } from '../api/types';

export function buildAccount(
  changes: { user?: Partial<User>; station?: Partial<Station> | null } = {},
): Account {
  const station: Station = {
    id: 'station-1',
    name: 'ПТО «Северный»',
    registryNo: null,
    lat: 55.879412,
    lon: 37.545108,
    timeZone: 'Europe/Moscow',
    utcOffsetMinutes: 180,
    inviteCode: 'K7M4X9PA',
    administratorEmail: 'admin@example.com',
    trialEndsAt: new Date(Date.now() + 30 * 24 * 60 * 60_000).toISOString(),
    paidUntil: null,
    cloudProvider: 'yandex',
    cloudState: 'linked',
    cloudRootDirectory: 'Inspections',
  };
  const role = changes.station === null ? null : 'admin';
  return {
    user: {
      id: 'user-1',
      email: 'admin@example.com',
      role,
      createdAt: '2027-01-01T00:00:00Z',
      ...changes.user,
    },
    station: changes.station === null ? null : { ...station, ...changes.station },
    serverTime: new Date().toISOString(),
  };
}
