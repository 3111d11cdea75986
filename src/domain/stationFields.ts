import type { Schemas, Station } from '../api/types';
import { parseCoordinates } from './coordinates';
import { formatCoordinates } from './distance';

export const STATION_NAME_LENGTH = { min: 2, max: 80 };
export const MAX_REGISTRY_NO_LENGTH = 20;

export type StationDetails = Schemas['StationDetails'];

/** The station form, as typed. */
export interface StationFields {
  name: string;
  registryNo: string;
  coordinates: string;
  timeZone: string;
}

interface StationFieldsResult {
  /** Null when a field is invalid. */
  details: StationDetails | null;
  invalidFields: (keyof StationFields)[];
}

export function parseStationFields(fields: StationFields): StationFieldsResult {
  const name = fields.name.trim();
  const nameLength = [...name].length;
  const registryNo = fields.registryNo.trim();
  const point = parseCoordinates(fields.coordinates);

  const invalidFields: (keyof StationFields)[] = [];
  if (nameLength < STATION_NAME_LENGTH.min || nameLength > STATION_NAME_LENGTH.max) {
    invalidFields.push('name');
  }
  if ([...registryNo].length > MAX_REGISTRY_NO_LENGTH) invalidFields.push('registryNo');
  if (!point) invalidFields.push('coordinates');
  if (!point || invalidFields.length > 0) return { details: null, invalidFields };

  const details = { name, registryNo: registryNo || null, ...point, timeZone: fields.timeZone };
  return { details, invalidFields };
}

export function formatStationFields(station: Station): StationFields {
  return {
    name: station.name,
    registryNo: station.registryNo ?? '',
    coordinates: formatCoordinates(station),
    timeZone: station.timeZone,
  };
}
