import type { Inspection, Photo } from './inspection';
import { removeSpaces } from './plate';
import { getSlotNumber, getSlotPhase, type Slot } from './slots';
import { toStationTime } from './stationTime';

/** Every name takes its time from `entryStartedAt`, so neither a retake nor midnight changes it. */
type NameSource = Pick<Inspection, 'plate' | 'entryStartedAt' | 'utcOffsetMinutes'>;

/** `2027-01-09` */
export function getDateDirectoryName(source: NameSource): string {
  return formatStartTime(source, 'YYYY-MM-DD');
}

/** `А123ВС77_1405` */
export function getDirectoryName(source: NameSource): string {
  return `${removeSpaces(source.plate)}_${formatStartTime(source, 'HHmm')}`;
}

/** `20270109-1405_А123ВС77_entry_01.jpg`. It has no version, so that a retake overwrites the file. */
export function getDriveFileName(source: NameSource, slot: Slot): string {
  return `${getBaseName(source, slot)}.jpg`;
}

/** `20270109-1405_А123ВС77_entry_01_v1.jpg`, as the app lists it. */
export function getFileName(
  source: NameSource,
  { slot, version }: Pick<Photo, 'slot' | 'version'>,
): string {
  return `${getBaseName(source, slot)}_v${version}.jpg`;
}

function getBaseName(source: NameSource, slot: Slot): string {
  const startTime = formatStartTime(source, 'YYYYMMDD-HHmm');
  return `${startTime}_${removeSpaces(source.plate)}_${getSlotPhase(slot)}_0${getSlotNumber(slot)}`;
}

function formatStartTime(
  { entryStartedAt, utcOffsetMinutes }: NameSource,
  pattern: string,
): string {
  return toStationTime(entryStartedAt, utcOffsetMinutes).format(pattern);
}
