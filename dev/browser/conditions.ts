import type { LocationFix } from '../../src/domain/distance';
import type { PermissionStatus, RotationDegrees } from '../../src/device/types';

/** The state of the simulated phone. Tests and the browser console change it through `rakurs`. */
export interface Conditions {
  cameraPermission: PermissionStatus;
  camera: 'working' | 'starting' | 'broken';
  /** An image URL that the camera sees instead of the drawn vehicle. */
  cameraImageUrl: string | null;
  rotationDegrees: RotationDegrees;
  locationPermission: PermissionStatus;
  /** With `pending`, a request for the position never settles. */
  fix: Omit<LocationFix, 'timestamp'> | 'pending' | null;
  /** Applies while the browser is online. */
  connection: 'wifi' | 'cellular' | 'none';
  /** With 0, every file write fails. */
  freeByteCount: number;
}

const STORAGE_KEY = 'dev-conditions';

const DEFAULT_CONDITIONS: Conditions = {
  cameraPermission: 'granted',
  camera: 'working',
  cameraImageUrl: null,
  rotationDegrees: 0,
  locationPermission: 'granted',
  fix: { lat: 55.879412, lon: 37.545108, accuracyMeters: 12 },
  connection: 'wifi',
  freeByteCount: 20 * 1024 ** 3,
};

export const CONDITIONS_EVENT = 'conditionschange';

export function getConditions(): Conditions {
  return { ...DEFAULT_CONDITIONS, ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function setConditions(changes: Partial<Conditions>): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getConditions(), ...changes }));
  dispatchEvent(new Event(CONDITIONS_EVENT));
}
