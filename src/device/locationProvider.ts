import * as Location from 'expo-location';

import { MAX_FIX_AGE_MS } from '../domain/distance';
import { createPermission } from './permission';
import type { LocationProvider } from './types';

const FIX_TIMEOUT_MS = 10_000;

export const locationProvider: LocationProvider = {
  permission: createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  async getFix() {
    const position =
      (await getCurrentPosition()) ??
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS }).catch(() => null));
    if (!position) return null;
    const { latitude, longitude, accuracy } = position.coords;
    return {
      lat: latitude,
      lon: longitude,
      accuracyMeters: accuracy ?? 0,
      timestamp: position.timestamp,
    };
  },
};

/** The library has no timeout, and rejects when location is off or Play services are absent. */
function getCurrentPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
