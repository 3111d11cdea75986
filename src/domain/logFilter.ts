import type { Inspection } from './inspection';
import { getPlateSearchKey } from './plate';
import { getDayNumber } from './stationTime';
import { getInspectionStatus, type InspectionStatus, type QueueConditions } from './status';

export const LOG_FILTERS = ['all', 'draft', 'waiting', 'uploaded', 'error'] as const;
export type LogFilter = (typeof LOG_FILTERS)[number];

/** Inspections are immutable, so each key is computed once, not on every keystroke. */
const searchKeys = new WeakMap<Inspection, string>();

function getSearchKey(inspection: Inspection): string {
  if (!searchKeys.has(inspection)) searchKeys.set(inspection, getPlateSearchKey(inspection.plate));
  return searchKeys.get(inspection)!;
}

export function searchInspections(inspections: Inspection[], query: string): Inspection[] {
  const queryKey = getPlateSearchKey(query);
  return queryKey === ''
    ? inspections
    : inspections.filter((inspection) => getSearchKey(inspection).includes(queryKey));
}

export function groupByFilter(
  inspections: Inspection[],
  conditions: QueueConditions,
): Record<LogFilter, Inspection[]> {
  const groups: Record<LogFilter, Inspection[]> = {
    all: inspections,
    draft: [],
    waiting: [],
    uploaded: [],
    error: [],
  };
  for (const inspection of inspections)
    groups[getFilter(getInspectionStatus(inspection, conditions))].push(inspection);
  return groups;
}

function getFilter(status: InspectionStatus): LogFilter {
  return status === 'uploading' ? 'waiting' : status;
}

export function getStartDayNumber({ entryStartedAt, utcOffsetMinutes }: Inspection): number {
  return getDayNumber(Date.parse(entryStartedAt), utcOffsetMinutes);
}

/** Finds an inspection of the same plate, however it was spelled, on the day `dayNumber`. */
export function findDuplicate(
  inspections: Inspection[],
  plate: string,
  dayNumber: number,
): Inspection | undefined {
  const plateKey = getPlateSearchKey(plate);
  return inspections.find(
    (inspection) =>
      getStartDayNumber(inspection) === dayNumber && getSearchKey(inspection) === plateKey,
  );
}
