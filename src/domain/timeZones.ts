/** Russia's eleven time zones, from west to east. None has daylight saving time. */
export const RUSSIAN_TIME_ZONES = [
  { id: 'Europe/Kaliningrad', utcOffsetHours: 2, equivalentIds: [] },
  { id: 'Europe/Moscow', utcOffsetHours: 3, equivalentIds: ['Europe/Kirov', 'Europe/Volgograd'] },
  {
    id: 'Europe/Samara',
    utcOffsetHours: 4,
    equivalentIds: ['Europe/Astrakhan', 'Europe/Saratov', 'Europe/Ulyanovsk'],
  },
  { id: 'Asia/Yekaterinburg', utcOffsetHours: 5, equivalentIds: [] },
  { id: 'Asia/Omsk', utcOffsetHours: 6, equivalentIds: [] },
  {
    id: 'Asia/Krasnoyarsk',
    utcOffsetHours: 7,
    equivalentIds: ['Asia/Barnaul', 'Asia/Novokuznetsk', 'Asia/Novosibirsk', 'Asia/Tomsk'],
  },
  { id: 'Asia/Irkutsk', utcOffsetHours: 8, equivalentIds: [] },
  { id: 'Asia/Yakutsk', utcOffsetHours: 9, equivalentIds: ['Asia/Chita', 'Asia/Khandyga'] },
  { id: 'Asia/Vladivostok', utcOffsetHours: 10, equivalentIds: ['Asia/Ust-Nera'] },
  {
    id: 'Asia/Magadan',
    utcOffsetHours: 11,
    equivalentIds: ['Asia/Sakhalin', 'Asia/Srednekolymsk'],
  },
  { id: 'Asia/Kamchatka', utcOffsetHours: 12, equivalentIds: ['Asia/Anadyr'] },
] as const;

type RussianTimeZone = (typeof RUSSIAN_TIME_ZONES)[number];

const DEFAULT_TIME_ZONE = 'Europe/Moscow';

export function findRussianTimeZone(timeZone: string): RussianTimeZone | undefined {
  return RUSSIAN_TIME_ZONES.find(({ id, equivalentIds }) =>
    [id, ...equivalentIds].some((candidate) => candidate === timeZone),
  );
}

/** Android can report a bare offset such as `GMT+03:00`, which is not an IANA name. */
export function getInitialTimeZone(phoneTimeZone: string | null): string {
  return phoneTimeZone?.includes('/') ? phoneTimeZone : DEFAULT_TIME_ZONE;
}
